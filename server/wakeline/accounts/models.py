from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base


class Account(Base):
    """An anonymous user. Every table of user data references it with ON DELETE CASCADE."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    link_code_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    link_code_expires_at: Mapped[datetime | None]
    recovery_code_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    device_count: Mapped[int] = mapped_column(server_default="1")
    # The account that its last device joined. Deleting that account deletes this one too.
    successor_id: Mapped[UUID | None] = mapped_column(index=True)
