"""Errors of the importers."""


class ImportFileError(Exception):
    """The file as a whole cannot be imported. Nothing is written."""


class RowError(Exception):
    """One row is invalid. It is skipped and reported, and the import continues."""
