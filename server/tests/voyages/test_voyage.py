from datetime import UTC, date, datetime, timedelta

import pytest

from wakeline.catalog.ports import load_port_catalog
from wakeline.catalog.ships import load_ship_catalog
from wakeline.port_calls.models import StayRow
from wakeline.ships.models import TrackPointRow
from wakeline.ships.schemas import TrackPoint
from wakeline.ships.service import upsert_ships
from wakeline.voyages.simplification import MAX_ROUTE_POINTS, simplify_route
from wakeline.voyages.stops import PortStay, select_cruise_stays
from wakeline.voyages.voyage import build_voyage

PORTS = {port.id: port for port in load_port_catalog()}
DEPART_DATE, RETURN_DATE = date(2026, 7, 10), date(2026, 7, 12)


def build_time(day, hour):
    """Return a July 2026 time in Miami and Nassau."""
    return datetime(2026, 7, day, tzinfo=UTC) + timedelta(hours=hour + 4)


def build_stay(port_id, arrival, departure):
    return PortStay(
        PORTS[port_id], build_time(*arrival), build_time(*departure), build_time(*departure)
    )


def build_track(*hours_and_lats):
    return [TrackPoint(lat=lat, lon=-80, time=build_time(10, hour)) for hour, lat in hours_and_lats]


def select_stays(stays, embark_port_id=None):
    return select_cruise_stays(stays, DEPART_DATE, RETURN_DATE, embark_port_id)


ROUND_TRIP = [
    build_stay("BSNAS", (9, 8), (9, 17)),
    build_stay("USMIA", (10, 6), (10, 16)),
    build_stay("BSNAS", (11, 8), (11, 17)),
    build_stay("USMIA", (12, 6), (12, 16)),
    build_stay("BSNAS", (13, 8), (13, 17)),
]


def test_stops_exclude_the_cruises_before_and_after():
    stops = select_stays(ROUND_TRIP).build_stops()

    assert [(stop.port_id, stop.arrived_at, stop.departed_at) for stop in stops] == [
        ("USMIA", None, build_time(10, 16)),
        ("BSNAS", build_time(11, 8), build_time(11, 17)),
        ("USMIA", build_time(12, 6), None),
    ]


def test_stay_that_ends_after_midnight_is_not_the_embarkation():
    stays = [build_stay("BSNAS", (9, 8), (10, 1)), *ROUND_TRIP[1:]]

    assert select_stays(stays).embarkation == ROUND_TRIP[1]


def test_stay_that_ends_after_midnight_is_not_the_final_port():
    stays = [ROUND_TRIP[1], build_stay("BSNAS", (11, 8), (12, 1)), ROUND_TRIP[3]]

    assert select_stays(stays).final == ROUND_TRIP[3]


def test_embark_port_wins_over_a_longer_stay_on_the_same_day():
    stays = [build_stay("BSNAS", (10, 0), (10, 12)), build_stay("USMIA", (10, 20), (10, 23))]

    assert select_stays(stays, "USMIA").embarkation == stays[1]


def test_distance_runs_from_embarkation_to_return():
    track = build_track((0, 20), (16, 25), (32, 26), (54, 25), (70, 30))

    voyage = build_voyage(select_stays(ROUND_TRIP), track, DEPART_DATE, RETURN_DATE)

    assert (voyage.distance_nm, voyage.has_gaps) == (120, False)


def test_long_leg_marks_the_distance_as_a_minimum():
    track = build_track((16, 25), (32, 28), (54, 25))

    assert build_voyage(select_stays(ROUND_TRIP), track, DEPART_DATE, RETURN_DATE).has_gaps


def test_track_without_stays_is_clipped_to_the_local_dates():
    track = build_track((-1, 20), (1, 25), (71, 26), (76, 30))

    assert build_voyage(select_stays([]), track, DEPART_DATE, RETURN_DATE).distance_nm == 60


def test_voyage_without_a_track_claims_no_distance():
    assert build_voyage(select_stays([]), [], DEPART_DATE, RETURN_DATE).distance_nm is None


def test_simplification_keeps_only_the_turns():
    route = [(0, 0), (0, 1), (0, 2), (1, 2), (2, 2)]

    assert simplify_route(route) == [(0, 0), (0, 2), (2, 2)]


def test_simplification_keeps_the_far_end_of_a_round_trip():
    assert simplify_route([(0, 0), (0, 1), (0, 2), (0, 1), (0, 0)]) == [(0, 0), (0, 2), (0, 0)]


def test_simplification_treats_the_antimeridian_as_straight():
    assert simplify_route([(0, 179), (0, -180), (0, -179)]) == [(0, 179), (0, -179)]


def test_simplification_limits_the_point_count():
    zigzag = [(index % 2, index / 100) for index in range(2000)]

    assert len(simplify_route(zigzag)) == MAX_ROUTE_POINTS


@pytest.fixture
def ship_id(session):
    ship = load_ship_catalog()[0]
    upsert_ships(session, [ship])
    session.flush()
    session.add_all(
        StayRow(
            ship_id=ship.imo,
            port_id=stay.port.id,
            arrived_at=stay.arrived_at,
            last_stopped_at=stay.last_stopped_at,
            departed_at=stay.departed_at,
        )
        for stay in ROUND_TRIP
    )
    session.add_all(
        TrackPointRow(ship_id=ship.imo, **point.model_dump(by_alias=False))
        for point in build_track((16, 25), (32, 26), (54, 25))
    )
    session.commit()
    return ship.imo


def test_endpoint_returns_the_stored_voyage(ship_id, client):
    query = {"departDate": "2026-07-10", "returnDate": "2026-07-12"}

    voyage = client.get(f"/ships/{ship_id}/voyage", params=query).json()

    assert voyage["route"] == [[25, -80], [26, -80], [25, -80]]
    assert [stop["portName"] for stop in voyage["stops"]] == ["Miami", "Nassau", "Miami"]


@pytest.mark.parametrize("return_date", ["2026-07-09", "2028-07-10"])
def test_endpoint_refuses_a_span_outside_the_limit(ship_id, client, return_date):
    query = {"departDate": "2026-07-10", "returnDate": return_date}

    assert client.get(f"/ships/{ship_id}/voyage", params=query).status_code == 422
