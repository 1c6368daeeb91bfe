"""Decoding of AIS message types 1, 2, 3, 5 and 27, as laid out in ITU-R M.1371."""

import string
from binascii import a2b_base64, b2a_base64
from dataclasses import dataclass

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
TEXT_BIT_COUNT = 120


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


class BitFields:
    """The bits of a payload, addressed from the most significant."""

    def __init__(self, payload: bytes) -> None:
        padded = payload.translate(PAYLOAD_TO_BASE64) + b"A" * (-len(payload) % 4)
        self._value = int.from_bytes(a2b_base64(padded))
        self._bit_count = len(padded) * 6

    def read_unsigned(self, start: int, width: int) -> int:
        return self._value >> (self._bit_count - start - width) & ((1 << width) - 1)

    def read_signed(self, start: int, width: int) -> int:
        value = self.read_unsigned(start, width)
        return value - (1 << width) if value >> (width - 1) else value

    def read_text(self, start: int) -> str:
        """Return 20 six-bit characters, up to the first `@`, which is the padding character."""
        packed = self.read_unsigned(start, TEXT_BIT_COUNT).to_bytes(TEXT_BIT_COUNT // 8)
        text = b2a_base64(packed, newline=False).translate(BASE64_TO_TEXT).decode()
        return text.partition("@")[0].strip()


def decode_report(payload: bytes, fill_bit_count: int, time: int) -> Report | None:
    """Return the report in `payload`, or None for a message type that is not tracked."""
    message_type = PAYLOAD_ALPHABET.index(payload[0])
    min_bit_count = MIN_BIT_COUNT_BY_TYPE.get(message_type)
    if min_bit_count is None:
        return None
    bit_count = len(payload) * 6 - fill_bit_count
    if bit_count < min_bit_count:
        raise TruncatedPayloadError(f"type {message_type} has {bit_count} of {min_bit_count} bits")
    if message_type == VOYAGE_TYPE:
        return _decode_voyage(BitFields(payload.ljust(71, b"0")), time)
    if message_type == LONG_RANGE_TYPE:
        return _decode_long_range_position(BitFields(payload), time)
    return _decode_position(BitFields(payload), time)


def _decode_position(fields: BitFields, time: int) -> PositionReport:
    speed = fields.read_unsigned(50, 10)
    course = fields.read_unsigned(116, 12)
    heading = fields.read_unsigned(128, 9)
    return PositionReport(
        mmsi=fields.read_unsigned(8, 30),
        time=time,
        lat=fields.read_signed(89, 27) / 600_000,
        lon=fields.read_signed(61, 28) / 600_000,
        speed_kn=speed / 10 if speed < 1023 else None,
        course_deg=course / 10 if course < 3600 else None,
        heading_deg=heading if heading < 360 else None,
        navigation_status=fields.read_unsigned(38, 4),
    )


def _decode_long_range_position(fields: BitFields, time: int) -> PositionReport:
    speed = fields.read_unsigned(79, 6)
    course = fields.read_unsigned(85, 9)
    return PositionReport(
        mmsi=fields.read_unsigned(8, 30),
        time=time,
        lat=fields.read_signed(62, 17) / 600,
        lon=fields.read_signed(44, 18) / 600,
        speed_kn=float(speed) if speed < 63 else None,
        course_deg=float(course) if course < 360 else None,
        heading_deg=None,
        navigation_status=fields.read_unsigned(40, 4),
    )


def _decode_voyage(fields: BitFields, time: int) -> VoyageReport:
    return VoyageReport(
        mmsi=fields.read_unsigned(8, 30),
        time=time,
        imo=fields.read_unsigned(40, 30),
        name=fields.read_text(112),
        length_m=fields.read_unsigned(240, 9) + fields.read_unsigned(249, 9),
        destination=fields.read_text(302) or None,
        eta=resolve_eta(
            month=fields.read_unsigned(274, 4),
            day=fields.read_unsigned(278, 5),
            hour=fields.read_unsigned(283, 5),
            minute=fields.read_unsigned(288, 6),
            received_at=time,
        ),
    )
