"""The roll call, and guests without an account."""

from typing import TypedDict
from uuid import UUID

from sqlalchemy import Select, Uuid, func, select

from layon.accounts.models import User
from layon.core.database import bind_id_array, db, prepare_query
from layon.core.errors import ConflictError, NotFoundError
from layon.hunts.invitations import count_participants, require_hunt_capacity
from layon.hunts.models import HuntDay
from layon.hunts.queries import lock_organised_hunt_day
from layon.live.changes import record_hunt_change
from layon.receipts.operations import record_write
from layon.rosters.models import Attendance, HuntRole, RosterEntry


class EntryFields(TypedDict):
    guest_name: str | None
    role: HuntRole
    attendance: Attendance
    is_licence_checked: bool


@prepare_query
def query_ids_without_entry(hunt_day_id: UUID, person_ids: list[UUID]) -> Select[UUID]:
    stored_ids = select(RosterEntry.person_id).where(RosterEntry.hunt_day_id == hunt_day_id)
    return select(select(func.unnest(bind_id_array(person_ids), type_=Uuid)).except_(stored_ids).subquery())


def create_missing_entries(hunt_day: HuntDay, person_ids: list[UUID]) -> set[UUID]:
    """Give an entry to the organiser and the invitees among person_ids. Returns the person_ids that then have one."""
    new_ids = set(query_ids_without_entry(hunt_day.id, person_ids).scalars())
    stored_ids = set(person_ids) - new_ids
    if new_ids:
        new_ids &= {hunt_day.organiser_id, *hunt_day.get_invitee_ids()}
        db.session.add_all(
            RosterEntry(hunt_day_id=hunt_day.id, person_id=user_id, user_id=user_id) for user_id in new_ids
        )
        db.session.flush()
    return stored_ids | new_ids


def get_or_create_entry(hunt_day: HuntDay, person_id: UUID) -> RosterEntry:
    if not create_missing_entries(hunt_day, [person_id]):
        raise NotFoundError("roster_person_not_found", f"person_id={person_id} is not in hunt_day_id={hunt_day.id}")
    return db.session.get_one(RosterEntry, (hunt_day.id, person_id))


def add_guest(user: User, hunt_day: HuntDay, guest_id: UUID, fields: EntryFields) -> None:
    """Does nothing if guest_id was added before, so that a replay does not restore a removed guest."""
    if db.session.get(User, guest_id):
        raise ConflictError("id_conflict", f"guest_id={guest_id} conflicts with another row")
    if not record_write(user, guest_id):
        return
    require_hunt_capacity(count_participants(hunt_day) + 1, "guestName")

    db.session.add(RosterEntry(hunt_day_id=hunt_day.id, person_id=guest_id, **fields))
    record_hunt_change(hunt_day)


def save_entry(user: User, hunt_day_id: UUID, person_id: UUID, fields: EntryFields) -> None:
    """Add a guest or update person_id's entry. Idempotent; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    is_guest = fields["guest_name"] is not None
    if is_guest and db.session.get(RosterEntry, (hunt_day_id, person_id)) is None:
        add_guest(user, hunt_day, person_id, fields)
        return

    entry = get_or_create_entry(hunt_day, person_id)
    if is_guest != (entry.user_id is None):
        raise ConflictError("id_conflict", f"guestName must be null exactly if person_id={person_id} is a user")
    for name, value in fields.items():
        setattr(entry, name, value)
    if db.session.is_modified(entry):
        record_hunt_change(hunt_day)


def remove_guest(user: User, hunt_day_id: UUID, guest_id: UUID) -> None:
    """Delete guest_id with their stands and check-ins. Idempotent; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    entry = db.session.get(RosterEntry, (hunt_day_id, guest_id))
    if entry and entry.user_id is None:
        db.session.delete(entry)
        record_hunt_change(hunt_day)
