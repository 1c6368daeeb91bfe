"""Checks that a report can be true for the ship that it names."""

from wakeline.ais.messages import PositionReport, VoyageReport
from wakeline.geo import compute_distance_nm
from wakeline.imo import is_valid_imo
from wakeline.ships.state import Fix
from wakeline.text import normalize_text

MAX_SPEED_KN = 45
# Covers coarse satellite positions and receivers whose clocks disagree.
POSITION_TOLERANCE_NM = 2
# Other ranges belong to tenders, base stations, aircraft and aids to navigation.
SHIP_MMSI_RANGE = range(200_000_000, 800_000_000)
MIN_SHIP_LENGTH_M = 40


def has_valid_position(report: PositionReport) -> bool:
    is_in_range = abs(report.lat) <= 90 and abs(report.lon) <= 180
    return is_in_range and (report.lat, report.lon) != (0, 0)


def is_reachable(origin: Fix | PositionReport, report: PositionReport) -> bool:
    max_distance_nm = POSITION_TOLERANCE_NM + MAX_SPEED_KN * (report.time - origin.time) / 3600
    return compute_distance_nm(origin.lat, origin.lon, report.lat, report.lon) <= max_distance_nm


def is_sent_by_ship(report: VoyageReport) -> bool:
    """Return false for a tender, which may carry the IMO number of its parent ship."""
    return report.mmsi in SHIP_MMSI_RANGE and not 0 < report.length_m < MIN_SHIP_LENGTH_M


def is_other_vessel(report: VoyageReport, ship_id: str, ship_name: str) -> bool:
    """Return whether the sender has another identity, as opposed to a mistyped IMO number."""
    return (
        report.imo not in (0, int(ship_id))
        and is_valid_imo(report.imo)
        and normalize_text(report.name) != normalize_text(ship_name)
    )
