from dataclasses import replace

import pytest

from tests.ships.scenario import (
    ANCHORED,
    DAY,
    HOUR,
    JUNEAU,
    KM,
    MINUTE,
    MOORED,
    PORT_LAT,
    START,
    encode_fix,
    encode_port_call,
    encode_stop,
    inspect_lines,
    track_ship,
)


def detect_stays(*lines):
    """Return the arrival and departure of each stay, in hours after START."""
    return [
        (
            (stay.arrived_at - START) / HOUR,
            (stay.last_stopped_at - START) / HOUR if stay.has_departed else None,
        )
        for stay in inspect_lines(*lines).list_stays()
    ]


def encode_departure(hour):
    return encode_fix(START + hour * HOUR, south_km=20)


def test_slow_ship_within_2_km_is_in_port_at_once():
    assert track_ship(encode_fix(START, 1, speed=0.2)).port_id == "USJNU"


def test_slow_ship_at_a_remote_terminal_is_in_port_at_once():
    assert track_ship(encode_fix(START, -9.5, speed=0.2)).port_id == "USJNU"


def test_moored_ship_within_12_km_is_in_port_at_once():
    assert track_ship(encode_fix(START, 9, speed=0, status=MOORED)).port_id == "USJNU"


@pytest.mark.parametrize(("duration", "expected"), [(12 * MINUTE, None), (HOUR, "USJNU")])
def test_unmoored_ship_within_12_km_is_in_port_after_staying_put(duration, expected):
    assert track_ship(encode_stop(START, duration, south_km=9)).port_id == expected


def test_ship_that_gathers_speed_is_no_longer_in_port():
    leaving = encode_fix(START + 2 * HOUR + 6 * MINUTE, 0.5, speed=5, status=MOORED)
    assert track_ship(encode_stop(START, 2 * HOUR), leaving).port_id is None


def test_cruise_port_is_preferred_over_a_nearer_industrial_port():
    refinery = replace(JUNEAU, id="WPI-1", lat=PORT_LAT - 5 * KM, terminals=(), cruise_tier=0)
    assert track_ship(encode_fix(START, 4.5, speed=0), ports=[JUNEAU, refinery]).port_id == "USJNU"


def test_call_is_stamped_with_when_the_ship_stopped_and_left():
    assert detect_stays(encode_port_call()) == [(1, 9)]


def test_ship_still_in_port_has_no_departure():
    assert detect_stays(encode_stop(START, 2 * HOUR)) == [(0, None)]


def test_speed_noise_at_the_berth_does_not_split_a_stay():
    noise = encode_fix(START + 2 * HOUR + MINUTE, 0, speed=3)
    second_half = encode_stop(START + 3 * HOUR, 2 * HOUR)
    lines = encode_stop(START, 2 * HOUR), noise, second_half, encode_departure(6)
    assert detect_stays(*lines) == [(0, 5)]


def test_shift_to_a_remote_berth_does_not_split_a_stay():
    transit = encode_fix(START + 3 * HOUR + 30 * MINUTE, -5, speed=8)
    second_berth = encode_stop(START + 4 * HOUR, 3 * HOUR, south_km=-9)
    lines = encode_stop(START, 3 * HOUR), transit, second_berth, encode_departure(8)
    assert detect_stays(*lines) == [(0, 7)]


def test_tender_call_at_anchor_is_a_stay():
    anchorage = encode_stop(START, 2 * HOUR, south_km=4, status=ANCHORED)
    assert detect_stays(anchorage, encode_departure(3)) == [(0, 2)]


def test_drifting_off_a_tender_port_is_one_stay():
    drift = [
        encode_fix(START + index * 30 * MINUTE, 1 + index % 4, speed=1.2 if index % 4 else 0.3)
        for index in range(17)
    ]
    assert detect_stays(*drift, encode_departure(9)) == [(0, 8)]


def test_reception_gap_does_not_split_a_stay():
    lines = encode_stop(START, HOUR), encode_stop(START + 9 * HOUR, HOUR), encode_departure(11)
    assert detect_stays(*lines) == [(0, 10)]


def test_return_after_a_week_out_of_range_is_a_new_stay():
    lines = encode_stop(START, 8 * HOUR), encode_stop(START + 7 * DAY, 8 * HOUR)
    assert detect_stays(*lines) == [(0, 8), (168, None)]


def test_return_on_the_next_day_is_a_new_stay():
    assert detect_stays(encode_port_call(), encode_port_call(START + DAY)) == [(1, 9), (25, 33)]


def test_one_fix_an_hour_gives_one_stay():
    hourly_fixes = encode_stop(START + HOUR, 6 * HOUR, interval=HOUR, type=27)
    assert detect_stays(encode_departure(0), hourly_fixes, encode_departure(8)) == [(1, 7)]


def test_pilot_stop_is_not_part_of_the_stay():
    pilot_stop = encode_stop(START, 12 * MINUTE, south_km=8)
    lines = pilot_stop, encode_stop(START + HOUR, 2 * HOUR), encode_departure(4)
    assert detect_stays(*lines) == [(1, 3)]


@pytest.mark.parametrize(
    ("duration", "south_km", "navigation_status"),
    [
        pytest.param(42 * MINUTE, 1, MOORED, id="lock"),
        pytest.param(2 * HOUR, 9, 0, id="flight of locks"),
        pytest.param(6 * HOUR, 30, 0, id="glacier"),
        pytest.param(12 * HOUR, 30, ANCHORED, id="remote anchorage"),
    ],
)
def test_stop_is_not_a_call(duration, south_km, navigation_status):
    stop = encode_stop(START, duration, south_km, status=navigation_status)
    assert detect_stays(stop, encode_fix(START + DAY)) == []


def test_late_fixes_make_no_call():
    assert detect_stays(encode_departure(10), encode_stop(START, 8 * HOUR)) == []
