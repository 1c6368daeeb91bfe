"""Periodic refresh of the weather that users are looking at."""

import asyncio
from datetime import UTC, datetime, timedelta

from wakeline.weather import storage
from wakeline.weather.service import MAX_FRESH_AGE, open_weather_service
from wakeline.worker import WEATHER_REFRESH_INTERVAL, celery_app

RECENT_REQUEST_AGE = timedelta(minutes=30)
RETENTION = timedelta(days=2)
MAX_CELLS_PER_RUN = 200


@celery_app.task
def refresh_weather() -> None:
    """Renew the recently requested cells that would expire before the next run."""
    now = datetime.now(UTC)
    storage.delete_readings(requested_before=now - RETENTION)
    asyncio.run(_refresh_cells(now))


async def _refresh_cells(now: datetime) -> None:
    fetched_before = now - MAX_FRESH_AGE + WEATHER_REFRESH_INTERVAL
    cells = storage.list_cells_to_refresh(
        now - RECENT_REQUEST_AGE, fetched_before, MAX_CELLS_PER_RUN
    )
    async with open_weather_service() as service:
        for cell in cells:
            await service.refresh_weather(cell, fetched_before)
            # A slow upstream must not make runs overlap.
            if datetime.now(UTC) - now > WEATHER_REFRESH_INTERVAL / 2:
                return
