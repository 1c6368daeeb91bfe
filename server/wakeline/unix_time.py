"""Conversion between aware datetimes and Unix seconds."""

from datetime import UTC, datetime


def convert_to_datetime(unix_seconds: int) -> datetime:
    return datetime.fromtimestamp(unix_seconds, UTC)


def convert_to_unix_seconds(instant: datetime) -> int:
    return int(instant.timestamp())
