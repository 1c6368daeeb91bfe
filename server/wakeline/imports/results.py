"""What the importers share when they write: the result and the guard against truncated files."""

from collections.abc import Sequence
from dataclasses import dataclass

from wakeline.imports.csv_reader import SkippedRow
from wakeline.imports.errors import ImportFileError

MIN_RETAINED_FRACTION = 0.5


@dataclass(frozen=True, slots=True)
class ImportResult:
    row_count: int
    skipped_rows: Sequence[SkippedRow]
    notes: Sequence[str] = ()

    def describe(self) -> list[str]:
        """Return the report: each skipped row, the notes, and the totals."""
        noun = "row" if self.row_count == 1 else "rows"
        return [
            *(f"Skipped {row}" for row in self.skipped_rows),
            *self.notes,
            f"Imported {self.row_count} {noun}, skipped {len(self.skipped_rows)}.",
        ]


def reject_shrinkage(old_count: int, new_count: int, *, allow_shrink: bool) -> None:
    """Refuse a replacement that loses over half of the records, as a truncated file would."""
    if new_count < old_count * MIN_RETAINED_FRACTION and not allow_shrink:
        raise ImportFileError(
            f"the file would replace {old_count} stored records with {new_count}; "
            "if it is complete, repeat with --allow-shrink"
        )
