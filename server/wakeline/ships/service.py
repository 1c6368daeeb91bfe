"""Reads and writes of the ships and track tables."""

from collections.abc import Iterable
from datetime import datetime
from operator import attrgetter

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from wakeline.catalog.ships import ShipRecord
from wakeline.ships.models import ShipRow, TrackPointRow
from wakeline.ships.revisions import stamp_changed_rows, start_revision
from wakeline.ships.rows import apply_record
from wakeline.ships.schemas import TrackPoint

TRACK_POINTS = TypeAdapter(list[TrackPoint])


def upsert_ships(session: Session, records: Iterable[ShipRecord]) -> None:
    """Add or update catalog entries, leaving their AIS state as it is. The caller commits."""
    revision = start_revision(session)
    rows = {row.id: row for row in session.scalars(select(ShipRow))}
    for record in records:
        apply_record(rows.setdefault(record.imo, ShipRow(id=record.imo)), record)
    stamp_changed_rows(rows.values(), revision)
    session.add_all(rows.values())


def update_ship_rows(session: Session, rows: Iterable[ShipRow]) -> None:
    """Write and detach `rows` in one statement, where a flush would send an UPDATE for each."""
    names = ShipRow.__table__.columns.keys()
    values = []
    for row in rows:
        values.append({name: getattr(row, name) for name in names})
        session.expunge(row)
    if values:
        statement = insert(ShipRow)
        session.connection().execute(statement.on_duplicate_key_update(statement.inserted), values)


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
    points = stored_points.union(newest_fix).subquery().c
    # One JSON row a day, because the driver parses rows in Python. MariaDB would truncate a
    # longer aggregate, and neither server orders it.
    point_json = func.json_object(
        "lat", points.lat, "lon", points.lon, "time", func.concat(points.time, "Z")
    )
    days = session.scalars(select(func.json_arrayagg(point_json)).group_by(func.date(points.time)))
    return sorted(
        (point for day in days for point in TRACK_POINTS.validate_json(day)),
        key=attrgetter("time"),
    )
