from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from wakeline.quotes.models import QuoteRequest


def test_submitted_quote_is_queued(submit_quote, get_statuses):
    submit_quote()

    assert get_statuses() == ["queued"]


def test_quotes_are_listed_newest_first(client, submit_quote):
    submit_quote(region="alaska")
    submit_quote(region="asia")

    assert [quote["region"] for quote in client.get("/quotes").json()] == ["asia", "alaska"]


def test_concurrent_repeats_store_one_quote(submit_quote, get_statuses):
    quote_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: submit_quote(id=quote_id), range(12)))

    assert {response.status_code for response in responses} == {200}
    assert get_statuses() == ["queued"]


def test_eleventh_quote_in_an_hour_is_rejected(submit_quote):
    status_codes = [submit_quote().status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]


def test_notes_limit_counts_an_emoji_as_one_character(client, submit_quote):
    submit_quote(notes="🚢" * 1000)

    assert client.get("/quotes").json()[0]["notes"] == "🚢" * 1000


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"email": "traveller@example"},
        {"email": "traveller@example.com\n"},
        {"email": "a@example.com\r\nBcc: b@example.com"},
        {"email": "a@example.com, b@example.com"},
        {"region": "atlantis"},
        {"month": "2030-13"},
        {"travellers": 0},
        {"travellers": 13},
        {"budget": "free"},
        {"notes": "x" * 1001},
    ],
)
def test_invalid_field_is_named_in_the_error(submit_quote, fields):
    response = submit_quote(**fields)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", *fields]


def test_other_account_reusing_an_id_gets_its_own_quote(submit_quote, other_account_headers):
    quote_id = submit_quote(name="First").json()["id"]

    response = submit_quote(other_account_headers, id=quote_id, name="Second")

    assert response.json()["name"] == "Second"


def test_account_deletion_deletes_its_quotes(client, session, submit_quote):
    submit_quote()

    client.delete("/me")

    assert session.scalars(select(QuoteRequest)).all() == []
