"""Refuses a request that the app abandoned on a timeout, if it arrives after a later request for the same entity."""

import re
from functools import cache

from flask import g, request
from sqlalchemy import Insert, true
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
    if header is None or "token_claims" not in g:
        return
    match = SEQUENCE_PATTERN.fullmatch(header)
    if match is None:
        raise InvalidFieldError("invalid_input", SEQUENCE_HEADER, f"{SEQUENCE_HEADER} must be <entity key>=<integer>")

    # Read before the lock is taken: a body that stalls would otherwise block its own retry.
    request.get_data()
    values = {
        "auth_session_id": g.token_claims.auth_session_id,
        "entity_key": match["entity_key"],
        "sequence_number": int(match["sequence_number"]),
        "updated_at": get_current_time(),
    }
    if db.session.connection().scalar(build_sequence_upsert(), values) is None:
        raise ConflictError("write_superseded", f"{SEQUENCE_HEADER} {header} is lower than the stored sequence number")


@cache
def build_sequence_upsert() -> Insert:
    """The statement returns no row if a greater number is stored. Cached, since building costs more than running it."""
    statement = insert(WriteSequence)
    return statement.on_conflict_do_update(
        index_elements=[WriteSequence.auth_session_id, WriteSequence.entity_key],
        set_={"sequence_number": statement.excluded.sequence_number, "updated_at": statement.excluded.updated_at},
        where=WriteSequence.sequence_number <= statement.excluded.sequence_number,
    ).returning(true())
