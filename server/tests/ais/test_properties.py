from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dev.nmea import encode_position, encode_voyage
from tests.ais.reading import UNTRACKED_MMSI, build_sentence, get_payload, read_chunks, read_report
from tests.ships.scenario import MMSI, START, inspect_lines
from wakeline.ais.messages import PAYLOAD_ALPHABET

SETTINGS = settings(max_examples=150, deadline=None, database=None)
POSITION = encode_position(MMSI, 10, 20, START)

senders = st.sampled_from([MMSI, UNTRACKED_MMSI])
latitudes, longitudes = st.floats(-90, 90), st.floats(-180, 180)
destinations = st.text("ABCXYZ0189>,.-", min_size=1, max_size=20)
messages = st.one_of(
    st.builds(encode_position, senders, latitudes, longitudes, st.none() | st.just(START)),
    st.builds(encode_voyage, senders, st.just(0), destination=destinations),
)
garbage = st.binary(max_size=200) | st.text("!\\,*c:g-AIVDM0125\n", max_size=200).map(str.encode)


@seed(1)
@SETTINGS
@given(latitudes, longitudes, st.integers(0, 102), st.integers(0, 359))
def test_position_survives_encoding(lat, lon, speed, heading):
    report = read_report(encode_position(MMSI, lat, lon, speed=speed, heading=heading))
    decoded = (report.lat, report.lon, report.speed_kn, report.heading_deg)
    assert decoded == pytest.approx((lat, lon, speed, heading), abs=1e-5)


@seed(2)
@SETTINGS
@given(st.lists(messages, max_size=30), st.lists(st.integers(0, 3000), max_size=10))
def test_chunk_boundaries_do_not_change_the_reports(lines, offsets):
    stream = b"".join(lines)
    chunks = [stream[start:end] for start, end in pairwise([0, *sorted(offsets), None])]
    assert read_chunks(*chunks)[0] == read_chunks(stream)[0]


@seed(3)
@SETTINGS
@given(st.lists(garbage, max_size=10))
def test_garbage_does_not_hide_the_next_report(chunks):
    assert read_chunks(*chunks, b"\n" + POSITION)[0] == [read_report(POSITION)]


@seed(4)
@SETTINGS
@given(st.integers(POSITION.index(b"!"), len(POSITION) - 3), st.integers(0, 255))
def test_corrupt_sentence_byte_never_changes_a_report(index, value):
    reports, _ = read_chunks(POSITION[:index] + bytes([value]) + POSITION[index + 1 :])
    assert reports in ([], [read_report(POSITION)])


@seed(5)
@SETTINGS
@given(
    st.lists(
        st.tuples(st.sampled_from("1235K"), st.text(PAYLOAD_ALPHABET.decode(), max_size=70)),
        max_size=10,
    )
)
def test_arbitrary_payloads_give_only_valid_ships(payloads):
    sender = get_payload(encode_position(MMSI, 0, 0))[1:7]
    lines = [build_sentence(f"AIVDM,1,1,,A,{kind}{sender}{rest},0") for kind, rest in payloads]
    for ship in inspect_lines(*lines).list_ships():
        assert (abs(ship.lat) <= 90, abs(ship.lon) <= 180) == (True, True)
        assert ship.heading_deg in (None, *range(360))
