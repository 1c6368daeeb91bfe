"""From NMEA bytes to fleet changes, with no database and no clock."""

from collections.abc import Iterable

from wakeline.ais.counts import StreamCounts
from wakeline.ais.messages import PositionReport, VoyageReport
from wakeline.ais.reader import NmeaReader
from wakeline.catalog.ports import PortRecord
from wakeline.ports.destinations import DestinationResolver
from wakeline.ports.locator import PortLocator
from wakeline.ships.plausibility import is_other_vessel, is_sent_by_ship
from wakeline.ships.state import ShipState, Voyage
from wakeline.ships.tracker import FleetChanges, ShipTracker


class Pipeline:
    """Routes each report to its ship's tracker. The caller stores and clears `changes`."""

    def __init__(self, ships: Iterable[ShipState], ports: list[PortRecord]) -> None:
        self.counts = StreamCounts()
        self.changes = FleetChanges()
        self._reader = NmeaReader(self.counts)
        self._trackers_by_imo: dict[int, ShipTracker] = {}
        self._trackers_by_mmsi: dict[int, ShipTracker] = {}
        self._ports: list[PortRecord] | None = None
        self.add_ships(ships)
        self.set_ports(ports)

    def add_ships(self, ships: Iterable[ShipState]) -> None:
        """Track `ships` too. A known ship only takes the MMSI, until AIS has confirmed one."""
        for ship in ships:
            tracker = ShipTracker(ship, self.changes)
            state = self._trackers_by_imo.setdefault(int(ship.ship_id), tracker).state
            if state.voyage is None:
                state.mmsi = ship.mmsi
        # Where two ships have one MMSI, the most recent confirmation is applied last.
        trackers = sorted(self._trackers_by_imo.values(), key=_get_confirmation_time)
        self._trackers_by_mmsi = {
            tracker.state.mmsi: tracker for tracker in trackers if tracker.state.mmsi
        }
        self._reader.set_ships(self._trackers_by_mmsi, self._trackers_by_imo)

    def set_ports(self, ports: list[PortRecord]) -> None:
        if ports is not self._ports:
            self._ports = ports
            self._locator = PortLocator(ports)
            self.resolver = DestinationResolver(ports)

    def process_chunk(self, chunk: bytes, now: int) -> None:
        """Process the lines that `chunk` completes. `now` is when it was read, in Unix seconds."""
        for report in self._reader.read_reports(chunk, now):
            if isinstance(report, PositionReport):
                self._apply_position(report)
            else:
                self._apply_voyage(report)

    def finish_tracks(self) -> None:
        """End each track at its last fix, as no more fixes follow a log."""
        for tracker in self._trackers_by_imo.values():
            tracker.finish_track()

    def _apply_position(self, report: PositionReport) -> None:
        tracker = self._trackers_by_mmsi.get(report.mmsi)
        if tracker and not tracker.apply_position(report, self._locator):
            self.counts.rejected_fixes += 1

    def _apply_voyage(self, report: VoyageReport) -> None:
        holder = self._trackers_by_mmsi.get(report.mmsi)
        owner = self._trackers_by_imo.get(report.imo) if is_sent_by_ship(report) else None
        if any(_get_confirmation_time(ship) > report.time for ship in (holder, owner) if ship):
            return
        if holder and holder is not owner:
            if owner or is_other_vessel(report, holder.state.ship_id, holder.state.name):
                self._set_identity(holder, None, Voyage(report.time, None, None))
            else:
                owner = holder
        if owner:
            voyage = Voyage(report.time, report.destination, report.eta)
            self._set_identity(owner, report.mmsi, voyage)

    def _set_identity(self, tracker: ShipTracker, mmsi: int | None, voyage: Voyage) -> None:
        state = tracker.state
        if state.mmsi and self._trackers_by_mmsi.get(state.mmsi) is tracker:
            del self._trackers_by_mmsi[state.mmsi]
        if mmsi:
            self._trackers_by_mmsi[mmsi] = tracker
        state.mmsi, state.voyage = mmsi, voyage
        self.changes.states[state.ship_id] = state


def _get_confirmation_time(tracker: ShipTracker) -> int:
    return tracker.state.voyage.time if tracker.state.voyage else 0
