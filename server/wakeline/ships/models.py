"""Tables of ships and their tracks."""

from datetime import datetime
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base
from wakeline.ships.status import ShipStatus


class ShipRow(Base):
    """A catalog entry and its newest AIS state. `id` is the IMO number."""

    __tablename__ = "ships"

    id: Mapped[str] = mapped_column(String(7), primary_key=True)
    mmsi: Mapped[str | None] = mapped_column(String(9))
    name: Mapped[str] = mapped_column(String(120))
    line: Mapped[str] = mapped_column(String(120))
    build_year: Mapped[int | None]
    gross_tonnage: Mapped[int | None]
    passenger_capacity: Mapped[int | None]

    # From the newest fix, which is dated `updated_at`.
    updated_at: Mapped[datetime | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    speed_kn: Mapped[float | None]
    heading_deg: Mapped[int | None]
    status: Mapped[str] = mapped_column(String(8), default=ShipStatus.UNKNOWN.value)
    port_id: Mapped[str | None] = mapped_column(String(40))
    # The fields of `port_calls.detection.Stop`, from which a restarted ingest process resumes.
    stop: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))

    # From the newest type 5 message, which is dated `voyage_updated_at` and also sets `mmsi`.
    voyage_updated_at: Mapped[datetime | None]
    destination_text: Mapped[str | None] = mapped_column(String(20))
    destination: Mapped[str | None] = mapped_column(String(200))
    destination_port_id: Mapped[str | None] = mapped_column(String(40))
    eta: Mapped[datetime | None]

    # The fleet revisions of the last change, and of the last that was more than a movement.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    details_revision: Mapped[int] = mapped_column(BigInteger, default=0)


class FleetRevisionRow(Base):
    """A single row that counts the transactions on `ships`. Its row lock serialises them.

    `epoch` is random, so that revisions of different databases are never compared.
    """

    __tablename__ = "fleet_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    epoch: Mapped[str] = mapped_column(String(8))
    revision: Mapped[int] = mapped_column(BigInteger)


class TrackPointRow(Base):
    __tablename__ = "track_points"

    ship_id: Mapped[str] = mapped_column(ForeignKey(ShipRow.id), primary_key=True)
    time: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
