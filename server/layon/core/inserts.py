"""INSERT statements that are built once. Each takes the values of its other columns as parameters."""

from functools import cache
from typing import Any

from sqlalchemy import JSON, ColumnElement, Executable, bindparam, column, func, select, true
from sqlalchemy.dialects.postgresql import Insert, insert

from layon.core.database import Base, bind_id_array, get_connection


@cache
def build_insert_if_absent(model: type[Base]) -> Executable:
    return insert(model).on_conflict_do_nothing().returning(true())


def insert_if_absent(model: type[Base], **values: object) -> bool:
    """Insert a row unless it violates a unique constraint. Returns whether this call inserted it."""
    return get_connection().scalar(build_insert_if_absent(model), values) is not None


def build_insert_for_users(model: type[Base], **expressions: ColumnElement[Any]) -> Insert:
    """Build an INSERT of one row per id in its parameter "user_ids", which is far cheaper than a parameter each."""
    user_id = func.unnest(bind_id_array(bindparam("user_ids")))
    return insert(model).values(user_id=user_id, **expressions).inline()


def build_bulk_insert(model: type[Base]) -> Insert:
    """Build an INSERT whose parameter "rows" lists dicts with every column of model.

    They travel as one JSON value, which is far cheaper than a parameter per column and row.
    """
    table = model.metadata.tables[model.__tablename__]
    rows = (
        func.json_to_recordset(bindparam("rows", type_=JSON))
        .table_valued(*(column(table_column.name, table_column.type) for table_column in table.columns))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(table.columns.keys(), select(rows))
