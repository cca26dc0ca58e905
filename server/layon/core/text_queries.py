"""Queries whose many rows are only serialised. Building a UUID, enum or datetime per value is their main cost."""

from collections.abc import Callable
from functools import wraps
from typing import Any

import orjson
from sqlalchemy import JSON, ColumnElement, DateTime, Dialect, Enum, Text, TypeDecorator, Uuid, cast, func, type_coerce

from layon.core.database import AnyResult, AnySelect, ParamsT, prepare_query

# The format of format_timestamp, in PostgreSQL's notation.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


class JsonText(TypeDecorator[orjson.Fragment]):
    """JSON that is copied into the response without being parsed."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> orjson.Fragment | None:
        return None if value is None else orjson.Fragment(value)


def convert_to_text(column: ColumnElement[Any]) -> ColumnElement[Any]:
    match column.type:
        case Uuid():
            return cast(column, Text)
        case Enum():
            return type_coerce(column, Text)
        case DateTime():
            return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
        case JSON():
            return cast(column, JsonText)
    return column


def prepare_text_query(build_statement: Callable[ParamsT, AnySelect]) -> Callable[ParamsT, AnyResult]:
    """Like prepare_query, but each id, enum, timestamp and JSON value is returned as its text in the API."""

    @wraps(build_statement)
    def build_text_statement(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> AnySelect:
        statement = build_statement(*args, **kwargs)
        columns = [convert_to_text(column).label(name) for name, column in statement.selected_columns.items()]
        return statement.with_only_columns(*columns)

    return prepare_query(build_text_statement)
