from datetime import date

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base


class UsageCount(Base):
    """How often an event was reported on a UTC day, across all users."""

    __tablename__ = "usage_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(40), primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
