"""`GET /weather`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

from async_lru import alru_cache
from fastapi import APIRouter, FastAPI, HTTPException, Query, Request, Response

from wakeline.api.prepared_json import PreparedJson
from wakeline.weather.grid import GridCell, find_grid_cell
from wakeline.weather.schemas import Weather
from wakeline.weather.service import open_weather_service

RESPONSE_CACHE_SECONDS = 30
RESPONSE_CACHE_SIZE = 4096


@asynccontextmanager
async def provide_weather(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    async with open_weather_service() as service:
        # Concurrent callers share one call of this function. Errors are not cached.
        @alru_cache(maxsize=RESPONSE_CACHE_SIZE, ttl=RESPONSE_CACHE_SECONDS)
        async def get_weather_json(cell: GridCell) -> PreparedJson:
            weather = await service.get_weather(cell)
            if weather is None:
                raise HTTPException(503, "The weather service is unavailable")
            return PreparedJson(weather.model_dump_json().encode())

        yield {"get_weather_json": get_weather_json}


router = APIRouter(prefix="/weather", lifespan=provide_weather)


@router.get("", response_model=Weather)
async def get_weather(
    request: Request,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
) -> Response:
    """The current weather in the grid cell of a point; 503 when there is no reading at all."""
    body: PreparedJson = await request.state.get_weather_json(find_grid_cell(lat, lon))
    return body.build_response(request)
