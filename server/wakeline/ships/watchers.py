"""Which WebSocket client watches which ship."""

import asyncio
from collections.abc import Iterable


class Watcher:
    """Holds ids and not messages, so a client that stops reading accumulates nothing."""

    def __init__(self) -> None:
        self.ship_ids: list[str] = []
        self._changed_ids: dict[str, None] = {}
        self._has_changes = asyncio.Event()

    def mark_changed(self, ship_id: str) -> None:
        self._changed_ids[ship_id] = None
        self._has_changes.set()

    def set_ship_ids(self, ship_ids: Iterable[str]) -> None:
        self.ship_ids = list(dict.fromkeys(ship_ids))
        self._changed_ids.clear()
        for ship_id in self.ship_ids:
            self.mark_changed(ship_id)

    async def wait_for_changes(self) -> list[str]:
        await self._has_changes.wait()
        self._has_changes.clear()
        changed_ids = list(self._changed_ids)
        self._changed_ids.clear()
        return changed_ids


class WatcherRegistry:
    def __init__(self) -> None:
        self._watchers_by_ship_id: dict[str, set[Watcher]] = {}

    def subscribe_watcher(self, watcher: Watcher, ship_ids: Iterable[str]) -> None:
        """Replace the watcher's ships. It is sent the current state of each."""
        for ship_id in watcher.ship_ids:
            self._watchers_by_ship_id[ship_id].remove(watcher)
        watcher.set_ship_ids(ship_ids)
        for ship_id in watcher.ship_ids:
            self._watchers_by_ship_id.setdefault(ship_id, set()).add(watcher)

    def notify_watchers(self, changed_ids: Iterable[str]) -> None:
        for ship_id in changed_ids:
            for watcher in self._watchers_by_ship_id.get(ship_id, ()):
                watcher.mark_changed(ship_id)
