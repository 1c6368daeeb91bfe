"""Online downsampling of a track. It keeps the turns, so that the line stays on the water."""

from math import radians, sin

from wakeline.geo import compute_bearing_deg, compute_distance_km
from wakeline.ships.state import Fix

TOLERANCE_KM = 0.1
# The intervals are aligned to the clock, so two processes that started at different times soon
# keep the same fixes.
INTERVAL_S = 30 * 60


class TrackDownsampler:
    """Decides on each fix when the next arrives, so a rejected first fix is never kept."""

    def __init__(self, previous: Fix | None = None) -> None:
        self._previous = previous
        self._origin: Fix | None = None
        self._bearing_deg: float | None = None
        self._max_distance_km = 0.0

    def add_fix(self, fix: Fix) -> Fix | None:
        """Return the fix before `fix` if the track needs it."""
        previous, self._previous = self._previous, fix
        if previous is None:
            return None
        is_same_interval = previous.time // INTERVAL_S == fix.time // INTERVAL_S
        if self._origin and is_same_interval and self._extend_leg(self._origin, fix):
            return None
        is_after_gap = fix.time - previous.time > INTERVAL_S
        self._origin = None if is_after_gap else previous
        self._bearing_deg = None
        self._max_distance_km = 0.0
        self._extend_leg(previous, fix)
        return previous

    def _extend_leg(self, origin: Fix, fix: Fix) -> bool:
        """Return whether `fix` lies on the straight leg from `origin`, without turning back."""
        distance_km = compute_distance_km(origin.lat, origin.lon, fix.lat, fix.lon)
        self._max_distance_km = max(self._max_distance_km, distance_km)
        if self._max_distance_km <= 2 * TOLERANCE_KM:
            return True
        bearing_deg = compute_bearing_deg(origin.lat, origin.lon, fix.lat, fix.lon)
        if self._bearing_deg is None:
            self._bearing_deg = bearing_deg
        turn_deg = abs((bearing_deg - self._bearing_deg + 180) % 360 - 180)
        cross_track_km = distance_km * sin(radians(min(turn_deg, 90)))
        return max(cross_track_km, self._max_distance_km - distance_km) <= TOLERANCE_KM
