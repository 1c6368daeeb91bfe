import pytest
from typer.testing import CliRunner

from wakeline.cli import cli


@pytest.fixture
def inspect_csv(tmp_path):
    def invoke_command(content, *options):
        path = tmp_path / "destinations.csv"
        path.write_text(content)
        return CliRunner().invoke(cli, ["inspect", "destinations", str(path), *options])

    return invoke_command


def test_prints_the_port_of_each_destination(inspect_csv):
    result = inspect_csv('destination,lat,lon\n"MIAMI, FL",25,-79\nAT SEA,25,-79\n')

    assert result.stdout == 'destination,port_id\n"MIAMI, FL",USMIA\nAT SEA,\n'


def test_echoes_the_text_with_its_whitespace(inspect_csv):
    result = inspect_csv("destination,lat,lon\nUS  MIA,25,-79\n")

    assert result.stdout.splitlines()[1] == "US  MIA,USMIA"


def test_accepts_a_row_without_a_position(inspect_csv):
    result = inspect_csv("destination,lat,lon\nUSMIA,,\n")

    assert result.stdout.splitlines()[1] == "USMIA,USMIA"


def test_reports_a_row_with_a_bad_coordinate(inspect_csv):
    result = inspect_csv("destination,lat,lon\nUSMIA,25,-79\nBSNAS,north,-79\n")

    assert "line 3: lat 'north'" in result.stderr


def test_names_a_missing_column(inspect_csv):
    result = inspect_csv("destination,lat\nUSMIA,25\n")

    assert result.exit_code == 1
    assert "no lon column" in result.stderr


def test_resolves_ports_of_a_world_port_index_file(inspect_csv, tmp_path):
    index_path = tmp_path / "index.csv"
    index_path.write_text(
        "World Port Index Number,Main Port Name,UN/LOCODE,Country Code,Latitude,Longitude\n"
        "1,Houston,US HOU,United States,29.75,-95.28\n"
    )

    result = inspect_csv("destination,lat,lon\nHOUSTON TX,28,-94\n", "--ports", str(index_path))

    assert result.stdout.splitlines()[1] == "HOUSTON TX,USHOU"
