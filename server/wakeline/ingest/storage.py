"""The ingest process's reads and writes. A write may be repeated, or race with another process."""

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from wakeline.catalog.ports import PortRecord
from wakeline.catalog.ships import load_ship_catalog
from wakeline.database import open_session
from wakeline.ingest.pipeline import Pipeline
from wakeline.port_calls.service import save_stays
from wakeline.ports.service import load_ports
from wakeline.ships.models import ShipRow, TrackPointRow
from wakeline.ships.revisions import announce_revision, stamp_changed_rows, start_revision
from wakeline.ships.rows import COORDINATE_DECIMALS, apply_state
from wakeline.ships.service import update_ship_rows, upsert_ships
from wakeline.ships.tracker import FleetChanges
from wakeline.unix_time import convert_to_datetime


def save_ship_catalog() -> None:
    with open_session() as session, session.begin():
        upsert_ships(session, load_ship_catalog())
    announce_revision()


def load_ships_and_ports() -> tuple[list[ShipRow], list[PortRecord]]:
    with open_session() as session:
        return list(session.scalars(select(ShipRow))), load_ports(session)


def save_changes(pipeline: Pipeline) -> None:
    """Store the pipeline's changes in one transaction. If that fails, the pipeline keeps them."""
    changes = pipeline.changes
    if not (changes.states or changes.track_points):
        return
    with open_session() as session, session.begin():
        revision = start_revision(session)
        _save_track_points(session, changes)
        ids_with_new_calls = save_stays(session, changes.stays.values())
        rows = session.scalars(select(ShipRow).where(ShipRow.id.in_(changes.states))).all()
        for row in rows:
            apply_state(row, changes.states[row.id], pipeline.resolver)
            if row.id in ids_with_new_calls:
                row.details_revision = revision
        stamp_changed_rows(rows, revision)
        update_ship_rows(session, [row for row in rows if row.revision == revision])
    changes.clear()
    announce_revision()


def _save_track_points(session: Session, changes: FleetChanges) -> None:
    values = [
        {
            "ship_id": ship_id,
            "time": convert_to_datetime(time),
            "lat": round(fix.lat, COORDINATE_DECIMALS),
            "lon": round(fix.lon, COORDINATE_DECIMALS),
        }
        for (ship_id, time), fix in changes.track_points.items()
    ]
    if values:
        session.connection().execute(insert(TrackPointRow).prefix_with("IGNORE"), values)
