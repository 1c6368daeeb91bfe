import time

from dev.sync_changes import (
    build_checklist,
    build_creation,
    build_cruise,
    build_edit,
    build_favourite,
    build_item,
)

FUTURE_TIMESTAMP = 4_000_000_000_000
AUGUST_DATES = {"departDate": "2026-08-01", "returnDate": "2026-08-08"}


def test_later_edit_wins_when_it_arrives_first(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 20, cabin="later"))
    sync.push(build_edit(cruise, 10, cabin="earlier"))
    assert sync.get_values(cruise)["cabin"] == "later"


def test_equal_timestamp_keeps_the_stored_value(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 10, cabin="first"))
    sync.push(build_edit(cruise, 10, cabin="second"))
    assert sync.get_values(cruise)["cabin"] == "first"


def test_move_and_tick_of_one_item_both_survive(sync):
    item = sync.create(build_item(build_checklist()))
    sync.push(build_edit(item, 10, done=True))
    sync.push(build_edit(item, 20, sortIndex=7))
    assert sync.get_values(item) == item["values"] | {"done": True, "sortIndex": 7}


def test_welcome_sent_does_not_overwrite_memories(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 10, memories="Whales"))
    sync.push(build_edit(cruise, 20, welcomeSent=True))
    assert sync.get_values(cruise) == cruise["values"] | {"memories": "Whales", "welcomeSent": True}


def test_dates_merge_as_one_field(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 10, departDate="2026-07-15"))
    sync.push(build_edit(cruise, 20, returnDate="2026-07-11"))
    assert sync.get_values(cruise) == cruise["values"] | {"returnDate": "2026-07-11"}


def test_welcome_sent_for_replaced_dates_is_ignored(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 10, **AUGUST_DATES, welcomeSent=False))
    sync.push(build_edit(cruise, 20, welcomeSent=True))
    assert sync.get_values(cruise)["welcomeSent"] is False


def test_new_dates_reset_a_later_welcome_sent(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, 20, welcomeSent=True))
    sync.push(build_edit(cruise, 10, **AUGUST_DATES, welcomeSent=False))
    assert sync.get_values(cruise)["welcomeSent"] is False


def test_future_timestamp_is_clamped_to_the_server_clock(sync):
    response = sync.push(build_creation(build_cruise(), FUTURE_TIMESTAMP))
    assert response["rows"][0]["timestamp"] <= time.time() * 1000


def test_second_future_edit_replaces_the_first(sync):
    cruise = sync.create(build_cruise())
    sync.push(build_edit(cruise, FUTURE_TIMESTAMP, cabin="first"))
    sync.push(build_edit(cruise, FUTURE_TIMESTAMP + 1, cabin="second"))
    assert sync.get_values(cruise)["cabin"] == "second"


def test_repeated_future_edit_does_not_overwrite_an_edit_made_since(sync):
    cruise = sync.create(build_cruise())
    future_edit = build_edit(cruise, FUTURE_TIMESTAMP, cabin="repeated")
    server_timestamp = sync.push(future_edit)["serverTimestamp"]
    sync.push(build_edit(cruise, server_timestamp + 1, cabin="since"))
    sync.push(future_edit)
    assert sync.get_values(cruise)["cabin"] == "since"


def test_two_devices_that_star_one_ship_create_one_favourite(sync):
    sync.push(build_creation(build_favourite("9230115", sortIndex=1), 10))
    sync.push(build_creation(build_favourite("9230115", sortIndex=2), 20))
    assert len(sync.pull()["rows"]) == 1
