"""Reads and writes of the ships and track tables."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wakeline.catalog.ships import ShipRecord
from wakeline.ships.models import ShipRow, TrackPointRow
from wakeline.ships.revisions import stamp_changed_rows, start_revision
from wakeline.ships.rows import apply_record
from wakeline.ships.schemas import TrackPoint


def upsert_ships(session: Session, records: Iterable[ShipRecord]) -> None:
    """Add or update catalog entries, leaving their AIS state as it is. The caller commits."""
    revision = start_revision(session)
    rows = {row.id: row for row in session.scalars(select(ShipRow))}
    for record in records:
        apply_record(rows.setdefault(record.imo, ShipRow(id=record.imo)), record)
    stamp_changed_rows(rows.values(), revision)
    session.add_all(rows.values())


def get_newest_fix_time(session: Session) -> datetime | None:
    return session.scalar(select(func.max(ShipRow.updated_at)))


def load_track(session: Session, ship_id: str, start: datetime, end: datetime) -> list[TrackPoint]:
    """Return the points from `start` to `end`, oldest first, including the newest fix."""
    stored_points = select(TrackPointRow.lat, TrackPointRow.lon, TrackPointRow.time).where(
        TrackPointRow.ship_id == ship_id, TrackPointRow.time.between(start, end)
    )
    newest_fix = select(ShipRow.lat, ShipRow.lon, ShipRow.updated_at).where(
        ShipRow.id == ship_id, ShipRow.updated_at.between(start, end)
    )
    rows = session.execute(stored_points.union(newest_fix).order_by("time"))
    return [TrackPoint(lat=lat, lon=lon, time=time) for lat, lon, time in rows]
