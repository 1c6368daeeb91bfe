"""The client of an upstream that speaks the Open-Meteo API."""

import asyncio
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Generic, TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from wakeline.settings import get_settings
from wakeline.weather.grid import GridCell
from wakeline.weather.schemas import Weather

# Below the app's 8 s, so that it still receives the last reading.
UPSTREAM_TIMEOUT_SECONDS = 5.0


class UpstreamError(Exception):
    """No reading could be fetched. The message holds no URL, because that has the API key."""


class UpstreamQuotaError(UpstreamError):
    """The upstream answered 429."""


class _Forecast(BaseModel):
    # Without a `timezone` parameter, times are UTC and carry no offset.
    time: datetime
    temperature_2m: float = Field(ge=-100, le=70)
    wind_speed_10m: float = Field(ge=0, le=300)
    wind_direction_10m: float = Field(ge=0, le=360)


class _Marine(BaseModel):
    wave_height: float | None = Field(ge=0, le=50)


Current = TypeVar("Current", _Forecast, _Marine)


class _Reply(BaseModel, Generic[Current]):
    current: Current


async def fetch_weather(client: httpx.AsyncClient, cell: GridCell) -> Weather:
    """Return the current weather at the centre of `cell`. Raises `UpstreamError`."""
    base_url = get_settings().weather_forecast_url
    if base_url is None:
        raise UpstreamError("WEATHER_FORECAST_URL is not set")
    forecast, wave_m = await asyncio.gather(
        _fetch_current(
            client,
            f"{base_url.rstrip('/')}/v1/forecast",
            cell,
            _Reply[_Forecast],
            current="temperature_2m,wind_speed_10m,wind_direction_10m",
            wind_speed_unit="kn",
            cell_selection="sea",
        ),
        _fetch_wave_height(client, cell),
    )
    return Weather(
        lat=cell.lat,
        lon=cell.lon,
        temp_c=forecast.temperature_2m,
        wind_kn=forecast.wind_speed_10m,
        wind_dir_deg=forecast.wind_direction_10m % 360,
        wave_m=wave_m,
        observed_at=forecast.time.replace(tzinfo=UTC),
    )


async def _fetch_wave_height(client: httpx.AsyncClient, cell: GridCell) -> float | None:
    """Return None on failure too: for inland points the reply is a null, a 400 or invalid JSON."""
    base_url = get_settings().weather_marine_url
    if base_url is None:
        return None
    url = f"{base_url.rstrip('/')}/v1/marine"
    try:
        marine = await _fetch_current(client, url, cell, _Reply[_Marine], current="wave_height")
    except UpstreamQuotaError:
        raise
    except UpstreamError:
        return None
    return marine.wave_height


async def _fetch_current(
    client: httpx.AsyncClient,
    url: str,
    cell: GridCell,
    reply_type: type[_Reply[Current]],
    **parameters: str,
) -> Current:
    query = {"latitude": str(cell.lat), "longitude": str(cell.lon), **parameters}
    if api_key := get_settings().weather_api_key:
        query["apikey"] = api_key.get_secret_value()
    try:
        async with asyncio.timeout(UPSTREAM_TIMEOUT_SECONDS):
            response = await client.get(url, params=query)
    except (httpx.HTTPError, TimeoutError) as error:
        raise UpstreamError(f"the request failed with {type(error).__name__}") from error

    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise UpstreamQuotaError("the upstream answered with status 429")
    if not response.is_success:
        raise UpstreamError(f"the upstream answered with status {response.status_code}")
    try:
        return reply_type.model_validate_json(response.content).current
    except ValidationError as error:
        raise UpstreamError("the upstream's reply is not a valid reading") from error
