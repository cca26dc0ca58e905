"""Name search that ignores accents, case and word order."""

import re

from anyascii import anyascii
from sqlalchemy import ColumnElement, Index, and_, func, true
from sqlalchemy.orm import InstrumentedAttribute

TRIGRAM = re.compile("[a-z0-9]{3}")


def normalize_search_text(text: str) -> str:
    return anyascii(text).casefold().replace("-", " ")


def contains_word(column: InstrumentedAttribute[str], word: str) -> ColumnElement[bool]:
    if TRIGRAM.search(word):
        return column.contains(word, autoescape=True)
    # With LIKE, PostgreSQL may read the whole trigram index for a word that has no trigram.
    return func.strpos(column, word) > 0


def matches_search(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalised column contains every word of query. `%` and `_` are literal."""
    words = normalize_search_text(query).split()
    return and_(true(), *(contains_word(column, word) for word in words))


def create_search_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})
