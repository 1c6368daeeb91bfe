from dataclasses import replace

import pytest

from wakeline.catalog.ports import Terminal, load_port_catalog
from wakeline.ports.locator import PortLocator


def make_port(port_id, lat, lon, **fields):
    defaults = {"terminals": (), "cruise_tier": 2}
    return replace(load_port_catalog()[0], id=port_id, lat=lat, lon=lon, **defaults | fields)


def test_finds_the_nearest_port():
    locator = PortLocator([make_port("FAR", 10.05, 20), make_port("NEAR", 9.99, 20)])

    assert locator.find_nearest_port(10, 20, radius_km=12).port.id == "NEAR"


def test_finds_nothing_outside_the_radius():
    locator = PortLocator([make_port("EAST", 10, 20.2)])

    assert locator.find_nearest_port(10, 20, radius_km=12) is None


def test_measures_to_the_nearest_terminal():
    locator = PortLocator([make_port("CITY", 10.2, 20, terminals=(Terminal("Pier", 10.01, 20),))])

    assert locator.find_nearest_port(10, 20, radius_km=2).distance_km == pytest.approx(1.112, 0.01)


def test_prefers_a_cruise_port_to_a_nearer_industrial_port():
    ports = [make_port("REFINERY", 10.001, 20, cruise_tier=0), make_port("CRUISE", 10.05, 20)]

    assert PortLocator(ports).find_nearest_port(10, 20, radius_km=12).port.id == "CRUISE"


def test_finds_a_port_across_the_antimeridian():
    locator = PortLocator([make_port("FIJI", -16.8, -179.99)])

    assert locator.find_nearest_port(-16.8, 179.99, radius_km=3).port.id == "FIJI"
