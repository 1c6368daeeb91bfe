from contextlib import ExitStack

import pytest

from dev.quotes import build_quote_submission
from tests.quotes.mailbox import run_smtp_server


@pytest.fixture
def start_smtp_server(override_settings):
    """A function that starts an SMTP server, configures it and returns its `Mailbox`."""
    with ExitStack() as stack:

        def start_server(security, user_info="", **options):
            mailbox = stack.enter_context(run_smtp_server(security, user_info, **options))
            override_settings(**mailbox.settings)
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
