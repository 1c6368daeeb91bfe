"""Reads a CSV sample of AIS destinations, with the columns `destination`, `lat` and `lon`."""

from dataclasses import dataclass
from pathlib import Path

from wakeline.imports.cells import get_optional_cell, parse_coordinate
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import CsvOptions, ParsedFile, Row, parse_csv
from wakeline.imports.sources import read_source

COLUMNS = (
    Column("destination", is_verbatim=True),
    Column("lat", synonyms=("latitude",)),
    Column("lon", synonyms=("longitude", "lng")),
)


@dataclass(frozen=True, slots=True)
class DestinationSample:
    """The crew's text, unchanged, and the ship's position if the row has one."""

    text: str
    lat: float | None
    lon: float | None


def read_destination_samples(path: Path) -> ParsedFile[DestinationSample]:
    return parse_csv(read_source(str(path)), COLUMNS, _parse_row, CsvOptions())


def _parse_row(row: Row) -> DestinationSample:
    if not (get_optional_cell(row, "lat") or get_optional_cell(row, "lon")):
        return DestinationSample(row["destination"], None, None)
    return DestinationSample(
        row["destination"], parse_coordinate(row, "lat", 90), parse_coordinate(row, "lon", 180)
    )
