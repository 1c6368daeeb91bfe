"""Create the synced user data."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    uuid_type = sa.Uuid(native_uuid=False)
    op.create_table(
        "sync_counters",
        sa.Column("account_id", uuid_type, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("timestamp", sa.BigInteger, nullable=False),
        sa.Column("row_counts", sa.JSON, nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "sync_rows",
        sa.Column("account_id", uuid_type, primary_key=True),
        sa.Column("kind", sa.String(16), primary_key=True),
        sa.Column("id", uuid_type, primary_key=True),
        sa.Column("parent_id", uuid_type),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("is_deleted", sa.Boolean, nullable=False),
        sa.Column("field_values", sa.JSON, nullable=False),
        sa.Column("field_timestamps", sa.JSON, nullable=False),
        sa.Column("clamped_timestamps", sa.JSON, nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.Index(None, "account_id", "revision", unique=True),
        sa.Index(None, "account_id", "parent_id"),
    )


def downgrade() -> None:
    op.drop_table("sync_rows")
    op.drop_table("sync_counters")
