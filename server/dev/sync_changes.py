"""Builds the JSON of `PUT /sync` changes, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

from wakeline.sync.values import derive_favourite_id

Json = dict[str, Any]


def build_record(kind: str, values: Json) -> Json:
    return {"kind": kind, "values": {"id": str(uuid4()), **values}}


def build_cruise(**values: object) -> Json:
    defaults: Json = {
        "shipId": None,
        "shipName": "Noordam",
        "line": None,
        "departDate": "2026-07-10",
        "returnDate": "2026-07-16",
        "embarkPortId": None,
        "destinations": [],
        "cabin": None,
        "memories": "",
        "welcomeSent": False,
    }
    return build_record("cruise", defaults | values)


def build_checklist(**values: object) -> Json:
    defaults = {"cruiseId": None, "title": "Packing", "template": "blank", "sortIndex": 1}
    return build_record("checklist", defaults | values)


def build_item(checklist: Json, **values: object) -> Json:
    list_id = checklist["values"]["id"]
    defaults = {"listId": list_id, "text": "Passport", "done": False, "sortIndex": 1}
    return build_record("checklistItem", defaults | values)


def build_photo(cruise: Json) -> Json:
    values = {"cruiseId": cruise["values"]["id"], "sortIndex": 1, "width": 800, "height": 600}
    return build_record("photo", values)


def build_favourite(ship_id: str, **values: object) -> Json:
    defaults = {
        "id": str(derive_favourite_id("ship", ship_id)),
        "kind": "ship",
        "refId": ship_id,
        "sortIndex": 1,
        "createdAt": "2026-01-01T00:00:00Z",
    }
    return build_record("favourite", defaults | values)


def build_creation(record: Json, timestamp: int = 1) -> Json:
    timestamps = dict.fromkeys([*record["values"], "isDeleted"], timestamp)
    return {"record": record, "isDeleted": False, "timestamps": timestamps}


def build_edit(record: Json, timestamp: int, **values: object) -> Json:
    edited_record = {**record, "values": record["values"] | values}
    timestamps = dict.fromkeys(values, timestamp)
    return {"record": edited_record, "isDeleted": False, "timestamps": timestamps}


def build_deletion(record: Json, timestamp: int) -> Json:
    return {"record": record, "isDeleted": True, "timestamps": {"isDeleted": timestamp}}
