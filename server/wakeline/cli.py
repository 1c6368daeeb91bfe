"""The command line. Commands import what they need when they run, to keep start-up fast."""

import json
import logging
from typing import Annotated

import typer
from pydantic import ValidationError

from wakeline.imports.commands import run_import_command
from wakeline.ingest.commands import (
    inspect_destinations,
    inspect_port_calls,
    inspect_ships,
    load_catalog,
    run_ingest,
)
from wakeline.logs import configure_logging

logger = logging.getLogger(__name__)

cli = typer.Typer(
    help="Wakeline's server. Settings are read from environment variables.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
cli.command("ingest")(run_ingest)
cli.command("import")(run_import_command)

catalog_cli = typer.Typer(help="Manage the packaged catalog.", no_args_is_help=True)
catalog_cli.command("load")(load_catalog)
cli.add_typer(catalog_cli, name="catalog")

inspect_cli = typer.Typer(help="Check a data sample, with no database.", no_args_is_help=True)
inspect_cli.command("ships")(inspect_ships)
inspect_cli.command("port-calls")(inspect_port_calls)
inspect_cli.command("destinations")(inspect_destinations)
cli.add_typer(inspect_cli, name="inspect")


@cli.command("api")
def run_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    import uvicorn

    from wakeline.settings import ApiSettings, get_settings

    # Validated here, so that a bad setting is reported once and without a traceback.
    get_settings()
    ApiSettings()
    logger.info("Starting the API on %s:%d", host, port)
    uvicorn.run(
        "wakeline.api.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # uvloop accepts one connection per iteration, so a busy process stalls new clients.
        loop="asyncio",
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=5,
        ws_max_size=16 * 1024,
    )


@cli.command("worker")
def run_worker(
    concurrency: Annotated[int, typer.Option(min=1, help="Number of task threads.")] = 4,
) -> None:
    """Run background tasks."""
    from wakeline.worker import celery_app, configure_broker

    configure_broker()
    celery_app.Worker(pool="threads", concurrency=concurrency, quiet=True).start()


@cli.command("beat")
def run_beat() -> None:
    """Enqueue the periodic tasks."""
    from wakeline.worker import celery_app, configure_broker

    configure_broker()
    celery_app.Beat(quiet=True).run()


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the current schema."""
    from wakeline.migrate import upgrade_database

    upgrade_database()


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    from wakeline.api.app import create_app
    from wakeline.api.openapi import build_openapi_document

    typer.echo(json.dumps(build_openapi_document(create_app()), indent=2))


def main() -> None:
    configure_logging()
    try:
        cli()
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        for item in error.errors():
            name = "_".join(map(str, item["loc"])).upper()
            typer.echo(f"Invalid setting {name}: {item['msg']}", err=True)
        raise SystemExit(2) from None
