"""Parsing of schedule times. An ambiguous date stops the import; it is never guessed."""

import re
from contextlib import suppress
from datetime import date, datetime, time

from dateutil import parser

from wakeline.imports.errors import ImportFileError, RowError

MIN_YEAR = 1970
MAX_YEAR = 2200

_CLOCK = r"(?P<clock>\d{1,2}(?::\d\d|\s?[AP]\.?M\b).*)"
_DATE_AND_CLOCK = re.compile(rf"(?:(?P<date>.*?)(?:,?\s|T))??{_CLOCK}", re.IGNORECASE)
_CLOCK_WITHOUT_COLON = re.compile(r"(\d{1,2})[.h]?(\d\d)(\s?[AP]M)?", re.IGNORECASE)
_TIME_DIRECTIVES = re.compile(r",?[\sT]?%[HI].*")
# dateutil would look up an abbreviation such as EST in the server's own zone, or ignore it.
_SUPPORTED_CLOCK = re.compile(
    r"[0-9]{1,2}(:[0-9]{2}){0,2}(\.[0-9]+)?\s?([AP]\.?M\.?)?\s?(Z|UTC|[+-][01][0-9](:?[0-5][0-9])?)?",
    re.IGNORECASE,
)


def split_date_and_clock(text: str) -> tuple[str | None, str]:
    """Split `2027-03-01 08:00` into its date and clock time. The date may be absent."""
    if match := _CLOCK_WITHOUT_COLON.fullmatch(text):
        return None, f"{match[1]}:{match[2]}{match[3] or ''}"
    match = _DATE_AND_CLOCK.fullmatch(text)
    if match is None:
        raise RowError(f"{text!r} has no clock time")
    return match["date"], match["clock"]


def parse_clock(text: str) -> time:
    """Parse a 12-hour or 24-hour time, with its UTC offset if it has one."""
    if _SUPPORTED_CLOCK.fullmatch(text):
        with suppress(ValueError, OverflowError):
            return parser.parse(text.upper()).timetz()
    raise RowError(f"{text!r} is not a clock time")


def parse_date(text: str, date_format: str | None) -> date:
    """Parse a date in `date_format`, or without it, one that has only one reading."""
    value = _parse_with_format(text, date_format) if date_format else _parse_unambiguous(text)
    if value is None or not MIN_YEAR <= value.year <= MAX_YEAR:
        expectation = f"--date-format {date_format}" if date_format else "a valid date"
        raise RowError(f"date {text!r} does not match {expectation}")
    return value


def _parse_with_format(text: str, date_format: str) -> date | None:
    date_format = _TIME_DIRECTIVES.sub("", date_format)
    if value := _try_format(text, date_format):
        return value
    swapped_format = re.sub("%[dm]", lambda match: "%m" if match[0] == "%d" else "%d", date_format)
    if _try_format(text, swapped_format):
        # The rows whose day is 12 or less would otherwise be imported with a wrong date.
        raise ImportFileError(
            f"date {text!r} does not match --date-format {date_format}; try {swapped_format}"
        )
    return None


def _try_format(text: str, date_format: str) -> date | None:
    try:
        return datetime.strptime(text, date_format).date()  # noqa: DTZ007
    except (ValueError, re.error):
        return None


def _parse_unambiguous(text: str) -> date | None:
    """Parse `text` under opposite assumptions, and accept it when they agree."""
    starts_with_year = re.match(r"\d{4}", text) is not None
    try:
        readings = {
            parser.parse(
                text,
                default=datetime(year, month, month),  # noqa: DTZ001
                dayfirst=is_day_first and not starts_with_year,
                ignoretz=True,
            ).date()
            for year, month, is_day_first in ((2000, 1, False), (2004, 3, True))
        }
    except (ValueError, ArithmeticError):
        return None
    if len(readings) > 1:
        raise ImportFileError(
            f"date {text!r} is ambiguous or incomplete; give its format with --date-format, "
            "such as --date-format %d/%m/%Y or --date-format %m/%d/%y"
        )
    return readings.pop()
