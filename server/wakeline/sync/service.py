"""One sync: merge the device's changes, then return the rows that it has not seen."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.orm import Session

from wakeline.accounts.service import lock_account
from wakeline.sync.models import StoredRow, SyncCounters
from wakeline.sync.rows import get_row_key, load_page
from wakeline.sync.schemas import SyncChange, SyncRejection, SyncRequest, SyncResponse, SyncRow
from wakeline.sync.writer import ChangeWriter, RejectedChangeError


@dataclass
class PushResult:
    accepted_rows: list[StoredRow] = field(default_factory=list)
    rejections: list[SyncRejection] = field(default_factory=list)
    deleted_photo_ids: list[UUID] = field(default_factory=list)


def describe_validation_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(map(str, ("change", *first_error["loc"])))
    return f"{location}: {first_error['msg']}"


def push_changes(
    session: Session, counters: SyncCounters, unvalidated_changes: Sequence[object]
) -> PushResult:
    result = PushResult()
    changes: dict[int, SyncChange] = {}
    for index, unvalidated_change in enumerate(unvalidated_changes):
        try:
            changes[index] = SyncChange.model_validate(unvalidated_change)
        except ValidationError as error:
            detail = describe_validation_error(error)
            result.rejections.append(SyncRejection(change_index=index, detail=detail))

    writer = ChangeWriter(session, counters, list(changes.values()))
    for index, change in changes.items():
        try:
            result.accepted_rows.append(writer.apply_change(change))
        except RejectedChangeError as error:
            result.rejections.append(SyncRejection(change_index=index, detail=str(error)))
    result.deleted_photo_ids = [
        row.id for row in writer.save_rows() if row.kind == "photo" and row.is_deleted
    ]
    return result


def serialize_row(row: StoredRow) -> SyncRow:
    return SyncRow.model_validate(
        {
            "record": {"kind": row.kind, "values": row.field_values},
            "is_deleted": row.is_deleted,
            "timestamp": max(row.field_timestamps.values(), default=0),
        }
    )


def sync_changes(
    session: Session, account_id: UUID, request: SyncRequest, now: int
) -> tuple[SyncResponse, list[UUID]]:
    """Return the response, and the ids of the photo rows that this request deleted.

    Writers hold the account's lock until they commit, so revisions become visible in order and
    a request without changes needs no lock.
    """
    if request.changes:
        lock_account(session, account_id)
    counters = session.get(SyncCounters, account_id) or SyncCounters(
        account_id=account_id, revision=0, timestamp=0, row_counts={}
    )
    is_cursor_unknown = request.cursor > counters.revision
    server_timestamp = max(now, counters.timestamp + 1)
    pushed = PushResult()
    if request.changes:
        counters.timestamp = server_timestamp
        pushed = push_changes(session, counters, request.changes)

    page, has_more = load_page(session, account_id, request.cursor)
    # A change that lost the merge has no new revision, but its device needs the winning values.
    rows_by_key = {get_row_key(row): row for row in (*page, *pushed.accepted_rows)}
    rows = [serialize_row(row) for row in rows_by_key.values()]
    response = SyncResponse(
        user_id=account_id,
        cursor=page[-1].revision if page else request.cursor,
        has_more=has_more,
        is_cursor_unknown=is_cursor_unknown,
        server_timestamp=max([server_timestamp, *(row.timestamp for row in rows)]),
        rows=rows,
        rejections=pushed.rejections,
    )
    return response, pushed.deleted_photo_ids
