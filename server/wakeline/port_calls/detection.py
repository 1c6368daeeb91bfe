"""Detection of stops from position fixes, and of the stops that are stays in a port."""

from dataclasses import dataclass

from wakeline.ais.messages import PositionReport
from wakeline.geo import compute_distance_km
from wakeline.port_calls.stays import MAX_RECEPTION_GAP_S, Stay
from wakeline.ports.locator import PortLocator
from wakeline.ships.status import NAVIGATION_SECURED, UNDERWAY_FROM_KN

DOCKED_RADIUS_KM = 2.0
# A berth can lie 9 km from the port's point in a directory.
PORT_RADIUS_KM = 12.0

# Within this distance of where it last stopped, a ship may still be turning or shifting berth.
EXIT_RADIUS_KM = 2.0
# Off a tender port that is too deep to anchor in, a ship drifts further, but slowly.
DRIFT_RADIUS_KM = 5.0

# Longer than a pilot boarding or a lock passage.
MIN_STAY_S = 60 * 60
# Without a berth, a stop may be a flight of locks or scenic cruising, so it has to last longer.
MIN_UNBERTHED_STAY_S = 150 * 60
MIN_UNBERTHED_IN_PORT_S = 30 * 60


@dataclass(slots=True)
class Stop:
    """A period that a ship spends in one spot, in a port or not. Times are Unix seconds.

    `is_berthed` records that the ship was within `DOCKED_RADIUS_KM` of a port, or reported
    itself moored or anchored.
    """

    lat: float
    lon: float
    started_at: int
    last_stopped_at: int
    port_id: str | None = None
    is_berthed: bool = False

    @property
    def duration_s(self) -> int:
        return self.last_stopped_at - self.started_at

    @property
    def is_stay(self) -> bool:
        min_duration_s = MIN_STAY_S if self.is_berthed else MIN_UNBERTHED_STAY_S
        return self.port_id is not None and self.duration_s >= min_duration_s


def has_stop_ended(stop: Stop, report: PositionReport, speed_kn: float | None) -> bool:
    is_slow = speed_kn is not None and speed_kn < UNDERWAY_FROM_KN
    radius_km = DRIFT_RADIUS_KM if is_slow else EXIT_RADIUS_KM
    return (
        compute_distance_km(stop.lat, stop.lon, report.lat, report.lon) > radius_km
        or report.time - stop.last_stopped_at > MAX_RECEPTION_GAP_S
    )


def extend_stop(stop: Stop | None, report: PositionReport, locator: PortLocator) -> Stop:
    """Add the report of a stopped ship to `stop`, or start a stop with it."""
    stop = stop or Stop(report.lat, report.lon, report.time, report.time)
    if not stop.is_stay:
        match = locator.find_nearest_port(report.lat, report.lon, PORT_RADIUS_KM)
        stop.port_id = match.port.id if match else None
        stop.is_berthed = (
            stop.is_berthed
            or report.navigation_status in NAVIGATION_SECURED
            or locator.find_nearest_port(report.lat, report.lon, DOCKED_RADIUS_KM) is not None
        )
    stop.lat, stop.lon, stop.last_stopped_at = report.lat, report.lon, report.time
    return stop


def get_current_port_id(stop: Stop | None, speed_kn: float | None) -> str | None:
    """Return the port that the ship is in now. Unlike an arrival, this is not debounced."""
    if stop is None or (speed_kn is not None and speed_kn >= UNDERWAY_FROM_KN):
        return None
    return stop.port_id if stop.is_berthed or stop.duration_s >= MIN_UNBERTHED_IN_PORT_S else None


def build_stay(ship_id: str, stop: Stop, has_departed: bool) -> Stay | None:
    """Return the stay that `stop` amounts to, or None if it is too short or not in a port."""
    if stop.port_id is None or not stop.is_stay:
        return None
    return Stay(ship_id, stop.port_id, stop.started_at, stop.last_stopped_at, has_departed)
