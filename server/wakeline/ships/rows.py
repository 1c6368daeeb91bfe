"""Conversion between ship rows and the catalog's, the tracker's and the API's values."""

from dataclasses import asdict
from datetime import datetime, timedelta

from wakeline.catalog.ships import ShipRecord
from wakeline.port_calls.detection import Stop
from wakeline.ports.destinations import DestinationResolver
from wakeline.ships.models import ShipRow
from wakeline.ships.schemas import Ship
from wakeline.ships.state import Fix, ShipState, Voyage
from wakeline.ships.status import ShipStatus
from wakeline.unix_time import convert_to_datetime, convert_to_unix_seconds

STATUS_TIMEOUT = timedelta(hours=24)
# About 1 m.
COORDINATE_DECIMALS = 5


def apply_record(row: ShipRow, record: ShipRecord) -> None:
    """Copy the values that `record` has. An MMSI that AIS has confirmed is kept."""
    row.name, row.line = record.name, record.line
    row.build_year = record.build_year or row.build_year
    row.gross_tonnage = record.gross_tonnage or row.gross_tonnage
    row.passenger_capacity = record.passenger_capacity or row.passenger_capacity
    if row.voyage_updated_at is None:
        row.mmsi = record.mmsi or row.mmsi


def apply_state(row: ShipRow, state: ShipState, resolver: DestinationResolver) -> None:
    """Copy the parts of `state` that are not older than the row's."""
    fix, voyage = state.fix, state.voyage
    if fix and not _is_older(fix.time, row.updated_at):
        row.updated_at = convert_to_datetime(fix.time)
        row.lat = round(fix.lat, COORDINATE_DECIMALS)
        row.lon = round(fix.lon, COORDINATE_DECIMALS)
        row.speed_kn, row.heading_deg = fix.speed_kn, fix.heading_deg
        row.status, row.port_id = fix.status.value, fix.port_id
        row.stop = asdict(state.stop) if state.stop else None
    if voyage and not _is_older(voyage.time, row.voyage_updated_at):
        row.voyage_updated_at = convert_to_datetime(voyage.time)
        row.mmsi = f"{state.mmsi:09d}" if state.mmsi else None
        row.destination_text = voyage.destination_text
        row.eta = convert_to_datetime(voyage.eta) if voyage.eta else None

    text = row.destination_text
    port = resolver.resolve_destination(text, row.lat, row.lon) if text else None
    row.destination = port.name if port else text
    row.destination_port_id = port.id if port else None


def build_initial_state(row: ShipRow) -> ShipState:
    """Return the ship's identity without its history, so that a log of any age applies."""
    return ShipState(row.id, row.name, int(row.mmsi) if row.mmsi else None)


def build_current_state(row: ShipRow) -> ShipState:
    """Return the state that `apply_state` stored."""
    state = build_initial_state(row)
    if row.updated_at and row.lat is not None and row.lon is not None:
        time = convert_to_unix_seconds(row.updated_at)
        status = ShipStatus(row.status)
        state.fix = Fix(time, row.lat, row.lon, row.speed_kn, row.heading_deg, status, row.port_id)
        state.stop = Stop(**row.stop) if row.stop else None
    if row.voyage_updated_at:
        time = convert_to_unix_seconds(row.voyage_updated_at)
        eta = convert_to_unix_seconds(row.eta) if row.eta else None
        state.voyage = Voyage(time, row.destination_text, eta)
    return state


def is_expired(updated_at: datetime | None, now: datetime) -> bool:
    """Return whether a fix from `updated_at` is too old to tell the ship's status."""
    return updated_at is None or now - updated_at > STATUS_TIMEOUT


def build_ship(row: ShipRow, now: datetime) -> Ship:
    ship = Ship.model_validate(row)
    if is_expired(ship.updated_at, now):
        ship.status, ship.port_id = ShipStatus.UNKNOWN, None
    return ship


def _is_older(time: int, stored: datetime | None) -> bool:
    return stored is not None and time < convert_to_unix_seconds(stored)
