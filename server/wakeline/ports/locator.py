"""Nearest-port lookup."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from dataclasses import dataclass
from math import degrees

from wakeline.catalog.ports import PortRecord
from wakeline.geo import EARTH_RADIUS_KM, compute_distance_km


@dataclass(frozen=True, slots=True)
class PortMatch:
    """A port and the distance to its reference point or its nearest terminal."""

    port: PortRecord
    distance_km: float


class PortLocator:
    """An index of the ports' reference points and terminals, sorted by latitude."""

    def __init__(self, ports: Iterable[PortRecord]) -> None:
        points = []
        for port in ports:
            points.append((port.lat, port.lon, port))
            points.extend((terminal.lat, terminal.lon, port) for terminal in port.terminals)
        self._points = sorted(points, key=lambda point: point[0])
        self._latitudes = [point[0] for point in self._points]

    def find_nearest_port(self, lat: float, lon: float, radius_km: float) -> PortMatch | None:
        """Return the nearest cruise port within `radius_km`, else the nearest other port."""
        radius_deg = degrees(radius_km / EARTH_RADIUS_KM)
        start_index = bisect_left(self._latitudes, lat - radius_deg)
        end_index = bisect_right(self._latitudes, lat + radius_deg)
        matches = [
            PortMatch(port, distance_km)
            for point_lat, point_lon, port in self._points[start_index:end_index]
            if (distance_km := compute_distance_km(lat, lon, point_lat, point_lon)) <= radius_km
        ]
        return min(
            matches,
            key=lambda match: (match.port.cruise_tier == 0, match.distance_km),
            default=None,
        )
