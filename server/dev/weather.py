"""A stand-in for Open-Meteo, with values that vary plausibly by position and time."""

import math
from datetime import UTC, datetime
from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse

INTERVAL_SECONDS = 900
KMH_PER_KNOT = 1.852
UNITS = {
    "temperature_2m": "°C",
    "wind_speed_10m": "km/h",
    "wind_direction_10m": "°",
    "wave_height": "m",
}

router = APIRouter(prefix="/v1")


def compute_conditions(lat: float, lon: float, time: datetime) -> dict[str, float]:
    """Return the four variables, with the wind in knots."""
    hours = time.timestamp() / 3600
    season = math.cos((time.timetuple().tm_yday - 205) / 365 * math.tau) * lat / 90
    daylight = math.cos((hours + lon / 15 - 15) / 24 * math.tau)
    # Bands of weather that drift eastwards.
    front = math.sin(lon / 7 - hours / 11) * math.cos(lat / 5 + hours / 17)
    wind_kn = 11 + abs(lat) / 8 + 8 * front
    prevailing_deg = 75 if abs(lat) < 30 else 255
    return {
        "temperature_2m": round(28 - lat**2 / 180 + 9 * season + 1.5 * daylight - front, 1),
        "wind_speed_10m": round(wind_kn, 1),
        "wind_direction_10m": round(prevailing_deg + 50 * front),
        "wave_height": round(0.3 + wind_kn**2 / 230, 2),
    }


@router.get("/forecast", response_model=None)
@router.get("/marine", response_model=None)
def get_current(
    latitude: float, longitude: float, current: str, wind_speed_unit: str = "kmh"
) -> dict[str, Any] | JSONResponse:
    names = current.split(",")
    if not (abs(latitude) <= 90 and abs(longitude) <= 180 and set(names) <= UNITS.keys()):
        return JSONResponse({"error": True, "reason": "Invalid coordinates or variables"}, 400)

    seconds = datetime.now(UTC).timestamp() // INTERVAL_SECONDS * INTERVAL_SECONDS
    time = datetime.fromtimestamp(seconds, UTC)
    values, units = compute_conditions(latitude, longitude, time), dict(UNITS)
    if wind_speed_unit == "kn":
        units["wind_speed_10m"] = "kn"
    else:
        values["wind_speed_10m"] = round(values["wind_speed_10m"] * KMH_PER_KNOT, 1)
    return {
        "latitude": latitude,
        "longitude": longitude,
        "generationtime_ms": 0.1,
        "utc_offset_seconds": 0,
        "timezone": "GMT",
        "timezone_abbreviation": "GMT",
        "elevation": 0,
        "current_units": {"time": "iso8601", "interval": "seconds"}
        | {name: units[name] for name in names},
        "current": {"time": f"{time:%Y-%m-%dT%H:%M}", "interval": INTERVAL_SECONDS}
        | {name: values[name] for name in names},
    }
