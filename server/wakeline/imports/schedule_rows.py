"""Parsing of a schedule's rows: either one call (`kind`, `time`) or one stay a row."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from wakeline.catalog.ports import MAX_PORT_NAME_LENGTH, PortRecord
from wakeline.imports.cells import get_optional_cell, parse_optional_imo
from wakeline.imports.columns import Column
from wakeline.imports.csv_reader import Row
from wakeline.imports.errors import ImportFileError, RowError
from wakeline.imports.jobs import ImportJob
from wakeline.imports.port_lookup import PortLookup
from wakeline.imports.times import parse_clock, parse_date, split_date_and_clock
from wakeline.text import normalize_text

COLUMNS = (
    Column("portId", ("port",), is_required=False),
    Column("shipId", ("imo", "imo number"), alternatives=("shipName",)),
    Column("shipName", ("ship", "vessel"), is_required=False),
    Column("arrival", ("arrival time",), alternatives=("departure", "time")),
    Column("departure", ("departure time",), is_required=False),
    Column("arrivalDate", ("date",), is_required=False),
    Column("departureDate", is_required=False),
    Column("kind", is_required=False),
    Column("time", is_required=False),
    Column("origin", is_required=False),
)
KINDS = ("arrival", "departure")


@dataclass(frozen=True, slots=True)
class ScheduleEntry:
    port: PortRecord
    ship_id: str
    kind: str
    time: datetime
    origin: str | None


class ScheduleRowParser:
    def __init__(self, job: ImportJob, ports: PortLookup, ship_names: Mapping[str, str]) -> None:
        """`ship_names` holds the name of each known ship by its IMO number."""
        self._date_format = job.date_format
        self._time_zone = _load_time_zone(job.time_zone) if job.time_zone else None
        self._ports = ports
        self._ship_names = ship_names
        self._ship_ids_by_name: dict[str, list[str]] = {}
        for ship_id, name in ship_names.items():
            self._ship_ids_by_name.setdefault(_normalize_ship_name(name), []).append(ship_id)
        self.has_read_offsets = False

    def parse_row(self, row: Row) -> list[ScheduleEntry]:
        port = self._ports.get_row_port(row)
        # Times come before the ship, so that a wrong date option is noticed on any row.
        times = self._parse_call(row, port) if "time" in row else self._parse_stay(row, port)
        ship_id = self._find_ship_id(row)
        origin = self._parse_origin(row)
        return [
            ScheduleEntry(port, ship_id, kind, time.astimezone(UTC), origin)
            for kind, time in times.items()
        ]

    def _parse_call(self, row: Row, port: PortRecord) -> dict[str, datetime]:
        if "kind" not in row:
            raise ImportFileError("a time column needs a kind; name it with --column kind=HEADER")
        kind = row["kind"].lower()
        if kind not in KINDS:
            raise RowError(f"kind {row['kind']!r} is not arrival or departure")
        return {kind: self._parse_time(row["time"], row.get("arrivalDate"), port, "arrivalDate")}

    def _parse_stay(self, row: Row, port: PortRecord) -> dict[str, datetime]:
        times = {}
        shared_date = row.get("arrivalDate")
        if arrival := get_optional_cell(row, "arrival"):
            times["arrival"] = self._parse_time(arrival, shared_date, port, "arrivalDate")
            shared_date = split_date_and_clock(arrival)[0] or shared_date
        if departure := get_optional_cell(row, "departure"):
            own_date = split_date_and_clock(departure)[0] or get_optional_cell(row, "departureDate")
            time = self._parse_time(departure, own_date or shared_date, port, "departureDate")
            if arrival and time < times["arrival"]:
                if own_date:
                    raise RowError("the departure is before the arrival")
                time += timedelta(days=1)
            times["departure"] = time
        if not times:
            raise RowError("the row has no arrival or departure time")
        return times

    def _parse_time(
        self, text: str, default_date: str | None, port: PortRecord, date_column: str
    ) -> datetime:
        own_date, clock_text = split_date_and_clock(text)
        date_text = own_date or default_date
        if date_text is None:
            raise RowError(f"{text!r} has no date; name it with --column {date_column}=HEADER")
        clock = parse_clock(clock_text)
        self.has_read_offsets |= clock.tzinfo is not None
        time_zone = self._time_zone or clock.tzinfo or ZoneInfo(port.time_zone)
        return datetime.combine(parse_date(date_text, self._date_format), clock, time_zone)

    def _find_ship_id(self, row: Row) -> str:
        imo = parse_optional_imo(row, "shipId")
        name = row.get("shipName", "")
        if imo is None:
            ship_ids = self._ship_ids_by_name.get(_normalize_ship_name(name), [])
        else:
            ship_ids = [imo] if imo in self._ship_names else []
        if not ship_ids:
            raise RowError(f"ship {imo or name!r} is unknown; `import ships` adds ships")
        if len(ship_ids) > 1:
            raise RowError(f"{len(ship_ids)} ships are named {name!r}; add a shipId column")
        return ship_ids[0]

    def _parse_origin(self, row: Row) -> str | None:
        text = get_optional_cell(row, "origin")
        if text is None:
            return None
        text = text[:MAX_PORT_NAME_LENGTH]
        port = self._ports.find_port(text)
        return port.name if port else text


def _normalize_ship_name(name: str) -> str:
    return re.sub(r"^(m ?[sv]|s ?s|rms) | ", "", normalize_text(name))


def _load_time_zone(name: str) -> ZoneInfo:
    try:
        return ZoneInfo(name)
    except (KeyError, ValueError, OSError) as error:
        raise ImportFileError(
            f"--time-zone {name!r} is not an IANA time zone such as Europe/Madrid"
        ) from error
