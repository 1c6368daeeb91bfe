"""Completion of the AIS ETA, which is in UTC and has no year."""

from datetime import UTC, datetime

MAX_OVERDUE_S = 24 * 3600
MAX_AHEAD_S = 90 * 24 * 3600


def resolve_eta(month: int, day: int, hour: int, minute: int, received_at: int) -> int | None:
    """Return the ETA in Unix seconds, or None if it is unset, invalid or from a past voyage."""
    received_year = datetime.fromtimestamp(received_at, UTC).year
    for year in (received_year, received_year + 1, received_year - 1):
        try:
            eta = int(datetime(year, month, day, hour, minute, tzinfo=UTC).timestamp())
        except ValueError:
            continue
        if -MAX_OVERDUE_S <= eta - received_at <= MAX_AHEAD_S:
            return eta
    return None
