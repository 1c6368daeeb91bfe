"""The syntax of crew-typed AIS destinations: legs, codes and qualified names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from wakeline.ports.destination_qualifiers import Scope, find_scope, is_filler_word
from wakeline.text import normalize_text

LOCATION_CODE_LENGTH = 3

# In "TO TBU" and "NUKUALOFA, TO", the word is Tonga's country code.
_LEG_SEPARATOR = re.compile(r">|^to (?=.{4})| to ")
_WAYPOINT = re.compile(r"\bvia\b.*")
_SHUTTLE = re.compile(r"<[-= ]*>")
_CODE_PAIR = re.compile(r"([a-z]{2}) ?[a-z0-9]{2,3} (([a-z]{2}) ?[a-z0-9]{3})")


@dataclass(frozen=True, slots=True)
class Reading:
    """One way to split a leg into a port's name or code and the words around it."""

    words: list[str]
    scope: Scope | None
    has_filler: bool


def extract_last_leg(text: str) -> str:
    """Return what follows the last `>` or "to", in lower case and without a "via" waypoint.

    `@` is the AIS padding character. `A<>B` has no direction, so its result is empty.
    """
    route = text.partition("@")[0].lower().replace("_", " ").strip()
    if _SHUTTLE.search(route):
        return ""
    return _WAYPOINT.sub("", _LEG_SEPARATOR.split(route)[-1])


def extract_second_code(leg: str) -> str | None:
    """Return the second code of a pair that has no arrow, such as "USGB1-USKTN"."""
    pair = _CODE_PAIR.fullmatch(normalize_text(leg))
    return pair[2] if pair and find_scope([pair[1]]) and find_scope([pair[3]]) else None


def list_readings(leg: str) -> list[Reading]:
    """Return the possible readings of `leg`, those with the longest name first."""
    words = normalize_text(leg).split()
    prefixes = {index: _parse_qualifiers(words[:index]) for index in range(len(words))}
    suffixes = {index: _parse_qualifiers(words[index:]) for index in range(1, len(words) + 1)}
    readings = [
        Reading(
            words[start:end], suffix.scope or prefix.scope, prefix.has_filler or suffix.has_filler
        )
        for start, prefix in prefixes.items()
        for end, suffix in suffixes.items()
        if start < end and prefix and suffix
    ]
    readings.sort(key=lambda reading: -len(reading.words))
    return [variant for reading in readings for variant in _expand_code(reading)]


def _expand_code(reading: Reading) -> Iterator[Reading]:
    """Yield `reading`, then its reading as a code without a space, such as "usjnu"."""
    yield reading
    word = reading.words[0]
    country, location_code = word[:-LOCATION_CODE_LENGTH], word[-LOCATION_CODE_LENGTH:]
    if len(reading.words) == 1 and len(country) in (2, 3) and (scope := find_scope([country])):
        yield Reading([location_code], scope, reading.has_filler)


def _parse_qualifiers(words: list[str]) -> Reading | None:
    """Return a nameless reading if `words` are only countries, states and filler words."""
    if not words:
        return Reading([], None, has_filler=False)
    for end in range(len(words), 0, -1):
        scope = find_scope(words[:end])
        if scope and (rest := _parse_qualifiers(words[end:])):
            return Reading([], scope, rest.has_filler)
    if is_filler_word(words[0]) and (rest := _parse_qualifiers(words[1:])):
        return Reading([], rest.scope, has_filler=True)
    return None
