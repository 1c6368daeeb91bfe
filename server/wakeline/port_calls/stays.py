"""A stay: the time from a ship's arrival at a port to its departure. Times are Unix seconds."""

from dataclasses import dataclass

# A ship that stops again in the same port this soon has only shifted berth.
MAX_BERTH_SHIFT_S = 2 * 3600
# A ship that is still in the same port after a longer silence may have been on a cruise.
MAX_RECEPTION_GAP_S = 24 * 3600


@dataclass(frozen=True, slots=True)
class Stay:
    """`last_stopped_at` is the departure time once `has_departed` is true."""

    ship_id: str
    port_id: str
    arrived_at: int
    last_stopped_at: int
    has_departed: bool


def is_same_stay(known: Stay, observed: Stay) -> bool:
    """Return whether `observed` repeats, extends or precedes `known` without a real departure."""
    max_gap_s = MAX_BERTH_SHIFT_S if known.has_departed else MAX_RECEPTION_GAP_S
    return (
        (known.ship_id, known.port_id) == (observed.ship_id, observed.port_id)
        and observed.arrived_at - known.last_stopped_at <= max_gap_s
        and known.arrived_at - observed.last_stopped_at <= MAX_BERTH_SHIFT_S
    )


def merge_stays(first: Stay, second: Stay) -> Stay:
    """Return the stay that covers both. The result does not depend on the argument order."""
    latest = max(first, second, key=lambda stay: (stay.last_stopped_at, stay.has_departed))
    arrived_at = min(first.arrived_at, second.arrived_at)
    return Stay(
        first.ship_id, first.port_id, arrived_at, latest.last_stopped_at, latest.has_departed
    )


def add_stay(stays: list[Stay], observed: Stay) -> list[Stay]:
    """Return `stays` with `observed` added, or merged into the ones that it continues."""
    merged = observed
    others = []
    for known in stays:
        if is_same_stay(known, observed):
            merged = merge_stays(known, merged)
        else:
            others.append(known)
    return [*others, merged]
