"""Search of ships by name."""

from collections.abc import Mapping

from rapidfuzz import fuzz, process

from wakeline.text import normalize_text

MAX_RESULTS = 50
MIN_FUZZY_QUERY_LENGTH = 4
MIN_FUZZY_SCORE = 75


def search_names(normalized_names_by_id: Mapping[str, str], query: str) -> list[str]:
    """Return ids: name prefixes, word prefixes, then other substrings; without any, near misses."""
    text = normalize_text(query)
    if not text:
        return []
    matches = sorted(
        (not name.startswith(text), f" {text}" not in f" {name}", name, ship_id)
        for ship_id, name in normalized_names_by_id.items()
        if text in name
    )
    if matches or len(text) < MIN_FUZZY_QUERY_LENGTH:
        return [match[-1] for match in matches[:MAX_RESULTS]]
    near_misses = process.extract(
        text,
        normalized_names_by_id,
        scorer=fuzz.partial_ratio,
        score_cutoff=MIN_FUZZY_SCORE,
        limit=MAX_RESULTS,
    )
    return [ship_id for _, _, ship_id in near_misses]
