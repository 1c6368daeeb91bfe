"""Updates `routes.csv` for `itineraries.csv`: `python -m dev.ais_simulator.build_routes`.

Shipping-lane networks are too coarse for fjords and island ports, so each leg is the cheapest path
over a raster of the coast. Existing routes are kept; delete a row to compute it again.
"""

import csv
from collections.abc import Iterator
from heapq import heappop, heappush
from itertools import accumulate, pairwise
from math import dist, hypot, inf

import numpy as np
from numpy.typing import NDArray
from rich.progress import track

from dev.ais_simulator.chart import LAND_COST, Cell, Chart
from dev.ais_simulator.itineraries import ROUTES_PATH, Point, load_itineraries, load_routes

STEPS = [(row, column) for row in (-1, 0, 1) for column in (-1, 0, 1) if row or column]
# Above 1, the search trades a slightly longer path for far fewer visited cells.
HEURISTIC_WEIGHT = 1.25
# A straight line may cost this much more than the cells that it replaces.
SHORTCUT_TOLERANCE = 3


def compute_waypoints(origin: Point, destination: Point) -> list[Point]:
    """Return the turning points of a route over water, without its two ends."""
    chart = Chart(origin, destination)
    costs = chart.compute_costs()
    origin_cell, destination_cell = (
        chart.convert_to_cell(origin),
        chart.convert_to_cell(destination),
    )
    # Towards a goal on land, A* would visit the whole sea before it paid for the last step.
    path = find_path(costs, _find_water(costs, origin_cell), _find_water(costs, destination_cell))
    turns = _select_turns(costs, [origin_cell, *path, destination_cell])
    return [chart.convert_to_point(cell) for cell in turns]


def _find_water(costs: NDArray[np.float64], cell: Cell) -> Cell:
    water_cells = np.argwhere(costs < LAND_COST)
    row, column = water_cells[np.square(water_cells - cell).sum(axis=1).argmin()]
    return int(row), int(column)


def find_path(costs: NDArray[np.float64], start: Cell, goal: Cell) -> list[Cell]:
    """Return a cheap path of adjacent cells, found by A*."""
    rows: list[list[float]] = costs.tolist()
    totals = {start: 0.0}
    parents: dict[Cell, Cell] = {}
    visited = set()
    queue = [(0.0, start)]
    while (cell := heappop(queue)[1]) != goal:
        if cell in visited:
            continue
        visited.add(cell)
        for row_step, column_step in STEPS:
            neighbour = row, column = cell[0] + row_step, cell[1] + column_step
            if neighbour in visited or not (0 <= row < len(rows) and 0 <= column < len(rows[0])):
                continue
            total = totals[cell] + hypot(row_step, column_step) * rows[row][column]
            if total < totals.get(neighbour, inf):
                totals[neighbour], parents[neighbour] = total, cell
                heappush(queue, (total + HEURISTIC_WEIGHT * dist(neighbour, goal), neighbour))

    path = [goal]
    while path[-1] != start:
        path.append(parents[path[-1]])
    return path[::-1]


def _select_turns(costs: NDArray[np.float64], path: list[Cell]) -> Iterator[Cell]:
    """Yield the cells that remain when runs of `path` are replaced by straight lines."""
    step_costs = (_compute_line_cost(costs, *step) for step in pairwise(path))
    totals = list(accumulate(step_costs, initial=0.0))
    index = 0
    while True:
        index = next(
            end
            for end in range(len(path) - 1, index, -1)
            if _compute_line_cost(costs, path[index], path[end])
            <= totals[end] - totals[index] + SHORTCUT_TOLERANCE
        )
        if index == len(path) - 1:
            return
        yield path[index]


def _compute_line_cost(costs: NDArray[np.float64], start: Cell, end: Cell) -> float:
    step_count = max(abs(end[0] - start[0]), abs(end[1] - start[1]), 1)
    rows, columns = np.linspace(start, end, step_count + 1)[1:].round().astype(int).T
    return float(costs[rows, columns].mean()) * dist(start, end)


def main() -> None:
    routes = load_routes()
    legs = {
        (origin.id, destination.id): ((origin.lat, origin.lon), (destination.lat, destination.lon))
        for itinerary in load_itineraries()
        for leg in itinerary.list_legs()
        for origin, destination in [sorted(leg, key=lambda port: port.id)]
    }
    rows = [("origin_id", "destination_id", "waypoints")]
    for port_ids, ends in track(sorted(legs.items()), "Routing"):
        waypoints = routes[port_ids] if port_ids in routes else compute_waypoints(*ends)
        rows.append((*port_ids, " ".join(f"{lat:.3f} {lon:.3f}" for lat, lon in waypoints)))
    with ROUTES_PATH.open("w", encoding="utf-8") as file:
        csv.writer(file, lineterminator="\n").writerows(rows)


if __name__ == "__main__":
    main()
