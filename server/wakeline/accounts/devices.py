"""Tracks which accounts still have a device.

A device that joins another account leaves a copy of its data in the previous one. That copy
stays, in case the merge is interrupted, and is deleted with the account that the device joined.
"""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from wakeline.accounts.models import Account
from wakeline.accounts.service import lock_account
from wakeline.quotes.models import QuoteRequest


def record_join(session: Session, account_id: UUID) -> None:
    account = lock_account(session, account_id)
    account.device_count += 1
    account.successor_id = None


def record_leave(session: Session, account_id: UUID, joined_account_id: UUID) -> None:
    account = lock_account(session, account_id)
    account.device_count = max(account.device_count - 1, 0)
    if account.device_count == 0:
        account.successor_id = joined_account_id
        # Quotes do not sync. Left behind, a queued one would look failed and be sent again.
        session.execute(
            update(QuoteRequest)
            .prefix_with("IGNORE")
            .where(QuoteRequest.account_id == account_id)
            .values(account_id=joined_account_id)
        )


def delete_with_predecessors(session: Session, account_id: UUID) -> list[UUID]:
    """Delete the account and those that were left for it, and return all of their ids."""
    deleted_ids = []
    accounts = [lock_account(session, account_id)]
    while accounts:
        account = accounts.pop()
        session.delete(account)
        session.flush()
        deleted_ids.append(account.id)
        accounts += session.scalars(
            select(Account).where(Account.successor_id == account.id).with_for_update()
        )
    return deleted_ids
