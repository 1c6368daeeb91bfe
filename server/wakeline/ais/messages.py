"""Decoding of AIS message types 1, 2, 3, 5 and 27, as laid out in ITU-R M.1371."""

import string
from binascii import a2b_base64, b2a_base64
from dataclasses import dataclass

import bitstruct.c

from wakeline.ais.eta import resolve_eta

VOYAGE_TYPE = 5
LONG_RANGE_TYPE = 27
POSITION_TYPES = (1, 2, 3, LONG_RANGE_TYPE)
# Types 1 to 3 have 168 bits and type 5 has 424, but some senders miscount or omit the last few.
MIN_BIT_COUNT_BY_TYPE = {1: 163, 2: 163, 3: 163, VOYAGE_TYPE: 420, LONG_RANGE_TYPE: 96}

# A payload is base 64 in another alphabet.
PAYLOAD_ALPHABET = bytes([*range(48, 88), *range(96, 120)])
BASE64_ALPHABET = (string.ascii_uppercase + string.ascii_lowercase + string.digits + "+/").encode()
PAYLOAD_TO_BASE64 = bytes.maketrans(PAYLOAD_ALPHABET, BASE64_ALPHABET)
BASE64_TO_TEXT = bytes.maketrans(BASE64_ALPHABET, bytes([*range(64, 96), *range(32, 64)]))

# Field widths in bits: `u` is unsigned, `s` signed, `r` raw bytes and `p` skipped. The decoding
# functions name the fields.
POSITION_LAYOUT = bitstruct.c.compile("p8 u30 u4 p8 u10 p1 s28 s27 u12 u9")
LONG_RANGE_LAYOUT = bitstruct.c.compile("p8 u30 p2 u4 s18 s17 u6 u9")
VOYAGE_LAYOUT = bitstruct.c.compile("p8 u30 p2 u30 p42 r120 p8 u9 u9 p16 u4 u5 u5 u6 p8 r120")


class TruncatedPayloadError(ValueError):
    """The payload is shorter than its message type requires."""


@dataclass(slots=True)
class PositionReport:
    """Times are Unix seconds. None stands for a value that the sender marked not available."""

    mmsi: int
    time: int
    lat: float
    lon: float
    speed_kn: float | None
    course_deg: float | None
    heading_deg: int | None
    navigation_status: int


@dataclass(slots=True)
class VoyageReport:
    """Static and voyage data. `imo` and `length_m` are 0 when not available."""

    mmsi: int
    time: int
    imo: int
    name: str
    length_m: int
    destination: str | None
    eta: int | None


Report = PositionReport | VoyageReport


def decode_report(payload: bytes, fill_bit_count: int, time: int) -> Report | None:
    """Return the report in `payload`, or None for a message type that is not tracked."""
    message_type = PAYLOAD_ALPHABET.index(payload[0])
    min_bit_count = MIN_BIT_COUNT_BY_TYPE.get(message_type)
    if min_bit_count is None:
        return None
    bit_count = len(payload) * 6 - fill_bit_count
    if bit_count < min_bit_count:
        raise TruncatedPayloadError(f"type {message_type} has {bit_count} of {min_bit_count} bits")
    data = a2b_base64(payload.translate(PAYLOAD_TO_BASE64) + b"A" * (-len(payload) % 4))
    if message_type == VOYAGE_TYPE:
        return _decode_voyage(data, time)
    if message_type == LONG_RANGE_TYPE:
        return _decode_long_range_position(data, time)
    return _decode_position(data, time)


def _decode_position(data: bytes, time: int) -> PositionReport:
    mmsi, navigation_status, speed, lon, lat, course, heading = POSITION_LAYOUT.unpack(data)
    speed_kn = speed / 10 if speed < 1023 else None
    course_deg = course / 10 if course < 3600 else None
    heading_deg = heading if heading < 360 else None
    return PositionReport(
        mmsi,
        time,
        lat / 600_000,
        lon / 600_000,
        speed_kn,
        course_deg,
        heading_deg,
        navigation_status,
    )


def _decode_long_range_position(data: bytes, time: int) -> PositionReport:
    mmsi, navigation_status, lon, lat, speed, course = LONG_RANGE_LAYOUT.unpack(data)
    speed_kn = float(speed) if speed < 63 else None
    course_deg = float(course) if course < 360 else None
    return PositionReport(
        mmsi, time, lat / 600, lon / 600, speed_kn, course_deg, None, navigation_status
    )


def _decode_voyage(data: bytes, time: int) -> VoyageReport:
    mmsi, imo, name, to_bow_m, to_stern_m, month, day, hour, minute, destination = (
        VOYAGE_LAYOUT.unpack(data)
    )
    return VoyageReport(
        mmsi=mmsi,
        time=time,
        imo=imo,
        name=_decode_text(name),
        length_m=to_bow_m + to_stern_m,
        destination=_decode_text(destination) or None,
        eta=resolve_eta(month, day, hour, minute, received_at=time),
    )


def _decode_text(packed: bytes) -> str:
    """Return the six-bit characters up to the first `@`, which is the padding character."""
    text = b2a_base64(packed, newline=False).translate(BASE64_TO_TEXT).decode()
    return text.partition("@")[0].strip()
