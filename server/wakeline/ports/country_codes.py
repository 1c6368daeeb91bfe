"""ISO country codes for the country names of port directories."""

import re

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.text import normalize_text

# Names in the World Port Index that differ from Unicode CLDR's by more than spelling.
_DIRECTORY_NAMES = {
    "Burma": "MM",
    "Cabo Verde": "CV",
    "Federated States of Micronesia": "FM",
    "Johnson Atoll": "UM",
    "Johnston Atoll": "UM",
    "Macau": "MO",
    "Midway Islands": "UM",
    "Saint Helena, Ascension, and Tristan da Cunha": "SH",
    "Svalbard": "SJ",
    "Turkey": "TR",
    "Wake Island": "UM",
}


def _normalize_country_name(name: str) -> str:
    words = normalize_text(name).replace("saint ", "st ")
    return re.sub(r"\b(and|the)\b| ", "", words)


_CODES_BY_NAME = {
    _normalize_country_name(name): code
    for name, code in [
        *((name, code) for code, name in COUNTRY_NAMES.items()),
        *((code, code) for code in COUNTRY_NAMES),
        *_DIRECTORY_NAMES.items(),
    ]
}


def find_country_code(text: str) -> str | None:
    """Return the ISO 3166-1 alpha-2 code for a country's English name or code."""
    without_parentheses = text.partition("(")[0]
    return _CODES_BY_NAME.get(_normalize_country_name(text)) or _CODES_BY_NAME.get(
        _normalize_country_name(without_parentheses)
    )
