from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from wakeline.accounts.codes import hash_code
from wakeline.accounts.models import Account

CODE_PATHS = [("/me/link-code", "/accounts/link"), ("/me/recovery-code", "/accounts/recover")]


def create_code(client, path):
    return client.post(path).json()["code"]


@pytest.mark.parametrize(("create_path", "redeem_path"), CODE_PATHS)
def test_code_gives_a_token_for_the_same_account(client, credentials, create_path, redeem_path):
    code = create_code(client, create_path)

    assert client.post(redeem_path, json={"code": code}).json() == credentials


@pytest.mark.parametrize(("create_path", "redeem_path"), CODE_PATHS)
def test_new_code_replaces_the_previous_one(client, create_path, redeem_path):
    code = create_code(client, create_path)

    create_code(client, create_path)

    assert client.post(redeem_path, json={"code": code}).status_code == 404


@pytest.mark.parametrize(("create_path", "redeem_path"), CODE_PATHS)
def test_code_of_a_deleted_account_is_rejected(client, create_path, redeem_path):
    code = create_code(client, create_path)

    client.delete("/me")

    assert client.post(redeem_path, json={"code": code}).status_code == 404


def test_case_separators_and_ambiguous_letters_are_ignored():
    assert hash_code(" 7k2o 9qil ") == hash_code("7K20-9Q11")


def test_only_one_of_several_concurrent_uses_of_a_link_code_succeeds(client):
    attempt = {"code": create_code(client, "/me/link-code")}

    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda _: client.post("/accounts/link", json=attempt), range(6))

    assert sorted(response.status_code for response in responses) == [200] + [404] * 5


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 404)])
def test_link_code_expires_after_ten_minutes(client, minutes, expected_status):
    code = create_code(client, "/me/link-code")

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        response = client.post("/accounts/link", json={"code": code})

    assert response.status_code == expected_status


def test_recovery_code_can_be_used_again(client):
    attempt = {"code": create_code(client, "/me/recovery-code")}
    client.post("/accounts/recover", json=attempt)

    assert client.post("/accounts/recover", json=attempt).status_code == 200


def test_recovery_code_is_stored_as_a_hash(client, session, account_id):
    code = create_code(client, "/me/recovery-code")

    assert session.get(Account, account_id).recovery_code_hash == hash_code(code)


def test_code_attempts_are_rate_limited(anonymous_client):
    responses = [anonymous_client.post("/accounts/link", json={"code": "0"}) for _ in range(61)]

    assert [response.status_code for response in responses] == [404] * 60 + [429]


def test_rate_limited_address_can_still_use_its_accounts(client):
    for _ in range(61):
        client.post("/accounts/link", json={"code": "0"})

    assert client.post("/me/link-code").status_code == 201
