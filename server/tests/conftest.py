"""Fixtures on real MySQL and Redis servers. Each run has its own database and key prefix."""

from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.environment import create_temporary_environment, delete_redis_keys, reset_cached_settings
from wakeline.api.app import create_app
from wakeline.database import Base, get_engine, open_session


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment():
        yield


@pytest.fixture
def database(environment):
    """Empty tables and an empty Redis prefix."""
    with get_engine().begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(text(f"DELETE FROM `{table.name}`"))
    delete_redis_keys()


@pytest.fixture
def session(database):
    with open_session() as session:
        yield session


@pytest.fixture
def override_settings(database):
    """A function that sets environment variables for one test: `override_settings(NAME="1")`."""
    with pytest.MonkeyPatch.context() as patch:

        def set_variables(**variables):
            for name, value in variables.items():
                patch.setenv(name, str(value))
            reset_cached_settings()

        yield set_variables
    reset_cached_settings()


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture
def anonymous_client(app, database):
    """A client without a token. The application's lifespan restarts for each test."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def credentials(anonymous_client):
    return anonymous_client.post("/accounts").json()


@pytest.fixture
def account_id(credentials):
    return UUID(credentials["userId"])


@pytest.fixture
def token(credentials):
    return credentials["token"]


@pytest.fixture
def client(anonymous_client, token):
    """The same client, authenticated as `account_id`."""
    anonymous_client.headers["Authorization"] = f"Bearer {token}"
    return anonymous_client


@pytest.fixture
def other_account_headers(anonymous_client):
    """Headers that authenticate one request as a second account."""
    token = anonymous_client.post("/accounts").json()["token"]
    return {"Authorization": f"Bearer {token}"}
