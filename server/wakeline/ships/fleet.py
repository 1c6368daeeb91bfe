"""An API process's copy of the ships table, serialised ahead of the requests."""

from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from pydantic_core import to_json

from wakeline.api.prepared_json import BALANCED_LEVEL, PreparedJson
from wakeline.ships.bounding_box import BoundingBox
from wakeline.ships.models import ShipRow
from wakeline.ships.rows import build_ship, is_expired
from wakeline.ships.schemas import Ship
from wakeline.ships.status import ShipStatus
from wakeline.text import normalize_text

MAX_PREPARED_BODIES = 128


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
        self._prepared_bodies: dict[Hashable, PreparedJson] = {}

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
        self._prepared_bodies.clear()
        return changed_ids

    def find_entries(self, box: BoundingBox) -> list[FleetEntry]:
        """Return the ships in `box`, sorted so that all API processes compute the same ETag."""
        ship_ids = [
            ship_id
            for ship_id, entry in self.entries.items()
            if entry.ship.lat is not None
            and entry.ship.lon is not None
            and box.contains_point(entry.ship.lat, entry.ship.lon)
        ]
        return [self.entries[ship_id] for ship_id in sorted(ship_ids)]

    def prepare_json(
        self,
        key: Hashable,
        build_body: Callable[[], bytes],
        compression_level: int = BALANCED_LEVEL,
    ) -> PreparedJson:
        """Return the body for `key`, which is built and compressed at most once per update."""
        if key not in self._prepared_bodies:
            if len(self._prepared_bodies) >= MAX_PREPARED_BODIES:
                self._prepared_bodies.clear()
            self._prepared_bodies[key] = PreparedJson(build_body(), compression_level)
        return self._prepared_bodies[key]
