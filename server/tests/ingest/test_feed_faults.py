"""Real ingest and API processes, with their feed, MySQL or Redis failing."""

import os
import random
from contextlib import closing
from threading import Event, Thread

import httpx
import pytest

from benchmarks.http_load import create_token
from dev.environment import delete_redis_keys
from dev.feed_server import run_feed_server
from dev.processes import run_http_server, run_module, wait_until
from tests.ingest.outage import OutageProxy
from tests.ships.scenario import HOUR, IMO, START, encode_fix, encode_port_call, encode_stop
from tests.ships.storage import load_fix_time, load_stay_times, load_track_times
from wakeline.catalog.ships import ShipRecord
from wakeline.ingest import runner
from wakeline.ships.service import upsert_ships

PORT_CALL = encode_port_call()
END = START + 10 * HOUR
STAY_TIMES = [(START + HOUR, START + 9 * HOUR)]


@pytest.fixture
def feed(database):
    with run_feed_server() as server:
        yield server


@pytest.fixture
def mysql_proxy(database):
    with closing(OutageProxy(os.environ["DATABASE_URL"], 3306)) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy(database):
    with closing(OutageProxy(os.environ["REDIS_URL"], 6379)) as proxy:
        yield proxy


def run_ingest(feed, **variables):
    return run_module("wakeline", "ingest", AIS_FEED_URL=feed.url, **variables)


def wait_for_fix(time):
    wait_until(lambda: load_fix_time() == time)


def fetch_fix_time(base_url, token):
    headers = {"Authorization": f"Bearer {token}"}
    response = httpx.get(f"{base_url}/ships/{IMO}", headers=headers, trust_env=False)
    return response.json().get("updatedAt")


def test_reports_after_garbage_are_stored(feed):
    with run_ingest(feed):
        feed.accept_connection().sendall(random.Random(1).randbytes(500_000) + b"\n" + PORT_CALL)
        wait_for_fix(END)
    assert load_stay_times() == STAY_TIMES


def test_stay_continues_after_ingest_is_killed(feed):
    with run_ingest(feed):
        feed.accept_connection().sendall(encode_stop(START + HOUR, HOUR // 2))
        wait_for_fix(START + HOUR + HOUR // 2)
    with run_ingest(feed):
        rest = encode_stop(START + 2 * HOUR, 7 * HOUR) + encode_fix(END, 20)
        feed.accept_connection().sendall(rest)
        wait_for_fix(END)
    assert load_stay_times() == STAY_TIMES


def test_sigterm_ends_ingest_cleanly(feed):
    with run_ingest(feed) as process:
        feed.accept_connection()
        process.terminate()
        assert process.wait(60) == 0


def test_two_processes_store_what_one_does(feed):
    with run_ingest(feed), run_ingest(feed):
        first, second = feed.accept_connection(), feed.accept_connection()
        first.sendall(PORT_CALL)
        wait_for_fix(END)
        track_times = load_track_times()
        second.sendall(PORT_CALL + encode_fix(END + 60, 20))
        wait_for_fix(END + 60)
    assert (load_stay_times(), load_track_times()) == (STAY_TIMES, [*track_times, END])


def test_reports_received_during_a_mysql_outage_are_stored_after_it(feed, mysql_proxy):
    with run_ingest(feed, DATABASE_URL=mysql_proxy.url):
        connection = feed.accept_connection()
        with mysql_proxy.simulate_outage():
            connection.sendall(PORT_CALL)
            wait_until(lambda: mysql_proxy.refusal_count)
        wait_for_fix(END)
    assert (load_stay_times(), load_track_times()[0]) == (STAY_TIMES, START)


def test_ingest_started_during_a_mysql_outage_waits_for_it(feed, mysql_proxy):
    with run_ingest(feed, DATABASE_URL=mysql_proxy.url):
        with mysql_proxy.simulate_outage():
            wait_until(lambda: mysql_proxy.refusal_count)
        feed.accept_connection().sendall(PORT_CALL)
        wait_for_fix(END)
    assert load_stay_times() == STAY_TIMES


def test_positions_reach_the_api_during_a_redis_outage(feed, redis_proxy):
    with (
        run_ingest(feed, REDIS_URL=redis_proxy.url),
        run_http_server("wakeline", "api", REDIS_URL=redis_proxy.url) as base_url,
    ):
        token = create_token(base_url)
        with redis_proxy.simulate_outage():
            feed.accept_connection().sendall(encode_fix(START))
            wait_until(lambda: fetch_fix_time(base_url, token))
            assert fetch_fix_time(base_url, token) == "2023-07-10T00:00:00Z"


def test_api_follows_the_fleet_again_after_a_mysql_outage(mysql_proxy):
    with run_http_server("wakeline", "api", DATABASE_URL=mysql_proxy.url) as base_url:
        token = create_token(base_url)
        with mysql_proxy.simulate_outage():
            runner.ingest_log([encode_fix(START)])
            wait_until(lambda: mysql_proxy.refusal_count)
        wait_until(lambda: fetch_fix_time(base_url, token))
        assert fetch_fix_time(base_url, token) == "2023-07-10T00:00:00Z"


def test_api_serves_the_fleet_with_empty_redis(database):
    runner.ingest_log([encode_fix(START)])
    delete_redis_keys()
    with run_http_server("wakeline", "api") as base_url:
        assert fetch_fix_time(base_url, create_token(base_url)) == "2023-07-10T00:00:00Z"


def test_running_ingest_tracks_a_newly_imported_ship(session, monkeypatch):
    monkeypatch.setattr(runner, "RELOAD_INTERVAL_S", 0)
    shutdown = Event()

    def generate_chunks():
        while not shutdown.wait(0.05):
            yield encode_fix(START) + encode_fix(START, mmsi=311000999)

    thread = Thread(target=runner.ingest_feed, args=(generate_chunks(), shutdown))
    thread.start()
    try:
        wait_for_fix(START)
        with session.begin():
            upsert_ships(session, [ShipRecord("9074729", "311000999", "Test Ship", "Test Line")])
        wait_until(lambda: load_fix_time(9074729))
    finally:
        shutdown.set()
        thread.join()
    assert load_fix_time(9074729) == START
