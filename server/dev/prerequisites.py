"""Checks that MySQL and Redis are running, and says what to do when they are not."""

import os
import sys

from redis import Redis, RedisError
from sqlalchemy import Engine, make_url, text
from sqlalchemy.exc import OperationalError

from dev.environment import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from wakeline.database import create_database_engine

DEFAULT_DATABASE_NAME = "wakeline"


def set_default_addresses() -> None:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(database=url.database or DEFAULT_DATABASE_NAME)
    os.environ["DATABASE_URL"] = url.render_as_string(hide_password=False)
    os.environ["REDIS_URL"] = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def create_server_engine() -> Engine:
    url = make_url(os.environ["DATABASE_URL"]).set(database="")
    return create_database_engine(url.render_as_string(hide_password=False))


def check_services() -> None:
    try:
        create_server_engine().connect().close()
    except OperationalError as error:
        sys.exit(
            f"Cannot connect to MySQL: {error.orig}\n"
            "Start MySQL, or set DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/wakeline."
        )
    try:
        Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(
            f"Cannot connect to Redis: {error}\nStart Redis, or set REDIS_URL=redis://HOST:PORT."
        )


def create_missing_database() -> None:
    engine = create_server_engine()
    name = str(make_url(os.environ["DATABASE_URL"]).database)
    with engine.connect() as connection:
        quoted_name = engine.dialect.identifier_preparer.quote_identifier(name)
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS {quoted_name}"))
