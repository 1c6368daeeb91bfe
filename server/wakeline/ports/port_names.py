"""An index of ports by name, alias and UN/LOCODE."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

from wakeline.catalog.ports import PortRecord
from wakeline.text import normalize_text

MIN_TYPO_LENGTH = 5
MIN_TWO_TYPO_LENGTH = 11
MIN_PREFIX_LENGTH = 6
MIN_PREFIX_RATIO = 0.6
REGULAR_CRUISE_TIER = 2

_LOCODE = re.compile(r"[A-Z]{2}[A-Z2-9]{3}")
_CONSONANTS = re.compile(r"[a-z][^aeiou\d]{2}")
# AIS has no diacritics, so Nordic and German crews write "BODOE" and "FLAAM".
_DIGRAPHS = str.maketrans({"å": "aa", "ä": "ae", "ö": "oe", "ø": "oe", "ü": "ue"})
_ABBREVIATIONS = {
    "fort": "ft",
    "point": "pt",
    "port": "pt",
    "pto": "pt",
    "puerto": "pt",
    "saint": "st",
    "santa": "sta",
    "sint": "st",
}


def build_name_key(words: Sequence[str]) -> str:
    """Join normalised `words`, so that "Ft Lauderdale" and "Fort Lauderdale" share a key."""
    return "".join(_ABBREVIATIONS.get(word, word) for word in words if word != "and")


def _list_name_keys(words: Sequence[str]) -> set[str]:
    """Return the abbreviated key and the literal one, which matches "PORTCANAVERAL"."""
    return {build_name_key(words), "".join(words)}


class PortNameIndex:
    """Finds candidates by spelling alone. All arguments are normalised text."""

    def __init__(self, ports: Iterable[PortRecord]) -> None:
        self._ports_by_key: defaultdict[str, list[PortRecord]] = defaultdict(list)
        self._ports_by_location: defaultdict[str, list[PortRecord]] = defaultdict(list)
        self._regular_ports: list[tuple[str, PortRecord]] = []
        for port in ports:
            self._add_port(port)
        self._cruise_keys_by_initial: defaultdict[str, list[str]] = defaultdict(list)
        for key, namesakes in self._ports_by_key.items():
            if len(key) >= MIN_TYPO_LENGTH and any(port.cruise_tier for port in namesakes):
                self._cruise_keys_by_initial[key[0]].append(key)

    def find_by_name(self, words: Sequence[str]) -> list[PortRecord]:
        """Return the ports that have `words` as their name or as an alias."""
        return [port for key in _list_name_keys(words) for port in self._ports_by_key.get(key, ())]

    def find_by_location_code(self, location_code: str) -> list[PortRecord]:
        """Return the ports of all countries whose UN/LOCODE ends in `location_code`."""
        return self._ports_by_location.get(location_code, [])

    def find_by_abbreviation(self, letters: str) -> list[PortRecord]:
        """Return the regular cruise ports that three `letters` shorten ("jun", "skg")."""
        gap = ".{0,2}" if _CONSONANTS.fullmatch(letters) else ""
        pattern = re.compile(gap.join(letters))
        return [port for name, port in self._regular_ports if pattern.match(name)]

    def find_by_similar_name(self, words: Sequence[str]) -> list[PortRecord]:
        """Return the ports whose name `words` misspell or truncate, given a right first letter."""
        similar_keys: list[str] = []
        for text in _list_name_keys(words):
            if len(text) < MIN_TYPO_LENGTH:
                continue
            keys = self._cruise_keys_by_initial.get(text[0], [])
            max_edit_count = 2 if len(text) >= MIN_TWO_TYPO_LENGTH else 1
            matches = process.extract(text, keys, scorer=OSA.distance, score_cutoff=max_edit_count)
            similar_keys += [key for key, _, _ in matches]
            if len(text) >= MIN_PREFIX_LENGTH:
                max_length = len(text) / MIN_PREFIX_RATIO
                similar_keys += [
                    key for key in keys if key.startswith(text) and len(key) <= max_length
                ]
        return [port for key in similar_keys for port in self._ports_by_key[key]]

    def _add_port(self, port: PortRecord) -> None:
        codes = [text for text in (port.id, *port.aliases) if _LOCODE.fullmatch(text)]
        for code in codes:
            self._ports_by_location[code[2:].lower()].append(port)
        for name in (port.name, *(alias for alias in port.aliases if alias not in codes)):
            for spelling in {name.lower(), name.lower().translate(_DIGRAPHS)}:
                for key in _list_name_keys(normalize_text(spelling).split()):
                    self._ports_by_key[key].append(port)
        if port.cruise_tier >= REGULAR_CRUISE_TIER:
            self._regular_ports.append((normalize_text(port.name).replace(" ", ""), port))
