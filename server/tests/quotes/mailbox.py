"""A loopback SMTP server that records what it accepts."""

import asyncio
import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, find_free_port


class Mailbox:
    """An SMTP handler that first gives each of `error_replies`, then accepts messages."""

    def __init__(self, settings):
        self.settings = settings
        self.error_replies = []
        self.messages = []
        self.attempt_count = 0
        self.reply_delay_seconds = 0
        self.is_paused = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.attempt_count += 1
        await asyncio.sleep(self.reply_delay_seconds)
        while self.is_paused:
            await asyncio.sleep(0.05)
        if self.error_replies:
            return self.error_replies.pop(0)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_server(security="none", user_info="", **options):
    """Yield a `Mailbox`, whose `settings` make a worker deliver to it."""
    port = find_free_port()
    mailbox = Mailbox(
        {
            "SMTP_URL": f"smtp://{user_info}{LOOPBACK_HOST}:{port}",
            "SMTP_SECURITY": security,
            "QUOTE_SENDER_EMAIL": "quotes@wakeline.example",
            "QUOTE_PARTNER_EMAIL": "agency@partner.example",
            "QUOTE_RETRY_SECONDS": "0",
        }
    )
    controller = Controller(mailbox, hostname=LOOPBACK_HOST, port=port, **options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
