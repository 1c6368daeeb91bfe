"""Each fault is injected once. The tests then examine what its clients were promised."""

from io import BytesIO

import pytest
from PIL import Image

from tests.faults.deployment import run_deployment
from tests.faults.scenario import FAULTS, list_mailed_quote_ids, run_scenario
from tests.faults.workloads import PHOTO_SIZE
from tests.ships.storage import load_stay_times


@pytest.fixture(scope="module", params=FAULTS)
def outcome(request, backing_services, tmp_path_factory):
    with run_deployment(backing_services, tmp_path_factory.mktemp("photos")) as deployment:
        yield run_scenario(deployment, request.param)


def test_every_process_is_running(outcome):
    services = outcome.deployment.services
    assert [name for name, service in services.items() if not service.is_running] == []


def test_only_error_status_is_503(outcome):
    assert [status for each in outcome.workloads for status in each.unexpected_statuses] == []


def test_acknowledged_sync_rows_are_stored_once(outcome):
    for headers, cruise_ids in outcome.sync.items:
        rows = outcome.sync.push_records(headers)["rows"]
        assert sorted(row["record"]["values"]["id"] for row in rows) == cruise_ids


def test_acknowledged_quotes_are_mailed(outcome):
    """A message is repeated, with the same Message-ID, if its commit was the interrupted step."""
    assert set(list_mailed_quote_ids(outcome.deployment.mailbox)) == set(outcome.quotes.items)


def test_acknowledged_photos_are_complete(outcome):
    for headers, path in outcome.photos.items:
        response = outcome.deployment.client.get(path, headers=headers).raise_for_status()
        assert Image.open(BytesIO(response.content)).convert("RGB").size == PHOTO_SIZE


def test_port_calls_are_stored_once(outcome):
    assert load_stay_times() == outcome.feed.items
