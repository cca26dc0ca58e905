import enum
import logging
from collections.abc import Callable, Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Row, Text, Uuid, func, literal, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import DeclarativeBase, registry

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

AnyRow = Row[*tuple[Any, ...]]

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True), enum.StrEnum: CHECKED_TEXT_ENUM},
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def insert_if_absent(model: type[Base], **values: object) -> bool:
    """Insert a row unless it violates a unique constraint. Returns whether this call inserted it."""
    statement = insert(model).values(values).on_conflict_do_nothing().returning(true())
    return db.session.scalar(statement) is not None


def insert_for_users(model: type[Base], user_ids: Iterable[UUID], **values: object) -> None:
    """Insert one row of model per user_id, each with values. One array is far cheaper than parameters per row."""
    user_id = func.unnest(literal(list(user_ids), ARRAY(Uuid)))
    db.session.execute(insert(model).values(user_id=user_id, **values).inline())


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
