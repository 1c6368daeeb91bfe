"""500 busy connections and 50 syncing devices on one API process."""

import asyncio
from concurrent.futures import Future, ThreadPoolExecutor

import pytest

from benchmarks.http_load import create_token, generate_load
from dev.sync_changes import build_creation, build_cruise
from tests.faults.deployment import run_deployment
from tests.faults.workloads import FeedWorkload
from tests.ships.scenario import IMO

CONNECTION_COUNT = 500
DEVICE_COUNT = 50
SYNCS_PER_DEVICE = 2
# The last path queries MySQL on every request.
PATHS = [
    "/ships",
    "/ships/changes",
    f"/ships/{IMO}",
    f"/ships/{IMO}/track",
    f"/ships/{IMO}/calls",
    "/ships/search?q=princess",
    "/ports",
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


async def request_paths(base_url, token, is_finished):
    """Raise on a status other than 200, and if `is_finished` does not become true."""
    connection_count = CONNECTION_COUNT // len(PATHS)
    await asyncio.gather(
        *(generate_load([base_url + path], token, connection_count, is_finished) for path in PATHS)
    )


def run_device(client, token):
    """Create a cruise with each sync, and return the statuses."""
    statuses, cursor = [], 0
    for _ in range(SYNCS_PER_DEVICE):
        body = {"cursor": cursor, "changes": [build_creation(build_cruise())]}
        response = client.put("/sync", json=body, headers={"Authorization": f"Bearer {token}"})
        statuses.append(response.status_code)
        cursor = response.json().get("cursor", cursor)
    return statuses


@pytest.mark.parametrize("account_count", [DEVICE_COUNT, 1])
def test_devices_finish_syncing_while_the_load_continues(deployment, account_count):
    base_url = str(deployment.client.base_url)
    tokens = [create_token(base_url) for _ in range(account_count)]

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        devices = [
            executor.submit(run_device, deployment.client, tokens[index % account_count])
            for index in range(DEVICE_COUNT)
        ]
        asyncio.run(request_paths(base_url, tokens[0], lambda: all(map(Future.done, devices))))

    assert {status for device in devices for status in device.result()} == {200}
