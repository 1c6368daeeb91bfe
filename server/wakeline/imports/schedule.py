"""Import of a port schedule."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from itertools import chain
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, delete, func, insert, or_, select
from sqlalchemy.orm import Session

from wakeline.imports.csv_reader import CsvOptions, parse_csv
from wakeline.imports.jobs import ImportJob
from wakeline.imports.port_lookup import PortLookup
from wakeline.imports.results import ImportResult, reject_shrinkage
from wakeline.imports.schedule_rows import COLUMNS, ScheduleEntry, ScheduleRowParser
from wakeline.ports.service import load_port_directory
from wakeline.schedules.models import ScheduledCall
from wakeline.ships.models import ShipRow


def import_schedule(session: Session, content: bytes, job: ImportJob) -> ImportResult:
    """Replace each port's scheduled calls on the days from the file's first call to its last."""
    ship_names = {row.id: row.name for row in session.execute(select(ShipRow.id, ShipRow.name))}
    parser = ScheduleRowParser(job, PortLookup(load_port_directory(session), job), ship_names)
    parsed = parse_csv(content, COLUMNS, parser.parse_row, CsvOptions(job.encoding, job.columns))
    entries = list(chain.from_iterable(parsed.records))
    calls = {
        (entry.port.id, entry.time, entry.ship_id, entry.kind): {
            "port_id": entry.port.id,
            "time": entry.time,
            "ship_id": entry.ship_id,
            "kind": entry.kind,
            "origin": entry.origin if entry.kind == "arrival" else None,
        }
        for entry in entries
    }

    is_replaced = _build_period_condition(entries)
    old_count = session.scalar(select(func.count()).where(is_replaced)) or 0
    reject_shrinkage(old_count, len(calls), allow_shrink=job.allow_shrink)
    session.execute(delete(ScheduledCall).where(is_replaced))
    session.execute(insert(ScheduledCall).execution_options(render_nulls=True), [*calls.values()])
    notes = [_describe_time_zone(job, has_offsets=parser.has_read_offsets)]
    return ImportResult(len(parsed.records), parsed.skipped_rows, notes)


def _build_period_condition(entries: Sequence[ScheduleEntry]) -> ColumnElement[bool]:
    times_by_port: defaultdict[str, list[datetime]] = defaultdict(list)
    for entry in entries:
        times_by_port[entry.port.id].append(entry.time.astimezone(ZoneInfo(entry.port.time_zone)))
    return or_(
        *(
            and_(
                ScheduledCall.port_id == port_id,
                ScheduledCall.time >= _get_start_of_day(min(times)),
                ScheduledCall.time < _get_start_of_day(max(times)) + timedelta(days=1),
            )
            for port_id, times in times_by_port.items()
        )
    )


def _get_start_of_day(instant: datetime) -> datetime:
    return datetime.combine(instant.date(), time.min, instant.tzinfo)


def _describe_time_zone(job: ImportJob, *, has_offsets: bool) -> str:
    if job.time_zone:
        ignored_offsets = "; their own UTC offsets were ignored" if has_offsets else ""
        return f"Times were read in {job.time_zone}{ignored_offsets}."
    if has_offsets:
        return "Times were read with their Z or UTC offset. If they are local, add --time-zone."
    return "Times were read as local to each port. If they are not, add --time-zone."
