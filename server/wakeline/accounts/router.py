from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, HTTPException, Request

from wakeline.accounts import service
from wakeline.accounts.devices import delete_with_predecessors, record_join, record_leave
from wakeline.accounts.schemas import AccountCredentials, CodeAttempt, LinkCode, RecoveryCode
from wakeline.api.authentication import AccountId, get_token_authority
from wakeline.api.rate_limits import RateLimit, get_client_network
from wakeline.database import open_session
from wakeline.photos.files import delete_account_files

# Thousands of passengers can share one address, so these windows are short and no one person
# can reach the limits by hand. The length of the codes is what makes guessing impractical.
ACCOUNT_CREATION_LIMIT = RateLimit("account-creation", "300/minute")
CODE_ATTEMPT_LIMIT = RateLimit("code-attempts", "60/minute")
CODE_CREATION_LIMIT = RateLimit("code-creation", "30/hour")

router = APIRouter(tags=["accounts"])


def build_credentials(request: Request, account_id: UUID) -> AccountCredentials:
    token = get_token_authority(request).issue_token(account_id)
    return AccountCredentials(token=token, user_id=account_id)


def join_account(request: Request, account_id: UUID, attempt: CodeAttempt) -> AccountCredentials:
    # Two transactions, so that devices that swap accounts at once cannot deadlock.
    with open_session() as session, session.begin():
        record_join(session, account_id)
    if attempt.previous_token:
        with suppress(service.UnauthorizedError), open_session() as session, session.begin():
            previous_id = get_token_authority(request).decode_token(attempt.previous_token)
            record_leave(session, previous_id, account_id)
    return build_credentials(request, account_id)


@router.post("/accounts", status_code=201)
def create_account(request: Request) -> AccountCredentials:
    ACCOUNT_CREATION_LIMIT.enforce(get_client_network(request))
    with open_session() as session, session.begin():
        account_id = service.add_account(session, datetime.now(UTC))
    return build_credentials(request, account_id)


@router.post("/accounts/link")
def redeem_link_code(request: Request, attempt: CodeAttempt) -> AccountCredentials:
    """Join the account that created the link code."""
    CODE_ATTEMPT_LIMIT.enforce(get_client_network(request))
    with open_session() as session, session.begin():
        account_id = service.consume_link_code(session, attempt.code, datetime.now(UTC))
    if account_id is None:
        raise HTTPException(404, "The link code is unknown, used or expired")
    return join_account(request, account_id, attempt)


@router.post("/accounts/recover")
def redeem_recovery_code(request: Request, attempt: CodeAttempt) -> AccountCredentials:
    """Join the account that created the recovery code. The code stays valid."""
    CODE_ATTEMPT_LIMIT.enforce(get_client_network(request))
    with open_session() as session:
        account_id = service.find_account_by_recovery_code(session, attempt.code)
    if account_id is None:
        raise HTTPException(404, "The recovery code is unknown or was replaced")
    return join_account(request, account_id, attempt)


@router.post("/me/link-code", status_code=201)
def create_link_code(account_id: AccountId) -> LinkCode:
    """Create a single-use code that is valid for 10 minutes and replaces the previous one."""
    CODE_CREATION_LIMIT.enforce(account_id)
    with open_session() as session, session.begin():
        return service.replace_link_code(session, account_id, datetime.now(UTC))


@router.post("/me/recovery-code", status_code=201)
def create_recovery_code(account_id: AccountId) -> RecoveryCode:
    """Create a code that replaces the previous one. Only its hash is stored."""
    CODE_CREATION_LIMIT.enforce(account_id)
    with open_session() as session, session.begin():
        return RecoveryCode(code=service.replace_recovery_code(session, account_id))


@router.delete("/me", status_code=204)
def delete_account(request: Request, account_id: AccountId) -> None:
    """Delete the account with all of its data, which invalidates its tokens."""
    with open_session() as session, session.begin():
        deleted_ids = delete_with_predecessors(session, account_id)
    get_token_authority(request).clear_cache()
    for deleted_id in deleted_ids:
        delete_account_files(deleted_id)
