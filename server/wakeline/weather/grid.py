"""The grid by which weather is fetched and cached."""

from typing import NamedTuple

# 0.25 degrees, the resolution of global wave models: 15 nautical miles of latitude.
CELLS_PER_DEGREE = 4
COLUMN_COUNT = 360 * CELLS_PER_DEGREE


class GridCell(NamedTuple):
    lat_index: int
    lon_index: int

    @property
    def lat(self) -> float:
        return self.lat_index / CELLS_PER_DEGREE

    @property
    def lon(self) -> float:
        return self.lon_index / CELLS_PER_DEGREE


def find_grid_cell(lat: float, lon: float) -> GridCell:
    """Return the cell with the nearest centre. Longitudes 180 and -180 share a cell."""
    lon_index = round((lon + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT - COLUMN_COUNT // 2
    return GridCell(round(lat * CELLS_PER_DEGREE), lon_index)
