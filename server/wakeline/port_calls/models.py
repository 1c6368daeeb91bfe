"""The table of observed port calls."""

from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base
from wakeline.ships.models import ShipRow


class StayRow(Base):
    """An arrival and its departure.

    `departed_at` is null during the stay, and remains so if the ship was never heard leaving.
    `port_id` has no foreign key, because an import may remove a port.
    """

    __tablename__ = "stays"
    __table_args__ = (Index(None, "port_id", "last_stopped_at"),)

    ship_id: Mapped[str] = mapped_column(ForeignKey(ShipRow.id), primary_key=True)
    arrived_at: Mapped[datetime] = mapped_column(primary_key=True)
    port_id: Mapped[str] = mapped_column(String(40), primary_key=True)
    last_stopped_at: Mapped[datetime]
    departed_at: Mapped[datetime | None]
