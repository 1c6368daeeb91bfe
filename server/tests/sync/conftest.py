import pytest

from dev.sync_changes import build_creation


class SyncClient:
    def __init__(self, client, headers=None):
        self.client = client
        self.headers = headers

    def push(self, *changes, cursor=0):
        body = {"cursor": cursor, "changes": changes}
        return self.client.put("/sync", json=body, headers=self.headers).raise_for_status().json()

    def pull(self, cursor=0):
        return self.push(cursor=cursor)

    def create(self, record):
        self.push(build_creation(record))
        return record

    def get_row(self, record):
        row_id = record["values"]["id"]
        (row,) = (row for row in self.pull()["rows"] if row["record"]["values"]["id"] == row_id)
        return row

    def get_values(self, record):
        return self.get_row(record)["record"]["values"]

    def is_deleted(self, record):
        return self.get_row(record)["isDeleted"]


@pytest.fixture
def sync(client):
    return SyncClient(client)


@pytest.fixture
def other_account_sync(client, other_account_headers):
    return SyncClient(client, other_account_headers)
