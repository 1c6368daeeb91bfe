"""`python -m dev.seed --upstreams-url URL`: ports and webcams for development.

It can be repeated. Ports and webcams that a developer has imported are kept.
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import typer
from sqlalchemy import select

from dev.packaged_ports import load_packaged_ports
from wakeline.catalog.ports import load_port_catalog
from wakeline.database import open_session
from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob, ImportKind
from wakeline.imports.ports import replace_imported_ports
from wakeline.imports.service import run_import
from wakeline.ports.service import load_port_directory
from wakeline.settings import get_settings
from wakeline.webcams.models import WebcamRow

WEBCAM_ID_PREFIX = "dev-"
WEBCAMS = (
    ("Cruise pier", "live.m3u8", "hls"),
    ("Waterfront", "still.jpg", "image"),
    ("Harbour entrance", "player.html", "page"),
    ("Breakwater", "broken.m3u8", "hls"),
)
IMAGE_REFRESH_SECONDS = 5
HUB_TIER = 3


def seed_ports() -> None:
    if source := get_settings().port_index_source:
        run_import(ImportJob(kind=ImportKind.PORTS, source=source, allow_shrink=True))
        return
    with open_session() as session, session.begin():
        if load_port_directory(session).imported_at is None:
            replace_imported_ports(session, load_packaged_ports(), allow_shrink=True)


def seed_webcams(upstreams_url: str) -> None:
    """Give each major cruise port the four stand-in webcams."""
    is_imported = ~WebcamRow.id.startswith(WEBCAM_ID_PREFIX)
    with open_session() as session:
        if session.scalar(select(WebcamRow.id).where(is_imported).limit(1)):
            return
    lines = [
        f"{WEBCAM_ID_PREFIX}{port.id}-{index},{port.id},{title},"
        f"{upstreams_url.rstrip('/')}/webcams/{path},{kind},{IMAGE_REFRESH_SECONDS}"
        for port in load_port_catalog()
        if port.cruise_tier == HUB_TIER
        for index, (title, path, kind) in enumerate(WEBCAMS)
    ]
    with TemporaryDirectory() as directory:
        csv_path = Path(directory, "webcams.csv")
        csv_path.write_text("\n".join(["id,portId,title,streamUrl,kind,refreshSec", *lines]))
        run_import(ImportJob(kind=ImportKind.WEBCAMS, source=str(csv_path), allow_shrink=True))


def seed_database(upstreams_url: str = typer.Option(...)) -> None:
    try:
        seed_ports()
        seed_webcams(upstreams_url)
    except ImportFileError as error:
        raise SystemExit(f"Seeding failed: {error}") from None


if __name__ == "__main__":
    typer.run(seed_database)
