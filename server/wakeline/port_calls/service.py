"""Storage of stays, and the arrivals and departures that they stand for."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from wakeline.catalog.ports import PortRecord
from wakeline.port_calls.models import StayRow
from wakeline.port_calls.schemas import PortCall
from wakeline.port_calls.stays import MAX_RECEPTION_GAP_S, Stay, add_stay
from wakeline.ports.service import load_port_directory
from wakeline.unix_time import convert_to_datetime, convert_to_unix_seconds

MAX_RECENT_STAYS = 10


def save_stays(session: Session, observed_stays: Collection[Stay]) -> set[str]:
    """Merge the stays into the stored ones, and return the ids of ships whose calls changed.

    The caller holds the lock of `start_revision`, so a repeated stay never adds a row.
    """
    if not observed_stays:
        return set()
    earliest_end = min(stay.arrived_at for stay in observed_stays) - MAX_RECEPTION_GAP_S
    query = select(StayRow).where(
        StayRow.ship_id.in_({stay.ship_id for stay in observed_stays}),
        StayRow.last_stopped_at >= convert_to_datetime(earliest_end),
    )
    rows: dict[tuple[str, str, int], StayRow] = {}
    stays_by_ship_id: defaultdict[str, list[Stay]] = defaultdict(list)
    for stored_row in session.scalars(query):
        stay = _convert_row(stored_row)
        rows[stay.ship_id, stay.port_id, stay.arrived_at] = stored_row
        stays_by_ship_id[stay.ship_id].append(stay)
    for stay in observed_stays:
        stays_by_ship_id[stay.ship_id] = add_stay(stays_by_ship_id[stay.ship_id], stay)

    changed_ship_ids = set()
    for stay in (stay for stays in stays_by_ship_id.values() for stay in stays):
        row = rows.pop((stay.ship_id, stay.port_id, stay.arrived_at), None)
        last_stopped_at = convert_to_datetime(stay.last_stopped_at)
        departed_at = last_stopped_at if stay.has_departed else None
        if row is None or row.departed_at != departed_at:
            changed_ship_ids.add(stay.ship_id)
        if row is None:
            arrived_at = convert_to_datetime(stay.arrived_at)
            row = StayRow(ship_id=stay.ship_id, port_id=stay.port_id, arrived_at=arrived_at)
            session.add(row)
        row.last_stopped_at, row.departed_at = last_stopped_at, departed_at
    for absorbed_row in rows.values():
        changed_ship_ids.add(absorbed_row.ship_id)
        session.delete(absorbed_row)
    return changed_ship_ids


def load_ship_calls(session: Session, ship_id: str) -> list[PortCall]:
    """Return the arrivals and departures of the ship's recent stays, newest first."""
    query = (
        select(StayRow)
        .where(StayRow.ship_id == ship_id)
        .order_by(StayRow.arrived_at.desc())
        .limit(MAX_RECENT_STAYS)
    )
    ports_by_id = load_port_directory(session).ports_by_id
    return [
        call
        for row in session.scalars(query)
        if row.port_id in ports_by_id
        for call in build_port_calls(row, ports_by_id[row.port_id])
    ]


def build_port_calls(row: StayRow, port: PortRecord) -> list[PortCall]:
    """Return the stay's departure, if there is one, and its arrival."""
    arrival = PortCall(
        port_id=row.port_id,
        port_name=port.name,
        port_time_zone=port.time_zone,
        ship_id=row.ship_id,
        kind="arrival",
        time=row.arrived_at,
        actual=True,
    )
    if row.departed_at is None:
        return [arrival]
    return [arrival.model_copy(update={"kind": "departure", "time": row.departed_at}), arrival]


def _convert_row(row: StayRow) -> Stay:
    return Stay(
        row.ship_id,
        row.port_id,
        convert_to_unix_seconds(row.arrived_at),
        convert_to_unix_seconds(row.last_stopped_at),
        has_departed=row.departed_at is not None,
    )
