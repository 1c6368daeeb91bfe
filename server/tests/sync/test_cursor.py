import json

from dev.sync_changes import build_checklist, build_creation, build_cruise, build_edit, build_item
from wakeline.sync.rows import PAGE_BYTE_COUNT, PAGE_ROW_COUNT


def pull_pages(sync):
    pages = [sync.pull()]
    while pages[-1]["hasMore"]:
        pages.append(sync.pull(pages[-1]["cursor"]))
    return pages


def list_records(*responses):
    return [row["record"] for response in responses for row in response["rows"]]


def test_pull_returns_only_rows_after_the_cursor(sync):
    cursor = sync.push(build_creation(build_cruise()))["cursor"]
    second_cruise = sync.create(build_cruise())
    assert list_records(sync.pull(cursor)) == [second_cruise]


def test_sync_with_nothing_new_is_under_one_kilobyte(sync, client):
    cursor = sync.push(*(build_creation(build_cruise()) for _ in range(20)))["cursor"]
    response = client.put("/sync", json={"cursor": cursor, "changes": []})
    assert len(response.request.content) + len(response.content) < 1024


def test_repeated_request_changes_no_row(sync):
    change = build_creation(build_cruise())
    first_response = sync.push(change)
    second_response = sync.push(change)
    assert second_response["cursor"] == first_response["cursor"]
    assert second_response["rows"] == first_response["rows"]


def test_losing_change_is_answered_with_the_winning_values(sync):
    cruise = sync.create(build_cruise())
    cursor = sync.push(build_edit(cruise, 20, cabin="later"))["cursor"]
    response = sync.push(build_edit(cruise, 10, cabin="earlier"), cursor=cursor)
    assert list_records(response)[0]["values"]["cabin"] == "later"


def test_pages_hold_every_row_once(sync):
    checklist = build_checklist()
    items = [build_item(checklist) for _ in range(PAGE_ROW_COUNT + 100)]
    sync.push(*map(build_creation, items[:300]))
    sync.push(*map(build_creation, items[300:]))
    pages = pull_pages(sync)
    assert len(pages) == 2
    assert list_records(*pages) == items


def test_pages_of_large_rows_are_limited_by_size(sync):
    sync.push(*(build_creation(build_cruise(memories="m" * 20_000)) for _ in range(20)))
    page_sizes = [len(json.dumps(list_records(page))) for page in pull_pages(sync)]
    assert max(page_sizes) < PAGE_BYTE_COUNT


def test_cursor_ahead_of_the_account_is_reported_as_unknown(sync):
    assert sync.push(build_creation(build_cruise()), cursor=1)["isCursorUnknown"]
