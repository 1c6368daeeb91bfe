"""The `bbox` query parameter."""

from dataclasses import dataclass
from typing import Self


@dataclass(frozen=True, slots=True)
class BoundingBox:
    """A box that crosses the antimeridian when `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float

    @classmethod
    def parse_text(cls, text: str) -> Self:
        """Parse `west,south,east,north` in degrees, or raise ValueError."""
        west, south, east, north = map(float, text.split(","))
        if not (abs(west) <= 180 and abs(east) <= 180 and -90 <= south <= north <= 90):
            raise ValueError("bbox is out of range")
        return cls(west, south, east, north)

    def contains_point(self, lat: float, lon: float) -> bool:
        if not self.south <= lat <= self.north:
            return False
        if self.west <= self.east:
            return self.west <= lon <= self.east
        return lon >= self.west or lon <= self.east


WHOLE_WORLD = BoundingBox(-180, -90, 180, 90)
