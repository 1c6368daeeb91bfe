"""Access to the CSV files that are packaged with the catalog."""

import csv
from importlib.resources import files


def read_catalog_rows(file_name: str) -> list[dict[str, str]]:
    """Return the rows of the packaged file `file_name`, keyed by column name."""
    with files("wakeline.catalog").joinpath(file_name).open(encoding="utf-8") as file:
        return list(csv.DictReader(file))
