"""Storage of webcams."""

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base
from wakeline.ports.models import MAX_PORT_ID_LENGTH

MAX_ID_LENGTH = 64
MAX_TITLE_LENGTH = 120
MAX_URL_LENGTH = 2000


class WebcamRow(Base):
    __tablename__ = "webcams"

    id: Mapped[str] = mapped_column(String(MAX_ID_LENGTH), primary_key=True)
    port_id: Mapped[str] = mapped_column(String(MAX_PORT_ID_LENGTH), index=True)
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    stream_url: Mapped[str] = mapped_column(String(MAX_URL_LENGTH))
    kind: Mapped[str] = mapped_column(String(8))
    refresh_sec: Mapped[int]
    sort_index: Mapped[int]
