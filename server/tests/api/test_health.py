from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy import update

from wakeline.catalog.ships import load_ship_catalog
from wakeline.ships.models import ShipRow
from wakeline.ships.service import upsert_ships

NOW = datetime(2030, 6, 1, tzinfo=UTC)


def test_feed_age_is_null_before_the_first_position(anonymous_client):
    assert anonymous_client.get("/health").json() == {"feedAgeSeconds": None}


@time_machine.travel(NOW, tick=False)
def test_feed_age_is_that_of_the_newest_position(anonymous_client, session):
    upsert_ships(session, load_ship_catalog()[:1])
    session.execute(update(ShipRow).values(updated_at=NOW - timedelta(seconds=90)))
    session.commit()

    assert anonymous_client.get("/health").json() == {"feedAgeSeconds": 90}
