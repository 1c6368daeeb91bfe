import json
from uuid import uuid4

import pytest

from dev.sync_changes import (
    build_checklist,
    build_creation,
    build_cruise,
    build_edit,
    build_favourite,
    build_item,
)
from wakeline.sync.router import MAX_BODY_BYTES
from wakeline.sync.schemas import MAX_CHANGES_PER_REQUEST
from wakeline.sync.writer import MAX_ROW_COUNTS

INVALID_CHANGES = {
    "not an object": None,
    "unknown kind": build_creation({"kind": "ship", "values": {}}),
    "lone surrogate in kind": build_creation({"kind": "\ud83d", "values": {}}),
    "lone surrogate in text": build_creation(build_cruise(memories="\ud83d")),
    "lone surrogate in field": build_edit(build_cruise(), 1, **{"\ud83d": 1}),
    "empty ship name": build_creation(build_cruise(shipName="")),
    "long memories": build_creation(build_cruise(memories="m" * 20_001)),
    "return before departure": build_creation(build_cruise(returnDate="2026-07-09")),
    "random favourite id": build_creation(build_favourite("9230115", id=str(uuid4()))),
    "unknown field": build_edit(build_cruise(), 1, deck=9),
    "negative timestamp": build_creation(build_cruise(), -1),
}


@pytest.mark.parametrize("invalid_change", INVALID_CHANGES.values(), ids=INVALID_CHANGES)
def test_invalid_change_is_rejected_without_blocking_the_others(client, invalid_change):
    cruise = build_cruise()
    body = json.dumps({"cursor": 0, "changes": [invalid_change, build_creation(cruise)]})
    result = client.put("/sync", content=body, headers={"Content-Type": "application/json"}).json()
    assert [rejection["changeIndex"] for rejection in result["rejections"]] == [0]
    assert [row["record"] for row in result["rows"]] == [cruise]


def test_rejection_names_the_field_and_its_limit(sync):
    (rejection,) = sync.push(build_creation(build_checklist(title="t" * 61)))["rejections"]
    assert "title: String should have at most 60 characters" in rejection["detail"]


@pytest.mark.parametrize("memories", ["🚢" * 20_000, "'; DROP TABLE sync_rows; -- 100% \\ \0"])
def test_memories_are_stored_verbatim(sync, memories):
    cruise = sync.create(build_cruise(memories=memories))
    assert sync.get_values(cruise)["memories"] == memories


def test_item_cannot_move_to_another_list(sync):
    item = sync.create(build_item(build_checklist()))
    assert sync.push(build_edit(item, 10, listId=str(uuid4())))["rejections"]


def test_new_row_past_the_account_limit_is_rejected(sync, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, "cruise", 1)
    sync.create(build_cruise())
    (rejection,) = sync.push(build_creation(build_cruise()))["rejections"]
    assert rejection["detail"] == "the account has 1 cruise rows, the maximum"


def test_rows_can_be_edited_at_the_account_limit(sync, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, "cruise", 1)
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 10, cabin="8021"))
    assert sync.get_values(cruise)["cabin"] == "8021"


def test_too_many_changes_are_refused(client):
    body = {"cursor": 0, "changes": [{}] * (MAX_CHANGES_PER_REQUEST + 1)}
    assert client.put("/sync", json=body).status_code == 422


def test_oversized_body_is_refused(client):
    assert client.put("/sync", content=b" " * (MAX_BODY_BYTES + 1)).status_code == 413
