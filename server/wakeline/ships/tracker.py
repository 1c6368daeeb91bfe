"""The state of one ship, advanced by its position reports."""

from dataclasses import dataclass, field

from wakeline.ais.messages import PositionReport
from wakeline.geo import compute_distance_nm
from wakeline.port_calls.detection import (
    build_stay,
    extend_stop,
    get_current_port_id,
    has_stop_ended,
)
from wakeline.port_calls.stays import Stay
from wakeline.ports.locator import PortLocator
from wakeline.ships.downsampling import TrackDownsampler
from wakeline.ships.plausibility import has_valid_position, is_reachable
from wakeline.ships.state import Fix, ShipState
from wakeline.ships.status import NAVIGATION_SECURED, STOPPED_BELOW_KN, derive_status

# This many consecutive fixes that agree with each other outweigh the stored position.
RELOCATION_FIX_COUNT = 3
# Below this speed the course over ground is noise.
MIN_COURSE_SPEED_KN = 1.0


@dataclass(slots=True)
class FleetChanges:
    """Output that is not stored yet. A newer value replaces an older one under the same key."""

    states: dict[str, ShipState] = field(default_factory=dict)
    track_points: dict[tuple[str, int], Fix] = field(default_factory=dict)
    stays: dict[tuple[str, int], Stay] = field(default_factory=dict)

    def clear(self) -> None:
        self.states.clear()
        self.track_points.clear()
        self.stays.clear()


class ShipTracker:
    def __init__(self, state: ShipState, changes: FleetChanges) -> None:
        self.state = state
        self._changes = changes
        self._downsampler = TrackDownsampler(state.fix)
        self._outliers: list[PositionReport] = []

    def apply_position(self, report: PositionReport, locator: PortLocator) -> bool:
        """Move the ship to `report` and return true, unless it is invalid, late or an outlier."""
        previous = self.state.fix
        if not has_valid_position(report) or (previous and report.time < previous.time):
            return False
        if previous and not is_reachable(previous, report):
            self._add_outlier(report)
            if len(self._outliers) < RELOCATION_FIX_COUNT:
                return False
            previous = None
            self._downsampler = TrackDownsampler()
        self._outliers.clear()

        speed_kn = _estimate_speed_kn(report, previous)
        self._update_stop(report, speed_kn, locator)
        port_id = get_current_port_id(self.state.stop, speed_kn)
        heading_deg = _select_heading_deg(report, previous)
        status = derive_status(speed_kn, report.navigation_status, port_id is not None)
        self.state.fix = Fix(
            report.time, report.lat, report.lon, report.speed_kn, heading_deg, status, port_id
        )
        self._changes.states[self.state.ship_id] = self.state
        self._record_track_point(self._downsampler.add_fix(self.state.fix))
        return True

    def finish_track(self) -> None:
        """Keep the last fix, on which the downsampler has not decided."""
        self._record_track_point(self.state.fix)

    def _add_outlier(self, report: PositionReport) -> None:
        if self._outliers and not is_reachable(self._outliers[-1], report):
            self._outliers.clear()
        # Several stations may relay one transmission, which then counts once.
        if report not in self._outliers:
            self._outliers.append(report)

    def _update_stop(
        self, report: PositionReport, speed_kn: float | None, locator: PortLocator
    ) -> None:
        state = self.state
        if state.stop and has_stop_ended(state.stop, report, speed_kn):
            self._record_stay(build_stay(state.ship_id, state.stop, has_departed=True))
            state.stop = None
        if speed_kn is not None and speed_kn < STOPPED_BELOW_KN:
            state.stop = extend_stop(state.stop, report, locator)
            self._record_stay(build_stay(state.ship_id, state.stop, has_departed=False))

    def _record_stay(self, stay: Stay | None) -> None:
        if stay:
            self._changes.stays[stay.ship_id, stay.arrived_at] = stay

    def _record_track_point(self, fix: Fix | None) -> None:
        if fix:
            self._changes.track_points[self.state.ship_id, fix.time] = fix


def _estimate_speed_kn(report: PositionReport, previous: Fix | None) -> float | None:
    """Return the reported speed, else the one that the ship's movement or status implies."""
    if report.speed_kn is not None:
        return report.speed_kn
    if previous and report.time > previous.time:
        distance_nm = compute_distance_nm(previous.lat, previous.lon, report.lat, report.lon)
        return distance_nm * 3600 / (report.time - previous.time)
    return 0.0 if report.navigation_status in NAVIGATION_SECURED else None


def _select_heading_deg(report: PositionReport, previous: Fix | None) -> int | None:
    if report.heading_deg is not None:
        return report.heading_deg
    is_moving = report.speed_kn is None or report.speed_kn >= MIN_COURSE_SPEED_KN
    if is_moving and report.course_deg is not None:
        return round(report.course_deg) % 360
    return previous.heading_deg if previous else None
