"""Idempotent creation of rows whose id the device generates."""

from functools import cache
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, select
from sqlalchemy.dialects.postgresql import insert

from layon.core.database import Base, db
from layon.core.errors import ConflictError

ModelT = TypeVar("ModelT", bound=Base)


@cache
def build_creation(model: type[Base]) -> Executable:
    """Cached, since building this statement costs more than running it."""
    table = model.metadata.tables[model.__tablename__]
    return select(model).from_statement(insert(table).on_conflict_do_nothing().returning(table))


def create_once(model: type[ModelT], row_id: UUID, owner_field: str, **values: object) -> tuple[ModelT, bool]:
    """Insert row_id, or load it on a replay. Returns (row, is_created).

    Raises ConflictError if the stored row's owner_field differs from values[owner_field].
    """
    row: ModelT | None = db.session.scalar(build_creation(model), {"id": row_id, **values})
    if row is not None:
        return row, True
    row = db.session.get(model, row_id)
    if row is None or getattr(row, owner_field) != values[owner_field]:
        raise ConflictError("id_conflict", f"{model.__name__} id={row_id} conflicts with another row")
    return row, False


def get_creation_status(is_created: bool) -> HTTPStatus:
    return HTTPStatus.CREATED if is_created else HTTPStatus.OK
