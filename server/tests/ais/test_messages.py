from datetime import UTC, datetime

import pytest

from dev.nmea import encode_message, encode_position, encode_voyage, pack_position
from tests.ais.reading import read_chunks, read_report
from tests.ships.scenario import IMO, MMSI, START
from wakeline.ais.eta import resolve_eta
from wakeline.ais.messages import PositionReport, VoyageReport


def get_unix_time(*parts):
    return int(datetime(*parts, tzinfo=UTC).timestamp())


@pytest.mark.parametrize("message_type", [1, 2, 3])
def test_position_report_is_decoded(message_type):
    line = encode_position(
        MMSI, -33.5, -70.25, type=message_type, speed=12.5, course=140.5, heading=139, status=8
    )
    assert read_report(line) == PositionReport(MMSI, START, -33.5, -70.25, 12.5, 140.5, 139, 8)


def test_simulator_encoder_agrees_with_pyais():
    packed = pack_position(MMSI, -33.85, -70.5, START, 12.3, 275)
    encoded = encode_position(MMSI, -33.85, -70.5, START, speed=12.3, course=275, heading=275)
    assert read_report(packed) == read_report(encoded)


def test_long_range_report_is_decoded():
    line = encode_position(MMSI, -33.5, -70.25, type=27, speed=12, course=140, status=5)
    assert read_report(line) == PositionReport(MMSI, START, -33.5, -70.25, 12, 140, None, 5)


@pytest.mark.parametrize(
    "fields",
    [{"speed": 102.3, "course": 360, "heading": 511}, {"type": 27, "speed": 63, "course": 511}],
)
def test_values_marked_not_available_are_none(fields):
    report = read_report(encode_position(MMSI, 10, 10, **fields))
    assert (report.speed_kn, report.course_deg, report.heading_deg) == (None, None, None)


def test_voyage_report_is_decoded():
    lines = encode_voyage(
        MMSI,
        IMO,
        shipname="ROYAL PRINCESS",
        destination="ST. JOHN'S > US MIA1",
        to_bow=300,
        to_stern=30,
        month=7,
        day=11,
        hour=6,
        minute=30,
    )
    eta = get_unix_time(2023, 7, 11, 6, 30)
    expected = VoyageReport(MMSI, START, IMO, "ROYAL PRINCESS", 330, "ST. JOHN'S > US MIA1", eta)
    assert read_report(lines) == expected


@pytest.mark.parametrize("destination", ["@@@@", "    ", ""])
def test_blank_destination_is_none(destination):
    assert read_report(encode_voyage(MMSI, IMO, destination=destination)).destination is None


def test_other_message_types_are_ignored():
    reports, _ = read_chunks(encode_message({"type": 18, "mmsi": MMSI, "lat": 10, "lon": 10}))
    assert reports == []


def test_january_eta_received_in_december_is_next_year():
    eta = resolve_eta(1, 2, 8, 0, get_unix_time(2026, 12, 30))
    assert eta == get_unix_time(2027, 1, 2, 8)


def test_eta_overdue_across_new_year_is_last_year():
    eta = resolve_eta(12, 31, 23, 0, get_unix_time(2027, 1, 1, 1))
    assert eta == get_unix_time(2026, 12, 31, 23)


def test_eta_from_a_past_voyage_is_none():
    assert resolve_eta(7, 15, 8, 0, get_unix_time(2023, 7, 19)) is None


@pytest.mark.parametrize(
    "parts", [(2, 30, 8, 0), (0, 20, 8, 0), (2, 0, 8, 0), (2, 20, 24, 0), (2, 20, 8, 60)]
)
def test_invalid_or_unset_eta_is_none(parts):
    assert resolve_eta(*parts, get_unix_time(2023, 2, 19)) is None
