"""A port's docked ships and expected calls, from its schedule, AIS and its past stays."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from statistics import median_low

from wakeline.port_calls.models import StayRow
from wakeline.schedules.models import ScheduledCall
from wakeline.schedules.schemas import CallKind, CallSource, DockedShip, PortCalls, PortEvent
from wakeline.ships.rows import is_expired
from wakeline.ships.schemas import Ship

EXPECTED_PERIOD = timedelta(hours=48)
# A late ship is still expected for this long.
MAX_DELAY = timedelta(hours=3)
# Two times this close are the same visit: a schedule's, an ETA's or the observed one.
SAME_VISIT_TOLERANCE = timedelta(hours=12)
DEFAULT_STAY = timedelta(hours=9)
MIN_STAY_SAMPLE_COUNT = 3
MAX_RECENT_CALL_COUNT = 20
RECENT_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class PortTraffic:
    """What is known about one port at `now`.

    `ships` has every ship that the other fields mention, `schedule` is in time order, `stays`
    are this port's, newest first, and `last_port_names` says where each ship last stopped.
    """

    port_id: str
    now: datetime
    ships: Mapping[str, Ship]
    schedule: Sequence[ScheduledCall]
    stays: Sequence[StayRow]
    last_port_names: Mapping[str, str]

    def build_port_calls(self) -> PortCalls:
        docked = [self._build_docked(s) for s in self.ships.values() if s.port_id == self.port_id]
        arrivals = self._list_arrivals()
        departures = [
            *(ship.departure for ship in docked),
            *(self._expect_departure(self.ships[call.ship_id], call.time) for call in arrivals),
            *(self._build_scheduled(call) for call in self._list_unmatched_departures()),
        ]
        expected = {
            (call.time, call.ship_name, call.kind): call
            for call in (*arrivals, *departures)
            if call and call.time <= self.now + EXPECTED_PERIOD
        }
        return PortCalls(
            docked=sorted(docked, key=lambda ship: (ship.since or self.now, ship.ship_name)),
            expected=[expected[key] for key in sorted(expected)],
            recent=self._list_recent_calls(),
        )

    def _build_docked(self, ship: Ship) -> DockedShip:
        stay = self._latest_stays.get(ship.id)
        updated_at = ship.updated_at or self.now
        is_current = stay and stay.last_stopped_at > updated_at - SAME_VISIT_TOLERANCE
        since = stay.arrived_at if stay and is_current and not stay.departed_at else None
        return DockedShip(
            ship_id=ship.id,
            ship_name=ship.name,
            passenger_capacity=ship.passenger_capacity,
            updated_at=updated_at,
            since=since,
            departure=self._expect_departure(ship, since),
        )

    def _list_arrivals(self) -> list[PortEvent]:
        scheduled = [
            self._build_scheduled(call)
            for call in self.schedule
            if call.kind == "arrival"
            and call.time >= self.now
            and not self._has_arrived(self.ships[call.ship_id], call.time)
        ]
        return [*scheduled, *self._list_ais_arrivals(scheduled)]

    def _list_ais_arrivals(self, scheduled: Sequence[PortEvent]) -> Iterator[PortEvent]:
        for ship in self.ships.values():
            eta = ship.eta
            if (
                eta
                and eta >= self.now - MAX_DELAY
                and self._is_inbound(ship)
                and not self._has_arrived(ship, eta)
                and not any(
                    call.ship_id == ship.id and abs(call.time - eta) <= SAME_VISIT_TOLERANCE
                    for call in scheduled
                )
            ):
                origin = self.last_port_names.get(ship.id)
                yield self._build_event(ship.id, "arrival", eta, CallSource.AIS_ETA, origin)

    def _expect_departure(self, ship: Ship, arrival: datetime | None) -> PortEvent | None:
        """Return the scheduled end of the visit, else `arrival` plus the usual stay."""
        visit_start = max(arrival or self.now, self.now)
        earliest_time = max(arrival or self.now - MAX_DELAY, self.now - MAX_DELAY)
        for call in self.schedule:
            if call.ship_id != ship.id or call.time < earliest_time:
                continue
            if call.kind == "departure":
                return self._build_scheduled(call)
            if call.time > visit_start + SAME_VISIT_TOLERANCE:
                break  # The arrival of a later visit.
        if arrival is None or arrival + self._usual_stay < self.now:
            return None
        time = arrival + self._usual_stay
        return self._build_event(ship.id, "departure", time, CallSource.USUAL_STAY)

    def _list_unmatched_departures(self) -> Iterator[ScheduledCall]:
        """Yield the future departures, such as those of ships that no receiver hears."""
        for call in self.schedule:
            stay = self._latest_stays.get(call.ship_id)
            has_left_early = (
                stay and stay.departed_at and call.time - stay.departed_at <= SAME_VISIT_TOLERANCE
            )
            if call.kind == "departure" and call.time >= self.now and not has_left_early:
                yield call

    def _list_recent_calls(self) -> list[PortEvent]:
        calls = []
        for stay in self.stays:
            times: dict[CallKind, datetime | None] = {
                "departure": stay.departed_at,
                "arrival": stay.arrived_at,
            }
            calls += [
                self._build_event(stay.ship_id, kind, time, CallSource.OBSERVED)
                for kind, time in times.items()
                if time and time > self.now - RECENT_PERIOD
            ]
        return sorted(calls, key=lambda call: call.time, reverse=True)[:MAX_RECENT_CALL_COUNT]

    def _is_inbound(self, ship: Ship) -> bool:
        is_bound_here = ship.destination_port_id == self.port_id
        is_current = not is_expired(ship.updated_at, self.now)
        return is_bound_here and is_current and ship.port_id != self.port_id

    def _has_arrived(self, ship: Ship, expected_time: datetime) -> bool:
        if ship.port_id == self.port_id:
            return expected_time <= self.now + SAME_VISIT_TOLERANCE
        stay = self._latest_stays.get(ship.id)
        return stay is not None and expected_time <= stay.arrived_at + SAME_VISIT_TOLERANCE

    @cached_property
    def _latest_stays(self) -> dict[str, StayRow]:
        return {stay.ship_id: stay for stay in reversed(self.stays)}

    @cached_property
    def _usual_stay(self) -> timedelta:
        seconds = [
            (stay.departed_at - stay.arrived_at).total_seconds()
            for stay in self.stays
            if stay.departed_at
        ]
        has_history = len(seconds) >= MIN_STAY_SAMPLE_COUNT
        return timedelta(seconds=median_low(seconds)) if has_history else DEFAULT_STAY

    def _build_scheduled(self, call: ScheduledCall) -> PortEvent:
        if call.kind == "departure":
            return self._build_event(call.ship_id, "departure", call.time, CallSource.SCHEDULE)
        # The ship's last port is the origin only if no other call comes between.
        is_inbound = self._is_inbound(self.ships[call.ship_id])
        origin = call.origin or (self.last_port_names.get(call.ship_id) if is_inbound else None)
        return self._build_event(call.ship_id, "arrival", call.time, CallSource.SCHEDULE, origin)

    def _build_event(
        self,
        ship_id: str,
        kind: CallKind,
        time: datetime,
        source: CallSource,
        origin: str | None = None,
    ) -> PortEvent:
        return PortEvent(
            port_id=self.port_id,
            ship_id=ship_id,
            ship_name=self.ships[ship_id].name,
            kind=kind,
            time=time,
            actual=source is CallSource.OBSERVED,
            source=source,
            origin=origin,
        )
