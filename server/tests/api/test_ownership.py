"""Every operation that takes the id of user data serves only that data's account.

`PUT /sync` takes its ids in the body; tests/sync/test_isolation.py covers it.
"""

import io
import re

import pytest
from PIL import Image

from dev.quotes import build_quote_submission
from dev.sync_changes import build_creation, build_cruise, build_photo
from wakeline.api.app import create_app

PUBLIC_DATA_PARAMETERS = {"portId", "shipId"}
OWNED_OPERATIONS = [
    pytest.param(method, path, id=operation["operationId"])
    for path, operations in create_app().openapi()["paths"].items()
    for method, operation in operations.items()
    if set(re.findall(r"\{(\w+)\}", path)) - PUBLIC_DATA_PARAMETERS
]


def build_upload():
    content = io.BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return {"file": content.getvalue()}


@pytest.fixture
def owned_ids(client, override_settings, tmp_path):
    """The id of one of `client`'s rows for each path parameter."""
    override_settings(PHOTO_DIRECTORY=tmp_path)
    cruise = build_cruise()
    photo = build_photo(cruise)
    client.put("/sync", json={"cursor": 0, "changes": [*map(build_creation, [cruise, photo])]})
    client.put(f"/photos/{photo['values']['id']}", files=build_upload())
    quote = client.post("/quotes", json=build_quote_submission()).json()
    return {"photoId": photo["values"]["id"], "quoteId": quote["id"]}


@pytest.mark.parametrize(("method", "path"), OWNED_OPERATIONS)
def test_only_the_owner_can_use_an_id(client, owned_ids, other_account_headers, method, path):
    url = path.format(**owned_ids)
    files = build_upload() if method == "put" else None

    other_response = client.request(method, url, files=files, headers=other_account_headers)
    owner_response = client.request(method, url, files=files)

    assert other_response.status_code == 404
    assert owner_response.is_success


def test_quote_list_omits_other_accounts(client, owned_ids, other_account_headers):
    assert client.get("/quotes", headers=other_account_headers).json() == []
