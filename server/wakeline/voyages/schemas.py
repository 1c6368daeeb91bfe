"""The voyage that a ship really sailed between two dates."""

from datetime import datetime

from pydantic import Field

from wakeline.schemas import ApiModel


class VoyageStop(ApiModel):
    port_id: str
    port_name: str
    port_time_zone: str
    lat: float
    lon: float
    arrived_at: datetime | None = Field(description="Null at the port of embarkation.")
    departed_at: datetime | None = Field(description="Null at the final port, or if not observed.")


class Voyage(ApiModel):
    route: list[tuple[float, float]] = Field(description="Simplified; latitude, longitude.")
    distance_nm: int | None = Field(description="Along the whole track. Null without a track.")
    has_gaps: bool = Field(description="Part of the track is missing: the distance is a minimum.")
    stops: list[VoyageStop]
