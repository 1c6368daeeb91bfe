"""English country names by ISO 3166-1 alpha-2 code."""

from babel import Locale

# Unicode CLDR names, except where travellers use a shorter one.
COUNTRY_NAMES: dict[str, str] = {
    **{code: name for code, name in Locale("en").territories.items() if code.isalpha()},
    "HK": "Hong Kong",
    "MM": "Myanmar",
    "MO": "Macao",
}
