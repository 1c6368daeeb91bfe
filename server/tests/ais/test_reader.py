import tracemalloc

import pytest

from dev.nmea import encode_position, encode_voyage
from tests.ais.reading import (
    UNTRACKED_MMSI,
    add_tag_block,
    build_sentence,
    get_payload,
    read_chunks,
    read_report,
)
from tests.ships.scenario import DAY, IMO, MMSI, START

POSITION = encode_position(MMSI, 10, 20)


@pytest.mark.parametrize(
    "tags", [f"c:{START - 9}", f"c:{START - 9}123", f"s:r1,q:u,c:{START - 9},T:2023-07-09 23.59.51"]
)
def test_tag_block_dates_the_report(tags):
    assert read_report(add_tag_block(tags, POSITION)).time == START - 9


def test_report_without_a_tag_time_is_dated_when_read():
    assert read_report(add_tag_block("s:r1", POSITION), now=START + 5).time == START + 5


@pytest.mark.parametrize(
    "header", ["BSVDM,1,1,,A", "AIVDO,1,1,,", "AIVDM,1,1,7,2", "ABVDM,1,1,12,B"]
)
def test_sentence_header_variants_are_read(header):
    assert read_report(build_sentence(f"{header},{get_payload(POSITION)},0")).lat == 10


def test_fields_after_the_checksum_are_ignored():
    assert read_report(POSITION.rstrip() + b",r003669945,1241544035\n").lat == 10


def test_position_with_miscounted_fill_bits_is_read():
    assert read_report(build_sentence(f"AIVDM,1,1,,A,{get_payload(POSITION)},2")).lat == 10


def test_untracked_vessel_is_ignored():
    lines = encode_position(UNTRACKED_MMSI, 10, 20) + encode_voyage(UNTRACKED_MMSI, 9074729)
    assert read_chunks(lines)[0] == []


def test_new_mmsi_of_a_tracked_imo_passes_in_the_same_chunk():
    lines = encode_voyage(UNTRACKED_MMSI, IMO) + encode_position(UNTRACKED_MMSI, 10, 20)
    assert len(read_chunks(lines)[0]) == 2


@pytest.mark.parametrize(
    ("bad_line", "counter"),
    [
        (b"Welcome to the feed!\r\n", "malformed_lines"),
        (b"\x00\xff\xfe!,,,,,\n", "malformed_lines"),
        (POSITION[:30] + b"\n", "malformed_lines"),
        (add_tag_block("c:yesterday", POSITION), "malformed_lines"),
        (POSITION.replace(b",A,", b",B,"), "bad_checksums"),
        (add_tag_block(f"c:{START}", POSITION).replace(b"c:16", b"c:15"), "bad_checksums"),
        (build_sentence(f"AIVDM,1,1,,A,{get_payload(POSITION)[:20]},0"), "truncated_payloads"),
        (encode_position(MMSI, 10, 20, START + 30 * DAY), "future_reports"),
        (b"x" * 5000 + POSITION, "oversized_lines"),
    ],
)
def test_bad_line_is_counted_and_the_next_is_read(bad_line, counter):
    reports, counts = read_chunks(bad_line + POSITION)
    assert (len(reports), getattr(counts, counter)) == (1, 1)


def test_line_after_an_endless_line_is_read():
    reports, counts = read_chunks(*[b"x" * 4096] * 100, b"x\n" + POSITION)
    assert (len(reports), counts.oversized_lines) == (1, 1)


def test_endless_line_is_not_buffered():
    chunks = [b"x" * 65_536] * 1000
    tracemalloc.start()
    read_chunks(*chunks)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 2_000_000
