"""`GET /ports`, and a port's calls and webcams."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import APIRouter, FastAPI, Path, Request, Response

from wakeline.ports.models import MAX_PORT_ID_LENGTH
from wakeline.ports.responses import PortResponses
from wakeline.ports.schemas import Port
from wakeline.schedules.schemas import PortCalls
from wakeline.webcams.schemas import Webcam

PortId = Annotated[str, Path(alias="portId", max_length=MAX_PORT_ID_LENGTH)]


@asynccontextmanager
async def provide_port_responses(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    yield {"port_responses": PortResponses()}


router = APIRouter(prefix="/ports", lifespan=provide_port_responses)


@router.get("", response_model=list[Port])
async def list_ports(request: Request) -> Response:
    """The whole directory."""
    responses: PortResponses = request.state.port_responses
    return (await responses.get_ports_json()).build_response(request)


@router.get("/{portId}/calls", response_model=PortCalls)
async def get_port_calls(request: Request, port_id: PortId) -> Response:
    """The ships in the port, its expected calls and its recent ones."""
    responses: PortResponses = request.state.port_responses
    return (await responses.get_calls_json(port_id)).build_response(request)


@router.get("/{portId}/webcams", response_model=list[Webcam])
async def list_port_webcams(request: Request, port_id: PortId) -> Response:
    """The port's webcams."""
    responses: PortResponses = request.state.port_responses
    return (await responses.get_webcams_json(port_id)).build_response(request)
