"""Name search that ignores accents, case and word order."""

import re

from anyascii import anyascii
from sqlalchemy import ColumnElement, Index, and_, true
from sqlalchemy.orm import InstrumentedAttribute

TRIGRAM = re.compile("[a-z0-9]{3}")
LIKE_SPECIAL_CHARACTER = re.compile(r"[\\%_]")


def normalize_search_text(text: str) -> str:
    return anyascii(text).casefold().replace("-", " ")


def contains_word(column: InstrumentedAttribute[str], word: str) -> ColumnElement[bool]:
    escaped_word = LIKE_SPECIAL_CHARACTER.sub(r"\\\g<0>", word)
    condition = column.like(f"%{escaped_word}%")
    # IS TRUE keeps PostgreSQL from reading the whole trigram index for a word that has no trigram.
    return condition if TRIGRAM.search(word) else condition.is_(True)


def matches_search(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalised column contains every word of query. `%` and `_` are literal."""
    words = normalize_search_text(query).split()
    return and_(true(), *(contains_word(column, word) for word in words))


def create_search_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})
