"""A throwaway database and Redis prefix, for tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from unittest import mock

from sqlalchemy import make_url, text

from wakeline.api.rate_limits import get_rate_limiter
from wakeline.database import create_database_engine, get_engine
from wakeline.migrate import upgrade_database
from wakeline.redis_client import build_redis_key, get_redis
from wakeline.settings import get_settings

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379"


def reset_cached_settings() -> None:
    """Discard the settings and the clients built from them, after the environment changed."""
    if get_engine.cache_info().currsize:
        get_engine().dispose()
    for cached_function in (get_settings, get_engine, get_redis, get_rate_limiter):
        cached_function.cache_clear()


def delete_redis_keys() -> None:
    """Delete the keys under REDIS_KEY_PREFIX."""
    keys = list(get_redis().scan_iter(build_redis_key("*"), count=10_000))
    if keys:
        get_redis().delete(*keys)


@contextmanager
def create_temporary_environment() -> Iterator[None]:
    """Point `os.environ` at a new, migrated database and a new Redis prefix, then drop both.

    DATABASE_URL and REDIS_URL select only the servers; no existing data is read or changed.
    """
    name = f"wakeline_test_{secrets.token_hex(6)}"
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database="")
    server = create_database_engine(server_url.render_as_string(hide_password=False))
    variables = {
        "DATABASE_URL": server_url.set(database=name).render_as_string(hide_password=False),
        "REDIS_URL": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "REDIS_KEY_PREFIX": f"{name}:",
        "JWT_SECRET": secrets.token_hex(32),
    }
    with server.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    with mock.patch.dict(os.environ, variables):
        try:
            reset_cached_settings()
            upgrade_database()
            yield
        finally:
            reset_cached_settings()
            with server.connect() as connection:
                connection.execute(text(f"DROP DATABASE {name}"))
            server.dispose()
            delete_redis_keys()
            reset_cached_settings()
