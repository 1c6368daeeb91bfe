from datetime import UTC, datetime, timedelta

import pytest

from dev.nmea import encode_position
from tests.ships.scenario import DAY, IMO, MMSI, OTHER_MMSI, encode_destination, encode_fix
from wakeline.catalog.ships import load_ship_catalog
from wakeline.ingest.runner import ingest_log
from wakeline.ships.changes import Cursor, build_changes
from wakeline.ships.fleet import Fleet
from wakeline.ships.refresh import load_fleet_update


def fetch_changes(client, since=None):
    return client.get("/ships/changes", params={"since": since} if since else {}).json()


@pytest.fixture
def cursor(client, ingest, now):
    ingest(encode_position(MMSI, 10, 20, now - 60, speed=12), encode_fix(now, mmsi=OTHER_MMSI))
    return fetch_changes(client)["cursor"]


def refresh_fleet(fleet, now):
    fleet.apply_update(load_fleet_update(fleet.epoch, fleet.revision), now)


@pytest.mark.parametrize("since", [None, "nonsense", "00000000.1.1700000000"])
def test_missing_or_unknown_cursor_gives_the_whole_catalog(client, cursor, since):
    changes = fetch_changes(client, since)
    assert (changes["isComplete"], len(changes["ships"])) == (True, len(load_ship_catalog()))


def test_cursor_ahead_of_the_database_gives_the_whole_catalog(client, cursor):
    epoch, _, time = cursor.split(".")
    assert fetch_changes(client, f"{epoch}.999.{time}")["isComplete"]


def test_nothing_is_sent_when_nothing_changed(client, ingest, cursor):
    ingest()
    changes = fetch_changes(client, cursor)
    assert (changes["isComplete"], changes["ships"], changes["positions"]) == (False, [], [])


def test_ship_that_only_moved_is_sent_as_a_position(client, ingest, cursor, now):
    ingest(encode_position(MMSI, 10.00512, 20, now, speed=13, heading=5))
    changes = fetch_changes(client, cursor)
    assert (changes["ships"], changes["positions"]) == ([], [[str(IMO), 10.0051, 20, 13, 5, now]])


def test_ship_with_a_new_destination_is_sent_whole(client, ingest, cursor, now):
    ingest(encode_destination(now, "CAVAN"))
    assert [ship["destination"] for ship in fetch_changes(client, cursor)["ships"]] == ["Vancouver"]


def test_ship_heard_again_after_its_status_expired_is_sent_whole(client, ingest, now):
    ingest(encode_fix(now - 2 * DAY))
    cursor = fetch_changes(client)["cursor"]
    ingest(encode_fix(now))
    assert [ship["status"] for ship in fetch_changes(client, cursor)["ships"]] == ["underway"]


def test_cursor_from_a_more_current_process_is_accepted(client, cursor, now):
    ingest_log([encode_fix(now, 101, mmsi=OTHER_MMSI)])
    other_fleet = Fleet()
    refresh_fleet(other_fleet, datetime.now(UTC))
    assert not fetch_changes(client, build_changes(other_fleet, None).cursor)["isComplete"]


def test_ship_whose_status_expires_is_sent_whole(database, now):
    ingest_log([encode_fix(now)])
    fleet = Fleet()
    refresh_fleet(fleet, datetime.now(UTC))
    cursor = Cursor.parse_text(build_changes(fleet, None).cursor)
    refresh_fleet(fleet, datetime.now(UTC) + timedelta(hours=25))
    assert [ship.status for ship in build_changes(fleet, cursor).ships] == ["unknown"]
