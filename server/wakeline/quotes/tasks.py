"""Delivers queued quote requests. Beat runs this every few seconds."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from wakeline.database import open_session
from wakeline.quotes.mail import build_quote_message, send_message
from wakeline.quotes.models import QuoteRequest
from wakeline.quotes.schemas import QuoteStatus
from wakeline.settings import get_settings
from wakeline.worker import celery_app

logger = logging.getLogger(__name__)

MAX_FAILURE_COUNT = 3
RETRY_DELAY_FACTOR = 5


def lock_due_quote(session: Session, now: datetime) -> QuoteRequest | None:
    """Lock the oldest due request that no other worker holds. A dead worker's lock is freed."""
    return session.scalar(
        select(QuoteRequest)
        .where(QuoteRequest.next_attempt_at <= now)
        .order_by(QuoteRequest.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def record_failure(quote: QuoteRequest, retry_seconds: float) -> None:
    delay = timedelta(seconds=retry_seconds * RETRY_DELAY_FACTOR**quote.failure_count)
    quote.failure_count += 1
    if quote.failure_count < MAX_FAILURE_COUNT:
        quote.next_attempt_at = datetime.now(UTC) + delay
    else:
        quote.status = QuoteStatus.FAILED
        quote.next_attempt_at = None


def attempt_delivery(quote: QuoteRequest) -> None:
    settings = get_settings()
    if not (settings.smtp_url and settings.quote_sender_email and settings.quote_partner_email):
        logger.error(
            "Quote %s stays queued until SMTP_URL, QUOTE_SENDER_EMAIL and QUOTE_PARTNER_EMAIL "
            "are set",
            quote.id,
        )
        quote.next_attempt_at = datetime.now(UTC) + timedelta(seconds=settings.quote_retry_seconds)
        return
    message = build_quote_message(quote, settings.quote_sender_email, settings.quote_partner_email)
    try:
        send_message(message, settings.smtp_url, settings.smtp_security)
    except OSError as error:
        # The server's reply text can quote an address, so only its code is logged.
        smtp_code = getattr(error, "smtp_code", None)
        logger.warning(
            "Quote %s was not sent: %s, SMTP code %s", quote.id, type(error).__name__, smtp_code
        )
        record_failure(quote, settings.quote_retry_seconds)
    else:
        logger.info("Quote %s was sent", quote.id)
        quote.status = QuoteStatus.SENT
        quote.next_attempt_at = None


@celery_app.task
def send_due_quotes() -> None:
    """Attempt each due request once, holding its row lock so that no other worker sends it."""
    start = datetime.now(UTC)
    while True:
        with open_session() as session, session.begin():
            quote = lock_due_quote(session, start)
            if quote is None:
                return
            attempt_delivery(quote)
