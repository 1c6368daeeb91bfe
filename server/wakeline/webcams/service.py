"""Queries of webcams."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from wakeline.settings import get_settings
from wakeline.webcams.models import WebcamRow
from wakeline.webcams.schemas import Webcam


def get_allowed_schemes() -> tuple[str, ...]:
    return ("https", "http") if get_settings().webcams_allow_http else ("https",)


def load_port_webcams(session: Session, port_id: str) -> list[Webcam]:
    """Return the port's webcams in file order, except those with a scheme no longer allowed."""
    rows = session.scalars(
        select(WebcamRow).where(WebcamRow.port_id == port_id).order_by(WebcamRow.sort_index)
    )
    return [
        Webcam.model_validate(row)
        for row in rows
        if row.stream_url.partition(":")[0] in get_allowed_schemes()
    ]
