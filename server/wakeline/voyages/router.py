from datetime import UTC, date, timedelta
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import Field
from sqlalchemy import select

from wakeline.api.rate_limits import RateLimit
from wakeline.database import open_session
from wakeline.port_calls.models import StayRow
from wakeline.ports.service import load_port_directory
from wakeline.ships.response_cache import get_response_cache
from wakeline.ships.router import ShipId, get_fleet_entry
from wakeline.ships.service import load_track
from wakeline.voyages.schemas import Voyage
from wakeline.voyages.stops import PortStay, compute_day_bounds, select_cruise_stays
from wakeline.voyages.voyage import build_voyage

MAX_VOYAGE_DAYS = 400
MAX_UTC_OFFSET = timedelta(hours=14)
# Counts only the requests that the cache cannot answer.
VOYAGE_LIMIT = RateLimit("voyages", "60/minute")

CruiseDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2200, 1, 1))]

router = APIRouter(prefix="/ships", tags=["voyages"])


@router.get("/{shipId}/voyage", response_model=Voyage)
async def get_voyage(
    request: Request,
    ship_id: ShipId,
    depart_date: Annotated[CruiseDate, Query(alias="departDate")],
    return_date: Annotated[CruiseDate, Query(alias="returnDate")],
    embark_port_id: Annotated[str | None, Query(alias="embarkPortId", max_length=64)] = None,
) -> Response:
    """The route and stops from embarkation to return, over at most 400 days."""
    revision = get_fleet_entry(request, ship_id).row.revision
    if not 0 <= (return_date - depart_date).days <= MAX_VOYAGE_DAYS:
        raise HTTPException(422, f"returnDate must be 0 to {MAX_VOYAGE_DAYS} days after departDate")
    cache = get_response_cache(request)
    arguments = (ship_id, depart_date, return_date, embark_port_id)
    if not cache.has_json(revision, load_voyage, *arguments):
        await run_in_threadpool(VOYAGE_LIMIT.enforce, request.state.account_id)
    body = await cache.get_json(revision, load_voyage, *arguments)
    return body.build_response(request)


def load_voyage(
    ship_id: str, depart_date: date, return_date: date, embark_port_id: str | None
) -> Voyage:
    start = compute_day_bounds(depart_date, UTC)[0] - MAX_UTC_OFFSET
    end = compute_day_bounds(return_date, UTC)[1] + MAX_UTC_OFFSET
    stay_query = (
        select(StayRow)
        .where(StayRow.ship_id == ship_id)
        .where(StayRow.last_stopped_at >= start, StayRow.arrived_at <= end)
        .order_by(StayRow.arrived_at)
    )
    with open_session() as session:
        ports = load_port_directory(session).ports_by_id
        stays = [
            PortStay(ports[row.port_id], row.arrived_at, row.last_stopped_at, row.departed_at)
            for row in session.scalars(stay_query)
            if row.port_id in ports
        ]
        track = load_track(session, ship_id, start, end)
    cruise_stays = select_cruise_stays(stays, depart_date, return_date, embark_port_id)
    return build_voyage(cruise_stays, track, depart_date, return_date)
