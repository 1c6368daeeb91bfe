"""Response models of a port's calls."""

from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from wakeline.schemas import ApiModel

CallKind = Literal["arrival", "departure"]


class CallSource(StrEnum):
    """Where a call's time comes from."""

    OBSERVED = "observed"
    SCHEDULE = "schedule"
    AIS_ETA = "aisEta"
    USUAL_STAY = "usualStay"


class PortEvent(ApiModel):
    """An actual or expected arrival or departure."""

    port_id: str
    ship_id: str
    ship_name: str
    kind: CallKind
    time: datetime
    actual: bool
    source: CallSource
    origin: str | None = Field(default=None, description="The port an arrival comes from.")


class DockedShip(ApiModel):
    ship_id: str
    ship_name: str
    passenger_capacity: int | None
    updated_at: datetime = Field(description="The time of the ship's last position.")
    since: datetime | None = Field(description="Null when the arrival was not observed.")
    departure: PortEvent | None = Field(description="The expected departure.")


class PortCalls(ApiModel):
    docked: list[DockedShip]
    expected: list[PortEvent] = Field(description="The next 48 hours, soonest first.")
    recent: list[PortEvent] = Field(description="Actual calls, newest first.")
