"""The queries behind a port's calls. Their number does not depend on the result."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from wakeline.port_calls.models import StayRow
from wakeline.ports.service import PortDirectory
from wakeline.schedules.expectations import MAX_DELAY, PortTraffic
from wakeline.schedules.models import ScheduledCall
from wakeline.schedules.schemas import PortCalls
from wakeline.ships.models import ShipRow
from wakeline.ships.rows import build_ship

# Beyond the 48 hours that are listed, for the departure of a ship that stays for days.
SCHEDULE_LOOKAHEAD = timedelta(days=7)
MAX_STAY_COUNT = 200
MAX_CROSSING_DURATION = timedelta(days=21)


def load_port_calls(
    session: Session, directory: PortDirectory, port_id: str, now: datetime
) -> PortCalls:
    schedule = session.scalars(
        select(ScheduledCall)
        .where(ScheduledCall.port_id == port_id)
        .where(ScheduledCall.time.between(now - MAX_DELAY, now + SCHEDULE_LOOKAHEAD))
        .order_by(ScheduledCall.time, ScheduledCall.kind)
    ).all()
    stays = session.scalars(
        select(StayRow)
        .where(StayRow.port_id == port_id)
        .order_by(StayRow.last_stopped_at.desc())
        .limit(MAX_STAY_COUNT)
    ).all()
    mentioned_ids = {call.ship_id for call in schedule} | {stay.ship_id for stay in stays}
    ship_rows = session.scalars(
        select(ShipRow).where(
            or_(
                ShipRow.port_id == port_id,
                ShipRow.destination_port_id == port_id,
                ShipRow.id.in_(mentioned_ids),
            )
        )
    )
    ships = {row.id: build_ship(row, now) for row in ship_rows}
    inbound_ids = [ship.id for ship in ships.values() if ship.destination_port_id == port_id]
    last_port_names = {
        ship_id: port.name
        for ship_id, last_port_id in _load_last_port_ids(session, inbound_ids, now).items()
        if (port := directory.ports_by_id.get(last_port_id))
    }
    return PortTraffic(port_id, now, ships, schedule, stays, last_port_names).build_port_calls()


def _load_last_port_ids(
    session: Session, ship_ids: Collection[str], now: datetime
) -> dict[str, str]:
    rows = session.execute(
        select(StayRow.ship_id, StayRow.port_id)
        .where(StayRow.ship_id.in_(ship_ids), StayRow.arrived_at > now - MAX_CROSSING_DURATION)
        .order_by(StayRow.arrived_at)
    )
    return {row.ship_id: row.port_id for row in rows}
