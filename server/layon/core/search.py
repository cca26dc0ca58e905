"""Name search that ignores accents, case and word order."""

from anyascii import anyascii
from sqlalchemy import ColumnElement, Index, and_, true
from sqlalchemy.orm import InstrumentedAttribute


def normalize_search_text(text: str) -> str:
    return anyascii(text).casefold().replace("-", " ")


def matches_search(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalised column contains every word of query. `%` and `_` are literal."""
    words = normalize_search_text(query).split()
    return and_(true(), *(column.contains(word, autoescape=True) for word in words))


def create_search_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})
