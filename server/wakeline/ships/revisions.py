"""The fleet revision, by which API processes and phones ask for what has changed."""

import logging
import secrets
from collections.abc import Iterable
from datetime import UTC, datetime

from redis import RedisError
from sqlalchemy import inspect, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from wakeline.redis_client import build_redis_key, get_redis
from wakeline.ships.models import FleetRevisionRow, ShipRow
from wakeline.ships.rows import is_expired

logger = logging.getLogger(__name__)

FLEET_CHANNEL = "fleet-changes"
# The columns that are either part of `ShipPosition` or not part of `Ship`.
MOVEMENT_COLUMNS = frozenset(
    {"updated_at", "lat", "lon", "speed_kn", "heading_deg", "stop", "voyage_updated_at"}
)


def start_revision(session: Session) -> int:
    """Return the next revision. Other writers of the fleet wait until this transaction ends."""
    first_revision = insert(FleetRevisionRow).values(id=1, epoch=secrets.token_hex(4), revision=1)
    session.execute(first_revision.on_duplicate_key_update(revision=FleetRevisionRow.revision + 1))
    return session.scalars(select(FleetRevisionRow.revision)).one()


def stamp_changed_rows(rows: Iterable[ShipRow], revision: int) -> None:
    """Set `revision` on the rows that have changes. Call it before the session flushes them."""
    now = datetime.now(UTC)
    for row in rows:
        attributes = inspect(row).attrs
        changed_columns = {item.key for item in attributes if item.history.has_changes()}
        if not changed_columns:
            continue
        row.revision = revision
        # Phones hold the status `unknown` for an expired ship, which a position would not replace.
        was_expired = any(is_expired(time, now) for time in attributes.updated_at.history.deleted)
        if was_expired or not changed_columns <= MOVEMENT_COLUMNS:
            row.details_revision = revision


def announce_revision() -> None:
    """Wake the API processes. They also poll MySQL, so a lost message only delays them."""
    try:
        get_redis().publish(build_redis_key(FLEET_CHANNEL), "")
    except RedisError as error:
        logger.debug("Publishing to %s failed: %s", FLEET_CHANNEL, type(error).__name__)
