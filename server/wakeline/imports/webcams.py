"""Import of the webcam list."""

import hashlib
from pathlib import PurePosixPath

from pydantic import HttpUrl, ValidationError
from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from wakeline.imports.cells import get_optional_cell, parse_optional_integer, parse_text
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import CsvOptions, Row, parse_csv, reject_duplicates
from wakeline.imports.errors import RowError
from wakeline.imports.jobs import ImportJob
from wakeline.imports.port_lookup import PortLookup
from wakeline.imports.results import ImportResult, reject_shrinkage
from wakeline.ports.service import load_port_directory
from wakeline.webcams.models import MAX_ID_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH, WebcamRow
from wakeline.webcams.schemas import Webcam, WebcamKind
from wakeline.webcams.service import get_allowed_schemes

DEFAULT_REFRESH_SECONDS = 60
MIN_REFRESH_SECONDS = 2
MAX_REFRESH_SECONDS = 86_400
IMAGE_SUFFIXES = (".gif", ".jpeg", ".jpg", ".png", ".webp")

COLUMNS = (
    Column("id", is_required=False),
    Column("portId", ("port",), is_required=False),
    Column("title", ("name",)),
    Column("streamUrl", ("url",)),
    Column("kind", is_required=False),
    Column("refreshSec", is_required=False),
)


def import_webcams(session: Session, content: bytes, job: ImportJob) -> ImportResult:
    """Replace all webcams with those of the file."""
    ports = PortLookup(load_port_directory(session), job)
    parse_row = reject_duplicates(
        lambda row: _parse_row(row, ports), lambda webcam: f"webcam {webcam.id}"
    )
    parsed = parse_csv(content, COLUMNS, parse_row, CsvOptions(job.encoding, job.columns))

    old_count = session.scalar(select(func.count(WebcamRow.id))) or 0
    reject_shrinkage(old_count, len(parsed.records), allow_shrink=job.allow_shrink)
    session.execute(delete(WebcamRow))
    session.execute(
        insert(WebcamRow),
        [
            {**webcam.model_dump(mode="json", by_alias=False), "sort_index": index}
            for index, webcam in enumerate(parsed.records)
        ],
    )
    return ImportResult(len(parsed.records), parsed.skipped_rows)


def _parse_row(row: Row, ports: PortLookup) -> Webcam:
    port = ports.get_row_port(row)
    url = _parse_url(row)
    kind = _parse_kind(row, url)
    # Lists write 0 for a stream, which has no refresh interval.
    minimum = MIN_REFRESH_SECONDS if kind is WebcamKind.IMAGE else 0
    refresh_sec = parse_optional_integer(row, "refreshSec", minimum, MAX_REFRESH_SECONDS)
    derived_id = hashlib.blake2b(f"{port.id} {url}".encode(), digest_size=8).hexdigest()
    return Webcam(
        id=parse_text(row, "id", MAX_ID_LENGTH) if get_optional_cell(row, "id") else derived_id,
        port_id=port.id,
        title=parse_text(row, "title", MAX_TITLE_LENGTH),
        stream_url=str(url),
        kind=kind,
        refresh_sec=refresh_sec or DEFAULT_REFRESH_SECONDS,
    )


def _parse_url(row: Row) -> HttpUrl:
    try:
        url = HttpUrl(parse_text(row, "streamUrl", MAX_URL_LENGTH))
    except ValidationError as error:
        raise RowError("streamUrl is not an HTTPS URL") from error
    if url.scheme not in get_allowed_schemes():
        raise RowError("streamUrl is HTTP; phones load only HTTPS")
    if url.username or url.password:
        raise RowError("streamUrl holds credentials, which every user would receive")
    if len(str(url)) > MAX_URL_LENGTH:
        raise RowError(f"streamUrl is longer than {MAX_URL_LENGTH} characters once encoded")
    return url


def _parse_kind(row: Row, url: HttpUrl) -> WebcamKind:
    """Return the `kind` cell, or without one, the kind that the URL's extension implies."""
    if text := get_optional_cell(row, "kind"):
        try:
            return WebcamKind(text.lower())
        except ValueError as error:
            raise RowError(f"kind {text!r} is not one of {', '.join(WebcamKind)}") from error
    suffix = PurePosixPath(url.path or "").suffix.lower()
    if suffix == ".m3u8":
        return WebcamKind.HLS
    return WebcamKind.IMAGE if suffix in IMAGE_SUFFIXES else WebcamKind.PAGE
