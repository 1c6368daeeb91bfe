from uuid import uuid4

import pytest
from fastapi import Request

from wakeline.api import rate_limits
from wakeline.api.app import DEFAULT_MAX_BODY_BYTES
from wakeline.api.rate_limits import AccountRateLimit, RateLimitError, get_client_network

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def low_request_limit(override_settings):
    override_settings(ACCOUNT_REQUESTS_PER_MINUTE=2)


def test_oversized_body_is_rejected(client):
    response = client.post("/quotes", json="x" * DEFAULT_MAX_BODY_BYTES)

    assert response.status_code == 413


def test_oversized_chunked_body_is_rejected(client):
    chunks = (b" " * DEFAULT_MAX_BODY_BYTES for _ in range(2))

    assert client.post("/quotes", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_requests_past_the_account_limit_are_rejected(low_request_limit, client):
    responses = [client.get("/quotes") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 60


def test_account_limit_spares_other_accounts(low_request_limit, client, other_account_headers):
    for _ in range(3):
        client.get("/quotes")

    assert client.get("/quotes", headers=other_account_headers).status_code == 200


def test_account_limit_resets_in_the_next_window(monkeypatch):
    account_id = uuid4()
    limit = AccountRateLimit(requests_per_minute=1)
    monkeypatch.setattr(rate_limits, "monotonic", iter([0, 60, 61]).__next__)
    limit.enforce(account_id)

    limit.enforce(account_id)

    with pytest.raises(RateLimitError):
        limit.enforce(account_id)


def test_one_address_can_create_300_accounts_a_minute(anonymous_client):
    status_codes = [anonymous_client.post("/accounts").status_code for _ in range(301)]

    assert status_codes == [201] * 300 + [429]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
    ],
)
def test_client_network(host, expected):
    assert get_client_network(Request({"type": "http", "client": (host, 1)})) == expected
