"""500 busy connections and 50 syncing devices on one API process."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from benchmarks.http_load import create_token, measure_request_rate
from dev.sync_changes import build_creation, build_cruise
from tests.faults.deployment import run_deployment
from tests.faults.workloads import FeedWorkload
from tests.ships.scenario import IMO

CONNECTION_COUNT = 500
DEVICE_COUNT = 50
LOAD_SECONDS = 5
# The last two query MySQL on every request.
PATHS = [
    "/ships",
    "/ships/changes",
    f"/ships/{IMO}",
    f"/ships/{IMO}/track",
    f"/ships/{IMO}/calls",
    "/ships/search?q=princess",
    "/ports/USJNU/calls",
    "/ports/USJNU/webcams",
    "/quotes",
]


@pytest.fixture(scope="module")
def deployment(backing_services, tmp_path_factory):
    directory = tmp_path_factory.mktemp("photos")
    with (
        run_deployment(
            backing_services, directory, ACCOUNT_REQUESTS_PER_MINUTE="1000000"
        ) as result,
        FeedWorkload(result.client, result.feed).run_in_background(),
    ):
        yield result


def sync_during_load(client, load, token):
    """Create a cruise with each sync until `load` is done, and return the statuses."""
    statuses, cursor = [], 0
    while not (statuses and load.done()):
        body = {"cursor": cursor, "changes": [build_creation(build_cruise())]}
        response = client.put("/sync", json=body, headers={"Authorization": f"Bearer {token}"})
        statuses.append(response.status_code)
        cursor = response.json().get("cursor", cursor)
    return statuses


@pytest.mark.parametrize("account_count", [DEVICE_COUNT, 1])
def test_every_request_succeeds(deployment, account_count):
    base_url = str(deployment.client.base_url)
    tokens = [create_token(base_url) for _ in range(account_count)]
    urls = [base_url + path for path in PATHS]

    with ThreadPoolExecutor(DEVICE_COUNT + 1) as executor:
        load = executor.submit(
            measure_request_rate, urls, tokens[0], LOAD_SECONDS, CONNECTION_COUNT
        )
        sync_device = partial(sync_during_load, deployment.client, load)
        statuses_by_device = list(
            executor.map(sync_device, tokens * (DEVICE_COUNT // account_count))
        )

    # The load generator raises on any status other than 200.
    assert load.exception() is None
    assert {status for statuses in statuses_by_device for status in statuses} == {200}
