import zlib
from collections import Counter
from datetime import UTC, datetime

from fastapi import APIRouter, Request
from sqlalchemy.dialects.mysql import insert

from wakeline.analytics.models import UsageCount
from wakeline.analytics.schemas import UsageEventBatch
from wakeline.api.rate_limits import RateLimit, get_client_network
from wakeline.database import open_session

BATCH_LIMIT = RateLimit("usage-events", "600/minute")
# The limit is keyed by a bucket of many addresses, so that not even Redis holds an address.
ADDRESS_BUCKET_COUNT = 4096

router = APIRouter(prefix="/usage-events", tags=["analytics"])


@router.post("", status_code=204)
def record_usage_events(request: Request, batch: UsageEventBatch) -> None:
    """Add anonymous events to today's counts."""
    BATCH_LIMIT.enforce(
        str(zlib.crc32(get_client_network(request).encode()) % ADDRESS_BUCKET_COUNT)
    )
    today = datetime.now(UTC).date()
    # Sorted, so that concurrent batches lock their rows in the same order.
    counts = sorted(Counter(batch.names).items())
    statement = insert(UsageCount).values(
        [{"day": today, "name": name, "event_count": count} for name, count in counts]
    )
    with open_session() as session, session.begin():
        session.execute(
            statement.on_duplicate_key_update(
                event_count=UsageCount.event_count + statement.inserted.event_count
            )
        )
