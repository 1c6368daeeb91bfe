"""AIS messages of types 1 and 5, as NMEA lines with a tag-block time."""

from datetime import UTC, datetime

from anyascii import anyascii
from pyais import TagBlock, encode_dict
from pyais.constants import NavigationStatus, ShipType

from dev.ais_simulator.fleet import SimulatedShip
from dev.ais_simulator.passage import Motion
from dev.ais_simulator.timetable import Leg

MAX_TEXT_LENGTH = 20
CODE_STYLES = ("{id}", "{country} {location}", "{origin_id} > {id}")
NAME_STYLES = ("{name}", "{name}, {country}")


def encode_position(ship: SimulatedShip, motion: Motion, time: int) -> str:
    status = NavigationStatus.UnderWayUsingEngine if motion.speed_kn else NavigationStatus.Moored
    heading_deg = round(motion.heading_deg) % 360
    return _encode_message(
        time,
        type=1,
        mmsi=ship.mmsi,
        status=status,
        lat=motion.lat,
        lon=motion.lon,
        speed=round(motion.speed_kn, 1),
        course=heading_deg,
        heading=heading_deg,
        second=time % 60,
    )


def encode_voyage(ship: SimulatedShip, leg: Leg, time: int) -> str:
    eta = datetime.fromtimestamp(leg.passage.arrives_at, UTC)
    return _encode_message(
        time,
        type=5,
        mmsi=ship.mmsi,
        imo=ship.imo,
        shipname=_format_text(ship.record.name),
        ship_type=ShipType.Passenger,
        destination=format_destination(ship, leg),
        month=eta.month,
        day=eta.day,
        hour=eta.hour,
        minute=eta.minute,
    )


def format_destination(ship: SimulatedShip, leg: Leg) -> str:
    """Return the next port in the style of this ship's crew: "US MIA", "MIAMI, US" and so on."""
    port = leg.destination
    has_codes = not any(end.id.startswith("X-") for end in (leg.origin, port))
    styles = CODE_STYLES + NAME_STYLES if has_codes else NAME_STYLES
    text = styles[ship.imo % len(styles)].format(
        id=port.id,
        country=port.country_code,
        location=port.id[2:],
        name=port.name,
        origin_id=leg.origin.id,
    )
    return _format_text(text if len(text) <= MAX_TEXT_LENGTH else port.name)


def _format_text(text: str) -> str:
    return anyascii(text).upper()[:MAX_TEXT_LENGTH]


def _encode_message(time: int, **fields: str | float) -> str:
    """Return the message's lines. As in a real feed, only the first fragment has the time."""
    sentences = encode_dict({**fields}, sentence_type="VDM")
    # pyais annotates each keyword argument as a dict.
    tag_block = TagBlock.create_str(receiver_timestamp=time)  # type: ignore[arg-type]
    return f"\\{tag_block}\\" + "".join(f"{sentence}\r\n" for sentence in sentences)
