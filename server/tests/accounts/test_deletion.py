from wakeline.accounts import router


def test_deleted_account_token_is_rejected(client):
    assert client.delete("/me").status_code == 204

    assert client.post("/me/link-code").status_code == 401


def test_deletion_runs_the_hooks(client, account_id, monkeypatch):
    deleted_ids = []
    monkeypatch.setattr(router, "ACCOUNT_DELETION_HOOKS", [deleted_ids.append])

    client.delete("/me")

    assert deleted_ids == [account_id]
