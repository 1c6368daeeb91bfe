import asyncio
import email
import email.policy
from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, find_free_port
from dev.quotes import build_quote_submission


class Mailbox:
    """An SMTP handler that first gives each of `error_replies`, then accepts messages."""

    def __init__(self):
        self.error_replies = []
        self.messages = []
        self.attempt_count = 0
        self.reply_delay_seconds = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.attempt_count += 1
        await asyncio.sleep(self.reply_delay_seconds)
        if self.error_replies:
            return self.error_replies.pop(0)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def start_smtp_server(override_settings):
    """A function that starts an SMTP server, configures it and returns its `Mailbox`."""
    with ExitStack() as stack:

        def start_server(security, user_info="", **options):
            mailbox = Mailbox()
            port = find_free_port()
            controller = Controller(mailbox, hostname=LOOPBACK_HOST, port=port, **options)
            controller.start()
            stack.callback(controller.stop)
            override_settings(
                SMTP_URL=f"smtp://{user_info}{LOOPBACK_HOST}:{port}",
                SMTP_SECURITY=security,
                QUOTE_SENDER_EMAIL="quotes@wakeline.example",
                QUOTE_PARTNER_EMAIL="agency@partner.example",
                QUOTE_RETRY_SECONDS=0,
            )
            return mailbox

        yield start_server


@pytest.fixture
def mailbox(start_smtp_server):
    return start_smtp_server("none")


@pytest.fixture
def submit_quote(client):
    def post_quote(headers=None, **fields):
        return client.post("/quotes", json=build_quote_submission(**fields), headers=headers)

    return post_quote


@pytest.fixture
def get_statuses(client):
    return lambda: [quote["status"] for quote in client.get("/quotes").json()]
