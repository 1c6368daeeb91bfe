"""What changed in the fleet since a phone's last poll."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Self

from wakeline.ships.fleet import Fleet, FleetEntry
from wakeline.ships.rows import is_expired
from wakeline.ships.schemas import ShipChanges, ShipPosition
from wakeline.unix_time import convert_to_datetime, convert_to_unix_seconds

CURSOR_PATTERN = re.compile(r"([0-9a-f]{8})\.([0-9]{1,18})\.([0-9]{1,10})")
# About 11 m. Positions are most of the map's traffic.
POSITION_DECIMALS = 4


@dataclass(frozen=True, slots=True)
class Cursor:
    """Valid in every API process. It has a time because a status also expires without a write."""

    epoch: str
    revision: int
    time: datetime

    @classmethod
    def parse_text(cls, text: str) -> Self | None:
        match = CURSOR_PATTERN.fullmatch(text)
        return cls(match[1], int(match[2]), convert_to_datetime(int(match[3]))) if match else None

    def format_text(self) -> str:
        return f"{self.epoch}.{self.revision}.{convert_to_unix_seconds(self.time)}"


def build_changes(fleet: Fleet, since: Cursor | None) -> ShipChanges:
    """Return the changes after `since`, or the whole catalog if `fleet` does not know it."""
    now = fleet.refreshed_at
    cursor = Cursor(fleet.epoch, fleet.revision, now).format_text()
    entries = fleet.entries.values()
    if since is None or since.epoch != fleet.epoch or since.revision > fleet.revision:
        ships = [entry.ship for entry in entries]
        return ShipChanges(cursor=cursor, is_complete=True, ships=ships, positions=[])

    changes = ShipChanges(cursor=cursor, is_complete=False, ships=[], positions=[])
    for entry in entries:
        updated_at = entry.ship.updated_at
        has_expired = is_expired(updated_at, now) and not is_expired(updated_at, since.time)
        if has_expired or entry.row.details_revision > since.revision:
            changes.ships.append(entry.ship)
        elif entry.row.revision > since.revision and (position := _build_position(entry)):
            changes.positions.append(position)
    return changes


def _build_position(entry: FleetEntry) -> ShipPosition | None:
    ship = entry.ship
    if ship.lat is None or ship.lon is None or ship.updated_at is None:
        return None
    lat, lon = round(ship.lat, POSITION_DECIMALS), round(ship.lon, POSITION_DECIMALS)
    time = convert_to_unix_seconds(ship.updated_at)
    return (ship.id, lat, lon, ship.speed_kn, ship.heading_deg, time)
