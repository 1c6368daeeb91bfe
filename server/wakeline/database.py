"""The MySQL engine, sessions and the declarative base."""

from datetime import UTC, datetime
from functools import cache
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    Dialect,
    Double,
    Engine,
    MetaData,
    TypeDecorator,
    Uuid,
    create_engine,
    make_url,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Session

from wakeline.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 60


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with microseconds. The driver drops UTC offsets."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"datetime {value.isoformat()} has no time zone")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        datetime: UtcDateTime,
        float: Double,
        # CHAR(32) on both MySQL and MariaDB.
        UUID: Uuid(native_uuid=False),
    }


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": QUERY_TIMEOUT_SECONDS,
            "write_timeout": QUERY_TIMEOUT_SECONDS,
        },
        hide_parameters=True,
        # No gap locks, and a read after `FOR UPDATE` sees the latest committed rows.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        pool_size=pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_database_engine(settings.database_url, settings.database_pool_size)


def open_session() -> Session:
    """Return a session for a `with` block. The caller commits.

    Call it inside the handler. As a `Depends` generator, a session holds its connection while
    it waits for a thread, which deadlocks the thread pool under load.
    """
    return Session(get_engine(), expire_on_commit=False)
