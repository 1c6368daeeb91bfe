"""Create quote requests and usage counts."""

import sqlalchemy as sa
from alembic import op

from wakeline.database import UtcDateTime

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "quote_requests",
        sa.Column(
            "account_id",
            sa.Uuid(native_uuid=False),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("id", sa.Uuid(native_uuid=False), primary_key=True),
        sa.Column("name", sa.String(100), nullable=False),
        sa.Column("email", sa.String(254), nullable=False),
        sa.Column("region", sa.String(40), nullable=False),
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("travellers", sa.Integer, nullable=False),
        sa.Column("budget", sa.String(10), nullable=False),
        sa.Column("notes", sa.String(1000), nullable=False),
        sa.Column("status", sa.String(10), nullable=False),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", UtcDateTime, index=True),
        sa.Column("created_at", UtcDateTime, nullable=False),
    )
    op.create_table(
        "usage_counts",
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("name", sa.String(40), primary_key=True),
        sa.Column("event_count", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("usage_counts")
    op.drop_table("quote_requests")
