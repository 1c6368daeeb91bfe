"""A loopback NMEA feed that sends what a test or benchmark tells it to."""

import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from dev.processes import LOOPBACK_HOST

ACCEPT_TIMEOUT_S = 60


class FeedServer:
    def __init__(self, listener: socket.socket, connections: ExitStack) -> None:
        self._listener = listener
        self._connections = connections
        self.address = (LOOPBACK_HOST, int(listener.getsockname()[1]))
        self.url = f"tcp://{LOOPBACK_HOST}:{self.address[1]}"

    def accept_connection(self) -> socket.socket:
        """Wait for the next client. Its socket is closed with the server."""
        return self._connections.enter_context(self._listener.accept()[0])


@contextmanager
def run_feed_server() -> Iterator[FeedServer]:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, ExitStack() as connections:
        listener.settimeout(ACCEPT_TIMEOUT_S)
        yield FeedServer(listener, connections)
