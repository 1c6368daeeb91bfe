"""Response models of weather."""

from datetime import datetime

from pydantic import Field

from wakeline.schemas import ApiModel


class Weather(ApiModel):
    lat: float = Field(description="Latitude of the grid cell's centre.")
    lon: float
    temp_c: float
    wind_kn: float
    wind_dir_deg: float = Field(description="The direction that the wind blows from.")
    wave_m: float | None
    observed_at: datetime
    is_stale: bool = Field(
        default=False, description="True when the upstream failed and this is the last reading."
    )
