"""Encoding of AIS reports as NMEA lines. Tests use pyais, which is independent of our decoder."""

from base64 import b64encode
from functools import reduce
from operator import xor

import bitstruct.c
from pyais import encode_dict
from pyais.constants import NavigationStatus

from wakeline.ais.messages import BASE64_ALPHABET, PAYLOAD_ALPHABET

Fields = dict[str, str | int | float]

POSITION_DEFAULTS: Fields = {"type": 1, "status": 0, "speed": 0, "course": 360, "heading": 511}
# Type, MMSI, status, speed, longitude, latitude, course and heading. The other fields are zero.
POSITION_LAYOUT = bitstruct.c.compile("u6 p2 u30 u4 p8 u10 p1 s28 s27 u12 u9 p31")
BASE64_TO_PAYLOAD = bytes.maketrans(BASE64_ALPHABET, PAYLOAD_ALPHABET)


def add_checksum(body: str) -> str:
    return f"{body}*{reduce(xor, body.encode(), 0):02X}"


def join_sentences(sentences: list[str], time: int | None) -> bytes:
    """Return one message's lines. `time` goes in a tag block on the first, in Unix seconds."""
    tag_block = "" if time is None else "\\" + add_checksum(f"c:{time}") + "\\"
    return (tag_block + "\r\n".join(sentences) + "\r\n").encode()


def encode_message(fields: Fields, time: int | None = None) -> bytes:
    return join_sentences(encode_dict({**fields}, sentence_type="VDM"), time)


def pack_position(
    mmsi: int, lat: float, lon: float, time: int | None, speed_kn: float, heading_deg: int
) -> bytes:
    """Return a type 1 report, moored if `speed_kn` is 0. For bulk data, where pyais is too slow."""
    status = NavigationStatus.UnderWayUsingEngine if speed_kn else NavigationStatus.Moored
    position = round(lon * 600_000), round(lat * 600_000)
    data = POSITION_LAYOUT.pack(
        1, mmsi, status, round(speed_kn * 10), *position, heading_deg * 10, heading_deg
    )
    payload = b64encode(data).translate(BASE64_TO_PAYLOAD).decode()
    return join_sentences(["!" + add_checksum(f"AIVDM,1,1,,A,{payload},0")], time)


def encode_position(
    mmsi: int, lat: float, lon: float, time: int | None = None, **fields: float
) -> bytes:
    """Return a type 1 report. `fields` has pyais's names: speed, course, heading, status, type."""
    position: Fields = {"mmsi": mmsi, "lat": lat, "lon": lon}
    return encode_message(POSITION_DEFAULTS | position | fields, time)


def encode_voyage(mmsi: int, imo: int, time: int | None = None, **fields: str | int) -> bytes:
    """Return a type 5 report. `fields` has pyais's names: destination, month, day, hour, ..."""
    return encode_message({"type": 5, "mmsi": mmsi, "imo": imo, **fields}, time)
