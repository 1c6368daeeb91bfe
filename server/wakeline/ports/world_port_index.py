"""Reader of NGA's World Port Index (Pub 150) in CSV."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.ports import MAX_PORT_NAME_LENGTH, PortRecord
from wakeline.imports.cells import (
    get_optional_cell,
    parse_coordinate,
    parse_optional_integer,
    parse_text,
)
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import CsvOptions, ParsedFile, Row, parse_csv, reject_duplicates
from wakeline.imports.errors import RowError
from wakeline.imports.sources import read_source
from wakeline.ports.country_codes import find_country_code
from wakeline.ports.directory_entries import DirectoryEntry, build_port_records

MAX_ALIAS_COUNT = 10

# The synonyms are the headers of the index's editions.
COLUMNS = (
    Column("number", ("World Port Index Number", "portNumber", "INDEX_NO")),
    Column("name", ("Main Port Name", "portName")),
    Column("country", ("Country Code", "countryName")),
    Column("lat", ("Latitude",)),
    Column("lon", ("Longitude",)),
    Column("code", ("UN/LOCODE", "unloCode"), is_required=False),
    Column("aliases", ("Alternate Port Name", "alternateName"), is_required=False),
    Column("size", ("Harbor Size",), is_required=False),
)
_UN_LOCODE = re.compile(r"[A-Z]{2}[A-Z2-9]{3}")
# By initial: very small, small, medium, large.
_SIZE_RANKS = {"V": 1, "S": 2, "M": 3, "L": 4}


@dataclass(frozen=True, slots=True)
class _IndexRow:
    entry: DirectoryEntry
    code: str | None
    size_rank: int


def read_world_port_index(path: Path | str) -> list[PortRecord]:
    """Return the valid ports of the file at `path`. Raises `ImportFileError`."""
    return parse_world_port_index(read_source(str(path)), CsvOptions()).records


def parse_world_port_index(content: bytes, options: CsvOptions) -> ParsedFile[PortRecord]:
    """Return the ports in `content`, each with a unique id, a time zone and a region."""
    # The published index gives one number to two Nigerian ports, so the code is part of the key.
    parse_row = reject_duplicates(_parse_row, lambda row: f"{row.entry.id} ({row.code})")
    parsed = parse_csv(content, COLUMNS, parse_row, options)
    return ParsedFile(build_port_records(_assign_codes(parsed.records)), parsed.skipped_rows)


def _parse_row(row: Row) -> _IndexRow:
    number = parse_optional_integer(row, "number", 0, 9_999_999)
    if number is None:
        raise RowError("number is empty")
    code = row.get("code", "").replace(" ", "").upper()
    country_code = find_country_code(row["country"]) or code[:2]
    if country_code not in COUNTRY_NAMES:
        raise RowError(f"country {row['country']!r} is not a known country")

    aliases = [alias.strip() for alias in (get_optional_cell(row, "aliases") or "").split(";")]
    entry = DirectoryEntry(
        id=f"WPI-{number}",
        name=parse_text(row, "name", MAX_PORT_NAME_LENGTH),
        aliases=tuple(a for a in aliases[:MAX_ALIAS_COUNT] if 0 < len(a) <= MAX_PORT_NAME_LENGTH),
        country_code=country_code,
        lat=parse_coordinate(row, "lat", 90),
        lon=parse_coordinate(row, "lon", 180),
    )
    # A code of another country is a namesake's: St Petersburg, Florida, is published as RULED.
    is_valid_code = _UN_LOCODE.fullmatch(code) and code.startswith(country_code)
    size_rank = _SIZE_RANKS.get(row.get("size", "")[:1].upper(), 0)
    return _IndexRow(entry, code if is_valid_code else None, size_rank)


def _assign_codes(rows: Sequence[_IndexRow]) -> list[DirectoryEntry]:
    """Give each UN/LOCODE to the largest harbour that lists it; the others keep their number."""
    ascending_rows = sorted(rows, key=lambda row: (row.size_rank, row.entry.id))
    owners = {row.code: row for row in ascending_rows}
    entries = (
        replace(row.entry, id=row.code) if row.code and owners[row.code] is row else row.entry
        for row in rows
    )
    return list({entry.id: entry for entry in entries}.values())
