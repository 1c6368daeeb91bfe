"""Child processes on loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} s")
        time.sleep(0.05)


@contextmanager
def run_module(
    *arguments: str, output: IO[bytes] | int | None = None, **variables: str
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m ARGUMENTS` with extra environment variables, and kill it afterwards."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **variables},
        stdout=output,
        stderr=output,
    ) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_http_server(
    *arguments: str, output: IO[bytes] | None = None, **variables: str
) -> Iterator[str]:
    """Run a module that takes `--port`, and yield its base URL once it listens."""
    port = find_free_port()
    with run_module(*arguments, "--port", str(port), output=output, **variables) as process:
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        if process.returncode is not None:
            raise RuntimeError(f"{arguments} exited with status {process.returncode}")
        yield f"http://{LOOPBACK_HOST}:{port}"
