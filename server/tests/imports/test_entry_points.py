import json

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from wakeline.cli import cli
from wakeline.imports.tasks import import_port_index, run_periodic_imports
from wakeline.ports.service import load_port_directory
from wakeline.webcams.models import WebcamRow


@pytest.fixture
def webcams_path(database, tmp_path):
    path = tmp_path / "webcams.csv"
    path.write_text("Titel,url\nPier,https://cameras.example/a.m3u8\n,https://cameras.example/b")
    return str(path)


def test_the_command_reports_skipped_rows_and_totals(webcams_path):
    options = ["--port", "USMIA", "--column", "title=Titel"]

    result = CliRunner().invoke(cli, ["import", "webcams", webcams_path, *options])

    assert result.stdout == "Skipped line 3: title is empty\nImported 1 row, skipped 1.\n"


def test_the_command_fails_with_the_option_to_add(webcams_path):
    result = CliRunner().invoke(cli, ["import", "webcams", webcams_path])

    assert result.exit_code == 1
    assert "--column title=HEADER" in result.stderr


def test_a_failed_periodic_import_does_not_stop_the_next(webcams_path, override_settings, session):
    jobs = [
        {"kind": "ships", "source": f"{webcams_path}.absent"},
        {"kind": "webcams", "source": webcams_path, "port": "USMIA", "columns": {"title": "Titel"}},
    ]
    override_settings(PERIODIC_IMPORTS=json.dumps(jobs))

    run_periodic_imports()

    assert session.scalar(select(func.count(WebcamRow.id))) == 1


def test_the_port_index_setting_is_imported(override_settings, session, tmp_path):
    path = tmp_path / "ports.csv"
    path.write_text("number,name,country,lat,lon\n2,Goole,GB,53.7,-0.87")
    override_settings(PORT_INDEX_SOURCE=path)

    import_port_index()

    assert load_port_directory(session).ports_by_id["WPI-2"].name == "Goole"
