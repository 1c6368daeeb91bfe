from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.accounts.models import Account
from wakeline.database import Base
from wakeline.quotes.schemas import MAX_NAME_LENGTH, MAX_NOTES_LENGTH, QuoteStatus


class QuoteRequest(Base):
    """A quote request. The table is also the mail queue, so a Redis restart loses none."""

    __tablename__ = "quote_requests"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    email: Mapped[str] = mapped_column(String(254))
    region: Mapped[str] = mapped_column(String(40))
    month: Mapped[str] = mapped_column(String(7))
    travellers: Mapped[int]
    budget: Mapped[str] = mapped_column(String(10))
    notes: Mapped[str] = mapped_column(String(MAX_NOTES_LENGTH))
    status: Mapped[str] = mapped_column(String(10))
    failure_count: Mapped[int]
    # Null unless the status is `queued`.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

    def enqueue(self, now: datetime) -> None:
        self.status = QuoteStatus.QUEUED
        self.failure_count = 0
        self.next_attempt_at = now
