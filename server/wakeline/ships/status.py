"""Derivation of a ship's status. Speed overrides the crew-entered navigation status."""

from enum import StrEnum

NAVIGATION_ANCHORED = 1
NAVIGATION_MOORED = 5
NAVIGATION_UNDER_WAY = (0, 8)
NAVIGATION_SECURED = (NAVIGATION_ANCHORED, NAVIGATION_MOORED)

STOPPED_BELOW_KN = 0.5
# A ship that swings at anchor or drifts off a tender port stays below this speed.
UNDERWAY_FROM_KN = 2.0


class ShipStatus(StrEnum):
    UNDERWAY = "underway"
    DOCKED = "docked"
    ANCHORED = "anchored"
    UNKNOWN = "unknown"


def derive_status(speed_kn: float | None, navigation_status: int, is_in_port: bool) -> ShipStatus:
    if speed_kn is None:
        is_under_way = navigation_status in NAVIGATION_UNDER_WAY
        return ShipStatus.UNDERWAY if is_under_way else ShipStatus.UNKNOWN
    if speed_kn >= UNDERWAY_FROM_KN:
        return ShipStatus.UNDERWAY
    if navigation_status == NAVIGATION_ANCHORED:
        return ShipStatus.ANCHORED
    is_stopped = speed_kn < STOPPED_BELOW_KN
    is_moored = navigation_status == NAVIGATION_MOORED
    if (is_stopped and (is_moored or is_in_port)) or (is_moored and is_in_port):
        return ShipStatus.DOCKED
    return ShipStatus.UNDERWAY
