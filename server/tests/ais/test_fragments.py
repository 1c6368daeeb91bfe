import pytest

from dev.nmea import encode_position, encode_voyage
from tests.ais.reading import UNTRACKED_MMSI, add_tag_block, read_chunks, read_report
from tests.ships.scenario import IMO, MMSI, START

DESTINATION = "FORT LAUDERDALE FL"
FIRST, SECOND = encode_voyage(MMSI, IMO, destination=DESTINATION).splitlines(keepends=True)
OTHER_MESSAGE = encode_voyage(UNTRACKED_MMSI, 9074729, destination="ROTTERDAM EUROPOORT")
OTHER_FIRST, OTHER_SECOND = OTHER_MESSAGE.splitlines(keepends=True)


def read_destinations(*chunks):
    reports, _ = read_chunks(*chunks)
    return [report.destination for report in reports]


def test_fragments_are_joined_across_chunks():
    assert read_destinations(FIRST, SECOND) == [DESTINATION]


def test_fragments_are_joined_across_single_sentences():
    lines = FIRST + encode_position(UNTRACKED_MMSI, 10, 20) * 100 + SECOND
    assert read_destinations(lines) == [DESTINATION]


def test_message_is_found_among_untracked_messages():
    lines = OTHER_MESSAGE * 100 + FIRST + SECOND + OTHER_MESSAGE * 100
    assert read_destinations(lines) == [DESTINATION]


def test_message_takes_the_time_of_its_first_fragment():
    assert read_report(add_tag_block(f"c:{START - 9}", FIRST) + SECOND).time == START - 9


@pytest.mark.parametrize(
    "tags", [("s:a", "s:b", "s:b", "s:a"), ("g:1-2-7", "g:1-2-8", "g:2-2-8", "g:2-2-7")]
)
def test_interleaved_messages_are_separated_by_their_tags(tags):
    lines = map(add_tag_block, tags, (FIRST, OTHER_FIRST, OTHER_SECOND, SECOND))
    assert read_destinations(b"".join(lines)) == [DESTINATION]


@pytest.mark.parametrize("first_fragments", [FIRST + OTHER_FIRST, OTHER_FIRST + FIRST])
def test_interleaved_messages_without_tags_are_dropped(first_fragments):
    reports, counts = read_chunks(first_fragments + OTHER_SECOND + SECOND)
    assert (reports, counts.dropped_fragments) == ([], 4)


@pytest.mark.parametrize("orphan", [FIRST, SECOND, add_tag_block(f"c:{START - 60}", OTHER_FIRST)])
def test_orphan_fragment_is_counted_and_the_next_message_is_read(orphan):
    reports, counts = read_chunks(orphan + FIRST + SECOND)
    assert (len(reports), counts.dropped_fragments) == (1, 1)
