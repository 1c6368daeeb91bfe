from enum import StrEnum

from pydantic import ConfigDict, Field

from wakeline.schemas import ApiModel


class UsageEventName(StrEnum):
    APP_OPENED = "app_opened"
    CRUISE_ADDED = "cruise_added"
    CHECKLIST_ADDED = "checklist_added"
    FAVOURITE_TOGGLED = "favourite_toggled"
    QUOTE_REQUESTED = "quote_requested"


class UsageEventBatch(ApiModel):
    model_config = ConfigDict(extra="forbid")

    names: list[UsageEventName] = Field(min_length=1, max_length=100)
