"""Set the character set and create accounts."""

import sqlalchemy as sa
from alembic import op

from wakeline.database import UtcDateTime

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Every table inherits this. Some servers default to utf8mb3, which rejects emoji.
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin")
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(native_uuid=False), primary_key=True),
        sa.Column("created_at", UtcDateTime, nullable=False),
        sa.Column("link_code_hash", sa.String(64), unique=True),
        sa.Column("link_code_expires_at", UtcDateTime),
        sa.Column("recovery_code_hash", sa.String(64), unique=True),
        sa.Column("device_count", sa.Integer, nullable=False, server_default="1"),
        sa.Column("successor_id", sa.Uuid(native_uuid=False), index=True),
    )


def downgrade() -> None:
    op.drop_table("accounts")
