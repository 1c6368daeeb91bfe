"""Storage of imported ports. Catalog ports are read from the package and are not stored."""

from datetime import datetime

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.catalog.ports import MAX_PORT_NAME_LENGTH
from wakeline.database import Base

MAX_PORT_ID_LENGTH = 40


class ImportedPort(Base):
    __tablename__ = "imported_ports"

    id: Mapped[str] = mapped_column(String(MAX_PORT_ID_LENGTH), primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_PORT_NAME_LENGTH))
    aliases: Mapped[list[str]] = mapped_column(JSON)
    country_code: Mapped[str] = mapped_column(String(2))
    region: Mapped[str] = mapped_column(String(40))
    lat: Mapped[float]
    lon: Mapped[float]
    time_zone: Mapped[str] = mapped_column(String(64))
    imported_at: Mapped[datetime] = mapped_column(index=True)
