import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST
from wakeline.quotes.tasks import send_due_quotes

DEFAULT_SECURITY = ""


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def server_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


def test_default_refuses_a_server_without_starttls(start_smtp_server, submit_quote):
    mailbox = start_smtp_server(DEFAULT_SECURITY)
    submit_quote()

    send_due_quotes()

    assert mailbox.attempt_count == 0


def test_untrusted_certificate_is_refused(start_smtp_server, server_context, submit_quote):
    mailbox = start_smtp_server(DEFAULT_SECURITY, tls_context=server_context)
    submit_quote()

    send_due_quotes()

    assert mailbox.attempt_count == 0


@pytest.mark.usefixtures("trusted_certificate")
def test_credentials_are_sent_after_starttls(start_smtp_server, server_context, submit_quote):
    def authenticate_user(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user@host", b"p/ss"))

    mailbox = start_smtp_server(
        DEFAULT_SECURITY,
        user_info="user%40host:p%2Fss@",
        tls_context=server_context,
        auth_required=True,
        authenticator=authenticate_user,
    )
    submit_quote()

    send_due_quotes()

    assert len(mailbox.messages) == 1


@pytest.mark.usefixtures("trusted_certificate")
def test_implicit_tls_delivers(start_smtp_server, server_context, submit_quote):
    mailbox = start_smtp_server("tls", ssl_context=server_context)
    submit_quote()

    send_due_quotes()

    assert len(mailbox.messages) == 1
