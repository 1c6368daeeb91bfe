"""A loopback proxy that makes a shared server unreachable for one process."""

import socket
from contextlib import contextmanager, suppress
from threading import Thread
from urllib.parse import urlsplit

from dev.processes import LOOPBACK_HOST


class OutageProxy:
    def __init__(self, server_url, default_port):
        url = urlsplit(server_url)
        self._server_address = (url.hostname, url.port or default_port)
        self._listener = socket.create_server((LOOPBACK_HOST, 0))
        self._sockets = []
        self._is_down = False
        self.refusal_count = 0
        credentials, separator, _ = url.netloc.rpartition("@")
        address = f"{LOOPBACK_HOST}:{self._listener.getsockname()[1]}"
        self.url = url._replace(netloc=credentials + separator + address).geturl()
        Thread(target=self._accept_clients, daemon=True).start()

    @contextmanager
    def simulate_outage(self):
        self._is_down = True
        self._drop_connections()
        yield
        self._is_down = False

    def close(self):
        self._sockets.append(self._listener)
        self._drop_connections()

    def _drop_connections(self):
        while self._sockets:
            with self._sockets.pop() as connection, suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def _accept_clients(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                if self._is_down:
                    client.close()
                    self.refusal_count += 1
                    continue
                server = socket.create_connection(self._server_address)
                self._sockets += [client, server]
                for pair in ((client, server), (server, client)):
                    Thread(target=_forward_bytes, args=pair, daemon=True).start()


def _forward_bytes(source, target):
    with suppress(OSError):
        while data := source.recv(65_536):
            target.sendall(data)
    with suppress(OSError):
        target.shutdown(socket.SHUT_RDWR)
