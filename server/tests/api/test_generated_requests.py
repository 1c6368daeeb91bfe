"""Schemathesis sends valid and invalid requests to every operation of a real API process."""

from datetime import UTC, datetime

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error, response_schema_conformance
from sqlalchemy import update

from dev.environment import create_temporary_environment, delete_redis_keys
from dev.processes import SERVER_DIRECTORY, run_http_server
from wakeline.catalog.ships import load_ship_catalog
from wakeline.database import open_session
from wakeline.ships.models import ShipRow
from wakeline.ships.service import upsert_ships

SHIP = load_ship_catalog()[0]
KNOWN_IDS = {"shipId": SHIP.imo, "portId": "USJNU"}

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schema.config.generation.update(max_examples=20, deterministic=True)
seeded_settings = settings(deadline=None, suppress_health_check=list(HealthCheck))


def add_docked_ship():
    fix = {"updated_at": datetime.now(UTC), "lat": 58.3, "lon": -134.41, "speed_kn": 0}
    with open_session() as session, session.begin():
        upsert_ships(session, [SHIP])
        session.execute(update(ShipRow).values(**fix, status="docked", port_id="USJNU"))


@pytest.fixture(scope="module")
def base_url(tmp_path_factory):
    with create_temporary_environment(), run_http_server("dev.upstreams") as upstream_url:
        add_docked_ship()
        with run_http_server(
            "wakeline",
            "api",
            ACCOUNT_REQUESTS_PER_MINUTE="1000000",
            PHOTO_DIRECTORY=str(tmp_path_factory.mktemp("photos")),
            WEATHER_FORECAST_URL=upstream_url,
            WEATHER_MARINE_URL=upstream_url,
        ) as url:
            yield url


@pytest.fixture
def headers(base_url):
    delete_redis_keys()
    token = httpx.post(f"{base_url}/accounts", trust_env=False).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def send_and_validate(case, base_url, headers):
    checks = [not_a_server_error, response_schema_conformance]
    case.call_and_validate(base_url=base_url, headers=headers, checks=checks)


@schema.parametrize()
@seeded_settings
def test_generated_request_gives_no_server_error(case, base_url, headers):
    send_and_validate(case, base_url, headers)


@schema.include(path_regex=r"\{(shipId|portId)\}").parametrize()
@seeded_settings
def test_generated_request_for_a_known_id_gives_no_server_error(case, base_url, headers):
    case.path_parameters = KNOWN_IDS

    send_and_validate(case, base_url, headers)
