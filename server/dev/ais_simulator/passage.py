"""A ship's motion from one berth to the next."""

from bisect import bisect_right
from dataclasses import dataclass
from itertools import accumulate, pairwise
from math import sqrt

from dev.ais_simulator.itineraries import Point, wrap_longitude
from wakeline.geo import compute_bearing_deg, compute_distance_nm

# The time from rest to cruising speed, and back to rest.
ACCELERATION_S = 40 * 60


@dataclass(frozen=True, slots=True)
class Motion:
    lat: float
    lon: float
    speed_kn: float
    heading_deg: float


def compute_cumulative_distances_nm(points: list[Point]) -> list[float]:
    lengths_nm = (compute_distance_nm(*start, *end) for start, end in pairwise(points))
    return list(accumulate(lengths_nm, initial=0.0))


class Passage:
    """Follows `points` between two Unix times: accelerating, cruising, then slowing to rest."""

    def __init__(self, points: list[Point], departs_at: int, arrives_at: int) -> None:
        self.departs_at = departs_at
        self.arrives_at = arrives_at
        self._points = points
        self._distances_nm = compute_cumulative_distances_nm(points)
        self._length_nm = self._distances_nm[-1]
        self._cruise_nm_per_s = self._length_nm / (arrives_at - departs_at - ACCELERATION_S)

    def compute_motion(self, time: int) -> Motion:
        """Return the motion at `time`. Outside the passage, the ship is at rest at one end."""
        time = min(max(time, self.departs_at), self.arrives_at)
        elapsed_s, remaining_s = time - self.departs_at, self.arrives_at - time
        if elapsed_s <= remaining_s:
            distance_nm = self._compute_distance_from_rest_nm(elapsed_s)
        else:
            distance_nm = self._length_nm - self._compute_distance_from_rest_nm(remaining_s)

        index = min(bisect_right(self._distances_nm, distance_nm), len(self._points) - 1)
        start, end = self._points[index - 1 : index + 1]
        start_nm, end_nm = self._distances_nm[index - 1 : index + 1]
        fraction = (distance_nm - start_nm) / (end_nm - start_nm)
        lat_span, lon_span = end[0] - start[0], wrap_longitude(end[1] - start[1])
        lat, lon = start[0] + fraction * lat_span, start[1] + fraction * lon_span
        speed_ratio = min(elapsed_s, remaining_s, ACCELERATION_S) / ACCELERATION_S
        return Motion(
            lat=lat,
            lon=wrap_longitude(lon),
            speed_kn=self._cruise_nm_per_s * 3600 * speed_ratio,
            heading_deg=compute_bearing_deg(lat, lon, lat + lat_span / 1000, lon + lon_span / 1000),
        )

    def list_waypoint_times(self) -> list[int]:
        """Return the times of the departure, of each turn and of the arrival."""
        return [
            self.departs_at + self._compute_time_from_rest_s(distance_nm)
            if distance_nm <= self._length_nm / 2
            else self.arrives_at - self._compute_time_from_rest_s(self._length_nm - distance_nm)
            for distance_nm in self._distances_nm
        ]

    def _compute_distance_from_rest_nm(self, duration_s: int) -> float:
        if duration_s < ACCELERATION_S:
            return self._cruise_nm_per_s * duration_s**2 / (2 * ACCELERATION_S)
        return self._cruise_nm_per_s * (duration_s - ACCELERATION_S / 2)

    def _compute_time_from_rest_s(self, distance_nm: float) -> int:
        cruise_s = distance_nm / self._cruise_nm_per_s
        if cruise_s < ACCELERATION_S / 2:
            return round(sqrt(2 * ACCELERATION_S * cruise_s))
        return round(cruise_s + ACCELERATION_S / 2)
