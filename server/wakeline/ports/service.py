"""The port directory: the catalog, merged with the imported ports."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.ports import PortRecord, load_port_catalog
from wakeline.catalog.regions import Region
from wakeline.ports.merge import merge_ports
from wakeline.ports.models import ImportedPort


@dataclass(frozen=True, eq=False)
class PortDirectory:
    """The ports as of the import at `imported_at`, which is None before the first import."""

    imported_at: datetime | None
    ports: list[PortRecord]

    @cached_property
    def ports_by_id(self) -> dict[str, PortRecord]:
        return {port.id: port for port in self.ports}


_latest_directory: PortDirectory | None = None


def load_port_directory(session: Session) -> PortDirectory:
    """Return the directory. Between imports this costs one query and returns the same object."""
    global _latest_directory
    imported_at = session.scalar(select(func.max(ImportedPort.imported_at)))
    directory = _latest_directory
    if directory is None or directory.imported_at != imported_at:
        rows = session.scalars(select(ImportedPort).order_by(ImportedPort.id))
        ports = merge_ports(load_port_catalog(), [_build_record(row) for row in rows])
        directory = _latest_directory = PortDirectory(imported_at, ports)
    return directory


def load_ports(session: Session) -> list[PortRecord]:
    """Return every port, those of the catalog first. The list is shared: do not modify it."""
    return load_port_directory(session).ports


def _build_record(row: ImportedPort) -> PortRecord:
    return PortRecord(
        id=row.id,
        name=row.name,
        aliases=tuple(row.aliases),
        country_code=row.country_code,
        country=COUNTRY_NAMES[row.country_code],
        region=Region(row.region),
        lat=row.lat,
        lon=row.lon,
        time_zone=row.time_zone,
        terminals=(),
        cruise_tier=0,
    )
