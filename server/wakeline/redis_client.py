"""Redis clients and key names."""

from functools import cache

import redis
import redis.asyncio

from wakeline.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2


def build_redis_key(name: str) -> str:
    """Prefix a key or channel name, so that deployments can share one Redis server."""
    return get_settings().redis_key_prefix + name


@cache
def get_redis() -> redis.Redis:
    return redis.Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def create_async_redis() -> redis.asyncio.Redis:
    """Return a client for an `async with` block. It is bound to the running event loop."""
    return redis.asyncio.Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
