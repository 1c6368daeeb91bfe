from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from wakeline.catalog.regions import Region
from wakeline.schemas import ApiModel, EmailAddress

MAX_NAME_LENGTH = 100
MAX_NOTES_LENGTH = 1000


class Budget(StrEnum):
    LOW = "low"
    MID = "mid"
    HIGH = "high"
    LUXURY = "luxury"


class QuoteStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class QuoteSubmission(ApiModel):
    id: UUID = Field(description="Chosen by the client. Repeating an id creates nothing.")
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    email: EmailAddress
    region: Region
    # A past month is accepted, because a request can wait on an offline phone.
    month: str = Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")
    travellers: int = Field(ge=1, le=12)
    budget: Budget
    notes: str = Field(max_length=MAX_NOTES_LENGTH)


class Quote(QuoteSubmission):
    status: QuoteStatus
    created_at: datetime
