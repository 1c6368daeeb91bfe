from sqlalchemy import inspect

from wakeline.database import get_engine


def test_deleted_account_token_is_rejected(client):
    assert client.delete("/me").status_code == 204

    assert client.post("/me/link-code").status_code == 401


def test_every_table_with_an_account_id_is_deleted_with_the_account(database):
    inspector = inspect(get_engine())
    user_tables = {
        table
        for table in inspector.get_table_names()
        if "account_id" in [column["name"] for column in inspector.get_columns(table)]
    }

    cascading_tables = {
        table
        for table in user_tables
        for key in inspector.get_foreign_keys(table)
        if "account_id" in key["constrained_columns"]
        and key["options"].get("ondelete") == "CASCADE"
    }

    assert "quote_requests" in user_tables
    assert cascading_tables == user_tables


def test_deletion_keeps_other_accounts(client, other_account_headers):
    client.delete("/me")

    assert client.get("/quotes", headers=other_account_headers).status_code == 200
