"""A second ingest process, worker or beat, started by mistake."""

import pytest

from dev.processes import wait_until
from tests.faults.deployment import run_deployment
from tests.faults.scenario import count_queued_quotes, list_mailed_quote_ids
from tests.faults.services import create_wakeline_service
from tests.faults.workloads import QuoteWorkload
from tests.ships.scenario import (
    DAY,
    HOUR,
    OTHER_IMO,
    OTHER_MMSI,
    START,
    encode_fix,
    encode_port_call,
)
from tests.ships.storage import load_fix_time, load_stay_times

QUOTE_COUNT = 40
CALL_COUNT = 20
# The default of `worker --concurrency`.
WORKER_THREAD_COUNT = 4


@pytest.fixture(scope="module")
def deployment(backing_services, tmp_path_factory):
    with (
        run_deployment(backing_services, tmp_path_factory.mktemp("photos")) as deployment,
        create_wakeline_service("ingest"),
        create_wakeline_service("worker"),
        create_wakeline_service("beat"),
    ):
        yield deployment


def test_two_ingest_processes_store_each_port_call_once(deployment):
    connections = [deployment.feed.accept_connection() for _ in range(2)]
    starts = [START + index * DAY for index in range(CALL_COUNT)]
    for start in starts:
        for connection in connections:
            connection.sendall(encode_port_call(start))
    # A fix that only one process receives shows that it has stored everything before that fix.
    for time, connection in enumerate(connections, START):
        connection.sendall(encode_fix(time, mmsi=OTHER_MMSI))
        wait_until(lambda time=time: load_fix_time(OTHER_IMO) == time)

    assert load_stay_times() == [(start + HOUR, start + 9 * HOUR) for start in starts]


def test_two_workers_mail_each_quote_once(deployment):
    mailbox, workload = deployment.mailbox, QuoteWorkload(deployment.client)
    mailbox.is_paused = True
    quote_ids = [workload.write_item() for _ in range(QUOTE_COUNT)]
    # More deliveries in progress than one worker has threads: both workers are sending.
    wait_until(lambda: mailbox.attempt_count > WORKER_THREAD_COUNT)
    mailbox.is_paused = False
    wait_until(lambda: count_queued_quotes() == 0)

    assert list_mailed_quote_ids(mailbox) == sorted(quote_ids)
