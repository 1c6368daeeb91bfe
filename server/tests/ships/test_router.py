from contextlib import contextmanager

import pytest
from sqlalchemy import event

from dev.nmea import encode_position
from tests.ships.scenario import (
    DAY,
    HOUR,
    IMO,
    MMSI,
    OTHER_IMO,
    OTHER_MMSI,
    START,
    encode_fix,
    encode_port_call,
    encode_stop,
)
from wakeline.database import open_session
from wakeline.port_calls.service import load_ship_calls


def fetch_ids(client, path, **parameters):
    return [ship["id"] for ship in client.get(path, params=parameters).json()]


def fetch_track_times(client, **parameters):
    points = client.get(f"/ships/{IMO}/track", params=parameters).json()["points"]
    return [point["time"] for point in points]


@contextmanager
def record_queries():
    statements = []
    with open_session() as session:
        event.listen(session, "do_orm_execute", statements.append)
        yield session, statements


def test_list_holds_only_ships_with_a_position(client, ingest):
    ingest(encode_fix(START))
    assert fetch_ids(client, "/ships") == [str(IMO)]


def test_unchanged_list_is_not_sent_again(client, ingest):
    ingest(encode_fix(START))
    etag = client.get("/ships").headers["etag"]
    assert client.get("/ships", headers={"If-None-Match": etag}).status_code == 304


def test_list_is_sent_again_after_a_ship_moves(client, ingest):
    ingest(encode_fix(START))
    etag = client.get("/ships").headers["etag"]
    ingest(encode_fix(START + HOUR, 120))
    assert client.get("/ships", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    ("bbox", "lon", "is_included"),
    [
        ("146,-20,-169,20", 179, True),
        ("146,-20,-169,20", -179, True),
        ("146,-20,-169,20", 0, False),
        ("-10,-20,10,20", 0, True),
        ("-10,-20,10,20", 179, False),
        ("-10,20,10,30", 0, False),
    ],
)
def test_bounding_box_selects_ships(client, ingest, bbox, lon, is_included):
    ingest(encode_position(MMSI, 10, lon, START))
    assert (str(IMO) in fetch_ids(client, "/ships", bbox=bbox)) == is_included


@pytest.mark.parametrize("bbox", ["", "1,2,3", "a,b,c,d", "nan,0,1,1", "0,10,1,5", "0,0,181,1"])
def test_invalid_bounding_box_is_refused(client, bbox):
    assert client.get("/ships", params={"bbox": bbox}).status_code == 422


def test_ship_never_heard_has_no_position(client, ingest):
    ingest()
    ship = client.get(f"/ships/{IMO}").json()
    assert (ship["name"], ship["lat"], ship["status"]) == ("Royal Princess", None, "unknown")


@pytest.mark.parametrize("path", ["/ships/1", "/ships/1/track", "/ships/1/calls"])
def test_unknown_ship_is_not_found(client, path):
    assert client.get(path).status_code == 404


def test_search_finds_a_ship_never_heard(client, ingest):
    ingest()
    assert fetch_ids(client, "/ships/search", q="grand princ") == [str(OTHER_IMO)]


@pytest.mark.parametrize("query", ["a", "a" * 101])
def test_search_refuses_a_query_outside_its_limits(client, query):
    assert client.get("/ships/search", params={"q": query}).status_code == 422


def test_track_defaults_to_48_hours_before_the_newest_fix(client, ingest):
    ingest(*(encode_fix(START + day * DAY, 100 + day) for day in range(4)))
    assert fetch_track_times(client) == [f"2023-07-{day}T00:00:00Z" for day in (11, 12, 13)]


def test_cached_track_gains_the_next_fix(client, ingest):
    parameters = {"to": "2023-07-11T00:00:00Z"}
    ingest(encode_fix(START))
    fetch_track_times(client, **parameters)

    ingest(encode_fix(START + 1))

    assert fetch_track_times(client, **parameters)[-1] == "2023-07-10T00:00:01Z"


def test_track_is_limited_to_the_requested_range(client, ingest):
    ingest(*(encode_fix(START + day * DAY, 100 + day) for day in range(4)))
    parameters = {"from": "2023-07-10T12:00:00Z", "to": "2023-07-11T04:00:00-08:00"}
    assert fetch_track_times(client, **parameters) == ["2023-07-11T00:00:00Z"]


def test_track_of_a_ship_never_heard_is_empty(client, ingest):
    ingest(encode_fix(START, mmsi=OTHER_MMSI))
    assert fetch_track_times(client) == []


@pytest.mark.parametrize(
    "parameters",
    [
        {"from": "2023-07-11T00:00:00Z", "to": "2023-07-10T00:00:00Z"},
        {"from": "2023-01-01T00:00:00Z"},
        {"from": "2023-07-10T00:00:00"},
        {"to": "0001-01-01T00:00:00Z"},
    ],
)
def test_invalid_track_range_is_refused(client, ingest, parameters):
    ingest(encode_fix(START))
    assert client.get(f"/ships/{IMO}/track", params=parameters).status_code == 422


def test_calls_are_listed_newest_first(client, ingest):
    ingest(encode_port_call())
    common = {
        "portId": "USJNU",
        "portName": "Juneau",
        "portTimeZone": "America/Juneau",
        "shipId": str(IMO),
        "actual": True,
    }
    assert client.get(f"/ships/{IMO}/calls").json() == [
        {**common, "kind": "departure", "time": "2023-07-10T09:00:00Z"},
        {**common, "kind": "arrival", "time": "2023-07-10T01:00:00Z"},
    ]


def test_new_call_replaces_the_cached_list(client, ingest, now):
    ingest(encode_fix(now))
    client.get(f"/ships/{IMO}/calls")
    ingest(encode_stop(START, 2 * HOUR))
    assert len(client.get(f"/ships/{IMO}/calls").json()) == 1


def test_query_count_does_not_grow_with_the_calls(ingest):
    query_counts = []
    for day_count in (1, 8):
        ingest(*(encode_port_call(START + day * DAY) for day in range(day_count)))
        with record_queries() as (session, statements):
            load_ship_calls(session, str(IMO))
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]
