import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from dev.processes import run_http_server
from wakeline.weather import storage
from wakeline.weather.grid import find_grid_cell
from wakeline.weather.schemas import Weather
from wakeline.weather.service import open_weather_service
from wakeline.weather.tasks import refresh_weather

CELL = find_grid_cell(22, -85)
FAILURES = [
    (429, '{"error":true,"reason":"Minutely API request limit exceeded"}'),
    (500, "Internal Server Error"),
    (200, "<html>Sign in</html>"),
    (200, '{"latitude":nan,"longitude":nan}'),
    (200, '{"current":{"time":"2027-03-04T12:15","temperature_2m":null}}'),
]


def get_weather(client, lat=22, lon=-85):
    return client.get("/weather", params={"lat": lat, "lon": lon})


def store_reading(*, fetched_minutes_ago):
    time = datetime.now(UTC) - timedelta(minutes=fetched_minutes_ago)
    values = {"temp_c": 10, "wind_kn": 1, "wind_dir_deg": 0, "wave_m": None, "observed_at": time}
    storage.save_weather(CELL, Weather(lat=22, lon=-85, **values), time)


def test_a_reading_combines_the_forecast_and_the_marine_reply(upstream, client):
    assert get_weather(client, 22.06, -85.1).json() == {
        "lat": 22,
        "lon": -85,
        "tempC": 26.4,
        "windKn": 14.2,
        "windDirDeg": 68,
        "waveM": 1.2,
        "observedAt": "2027-03-04T12:15:00Z",
        "isStale": False,
    }


def test_the_upstream_is_asked_for_knots_at_sea_with_the_key(upstream, override_settings, client):
    override_settings(WEATHER_API_KEY="key-1")

    get_weather(client)

    expected = {"wind_speed_unit": "kn", "cell_selection": "sea", "apikey": "key-1"}
    assert upstream.forecast_queries[0].items() >= expected.items()


@pytest.mark.parametrize(
    "reply",
    [
        (200, '{"current":{"wave_height":null}}'),
        (400, '{"error":true,"reason":"No data is available for this location"}'),
        (200, '{"latitude":nan}'),
    ],
)
def test_an_inland_point_has_no_wave_height(upstream, client, reply):
    upstream.replies["/v1/marine"] = reply

    assert get_weather(client).json()["waveM"] is None


def test_both_sides_of_the_antimeridian_share_a_cell():
    assert find_grid_cell(0, 179.95) == find_grid_cell(0, -179.95)


def test_a_fresh_stored_reading_needs_no_upstream_request(upstream, client):
    store_reading(fetched_minutes_ago=29)

    assert get_weather(client).json()["tempC"] == 10


def test_concurrent_callers_in_one_cell_share_one_request(upstream, client):
    upstream.delay_seconds = 0.2

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda n: get_weather(client, 22 + n / 100), range(10)))

    assert {response.status_code for response in responses} == {200}
    assert len(upstream.forecast_queries) == 1


def test_separate_processes_share_one_request(upstream):
    upstream.delay_seconds = 0.2

    async def get_with_own_service():
        async with open_weather_service() as service:
            return await service.get_weather(CELL)

    with ThreadPoolExecutor(3) as executor:
        readings = list(executor.map(lambda _: asyncio.run(get_with_own_service()), range(3)))

    assert [weather.temp_c for weather in readings] == [26.4] * 3
    assert len(upstream.forecast_queries) == 1


@pytest.mark.parametrize("reply", FAILURES)
def test_a_failure_serves_the_last_reading(upstream, client, reply):
    store_reading(fetched_minutes_ago=120)
    upstream.replies["/v1/forecast"] = reply

    weather = get_weather(client).json()

    assert (weather["tempC"], weather["isStale"]) == (10, True)


@pytest.mark.parametrize("reply", FAILURES)
def test_a_failure_without_a_reading_is_a_clear_error(upstream, client, reply):
    upstream.replies["/v1/forecast"] = reply

    response = get_weather(client)

    assert response.status_code == 503
    assert response.json() == {"detail": "The weather service is unavailable"}


def test_a_slow_upstream_is_abandoned_for_the_last_reading(upstream, client, monkeypatch):
    monkeypatch.setattr("wakeline.weather.open_meteo.UPSTREAM_TIMEOUT_SECONDS", 0.05)
    store_reading(fetched_minutes_ago=120)
    upstream.delay_seconds = 1

    assert get_weather(client).json()["isStale"] is True


def test_status_429_pauses_requests_for_every_cell(upstream, client):
    upstream.replies["/v1/forecast"] = FAILURES[0]

    for lat in range(3):
        get_weather(client, lat)

    assert len(upstream.forecast_queries) == 1


def test_a_failed_cell_does_not_pause_another(upstream, client):
    working_reply, upstream.replies["/v1/forecast"] = upstream.replies["/v1/forecast"], FAILURES[1]
    get_weather(client, lat=1)
    upstream.replies["/v1/forecast"] = working_reply

    assert get_weather(client, lat=2).status_code == 200


@pytest.mark.parametrize(("lat", "lon"), [(91, 0), (0, -181), ("nan", 0), ("north", 0)])
def test_invalid_coordinates_are_refused(client, lat, lon):
    assert get_weather(client, lat, lon).status_code == 422


@pytest.mark.parametrize(("minutes_ago", "request_count"), [(5, 0), (25, 1), (90, 0)])
def test_the_task_renews_only_recently_requested_cells_that_are_about_to_expire(
    upstream, minutes_ago, request_count
):
    store_reading(fetched_minutes_ago=minutes_ago)

    refresh_weather()

    assert len(upstream.forecast_queries) == request_count


def test_the_task_deletes_readings_that_nobody_has_requested_for_days(upstream):
    store_reading(fetched_minutes_ago=3 * 24 * 60)

    refresh_weather()

    assert storage.load_weather(CELL) is None


def test_the_development_stand_in_speaks_the_format(override_settings, client):
    with run_http_server("dev.upstreams") as url:
        override_settings(WEATHER_FORECAST_URL=url, WEATHER_MARINE_URL=url)

        weather = get_weather(client).json()

    assert 15 < weather["tempC"] < 35
    assert weather["waveM"] > 0
