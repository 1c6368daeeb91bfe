"""Import of the port directory."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import delete, insert, select, union
from sqlalchemy.orm import Session

from wakeline.catalog.ports import PortRecord
from wakeline.imports.csv_reader import CsvOptions
from wakeline.imports.jobs import ImportJob
from wakeline.imports.results import ImportResult, reject_shrinkage
from wakeline.port_calls.models import StayRow
from wakeline.ports.models import ImportedPort
from wakeline.ports.world_port_index import parse_world_port_index
from wakeline.schedules.models import ScheduledCall
from wakeline.webcams.models import WebcamRow


def import_ports(session: Session, content: bytes, job: ImportJob) -> ImportResult:
    """Replace the imported ports with those of a World Port Index file."""
    parsed = parse_world_port_index(content, CsvOptions(job.encoding, job.columns))
    replace_imported_ports(session, parsed.records, allow_shrink=job.allow_shrink)
    return ImportResult(len(parsed.records), parsed.skipped_rows)


def replace_imported_ports(
    session: Session, ports: Sequence[PortRecord], *, allow_shrink: bool
) -> None:
    """Store `ports`. An earlier port that they lack stays while a call or webcam refers to it."""
    old_ids = set(session.scalars(select(ImportedPort.id)))
    reject_shrinkage(len(old_ids), len(ports), allow_shrink=allow_shrink)

    referenced_ids = session.scalars(
        union(select(StayRow.port_id), select(ScheduledCall.port_id), select(WebcamRow.port_id))
    )
    retained_ids = set(referenced_ids) - {port.id for port in ports}
    session.execute(delete(ImportedPort).where(ImportedPort.id.not_in(retained_ids)))
    now = datetime.now(UTC)
    session.execute(
        insert(ImportedPort),
        [
            {
                "id": port.id,
                "name": port.name,
                "aliases": port.aliases,
                "country_code": port.country_code,
                "region": port.region.value,
                "lat": port.lat,
                "lon": port.lon,
                "time_zone": port.time_zone,
                "imported_at": now,
            }
            for port in ports
        ],
    )
