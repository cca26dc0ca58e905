import enum
import logging
from collections.abc import Callable, Sequence
from datetime import datetime
from functools import cache
from inspect import signature
from typing import Any, ParamSpec, TypeVarTuple
from uuid import UUID

import orjson
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Connection,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Result,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    Uuid,
    any_,
    bindparam,
    cast,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, registry
from sqlalchemy.types import NullType

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}
CHECKED_TEXT_ENUM = Enum(
    enum.StrEnum,
    native_enum=False,
    create_constraint=True,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)

AnyResult = Result[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
ParamsT = ParamSpec("ParamsT")
ColumnTs = TypeVarTuple("ColumnTs")

logger = logging.getLogger(__name__)


class UuidArrayText(TypeDecorator[list[UUID]]):
    """Sends ids as the text of an array, which psycopg would build element by element in Python."""

    # Untyped, so that PostgreSQL parses it once. It would repeat a cast from text for each row.
    impl = NullType
    cache_ok = True

    def process_bind_param(self, value: list[UUID] | None, dialect: Dialect) -> str:
        return "{" + orjson.dumps(value).decode().strip("[]") + "}"


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True), enum.StrEnum: CHECKED_TEXT_ENUM},
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def get_connection() -> Connection:
    """Flush the session and return its connection, which runs a statement without models faster than the session."""
    db.session.flush()
    return db.session.connection()


def prepare_query(
    build_statement: Callable[ParamsT, Select[*ColumnTs]],
) -> Callable[ParamsT, Result[*ColumnTs]]:
    """Decorate a function that builds a statement, so that calling it executes that statement.

    Building a statement costs more CPU than running it. So build_statement runs only once, with a bound parameter for
    each argument: it must only pass them on to SQL, and must not read the clock.
    """
    names = list(signature(build_statement).parameters)
    build_with_parameters: Callable[..., Select[*ColumnTs]] = build_statement
    get_statement = cache(lambda: build_with_parameters(*map(bindparam, names)))
    selects_models = cache(lambda: any(isinstance(item["expr"], type) for item in get_statement().column_descriptions))

    def execute_statement(*args: ParamsT.args, **kwargs: ParamsT.kwargs) -> Result[*ColumnTs]:
        parameters = dict(zip(names, args, strict=False), **kwargs)
        if selects_models():
            return db.session.execute(get_statement(), parameters)
        return get_connection().execute(get_statement(), parameters)

    return execute_statement


def enable_autocommit() -> None:
    """Run the session's statements outside a transaction until commit_transaction. Call it before the first one.

    For reads, this saves BEGIN and ROLLBACK. A rollback also makes psycopg discard its prepared statements.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def bind_id_array(ids: list[UUID] | BindParameter[list[UUID]]) -> ColumnElement[Sequence[UUID]]:
    return cast(type_coerce(ids, UuidArrayText), ARRAY(Uuid))


def is_any_of(id_column: SQLColumnExpression[UUID], ids: list[UUID]) -> ColumnElement[bool]:
    """Like in_, with one array in place of a parameter per id, so that one prepared statement serves any length."""
    return id_column == any_(bind_id_array(ids))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer callback (a push, a task or a broadcast) until commit_transaction has committed."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. A callback's exception is logged, since the write is already stored."""
    callbacks = db.session.info.pop(AFTER_COMMIT_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")
