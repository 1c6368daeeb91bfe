"""Every operation of the OpenAPI document is private, apart from the five listed here."""

import re
from uuid import uuid4

import jwt
import pytest
from fastapi.testclient import TestClient

from wakeline.accounts import tokens
from wakeline.accounts.tokens import TokenAuthority
from wakeline.api.app import create_app

PUBLIC_OPERATIONS = {
    "create_account",
    "get_health",
    "record_usage_events",
    "redeem_link_code",
    "redeem_recovery_code",
}
PRIVATE_OPERATIONS = [
    pytest.param(method, re.sub(r"\{\w+\}", str(uuid4()), path), id=operation["operationId"])
    for path, operations in create_app().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
]


@pytest.fixture
def invalid_headers(client, account_id, other_account_headers):
    client.delete("/me", headers=other_account_headers)
    del client.headers["Authorization"]
    forged_token = TokenAuthority("0123456789abcdef" * 4).issue_token(account_id)
    unsigned_token = jwt.encode({"sub": str(account_id)}, None, "none")
    return {
        "missing": {},
        "malformed": {"Authorization": "Bearer not.a.token"},
        "forged": {"Authorization": f"Bearer {forged_token}"},
        "unsigned": {"Authorization": f"Bearer {unsigned_token}"},
        "deleted account": other_account_headers,
    }


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_private_operation_rejects_invalid_tokens(client, invalid_headers, method, path):
    status_codes = {
        name: client.request(method, path, headers=headers).status_code
        for name, headers in invalid_headers.items()
    }

    assert status_codes == dict.fromkeys(invalid_headers, 401)


@pytest.fixture
def second_process(app, client):
    """A client of a second application instance, which has `client`'s token in its cache."""
    with TestClient(app, headers=client.headers) as second_client:
        second_client.get("/ports")
        yield second_client


def test_second_process_denies_user_data_to_a_deleted_account_at_once(client, second_process):
    client.delete("/me")

    assert second_process.get("/quotes").status_code == 401


def test_second_process_denies_port_data_to_a_deleted_account_after_its_cache_expires(
    client, second_process, monkeypatch
):
    client.delete("/me")

    expiry = tokens.monotonic() + tokens.CACHE_LIFETIME_SECONDS
    monkeypatch.setattr(tokens, "monotonic", lambda: expiry)

    assert second_process.get("/ports").status_code == 401
