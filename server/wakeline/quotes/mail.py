"""Composes a quote request's e-mail and submits it over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from email.utils import format_datetime
from urllib.parse import unquote

from pydantic import AnyUrl

from wakeline.quotes.models import QuoteRequest

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


def build_quote_message(quote: QuoteRequest, sender: str, recipient: str) -> EmailMessage:
    """Free text goes only in the plain-text body. Headers take only validated values."""
    region = quote.region.replace("-", " ").upper()
    message = EmailMessage()
    message["From"] = f"Wakeline <{sender}>"
    message["To"] = recipient
    message["Reply-To"] = quote.email
    message["Subject"] = f"Cruise quote request: {region}, {quote.month}"
    message["Date"] = format_datetime(quote.created_at)
    # The same on every attempt, so that the recipient's mail system can drop a repeat.
    message["Message-ID"] = f"<{quote.id}@{sender.partition('@')[2]}>"
    message.set_content(
        f"Name: {' '.join(quote.name.split())}\n"
        f"E-mail: {quote.email}\n"
        f"Region: {region}\n"
        f"Month: {quote.month}\n"
        f"Travellers: {quote.travellers}\n"
        f"Budget: {quote.budget}\n\n"
        f"Notes:\n{quote.notes or '(none)'}\n",
        cte="quoted-printable",
    )
    return message


def open_connection(url: AnyUrl, security: str) -> smtplib.SMTP:
    host = url.host or ""
    port = url.port or DEFAULT_PORTS[security]
    if security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(message: EmailMessage, url: AnyUrl, security: str) -> None:
    """Raise `OSError`, the base of `SMTPException`, unless the server accepts the message."""
    with closing(open_connection(url, security)) as connection:
        if security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(message)
        # The message is accepted, so a failed QUIT must not cause a second attempt.
        with suppress(OSError):
            connection.quit()
