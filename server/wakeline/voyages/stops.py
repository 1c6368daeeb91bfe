"""Selects the stays that belong to a cruise. A cruise's dates are local to each port."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from wakeline.catalog.ports import PortRecord
from wakeline.voyages.schemas import VoyageStop

# A stay that ends earlier on the return date is the last evening's call, not the final port.
EARLIEST_DISEMBARKATION = time(7)


@dataclass(frozen=True)
class PortStay:
    port: PortRecord
    arrived_at: datetime
    last_stopped_at: datetime
    departed_at: datetime | None

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.port.time_zone)

    def compute_overlap(self, day: date) -> timedelta:
        """Return the time in port on that local day; negative if the stay is on other days."""
        start, end = compute_day_bounds(day, self.zone)
        return min(end, self.last_stopped_at) - max(start, self.arrived_at)


@dataclass(frozen=True)
class CruiseStays:
    """`embarkation` and `final` are None when the ship was not heard in port on that day."""

    embarkation: PortStay | None
    visits: list[PortStay]
    final: PortStay | None

    def build_stops(self) -> list[VoyageStop]:
        return [
            VoyageStop(
                port_id=stay.port.id,
                port_name=stay.port.name,
                port_time_zone=stay.port.time_zone,
                lat=stay.port.lat,
                lon=stay.port.lon,
                arrived_at=None if stay is self.embarkation else stay.arrived_at,
                departed_at=None if stay is self.final else stay.departed_at,
            )
            for stay in (self.embarkation, *self.visits, self.final)
            if stay
        ]


def compute_day_bounds(day: date, zone: tzinfo) -> tuple[datetime, datetime]:
    start = datetime.combine(day, time(), zone)
    return start, start + timedelta(days=1)


def select_cruise_stays(
    stays: Sequence[PortStay], depart_date: date, return_date: date, embark_port_id: str | None
) -> CruiseStays:
    """`stays` is in order of arrival, and may reach into the cruises before and after."""
    in_range = [
        stay
        for stay in stays
        if stay.last_stopped_at.astimezone(stay.zone).date() >= depart_date
        and stay.arrived_at.astimezone(stay.zone).date() <= return_date
    ]
    embarkation = _find_embarkation(in_range, depart_date, embark_port_id)
    later = in_range[in_range.index(embarkation) + 1 :] if embarkation else in_range
    final = next((stay for stay in later if _is_final_stay(stay, return_date)), None)
    return CruiseStays(embarkation, later[: later.index(final)] if final else later, final)


def _find_embarkation(
    stays: list[PortStay], depart_date: date, embark_port_id: str | None
) -> PortStay | None:
    candidates = [stay for stay in stays if stay.compute_overlap(depart_date) >= timedelta()]
    at_embark_port = next((stay for stay in candidates if stay.port.id == embark_port_id), None)
    longest = max(candidates, key=lambda stay: stay.compute_overlap(depart_date), default=None)
    return at_embark_port or longest


def _is_final_stay(stay: PortStay, return_date: date) -> bool:
    disembarkation = datetime.combine(return_date, EARLIEST_DISEMBARKATION, stay.zone)
    has_arrived_that_day = stay.arrived_at.astimezone(stay.zone).date() == return_date
    return stay.last_stopped_at >= disembarkation or (has_arrived_that_day and not stay.departed_at)
