"""Text normalisation for search and name matching."""

import re

from anyascii import anyascii

_NON_ALPHANUMERIC = re.compile(r"[^a-z0-9]+")


def normalize_text(text: str) -> str:
    """Return `text` as lower-case ASCII words that are separated by single spaces."""
    return _NON_ALPHANUMERIC.sub(" ", anyascii(text).lower()).strip()
