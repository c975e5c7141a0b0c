"""Normalization of names for matching, search and identifiers."""

import re
from functools import lru_cache

from anyascii import anyascii


@lru_cache(maxsize=65_536)
def fold_text(text: str) -> str:
    """Return lower-case ASCII words: `İ`, `I` and `ı` become `i`, punctuation becomes a space."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower()))


def create_slug(text: str) -> str:
    return fold_text(text).replace(" ", "-")
