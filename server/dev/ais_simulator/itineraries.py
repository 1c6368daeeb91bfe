"""Round trips (`itineraries.csv`) and the sea routes between their ports (`routes.csv`)."""

import csv
from dataclasses import dataclass
from pathlib import Path

from wakeline.catalog.ports import PortRecord, load_port_catalog

ITINERARIES_PATH = Path(__file__).with_name("itineraries.csv")
ROUTES_PATH = Path(__file__).with_name("routes.csv")

Point = tuple[float, float]
Routes = dict[tuple[str, str], list[Point]]


@dataclass(frozen=True, slots=True)
class Itinerary:
    """A round trip. `operators` holds the names of the lines, or single ships, that sail it."""

    name: str
    operators: frozenset[str]
    ports: tuple[PortRecord, ...]

    def list_legs(self) -> list[tuple[PortRecord, PortRecord]]:
        return list(zip(self.ports, (*self.ports[1:], self.ports[0]), strict=True))


def load_itineraries() -> list[Itinerary]:
    ports_by_id = {port.id: port for port in load_port_catalog()}
    return [
        Itinerary(
            row["name"],
            frozenset(row["operators"].split("|")),
            tuple(ports_by_id[port_id] for port_id in row["port_ids"].split()),
        )
        for row in _read_rows(ITINERARIES_PATH)
    ]


def load_routes() -> Routes:
    """Return the waypoints between two ports, without the ports, by origin and destination id."""
    routes: Routes = {}
    for row in _read_rows(ROUTES_PATH):
        numbers = [float(number) for number in row["waypoints"].split()]
        waypoints = list(zip(numbers[::2], numbers[1::2], strict=True))
        routes[row["origin_id"], row["destination_id"]] = waypoints
        routes[row["destination_id"], row["origin_id"]] = waypoints[::-1]
    return routes


def wrap_longitude(lon: float) -> float:
    return (lon + 180) % 360 - 180


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8") as file:
        return list(csv.DictReader(file))
