"""Create imported ports, webcams, scheduled calls and weather readings."""

import sqlalchemy as sa
from alembic import op

from wakeline.database import UtcDateTime

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "imported_ports",
        sa.Column("id", sa.String(40), primary_key=True),
        sa.Column("name", sa.String(100), nullable=False),
        sa.Column("aliases", sa.JSON, nullable=False),
        sa.Column("country_code", sa.String(2), nullable=False),
        sa.Column("region", sa.String(40), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("imported_at", UtcDateTime, nullable=False, index=True),
    )
    op.create_table(
        "webcams",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("port_id", sa.String(40), nullable=False, index=True),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("stream_url", sa.String(2000), nullable=False),
        sa.Column("kind", sa.String(8), nullable=False),
        sa.Column("refresh_sec", sa.Integer, nullable=False),
        sa.Column("sort_index", sa.Integer, nullable=False),
    )
    op.create_table(
        "scheduled_calls",
        sa.Column("port_id", sa.String(40), primary_key=True),
        sa.Column("time", UtcDateTime, primary_key=True),
        sa.Column("ship_id", sa.String(7), primary_key=True),
        sa.Column("kind", sa.String(9), primary_key=True),
        sa.Column("origin", sa.String(100)),
    )
    op.create_table(
        "weather_readings",
        sa.Column("lat_index", sa.Integer, primary_key=True),
        sa.Column("lon_index", sa.Integer, primary_key=True),
        sa.Column("temp_c", sa.Double, nullable=False),
        sa.Column("wind_kn", sa.Double, nullable=False),
        sa.Column("wind_dir_deg", sa.Double, nullable=False),
        sa.Column("wave_m", sa.Double),
        sa.Column("observed_at", UtcDateTime, nullable=False),
        sa.Column("fetched_at", UtcDateTime, nullable=False),
        sa.Column("requested_at", UtcDateTime, nullable=False, index=True),
    )


def downgrade() -> None:
    for table_name in ("weather_readings", "scheduled_calls", "webcams", "imported_ports"):
        op.drop_table(table_name)
