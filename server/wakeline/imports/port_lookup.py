"""Resolution of the port that a row belongs to."""

from functools import cache

from wakeline.catalog.ports import MAX_PORT_NAME_LENGTH, PortRecord
from wakeline.imports.cells import parse_text
from wakeline.imports.csv_reader import Row
from wakeline.imports.errors import ImportFileError, RowError
from wakeline.imports.jobs import ImportJob
from wakeline.ports.destinations import DestinationResolver
from wakeline.ports.service import PortDirectory
from wakeline.text import normalize_text


class PortLookup:
    """Finds a row's port from its `portId` cell, `--port-alias` or `--port`."""

    def __init__(self, directory: PortDirectory, job: ImportJob) -> None:
        self._ports_by_id = directory.ports_by_id
        self._resolve_name = cache(DestinationResolver(directory.ports).resolve_destination)
        self._default_port = self._get_option_port("--port", job.port) if job.port else None
        self._ports_by_alias = {
            normalize_text(alias): self._get_option_port("--port-alias", port_id)
            for alias, port_id in job.port_aliases.items()
        }

    def find_port(self, text: str) -> PortRecord | None:
        """Return the port with the alias, id or unambiguous name `text`."""
        return (
            self._ports_by_alias.get(normalize_text(text))
            or self._ports_by_id.get(text.replace(" ", "").upper())
            or self._resolve_name(text, None, None)
        )

    def get_row_port(self, row: Row) -> PortRecord:
        if not row.get("portId") and self._default_port:
            return self._default_port
        if "portId" not in row:
            raise ImportFileError(
                "the file has no portId column; name it with --column portId=HEADER, "
                "or give the port of every row with --port UNLOCODE"
            )
        text = parse_text(row, "portId", MAX_PORT_NAME_LENGTH)
        port = self.find_port(text)
        if port is None:
            raise RowError(f'port {text!r} is unknown; map it with --port-alias "{text}=UNLOCODE"')
        return port

    def _get_option_port(self, option: str, port_id: str) -> PortRecord:
        port = self._ports_by_id.get(port_id.replace(" ", "").upper())
        if port is None:
            raise ImportFileError(f"{option}: {port_id!r} is not the id of a known port")
        return port
