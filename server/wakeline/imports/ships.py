"""Import of ships that the catalog lacks."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from wakeline.catalog.ships import ShipRecord, load_ship_catalog
from wakeline.imports.cells import parse_optional_imo, parse_optional_integer, parse_text
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import CsvOptions, Row, parse_csv, reject_duplicates
from wakeline.imports.errors import RowError
from wakeline.imports.jobs import ImportJob
from wakeline.imports.results import ImportResult
from wakeline.ships.models import ShipRow
from wakeline.ships.service import upsert_ships

MAX_NAME_LENGTH = 120
# Ship stations. Other ranges belong to coast stations, aids to navigation and tenders.
MIN_MMSI = 200_000_000
MAX_MMSI = 799_999_999

COLUMNS = (
    Column("imo", ("id", "imo number")),
    Column("name", ("ship", "ship name")),
    Column("line", ("cruise line",)),
    Column("mmsi", is_required=False),
    Column("buildYear", is_required=False),
    Column("grossTonnage", is_required=False),
    Column("passengerCapacity", is_required=False),
)


def import_ships(session: Session, content: bytes, job: ImportJob) -> ImportResult:
    """Add or update the file's ships. None is removed, and catalog ships stay as they are."""
    catalog = {ship.imo: ship for ship in load_ship_catalog()}
    imos_by_mmsi = {ship.mmsi: ship.imo for ship in catalog.values()}
    imos_by_mmsi |= {row.mmsi: row.id for row in session.execute(select(ShipRow.mmsi, ShipRow.id))}

    def parse_row(row: Row) -> ShipRecord:
        ship = _parse_row(row)
        if ship.imo in catalog:
            return catalog[ship.imo]
        if ship.mmsi and imos_by_mmsi.setdefault(ship.mmsi, ship.imo) != ship.imo:
            raise RowError(f"mmsi {ship.mmsi} belongs to IMO {imos_by_mmsi[ship.mmsi]}")
        return ship

    parse_unique_row = reject_duplicates(parse_row, lambda ship: f"IMO {ship.imo}")
    parsed = parse_csv(content, COLUMNS, parse_unique_row, CsvOptions(job.encoding, job.columns))
    upsert_ships(session, parsed.records)
    catalog_count = sum(ship.imo in catalog for ship in parsed.records)
    notes = [f"Catalog ships, which keep their values: {catalog_count}."] if catalog_count else []
    return ImportResult(len(parsed.records), parsed.skipped_rows, notes)


def _parse_row(row: Row) -> ShipRecord:
    imo = parse_optional_imo(row, "imo")
    if imo is None:
        raise RowError("imo is empty")
    mmsi = parse_optional_integer(row, "mmsi", MIN_MMSI, MAX_MMSI)
    return ShipRecord(
        imo=imo,
        mmsi=str(mmsi) if mmsi else None,
        name=parse_text(row, "name", MAX_NAME_LENGTH),
        line=parse_text(row, "line", MAX_NAME_LENGTH),
        build_year=parse_optional_integer(row, "buildYear", 1850, 2200),
        gross_tonnage=parse_optional_integer(row, "grossTonnage", 0, 1_000_000),
        passenger_capacity=parse_optional_integer(row, "passengerCapacity", 0, 20_000),
    )
