"""Reads of what ingest has stored."""

from sqlalchemy import select

from tests.ships.scenario import IMO
from wakeline.database import open_session
from wakeline.port_calls.models import StayRow
from wakeline.ships.models import ShipRow, TrackPointRow


def load_ship_row(imo=IMO):
    with open_session() as session:
        return session.get(ShipRow, str(imo))


def load_fix_time(imo=IMO):
    row = load_ship_row(imo)
    return row and row.updated_at and row.updated_at.timestamp()


def load_track_times():
    with open_session() as session:
        return sorted(time.timestamp() for time in session.scalars(select(TrackPointRow.time)))


def load_stay_times():
    with open_session() as session:
        rows = session.scalars(select(StayRow).order_by(StayRow.arrived_at))
        return [
            (row.arrived_at.timestamp(), row.departed_at and row.departed_at.timestamp())
            for row in rows
        ]
