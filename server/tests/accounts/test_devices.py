import pytest

from dev.quotes import build_quote_submission


@pytest.fixture
def api(anonymous_client):
    class AccountsApi:
        def send(self, method, path, token, body=None):
            headers = {"Authorization": f"Bearer {token}"}
            return anonymous_client.request(method, path, headers=headers, json=body)

        def create(self):
            return anonymous_client.post("/accounts").json()["token"]

        def join(self, host_token, previous_token):
            code = self.send("POST", "/me/link-code", host_token).json()["code"]
            body = {"code": code, "previousToken": previous_token}
            return anonymous_client.post("/accounts/link", json=body)

        def delete(self, token):
            self.send("DELETE", "/me", token).raise_for_status()

        def exists(self, token):
            return self.send("POST", "/me/link-code", token).status_code != 401

    return AccountsApi()


def test_joining_keeps_the_previous_account(api):
    host, guest = api.create(), api.create()
    api.join(host, guest)
    assert api.exists(guest)


def test_queued_quote_follows_the_device_to_the_joined_account(api):
    host, guest = api.create(), api.create()
    quote = api.send("POST", "/quotes", guest, build_quote_submission()).json()
    api.join(host, guest)
    assert api.send("GET", "/quotes", host).json() == [quote]


def test_deletion_includes_every_account_that_its_devices_left(api):
    first, second, third = api.create(), api.create(), api.create()
    api.join(second, first)
    api.join(third, second)
    api.join(third, second)
    api.delete(third)
    assert (api.exists(first), api.exists(second)) == (False, False)


def test_deletion_spares_a_previous_account_that_still_has_a_device(api):
    host, shared = api.create(), api.create()
    api.join(shared, None)
    api.join(host, shared)
    api.delete(host)
    assert api.exists(shared)


def test_deletion_spares_a_previous_account_that_was_joined_again(api):
    host, guest = api.create(), api.create()
    api.join(host, guest)
    api.join(guest, None)
    api.delete(host)
    assert api.exists(guest)


def test_joining_succeeds_with_the_token_of_a_deleted_account(api):
    host, guest = api.create(), api.create()
    api.delete(guest)
    assert api.join(host, guest).status_code == 200


def test_forged_previous_token_is_ignored(api):
    host, guest = api.create(), api.create()
    api.join(host, guest.rpartition(".")[0] + ".forged")
    api.delete(host)
    assert api.exists(guest)
