from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.nmea import encode_voyage
from tests.ships.scenario import (
    DAY,
    HOUR,
    IMO,
    MMSI,
    MOORED,
    START,
    encode_destination,
    encode_fix,
    encode_port_call,
    encode_stop,
    get_south_km,
)
from tests.ships.storage import load_fix_time, load_ship_row, load_stay_times, load_track_times
from wakeline.catalog.ships import ShipRecord
from wakeline.ingest.runner import ingest_log
from wakeline.ingest.storage import save_ship_catalog
from wakeline.ships.service import upsert_ships

pytestmark = pytest.mark.usefixtures("database")

PORT_CALL = encode_port_call()
STAY_TIMES = [(START + HOUR, START + 9 * HOUR)]
NEW_MMSI = 311000999


def test_log_stores_the_last_position():
    ingest_log([PORT_CALL])
    assert (get_south_km(load_ship_row()), load_fix_time()) == (20, START + 10 * HOUR)


def test_log_stores_the_track_from_its_first_fix_to_its_last():
    ingest_log([PORT_CALL])
    times = load_track_times()
    assert (times[0], times[-1]) == (START, START + 10 * HOUR)


def test_replay_duplicates_nothing():
    ingest_log([PORT_CALL])
    track_times = load_track_times()
    ingest_log([PORT_CALL])
    assert (load_stay_times(), load_track_times()) == (STAY_TIMES, track_times)


def test_partial_replay_does_not_undo_a_departure():
    ingest_log([PORT_CALL])
    ingest_log([encode_stop(START + 2 * HOUR, 2 * HOUR)])
    assert load_stay_times() == STAY_TIMES


def test_concurrent_replays_duplicate_no_call():
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(ingest_log, [[PORT_CALL]] * 4))
    assert load_stay_times() == STAY_TIMES


@pytest.mark.parametrize("order", [(0, 1, 2), (2, 1, 0), (0, 2, 1)])
def test_stay_split_over_logs_is_one_call(order):
    logs = [
        encode_stop(START + HOUR, 2 * HOUR, status=MOORED),
        encode_stop(START + 4 * HOUR, 2 * HOUR, status=MOORED),
        encode_stop(START + 7 * HOUR, 2 * HOUR) + encode_fix(START + 10 * HOUR, 20),
    ]
    for index in order:
        ingest_log([logs[index]])
    assert load_stay_times() == STAY_TIMES


def test_old_log_adds_its_calls_and_track():
    ingest_log([encode_fix(START + 30 * DAY)])
    ingest_log([PORT_CALL])
    assert (load_stay_times(), load_track_times()[0]) == (STAY_TIMES, START)


def test_old_log_does_not_change_the_ship():
    ingest_log([encode_destination(START + DAY, "CAVAN") + encode_fix(START + DAY, 300)])
    ingest_log([encode_destination(START, "USJNU") + PORT_CALL])
    row = load_ship_row()
    assert (get_south_km(row), row.destination_port_id) == (300, "CAVAN")


def test_catalog_load_keeps_a_confirmed_mmsi():
    ingest_log([encode_voyage(NEW_MMSI, IMO, START)])
    save_ship_catalog()
    assert load_ship_row().mmsi == str(NEW_MMSI)


def test_old_log_does_not_restore_an_old_mmsi():
    ingest_log([encode_voyage(NEW_MMSI, IMO, START + DAY)])
    ingest_log([encode_voyage(MMSI, IMO, START)])
    assert load_ship_row().mmsi == str(NEW_MMSI)


def test_imported_ship_is_tracked(session):
    with session.begin():
        upsert_ships(session, [ShipRecord("9074729", str(NEW_MMSI), "Test Ship", "Test Line")])
    ingest_log([encode_fix(START, mmsi=NEW_MMSI)])
    assert load_fix_time(9074729) == START
