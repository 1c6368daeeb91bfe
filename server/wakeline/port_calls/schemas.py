"""Responses about port calls."""

from datetime import datetime
from typing import Literal

from wakeline.schemas import ApiModel


class PortCall(ApiModel):
    port_id: str
    port_name: str
    port_time_zone: str
    ship_id: str
    kind: Literal["arrival", "departure"]
    time: datetime
    actual: bool
