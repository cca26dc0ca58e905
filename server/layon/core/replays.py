"""Idempotent creation of rows whose id the device generates."""

from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from layon.core.database import Base, db
from layon.core.errors import ConflictError

ModelT = TypeVar("ModelT", bound=Base)


def create_once(model: type[ModelT], row_id: UUID, owner_field: str, **values: object) -> tuple[ModelT, bool]:
    """Insert row_id, or load it on a replay. Returns (row, is_created).

    Raises ConflictError if the stored row's owner_field differs from values[owner_field].
    """
    if row := db.session.scalar(insert(model).values(id=row_id, **values).on_conflict_do_nothing().returning(model)):
        return row, True
    row = db.session.get(model, row_id)
    if row is None or getattr(row, owner_field) != values[owner_field]:
        raise ConflictError("id_conflict", f"{model.__name__} id={row_id} conflicts with another row")
    return row, False


def get_creation_status(is_created: bool) -> HTTPStatus:
    return HTTPStatus.CREATED if is_created else HTTPStatus.OK
