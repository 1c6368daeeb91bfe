"""Storage of published port schedules."""

from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.catalog.ports import MAX_PORT_NAME_LENGTH
from wakeline.database import Base
from wakeline.ports.models import MAX_PORT_ID_LENGTH


class ScheduledCall(Base):
    __tablename__ = "scheduled_calls"

    port_id: Mapped[str] = mapped_column(String(MAX_PORT_ID_LENGTH), primary_key=True)
    time: Mapped[datetime] = mapped_column(primary_key=True)
    ship_id: Mapped[str] = mapped_column(String(7), primary_key=True)
    kind: Mapped[str] = mapped_column(String(9), primary_key=True)
    origin: Mapped[str | None] = mapped_column(String(MAX_PORT_NAME_LENGTH))
