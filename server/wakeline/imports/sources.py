"""Bounded reading of an import's path or URL."""

import time
from pathlib import Path

from wakeline.imports.errors import ImportFileError

MAX_FILE_BYTES = 32 * 1024 * 1024
READ_TIMEOUT_SECONDS = 30
DOWNLOAD_TIMEOUT_SECONDS = 300


def read_source(source: str) -> bytes:
    """Return the content of the path or HTTP(S) URL `source`. Raises `ImportFileError`."""
    is_url = source.lower().startswith(("http://", "https://"))
    content = _download_url(source) if is_url else _read_file(Path(source))
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(f"the file is larger than the limit of {MAX_FILE_BYTES} bytes")
    return content


def _read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise ImportFileError(f"cannot read {path}: {error.strerror}") from error


def _download_url(url: str) -> bytes:
    """Return the response body, cut off once it exceeds `MAX_FILE_BYTES`.

    Messages omit `url`, whose query may hold a key.
    """
    # Imported here because it adds a tenth to the start-up time of an import from a path.
    import httpx

    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    content = bytearray()
    try:
        with httpx.stream("GET", url, timeout=READ_TIMEOUT_SECONDS, follow_redirects=True) as reply:
            if not reply.is_success:
                raise ImportFileError(f"the download failed with status {reply.status_code}")
            for chunk in reply.iter_bytes():
                content += chunk
                if len(content) > MAX_FILE_BYTES:
                    break
                if time.monotonic() > deadline:
                    raise ImportFileError(f"the download exceeded {DOWNLOAD_TIMEOUT_SECONDS} s")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise ImportFileError(f"the download failed: {type(error).__name__}: {error}") from error
    return bytes(content)
