from uuid import UUID

import pytest
from sqlalchemy import select

from dev.sync_changes import (
    build_checklist,
    build_creation,
    build_cruise,
    build_deletion,
    build_edit,
    build_item,
    build_photo,
)
from wakeline.sync.models import StoredRow, SyncCounters
from wakeline.sync.rows import has_live_photo


def test_earlier_edit_leaves_the_row_deleted(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_deletion(cruise, 20))
    sync.push(build_edit(cruise, 10, memories="Whales"))
    assert sync.is_deleted(cruise)


def test_repeated_creation_leaves_the_row_deleted(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_deletion(cruise, 20))
    sync.create(cruise)
    assert sync.is_deleted(cruise)


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_edit_survives_a_deletion(sync, arrival_order):
    cruise = sync.create(build_cruise())
    changes = [build_deletion(cruise, 10), build_edit(cruise, 20, memories="Whales")]
    for index in arrival_order:
        sync.push(changes[index])
    assert not sync.is_deleted(cruise)


@pytest.mark.parametrize(
    ("record", "values"),
    [
        (build_cruise(), {"welcomeSent": True}),
        (build_item(build_checklist()), {"sortIndex": 9}),
        (build_checklist(), {"cruiseId": None}),
    ],
)
def test_later_side_effect_leaves_the_row_deleted(sync, record, values):
    sync.create(record)
    sync.push(build_deletion(record, 10))
    sync.push(build_edit(record, 20, **values))
    assert sync.is_deleted(record)


def test_deleting_a_list_deletes_its_items(sync):
    checklist = sync.create(build_checklist())
    item = sync.create(build_item(checklist))
    sync.push(build_deletion(checklist, 10))
    assert sync.is_deleted(item)


def test_item_added_before_its_list_was_deleted_arrives_deleted(sync):
    checklist = sync.create(build_checklist())
    sync.push(build_deletion(checklist, 20))
    item = build_item(checklist)
    sync.push(build_creation(item, 10))
    assert sync.is_deleted(item)


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_item_added_after_its_list_was_deleted_keeps_both(sync, arrival_order):
    checklist = sync.create(build_checklist())
    item = build_item(checklist)
    changes = [build_deletion(checklist, 10), build_creation(item, 20)]
    for index in arrival_order:
        sync.push(changes[index])
    assert (sync.is_deleted(checklist), sync.is_deleted(item)) == (False, False)


def test_deleting_a_cruise_deletes_its_photo_records(sync, session, account_id):
    cruise = sync.create(build_cruise())
    photo_id = UUID(sync.create(build_photo(cruise))["values"]["id"])
    sync.push(build_deletion(cruise, 10))
    assert not has_live_photo(session, account_id, photo_id)


@pytest.mark.parametrize("model", [StoredRow, SyncCounters])
def test_deleting_the_account_removes_its_rows(sync, client, session, model):
    sync.create(build_cruise())
    client.delete("/me")
    assert session.scalars(select(model)).all() == []
