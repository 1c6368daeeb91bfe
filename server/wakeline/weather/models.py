"""Storage of the last reading of each grid cell."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wakeline.database import Base


class WeatherReading(Base):
    __tablename__ = "weather_readings"

    lat_index: Mapped[int] = mapped_column(primary_key=True)
    lon_index: Mapped[int] = mapped_column(primary_key=True)
    temp_c: Mapped[float]
    wind_kn: Mapped[float]
    wind_dir_deg: Mapped[float]
    wave_m: Mapped[float | None]
    observed_at: Mapped[datetime]
    fetched_at: Mapped[datetime]
    requested_at: Mapped[datetime] = mapped_column(index=True)
