"""AIS messages of types 1 and 5, as NMEA lines with a tag-block time."""

from datetime import UTC, datetime

from anyascii import anyascii
from pyais.constants import ShipType

from dev.ais_simulator.fleet import SimulatedShip
from dev.ais_simulator.passage import Motion
from dev.ais_simulator.timetable import Leg
from dev.nmea import encode_voyage, pack_position

MAX_TEXT_LENGTH = 20
CODE_STYLES = ("{id}", "{country} {location}", "{origin_id} > {id}")
NAME_STYLES = ("{name}", "{name}, {country}")


def encode_motion(ship: SimulatedShip, motion: Motion, time: int) -> bytes:
    heading_deg = round(motion.heading_deg) % 360
    return pack_position(ship.mmsi, motion.lat, motion.lon, time, motion.speed_kn, heading_deg)


def encode_leg(ship: SimulatedShip, leg: Leg, time: int) -> bytes:
    eta = datetime.fromtimestamp(leg.passage.arrives_at, UTC)
    return encode_voyage(
        ship.mmsi,
        ship.imo,
        time,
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
