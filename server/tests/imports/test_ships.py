import pytest

from wakeline.catalog.ships import load_ship_catalog
from wakeline.ships.models import ShipRow

HEADER = "imo,mmsi,name,line,passenger_capacity\n"
VALID_ROW = "IMO 1234567,235000001,Sea Lark,Lark Line,1200\n"


def test_a_new_ship_is_added(import_text, session):
    import_text("ships", HEADER + VALID_ROW)

    ship = session.get(ShipRow, "1234567")
    assert (ship.name, ship.mmsi, ship.passenger_capacity) == ("Sea Lark", "235000001", 1200)


def test_catalog_values_win(import_text, session):
    catalog_ship = load_ship_catalog()[0]

    import_text("ships", f"{HEADER}{catalog_ship.imo},,Renamed,Other Line,5")

    assert session.get(ShipRow, catalog_ship.imo).name == catalog_ship.name


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("1234568,,Typo,Line,", "imo 1234568 has a wrong IMO check digit"),
        ("7654329,235000001,Twin,Line,", "mmsi 235000001 belongs to IMO 1234567"),
        ("7654329,982350001,Tender,Line,", "mmsi '982350001' is not an integer"),
        ("1234567,,Again,Line,", "IMO 1234567 repeats an earlier row"),
        ("7654329,,\x1b[32mGreen,Line,", "control character"),
    ],
)
def test_an_invalid_row_is_reported(import_text, row, cause):
    [skipped_row] = import_text("ships", HEADER + VALID_ROW + row).skipped_rows

    assert skipped_row.line_number == 3
    assert cause in skipped_row.cause
