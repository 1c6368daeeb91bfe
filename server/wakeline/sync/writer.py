"""Merges one request's changes into an account's rows."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from wakeline.sync.merge import build_row, merge_change, reconcile_deletion
from wakeline.sync.models import StoredRow, SyncCounters
from wakeline.sync.rows import RowKey, get_row_key, load_live_children, load_rows
from wakeline.sync.schemas import SyncChange

PARENT_KINDS = {"checklistItem": "checklist", "photo": "cruise"}

# For each account, deleted rows included.
MAX_ROW_COUNTS = {
    "cruise": 5_000,
    "checklist": 20_000,
    "checklistItem": 250_000,
    "favourite": 10_000,
    "photo": 50_000,
}


class RejectedChangeError(Exception):
    pass


def get_change_key(change: SyncChange) -> RowKey:
    return change.record.kind, change.record.values.id


def get_parent_key(kind: str, parent_id: UUID | None) -> RowKey | None:
    return None if parent_id is None else (PARENT_KINDS[kind], parent_id)


def get_content(row: StoredRow) -> tuple[dict[str, Any], bool]:
    return row.field_values, row.is_deleted


class ChangeWriter:
    """Call `apply_change` for each change, then `save_rows`, while the account is locked."""

    def __init__(self, session: Session, counters: SyncCounters, changes: list[SyncChange]) -> None:
        self._session = session
        self._counters = counters
        self._rows: dict[RowKey, StoredRow] = {}
        self._stored_contents: dict[RowKey, tuple[dict[str, Any], bool]] = {}
        keys = {get_change_key(change) for change in changes}
        for change in changes:
            record = change.record
            if parent_key := get_parent_key(record.kind, record.values.get_parent_id()):
                keys.add(parent_key)
        self._track_rows(load_rows(session, counters.account_id, keys))

    def apply_change(self, change: SyncChange) -> StoredRow:
        """Return the merged row, or raise `RejectedChangeError` and change nothing."""
        row = self._rows.get(get_change_key(change)) or self._add_row(change)
        if row.parent_id != change.record.values.get_parent_id():
            raise RejectedChangeError(f"a {row.kind} cannot move to another parent")
        merge_change(row, change, self._counters.timestamp)
        return row

    def save_rows(self) -> list[StoredRow]:
        """Propagate deletions, and return the changed rows, each with a new revision."""
        self._reconcile_deletions()
        changed_rows = [
            row
            for key, row in self._rows.items()
            if get_content(row) != self._stored_contents.get(key)
        ]
        # Parents come first, so that a device that pulls in pages gets a list before its items.
        for row in sorted(changed_rows, key=lambda row: row.parent_id is not None):
            self._counters.revision += 1
            row.revision = self._counters.revision
        self._session.add_all([self._counters, *changed_rows])
        self._session.flush()
        return changed_rows

    def _track_rows(self, rows: list[StoredRow]) -> None:
        for row in rows:
            self._rows[get_row_key(row)] = row
            self._stored_contents.setdefault(get_row_key(row), get_content(row))

    def _add_row(self, change: SyncChange) -> StoredRow:
        kind = change.record.kind
        row_count = self._counters.row_counts.get(kind, 0)
        if row_count >= MAX_ROW_COUNTS[kind]:
            raise RejectedChangeError(f"the account has {row_count} {kind} rows, the maximum")
        self._counters.row_counts = {**self._counters.row_counts, kind: row_count + 1}
        row = build_row(self._counters.account_id, change)
        self._rows[get_row_key(row)] = row
        return row

    def _reconcile_deletions(self) -> None:
        deleted_parent_ids = [
            row.id
            for row in self._rows.values()
            if row.is_deleted and row.kind in PARENT_KINDS.values()
        ]
        account_id = self._counters.account_id
        with self._session.no_autoflush:
            self._track_rows(load_live_children(self._session, account_id, deleted_parent_ids))

        children_by_parent_key = defaultdict(list)
        for row in self._rows.values():
            children_by_parent_key[get_parent_key(row.kind, row.parent_id)].append(row)
        for key, row in self._rows.items():
            reconcile_deletion(row, children_by_parent_key[key])
