"""Responses of the port routes, with the short-lived caches of one API process."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from functools import lru_cache

from async_lru import alru_cache
from fastapi import HTTPException
from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from wakeline.api.prepared_json import PreparedJson
from wakeline.database import open_session
from wakeline.ports.schemas import Port, build_port
from wakeline.ports.service import PortDirectory, load_port_directory
from wakeline.schedules.service import load_port_calls
from wakeline.webcams.schemas import Webcam
from wakeline.webcams.service import load_port_webcams

DIRECTORY_CACHE_SECONDS = 5
CALLS_CACHE_SECONDS = 2
CACHE_SIZE = 1024
PORT_LIST = TypeAdapter(list[Port])
WEBCAM_LIST = TypeAdapter(list[Webcam])


class PortResponses:
    def __init__(self) -> None:
        self.get_ports_json = _cache_loader(_load_ports_json, DIRECTORY_CACHE_SECONDS)
        self.get_calls_json = _cache_loader(_load_calls_json, CALLS_CACHE_SECONDS)
        self.get_webcams_json = _cache_loader(_load_webcams_json, DIRECTORY_CACHE_SECONDS)


def _cache_loader(
    load_json: Callable[..., PreparedJson], ttl_seconds: float
) -> Callable[..., Awaitable[PreparedJson]]:
    """Cache a blocking loader. Concurrent requests for an expired entry share one call."""

    @alru_cache(CACHE_SIZE, ttl=ttl_seconds)
    async def get_json(*arguments: str) -> PreparedJson:
        return await run_in_threadpool(load_json, *arguments)

    return get_json


def _load_ports_json() -> PreparedJson:
    with open_session() as session:
        return _serialize_directory(load_port_directory(session))


@lru_cache(maxsize=1)
def _serialize_directory(directory: PortDirectory) -> PreparedJson:
    return PreparedJson(PORT_LIST.dump_json([*map(build_port, directory.ports)]))


def _load_calls_json(port_id: str) -> PreparedJson:
    with open_session() as session:
        directory = _load_directory_with_port(session, port_id)
        calls = load_port_calls(session, directory, port_id, datetime.now(UTC))
    return PreparedJson(calls.model_dump_json().encode())


def _load_webcams_json(port_id: str) -> PreparedJson:
    with open_session() as session:
        _load_directory_with_port(session, port_id)
        return PreparedJson(WEBCAM_LIST.dump_json(load_port_webcams(session, port_id)))


def _load_directory_with_port(session: Session, port_id: str) -> PortDirectory:
    directory = load_port_directory(session)
    if port_id not in directory.ports_by_id:
        raise HTTPException(404, "Port not found")
    return directory
