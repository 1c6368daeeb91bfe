"""Runs the ingest pipeline over a log with the packaged catalog in place of the database."""

import time
from collections.abc import Iterable

from wakeline.ais.log_file import find_last_timestamp
from wakeline.ais.reader import MAX_CLOCK_SKEW_S
from wakeline.catalog.ports import PortRecord
from wakeline.catalog.ships import ShipRecord
from wakeline.ingest.pipeline import Pipeline
from wakeline.port_calls.stays import Stay, add_stay
from wakeline.ships.models import ShipRow
from wakeline.ships.rows import apply_record, apply_state, build_initial_state, build_ship
from wakeline.ships.schemas import Ship
from wakeline.unix_time import convert_to_datetime


class LogInspection:
    def __init__(self, ships: Iterable[ShipRecord], ports: list[PortRecord]) -> None:
        self._rows: dict[str, ShipRow] = {}
        for record in ships:
            apply_record(self._rows.setdefault(record.imo, ShipRow(id=record.imo)), record)
        self._pipeline = Pipeline(map(build_initial_state, self._rows.values()), ports)
        self._last_timestamp: int | None = None
        self.counts = self._pipeline.counts

    def process_log(self, chunks: Iterable[bytes]) -> None:
        for chunk in chunks:
            now = int(time.time())
            self._pipeline.process_chunk(chunk, now)
            self._pipeline.changes.track_points.clear()
            timestamp = find_last_timestamp(chunk, now + MAX_CLOCK_SKEW_S)
            self._last_timestamp = timestamp or self._last_timestamp

    def list_ships(self) -> list[Ship]:
        """Return the ships that have a position, as of the log's last timestamp."""
        now = convert_to_datetime(self._last_timestamp or int(time.time()))
        ships = []
        for ship_id, state in sorted(self._pipeline.changes.states.items()):
            if state.fix:
                apply_state(self._rows[ship_id], state, self._pipeline.resolver)
                ships.append(build_ship(self._rows[ship_id], now))
        return ships

    def list_stays(self) -> list[Stay]:
        stays_by_ship_id: dict[str, list[Stay]] = {}
        for stay in self._pipeline.changes.stays.values():
            stays_by_ship_id[stay.ship_id] = add_stay(stays_by_ship_id.get(stay.ship_id, []), stay)
        return [stay for stays in stays_by_ship_id.values() for stay in stays]
