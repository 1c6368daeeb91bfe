"""Create ships, tracks and port calls."""

import sqlalchemy as sa
from alembic import op

from wakeline.database import UtcDateTime

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "ships",
        sa.Column("id", sa.String(7), primary_key=True),
        sa.Column("mmsi", sa.String(9)),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("line", sa.String(120), nullable=False),
        sa.Column("build_year", sa.Integer),
        sa.Column("gross_tonnage", sa.Integer),
        sa.Column("passenger_capacity", sa.Integer),
        sa.Column("updated_at", UtcDateTime),
        sa.Column("lat", sa.Double),
        sa.Column("lon", sa.Double),
        sa.Column("speed_kn", sa.Double),
        sa.Column("heading_deg", sa.Integer),
        sa.Column("status", sa.String(8), nullable=False),
        sa.Column("port_id", sa.String(40)),
        sa.Column("stop", sa.JSON),
        sa.Column("voyage_updated_at", UtcDateTime),
        sa.Column("destination_text", sa.String(20)),
        sa.Column("destination", sa.String(200)),
        sa.Column("destination_port_id", sa.String(40)),
        sa.Column("eta", UtcDateTime),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("details_revision", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "fleet_revision",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("epoch", sa.String(8), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "track_points",
        sa.Column("ship_id", sa.String(7), sa.ForeignKey("ships.id"), primary_key=True),
        sa.Column("time", UtcDateTime, primary_key=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    op.create_table(
        "stays",
        sa.Column("ship_id", sa.String(7), sa.ForeignKey("ships.id"), primary_key=True),
        sa.Column("arrived_at", UtcDateTime, primary_key=True),
        sa.Column("port_id", sa.String(40), primary_key=True),
        sa.Column("last_stopped_at", UtcDateTime, nullable=False),
        sa.Column("departed_at", UtcDateTime),
    )
    op.create_index("ix_stays_port_id_last_stopped_at", "stays", ["port_id", "last_stopped_at"])


def downgrade() -> None:
    for table_name in ("stays", "track_points", "fleet_revision", "ships"):
        op.drop_table(table_name)
