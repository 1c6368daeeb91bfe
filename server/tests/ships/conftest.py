import time

import pytest

from wakeline.ingest.runner import ingest_log


@pytest.fixture
def now():
    return int(time.time())


@pytest.fixture
def ingest(client):
    """A function that ingests NMEA lines, and returns once the API has read the result."""

    def ingest_lines(*lines):
        ingest_log(lines)
        client.portal.call(client.app_state["fleet_refresher"].refresh_fleet)

    return ingest_lines
