"""The ships API. Requests are served from this process's memory."""

from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Query, Request, Response
from pydantic import AwareDatetime, Field
from pydantic_core import to_json

from wakeline.api.prepared_json import BALANCED_LEVEL, FASTEST_LEVEL
from wakeline.database import open_session
from wakeline.port_calls.schemas import PortCall
from wakeline.port_calls.service import load_ship_calls
from wakeline.ships.bounding_box import WHOLE_WORLD, BoundingBox
from wakeline.ships.changes import Cursor, build_changes
from wakeline.ships.fleet import FleetEntry, join_entries
from wakeline.ships.live import watch_ships
from wakeline.ships.refresh import get_fleet, provide_fleet
from wakeline.ships.response_cache import get_response_cache
from wakeline.ships.schemas import Ship, ShipChanges, Track
from wakeline.ships.search import search_names
from wakeline.ships.service import load_track

DEFAULT_TRACK_SPAN = timedelta(hours=48)
MAX_TRACK_SPAN = timedelta(days=31)
BBOX_FORMAT = "west,south,east,north in degrees; west exceeds east across the antimeridian"
# Declared for OpenAPI only: FastAPI's own parsing would cost a tenth of the request rate.
BBOX_PARAMETER = {
    "name": "bbox",
    "in": "query",
    "description": BBOX_FORMAT,
    "schema": {"type": "string"},
}

ShipId = Annotated[str, Path(alias="shipId", description="The IMO number.")]
TrackTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]

router = APIRouter(prefix="/ships", tags=["ships"], lifespan=provide_fleet)


def get_fleet_entry(request: Request, ship_id: str) -> FleetEntry:
    entry = get_fleet(request).entries.get(ship_id)
    if entry is None:
        raise HTTPException(404, "Unknown ship")
    return entry


def build_json_response(body: bytes) -> Response:
    return Response(body, media_type="application/json")


@router.get("", response_model=list[Ship], openapi_extra={"parameters": [BBOX_PARAMETER]})
async def list_ships(request: Request) -> Response:
    """The ships that have a position."""
    fleet = get_fleet(request)
    bbox = request.query_params.get("bbox")
    try:
        box = WHOLE_WORLD if bbox is None else BoundingBox.parse_text(bbox)
    except ValueError:
        raise HTTPException(422, f"bbox must be {BBOX_FORMAT}") from None
    # A box is rarely requested twice, so its compression time is not shared.
    level = BALANCED_LEVEL if box == WHOLE_WORLD else FASTEST_LEVEL
    body = fleet.prepare_json(box, lambda: join_entries(fleet.find_entries(box)), level)
    return body.build_response(request)


@router.get("/changes", response_model=ShipChanges)
async def list_ship_changes(
    request: Request, since: Annotated[str | None, Query(max_length=100)] = None
) -> Response:
    """What changed after the cursor `since`. Without a known cursor, the whole catalog."""
    fleet = get_fleet(request)
    cursor = Cursor.parse_text(since or "")
    if cursor and cursor.epoch == fleet.epoch and cursor.revision > fleet.revision:
        # The cursor comes from an API process that read the newest revision first.
        await request.state.fleet_refresher.refresh_fleet()
    # Phones that polled together hold the same cursor and come back together.
    body = fleet.prepare_json(cursor, lambda: to_json(build_changes(fleet, cursor)))
    return body.build_response(request)


@router.get("/search", response_model=list[Ship])
async def search_ships(
    request: Request, q: Annotated[str, Query(min_length=2, max_length=100)]
) -> Response:
    """Ships by name, prefix matches first, including those that have no position."""
    fleet = get_fleet(request)
    ship_ids = search_names(fleet.normalized_names_by_id, q)
    return build_json_response(join_entries(fleet.entries[ship_id] for ship_id in ship_ids))


@router.get("/{shipId}", response_model=Ship)
async def get_ship(request: Request, ship_id: ShipId) -> Response:
    return build_json_response(get_fleet_entry(request, ship_id).json)


@router.get("/{shipId}/calls", response_model=list[PortCall])
async def list_ship_calls(request: Request, ship_id: ShipId) -> Response:
    """The arrivals and departures of the last ten stays, newest first."""
    revision = get_fleet_entry(request, ship_id).row.details_revision
    body = await get_response_cache(request).get_json(revision, _load_calls, ship_id)
    return body.build_response(request)


@router.get("/{shipId}/track", response_model=Track)
async def get_ship_track(
    request: Request,
    ship_id: ShipId,
    start: Annotated[TrackTime | None, Query(alias="from")] = None,
    end: Annotated[TrackTime | None, Query(alias="to")] = None,
) -> Response:
    """At most 31 days. `to` defaults to the newest fix, and `from` to 48 hours before `to`."""
    row = get_fleet_entry(request, ship_id).row
    if start and end and start > end:
        raise HTTPException(422, "from must not be later than to")
    end = end or row.updated_at
    if end is None:
        return build_json_response(to_json(Track(points=[])))
    start = start or end - DEFAULT_TRACK_SPAN
    if end - start > MAX_TRACK_SPAN:
        raise HTTPException(422, f"from must be within {MAX_TRACK_SPAN.days} days of to")
    cache = get_response_cache(request)
    body = await cache.get_json(row.revision, _load_track, ship_id, start, end)
    return body.build_response(request)


router.add_api_websocket_route("/live", watch_ships)


def _load_calls(ship_id: str) -> list[PortCall]:
    with open_session() as session:
        return load_ship_calls(session, ship_id)


def _load_track(ship_id: str, start: datetime, end: datetime) -> Track:
    with open_session() as session:
        return Track(points=load_track(session, ship_id, start, end))
