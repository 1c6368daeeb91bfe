"""A ship's endless repetition of one itinerary, as a function of wall-clock time."""

from calendar import timegm
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from itertools import count
from random import Random
from zoneinfo import ZoneInfo

from dev.ais_simulator.itineraries import Itinerary, Point, Routes
from dev.ais_simulator.passage import Passage, compute_cumulative_distances_nm
from wakeline.catalog.ports import PortRecord
from wakeline.catalog.ships import ShipRecord
from wakeline.geo import compute_distance_km

EPOCH = date(2026, 1, 1)
EPOCH_UNIX_TIME = timegm(EPOCH.timetuple())
DAY_S = 86_400
LARGE_SHIP_TONNAGE = 40_000
LARGE_SHIP_SPEED_KN = 20
SMALL_SHIP_SPEED_KN = 15
# Before a shorter leg, the ship stays in port until late.
SHORT_LEG_NM = 120
# Routes end at the port's reference point, so a terminal further from it may lie behind land.
MAX_BERTH_DISTANCE_KM = 1.5
BERTH_SPREAD_DEG = 0.001
CACHED_LEG_COUNT = 8


@dataclass(frozen=True, slots=True)
class Leg:
    """A stay at `origin` from `starts_at` (Unix seconds), then the passage to `destination`."""

    origin: PortRecord
    destination: PortRecord
    starts_at: int
    passage: Passage


class Timetable:
    """Legs are numbered from the one that starts `day_offset` days after `EPOCH`."""

    def __init__(
        self, ship: ShipRecord, itinerary: Itinerary, routes: Routes, day_offset: int
    ) -> None:
        random = Random(ship.imo)
        self._arrival_time = time(random.choice((6, 7, 8)), random.choice((0, 30)))
        self._departure_time = time(random.choice((16, 17, 18)), random.choice((0, 30)))
        is_large = (ship.gross_tonnage or 0) >= LARGE_SHIP_TONNAGE
        self._max_speed_kn = LARGE_SHIP_SPEED_KN if is_large else SMALL_SHIP_SPEED_KN
        self._port_pairs = itinerary.list_legs()
        berths = {port.id: _choose_berth(port, random) for port in itinerary.ports}
        self._paths = [
            [berths[origin.id], *routes[origin.id, destination.id], berths[destination.id]]
            for origin, destination in self._port_pairs
        ]
        self._start_days = [day_offset]
        for index in range(len(self._paths)):
            self._start_days.append(self._start_days[-1] + self._count_leg_days(index))
        self._cycle_days = self._start_days[-1] - day_offset
        self._get_leg = lru_cache(CACHED_LEG_COUNT)(self._build_leg)

    def find_leg(self, unix_time: int) -> Leg:
        """Return the leg that is in progress at `unix_time`."""
        days = (unix_time - EPOCH_UNIX_TIME) / DAY_S - self._start_days[0]
        number = int(days / self._cycle_days * len(self._paths))
        while unix_time < self._get_leg(number).starts_at:
            number -= 1
        while unix_time >= self._get_leg(number).passage.arrives_at:
            number += 1
        return self._get_leg(number)

    def list_legs(self, start_time: int, end_time: int) -> list[Leg]:
        legs = [self.find_leg(start_time)]
        while legs[-1].passage.arrives_at <= end_time:
            legs.append(self.find_leg(legs[-1].passage.arrives_at))
        return legs

    def _build_leg(self, number: int) -> Leg:
        cycle, index = divmod(number, len(self._paths))
        origin, destination = self._port_pairs[index]
        start_day, end_day = (
            cycle * self._cycle_days + day for day in self._start_days[index : index + 2]
        )
        starts_at = _convert_to_unix_time(start_day, self._arrival_time, origin.time_zone)
        departs_at = _convert_to_unix_time(
            start_day, self._select_departure_time(index), origin.time_zone
        )
        arrives_at = _convert_to_unix_time(end_day, self._arrival_time, destination.time_zone)
        passage = Passage(self._paths[index], departs_at, arrives_at)
        return Leg(origin, destination, starts_at, passage)

    def _count_leg_days(self, index: int) -> int:
        """Return the days to the first morning that the ship can reach at its speed."""
        origin, destination = self._port_pairs[index]
        departs_at = _convert_to_unix_time(0, self._select_departure_time(index), origin.time_zone)
        earliest_arrival = departs_at + self._compute_length_nm(index) / self._max_speed_kn * 3600
        return next(
            day
            for day in count()
            if _convert_to_unix_time(day, self._arrival_time, destination.time_zone)
            >= earliest_arrival
        )

    def _select_departure_time(self, index: int) -> time:
        is_short = self._compute_length_nm(index) < SHORT_LEG_NM
        return self._departure_time.replace(hour=22) if is_short else self._departure_time

    def _compute_length_nm(self, index: int) -> float:
        return compute_cumulative_distances_nm(self._paths[index])[-1]


def _convert_to_unix_time(day: int, local_time: time, time_zone: str) -> int:
    local_date = EPOCH + timedelta(days=day)
    return int(datetime.combine(local_date, local_time, ZoneInfo(time_zone)).timestamp())


def _choose_berth(port: PortRecord, random: Random) -> Point:
    """Return a point at one of the port's terminals, apart from the other ships there."""
    terminals = [
        (terminal.lat, terminal.lon)
        for terminal in port.terminals
        if compute_distance_km(port.lat, port.lon, terminal.lat, terminal.lon)
        <= MAX_BERTH_DISTANCE_KM
    ]
    lat, lon = random.choice(terminals or [(port.lat, port.lon)])
    return (
        lat + random.uniform(-BERTH_SPREAD_DEG, BERTH_SPREAD_DEG),
        lon + random.uniform(-BERTH_SPREAD_DEG, BERTH_SPREAD_DEG),
    )
