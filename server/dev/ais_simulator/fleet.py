"""The catalog's ships, each assigned to an itinerary in its line's usual waters."""

from collections import Counter
from dataclasses import dataclass

from dev.ais_simulator.itineraries import Itinerary, load_itineraries, load_routes
from dev.ais_simulator.timetable import Timetable
from wakeline.catalog.ships import ShipRecord, load_ship_catalog

HOUR_S = 3600
# 299 is not the MID of any flag state, so these numbers belong to no real ship.
SYNTHETIC_MMSI_BASE = 299_000_000
# One in this many of the small ships is out of range for most of the time.
INTERMITTENT_SHIP_INTERVAL = 9
MAX_INTERMITTENT_TONNAGE = 20_000
# The longer cycle leaves a ship silent for more than a day.
RECEPTION_CYCLES_S = (8 * HOUR_S, 60 * HOUR_S)
RECEPTION_RATIO = 0.2


@dataclass(frozen=True, slots=True)
class SimulatedShip:
    """`reception_cycle_s` is None for a ship that is always in range of a receiver."""

    record: ShipRecord
    timetable: Timetable
    reception_cycle_s: int | None

    @property
    def imo(self) -> int:
        return int(self.record.imo)

    @property
    def mmsi(self) -> int:
        return int(self.record.mmsi or SYNTHETIC_MMSI_BASE + self.imo // 10)

    def is_in_range(self, time: int) -> bool:
        cycle_s = self.reception_cycle_s
        return cycle_s is None or (time + self.imo) % cycle_s < cycle_s * RECEPTION_RATIO


def build_fleet() -> list[SimulatedShip]:
    """Return the same fleet on every call. Ships on one itinerary sail it days apart."""
    itineraries, routes = load_itineraries(), load_routes()
    ship_counts_by_line: Counter[tuple[str, str]] = Counter()
    ship_counts_by_itinerary: Counter[str] = Counter()
    fleet = []
    for index, record in enumerate(load_ship_catalog()):
        options = _list_itineraries(record, itineraries)
        itinerary = min(
            options,
            key=lambda option: (
                ship_counts_by_line[record.line, option.name],
                ship_counts_by_itinerary[option.name],
            ),
        )
        day_offset = itineraries.index(itinerary) + ship_counts_by_itinerary[itinerary.name]
        ship_counts_by_line[record.line, itinerary.name] += 1
        ship_counts_by_itinerary[itinerary.name] += 1
        timetable = Timetable(record, itinerary, routes, day_offset)
        fleet.append(SimulatedShip(record, timetable, _select_reception_cycle_s(record, index)))
    return fleet


def _list_itineraries(record: ShipRecord, itineraries: list[Itinerary]) -> list[Itinerary]:
    """Return the itineraries that name the ship, else those that name its line, else all."""
    return (
        [itinerary for itinerary in itineraries if record.name in itinerary.operators]
        or [itinerary for itinerary in itineraries if record.line in itinerary.operators]
        or itineraries
    )


def _select_reception_cycle_s(record: ShipRecord, index: int) -> int | None:
    group, remainder = divmod(index, INTERMITTENT_SHIP_INTERVAL)
    if remainder or (record.gross_tonnage or 0) > MAX_INTERMITTENT_TONNAGE:
        return None
    return RECEPTION_CYCLES_S[group % len(RECEPTION_CYCLES_S)]
