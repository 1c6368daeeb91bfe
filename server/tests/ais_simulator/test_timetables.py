from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from dev.ais_simulator.fleet import build_fleet
from dev.ais_simulator.itineraries import load_itineraries
from dev.ais_simulator.passage import Passage
from dev.ais_simulator.sentences import format_destination
from wakeline.catalog.ports import load_port_catalog
from wakeline.catalog.regions import Region
from wakeline.catalog.ships import load_ship_catalog
from wakeline.ports.destinations import DestinationResolver

# The following month includes the start of daylight saving time in America and Europe.
START_TIME = int(datetime(2026, 3, 5, tzinfo=UTC).timestamp())
MONTH_S = 30 * 86_400


@pytest.fixture(scope="module")
def ship_legs():
    return [
        (ship, leg)
        for ship in build_fleet()
        for leg in ship.timetable.list_legs(START_TIME, START_TIME + MONTH_S)
    ]


def get_local_hour(time, port):
    return datetime.fromtimestamp(time, ZoneInfo(port.time_zone)).hour


def test_ships_call_in_every_region(ship_legs):
    assert {leg.destination.region for _, leg in ship_legs} == set(Region)


def test_every_operator_is_a_line_or_ship_of_the_catalog():
    names = {name for ship in load_ship_catalog() for name in (ship.name, ship.line)}

    operators = {name for itinerary in load_itineraries() for name in itinerary.operators}

    assert operators - names == set()


def test_ships_arrive_in_the_local_morning(ship_legs):
    hours = {get_local_hour(leg.passage.arrives_at, leg.destination) for _, leg in ship_legs}

    assert hours <= set(range(6, 10))


def test_ships_depart_in_the_local_evening(ship_legs):
    hours = {get_local_hour(leg.passage.departs_at, leg.origin) for _, leg in ship_legs}

    assert hours <= set(range(16, 23))


def test_cruising_speeds_are_plausible(ship_legs):
    passages = [leg.passage for _, leg in ship_legs]

    speeds_kn = [passage.compute_motion(passage.departs_at + 3600).speed_kn for passage in passages]

    assert 1 < min(speeds_kn) < max(speeds_kn) < 25


def test_every_destination_text_resolves_to_its_port(ship_legs):
    resolver = DestinationResolver(load_port_catalog())

    unresolved = {
        text
        for ship, leg in ship_legs
        for text in [format_destination(ship, leg)]
        if resolver.resolve_destination(text, leg.origin.lat, leg.origin.lon) != leg.destination
    }

    assert unresolved == set()


def test_a_passage_takes_the_short_way_across_the_antimeridian():
    passage = Passage([(0, 179), (0, -177)], departs_at=0, arrives_at=50_000)

    assert passage.compute_motion(25_000).lon == pytest.approx(-179)


def test_a_passage_is_at_each_waypoint_at_its_time():
    passage = Passage([(0, 0), (0.01, 0), (0.01, 1), (1, 1)], departs_at=0, arrives_at=30_000)

    latitudes = [passage.compute_motion(time).lat for time in passage.list_waypoint_times()]

    assert latitudes == pytest.approx([0, 0.01, 0.01, 1], abs=1e-4)
