"""What the tracker knows about a ship. Times are Unix seconds."""

from dataclasses import dataclass

from wakeline.port_calls.detection import Stop
from wakeline.ships.status import ShipStatus


@dataclass(slots=True)
class Fix:
    """An accepted position, with the values derived from it."""

    time: int
    lat: float
    lon: float
    speed_kn: float | None
    heading_deg: int | None
    status: ShipStatus
    port_id: str | None


@dataclass(slots=True)
class Voyage:
    """The crew-entered part of the newest type 5 message."""

    time: int
    destination_text: str | None
    eta: int | None


@dataclass(slots=True)
class ShipState:
    ship_id: str
    name: str
    mmsi: int | None
    fix: Fix | None = None
    stop: Stop | None = None
    voyage: Voyage | None = None
