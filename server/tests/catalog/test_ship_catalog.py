import re
from collections import Counter

import pytest

from wakeline.catalog.ships import load_ship_catalog
from wakeline.imports.cells import parse_optional_imo

SHIPS = load_ship_catalog()
MAJOR_LINES = {
    "AIDA",
    "Carnival",
    "Celebrity",
    "Costa",
    "Cunard",
    "Disney",
    "Holland America",
    "MSC",
    "Norwegian",
    "P&O Cruises",
    "Princess",
    "Royal Caribbean",
    "TUI Cruises",
    "Viking",
    "Virgin Voyages",
}


def test_has_at_least_300_ships():
    assert len(SHIPS) >= 300


def test_covers_every_major_line():
    assert {ship.line for ship in SHIPS} >= MAJOR_LINES


@pytest.mark.parametrize("field", ["imo", "mmsi", "name"])
def test_identifiers_are_unique(field):
    counts = Counter(getattr(ship, field) for ship in SHIPS)

    assert [value for value, count in counts.items() if value and count > 1] == []


def test_imo_check_digits_are_valid():
    assert [
        ship for ship in SHIPS if parse_optional_imo({"imo": ship.imo}, "imo") != ship.imo
    ] == []


def test_mmsis_are_those_of_ship_stations():
    assert [
        ship for ship in SHIPS if ship.mmsi and not re.fullmatch(r"[2-7]\d{8}", ship.mmsi)
    ] == []


def test_tonnage_per_passenger_is_plausible():
    outliers = [
        ship for ship in SHIPS if not 10 <= ship.gross_tonnage / ship.passenger_capacity <= 250
    ]

    assert outliers == []
