import numpy as np

from dev.ais_simulator.build_routes import find_path
from dev.ais_simulator.chart import LAND_COST


def test_the_path_goes_around_land():
    costs = np.ones((10, 10))
    costs[:8, 5] = LAND_COST

    path = find_path(costs, start=(0, 0), goal=(0, 9))

    assert {costs[cell] for cell in path} == {1}
