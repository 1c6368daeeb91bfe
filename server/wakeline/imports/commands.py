"""`python -m wakeline import`."""

from typing import Annotated

import typer

from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob, ImportKind


def run_import_command(
    kind: Annotated[ImportKind, typer.Argument(help="What the file lists.")],
    source: Annotated[str, typer.Argument(metavar="PATH_OR_URL", help="A CSV file.")],
    column: Annotated[
        list[str] | None,
        typer.Option(metavar="NAME=HEADER", help="A column's header in this file. Repeatable."),
    ] = None,
    encoding: Annotated[str, typer.Option(help="The file's text encoding.")] = "utf-8",
    port: Annotated[
        str | None, typer.Option(metavar="UNLOCODE", help="The port of rows that name none.")
    ] = None,
    port_alias: Annotated[
        list[str] | None,
        typer.Option(metavar="TEXT=UNLOCODE", help="A port's name in this file. Repeatable."),
    ] = None,
    date_format: Annotated[
        str | None, typer.Option(help="The strptime format of dates, such as %d/%m/%Y.")
    ] = None,
    time_zone: Annotated[
        str | None,
        typer.Option(
            help="The IANA zone of the file's times. It replaces their Z or UTC offset. "
            "By default, a time without an offset is local to its port."
        ),
    ] = None,
    allow_shrink: Annotated[
        bool, typer.Option("--allow-shrink", help="Accept losing over half of the stored rows.")
    ] = False,
) -> None:
    """Import ports (the World Port Index), ships, webcams or a port schedule."""
    from wakeline.imports.service import run_import

    job = ImportJob(
        kind=kind,
        source=source,
        encoding=encoding,
        columns=_parse_assignments("--column", column or []),
        port=port,
        port_aliases=_parse_assignments("--port-alias", port_alias or []),
        date_format=date_format,
        time_zone=time_zone,
        allow_shrink=allow_shrink,
    )
    try:
        result = run_import(job)
    except ImportFileError as error:
        typer.echo(f"Nothing was imported: {error}", err=True)
        raise typer.Exit(1) from None
    typer.echo("\n".join(result.describe()))


def _parse_assignments(option: str, assignments: list[str]) -> dict[str, str]:
    values = {}
    for assignment in assignments:
        name, _, value = assignment.partition("=")
        if not (name and value):
            raise typer.BadParameter(f"{assignment!r} is not NAME=VALUE", param_hint=option)
        values[name] = value
    return values
