"""The request and response of `PUT /sync`. Timestamps are epoch milliseconds."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, SkipValidation, model_validator

from wakeline.schemas import ApiModel
from wakeline.sync.values import (
    MAX_SAFE_INTEGER,
    Checklist,
    ChecklistItem,
    Cruise,
    Favourite,
    Photo,
)

MAX_CHANGES_PER_REQUEST = 500
DELETION_FIELD = "isDeleted"

NonNegativeSafeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class CruiseRecord(ApiModel):
    kind: Literal["cruise"]
    values: Cruise


class ChecklistRecord(ApiModel):
    kind: Literal["checklist"]
    values: Checklist


class ChecklistItemRecord(ApiModel):
    kind: Literal["checklistItem"]
    values: ChecklistItem


class FavouriteRecord(ApiModel):
    kind: Literal["favourite"]
    values: Favourite


class PhotoRecord(ApiModel):
    kind: Literal["photo"]
    values: Photo


SyncRecord = Annotated[
    CruiseRecord | ChecklistRecord | ChecklistItemRecord | FavouriteRecord | PhotoRecord,
    Field(discriminator="kind"),
]


class SyncChange(ApiModel):
    """A whole row as the device holds it. Only the fields in `timestamps` are merged."""

    record: SyncRecord
    is_deleted: bool
    timestamps: dict[str, NonNegativeSafeInteger] = Field(
        min_length=1, description="The edit time of each changed field, `isDeleted` included"
    )

    @model_validator(mode="after")
    def check_timestamp_fields(self) -> Self:
        fields = {field.alias for field in type(self.record.values).model_fields.values()}
        if not self.timestamps.keys() <= {*fields, DELETION_FIELD}:
            raise ValueError(f"timestamps names a field that a {self.record.kind} does not have")
        return self


class SyncRequest(ApiModel):
    cursor: NonNegativeSafeInteger = Field(description="The previous response's cursor, or 0")
    # The service validates each change, so that an invalid one does not fail the request.
    changes: list[SkipValidation[SyncChange]] = Field(max_length=MAX_CHANGES_PER_REQUEST)


class SyncRow(ApiModel):
    record: SyncRecord
    is_deleted: bool
    timestamp: int = Field(description="The latest timestamp of any field")


class SyncRejection(ApiModel):
    change_index: int
    detail: str


class SyncResponse(ApiModel):
    user_id: UUID
    cursor: int
    has_more: bool
    is_cursor_unknown: bool = Field(
        description="The request's cursor is ahead of the account, as after a restored backup"
    )
    server_timestamp: int
    rows: list[SyncRow] = Field(
        description="One page of rows after the request's cursor, and each accepted change's row"
    )
    rejections: list[SyncRejection]
