"""The cruise ship catalog (`ships.csv`)."""

from dataclasses import dataclass

from wakeline.catalog.files import read_catalog_rows


@dataclass(frozen=True, slots=True)
class ShipRecord:
    """A cruise ship, identified by its IMO number. Unconfirmed values are None."""

    imo: str
    mmsi: str | None
    name: str
    line: str
    build_year: int | None = None
    gross_tonnage: int | None = None
    passenger_capacity: int | None = None


def load_ship_catalog() -> list[ShipRecord]:
    """Return the packaged ships, in file order."""
    return [
        ShipRecord(
            imo=row["imo"],
            mmsi=row["mmsi"] or None,
            name=row["name"],
            line=row["line"],
            build_year=_parse_optional_int(row["build_year"]),
            gross_tonnage=_parse_optional_int(row["gross_tonnage"]),
            passenger_capacity=_parse_optional_int(row["passenger_capacity"]),
        )
        for row in read_catalog_rows("ships.csv")
    ]


def _parse_optional_int(text: str) -> int | None:
    return int(text) if text else None
