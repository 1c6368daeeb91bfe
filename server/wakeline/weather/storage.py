"""Queries of weather readings. Each function is one transaction."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert

from wakeline.database import open_session
from wakeline.weather.grid import GridCell
from wakeline.weather.models import WeatherReading
from wakeline.weather.schemas import Weather

MEASUREMENT_FIELDS = ("temp_c", "wind_kn", "wind_dir_deg", "wave_m", "observed_at")


class StoredWeather(NamedTuple):
    weather: Weather
    fetched_at: datetime


def load_weather(cell: GridCell) -> StoredWeather | None:
    with open_session() as session:
        row = session.get(WeatherReading, tuple(cell))
    if row is None:
        return None
    measurements = {name: getattr(row, name) for name in MEASUREMENT_FIELDS}
    return StoredWeather(Weather(lat=cell.lat, lon=cell.lon, **measurements), row.fetched_at)


def save_weather(cell: GridCell, weather: Weather, now: datetime) -> None:
    values = {
        **weather.model_dump(include={*MEASUREMENT_FIELDS}, by_alias=False),
        "fetched_at": now,
    }
    statement = insert(WeatherReading).values(**cell._asdict(), **values, requested_at=now)
    with open_session() as session, session.begin():
        session.execute(statement.on_duplicate_key_update(values))


def record_request(cell: GridCell, now: datetime) -> None:
    with open_session() as session, session.begin():
        session.execute(update(WeatherReading).filter_by(**cell._asdict()).values(requested_at=now))


def list_cells_to_refresh(
    requested_after: datetime, fetched_before: datetime, max_count: int
) -> list[GridCell]:
    """Return the matching cells, the most recently requested first."""
    query = (
        select(WeatherReading.lat_index, WeatherReading.lon_index)
        .where(WeatherReading.requested_at > requested_after)
        .where(WeatherReading.fetched_at < fetched_before)
        .order_by(WeatherReading.requested_at.desc())
        .limit(max_count)
    )
    with open_session() as session:
        return [GridCell(*row) for row in session.execute(query)]


def delete_readings(requested_before: datetime) -> None:
    with open_session() as session, session.begin():
        session.execute(
            delete(WeatherReading).where(WeatherReading.requested_at < requested_before)
        )
