"""The `ingest`, `catalog load` and `inspect` commands."""

import csv
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Event
from typing import TYPE_CHECKING, Annotated

import typer

from wakeline.ais.log_file import LogFileError, read_log_chunks
from wakeline.imports.errors import ImportFileError
from wakeline.unix_time import convert_to_datetime

if TYPE_CHECKING:
    from wakeline.catalog.ports import PortRecord
    from wakeline.ingest.inspection import LogInspection

LogArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="An NMEA log, plain or gzip.")
]
PortsOption = Annotated[
    Path | None,
    typer.Option(exists=True, dir_okay=False, help="A World Port Index CSV to add to the catalog."),
]


def run_ingest(
    file: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="Read this NMEA log, plain or gzip."),
    ] = None,
) -> None:
    """Store ship positions, tracks and port calls from AIS_FEED_URL or a log."""
    from wakeline.ais.feed import read_feed_chunks
    from wakeline.ingest.runner import ingest_feed, ingest_log
    from wakeline.settings import FeedSettings

    if file:
        with _exit_on_file_error(), _exit_on_database_error():
            typer.echo(ingest_log(read_log_chunks(file)).format_summary(), err=True)
        return

    settings = FeedSettings()
    shutdown = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: shutdown.set())
    chunks = read_feed_chunks(settings.feed_address, settings.ais_silence_timeout_seconds, shutdown)
    with _exit_on_database_error():
        ingest_feed(chunks, shutdown)


def load_catalog() -> None:
    """Add the packaged ships to the database, or update them. `ingest` also does this."""
    from wakeline.ingest.storage import save_ship_catalog

    with _exit_on_database_error():
        save_ship_catalog()


def inspect_ships(log: LogArgument, ports: PortsOption = None) -> None:
    """Print the ships that have a position in a log, as JSON."""
    from pydantic_core import to_json

    typer.echo(to_json(_inspect_log(log, ports).list_ships(), indent=2))


def inspect_port_calls(log: LogArgument, ports: PortsOption = None) -> None:
    """Print the arrivals and departures in a log, as CSV."""
    stays = _inspect_log(log, ports).list_stays()
    calls = [(stay.arrived_at, "arrival", stay) for stay in stays]
    calls += [(stay.last_stopped_at, "departure", stay) for stay in stays if stay.has_departed]
    writer = csv.writer(sys.stdout, lineterminator="\n")
    writer.writerow(("imo", "port_id", "kind", "time"))
    for time, kind, stay in sorted(calls, key=lambda call: call[0]):
        writer.writerow((stay.ship_id, stay.port_id, kind, convert_to_datetime(time).isoformat()))


def inspect_destinations(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="A CSV of destination,lat,lon.")
    ],
    ports: PortsOption = None,
) -> None:
    """Print the port that each destination resolves to, as CSV."""
    from wakeline.ingest.destination_sample import read_destination_samples
    from wakeline.ports.destinations import DestinationResolver

    with _exit_on_file_error():
        samples = read_destination_samples(file)
        resolver = DestinationResolver(_read_ports(ports))
    for row in samples.skipped_rows:
        typer.echo(f"skipped {row}", err=True)
    writer = csv.writer(sys.stdout, lineterminator="\n")
    writer.writerow(("destination", "port_id"))
    for sample in samples.records:
        port = resolver.resolve_destination(sample.text, sample.lat, sample.lon)
        writer.writerow((sample.text, port.id if port else ""))


def _read_ports(ports_file: Path | None) -> list["PortRecord"]:
    from wakeline.catalog.ports import load_port_catalog

    if ports_file is None:
        return load_port_catalog()

    from wakeline.ports.merge import merge_ports
    from wakeline.ports.world_port_index import read_world_port_index

    return merge_ports(load_port_catalog(), read_world_port_index(ports_file))


def _inspect_log(log: Path, ports_file: Path | None) -> "LogInspection":
    from wakeline.catalog.ships import load_ship_catalog
    from wakeline.ingest.inspection import LogInspection

    with _exit_on_file_error():
        inspection = LogInspection(load_ship_catalog(), _read_ports(ports_file))
        inspection.process_log(read_log_chunks(log))
    typer.echo(inspection.counts.format_summary(), err=True)
    return inspection


@contextmanager
def _exit_on_file_error() -> Iterator[None]:
    """Report a bad file in one line."""
    try:
        yield
    except (ImportFileError, LogFileError) as error:
        typer.echo(str(error), err=True)
        raise typer.Exit(1) from None


@contextmanager
def _exit_on_database_error() -> Iterator[None]:
    """Report a database that is unreachable or not migrated in one line."""
    from sqlalchemy.exc import DBAPIError

    try:
        yield
    except DBAPIError as error:
        typer.echo(f"MySQL: {error.orig}. Check DATABASE_URL, and run `migrate`.", err=True)
        raise typer.Exit(1) from None
