"""Douglas-Peucker simplification with a limit on the number of points."""

import heapq
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

MAX_ROUTE_POINTS = 400
TOLERANCE_DEG = 0.002


def simplify_route(coordinates: Sequence[tuple[float, float]]) -> list[tuple[float, float]]:
    """Keep the ends, then the points that deviate most. Coordinates are (lat, lon)."""
    if len(coordinates) < 3:
        return list(coordinates)
    lats, lons = np.array(coordinates).T
    points = np.unwrap(lons, period=360) * np.cos(np.radians(lats.mean())) + 1j * lats
    kept_indices = [0, len(points) - 1]
    splits = [_find_split(points, *kept_indices)]
    while splits and len(kept_indices) < MAX_ROUTE_POINTS:
        negative_deviation, start, index, end = heapq.heappop(splits)
        if -negative_deviation <= TOLERANCE_DEG:
            break
        kept_indices.append(index)
        for segment_start, segment_end in ((start, index), (index, end)):
            if segment_end - segment_start > 1:
                heapq.heappush(splits, _find_split(points, segment_start, segment_end))
    return [coordinates[index] for index in sorted(kept_indices)]


def _find_split(
    points: NDArray[np.complex128], start: int, end: int
) -> tuple[float, int, int, int]:
    """Return (-deviation, start, index, end) for the point farthest from the segment."""
    offsets = points[start + 1 : end] - points[start]
    segment = points[end] - points[start]
    fractions = np.clip((offsets / segment).real, 0, 1) if segment else 0
    deviations = np.abs(offsets - fractions * segment)
    return -float(deviations.max()), start, start + 1 + int(deviations.argmax()), end
