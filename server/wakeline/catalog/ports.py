"""The cruise port catalog (`ports.csv` and `terminals.csv`)."""

from collections import defaultdict
from dataclasses import dataclass

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.files import read_catalog_rows
from wakeline.catalog.regions import Region

MAX_PORT_NAME_LENGTH = 100


@dataclass(frozen=True, slots=True)
class Terminal:
    """A cruise berth or tender anchorage."""

    name: str
    lat: float
    lon: float


@dataclass(frozen=True, slots=True)
class PortRecord:
    """A port from the catalog or from an imported directory.

    `id` is the UN/LOCODE. Without one it is `X-<SLUG>` in the catalog and `WPI-<number>` in an
    import. `cruise_tier` is 3 for a major hub, 2 for a regular call, 1 for an occasional call and
    0 for a port with no known cruise traffic.
    """

    id: str
    name: str
    aliases: tuple[str, ...]
    country_code: str
    country: str
    region: Region
    lat: float
    lon: float
    time_zone: str
    terminals: tuple[Terminal, ...]
    cruise_tier: int


def load_port_catalog() -> list[PortRecord]:
    """Return the packaged ports with their terminals, in file order."""
    terminals_by_port_id: defaultdict[str, list[Terminal]] = defaultdict(list)
    for row in read_catalog_rows("terminals.csv"):
        terminal = Terminal(row["name"], float(row["lat"]), float(row["lon"]))
        terminals_by_port_id[row["port_id"]].append(terminal)

    return [
        PortRecord(
            id=row["id"],
            name=row["name"],
            aliases=tuple(alias for alias in row["aliases"].split("|") if alias),
            country_code=row["country_code"],
            country=COUNTRY_NAMES[row["country_code"]],
            region=Region(row["region"]),
            lat=float(row["lat"]),
            lon=float(row["lon"]),
            time_zone=row["time_zone"],
            terminals=tuple(terminals_by_port_id[row["id"]]),
            cruise_tier=int(row["cruise_tier"]),
        )
        for row in read_catalog_rows("ports.csv")
    ]
