from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.accounts.models import Account
from wakeline.database import Base


class SyncCounters(Base):
    """An account's counters, written only while its row in `accounts` is locked."""

    __tablename__ = "sync_counters"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    # Increases with each write, even if the server's clock is set back.
    timestamp: Mapped[int] = mapped_column(BigInteger)
    row_counts: Mapped[dict[str, int]] = mapped_column(JSON)


class StoredRow(Base):
    """A cruise, checklist, item, favourite or photo record.

    The account is part of the key, so an id from another account names a different row.
    A deleted row keeps its values, because a later edit from an offline device restores it.
    """

    __tablename__ = "sync_rows"
    __table_args__ = (
        Index(None, "account_id", "revision", unique=True),
        Index(None, "account_id", "parent_id"),
    )

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(String(16), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    parent_id: Mapped[UUID | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    # Both are keyed by the API's field names.
    field_values: Mapped[dict[str, Any]] = mapped_column(JSON)
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSON)
    # Pairs of a future timestamp that a device sent and the one applied, oldest first.
    clamped_timestamps: Mapped[list[list[int]]] = mapped_column(JSON)
