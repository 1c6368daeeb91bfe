"""The CSV reader that every importer shares."""

import csv
import io
from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import Generic, TypeVar

from wakeline.imports.columns import Column, describe_missing_columns, match_columns
from wakeline.imports.errors import ImportFileError, RowError

DELIMITERS = ",;\t|"
MAX_HEADER_ROW = 20
MAX_ROW_COUNT = 200_000
REPORTED_CAUSE_COUNT = 5

Record = TypeVar("Record")
Row = Mapping[str, str]


@dataclass(frozen=True, slots=True)
class CsvOptions:
    """How to read a file. `headers` maps a column's name to its header in this file."""

    encoding: str = "utf-8"
    headers: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class SkippedRow:
    line_number: int
    cause: str

    def __str__(self) -> str:
        return f"line {self.line_number}: {self.cause}"


@dataclass(frozen=True, slots=True)
class ParsedFile(Generic[Record]):
    records: list[Record]
    skipped_rows: list[SkippedRow]


def parse_csv(
    content: bytes,
    columns: Sequence[Column],
    parse_row: Callable[[Row], Record],
    options: CsvOptions,
) -> ParsedFile[Record]:
    """Return the result of `parse_row` for each data row, and the rows that raised `RowError`.

    `parse_row` receives the trimmed cells of those `columns` that the file has, by column name.
    Raises `ImportFileError` for an unreadable file and for one without a valid row.
    """
    text = _decode_content(content, options.encoding)
    delimiter, header_line_number, header = _find_header(text, columns, options.headers)
    indexes = match_columns(header, columns, options.headers)
    verbatim_names = {column.name for column in columns if column.is_verbatim}

    parsed: ParsedFile[Record] = ParsedFile([], [])
    for line_number, cells in _read_rows(text, delimiter):
        if line_number <= header_line_number or cells == header:
            continue
        try:
            row = _select_cells(cells, indexes, len(header))
            parsed.records.append(parse_row(_trim_cells(row, verbatim_names)))
        except RowError as error:
            parsed.skipped_rows.append(SkippedRow(line_number, str(error)))
        except ImportFileError as error:
            raise ImportFileError(f"line {line_number}: {error}") from error

    if not parsed.records:
        causes = [str(row) for row in parsed.skipped_rows[:REPORTED_CAUSE_COUNT]]
        raise ImportFileError("\n".join(["the file has no valid row", *causes]))
    return parsed


def reject_duplicates(
    parse_row: Callable[[Row], Record], get_key: Callable[[Record], str]
) -> Callable[[Row], Record]:
    """Return `parse_row`, extended to skip a record whose key an earlier row has."""
    seen_keys: set[str] = set()

    def parse_unique_row(row: Row) -> Record:
        record = parse_row(row)
        key = get_key(record)
        if key in seen_keys:
            raise RowError(f"{key} repeats an earlier row")
        seen_keys.add(key)
        return record

    return parse_unique_row


def _decode_content(content: bytes, encoding: str) -> str:
    try:
        text = content.decode(encoding).removeprefix("\ufeff")
    except LookupError as error:
        raise ImportFileError(f"--encoding {encoding!r} is not a known encoding") from error
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise ImportFileError(
            f"line {line_number} is not valid {encoding}; name the file's encoding with "
            "--encoding, such as --encoding cp1252 or --encoding utf-16"
        ) from error
    if "\0" in text:
        raise ImportFileError(
            f"the file is not {encoding} text; save it as CSV, or name its encoding with --encoding"
        )
    if not text.strip():
        raise ImportFileError("the file is empty")
    return text


def _find_header(
    text: str, columns: Sequence[Column], headers: Mapping[str, str]
) -> tuple[str, int, list[str]]:
    """Return the delimiter, line number and cells of the leading row that names most columns."""
    candidates = [
        (delimiter, line_number, cells)
        for delimiter in DELIMITERS
        for line_number, cells in islice(
            _read_rows(text, delimiter, is_strict=False), MAX_HEADER_ROW
        )
    ]
    delimiter, line_number, header = max(
        candidates,
        key=lambda row: (len(match_columns(row[2], columns, headers)), len(row[2])),
        default=(",", 1, []),
    )
    if problem := describe_missing_columns(header, columns, headers):
        raise ImportFileError(problem)
    return delimiter, line_number, header


def _read_rows(
    text: str, delimiter: str, *, is_strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the cells of each row that is not blank."""
    stream = io.StringIO(text, newline="")
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for row_count, cells in enumerate(reader):
            if row_count > MAX_ROW_COUNT:
                raise ImportFileError(f"the file has more than {MAX_ROW_COUNT} rows")
            if any(cell.strip() for cell in cells):
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        # After a quoting error the row boundaries are unknown, so no later row can be trusted.
        if is_strict:
            raise ImportFileError(f"line {line_number}: invalid CSV: {error}") from error


def _select_cells(cells: list[str], indexes: Mapping[str, int], column_count: int) -> Row:
    if any(cell.strip() for cell in cells[column_count:]):
        raise RowError(f"the row has {len(cells)} cells and the header has {column_count}")
    padded_cells = cells + [""] * (column_count - len(cells))
    return {name: padded_cells[index] for name, index in indexes.items()}


def _trim_cells(row: Row, verbatim_names: set[str]) -> Row:
    return {
        name: cell if name in verbatim_names else " ".join(cell.split())
        for name, cell in row.items()
    }
