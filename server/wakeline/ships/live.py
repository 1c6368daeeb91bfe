"""The WebSocket that pushes the ships a client is watching."""

import asyncio
from contextlib import suppress

from fastapi import HTTPException, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from wakeline.api.authentication import get_token_authority
from wakeline.api.errors import UNAVAILABLE_ERRORS
from wakeline.ships.fleet import Fleet
from wakeline.ships.refresh import get_fleet
from wakeline.ships.schemas import MAX_WATCHED_SHIPS, WatchRequest
from wakeline.ships.watchers import Watcher, WatcherRegistry

FIRST_MESSAGE_TIMEOUT_S = 10
INVALID_REQUEST_REASON = f"Expected {{token, shipIds}} with at most {MAX_WATCHED_SHIPS} ids"


async def watch_ships(websocket: WebSocket) -> None:
    """Receive `WatchRequest` messages, and send one `Ship` for each change."""
    await websocket.accept()
    registry: WatcherRegistry = websocket.state.ship_watchers
    watcher = Watcher()
    sender = asyncio.create_task(send_changes(websocket, websocket.state.fleet, watcher))
    try:
        close_frame = await _receive_requests(websocket, registry, watcher)
    finally:
        sender.cancel()
        registry.subscribe_watcher(watcher, [])
    if close_frame:
        with suppress(WebSocketDisconnect):
            await websocket.close(*close_frame)


async def _receive_requests(
    websocket: WebSocket, registry: WatcherRegistry, watcher: Watcher
) -> tuple[int, str] | None:
    """Return the close code and reason, or None once the client has disconnected."""
    try:
        message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_S)
        while message["type"] == "websocket.receive":
            request = WatchRequest.model_validate_json(message.get("text") or "")
            account_id = await get_token_authority(websocket).verify_token(request.token)
            websocket.state.account_rate_limit.enforce(account_id)
            entries = get_fleet(websocket).entries
            known_ids = [ship_id for ship_id in request.ship_ids if ship_id in entries]
            registry.subscribe_watcher(watcher, known_ids)
            message = await websocket.receive()
    except (ValidationError, TimeoutError):
        return status.WS_1008_POLICY_VIOLATION, INVALID_REQUEST_REASON
    except HTTPException as error:
        is_unauthorized = error.status_code == status.HTTP_401_UNAUTHORIZED
        code = (
            status.WS_1008_POLICY_VIOLATION if is_unauthorized else status.WS_1013_TRY_AGAIN_LATER
        )
        return code, error.detail
    except UNAVAILABLE_ERRORS:
        return status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable"
    return None


async def send_changes(websocket: WebSocket, fleet: Fleet, watcher: Watcher) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for ship_id in await watcher.wait_for_changes():
                if entry := fleet.entries.get(ship_id):
                    await websocket.send_text(entry.json.decode())
