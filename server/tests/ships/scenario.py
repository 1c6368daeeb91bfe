"""A small fleet and two ports, driven through the real pipeline with encoded NMEA."""

from dataclasses import replace

from dev.nmea import encode_position, encode_voyage
from wakeline.catalog.ports import PortRecord, Terminal
from wakeline.catalog.regions import Region
from wakeline.catalog.ships import ShipRecord
from wakeline.ingest.inspection import LogInspection

# 2023-07-10 00:00 UTC.
START = 1_688_947_200
MINUTE = 60
HOUR = 3600
DAY = 86_400
KM = 1 / 111.195
ANCHORED, MOORED = 1, 5

# These identifiers and Juneau's position are also in the packaged catalogs.
IMO, MMSI = 9584712, 310661000
OTHER_IMO, OTHER_MMSI = 9104005, 310327000
SHIPS = [
    ShipRecord(str(IMO), str(MMSI), "Royal Princess", "Princess"),
    ShipRecord(str(OTHER_IMO), str(OTHER_MMSI), "Grand Princess", "Princess"),
]
PORT_LAT, PORT_LON = 58.296, -134.405
JUNEAU = PortRecord(
    id="USJNU",
    name="Juneau",
    aliases=(),
    country_code="US",
    country="United States",
    region=Region("alaska"),
    lat=PORT_LAT,
    lon=PORT_LON,
    time_zone="America/Juneau",
    terminals=(Terminal("North Dock", PORT_LAT + 9 * KM, PORT_LON),),
    cruise_tier=3,
)
VANCOUVER = replace(
    JUNEAU,
    id="CAVAN",
    name="Vancouver",
    country_code="CA",
    country="Canada",
    lat=49.289,
    lon=-123.111,
    terminals=(),
)
PORTS = [JUNEAU, VANCOUVER]


def encode_fix(time, south_km=100.0, speed=15, mmsi=MMSI, **fields):
    """Encode a position `south_km` south of Juneau."""
    return encode_position(mmsi, PORT_LAT - south_km * KM, PORT_LON, time, speed=speed, **fields)


def encode_stop(start, duration, south_km=0.0, interval=6 * MINUTE, **fields):
    times = range(start, start + duration + 1, interval)
    return b"".join(encode_fix(time, south_km, speed=0, **fields) for time in times)


def encode_port_call(start=START):
    """Encode an approach, a stay from `start` + 1 h to `start` + 9 h, and a departure."""
    return (
        encode_fix(start, south_km=20)
        + encode_stop(start + HOUR, 8 * HOUR, status=MOORED)
        + encode_fix(start + 10 * HOUR, south_km=20)
    )


def encode_destination(time, destination, **fields):
    return encode_voyage(MMSI, IMO, time, destination=destination, **fields)


def inspect_lines(*lines, ships=SHIPS, ports=PORTS):
    inspection = LogInspection(ships, ports)
    inspection.process_log([b"".join(lines)])
    return inspection


def track_ship(*lines, **options):
    """Return the only ship that the lines give a position."""
    (ship,) = inspect_lines(*lines, **options).list_ships()
    return ship


def get_south_km(ship):
    return round((PORT_LAT - ship.lat) / KM, 1)
