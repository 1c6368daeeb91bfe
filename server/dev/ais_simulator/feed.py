"""The fleet's messages in time order: sparse for the past, frequent for the present."""

import heapq
from collections.abc import Iterator

from dev.ais_simulator.fleet import HOUR_S, SimulatedShip
from dev.ais_simulator.sentences import encode_leg, encode_motion

HISTORY_S = 72 * HOUR_S
HISTORY_INTERVAL_S = HOUR_S
UNDERWAY_INTERVAL_S = 5
MOORED_INTERVAL_S = 60
VOYAGE_INTERVAL_S = 360


def generate_history(fleet: list[SimulatedShip], end_time: int) -> Iterator[bytes]:
    """Yield the messages of the `HISTORY_S` seconds up to and including `end_time`."""
    for _, message in heapq.merge(*(_generate_ship_history(ship, end_time) for ship in fleet)):
        yield message


def generate_live_messages(fleet: list[SimulatedShip], time: int) -> Iterator[bytes]:
    """Yield the messages of one second. The IMO number staggers the ships' reports."""
    for ship in fleet:
        phase_s = time + ship.imo
        if phase_s % UNDERWAY_INTERVAL_S or not ship.is_in_range(time):
            continue
        leg = ship.timetable.find_leg(time)
        motion = leg.passage.compute_motion(time)
        if phase_s % VOYAGE_INTERVAL_S == 0:
            yield encode_leg(ship, leg, time)
        if motion.speed_kn or phase_s % MOORED_INTERVAL_S == 0:
            yield encode_motion(ship, motion, time)


def _generate_ship_history(ship: SimulatedShip, end_time: int) -> Iterator[tuple[int, bytes]]:
    """Yield hourly fixes and one at each turn, so that the track stays on the water."""
    start_time = end_time - HISTORY_S
    first_hour = start_time - start_time % HISTORY_INTERVAL_S
    times = {*range(first_hour, end_time, HISTORY_INTERVAL_S), end_time}
    for leg in ship.timetable.list_legs(start_time, end_time):
        times.update(leg.passage.list_waypoint_times())

    announced_start_time = None
    for time in sorted(times):
        if not (start_time <= time <= end_time and ship.is_in_range(time)):
            continue
        leg = ship.timetable.find_leg(time)
        if leg.starts_at != announced_start_time:
            announced_start_time = leg.starts_at
            yield time, encode_leg(ship, leg, time)
        yield time, encode_motion(ship, leg.passage.compute_motion(time), time)
