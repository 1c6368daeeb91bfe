"""Words that crews add to a port's name: its country, its state or a kind of berth."""

from collections import defaultdict

from babel.core import get_global

from wakeline.catalog.countries import COUNTRY_NAMES
from wakeline.catalog.regions import Region
from wakeline.ports.port_names import build_name_key
from wakeline.text import normalize_text

# Country codes and regions. A port is in a scope that holds its country code or its region.
Scope = frozenset[str]

_INFORMAL_QUALIFIERS = {
    Region.ALASKA: "AK, Alaska",
    Region.PACIFIC_COAST: "BC, British Columbia, WA, Washington, OR, Oregon, CA, California",
    Region.US_EAST_GULF: "AL, Alabama, FL, FLA, Florida, GA, LA, Louisiana, MD, Maryland, NJ, "
    "New Jersey, NY, SC, TX, Texas, VA, Virginia",
    Region.CANADA_NEW_ENGLAND: "MA, Massachusetts, ME, Maine, RI, Rhode Island, NB, "
    "New Brunswick, NL, Newfoundland, NS, Nova Scotia, PE, PEI, QC, Quebec",
    Region.PACIFIC_ISLANDS: "HI, Hawaii",
    Region.CARIBBEAN: "AN, BWI, NA, WI, West Indies",
    "AE": "UAE",
    "AU": "NSW, NT, QLD, Queensland, SA, TAS, Tasmania, VIC, WA",
    "BM": "BDA",
    "BQ": "Bonaire",
    "BR": "Brasil",
    "BS": "BAH",
    "DE": "GER",
    "DK": "DEN",
    "DO": "DR, Dom Rep",
    "ES": "Canaries, Canary Islands, Espana, SP",
    "FR": "Corsica",
    "GB": "England, Scotland, UK, Wales",
    "GR": "Crete, GRE",
    "HR": "CRO",
    "IT": "Italia, Sardinia, Sicily",
    "JP": "JAP",
    "KR": "Korea",
    "NL": "Holland",
    "PT": "POR",
    "SX": "St Maarten",
    "TR": "Turkey",
    "VG": "BVI",
    "VI": "USVI",
}

_FILLER_WORDS = frozenset(
    normalize_text(
        "anch, anchor, anchorage, berth, city, cruise, dock, for, hafen, hamn, harbor, harbour, "
        "havn, hbr, hrb, island, isl, of, off, pier, port, quay, road, roads, terminal, the"
    ).split()
)


def _index_scopes() -> dict[str, Scope]:
    qualifiers = [(code, code) for code in COUNTRY_NAMES]
    for code, name in COUNTRY_NAMES.items():
        qualifiers += [(part, code) for part in (name, *name.split(" & "))]
    # CLDR lists the ISO 3166-1 alpha-3 codes as aliases of the alpha-2 codes.
    for alias, codes in get_global("territory_aliases").items():
        qualifiers += [(alias, code) for code in codes if alias.isalpha()]
    for area, names in _INFORMAL_QUALIFIERS.items():
        qualifiers += [(name, area) for name in names.split(", ")]

    areas_by_key = defaultdict(set)
    for name, area in qualifiers:
        areas_by_key[build_name_key(normalize_text(name).split())].add(area)
    return {key: frozenset(areas) for key, areas in areas_by_key.items()}


_SCOPES_BY_KEY = _index_scopes()


def find_scope(words: list[str]) -> Scope | None:
    """Return the scope of the country or state that `words` name, if they name one."""
    return _SCOPES_BY_KEY.get(build_name_key(words))


def is_filler_word(word: str) -> bool:
    """Return whether `word` is a kind of berth, a berth's number or a berth's letter."""
    return word in _FILLER_WORDS or word.isdigit() or len(word) == 1
