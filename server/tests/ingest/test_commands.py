import gzip
import json
import time

import pytest
from typer.testing import CliRunner

from tests.ships.scenario import DAY, HOUR, IMO, START, encode_fix, encode_port_call
from tests.ships.storage import load_fix_time
from wakeline.cli import cli
from wakeline.ships.schemas import Ship


@pytest.fixture
def run_with_log(tmp_path):
    def run_command(content, *arguments):
        path = tmp_path / "feed.log"
        path.write_bytes(content)
        return CliRunner().invoke(cli, [*arguments, str(path)])

    return run_command


@pytest.fixture
def inspect_ships(run_with_log):
    return lambda content: json.loads(run_with_log(content, "inspect", "ships").stdout)


@pytest.mark.parametrize("encode", [bytes, gzip.compress, bytes.rstrip])
def test_inspect_ships_prints_the_api_shape(inspect_ships, encode):
    (ship,) = inspect_ships(encode(encode_fix(START)))
    assert (ship["id"], ship["updatedAt"]) == (str(IMO), "2023-07-10T00:00:00Z")
    assert list(ship) == [field.alias for field in Ship.model_fields.values()]


def test_inspect_ships_of_an_empty_log_prints_an_empty_array(inspect_ships):
    assert inspect_ships(b"") == []


@pytest.mark.parametrize(
    ("last_time", "expected"),
    [
        (START + HOUR, "underway"),
        (START + 2 * DAY, "unknown"),
        (int(time.time()) + DAY, "underway"),
    ],
    ids=["recent", "expired", "future time ignored"],
)
def test_inspect_ships_takes_now_from_the_last_line(inspect_ships, last_time, expected):
    (ship,) = inspect_ships(encode_fix(START) + encode_fix(last_time, mmsi=244123456))
    assert ship["status"] == expected


def test_inspect_ships_takes_now_from_the_clock_without_timestamps(inspect_ships):
    assert inspect_ships(encode_fix(None))[0]["status"] == "underway"


def test_inspect_port_calls_prints_csv(run_with_log):
    assert run_with_log(encode_port_call(), "inspect", "port-calls").stdout.splitlines() == [
        "imo,port_id,kind,time",
        f"{IMO},USJNU,arrival,2023-07-10T01:00:00+00:00",
        f"{IMO},USJNU,departure,2023-07-10T09:00:00+00:00",
    ]


def test_inspect_reports_skipped_lines(run_with_log):
    assert "malformed_lines=1" in run_with_log(b"banner\n", "inspect", "ships").stderr


def test_inspect_refuses_a_file_that_is_no_port_index(run_with_log, tmp_path):
    result = run_with_log(b"a,b\n", "inspect", "port-calls", str(tmp_path / "feed.log"), "--ports")
    assert (result.exit_code, "column" in result.stderr) == (1, True)


def test_ingest_reports_a_truncated_gzip_log(run_with_log, database):
    result = run_with_log(gzip.compress(encode_port_call())[:-4], "ingest", "--file")
    assert (result.exit_code, "Cannot read" in result.stderr) == (1, True)


def test_ingest_stores_what_precedes_the_damage_in_a_log(run_with_log, database):
    run_with_log(gzip.compress(encode_port_call())[:-4], "ingest", "--file")
    assert load_fix_time() == START + 10 * HOUR
