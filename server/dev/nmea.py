"""Encoding of AIS reports as NMEA lines. It uses pyais, so it is independent of our decoder."""

from functools import reduce
from operator import xor

from pyais import encode_dict

Fields = dict[str, str | int | float]

POSITION_DEFAULTS: Fields = {"type": 1, "status": 0, "speed": 0, "course": 360, "heading": 511}


def add_checksum(body: str) -> str:
    return f"{body}*{reduce(xor, body.encode(), 0):02X}"


def encode_message(fields: Fields, time: int | None = None) -> bytes:
    """Return the message's lines. `time` goes in a tag block on the first, in Unix seconds."""
    tag_block = "" if time is None else "\\" + add_checksum(f"c:{time}") + "\\"
    sentences = encode_dict({**fields}, sentence_type="VDM")
    return (tag_block + "\r\n".join(sentences) + "\r\n").encode()


def encode_position(
    mmsi: int, lat: float, lon: float, time: int | None = None, **fields: float
) -> bytes:
    """Return a type 1 report. `fields` has pyais's names: speed, course, heading, status, type."""
    position: Fields = {"mmsi": mmsi, "lat": lat, "lon": lon}
    return encode_message(POSITION_DEFAULTS | position | fields, time)


def encode_voyage(mmsi: int, imo: int, time: int | None = None, **fields: str | int) -> bytes:
    """Return a type 5 report. `fields` has pyais's names: destination, month, day, hour, ..."""
    return encode_message({"type": 5, "mmsi": mmsi, "imo": imo, **fields}, time)
