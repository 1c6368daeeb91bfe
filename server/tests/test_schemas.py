import pytest
from pydantic import ValidationError

from wakeline.schemas import ApiModel


class Example(ApiModel):
    ship_name: str = ""
    port_names: list[str] | None = None


def test_fields_serialise_in_camel_case():
    assert Example(ship_name="Noordam").model_dump() == {"shipName": "Noordam", "portNames": None}


@pytest.mark.parametrize("fields", [{"shipName": "a\ud83d"}, {"portNames": ["\udc00"]}])
def test_lone_surrogate_is_rejected(fields):
    with pytest.raises(ValidationError):
        Example.model_validate(fields)
