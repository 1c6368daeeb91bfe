"""An API process's copy of the ships table, serialised ahead of the requests."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from pydantic_core import to_json

from wakeline.api.prepared_json import PreparedJson
from wakeline.ships.bounding_box import BoundingBox
from wakeline.ships.models import ShipRow
from wakeline.ships.rows import build_ship, is_expired
from wakeline.ships.schemas import Ship
from wakeline.ships.status import ShipStatus
from wakeline.text import normalize_text


@dataclass(frozen=True, slots=True)
class FleetEntry:
    """`row` is detached from its session and must not be changed."""

    row: ShipRow
    ship: Ship
    json: bytes


@dataclass(frozen=True, slots=True)
class FleetUpdate:
    """The rows that changed up to `revision`, or all rows if `is_complete`."""

    epoch: str
    revision: int
    rows: Sequence[ShipRow]
    is_complete: bool


def join_entries(entries: Iterable[FleetEntry]) -> bytes:
    """Return a JSON array of the ships."""
    return b"[" + b",".join([entry.json for entry in entries]) + b"]"


class Fleet:
    """Change it only on the event loop. `entries` is replaced whole, so threads may read it."""

    def __init__(self) -> None:
        self.epoch = ""
        self.revision = 0
        self.is_loaded = False
        self.refreshed_at = datetime.fromtimestamp(0, UTC)
        self.entries: dict[str, FleetEntry] = {}
        self.normalized_names_by_id: dict[str, str] = {}
        self._located_json: PreparedJson | None = None

    def apply_update(self, update: FleetUpdate, now: datetime) -> list[str]:
        """Apply `update`, expire old statuses, and return the ids of the ships that changed."""
        previous_entries = self.entries
        entries = {} if update.is_complete else dict(previous_entries)
        expired_rows = [
            entry.row
            for entry in entries.values()
            if entry.ship.status != ShipStatus.UNKNOWN and is_expired(entry.ship.updated_at, now)
        ]
        changed_ids = []
        for row in (*expired_rows, *update.rows):
            ship = build_ship(row, now)
            entries[row.id] = FleetEntry(row, ship, to_json(ship))
            previous = previous_entries.get(row.id)
            if previous is None or previous.json != entries[row.id].json:
                changed_ids.append(row.id)
            if previous is None or previous.ship.name != ship.name:
                self.normalized_names_by_id[row.id] = normalize_text(ship.name)
        for removed_id in previous_entries.keys() - entries.keys():
            del self.normalized_names_by_id[removed_id]

        self.entries, self.is_loaded = entries, True
        self.epoch, self.revision, self.refreshed_at = update.epoch, update.revision, now
        if changed_ids or update.is_complete:
            self._located_json = None
        return changed_ids

    def find_entries(self, box: BoundingBox) -> list[FleetEntry]:
        return [
            entry
            for entry in self.entries.values()
            if entry.ship.lat is not None
            and entry.ship.lon is not None
            and box.contains_point(entry.ship.lat, entry.ship.lon)
        ]

    def get_located_json(self) -> PreparedJson:
        """Return the JSON array of the ships that have a position."""
        if self._located_json is None:
            entries = (entry for _, entry in sorted(self.entries.items()) if entry.ship.updated_at)
            self._located_json = PreparedJson(join_entries(entries))
        return self._located_json
