from datetime import datetime
from uuid import UUID

from pydantic import Field

from wakeline.schemas import ApiModel


class AccountCredentials(ApiModel):
    token: str
    user_id: UUID


class LinkCode(ApiModel):
    code: str
    expires_at: datetime


class RecoveryCode(ApiModel):
    code: str


class CodeAttempt(ApiModel):
    code: str = Field(min_length=1, max_length=100)
    previous_token: str | None = Field(
        default=None, max_length=1000, description="The token of the account that the device leaves"
    )
