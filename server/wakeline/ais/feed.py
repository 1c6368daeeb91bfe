"""A TCP connection to an NMEA feed that reconnects by itself."""

import logging
import socket
import time
from collections.abc import Iterator
from threading import Event

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_S = 10
MIN_BACKOFF_S = 0.5
MAX_BACKOFF_S = 30
RECEIVE_BYTES = 64 * 1024
# A chunk has a fixed processing cost, so lines that trickle in are left to accumulate.
SMALL_CHUNK_BYTES = 8 * 1024
ACCUMULATION_DELAY_S = 0.05


def read_feed_chunks(
    address: tuple[str, int], silence_timeout_s: float, shutdown: Event
) -> Iterator[bytes]:
    """Yield the feed's bytes until `shutdown` is set, reconnecting with exponential backoff."""
    backoff_s = MIN_BACKOFF_S
    while not shutdown.is_set():
        chunk = b"\n"
        try:
            for chunk in _read_connection(address, silence_timeout_s):
                yield chunk
                if b"\n" in chunk and b"!" in chunk:
                    backoff_s = MIN_BACKOFF_S
            cause = "closed by the server"
        except OSError as error:
            cause = str(error)
        if not chunk.endswith(b"\n"):
            # Otherwise the interrupted line would corrupt the next connection's first line.
            yield b"\n"
        logger.warning("AIS feed %s:%d: %s; reconnecting in %g s", *address, cause, backoff_s)
        shutdown.wait(backoff_s)
        backoff_s = min(2 * backoff_s, MAX_BACKOFF_S)


def _read_connection(address: tuple[str, int], silence_timeout_s: float) -> Iterator[bytes]:
    with socket.create_connection(address, CONNECT_TIMEOUT_S) as connection:
        logger.info("Connected to the AIS feed at %s:%d", *address)
        connection.settimeout(silence_timeout_s)
        deadline = time.monotonic() + silence_timeout_s
        while chunk := connection.recv(RECEIVE_BYTES):
            yield chunk
            if b"\n" in chunk:
                deadline = time.monotonic() + silence_timeout_s
            elif time.monotonic() > deadline:
                raise TimeoutError(f"no complete line in {silence_timeout_s:g} s")
            if len(chunk) < SMALL_CHUNK_BYTES:
                time.sleep(ACCUMULATION_DELAY_S)
