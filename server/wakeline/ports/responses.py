"""Responses of the port routes, with the short-lived caches of one API process."""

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

PORTS_CACHE_SECONDS = 5
CALLS_CACHE_SECONDS = 2
CALLS_CACHE_SIZE = 1024


class PortResponses:
    """Concurrent requests for an expired entry share one load."""

    def __init__(self) -> None:
        self.get_ports_json = alru_cache(ttl=PORTS_CACHE_SECONDS)(_get_ports_json)
        self.get_calls_json = alru_cache(CALLS_CACHE_SIZE, ttl=CALLS_CACHE_SECONDS)(_get_calls_json)


def load_webcams(port_id: str) -> list[Webcam]:
    with open_session() as session:
        _load_directory_with_port(session, port_id)
        return load_port_webcams(session, port_id)


async def _get_ports_json() -> PreparedJson:
    return await run_in_threadpool(_load_ports_json)


async def _get_calls_json(port_id: str) -> PreparedJson:
    return await run_in_threadpool(_load_calls_json, port_id)


def _load_ports_json() -> PreparedJson:
    with open_session() as session:
        return _serialize_directory(load_port_directory(session))


@lru_cache(maxsize=1)
def _serialize_directory(directory: PortDirectory) -> PreparedJson:
    return PreparedJson(TypeAdapter(list[Port]).dump_json([*map(build_port, directory.ports)]))


def _load_calls_json(port_id: str) -> PreparedJson:
    with open_session() as session:
        directory = _load_directory_with_port(session, port_id)
        calls = load_port_calls(session, directory, port_id, datetime.now(UTC))
    return PreparedJson(calls.model_dump_json().encode())


def _load_directory_with_port(session: Session, port_id: str) -> PortDirectory:
    directory = load_port_directory(session)
    if port_id not in directory.ports_by_id:
        raise HTTPException(404, "Port not found")
    return directory
