import json
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.processes import SERVER_DIRECTORY
from wakeline.settings import ApiSettings


def run_cli(*arguments, **variables):
    return subprocess.run(
        [sys.executable, "-m", "wakeline", *arguments],
        cwd=SERVER_DIRECTORY,
        env=variables,
        capture_output=True,
        text=True,
        timeout=60,
    )


def test_help_needs_no_settings():
    assert run_cli("--help").returncode == 0


def test_committed_openapi_document_is_current():
    expected = json.loads(run_cli("openapi").stdout)

    assert json.loads((SERVER_DIRECTORY / "openapi.json").read_text()) == expected


def test_api_names_a_missing_setting():
    result = run_cli("api", DATABASE_URL="mysql://", REDIS_URL="redis://")

    assert (result.returncode, result.stderr) == (2, "Invalid setting JWT_SECRET: Field required\n")


@pytest.mark.parametrize("secret", ["3f9a1c7e5b20d846", "a" * 64, "change-me-" + "0123456789" * 3])
def test_short_or_placeholder_secret_is_rejected(secret):
    with pytest.raises(ValidationError, match="random characters"):
        ApiSettings(jwt_secret=secret)
