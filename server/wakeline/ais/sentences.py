"""Parsing of one NMEA 0183 line: optional tag blocks, then a VDM or VDO sentence."""

import re
from dataclasses import dataclass
from functools import reduce
from operator import xor

SENTENCE_PATTERN = re.compile(
    rb"([A-Z]{2}VD[MO],([1-9]),([1-9]),(\d*,\w?),([0-W`-w]+),([0-5]))\*([0-9A-Fa-f]{2})"
)
TAG_BLOCK_PATTERN = re.compile(rb"([^*]*)\*([0-9A-Fa-f]{2})")
# `c:` is Unix time in seconds or, from some providers, in milliseconds.
TIMESTAMP_PATTERN = re.compile(rb"(\d{9,10})(?:\d{3}|\.\d+)?")


class MalformedLineError(ValueError):
    """The line is not an AIS sentence."""


class ChecksumError(ValueError):
    """The checksum of the sentence or of a tag block does not match."""


@dataclass(slots=True)
class Sentence:
    fragment_count: int
    fragment_number: int
    sequence_and_channel: bytes
    payload: bytes
    fill_bit_count: int
    timestamp: int | None
    station: bytes | None
    group_id: bytes | None


def parse_sentence(line: bytes) -> Sentence:
    """Parse `line`. Text before the tag blocks or after the checksum is ignored."""
    prefix, _, text = line.partition(b"!")
    match = SENTENCE_PATTERN.match(text)
    if match is None:
        raise MalformedLineError("line has no VDM or VDO sentence")
    body, count, number, sequence_and_channel, payload, fill_bit_count, checksum = match.groups()
    _verify_checksum(body, checksum)
    tags = _parse_tags(prefix) if prefix else {}
    return Sentence(
        int(count),
        int(number),
        sequence_and_channel,
        payload,
        int(fill_bit_count),
        _parse_timestamp(tags[b"c"]) if b"c" in tags else None,
        tags.get(b"s"),
        tags[b"g"].rpartition(b"-")[2] if b"g" in tags else None,
    )


def _parse_tags(prefix: bytes) -> dict[bytes, bytes]:
    tags = {}
    for tag_block in prefix.split(b"\\")[1::2]:
        match = TAG_BLOCK_PATTERN.fullmatch(tag_block)
        if match is None:
            raise MalformedLineError("tag block has no checksum")
        _verify_checksum(match[1], match[2])
        for field in match[1].split(b","):
            name, _, value = field.partition(b":")
            tags[name] = value
    return tags


def _parse_timestamp(value: bytes) -> int:
    match = TIMESTAMP_PATTERN.fullmatch(value)
    if match is None:
        raise MalformedLineError(f"tag c:{value!r} is not a Unix time")
    return int(match[1])


def _verify_checksum(body: bytes, checksum: bytes) -> None:
    if reduce(xor, body, 0) != int(checksum, 16):
        raise ChecksumError(f"checksum {checksum!r} does not match")
