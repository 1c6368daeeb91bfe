"""An API process's cache of the responses about one ship that need a query."""

from collections.abc import Callable, Hashable

from async_lru import alru_cache
from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from pydantic_core import to_json

from wakeline.api.prepared_json import PreparedJson

MAX_ENTRY_COUNT = 1024
# Bounds the delay of what changes no revision: a port import, or the track of an old log.
LIFETIME_S = 30

Loader = Callable[..., object]


class ShipResponseCache:
    """The key includes a ship's `revision`. Concurrent requests for one key share a query."""

    def __init__(self) -> None:
        self._get_json = alru_cache(MAX_ENTRY_COUNT, ttl=LIFETIME_S)(_load_json)

    async def get_json(self, revision: int, load: Loader, *arguments: Hashable) -> PreparedJson:
        """Return `load(*arguments)` as JSON. On a miss, `load` runs on a thread."""
        return await self._get_json(revision, load, *arguments)

    def has_json(self, revision: int, load: Loader, *arguments: Hashable) -> bool:
        return self._get_json.cache_contains(revision, load, *arguments)


def get_response_cache(request: Request) -> ShipResponseCache:
    cache: ShipResponseCache = request.scope["state"]["ship_response_cache"]
    return cache


async def _load_json(revision: int, load: Loader, *arguments: Hashable) -> PreparedJson:
    return await run_in_threadpool(lambda: PreparedJson(to_json(load(*arguments))))
