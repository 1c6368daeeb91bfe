import pytest
from sqlalchemy import select

from wakeline.imports.errors import ImportFileError
from wakeline.schedules.models import ScheduledCall

pytestmark = pytest.mark.usefixtures("sea_lark")

STAYS = "Date,Ship,Arrival,Departure\n"


def list_calls(session):
    calls = session.scalars(select(ScheduledCall).order_by(ScheduledCall.time))
    return [f"{call.port_id} {call.kind} {call.time:%Y-%m-%d %H:%M}" for call in calls]


def test_the_default_columns_are_those_of_a_port_call(import_text, session):
    import_text("schedule", "portId,shipId,kind,time\nUSMIA,1234567,Arrival,2027-03-04T07:00:00Z")

    assert list_calls(session) == ["USMIA arrival 2027-03-04 07:00"]


def test_clock_times_are_local_to_the_port(import_text, session):
    row = "7/2/27,MS Sea Lark,6:30 AM,4:00 PM"

    import_text("schedule", STAYS + row, port="USNYC", date_format="%m/%d/%y")

    assert list_calls(session) == [
        "USNYC arrival 2027-07-02 10:30",
        "USNYC departure 2027-07-02 20:00",
    ]


def test_the_time_zone_option_replaces_a_false_z(import_text, session):
    options = {"port": "ESBCN", "columns": {"arrival": "ETA"}, "time_zone": "Europe/Madrid"}

    import_text("schedule", "ETA,IMO\n2027-05-17T08:00:00Z,1234567", **options)

    assert list_calls(session) == ["ESBCN arrival 2027-05-17 06:00"]


def test_times_with_an_offset_are_pointed_out(import_text):
    result = import_text("schedule", "arrival,imo\n2027-05-17T08:00Z,1234567", port="ESBCN")

    assert "If they are local, add --time-zone" in result.notes[0]


def test_a_latin_1_file_with_separate_dates_and_its_own_port_names(import_text, session):
    content = "PUERTO,IMO,DÍA,HORA\nMUELLE SUR,1234567,02/10/2027,09:00".encode("latin-1")

    import_text(
        "schedule",
        content,
        encoding="latin-1",
        columns={"portId": "PUERTO", "departureDate": "DÍA", "departure": "HORA"},
        port_aliases={"Muelle Sur": "ESSCT"},
        date_format="%d/%m/%Y",
    )

    assert list_calls(session) == ["ESSCT departure 2027-10-02 08:00"]


def test_a_departure_before_the_arrival_time_is_on_the_next_day(import_text, session):
    import_text("schedule", STAYS + "2027-01-05,Sea Lark,18:00,03:00", port="GBSOU")

    assert list_calls(session)[1] == "GBSOU departure 2027-01-06 03:00"


def test_a_stay_of_several_rows_gives_one_arrival_and_one_departure(import_text, session):
    rows = "2027-01-05,Sea Lark,0700,---\n2027-01-06,Sea Lark,N/A,5 PM"

    import_text("schedule", STAYS + rows, port="GBSOU")

    assert list_calls(session) == [
        "GBSOU arrival 2027-01-05 07:00",
        "GBSOU departure 2027-01-06 17:00",
    ]


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("2027-01-06,Sea Lark,Early AM,---", "'Early AM' has no clock time"),
        ("2027-01-06,Sea Lark,25:00,---", "'25:00' is not a clock time"),
        ("2027-01-06,Sea Lark,7:00 EST,---", "is not a clock time"),
        ("2027-02-30,Sea Lark,07:00,---", "date '2027-02-30'"),
        ("2027-01-06,Ghost,07:00,---", "ship 'Ghost' is unknown"),
    ],
)
def test_an_invalid_row_is_reported(import_text, row, cause):
    result = import_text("schedule", f"{STAYS}2027-01-05,Sea Lark,07:00,\n{row}", port="GBSOU")

    assert [cause in skipped_row.cause for skipped_row in result.skipped_rows] == [True]


@pytest.mark.parametrize(
    ("options", "message"),
    [
        ({"date_format": "%m/%d/%y"}, "--port UNLOCODE"),
        ({"port": "ZZZZZ"}, "--port: 'ZZZZZ' is not the id of a known port"),
        ({"port": "USNYC"}, "line 2: date '1/2/27' is ambiguous.*--date-format"),
        ({"port": "USNYC", "date_format": "%d/%m/%y"}, "line 3: .*try %m/%d/%y"),
        ({"port": "USNYC", "date_format": "%Y-%m-%d"}, "does not match --date-format"),
        ({"port": "USNYC", "time_zone": "Eastern"}, "--time-zone 'Eastern'"),
    ],
)
def test_a_missing_or_wrong_option_is_named(import_text, options, message):
    rows = "1/2/27,Sea Lark,7:00 AM,\n1/13/27,Sea Lark,7:00 AM,"

    with pytest.raises(ImportFileError, match=message):
        import_text("schedule", STAYS + rows, **options)


def test_a_newer_file_replaces_only_its_own_days_at_its_own_port(import_text, session):
    rows = "2027-01-05,Sea Lark,07:00,\n2027-01-12,Sea Lark,07:00,"
    import_text("schedule", STAYS + rows, port="GBSOU")
    import_text("schedule", STAYS + "2027-01-12,Sea Lark,20:00,", port="GBDVR")

    import_text("schedule", STAYS + "2027-01-12,Sea Lark,09:00,", port="GBSOU")

    assert list_calls(session) == [
        "GBSOU arrival 2027-01-05 07:00",
        "GBSOU arrival 2027-01-12 09:00",
        "GBDVR arrival 2027-01-12 20:00",
    ]
