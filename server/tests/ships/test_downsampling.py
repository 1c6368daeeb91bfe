from math import cos, radians, sin

from tests.ships.scenario import DAY, HOUR, IMO, KM, MMSI, START, encode_fix
from wakeline.ingest.pipeline import Pipeline
from wakeline.ships.downsampling import TrackDownsampler
from wakeline.ships.state import Fix, ShipState
from wakeline.ships.status import ShipStatus


def build_fix(offset_s, north_km, east_km=0.0):
    return Fix(START + offset_s, north_km * KM, east_km * KM, 18, 0, ShipStatus.UNDERWAY, None)


def downsample_track(fixes):
    downsampler = TrackDownsampler()
    return [point for fix in fixes if (point := downsampler.add_fix(fix))]


def test_straight_day_keeps_a_point_per_half_hour():
    fixes = [build_fix(offset_s, offset_s / 100) for offset_s in range(0, DAY, 10)]
    assert len(downsample_track(fixes)) == 48


def test_jitter_at_a_berth_adds_no_points():
    fixes = [build_fix(offset_s, offset_s % 7 / 100) for offset_s in range(0, DAY, 10)]
    assert len(downsample_track(fixes)) == 48


def test_corner_is_kept():
    north_leg = [build_fix(index * 20, index * 0.2) for index in range(20)]
    east_leg = [build_fix(380 + index * 20, 3.8, index * 0.2) for index in range(1, 20)]
    assert downsample_track(north_leg + east_leg) == [north_leg[0], north_leg[-1]]


def test_reversal_is_kept():
    fixes = [build_fix(index * 20, 4 - abs(20 - index) * 0.2) for index in range(40)]
    assert downsample_track(fixes) == [fixes[0], fixes[20]]


def test_curve_keeps_enough_points_to_follow_it():
    angles = range(0, 180, 2)
    fixes = [build_fix(a * 9, 5 * sin(radians(a)), 5 * cos(radians(a))) for a in angles]
    assert 10 <= len(downsample_track(fixes)) <= 20


def test_both_ends_of_a_reception_gap_are_kept():
    offsets_s = [0, 60, 120, 5 * HOUR, 5 * HOUR + 60, 5 * HOUR + 120]
    fixes = [build_fix(offset_s, offset_s / 100) for offset_s in offsets_s]
    assert downsample_track(fixes) == [fixes[0], fixes[2], fixes[3]]


def test_replaced_first_fix_is_not_in_the_track():
    pipeline = Pipeline([ShipState(str(IMO), "Royal Princess", MMSI)], [])
    good_fixes = b"".join(encode_fix(START + index * 60) for index in range(1, 6))
    pipeline.process_chunk(encode_fix(START, south_km=900) + good_fixes, START + HOUR)
    assert [time for _, time in pipeline.changes.track_points] == [START + 180]
