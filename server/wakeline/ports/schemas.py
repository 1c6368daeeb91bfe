"""Response models of the port directory."""

from pydantic import Field

from wakeline.catalog.ports import PortRecord
from wakeline.catalog.regions import Region
from wakeline.schemas import ApiModel

# About 100 m, which is the catalog's precision. Further digits do not compress.
COORDINATE_DECIMALS = 3


class Port(ApiModel):
    id: str = Field(description="The UN/LOCODE, else `X-<SLUG>` or `WPI-<number>`.")
    name: str
    aliases: list[str]
    country: str
    country_code: str
    region: Region
    lat: float
    lon: float
    time_zone: str
    terminals: list[str]
    cruise_tier: int = Field(description="3 major hub, 2 regular, 1 occasional, 0 no known calls.")


def build_port(record: PortRecord) -> Port:
    return Port(
        id=record.id,
        name=record.name,
        aliases=list(record.aliases),
        country=record.country,
        country_code=record.country_code,
        region=record.region,
        lat=round(record.lat, COORDINATE_DECIMALS),
        lon=round(record.lon, COORDINATE_DECIMALS),
        time_zone=record.time_zone,
        terminals=[terminal.name for terminal in record.terminals],
        cruise_tier=record.cruise_tier,
    )
