"""Selection of the lines that concern tracked ships, a whole block at a time.

Over 99% of a worldwide feed concerns other vessels. The message type, MMSI and IMO number lie
in the first 12 payload characters, so array operations discard those lines without parsing them.
"""

from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from wakeline.ais.counts import StreamCounts
from wakeline.ais.lines import MAX_LINE_BYTES
from wakeline.ais.messages import PAYLOAD_ALPHABET, POSITION_TYPES, VOYAGE_TYPE

Bytes = NDArray[np.uint8]
Integers = NDArray[np.int64]
Mask = NDArray[np.bool_]

# A sentence is `!AIVDM,<fragment count>,<fragment number>,<sequence id>,<channel>,<payload>,...`.
FRAGMENT_COUNT_OFFSET = len("!AIVDM,")
FRAGMENT_NUMBER_OFFSET = len("!AIVDM,1,")
COMMAS_BEFORE_PAYLOAD = 5
MMSI_FIRST_BIT = 8
IMO_FIRST_BIT = 40
# How many other multi-sentence messages may be interleaved with a tracked ship's, on each side.
INTERLEAVED_MESSAGE_COUNT = 6

SEXTET_BY_CHARACTER = np.zeros(256, dtype=np.int64)
SEXTET_BY_CHARACTER[list(PAYLOAD_ALPHABET)] = range(64)


class LineFilter:
    """Passes the reports of tracked ships, and the fragments that may belong to them."""

    def __init__(self, counts: StreamCounts) -> None:
        self._counts = counts
        self.set_ships(mmsis=(), imos=())

    def set_ships(self, mmsis: Iterable[int], imos: Iterable[int]) -> None:
        self.mmsis = set(mmsis)
        self._imos = np.fromiter(imos, dtype=np.int64)

    def select_lines(self, block: bytes) -> list[bytes]:
        """Return the lines of `block` that need parsing. `block` ends with a line feed."""
        data = np.frombuffer(block, dtype=np.uint8)
        starts, marks, payloads, ends = self._locate_sentences(data)
        is_fragment = data[marks + FRAGMENT_COUNT_OFFSET] != ord("1")
        is_first = data[marks + FRAGMENT_NUMBER_OFFSET] == ord("1")
        message_types = SEXTET_BY_CHARACTER[data[payloads]]
        mmsis = _read_identifiers(data, payloads, MMSI_FIRST_BIT)

        # A known IMO number may announce a new MMSI, whose positions follow in this block.
        is_voyage = is_first & (message_types == VOYAGE_TYPE)
        imos = _read_identifiers(data, payloads[is_voyage], IMO_FIRST_BIT)
        self.mmsis.update(mmsis[is_voyage][np.isin(imos, self._imos)].tolist())

        is_report = is_voyage | np.isin(message_types, POSITION_TYPES)
        is_selected = is_report & np.isin(mmsis, np.fromiter(self.mmsis, dtype=np.int64))
        is_selected[is_fragment] = _select_fragments(
            is_first[is_fragment], is_selected[is_fragment]
        )
        bounds = zip(starts[is_selected].tolist(), ends[is_selected].tolist(), strict=True)
        return [block[start:end] for start, end in bounds]

    def _locate_sentences(self, data: Bytes) -> tuple[Integers, Integers, Integers, Integers]:
        """Return the offsets of each sentence's line start, `!`, payload and line end."""
        ends = np.flatnonzero(data == ord("\n"))
        starts = np.append(0, ends + 1)[:-1]
        marks = _find_occurrences(data, "!", starts, 1)
        payloads = _find_occurrences(data, ",", marks, COMMAS_BEFORE_PAYLOAD) + 1
        is_oversized = ends - starts > MAX_LINE_BYTES
        is_sentence = ~is_oversized & (payloads < ends) & (marks + FRAGMENT_NUMBER_OFFSET < ends)
        self._counts.lines += len(ends)
        self._counts.oversized_lines += int(is_oversized.sum())
        self._counts.malformed_lines += int((~is_sentence & ~is_oversized).sum())
        return starts[is_sentence], marks[is_sentence], payloads[is_sentence], ends[is_sentence]


def _select_fragments(is_first: Mask, is_tracked: Mask) -> Mask:
    """Select the fragments near a tracked first fragment, as only that one has an MMSI.

    Those near the block's edges pass too, since a message may span two blocks.
    """
    message_indexes = np.cumsum(is_first)
    anchors = np.append(message_indexes[is_tracked], [0, is_first.sum()])
    window = np.arange(-INTERLEAVED_MESSAGE_COUNT, INTERLEAVED_MESSAGE_COUNT + 1)
    return np.isin(message_indexes, np.add.outer(anchors, window))


def _find_occurrences(data: Bytes, character: str, origins: Integers, ordinal: int) -> Integers:
    """Return the offset of the `ordinal`th `character` from each origin, else `len(data)`."""
    offsets = np.append(np.flatnonzero(data == ord(character)), len(data))
    return offsets.take(np.searchsorted(offsets, origins) + ordinal - 1, mode="clip")


def _read_identifiers(data: Bytes, payloads: Integers, first_bit: int) -> Integers:
    """Return the 30-bit field at `first_bit` of each payload. It spans six characters."""
    first_character, skipped_bit_count = divmod(first_bit, 6)
    values = np.zeros(len(payloads), dtype=np.int64)
    for index in range(first_character, first_character + 6):
        values = values << 6 | SEXTET_BY_CHARACTER[data.take(payloads + index, mode="clip")]
    return values >> (6 - skipped_bit_count) & (2**30 - 1)
