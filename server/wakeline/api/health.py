"""The health check for load balancers and monitoring."""

from datetime import UTC, datetime

from fastapi import APIRouter, Request
from pydantic import Field

from wakeline.api.rate_limits import RateLimit, get_client_network
from wakeline.database import open_session
from wakeline.schemas import ApiModel
from wakeline.ships.service import get_newest_fix_time

HEALTH_LIMIT = RateLimit("health", "1200/minute")

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    feed_age_seconds: int | None = Field(
        description="The age of the newest stored AIS position, or null if there is none"
    )


@router.get("")
def get_health(request: Request) -> Health:
    """Respond with 200 if MySQL and Redis answer, and with 503 otherwise."""
    # The limit is kept in Redis, so this is also the Redis check.
    HEALTH_LIMIT.enforce(get_client_network(request))
    with open_session() as session:
        fix_time = get_newest_fix_time(session)
    if fix_time is None:
        return Health(feed_age_seconds=None)
    return Health(feed_age_seconds=max(0, int((datetime.now(UTC) - fix_time).total_seconds())))
