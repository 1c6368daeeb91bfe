"""Rate limits: shared ones in Redis, and a per-process one for every authenticated request."""

import ipaddress
import math
from collections import Counter
from functools import cache
from time import monotonic, time
from uuid import UUID

import limits
from fastapi import HTTPException, Request
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from wakeline.redis_client import build_redis_key, get_redis
from wakeline.settings import get_settings

WINDOW_SECONDS = 60
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitError(HTTPException):
    def __init__(self, limit: str, retry_after_seconds: float) -> None:
        retry_after = str(max(1, math.ceil(retry_after_seconds)))
        super().__init__(429, f"Rate limit of {limit} exceeded", {"Retry-After": retry_after})


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=build_redis_key("rate-limits"),
    )
    return FixedWindowRateLimiter(storage)


class RateLimit:
    """A limit shared by all API processes. Its methods block on Redis: use a `def` handler."""

    def __init__(self, name: str, rate: str) -> None:
        self.name = name
        self.rate = limits.parse(rate)

    def enforce(self, key: str | UUID) -> None:
        """Count one use by `key`, and raise `RateLimitError` if it exceeds the limit."""
        if not get_rate_limiter().hit(self.rate, self.name, str(key)):
            window = get_rate_limiter().get_window_stats(self.rate, self.name, str(key))
            raise RateLimitError(str(self.rate), window.reset_time - time())


class AccountRateLimit:
    """A per-process limit on each account's requests, cheap enough to run on every request."""

    def __init__(self, requests_per_minute: int) -> None:
        self._requests_per_minute = requests_per_minute
        self._request_counts: Counter[UUID] = Counter()
        self._window_end = 0.0

    def enforce(self, account_id: UUID) -> None:
        now = monotonic()
        if now >= self._window_end:
            self._request_counts.clear()
            self._window_end = now + WINDOW_SECONDS
        self._request_counts[account_id] += 1
        if self._request_counts[account_id] > self._requests_per_minute:
            limit = f"{self._requests_per_minute} per 1 minute"
            raise RateLimitError(limit, self._window_end - now)


def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, all of which one client can use."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
