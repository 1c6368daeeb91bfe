import time

import pytest

from dev.nmea import encode_position
from tests.ships.scenario import (
    ANCHORED,
    DAY,
    HOUR,
    MINUTE,
    MMSI,
    MOORED,
    OTHER_MMSI,
    START,
    encode_destination,
    encode_fix,
    get_south_km,
    inspect_lines,
    track_ship,
)

FAR_KM = 100 + 369 * 1.852


def test_course_replaces_a_missing_heading():
    assert track_ship(encode_fix(START, speed=12, course=140, heading=511)).heading_deg == 140


def test_heading_zero_is_a_heading():
    assert track_ship(encode_fix(START, speed=12, course=140, heading=0)).heading_deg == 0


def test_course_that_rounds_to_360_is_heading_zero():
    assert track_ship(encode_fix(START, course=359.8)).heading_deg == 0


def test_ship_at_rest_keeps_its_last_heading():
    ship = track_ship(encode_fix(START, heading=75), encode_fix(START + 60, speed=0.1, course=200))
    assert ship.heading_deg == 75


def test_ship_first_heard_at_rest_has_no_heading():
    assert track_ship(encode_fix(START, speed=0.1, course=200)).heading_deg is None


@pytest.mark.parametrize(("lat", "lon"), [(91, 181), (0, 0), (95, 10), (10, -200)])
def test_invalid_position_leaves_the_position_and_its_age(lat, lon):
    invalid_fixes = [encode_position(MMSI, lat, lon, START + index * HOUR) for index in range(1, 6)]
    ship = track_ship(encode_fix(START), *invalid_fixes)
    assert (get_south_km(ship), ship.updated_at.timestamp()) == (100, START)


def test_unreachable_fix_is_rejected():
    assert get_south_km(track_ship(encode_fix(START), encode_fix(START + MINUTE, FAR_KM))) == 100


def test_unreachable_fix_relayed_by_several_stations_is_rejected():
    ship = track_ship(encode_fix(START), encode_fix(START + MINUTE, FAR_KM) * 5)
    assert get_south_km(ship) == 100


def test_unreachable_fixes_that_disagree_are_rejected():
    outliers = [encode_fix(START + index * MINUTE, index * FAR_KM) for index in range(1, 6)]
    assert get_south_km(track_ship(encode_fix(START), *outliers)) == 100


def test_fixes_that_agree_replace_a_bad_first_fix():
    fixes = [encode_fix(START + index * MINUTE) for index in range(1, 4)]
    assert get_south_km(track_ship(encode_fix(START, FAR_KM), *fixes)) == 100


def test_late_fix_does_not_move_the_ship():
    ship = track_ship(encode_fix(START + 5 * MINUTE, 100), encode_fix(START, 101))
    assert (get_south_km(ship), ship.updated_at.timestamp()) == (100, START + 5 * MINUTE)


def test_valid_fix_wins_over_one_dated_next_month():
    now = int(time.time())
    assert get_south_km(track_ship(encode_fix(now + 30 * DAY, 101), encode_fix(now, 100))) == 100


def test_antimeridian_crossing_is_accepted():
    west = encode_position(MMSI, 10, 179.9, START, speed=12)
    east = encode_position(MMSI, 10, -179.9, START + HOUR, speed=12)
    assert track_ship(west, east).lon == -179.9


@pytest.mark.parametrize(
    ("south_km", "speed", "navigation_status", "expected"),
    [
        (100, 22, MOORED, "underway"),
        (100, 12, ANCHORED, "underway"),
        (0, 0, 0, "docked"),
        (0, 6, 0, "underway"),
        (1, 0.8, ANCHORED, "anchored"),
        (100, 0, MOORED, "docked"),
        (100, 0.2, 0, "underway"),
        (0, 102.3, MOORED, "docked"),
        (100, 102.3, 15, "unknown"),
    ],
)
def test_status_is_derived(south_km, speed, navigation_status, expected):
    ship = track_ship(encode_fix(START, south_km, speed, status=navigation_status))
    assert ship.status == expected


def test_movement_overrides_moored_when_speed_is_missing():
    first = encode_fix(START, 100, 102.3, status=MOORED)
    second = encode_fix(START + HOUR, 130, 102.3, status=MOORED)
    assert track_ship(first, second).status == "underway"


def test_status_and_port_expire_after_24_hours():
    later_fix = encode_fix(START + 25 * HOUR, mmsi=OTHER_MMSI)
    _, ship = inspect_lines(encode_fix(START, 0, speed=0), later_fix).list_ships()
    assert (ship.status, ship.port_id) == ("unknown", None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("USKTN > CAVAN", ("Vancouver", "CAVAN")), ("US HUB", ("US HUB", None)), ("@@", (None, None))],
)
def test_destination_is_the_port_name_else_the_text(text, expected):
    ship = track_ship(encode_destination(START, text), encode_fix(START))
    assert (ship.destination, ship.destination_port_id) == expected


def test_late_voyage_report_is_ignored():
    reports = encode_destination(START + HOUR, "CAVAN") + encode_destination(START, "USJNU")
    assert track_ship(reports, encode_fix(START)).destination == "Vancouver"
