"""What real API and worker processes write, when given marked user data."""

from uuid import uuid4

import httpx
import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import text
from websockets.sync.client import connect

from dev.processes import LOOPBACK_HOST, find_free_port, run_http_server, run_module, wait_until
from dev.quotes import build_quote_submission
from dev.sync_changes import build_creation, build_cruise

MARKER = "privatemarker"
QUOTE = build_quote_submission(name=MARKER, email=f"{MARKER}@example.com", notes=MARKER)


class EchoingRejectionHandler:
    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        return f"550 Reply-To {QUOTE['email']} rejected"


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def api(token, log_path):
    with (
        log_path.open("ab") as log,
        run_http_server("wakeline", "api", output=log) as base_url,
        httpx.Client(
            base_url=base_url, headers={"Authorization": f"Bearer {token}"}, trust_env=False
        ) as client,
    ):
        yield client


@pytest.fixture
def failing_quote_insert(session):
    """Make MySQL reject the insert with a message that quotes the notes."""
    session.execute(text("CREATE UNIQUE INDEX unique_notes ON quote_requests (notes(20))"))
    yield
    session.execute(text("DROP INDEX unique_notes ON quote_requests"))


@pytest.fixture
def rejecting_smtp_server(override_settings):
    port = find_free_port()
    controller = Controller(EchoingRejectionHandler(), hostname=LOOPBACK_HOST, port=port)
    controller.start()
    override_settings(
        SMTP_URL=f"smtp://{LOOPBACK_HOST}:{port}",
        SMTP_SECURITY="none",
        QUOTE_SENDER_EMAIL="quotes@wakeline.example",
        QUOTE_PARTNER_EMAIL="agency@partner.example",
    )
    yield
    controller.stop()


def test_requests_log_no_token_or_user_text(api, token, log_path):
    api.get("/ships/search", params={"q": MARKER})
    api.put("/sync", json={"cursor": 0, "changes": [build_creation(build_cruise(cabin=MARKER))]})
    api.post("/quotes", json=QUOTE | {"month": MARKER})
    api.post("/accounts/recover", json={"code": MARKER})
    with connect(f"ws://{api.base_url.netloc.decode()}/ships/live?{MARKER}", proxy=None) as socket:
        socket.send(f'{{"token": "{token}", "shipIds": "{MARKER}"}}')
    api.get("/health")

    log = log_path.read_text()
    assert "Starting the API" in log
    assert MARKER not in log
    assert token not in log


def test_unhandled_error_logs_its_type_without_user_text(api, log_path, failing_quote_insert):
    api.post("/quotes", json=QUOTE)

    api.post("/quotes", json=QUOTE | {"id": str(uuid4())})

    wait_until(lambda: "IntegrityError" in log_path.read_text())
    assert MARKER not in log_path.read_text()


def test_smtp_rejection_logs_its_code_without_the_address(client, log_path, rejecting_smtp_server):
    client.post("/quotes", json=QUOTE)

    with (
        log_path.open("ab") as log,
        run_module("wakeline", "worker", output=log),
        run_module("wakeline", "beat", output=log),
    ):
        wait_until(lambda: "SMTP code 550" in log_path.read_text())

    assert MARKER not in log_path.read_text()
