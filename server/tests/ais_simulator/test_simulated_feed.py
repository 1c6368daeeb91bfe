import socket
from datetime import UTC, datetime

import pytest

from dev.ais_simulator.feed import generate_history, generate_live_messages
from dev.ais_simulator.fleet import build_fleet
from dev.processes import LOOPBACK_HOST, find_free_port, is_port_open, run_module, wait_until
from wakeline.catalog.ports import load_port_catalog
from wakeline.catalog.ships import load_ship_catalog
from wakeline.ingest.inspection import LogInspection

NOW = int(datetime(2026, 6, 10, 14, 20, tzinfo=UTC).timestamp())


def inspect_messages(messages):
    inspection = LogInspection(load_ship_catalog(), load_port_catalog())
    inspection.process_log([b"".join(messages)])
    return inspection


def list_live_messages(fleet, start_time, duration_s):
    times = range(start_time, start_time + duration_s)
    return [message for time in times for message in generate_live_messages(fleet, time)]


@pytest.fixture(scope="module")
def history():
    return inspect_messages(generate_history(build_fleet(), NOW))


def test_history_gives_every_catalog_ship_a_position(history):
    assert {ship.id for ship in history.list_ships()} == {ship.imo for ship in load_ship_catalog()}


def test_history_has_no_fix_that_ingest_rejects(history):
    assert history.counts.rejected_fixes == 0


def test_history_leaves_a_few_ships_stale(history):
    ages_s = [NOW - ship.updated_at.timestamp() for ship in history.list_ships()]

    assert 3 <= sum(age_s > 30 * 60 for age_s in ages_s) <= 15


def test_history_has_stays_in_port(history):
    assert len(history.list_stays()) > len(load_ship_catalog())


def test_a_restart_sends_the_same_live_messages():
    running_fleet = build_fleet()
    list_live_messages(running_fleet, NOW - 86_400, 5)

    assert list_live_messages(build_fleet(), NOW, 5) == list_live_messages(running_fleet, NOW, 5)


def test_a_ship_under_way_moves_every_five_seconds():
    ship = build_fleet()[0]
    passage = ship.timetable.find_leg(NOW).passage
    start_times = [passage.departs_at + 3600, passage.departs_at + 3605]

    first, second = (
        inspect_messages(list_live_messages([ship], time, 5)).list_ships()[0]
        for time in start_times
    )

    assert (first.lat, first.lon) != (second.lat, second.lon)


def test_serves_tagged_nmea_over_tcp():
    port = find_free_port()

    with run_module("dev.ais_simulator", "--port", str(port)):
        wait_until(lambda: is_port_open(port))
        with socket.create_connection((LOOPBACK_HOST, port), timeout=30) as connection:
            line = connection.makefile().readline()

    assert line.startswith("\\c:")
    assert "\\!AIVDM," in line
