from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from wakeline.analytics.models import UsageCount
from wakeline.redis_client import build_redis_key, get_redis


def get_counts(session):
    return {row.name: row.event_count for row in session.scalars(select(UsageCount))}


def test_events_without_a_token_add_to_the_daily_counts(anonymous_client, session):
    anonymous_client.post("/usage-events", json={"names": ["app_opened", "cruise_added"]})
    anonymous_client.post("/usage-events", json={"names": ["app_opened", "app_opened"]})

    assert get_counts(session) == {"app_opened": 3, "cruise_added": 1}


def test_concurrent_batches_lose_no_count(anonymous_client, session):
    batches = [{"names": ["app_opened", "cruise_added"]}, {"names": ["cruise_added", "app_opened"]}]

    with ThreadPoolExecutor(8) as executor:
        executor.map(lambda batch: anonymous_client.post("/usage-events", json=batch), batches * 20)

    assert get_counts(session) == {"app_opened": 40, "cruise_added": 40}


@pytest.mark.parametrize(
    "batch",
    [
        {"names": ["searched for Noordam"]},
        {"names": ["app_opened"], "userId": "1"},
        {"names": ["app_opened"] * 101},
    ],
)
def test_anything_but_a_short_list_of_known_names_is_rejected(anonymous_client, batch):
    assert anonymous_client.post("/usage-events", json=batch).status_code == 422


def test_client_address_is_not_stored_in_redis(app, database):
    with TestClient(app, client=("203.0.113.7", 50000)) as client:
        client.post("/usage-events", json={"names": ["app_opened"]})

    [key] = get_redis().scan_iter(build_redis_key("*usage-events*"), count=10_000)
    assert b"203.0.113.7" not in key
