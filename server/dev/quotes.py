"""Builds the JSON of `POST /quotes`, for tests."""

from uuid import uuid4


def build_quote_submission(**fields: object) -> dict[str, object]:
    return {
        "id": str(uuid4()),
        "name": "Test Traveller",
        "email": "traveller@example.com",
        "region": "alaska",
        "month": "2030-06",
        "travellers": 2,
        "budget": "mid",
        "notes": "",
        **fields,
    }
