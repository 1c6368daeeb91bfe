"""Runs every server process against the upstream stand-ins, until interrupted."""

import json
import os
import secrets
import signal
import sys
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from pathlib import Path
from subprocess import Popen
from typing import Annotated

import typer

from dev.environment import create_temporary_environment
from dev.prerequisites import check_services, create_missing_database, set_default_addresses
from dev.processes import LOOPBACK_HOST, find_free_port, is_port_open, run_module, wait_until
from wakeline.database import open_session
from wakeline.ingest.storage import save_ship_catalog
from wakeline.migrate import upgrade_database
from wakeline.ships.service import get_newest_fix_time

HISTORY_TIMEOUT_SECONDS = 600


def load_jwt_secret(data_directory: Path) -> str:
    """Keep the secret between runs, so that the app's token stays valid."""
    path = data_directory / "jwt-secret"
    if not path.exists():
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def has_current_positions() -> bool:
    with open_session() as session:
        newest_fix_time = get_newest_fix_time(session)
    oldest_current_time = datetime.now(UTC) - timedelta(minutes=2)
    return newest_fix_time is not None and newest_fix_time > oldest_current_time


class ProcessGroup(ExitStack):
    def __init__(self) -> None:
        super().__init__()
        self.processes: list[Popen[bytes]] = []
        self.ports: list[int] = []

    def start_module(self, *arguments: str) -> None:
        self.processes.append(self.enter_context(run_module(*arguments)))

    def start_server(self, *arguments: str, port: int) -> None:
        if is_port_open(port):
            sys.exit(f"Port {port} is in use. Stop the process that listens on it.")
        self.start_module(*arguments, "--port", str(port))
        self.ports.append(port)

    def wait_until_listening(self) -> None:
        wait_until(lambda: self.check_running() and all(map(is_port_open, self.ports)))

    def check_running(self) -> bool:
        """Exit if any process has ended."""
        for process in self.processes:
            if process.poll() is not None:
                sys.exit(f"{process.args!r} exited with status {process.returncode}.")
        return True


def run_to_completion(*arguments: str) -> None:
    with run_module(*arguments) as process:
        if process.wait():
            sys.exit(f"{arguments} exited with status {process.returncode}.")


def start_stand_ins(
    group: ProcessGroup, data_directory: Path, upstreams_port: int, has_simulator: bool
) -> dict[str, str]:
    """Start the stand-ins and return the settings that point at them."""
    smtp_port = find_free_port()
    mail_directory = str(data_directory / "mail")
    group.start_server("dev.smtp", "--output-directory", mail_directory, port=smtp_port)
    group.start_server("dev.upstreams", port=upstreams_port)
    upstreams_url = f"http://{LOOPBACK_HOST}:{upstreams_port}"
    settings = {
        "JWT_SECRET": load_jwt_secret(data_directory),
        "PHOTO_DIRECTORY": str(data_directory / "photos"),
        "QUOTE_PARTNER_EMAIL": "agency@partner.example",
        "QUOTE_SENDER_EMAIL": "quotes@wakeline.example",
        "SMTP_SECURITY": "none",
        "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{smtp_port}",
        "WEATHER_FORECAST_URL": upstreams_url,
        "WEATHER_MARINE_URL": upstreams_url,
        "WEBCAMS_ALLOW_HTTP": "true",
    }
    if has_simulator:
        simulator_port = find_free_port()
        group.start_server("dev.ais_simulator", port=simulator_port)
        settings["AIS_FEED_URL"] = f"tcp://{LOOPBACK_HOST}:{simulator_port}"
    return settings


def run_stack(
    data_directory: Annotated[Path, typer.Option(help="Holds mail, photos and the JWT secret.")],
    api_port: int = 8000,
    upstreams_port: int = 8001,
    simulator: Annotated[bool, typer.Option(help="Ignored when AIS_FEED_URL is set.")] = True,
    temporary: Annotated[bool, typer.Option(help="Use a new database, and drop it.")] = False,
) -> None:
    """Write DATA_DIRECTORY/ready.json, which holds the storage settings, once data is served."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    data_directory = data_directory.resolve()
    data_directory.mkdir(parents=True, exist_ok=True)
    ready_file = data_directory / "ready.json"
    ready_file.unlink(missing_ok=True)
    has_simulator = simulator and not os.environ.get("AIS_FEED_URL")
    set_default_addresses()
    check_services()

    with ProcessGroup() as group:
        if temporary:
            group.enter_context(create_temporary_environment())
        else:
            create_missing_database()
            upgrade_database()
        settings = start_stand_ins(group, data_directory, upstreams_port, has_simulator)
        os.environ.update({name: os.environ.get(name) or value for name, value in settings.items()})

        group.start_module("wakeline", "worker")
        group.start_module("wakeline", "beat")
        save_ship_catalog()
        run_to_completion("dev.seed", "--upstreams-url", f"http://{LOOPBACK_HOST}:{upstreams_port}")
        if os.environ.get("AIS_FEED_URL"):
            group.start_module("wakeline", "ingest")
        group.start_server("wakeline", "api", port=api_port)
        group.wait_until_listening()
        if has_simulator:
            wait_until(
                lambda: group.check_running() and has_current_positions(), HISTORY_TIMEOUT_SECONDS
            )

        names = ("DATABASE_URL", "REDIS_URL", "REDIS_KEY_PREFIX")
        ready_file.write_text(json.dumps({name: os.environ.get(name, "") for name in names}))
        wait_until(lambda: not group.check_running(), timeout_seconds=float("inf"))


if __name__ == "__main__":
    typer.run(run_stack)
