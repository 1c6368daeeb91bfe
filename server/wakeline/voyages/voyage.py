"""Builds a voyage from a ship's stays and track. No database or clock is used here."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from tzfpy import get_tz

from wakeline.geo import compute_distance_nm
from wakeline.ships.schemas import TrackPoint
from wakeline.voyages.schemas import Voyage
from wakeline.voyages.simplification import simplify_route
from wakeline.voyages.stops import CruiseStays, compute_day_bounds

# A straight line over a longer leg may cut a corner that the ship sailed around.
MAX_OBSERVED_LEG_NM = 100
MIN_VOYAGE_NM = 1
# About 11 m.
ROUTE_DECIMALS = 4


def build_voyage(
    stays: CruiseStays, track: Sequence[TrackPoint], depart_date: date, return_date: date
) -> Voyage:
    """`track` is oldest first, and may reach into the cruises before and after."""
    points = _clip_track(stays, track, depart_date, return_date) if track else []
    coordinates = [(point.lat, point.lon) for point in points]
    legs_nm = [compute_distance_nm(*start, *end) for start, end in pairwise(coordinates)]
    has_sailed = sum(legs_nm) >= MIN_VOYAGE_NM
    is_whole = stays.embarkation and stays.final and max(legs_nm, default=0) <= MAX_OBSERVED_LEG_NM
    route = simplify_route(coordinates) if has_sailed else []
    return Voyage(
        route=[(round(lat, ROUTE_DECIMALS), round(lon, ROUTE_DECIMALS)) for lat, lon in route],
        distance_nm=round(sum(legs_nm)) if has_sailed else None,
        has_gaps=not is_whole,
        stops=stays.build_stops(),
    )


def _clip_track(
    stays: CruiseStays, track: Sequence[TrackPoint], depart_date: date, return_date: date
) -> list[TrackPoint]:
    # The track keeps a point at least every 30 minutes, so this includes one at each berth.
    berth_margin = timedelta(minutes=30)
    if stays.embarkation:
        start = stays.embarkation.last_stopped_at - berth_margin
    else:
        start, _ = _compute_ship_day_bounds(depart_date, track[0])
    if stays.final:
        end = stays.final.arrived_at + berth_margin
    else:
        _, end = _compute_ship_day_bounds(return_date, track[-1])
    return [point for point in track if start <= point.time <= end]


def _compute_ship_day_bounds(day: date, position: TrackPoint) -> tuple[datetime, datetime]:
    return compute_day_bounds(day, ZoneInfo(get_tz(position.lon, position.lat)))
