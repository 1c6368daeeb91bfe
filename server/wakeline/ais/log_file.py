"""Reading of a recorded NMEA log, plain or gzip."""

import gzip
import sys
import zlib
from collections.abc import Iterator
from io import BufferedIOBase
from pathlib import Path

import typer

from wakeline.ais.sentences import ChecksumError, MalformedLineError, parse_sentence

CHUNK_BYTES = 1024 * 1024
GZIP_MAGIC = b"\x1f\x8b"


class LogFileError(Exception):
    """The log cannot be read to its end."""


def read_log_chunks(path: Path) -> Iterator[bytes]:
    """Yield the log's bytes, ending with a line feed. A terminal is shown a progress bar."""
    chunk = bytearray()
    try:
        size = path.stat().st_size
        progress = typer.progressbar(
            length=size, label="Reading the log", file=sys.stderr, hidden=not sys.stderr.isatty()
        )
        with path.open("rb") as file, progress:
            is_gzip = file.peek().startswith(GZIP_MAGIC)
            stream: BufferedIOBase = gzip.GzipFile(fileobj=file) if is_gzip else file
            while part := stream.read1(CHUNK_BYTES):
                if len(chunk) >= CHUNK_BYTES:
                    yield bytes(chunk)
                    chunk.clear()
                    progress.update(file.tell() - progress.pos if file.seekable() else 0)
                chunk += part
            progress.update(size - progress.pos)
    except (OSError, EOFError, zlib.error) as error:
        yield bytes(chunk)
        raise LogFileError(f"Cannot read {path} to its end: {error}") from error
    yield bytes(chunk if chunk.endswith(b"\n") or not chunk else chunk + b"\n")


def find_last_timestamp(chunk: bytes, max_time: int) -> int | None:
    """Return the last tag block time in `chunk` that is not after `max_time`."""
    end = len(chunk)
    while (tag_offset := chunk.rfind(b"c:", 0, end)) >= 0:
        end = chunk.rfind(b"\n", 0, tag_offset) + 1
        try:
            timestamp = parse_sentence(chunk[end : chunk.find(b"\n", end)]).timestamp
        except (MalformedLineError, ChecksumError):
            continue
        if timestamp and timestamp <= max_time:
            return timestamp
    return None
