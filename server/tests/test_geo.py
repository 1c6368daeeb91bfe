import pytest

from wakeline.geo import compute_bearing_deg, compute_distance_nm


def test_one_degree_of_latitude_is_sixty_nautical_miles():
    assert compute_distance_nm(10, 20, 11, 20) == pytest.approx(60, abs=0.1)


def test_distance_crosses_the_antimeridian():
    assert compute_distance_nm(0, 179.9, 0, -179.9) == pytest.approx(12, abs=0.1)


@pytest.mark.parametrize(("lat", "lon", "expected"), [(1, 0, 0), (0, 1, 90), (0, -1, 270)])
def test_bearing_is_clockwise_from_north(lat, lon, expected):
    assert compute_bearing_deg(0, 0, lat, lon) == pytest.approx(expected)
