"""Queries on an account's synced rows."""

from collections.abc import Collection
from itertools import accumulate
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from wakeline.sync.models import StoredRow

RowKey = tuple[str, UUID]

PAGE_ROW_COUNT = 500
# Small enough to arrive within the app's 8 s timeout on a ship's Wi-Fi.
PAGE_BYTE_COUNT = 128 * 1024


def get_row_key(row: StoredRow) -> RowKey:
    return row.kind, row.id


def load_rows(session: Session, account_id: UUID, keys: Collection[RowKey]) -> list[StoredRow]:
    """Return the rows that exist, with one primary key lookup for each kind."""
    rows: list[StoredRow] = []
    for kind in {kind for kind, _ in keys}:
        row_ids = [row_id for row_kind, row_id in keys if row_kind == kind]
        rows += session.scalars(
            select(StoredRow).where(
                StoredRow.account_id == account_id,
                StoredRow.kind == kind,
                StoredRow.id.in_(row_ids),
            )
        )
    return rows


def load_live_children(
    session: Session, account_id: UUID, parent_ids: Collection[UUID]
) -> list[StoredRow]:
    if not parent_ids:
        return []
    return list(
        session.scalars(
            select(StoredRow).where(
                StoredRow.account_id == account_id,
                StoredRow.parent_id.in_(parent_ids),
                ~StoredRow.is_deleted,
            )
        )
    )


def load_page(session: Session, account_id: UUID, cursor: int) -> tuple[list[StoredRow], bool]:
    """Return the next rows after revision `cursor`, and whether more follow."""
    after_cursor = (
        select(StoredRow)
        .where(StoredRow.account_id == account_id, StoredRow.revision > cursor)
        .order_by(StoredRow.revision)
    )
    size_query = after_cursor.with_only_columns(func.length(StoredRow.field_values))
    sizes = session.scalars(size_query.limit(PAGE_ROW_COUNT + 1)).all()
    if not sizes:
        return [], False
    fitting_row_count = sum(total <= PAGE_BYTE_COUNT for total in accumulate(sizes))
    row_count = min(max(fitting_row_count, 1), PAGE_ROW_COUNT)
    return list(session.scalars(after_cursor.limit(row_count))), row_count < len(sizes)


def has_live_photo(session: Session, account_id: UUID, photo_id: UUID) -> bool:
    row = session.get(StoredRow, (account_id, "photo", photo_id))
    return row is not None and not row.is_deleted
