"""Completion of a directory's ports with the time zone and region that directories lack."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from tzfpy import get_tz

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.ports import PortRecord, load_port_catalog
from wakeline.catalog.regions import Region
from wakeline.geo import compute_distance_km

NAUTICAL_ZONE_PREFIX = "Etc/"
FOREIGN_DISTANCE_FACTOR = 3


@dataclass(frozen=True, slots=True)
class DirectoryEntry:
    """A port as a directory lists it."""

    id: str
    name: str
    aliases: tuple[str, ...]
    country_code: str
    lat: float
    lon: float


def build_port_records(entries: Sequence[DirectoryEntry]) -> list[PortRecord]:
    """Return the entries as ports, each with a region and a time zone."""
    return [
        PortRecord(
            id=entry.id,
            name=entry.name,
            aliases=entry.aliases,
            country_code=entry.country_code,
            country=COUNTRY_NAMES[entry.country_code],
            region=region,
            lat=entry.lat,
            lon=entry.lon,
            time_zone=time_zone,
            terminals=(),
            cruise_tier=0,
        )
        for entry, region, time_zone in zip(
            entries, _find_regions(entries), _find_time_zones(entries), strict=True
        )
    ]


def _find_regions(entries: Sequence[DirectoryEntry]) -> list[Region]:
    """Return the region of each entry's nearest catalog port, favouring its own country's."""
    catalog = load_port_catalog()
    vectors = _compute_unit_vectors(catalog)
    country_codes = np.array([port.country_code for port in catalog])
    regions = []
    for entry, vector in zip(entries, _compute_unit_vectors(entries), strict=True):
        chord_lengths = np.linalg.norm(vectors - vector, axis=1)
        chord_lengths[country_codes != entry.country_code] *= FOREIGN_DISTANCE_FACTOR
        regions.append(catalog[int(chord_lengths.argmin())].region)
    return regions


def _compute_unit_vectors(points: Sequence[PortRecord | DirectoryEntry]) -> NDArray[np.float64]:
    lat = np.radians([point.lat for point in points])
    lon = np.radians([point.lon for point in points])
    return np.column_stack((np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)))


def _find_time_zones(entries: Sequence[DirectoryEntry]) -> list[str]:
    """Return each entry's zone. An offshore terminal takes that of its country's nearest port."""
    zones = [get_tz(entry.lon, entry.lat) or "Etc/UTC" for entry in entries]
    onshore_zones = [
        (entry, zone)
        for entry, zone in zip(entries, zones, strict=True)
        if not zone.startswith(NAUTICAL_ZONE_PREFIX)
    ]

    def find_onshore_zone(entry: DirectoryEntry, nautical_zone: str) -> str:
        candidates = (
            (compute_distance_km(entry.lat, entry.lon, other.lat, other.lon), zone)
            for other, zone in onshore_zones
            if other.country_code == entry.country_code
        )
        return min(candidates, default=(0, nautical_zone))[1]

    return [
        find_onshore_zone(entry, zone) if zone.startswith(NAUTICAL_ZONE_PREFIX) else zone
        for entry, zone in zip(entries, zones, strict=True)
    ]
