"""Parsers of single cells. Each raises `RowError` with the column's name and the value."""

import re
import unicodedata
from decimal import Decimal

from wakeline.imo import is_valid_imo
from wakeline.imports.csv_reader import Row
from wakeline.imports.errors import RowError

_PLACEHOLDER = re.compile(r"[-\u2013\u2014?]*|#?n/?a|null|none|tb[acd]", re.IGNORECASE)
# Spreadsheets group digits ("130,818", "130.818") and append zero decimals ("7950.0").
_INTEGER = re.compile(
    r"(?P<digits>[0-9]{1,3}(?:(?P<separator>[,. '\u2019])[0-9]{3})(?:(?P=separator)[0-9]{3}){0,2}"
    r"|[0-9]{1,12})(?:[.,]0+)?"
)
_NUMBER = r"[0-9]{1,3}(?:\.[0-9]+)?"
_COORDINATE = re.compile(
    rf"(?P<sign>[-+]?)(?P<degrees>{_NUMBER})"
    rf"(?:°\s*(?:(?P<minutes>{_NUMBER})'\s*(?:(?P<seconds>{_NUMBER})\")?)?)?"
    r"\s*(?P<hemisphere>[NSEW]?)"
)
_EXPONENT_FORM = re.compile(r"[-+]?[0-9](\.[0-9]{1,17})?E[-+]?[01]?[0-9]", re.IGNORECASE)
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")


def get_optional_cell(row: Row, name: str) -> str | None:
    """Return the cell, or None when it is absent, blank or a placeholder such as `N/A`."""
    text = row.get(name, "")
    if _CONTROL_CHARACTER.search(text):
        raise RowError(f"{name} {text!r} has a control character; check --encoding")
    return None if _PLACEHOLDER.fullmatch(text) else text


def parse_text(row: Row, name: str, max_length: int) -> str:
    text = get_optional_cell(row, name)
    if text is None:
        raise RowError(f"{name} is empty")
    if len(text) > max_length:
        raise RowError(f"{name} has {len(text)} characters; the limit is {max_length}")
    return text


def parse_optional_integer(row: Row, name: str, minimum: int, maximum: int) -> int | None:
    text = get_optional_cell(row, name)
    if text is None:
        return None
    match = _INTEGER.fullmatch(_normalize_number(text))
    value = int(re.sub(r"\D", "", match["digits"])) if match else None
    if value is None or not minimum <= value <= maximum:
        raise RowError(f"{name} {text!r} is not an integer from {minimum} to {maximum}")
    return value


def parse_coordinate(row: Row, name: str, limit_deg: int) -> float:
    """Parse decimal degrees, with a point or a comma, or degrees, minutes and seconds."""
    text = row.get(name, "")
    match = _COORDINATE.fullmatch(_normalize_number(text.replace(",", ".")))
    if match:
        minutes, seconds = float(match["minutes"] or 0), float(match["seconds"] or 0)
        degrees = float(match["degrees"]) + minutes / 60 + seconds / 3600
        if degrees <= limit_deg:
            is_negative = match["sign"] == "-" or match["hemisphere"] in ("S", "W")
            return round(-degrees if is_negative else degrees, 5)
    raise RowError(f"{name} {text!r} is not a coordinate from -{limit_deg} to {limit_deg}")


def parse_optional_imo(row: Row, name: str) -> str | None:
    """Parse an IMO number, with or without the `IMO` prefix, and verify its check digit."""
    digits = {name: row.get(name, "").upper().removeprefix("IMO").strip()}
    number = parse_optional_integer(digits, name, 1_000_000, 9_999_999)
    if number is None:
        return None
    if not is_valid_imo(number):
        raise RowError(f"{name} {number} has a wrong IMO check digit")
    return str(number)


def _normalize_number(text: str) -> str:
    """Return `text` with ASCII digits and signs, and without an exponent."""
    text = unicodedata.normalize("NFKC", text).replace("\u2212", "-")
    if not _EXPONENT_FORM.fullmatch(text):
        return text
    # A spreadsheet that shows 235000001 as 2.35E+08 has lost digits, so that stays invalid.
    number = Decimal(text)
    last_digit_exponent = number.adjusted() + 1 - len(number.as_tuple().digits)
    return text if last_digit_exponent > 0 else f"{number:f}"
