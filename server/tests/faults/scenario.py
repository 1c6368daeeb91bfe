"""Injects one fault into a deployment while every kind of write is in progress."""

from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

from sqlalchemy import func, select, text

from dev.processes import wait_until
from tests.faults.deployment import Deployment
from tests.faults.workloads import FeedWorkload, PhotoWorkload, QuoteWorkload, SyncWorkload
from wakeline.database import get_engine, open_session
from wakeline.quotes.models import QuoteRequest
from wakeline.quotes.schemas import QuoteStatus
from wakeline.redis_client import get_redis
from wakeline.ships.models import FleetRevisionRow

KILLED_SERVICES_BY_FAULT = {
    "mysql killed": ["mysql"],
    "redis killed": ["redis"],
    "api killed": ["api"],
    "ingest killed": ["ingest"],
    "worker killed": ["worker"],
    "everything killed": ["ingest", "worker", "beat", "api", "redis", "mysql"],
}
REDIS_FLUSHED = "redis flushed"
FAULTS = [*KILLED_SERVICES_BY_FAULT, REDIS_FLUSHED]
SERVICES_IN_REQUEST_PATH = {"api", "mysql", "redis"}
# An outage lasts until this many requests have failed.
OUTAGE_RETRY_COUNT = 10


@dataclass
class Outcome:
    deployment: Deployment
    sync: SyncWorkload
    quotes: QuoteWorkload
    photos: PhotoWorkload
    feed: FeedWorkload

    @property
    def workloads(self):
        return [self.sync, self.quotes, self.photos, self.feed]


def run_scenario(deployment, fault):
    """Return once each workload has completed writes after the fault, and all mail is sent."""
    client = deployment.client
    outcome = Outcome(
        deployment,
        SyncWorkload(client),
        QuoteWorkload(client, interval_seconds=0.2),
        PhotoWorkload(client),
        FeedWorkload(client, deployment.feed),
    )
    killed_names = KILLED_SERVICES_BY_FAULT.get(fault, [])
    with ExitStack() as stack:
        for workload in outcome.workloads:
            stack.enter_context(workload.run_in_background())
        with suspend_mail_delivery(deployment.mailbox):
            wait_for_progress(outcome.workloads)
            with suspend_ingest_transaction():
                if fault == REDIS_FLUSHED:
                    get_redis().flushall()
                for name in killed_names:
                    deployment.services[name].kill()
        if SERVICES_IN_REQUEST_PATH.intersection(killed_names):
            wait_until(lambda: outcome.sync.retry_count >= OUTAGE_RETRY_COUNT)
        for name in killed_names:
            deployment.services[name].start()
        wait_for_progress(outcome.workloads)
    wait_until(lambda: count_queued_quotes() == 0)
    return outcome


def wait_for_progress(workloads):
    """Wait for two more items of each workload, so that one of them starts after this call."""
    targets = [(workload, len(workload.items) + 2) for workload in workloads]
    wait_until(lambda: all(len(workload.items) >= target for workload, target in targets))


@contextmanager
def suspend_mail_delivery(mailbox):
    """Hold a worker between its SMTP DATA command and the reply, with its quote row locked."""
    mailbox.is_paused = True
    wait_until(lambda: mailbox.attempt_count > len(mailbox.messages))
    yield
    mailbox.is_paused = False


@contextmanager
def suspend_ingest_transaction():
    """Hold ingest inside a write, by taking the row lock that its transactions need."""
    waiting_query = text(
        "SELECT id FROM information_schema.processlist "
        "WHERE db = DATABASE() AND info LIKE 'INSERT INTO fleet_revision%'"
    )
    with get_engine().connect() as connection:
        connection.execute(select(FleetRevisionRow).with_for_update())
        wait_until(lambda: connection.scalar(waiting_query))
        yield
        # Closes the connection without a ROLLBACK, which a killed server could not answer.
        connection.invalidate()


def count_queued_quotes():
    with open_session() as session:
        return session.scalar(select(func.count()).where(QuoteRequest.status == QuoteStatus.QUEUED))


def list_mailed_quote_ids(mailbox):
    return sorted(message["Message-ID"][1:].partition("@")[0] for message in mailbox.messages)
