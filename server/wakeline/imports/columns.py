"""Matching of a file's header to the columns that an importer reads."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from textwrap import shorten

from wakeline.imports.errors import ImportFileError
from wakeline.text import normalize_text

MAX_HEADER_DESCRIPTION_LENGTH = 600


@dataclass(frozen=True, slots=True)
class Column:
    """A column, found under `name` or one of `synonyms`, ignoring case and punctuation.

    A required column may be absent when the file has one of its `alternatives`. Whitespace in
    cells is trimmed and collapsed, unless `is_verbatim`.
    """

    name: str
    synonyms: tuple[str, ...] = ()
    is_required: bool = True
    alternatives: tuple[str, ...] = ()
    is_verbatim: bool = False


def match_columns(
    header: Sequence[str], columns: Sequence[Column], headers: Mapping[str, str]
) -> dict[str, int]:
    """Return the index in `header` of each column that it has. `headers` overrides the names."""
    names = [column.name for column in columns]
    if unknown_names := sorted(headers.keys() - names):
        raise ImportFileError(
            f"--column {unknown_names[0]} is not a column of this import: {', '.join(names)}"
        )

    keys = [_normalize_header(cell) for cell in header]
    indexes = {}
    for column in columns:
        is_overridden = column.name in headers
        candidates = [headers[column.name]] if is_overridden else [column.name, *column.synonyms]
        matching_keys = [key for key in map(_normalize_header, candidates) if key in keys]
        if matching_keys:
            indexes[column.name] = keys.index(matching_keys[0])
    return indexes


def describe_missing_columns(
    header: Sequence[str], columns: Sequence[Column], headers: Mapping[str, str]
) -> str | None:
    """Return a message that names the missing columns and the option to add, or None."""
    indexes = match_columns(header, columns, headers)
    problems = []
    for column in columns:
        accepted_names = (column.name, *column.alternatives)
        if column.name in headers and column.name not in indexes:
            problems.append(f"--column {column.name}={headers[column.name]} matches no header")
        elif column.is_required and indexes.keys().isdisjoint(accepted_names):
            problems.append(
                f"the file has no {' or '.join(accepted_names)} column; "
                f"name it with --column {column.name}=HEADER"
            )
    if not problems:
        return None
    description = shorten(", ".join(header), MAX_HEADER_DESCRIPTION_LENGTH)
    return "\n".join([*problems, f"the header is: {description}"])


def _normalize_header(text: str) -> str:
    return normalize_text(text).replace(" ", "")
