"""The fields of each kind of synced row. Text lengths are in Unicode code points."""

from datetime import date
from typing import Annotated, Literal, Self
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import AwareDatetime, Field, model_validator

from wakeline.schemas import ApiModel

# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1

ReferenceId = Annotated[str, Field(min_length=1, max_length=64)]
SortIndex = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
PixelCount = Annotated[int, Field(ge=1, le=100_000)]


class RowValues(ApiModel):
    id: UUID

    def get_parent_id(self) -> UUID | None:
        """Return the id of the row whose deletion also deletes this one."""
        return None


class Cruise(RowValues):
    ship_id: ReferenceId | None
    ship_name: str = Field(min_length=1, max_length=100)
    line: str | None = Field(max_length=100)
    depart_date: date
    return_date: date
    embark_port_id: ReferenceId | None
    destinations: list[ReferenceId] = Field(max_length=300)
    cabin: str | None = Field(max_length=30)
    memories: str = Field(max_length=20_000)
    welcome_sent: bool

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.return_date < self.depart_date:
            raise ValueError("returnDate is before departDate")
        return self


class Checklist(RowValues):
    cruise_id: UUID | None
    title: str = Field(min_length=1, max_length=60)
    template: Literal["packing", "excursions", "blank"]
    sort_index: SortIndex


class ChecklistItem(RowValues):
    list_id: UUID
    text: str = Field(min_length=1, max_length=200)
    done: bool
    sort_index: SortIndex

    def get_parent_id(self) -> UUID:
        return self.list_id


class Favourite(RowValues):
    """The id is the version 5 UUID of the URL `wakeline:KIND:REF_ID`, which makes it unique."""

    kind: Literal["ship", "port"]
    ref_id: ReferenceId
    sort_index: SortIndex
    created_at: AwareDatetime

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.id != derive_favourite_id(self.kind, self.ref_id):
            raise ValueError("id is not derived from kind and refId")
        return self


class Photo(RowValues):
    cruise_id: UUID
    sort_index: SortIndex
    width: PixelCount
    height: PixelCount

    def get_parent_id(self) -> UUID:
        return self.cruise_id


def derive_favourite_id(kind: str, ref_id: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"wakeline:{kind}:{ref_id}")
