"""Account creation, linking, recovery and deletion."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from fastapi import HTTPException
from sqlalchemy import select
from sqlalchemy.orm import Session

from wakeline.accounts.codes import (
    LINK_CODE_LENGTH,
    RECOVERY_CODE_LENGTH,
    generate_code,
    hash_code,
)
from wakeline.accounts.models import Account
from wakeline.accounts.schemas import LinkCode
from wakeline.database import open_session

LINK_CODE_LIFETIME = timedelta(minutes=10)


class UnauthorizedError(HTTPException):
    def __init__(self) -> None:
        super().__init__(
            401,
            "The bearer token is missing or invalid, or its account was deleted",
            {"WWW-Authenticate": "Bearer"},
        )


def verify_account_exists(account_id: UUID) -> None:
    with open_session() as session:
        if session.scalar(select(Account.id).where(Account.id == account_id)) is None:
            raise UnauthorizedError


def lock_account(session: Session, account_id: UUID) -> Account:
    """Lock the account's row until the transaction ends.

    Call it before writing an account's data: it prevents deadlocks between that account's
    devices, and foreign key errors from a concurrent deletion.
    """
    account = session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise UnauthorizedError
    return account


def add_account(session: Session, now: datetime) -> UUID:
    account = Account(id=uuid4(), created_at=now)
    session.add(account)
    return account.id


def replace_link_code(session: Session, account_id: UUID, now: datetime) -> LinkCode:
    link_code = LinkCode(code=generate_code(LINK_CODE_LENGTH), expires_at=now + LINK_CODE_LIFETIME)
    account = lock_account(session, account_id)
    account.link_code_hash = hash_code(link_code.code)
    account.link_code_expires_at = link_code.expires_at
    return link_code


def consume_link_code(session: Session, code: str, now: datetime) -> UUID | None:
    """Return the id of the code's account and invalidate the code, or None if it is not valid."""
    code_hash = hash_code(code)
    account_id = session.scalar(
        select(Account.id).where(
            Account.link_code_hash == code_hash, Account.link_code_expires_at > now
        )
    )
    if account_id is None:
        return None
    # Locked by primary key, like every other writer, then checked again under the lock.
    account = session.get(Account, account_id, with_for_update=True)
    if account is None or account.link_code_hash != code_hash:
        return None
    account.link_code_hash = None
    account.link_code_expires_at = None
    return account_id


def replace_recovery_code(session: Session, account_id: UUID) -> str:
    code = generate_code(RECOVERY_CODE_LENGTH)
    lock_account(session, account_id).recovery_code_hash = hash_code(code)
    return code


def find_account_by_recovery_code(session: Session, code: str) -> UUID | None:
    return session.scalar(select(Account.id).where(Account.recovery_code_hash == hash_code(code)))
