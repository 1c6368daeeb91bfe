from dataclasses import replace

import pytest

from dev.nmea import encode_voyage
from tests.ships.scenario import (
    IMO,
    MMSI,
    OTHER_IMO,
    PORTS,
    SHIPS,
    START,
    encode_fix,
    get_south_km,
    inspect_lines,
    track_ship,
)
from wakeline.ingest.pipeline import Pipeline
from wakeline.ships.state import ShipState

NEW_MMSI = 311000999
UNTRACKED_IMO = 9074729


def test_known_imo_takes_a_new_mmsi():
    ship = track_ship(encode_voyage(NEW_MMSI, IMO, START), encode_fix(START, mmsi=NEW_MMSI))
    assert (ship.id, ship.mmsi) == (str(IMO), str(NEW_MMSI))


def test_old_mmsi_no_longer_moves_the_ship():
    lines = encode_fix(START), encode_voyage(NEW_MMSI, IMO, START), encode_fix(START + 60, 101)
    assert get_south_km(track_ship(*lines)) == 100


def test_ship_without_a_catalog_mmsi_is_found_by_imo():
    lines = encode_voyage(MMSI, IMO, START), encode_fix(START)
    assert track_ship(*lines, ships=[replace(SHIPS[0], mmsi=None)]).mmsi == str(MMSI)


@pytest.mark.parametrize(
    ("mmsi", "imo", "length_m"),
    [(983101234, IMO, 0), (NEW_MMSI, IMO, 12), (NEW_MMSI, 0, 0), (NEW_MMSI, UNTRACKED_IMO, 200)],
)
def test_tender_or_namesake_does_not_move_the_ship(mmsi, imo, length_m):
    announcement = encode_voyage(mmsi, imo, START, shipname="ROYAL PRINCESS", to_bow=length_m)
    ship = track_ship(encode_fix(START), announcement, encode_fix(START + 60, 101, mmsi=mmsi))
    assert (ship.mmsi, get_south_km(ship)) == (str(MMSI), 100)


def test_mmsi_reissued_to_an_untracked_vessel_is_released():
    announcement = encode_voyage(MMSI, UNTRACKED_IMO, START, shipname="BULK TRADER")
    assert inspect_lines(announcement, encode_fix(START)).list_ships() == []


def test_mmsi_reissued_to_a_tracked_ship_moves_only_that_ship():
    ship = track_ship(encode_voyage(MMSI, OTHER_IMO, START), encode_fix(START))
    assert ship.id == str(OTHER_IMO)


@pytest.mark.parametrize("imo", [0, IMO + 1, UNTRACKED_IMO])
def test_ship_that_mistypes_its_imo_is_still_tracked(imo):
    announcement = encode_voyage(MMSI, imo, START, shipname="ROYAL PRINCESS", destination="CAVAN")
    assert track_ship(announcement, encode_fix(START)).destination == "Vancouver"


def test_reloaded_catalog_does_not_replace_a_confirmed_mmsi():
    pipeline = Pipeline([ShipState(str(IMO), "Royal Princess", MMSI)], PORTS)
    pipeline.process_chunk(encode_voyage(NEW_MMSI, IMO, START), START)
    pipeline.add_ships([ShipState(str(IMO), "Royal Princess", MMSI)])
    pipeline.process_chunk(encode_fix(START, mmsi=NEW_MMSI), START)
    assert pipeline.changes.states[str(IMO)].fix is not None
