"""Refuses a request that the app abandoned on a timeout, if it arrives after a later request for the same entity."""

import re
from uuid import UUID

from flask import g, request
from sqlalchemy import true
from sqlalchemy.dialects.postgresql import insert

from layon.core.clock import get_current_time
from layon.core.database import db
from layon.core.errors import ConflictError, InvalidFieldError
from layon.receipts.models import WriteSequence

SEQUENCE_HEADER = "X-Write-Sequence"
SEQUENCE_PATTERN = re.compile(r"(?P<entity_key>[\w:-]{1,200})=(?P<sequence_number>\d{1,18})", re.ASCII)


def enforce_write_order() -> None:
    """Store the request's sequence number in the route's transaction. Raises ConflictError if a greater one is stored.

    The row stays locked until that transaction ends, so two requests for one entity never interleave.
    """
    header = request.headers.get(SEQUENCE_HEADER)
    if header is None or "auth_session" not in g:
        return
    match = SEQUENCE_PATTERN.fullmatch(header)
    if match is None:
        raise InvalidFieldError("invalid_input", SEQUENCE_HEADER, f"{SEQUENCE_HEADER} must be <entity key>=<integer>")

    # Read before the lock is taken: a body that stalls would otherwise block its own retry.
    request.get_data()
    if not advance_sequence(g.auth_session.id, match["entity_key"], int(match["sequence_number"])):
        raise ConflictError("write_superseded", f"{SEQUENCE_HEADER} {header} is lower than the stored sequence number")


def advance_sequence(auth_session_id: UUID, entity_key: str, sequence_number: int) -> bool:
    """Store sequence_number unless a greater one is stored. Returns whether this call stored it."""
    values = {"sequence_number": sequence_number, "updated_at": get_current_time()}
    statement = (
        insert(WriteSequence)
        .values(auth_session_id=auth_session_id, entity_key=entity_key, **values)
        .on_conflict_do_update(
            index_elements=[WriteSequence.auth_session_id, WriteSequence.entity_key],
            set_=values,
            where=WriteSequence.sequence_number <= sequence_number,
        )
        .returning(true())
    )
    return db.session.scalar(statement) is not None
