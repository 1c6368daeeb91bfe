from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, HTTPException, Path, Request
from sqlalchemy import select

from wakeline.accounts.service import lock_account
from wakeline.api.authentication import AccountId
from wakeline.api.rate_limits import RateLimit, get_client_network
from wakeline.database import open_session
from wakeline.quotes.models import QuoteRequest
from wakeline.quotes.schemas import Quote, QuoteStatus, QuoteSubmission

MAX_LISTED_QUOTES = 100
ACCOUNT_LIMIT = RateLimit("quotes-by-account", "10/hour")
# Accounts are free to create, so the partner's inbox also needs a limit by address.
NETWORK_LIMIT = RateLimit("quotes-by-network", "200/hour")

router = APIRouter(prefix="/quotes", tags=["quotes"])


def enforce_mail_limits(request: Request, account_id: UUID) -> None:
    ACCOUNT_LIMIT.enforce(account_id)
    NETWORK_LIMIT.enforce(get_client_network(request))


@router.post("")
def submit_quote(request: Request, account_id: AccountId, submission: QuoteSubmission) -> Quote:
    """Queue a quote request for the partner agency. A known id returns the stored request."""
    with open_session() as session, session.begin():
        lock_account(session, account_id)
        quote = session.get(QuoteRequest, (account_id, submission.id))
        if quote is None:
            enforce_mail_limits(request, account_id)
            now = datetime.now(UTC)
            quote = QuoteRequest(account_id=account_id, created_at=now, **dict(submission))
            quote.enqueue(now)
            session.add(quote)
        return Quote.model_validate(quote)


@router.get("")
def list_quotes(account_id: AccountId) -> list[Quote]:
    """List the account's 100 newest quote requests, newest first."""
    query = (
        select(QuoteRequest)
        .where(QuoteRequest.account_id == account_id)
        .order_by(QuoteRequest.created_at.desc())
        .limit(MAX_LISTED_QUOTES)
    )
    with open_session() as session:
        return [Quote.model_validate(quote) for quote in session.scalars(query)]


@router.post("/{quoteId}/retry")
def retry_quote(
    request: Request, account_id: AccountId, quote_id: Annotated[UUID, Path(alias="quoteId")]
) -> Quote:
    """Queue a failed request again. A queued or sent one is returned unchanged."""
    with open_session() as session, session.begin():
        lock_account(session, account_id)
        quote = session.get(QuoteRequest, (account_id, quote_id))
        if quote is None:
            raise HTTPException(404, f"Quote request {quote_id} does not exist")
        if quote.status == QuoteStatus.FAILED:
            enforce_mail_limits(request, account_id)
            quote.enqueue(datetime.now(UTC))
        return Quote.model_validate(quote)
