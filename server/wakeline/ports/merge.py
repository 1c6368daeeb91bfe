"""Merging of an imported directory with the catalog."""

from collections import defaultdict
from collections.abc import Sequence

from rapidfuzz import fuzz

from wakeline.catalog.ports import PortRecord
from wakeline.geo import compute_distance_km
from wakeline.ports.locator import PortLocator
from wakeline.text import normalize_text

SAME_POSITION_KM = 2
SIMILAR_NAME_KM = 15
# Directories misplace some ports by tens of kilometres: Port Canaveral by 32.
SAME_NAME_KM = 60
MIN_NAME_SIMILARITY = 80


def merge_ports(catalog: Sequence[PortRecord], imported: Sequence[PortRecord]) -> list[PortRecord]:
    """Return `catalog`, followed by the `imported` ports that it does not already have.

    An imported port is a catalog port when it has its id, its position, or its name nearby.
    """
    catalog_ids = {port.id for port in catalog}
    locator = PortLocator(catalog)
    ports_by_name: defaultdict[str, list[PortRecord]] = defaultdict(list)
    for port in catalog:
        for name in _list_names(port):
            ports_by_name[name].append(port)

    def has_namesake_nearby(port: PortRecord) -> bool:
        return any(
            compute_distance_km(port.lat, port.lon, namesake.lat, namesake.lon) <= SAME_NAME_KM
            for namesake in ports_by_name.get(normalize_text(port.name), ())
        )

    def matches_nearest_port(port: PortRecord) -> bool:
        match = locator.find_nearest_port(port.lat, port.lon, SIMILAR_NAME_KM)
        if match is None:
            return False
        # Windsor faces Detroit across a river.
        is_same_country = match.port.country_code == port.country_code
        is_same_position = is_same_country and match.distance_km <= SAME_POSITION_KM
        return is_same_position or _have_similar_names(port, match.port)

    return [
        *catalog,
        *(
            port
            for port in imported
            if not (
                port.id in catalog_ids or has_namesake_nearby(port) or matches_nearest_port(port)
            )
        ),
    ]


def _list_names(port: PortRecord) -> list[str]:
    return [normalize_text(name) for name in (port.name, *port.aliases)]


def _have_similar_names(first: PortRecord, second: PortRecord) -> bool:
    return any(
        fuzz.token_set_ratio(first_name, second_name) >= MIN_NAME_SIMILARITY
        for first_name in _list_names(first)
        for second_name in _list_names(second)
    )
