"""Every server process on a new database, with a scripted AIS feed and an SMTP server."""

import os
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

import httpx

from dev.environment import create_temporary_environment
from dev.feed_server import FeedServer, run_feed_server
from dev.processes import LOOPBACK_HOST
from tests.faults.services import Service, create_api_service, create_wakeline_service
from tests.quotes.mailbox import Mailbox, run_smtp_server

REQUEST_TIMEOUT_SECONDS = 60


@dataclass
class Deployment:
    services: dict[str, Service]
    client: httpx.Client
    feed: FeedServer
    mailbox: Mailbox


@contextmanager
def run_deployment(backing_services, photo_directory, **variables):
    with ExitStack() as stack:
        stack.enter_context(create_temporary_environment())
        feed = stack.enter_context(run_feed_server())
        mailbox = stack.enter_context(run_smtp_server())
        os.environ.update(
            mailbox.settings,
            AIS_FEED_URL=feed.url,
            PHOTO_DIRECTORY=str(photo_directory),
            **variables,
        )
        api = stack.enter_context(create_api_service())
        services = {**backing_services, "api": api}
        for name in ("ingest", "worker", "beat"):
            services[name] = stack.enter_context(create_wakeline_service(name))
        api.wait_until_listening()
        client = httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{api.port}",
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )
        yield Deployment(services, stack.enter_context(client), feed, mailbox)
