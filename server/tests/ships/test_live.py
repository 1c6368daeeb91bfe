import asyncio

import pytest
from fastapi import WebSocketDisconnect

from tests.ships.scenario import IMO, OTHER_IMO, OTHER_MMSI, encode_fix
from wakeline.ingest.runner import ingest_log
from wakeline.ships import live
from wakeline.ships.schemas import MAX_WATCHED_SHIPS
from wakeline.ships.watchers import Watcher, WatcherRegistry


@pytest.fixture
def websocket(client, ingest, now):
    ingest(encode_fix(now - 60, speed=15))
    with client.websocket_connect("/ships/live") as websocket:
        yield websocket


def watch_ship(websocket, token, imo=IMO):
    """Return the ship's current state, which is the first reply."""
    websocket.send_json({"token": token, "shipIds": [str(imo)]})
    return websocket.receive_json()


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_current_state_is_sent_first(client, websocket, token):
    assert watch_ship(websocket, token) == client.get(f"/ships/{IMO}").json()


def test_stored_fix_is_pushed(websocket, token, now):
    watch_ship(websocket, token)
    ingest_log([encode_fix(now, speed=18)])
    assert websocket.receive_json()["speedKn"] == 18


def test_new_request_replaces_the_watched_ships(websocket, token, ingest, now):
    watch_ship(websocket, token)
    watch_ship(websocket, token, OTHER_IMO)
    ingest(encode_fix(now))
    ingest(encode_fix(now, mmsi=OTHER_MMSI))
    assert websocket.receive_json()["id"] == str(OTHER_IMO)


def test_unknown_ids_are_ignored(websocket, token):
    websocket.send_json({"token": token, "shipIds": ["1", str(IMO)]})
    assert websocket.receive_json()["id"] == str(IMO)


def test_forged_token_closes_the_connection(websocket):
    websocket.send_json({"token": "forged", "shipIds": [str(IMO)]})
    assert receive_close_code(websocket) == 1008


def test_too_many_ids_close_the_connection(websocket, token):
    websocket.send_json({"token": token, "shipIds": [str(IMO)] * (MAX_WATCHED_SHIPS + 1)})
    assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize("message", [{"text": "{"}, {"text": "[]"}, {"bytes": b"\x00"}])
def test_malformed_message_closes_the_connection(websocket, message):
    websocket.send({"type": "websocket.receive", **message})
    assert receive_close_code(websocket) == 1008


def test_client_that_sends_nothing_is_disconnected(client, monkeypatch):
    monkeypatch.setattr(live, "FIRST_MESSAGE_TIMEOUT_S", 0.01)
    with client.websocket_connect("/ships/live") as websocket:
        assert receive_close_code(websocket) == 1008


def test_watcher_that_does_not_read_holds_one_change_per_ship():
    registry, stalled = WatcherRegistry(), Watcher()
    registry.subscribe_watcher(stalled, ["1", "2"])
    for _ in range(1000):
        registry.notify_watchers(["1", "2", "3"])
    assert asyncio.run(stalled.wait_for_changes()) == ["1", "2"]


def test_client_that_stops_reading_does_not_block_another(client, websocket, token, ingest, now):
    async def send_to_stalled_client():
        class StalledWebSocket:
            async def send_text(self, text):
                await asyncio.Event().wait()

        watcher = Watcher()
        client.app_state["ship_watchers"].subscribe_watcher(watcher, [str(IMO)])
        await live.send_changes(StalledWebSocket(), client.app_state["fleet"], watcher)

    stalled_sender = client.portal.start_task_soon(send_to_stalled_client)
    watch_ship(websocket, token)
    ingest(encode_fix(now, speed=18))
    ship = websocket.receive_json()
    stalled_sender.cancel()
    assert ship["speedKn"] == 18
