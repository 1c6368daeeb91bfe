import pytest

from wakeline.ships.search import search_names

NAMES = ["enchanted princess", "harmony of the seas", "msc harmonia", "le boreal", "aida sol"]


def search_ships(query):
    return search_names({name: name for name in NAMES}, query)


def test_name_prefix_ranks_before_word_prefix_and_substring():
    assert search_ships("ha") == ["harmony of the seas", "msc harmonia", "enchanted princess"]


def test_case_and_accents_are_ignored():
    assert search_ships("BORÉAL") == ["le boreal"]


def test_typo_is_tolerated():
    assert search_ships("enchnated") == ["enchanted princess"]


@pytest.mark.parametrize("query", ["%%", "100%", "zzzzzz"])
def test_unrelated_text_matches_nothing(query):
    assert search_ships(query) == []
