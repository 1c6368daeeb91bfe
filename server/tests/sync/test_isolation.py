from dev.sync_changes import (
    build_checklist,
    build_creation,
    build_cruise,
    build_deletion,
    build_edit,
    build_item,
)


def test_pull_returns_no_row_of_another_account(sync, other_account_sync):
    sync.create(build_cruise())
    assert other_account_sync.pull()["rows"] == []


def test_change_with_another_accounts_id_does_not_return_its_values(sync, other_account_sync):
    cruise = sync.create(build_cruise(memories="Private"))
    same_id_cruise = build_cruise(id=cruise["values"]["id"])
    response = other_account_sync.push(build_edit(same_id_cruise, 10, cabin="8021"))
    assert response["rows"][0]["record"]["values"]["memories"] == ""


def test_change_with_another_accounts_id_does_not_modify_its_row(sync, other_account_sync):
    cruise = sync.create(build_cruise())
    other_account_sync.push(build_edit(cruise, 10, memories="Overwritten"))
    assert sync.get_values(cruise) == cruise["values"]


def test_deletion_with_another_accounts_id_does_not_delete_its_items(sync, other_account_sync):
    checklist = sync.create(build_checklist())
    item = sync.create(build_item(checklist))
    other_account_sync.push(build_deletion(checklist, 10))
    assert not sync.is_deleted(item)


def test_item_in_another_accounts_list_does_not_restore_it(sync, other_account_sync):
    checklist = build_checklist()
    sync.push(build_deletion(checklist, 10))
    other_account_sync.push(build_creation(build_item(checklist), 20))
    assert sync.is_deleted(checklist)
