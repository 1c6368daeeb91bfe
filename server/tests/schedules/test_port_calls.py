from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import event

from wakeline.database import get_engine
from wakeline.port_calls.models import StayRow
from wakeline.ports.service import load_port_directory
from wakeline.schedules.models import ScheduledCall
from wakeline.schedules.service import load_port_calls
from wakeline.ships.models import ShipRow

NOW = datetime(2027, 3, 4, 12, tzinfo=UTC)
PORT_ID = "MXCZM"


def get_time(hours):
    return None if hours is None else NOW + timedelta(hours=hours)


def get_hours(time):
    return (time - NOW) / timedelta(hours=1)


class Scenario:
    """Builds a port's data. Times are hours from `NOW`."""

    def __init__(self, session):
        self.session = session

    def add_ship(self, ship_id="1", *, updated=0, eta=None, **fields):
        fields |= {"updated_at": get_time(updated), "eta": get_time(eta)}
        self.session.add(ShipRow(id=ship_id, name=f"Ship {ship_id}", line="Line", **fields))
        self.session.flush()

    def add_docked_ship(self, ship_id="1", *, arrived, updated=0, **fields):
        self.add_ship(ship_id, updated=updated, port_id=PORT_ID, status="docked", **fields)
        self.add_stay(ship_id, arrived=arrived, last_stopped=updated)

    def add_inbound_ship(self, ship_id="1", **fields):
        self.add_ship(ship_id, destination_port_id=PORT_ID, status="underway", **fields)

    def add_stay(self, ship_id="1", *, arrived, departed=None, last_stopped=None, port_id=PORT_ID):
        stay = StayRow(ship_id=ship_id, port_id=port_id, arrived_at=get_time(arrived))
        stay.departed_at = get_time(departed)
        stay.last_stopped_at = get_time(last_stopped) or stay.departed_at
        self.session.add(stay)

    def schedule_call(self, kind, hours, ship_id="1", origin=None):
        call = {"ship_id": ship_id, "kind": kind, "time": get_time(hours), "origin": origin}
        self.session.add(ScheduledCall(port_id=PORT_ID, **call))

    def load_calls(self):
        return load_port_calls(self.session, load_port_directory(self.session), PORT_ID, NOW)

    def list_expected(self):
        return [(c.kind, get_hours(c.time), c.source) for c in self.load_calls().expected]


@pytest.fixture
def port(session):
    return Scenario(session)


def test_a_docked_ship_has_its_arrival_time(port):
    port.add_docked_ship(arrived=-5)

    assert [get_hours(ship.since) for ship in port.load_calls().docked] == [-5]


def test_a_ship_that_has_only_just_stopped_is_docked_without_an_arrival_time(port):
    port.add_ship(port_id=PORT_ID, status="docked")
    port.add_stay(arrived=-170, departed=-160)

    assert [ship.since for ship in port.load_calls().docked] == [None]


@pytest.mark.parametrize(("updated", "docked_count"), [(-23, 1), (-25, 0)])
def test_a_stale_ship_stays_docked_for_a_day(port, updated, docked_count):
    port.add_docked_ship(arrived=-30, updated=updated)

    assert len(port.load_calls().docked) == docked_count


def test_a_docked_ship_leaves_at_its_scheduled_time(port):
    port.add_docked_ship(arrived=-5)
    port.schedule_call("departure", 2)

    assert port.list_expected() == [("departure", 2, "schedule")]


def test_the_scheduled_departure_of_a_later_visit_does_not_end_this_one(port):
    port.add_docked_ship(arrived=-5)
    port.schedule_call("arrival", 90)
    port.schedule_call("departure", 99)

    assert port.load_calls().docked[0].departure.source == "usualStay"


def test_without_a_schedule_a_ship_leaves_after_the_median_stay(port):
    port.add_docked_ship(arrived=-2)
    for arrived, duration in [(-100, 5), (-200, 6), (-300, 70)]:
        port.add_stay(arrived=arrived, departed=arrived + duration)

    assert port.list_expected() == [("departure", 4, "usualStay")]


def test_a_ship_that_outstays_the_usual_stay_has_no_expected_departure(port):
    port.add_docked_ship(arrived=-20)

    assert port.load_calls().docked[0].departure is None


def test_an_ais_eta_gives_an_arrival_and_an_estimated_departure(port):
    port.add_inbound_ship(eta=10)

    assert port.list_expected() == [("arrival", 10, "aisEta"), ("departure", 19, "usualStay")]


def test_an_arrival_comes_from_the_last_port_of_the_ship(port):
    port.add_inbound_ship(eta=10)
    port.add_stay(port_id="BSNAS", arrived=-70, departed=-60)
    port.add_stay(port_id="USMIA", arrived=-40, departed=-30)

    assert port.load_calls().expected[0].origin == "Miami"


def test_a_ship_bound_elsewhere_first_has_only_the_origin_of_the_schedule(port):
    port.add_ship(destination_port_id="KYGEC", status="underway")
    port.add_stay(port_id="USMIA", arrived=-40, departed=-30)
    port.schedule_call("arrival", 40, origin="George Town")

    assert port.load_calls().expected[0].origin == "George Town"


def test_the_schedule_wins_over_the_eta_of_the_same_visit(port):
    port.add_inbound_ship(eta=10)
    port.schedule_call("arrival", 11)
    port.schedule_call("departure", 18)

    assert port.list_expected() == [("arrival", 11, "schedule"), ("departure", 18, "schedule")]


def test_a_ship_that_arrived_early_is_not_expected_again(port):
    port.add_docked_ship(arrived=-0.5, destination_port_id=PORT_ID, eta=1)
    port.schedule_call("arrival", 1)
    port.schedule_call("departure", 8)

    assert port.list_expected() == [("departure", 8, "schedule")]


def test_a_ship_that_left_early_is_not_expected_to_leave(port):
    port.add_inbound_ship(eta=-2)
    port.add_stay(arrived=-6, departed=-1)
    port.schedule_call("departure", 1)

    assert port.list_expected() == []


@pytest.mark.parametrize("fields", [{"eta": 49}, {"eta": -4}, {}, {"eta": 5, "updated": -25}])
def test_a_distant_past_missing_or_outdated_eta_gives_no_call(port, fields):
    port.add_inbound_ship(**fields)

    assert port.list_expected() == []


def test_recent_calls_are_newest_first(port):
    port.add_docked_ship("1", arrived=-3)
    port.add_ship("2")
    port.add_stay("2", arrived=-9, departed=-1)

    calls = [(call.ship_id, call.kind, call.actual) for call in port.load_calls().recent]

    assert calls == [("2", "departure", True), ("1", "arrival", True), ("2", "arrival", True)]


def test_the_query_count_does_not_depend_on_the_result(port):
    def count_queries():
        port.session.flush()
        load_port_directory(port.session)
        statements = []

        def record_statement(*arguments):
            statements.append(arguments)

        event.listen(get_engine(), "before_cursor_execute", record_statement)
        port.session.commit()
        port.load_calls()
        event.remove(get_engine(), "before_cursor_execute", record_statement)
        return len(statements)

    empty_port_count = count_queries()
    for index in range(20):
        port.add_docked_ship(f"1{index}", arrived=-3)
        port.add_inbound_ship(f"2{index}", eta=index)
        port.schedule_call("arrival", index, f"2{index}")

    assert count_queries() == empty_port_count > 0
