"""Serves simulated AIS over TCP, or writes its history to a log."""

import time
from contextlib import suppress
from itertools import count
from pathlib import Path
from socketserver import StreamRequestHandler, ThreadingTCPServer
from typing import Annotated

import typer

from dev.ais_simulator.feed import generate_history, generate_live_messages
from dev.ais_simulator.fleet import build_fleet
from dev.processes import LOOPBACK_HOST


class FeedServer(ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True

    def __init__(self, port: int) -> None:
        self.fleet = build_fleet()
        super().__init__((LOOPBACK_HOST, port), FeedHandler)


class FeedHandler(StreamRequestHandler):
    """Sends the history, then each second's messages, until the client disconnects."""

    server: FeedServer

    def handle(self) -> None:
        connected_at = int(time.time())
        with suppress(ConnectionError), self.connection.makefile("wb") as stream:
            stream.writelines(generate_history(self.server.fleet, connected_at))
            for second in count(connected_at + 1):
                stream.flush()
                time.sleep(max(0.0, second - time.time()))
                stream.writelines(generate_live_messages(self.server.fleet, second))


def run_simulator(
    port: Annotated[int, typer.Option(min=1, max=65535, help="Loopback port to serve.")] = 10110,
    history_file: Annotated[
        Path | None,
        typer.Option(dir_okay=False, help="Write the last three days to this log, and exit."),
    ] = None,
) -> None:
    """Simulate the AIS reports of every ship in the catalog."""
    try:
        if history_file:
            with history_file.open("wb") as file:
                file.writelines(generate_history(build_fleet(), int(time.time())))
            return
        with FeedServer(port) as server, suppress(KeyboardInterrupt):
            typer.echo(f"Simulating {len(server.fleet)} ships on tcp://{LOOPBACK_HOST}:{port}")
            server.serve_forever()
    except OSError as error:
        raise SystemExit(f"Cannot open {history_file or f'port {port}'}: {error}") from None


if __name__ == "__main__":
    typer.run(run_simulator)
