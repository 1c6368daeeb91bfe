"""A raster of the coast around one leg, drawn from the Natural Earth data of `world-atlas`."""

import json
from functools import cache
from math import cos, radians

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter

from dev.ais_simulator.itineraries import Point, wrap_longitude
from dev.processes import SERVER_DIRECTORY

ATLAS_PATH = SERVER_DIRECTORY.parent / "node_modules/world-atlas/countries-10m.json"
MIN_MARGIN_DEG = 2.5
MIN_CELL_DEG = 0.006
MAX_CELL_COUNT = 1500
# The cost of crossing a cell is 1 on the open sea. Land is passable, because most berths and some
# channels are on land at this scale.
LAND_COST = 100
COAST_COST = 6
COAST_BLUR_CELLS = 5

Cell = tuple[int, int]


class Chart:
    """An equirectangular grid whose cells are square at the leg's middle latitude."""

    def __init__(self, origin: Point, destination: Point) -> None:
        lat_span, lon_span = destination[0] - origin[0], wrap_longitude(destination[1] - origin[1])
        self._center = (origin[0] + lat_span / 2, origin[1] + lon_span / 2)
        self._lon_scale = cos(radians(self._center[0]))
        extent_deg = max(abs(lat_span), abs(lon_span) * self._lon_scale)
        size_deg = extent_deg + 2 * max(MIN_MARGIN_DEG, extent_deg / 4)
        self._cell_deg = max(MIN_CELL_DEG, size_deg / MAX_CELL_COUNT)
        self._size = round(size_deg / self._cell_deg)

    def convert_to_cell(self, point: Point) -> Cell:
        lon_offset = wrap_longitude(point[1] - self._center[1]) * self._lon_scale
        row, column = (point[0] - self._center[0]) / self._cell_deg, lon_offset / self._cell_deg
        return round(row + self._size / 2), round(column + self._size / 2)

    def convert_to_point(self, cell: Cell) -> Point:
        lat_offset, lon_offset = ((index - self._size / 2) * self._cell_deg for index in cell)
        lon = wrap_longitude(self._center[1] + lon_offset / self._lon_scale)
        return self._center[0] + lat_offset, lon

    def compute_costs(self) -> NDArray[np.float64]:
        """Return the cost of each cell, by row and column. It rises towards the coast."""
        land = self._draw_land()
        coast = land.filter(ImageFilter.MaxFilter(3)).filter(
            ImageFilter.GaussianBlur(COAST_BLUR_CELLS)
        )
        costs = (
            1 + (np.asarray(land, float) * LAND_COST + np.asarray(coast, float) * COAST_COST) / 255
        )
        return np.asarray(costs, np.float64)

    def _draw_land(self) -> Image.Image:
        image = Image.new("L", (self._size, self._size))
        draw = ImageDraw.Draw(image)
        scale = np.array([self._lon_scale, 1]) / self._cell_deg
        for ring, south_west, north_east in _load_rings():
            turn_count = round((self._center[1] - (south_west[0] + north_east[0]) / 2) / 360)
            center = (self._center[1] - 360 * turn_count, self._center[0])
            gap = np.maximum(south_west - center, center - north_east) * scale
            if gap.max() < self._size / 2:
                pixels = ((ring - center) * scale + self._size / 2).round()
                draw.polygon(pixels.ravel().tolist(), fill=255)
        return image


@cache
def _load_rings() -> list[tuple[NDArray[np.float64], ...]]:
    """Return each outline's (lon, lat) rows, continuous across the antimeridian, and its bounds."""
    topology = json.loads(ATLAS_PATH.read_text(encoding="utf-8"))
    transform = topology["transform"]
    arcs = [
        np.cumsum(arc, axis=0) * transform["scale"] + transform["translate"]
        for arc in topology["arcs"]
    ]
    rings: list[tuple[NDArray[np.float64], ...]] = []
    for country in topology["objects"]["countries"]["geometries"]:
        polygons = [country["arcs"]] if country["type"] == "Polygon" else country["arcs"]
        for outline, *_ in polygons:
            # In TopoJSON, a negative index is the complement of a reversed arc's index.
            ring = np.concatenate([arcs[i] if i >= 0 else arcs[~i][::-1] for i in outline])
            ring[:, 0] = np.unwrap(ring[:, 0], period=360)
            rings.append((ring, ring.min(axis=0), ring.max(axis=0)))
    return rings
