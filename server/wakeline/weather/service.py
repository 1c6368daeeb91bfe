"""Weather by grid cell: the stored reading while it is fresh, else one shared upstream request."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import httpx
from redis.asyncio import Redis
from redis.exceptions import RedisError

from wakeline.redis_client import build_redis_key, create_async_redis
from wakeline.weather import storage
from wakeline.weather.grid import GridCell
from wakeline.weather.open_meteo import (
    UPSTREAM_TIMEOUT_SECONDS,
    UpstreamError,
    UpstreamQuotaError,
    fetch_weather,
)
from wakeline.weather.schemas import Weather

logger = logging.getLogger(__name__)

MAX_FRESH_AGE = timedelta(minutes=30)
LOCK_TIMEOUT_SECONDS = UPSTREAM_TIMEOUT_SECONDS + 1
CELL_BACKOFF_SECONDS = 10
QUOTA_BACKOFF_SECONDS = 60


class WeatherService:
    def __init__(self, http_client: httpx.AsyncClient, redis: Redis) -> None:
        self._http_client = http_client
        self._redis = redis

    async def get_weather(self, cell: GridCell) -> Weather | None:
        """Return a fresh reading, else the last one marked as stale, else None."""
        now = datetime.now(UTC)
        stored = await asyncio.to_thread(storage.load_weather, cell)
        if stored:
            await asyncio.to_thread(storage.record_request, cell, now)
            if stored.fetched_at > now - MAX_FRESH_AGE:
                return stored.weather
        weather = await self.refresh_weather(cell, fetched_before=now - MAX_FRESH_AGE)
        if weather is None and stored:
            return stored.weather.model_copy(update={"is_stale": True})
        return weather

    async def refresh_weather(self, cell: GridCell, fetched_before: datetime) -> Weather | None:
        """Fetch and store `cell`, unless another process just has. Return None on failure."""
        lock = self._redis.lock(
            _build_cell_key("lock", cell),
            timeout=LOCK_TIMEOUT_SECONDS,
            blocking_timeout=LOCK_TIMEOUT_SECONDS,
            raise_on_release_error=False,
        )
        try:
            async with lock:
                stored = await asyncio.to_thread(storage.load_weather, cell)
                if stored and stored.fetched_at >= fetched_before:
                    return stored.weather
                return await self._fetch_with_backoff(cell)
        except RedisError as error:
            logger.warning("Weather refresh failed: %s", type(error).__name__)
            return None

    async def _fetch_with_backoff(self, cell: GridCell) -> Weather | None:
        quota_backoff_key = build_redis_key("weather:backoff")
        cell_backoff_key = _build_cell_key("backoff", cell)
        if await self._redis.exists(quota_backoff_key, cell_backoff_key):
            return None
        try:
            weather = await fetch_weather(self._http_client, cell)
        except UpstreamError as error:
            logger.warning("Weather refresh failed: %s", error)
            if isinstance(error, UpstreamQuotaError):
                await self._redis.set(quota_backoff_key, 1, ex=QUOTA_BACKOFF_SECONDS)
            else:
                await self._redis.set(cell_backoff_key, 1, ex=CELL_BACKOFF_SECONDS)
            return None
        await asyncio.to_thread(storage.save_weather, cell, weather, datetime.now(UTC))
        return weather


def _build_cell_key(name: str, cell: GridCell) -> str:
    return build_redis_key(f"weather:{name}:{cell.lat_index}:{cell.lon_index}")


@asynccontextmanager
async def open_weather_service() -> AsyncIterator[WeatherService]:
    async with httpx.AsyncClient() as http_client, create_async_redis() as redis:
        yield WeatherService(http_client, redis)
