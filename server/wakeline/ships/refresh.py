"""Keeps an API process's fleet current. MySQL has the data; Redis only says when to read it."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime
from typing import Any

from fastapi import FastAPI, HTTPException
from redis import RedisError
from sqlalchemy import select
from starlette.requests import HTTPConnection

from wakeline.database import open_session
from wakeline.redis_client import build_redis_key, create_async_redis
from wakeline.ships.fleet import Fleet, FleetUpdate
from wakeline.ships.models import FleetRevisionRow, ShipRow
from wakeline.ships.response_cache import ShipResponseCache
from wakeline.ships.revisions import FLEET_CHANNEL
from wakeline.ships.watchers import WatcherRegistry

logger = logging.getLogger(__name__)

POLL_INTERVAL_S = 1.0


def load_fleet_update(known_epoch: str, known_revision: int) -> FleetUpdate:
    with open_session() as session:
        # The revision is read first: the rows may be newer than it, but never older.
        current = session.scalar(select(FleetRevisionRow))
        epoch, revision = (current.epoch, current.revision) if current else ("", 0)
        if not current or epoch != known_epoch or revision < known_revision:
            return FleetUpdate(epoch, revision, session.scalars(select(ShipRow)).all(), True)
        query = select(ShipRow).where(ShipRow.revision > known_revision)
        rows = session.scalars(query).all() if revision > known_revision else []
        return FleetUpdate(epoch, revision, rows, False)


class FleetRefresher:
    def __init__(self, fleet: Fleet, watchers: WatcherRegistry) -> None:
        self._fleet = fleet
        self._watchers = watchers
        self._lock = asyncio.Lock()
        self._announcement = asyncio.Event()
        self._is_failing = False

    async def refresh_fleet(self) -> None:
        """Read the changes from MySQL. While it is unavailable, the fleet stays as it is."""
        fleet = self._fleet
        async with self._lock:
            try:
                update = await asyncio.to_thread(load_fleet_update, fleet.epoch, fleet.revision)
            except Exception as error:
                # Any error that escaped here would end the polling task and freeze the map.
                if not self._is_failing:
                    logger.warning("Reading the fleet failed: %s", type(error).__name__)
                self._is_failing = True
                return
            self._is_failing = False
            self._watchers.notify_watchers(fleet.apply_update(update, datetime.now(UTC)))

    async def poll_database(self) -> None:
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._announcement.wait(), POLL_INTERVAL_S)
            self._announcement.clear()
            await self.refresh_fleet()

    async def receive_announcements(self) -> None:
        while True:
            try:
                async with create_async_redis() as client, client.pubsub() as subscription:
                    await subscription.subscribe(build_redis_key(FLEET_CHANNEL))
                    while True:
                        if await subscription.get_message(timeout=POLL_INTERVAL_S):
                            self._announcement.set()
            except (RedisError, OSError):
                await asyncio.sleep(POLL_INTERVAL_S)


@asynccontextmanager
async def provide_fleet(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    fleet, watchers = Fleet(), WatcherRegistry()
    refresher = FleetRefresher(fleet, watchers)
    await refresher.refresh_fleet()
    tasks = [
        asyncio.create_task(refresher.poll_database()),
        asyncio.create_task(refresher.receive_announcements()),
    ]
    try:
        yield {
            "fleet": fleet,
            "fleet_refresher": refresher,
            "ship_watchers": watchers,
            "ship_response_cache": ShipResponseCache(),
        }
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


def get_fleet(connection: HTTPConnection) -> Fleet:
    """Return this process's fleet, or raise 503 until it has been read once."""
    fleet: Fleet = connection.scope["state"]["fleet"]
    if not fleet.is_loaded:
        raise HTTPException(503, "The fleet is not loaded yet", {"Retry-After": "1"})
    return fleet
