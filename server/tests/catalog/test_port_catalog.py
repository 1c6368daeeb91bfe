import re
from collections import Counter
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from tzfpy import get_tz

from wakeline.catalog.files import read_catalog_rows
from wakeline.catalog.ports import load_port_catalog
from wakeline.catalog.regions import Region
from wakeline.geo import compute_distance_km
from wakeline.text import normalize_text

PORTS = load_port_catalog()


def list_utc_offsets(time_zone):
    return [datetime(2026, month, 1, tzinfo=ZoneInfo(time_zone)).utcoffset() for month in (1, 7)]


def test_has_at_least_300_ports():
    assert len(PORTS) >= 300


def test_covers_every_region():
    assert {port.region for port in PORTS} == set(Region)


def test_ids_are_unique():
    counts = Counter(port.id for port in PORTS)

    assert [port_id for port_id, count in counts.items() if count > 1] == []


def test_ids_are_locodes_of_the_country_or_slugs():
    invalid_ids = [
        port.id
        for port in PORTS
        if not re.fullmatch(rf"{port.country_code}[A-Z2-9]{{3}}|X(-[A-Z]+)+", port.id)
    ]

    assert invalid_ids == []


def test_no_alias_is_the_id_of_a_port():
    aliases = {alias for port in PORTS for alias in port.aliases}

    assert aliases & {port.id for port in PORTS} == set()


def test_cruise_tiers_range_from_1_to_3():
    assert {port.cruise_tier for port in PORTS} == {1, 2, 3}


def test_time_zones_agree_with_the_coordinates():
    mismatches = [
        port.id
        for port in PORTS
        if list_utc_offsets(port.time_zone) != list_utc_offsets(get_tz(port.lon, port.lat))
    ]

    assert mismatches == []


def test_every_terminal_belongs_to_a_port():
    terminal_count = sum(len(port.terminals) for port in PORTS)

    assert terminal_count == len(read_catalog_rows("terminals.csv"))


def test_terminals_are_near_their_port():
    distant_terminals = [
        terminal.name
        for port in PORTS
        for terminal in port.terminals
        if compute_distance_km(port.lat, port.lon, terminal.lat, terminal.lon) > 25
    ]

    assert distant_terminals == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("st thomas", "Charlotte Amalie"),
        ("rome", "Civitavecchia"),
        ("athens", "Piraeus"),
        ("flam", "Flåm"),
        ("little stirrup cay", "CocoCay"),
    ],
)
def test_travellers_names_lead_to_the_port(query, expected):
    names = [
        port.name for port in PORTS if query in map(normalize_text, (port.name, *port.aliases))
    ]

    assert names == [expected]
