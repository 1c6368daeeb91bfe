"""Any file is either imported, with every row accounted for, or refused with a cause."""

import csv
import io
from contextlib import suppress
from datetime import UTC, date, datetime

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from wakeline.database import open_session
from wakeline.imports.errors import ImportFileError
from wakeline.imports.jobs import ImportJob
from wakeline.imports.service import IMPORTERS
from wakeline.imports.times import parse_clock, parse_date, split_date_and_clock

VALID_TABLES = {
    "ports": ("number,name,code,country,lat,lon,aliases", "2,Goole,GBGOO,GB,53.7,-0.87,Hook"),
    "ships": ("imo,mmsi,name,line,buildYear", "7654329,235000002,Río Azul,Azul,2005"),
    "webcams": (
        "id,portId,title,streamUrl,kind,refreshSec",
        "a,USMIA,Pier,https://cameras.example/a.jpg,image,30",
    ),
    "schedule": (
        "portId,shipId,date,arrival,departure,origin",
        "USMIA,1234567,2027-03-04,07:00,2027-03-04T16:00Z,Nassau",
    ),
}
CELLS = (
    st.text(st.characters(codec="utf-8"), max_size=12)
    | st.text("0123456789:/-+., TZEAPM°", max_size=22)
    | st.sampled_from(["", "N/A", "nan", "1e999", "9" * 30, "x" * 3000, "0001-01-01 00:00"])
)

# Each example rolls its transaction back, so examples can share the fixtures.
seeded = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


def run_importer(kind, content):
    with open_session() as session:
        result = IMPORTERS[kind](session, content, ImportJob(kind=kind, source=""))
        session.flush()
        return result


@pytest.mark.parametrize("kind", VALID_TABLES)
@seeded
@given(edits=st.lists(st.tuples(st.integers(0, 6), CELLS), max_size=12))
def test_each_row_is_imported_or_reported(sea_lark, kind, edits):
    header, valid_row = (line.split(",") for line in VALID_TABLES[kind])
    rows = [
        [cell if index == edited_index else valid for index, valid in enumerate(valid_row)]
        for edited_index, cell in edits
    ]
    output = io.StringIO()
    csv.writer(output).writerows([header, valid_row, *rows])

    with suppress(ImportFileError):
        result = run_importer(kind, output.getvalue().encode())
        assert result.row_count + len(result.skipped_rows) == len(rows) + 1


@pytest.mark.parametrize("kind", VALID_TABLES)
@seeded
@given(content=st.binary(max_size=200))
def test_arbitrary_bytes_after_a_header_are_refused(sea_lark, kind, content):
    with pytest.raises(ImportFileError):
        run_importer(kind, f"{VALID_TABLES[kind][0]}\n".encode() + content)


@seeded
@given(
    value=st.dates(date(2000, 1, 1), date(2060, 1, 1)),
    date_format=st.sampled_from(["%d/%m/%Y", "%m/%d/%Y", "%d.%m.%Y", "%Y/%m/%d", "%d %b %Y"]),
)
def test_a_date_without_a_format_is_never_misread(value, date_format):
    with suppress(ImportFileError):
        assert parse_date(value.strftime(date_format), None) == value


@seeded
@given(
    seconds=st.integers(10**9, 3 * 10**9),
    time_format=st.sampled_from(["%Y-%m-%dT%H:%M:%SZ", "%Y-%m-%d %H:%M", "%b %d, %Y, %I:%M %p"]),
)
def test_a_date_with_a_time_is_read_back(seconds, time_format):
    expected = datetime.fromtimestamp(seconds // 60 * 60, UTC)

    date_text, clock_text = split_date_and_clock(expected.strftime(time_format))

    assert datetime.combine(parse_date(date_text, None), parse_clock(clock_text), UTC) == expected
