"""The base of every request and response model, and shared field types."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# A pattern, so that the app can apply the same rule offline. It admits no character that has
# a meaning in a mail header.
EMAIL_PATTERN = r"^[A-Za-z0-9_&+'-]+(\.[A-Za-z0-9_&+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z0-9-]{2,}$"

EmailAddress = Annotated[str, Field(max_length=254, pattern=EMAIL_PATTERN)]


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
        # Any string constraint makes pydantic decode the value as UTF-8. That rejects lone
        # surrogates, which JSON allows and the database driver does not.
        str_min_length=0,
    )
