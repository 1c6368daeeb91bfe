import pytest

from wakeline.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Kuşadası", "kusadasi"), ("Málaga", "malaga"), ("Tromsø", "tromso")],  # noqa: RUF001
)
def test_folds_letters_to_lower_case_ascii(text, expected):
    assert normalize_text(text) == expected


def test_replaces_punctuation_with_single_spaces():
    assert normalize_text(" St. Thomas,  USVI! ") == "st thomas usvi"
