"""The merge rules: the latest timestamp wins for each field, and a tie keeps the stored value.

These functions use no database or clock. They replace a row's JSON attributes and never mutate
them, because SQLAlchemy detects only assignments.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from wakeline.sync.models import StoredRow
from wakeline.sync.schemas import DELETION_FIELD, SyncChange

DATE_FIELDS = ("departDate", "returnDate")
WELCOME_FIELD = "welcomeSent"
# These change as a side effect of other actions, so they do not restore a deleted row.
NON_RESTORING_FIELDS = frozenset({"sortIndex", "cruiseId", WELCOME_FIELD})
MAX_CLAMPED_TIMESTAMP_COUNT = 64


def build_row(account_id: UUID, change: SyncChange) -> StoredRow:
    """Return a row with the change's values and no timestamps."""
    values = change.record.values
    return StoredRow(
        account_id=account_id,
        kind=change.record.kind,
        id=values.id,
        parent_id=values.get_parent_id(),
        is_deleted=change.is_deleted,
        field_values=values.model_dump(mode="json"),
        field_timestamps={},
        clamped_timestamps=[],
    )


def get_field_timestamp(row: StoredRow, field: str) -> int:
    return row.field_timestamps.get(field, -1)


def merge_field(row: StoredRow, field: str, value: Any, timestamp: int) -> None:
    if timestamp <= get_field_timestamp(row, field):
        return
    row.field_timestamps = {**row.field_timestamps, field: timestamp}
    if field == DELETION_FIELD:
        row.is_deleted = value
    else:
        row.field_values = {**row.field_values, field: value}


def clamp_timestamp(row: StoredRow, timestamp: int, now: int) -> int:
    """Limit `timestamp` to the `now` at which the row first received it.

    Clamping a repeated request to its own `now` would overwrite edits made since the first.
    """
    for sent_timestamp, applied_timestamp in row.clamped_timestamps:
        if sent_timestamp == timestamp:
            return applied_timestamp
    if timestamp <= now:
        return timestamp
    pairs = [*row.clamped_timestamps, [timestamp, now]]
    row.clamped_timestamps = pairs[-MAX_CLAMPED_TIMESTAMP_COUNT:]
    return now


def merge_dates(row: StoredRow, values: dict[str, Any], timestamps: dict[str, int]) -> None:
    """Merge a cruise's two dates as one field, and `welcomeSent` only for the dates that won."""
    date_timestamp = max(timestamps.get(field, -1) for field in DATE_FIELDS)
    previous_dates = [row.field_values[field] for field in DATE_FIELDS]
    for field in DATE_FIELDS:
        merge_field(row, field, values[field], date_timestamp)

    dates = [row.field_values[field] for field in DATE_FIELDS]
    if dates != previous_dates:
        row.field_values = {**row.field_values, WELCOME_FIELD: values[WELCOME_FIELD]}
        row.field_timestamps = {**row.field_timestamps, WELCOME_FIELD: date_timestamp}
    if WELCOME_FIELD in timestamps and dates == [values[field] for field in DATE_FIELDS]:
        merge_field(row, WELCOME_FIELD, values[WELCOME_FIELD], timestamps[WELCOME_FIELD])


def merge_change(row: StoredRow, change: SyncChange, now: int) -> None:
    """Merge the change's stamped fields. An edit that is later than a deletion restores the row."""
    values = {**change.record.values.model_dump(mode="json"), DELETION_FIELD: change.is_deleted}
    timestamps = {
        field: clamp_timestamp(row, timestamp, now)
        for field, timestamp in change.timestamps.items()
    }
    if row.kind == "cruise":
        merge_dates(row, values, timestamps)
    for field in timestamps.keys() - {*DATE_FIELDS, WELCOME_FIELD}:
        merge_field(row, field, values[field], timestamps[field])
    if not change.is_deleted:
        for field in timestamps.keys() - NON_RESTORING_FIELDS:
            merge_field(row, DELETION_FIELD, False, timestamps[field])


def reconcile_deletion(parent: StoredRow, children: Sequence[StoredRow]) -> None:
    """Restore `parent` if a child was edited after its deletion, otherwise delete the children."""
    live_children = [child for child in children if not child.is_deleted]
    for child in live_children:
        merge_field(parent, DELETION_FIELD, False, get_field_timestamp(child, DELETION_FIELD))
    if parent.is_deleted:
        deletion_timestamp = get_field_timestamp(parent, DELETION_FIELD)
        for child in live_children:
            child.is_deleted = True
            child.field_timestamps = {**child.field_timestamps, DELETION_FIELD: deletion_timestamp}
