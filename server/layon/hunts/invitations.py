"""Inviting, answering, asking to take part, and removal."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from layon.accounts.models import User
from layon.accounts.operations import get_visible_user
from layon.authorization.users import can_view_user
from layon.core.database import db, get_connection, is_any_of, prepare_query
from layon.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from layon.core.inserts import build_insert_for_users
from layon.core.replays import create_once
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_announcement
from layon.hunts.models import (
    MAX_PARTICIPANT_COUNT,
    HuntDay,
    Invitation,
    InvitationStatus,
    InvitationWrite,
    is_invitee,
)
from layon.hunts.notifications import create_hunt_notifications, notify_new_invitees
from layon.hunts.queries import HuntDayNotFoundError, lock_visible_hunt_day, require_organiser
from layon.hunts.transitions import require_open_hunt
from layon.live.changes import record_hunt_change
from layon.notifications.models import NotificationKind
from layon.notifications.operations import request_pull
from layon.rosters.queries import query_guest_count

MAX_REQUEST_COUNT = 200
INVITATION_INSERT = build_insert_for_users(Invitation)
ANSWER_NOTIFICATION_KINDS = {
    InvitationStatus.ACCEPTED: NotificationKind.HUNT_INVITATION_ACCEPTED,
    InvitationStatus.DECLINED: NotificationKind.HUNT_INVITATION_DECLINED,
}


def require_hunt_capacity(participant_count: int, field_name: str) -> None:
    if participant_count > MAX_PARTICIPANT_COUNT:
        message = f"participant_count={participant_count} exceeds the limit of {MAX_PARTICIPANT_COUNT}"
        raise InvalidFieldError("too_many_participants", field_name, message)


def count_participants(hunt_day: HuntDay) -> int:
    """Count the organiser, the guests and the invitees. Those who have declined may change their answer."""
    return 1 + query_guest_count(hunt_day.id).scalar_one() + len(hunt_day.get_invitee_ids())


def require_open_hunt_at(hunt_day: HuntDay, queued_at: datetime | None) -> None:
    """Raise ConflictError unless hunt_day is open, or queued_at is no later than its live_ended_at."""
    is_queued_before_end = queued_at and hunt_day.live_ended_at and queued_at <= hunt_day.live_ended_at
    if not is_queued_before_end:
        require_open_hunt(hunt_day)


def insert_invitations(hunt_day: HuntDay, invitee_ids: Sequence[UUID]) -> None:
    values = {"user_ids": invitee_ids, "hunt_day_id": hunt_day.id, "status": InvitationStatus.INVITED}
    get_connection().execute(INVITATION_INSERT, values)


@prepare_query
def query_visible_user_ids(user_id: UUID, other_user_ids: list[UUID]) -> Select[UUID]:
    return select(User.id).where(is_any_of(User.id, other_user_ids), can_view_user(user_id))


def invite_visible_users(user: User, hunt_day: HuntDay, invitee_ids: set[UUID]) -> None:
    """Invite invitee_ids to the new hunt_day. Deleted and blocked users are skipped, so that the creation succeeds."""
    require_hunt_capacity(len({user.id, *invitee_ids}), "inviteeIds")
    visible_ids = query_visible_user_ids(user.id, list(invitee_ids)).scalars().all()
    insert_invitations(hunt_day, visible_ids)
    defer_announcement(JobKind.ANNOUNCE_HUNT, hunt_day.id, visible_ids)


def invite_user(user: User, hunt_day: HuntDay, invitee_id: UUID, queued_at: datetime | None) -> None:
    """Invite invitee_id, or accept their request to take part. An existing invitee keeps their answer."""
    invitation = hunt_day.find_invitation(invitee_id)
    if is_invitee(invitation):
        return
    require_open_hunt_at(hunt_day, queued_at)
    require_hunt_capacity(count_participants(hunt_day) + 1, "userId")

    if invitation:
        invitation.status = InvitationStatus.ACCEPTED
        notify_new_invitees({invitee_id}, NotificationKind.HUNT_REQUEST_ACCEPTED, hunt_day)
    else:
        insert_invitations(hunt_day, [get_visible_user(user, invitee_id).id])
        notify_new_invitees({invitee_id}, NotificationKind.HUNT_INVITATION, hunt_day)
    record_hunt_change(hunt_day)


def request_participation(user: User, hunt_day: HuntDay) -> None:
    if hunt_day.find_invitation(user.id):
        return
    require_open_hunt(hunt_day)
    if len(hunt_day.get_user_ids(InvitationStatus.REQUESTED)) >= MAX_REQUEST_COUNT:
        raise ConflictError("too_many_hunt_requests", f"hunt_day_id={hunt_day.id} has {MAX_REQUEST_COUNT} requests")

    db.session.add(Invitation(hunt_day_id=hunt_day.id, user_id=user.id, status=InvitationStatus.REQUESTED))
    record_hunt_change(hunt_day)
    create_hunt_notifications(user, [hunt_day.organiser_id], NotificationKind.HUNT_REQUEST, hunt_day)


def answer_invitation(user: User, hunt_day: HuntDay, status: InvitationStatus, queued_at: datetime | None) -> None:
    invitation = hunt_day.find_invitation(user.id)
    if invitation is None or invitation.status is InvitationStatus.REQUESTED:
        raise ForbiddenError("not_invited", f"user_id={user.id} is not invited to hunt_day_id={hunt_day.id}")
    if invitation.status is status:
        return
    # An invitee who accepted offline needs that answer for the reports that they queued after it.
    require_open_hunt_at(hunt_day, queued_at)

    invitation.status = status
    record_hunt_change(hunt_day)
    create_hunt_notifications(user, [hunt_day.organiser_id], ANSWER_NOTIFICATION_KINDS[status], hunt_day)


def write_invitation(
    user: User,
    write_id: UUID,
    hunt_day_id: UUID,
    invitee_id: UUID,
    status: InvitationStatus,
    queued_at: datetime | None,
) -> tuple[Invitation | None, bool]:
    """Invite, request or answer, according to status. Returns (invitee_id's current invitation, is_created)."""
    hunt_day = lock_visible_hunt_day(user, hunt_day_id)
    if status is InvitationStatus.INVITED:
        require_organiser(user, hunt_day)
    elif invitee_id != user.id:
        raise ForbiddenError("not_invited", f"Only userId={invitee_id} may set status={status}")
    if invitee_id == hunt_day.organiser_id:
        raise InvalidFieldError("invalid_input", "userId", f"userId={invitee_id} is the organiser")

    previous_invitation = hunt_day.find_invitation(invitee_id)
    _, is_new_write = create_once(InvitationWrite, write_id, "author_id", author_id=user.id, hunt_day_id=hunt_day.id)
    if not is_new_write:
        return previous_invitation, False

    if status is InvitationStatus.INVITED:
        invite_user(user, hunt_day, invitee_id, queued_at)
    elif status is InvitationStatus.REQUESTED:
        request_participation(user, hunt_day)
    else:
        answer_invitation(user, hunt_day, status, queued_at)
    return hunt_day.find_invitation(invitee_id), previous_invitation is None


def delete_invitation(user: User, hunt_day_id: UUID, invitee_id: UUID) -> None:
    """Remove an invitee or decline a request as the organiser, or withdraw user's own request. Idempotent."""
    try:
        hunt_day = lock_visible_hunt_day(user, hunt_day_id)
    except HuntDayNotFoundError:
        # A withdrawal can end user's access to the hunt day, and its replay must succeed.
        if invitee_id == user.id:
            return
        raise
    invitation = hunt_day.find_invitation(invitee_id)
    is_withdrawal = invitee_id == user.id and not is_invitee(invitation)
    if not is_withdrawal:
        require_organiser(user, hunt_day)
    if invitation is None:
        return

    db.session.delete(invitation)
    record_hunt_change(hunt_day)
    if is_withdrawal:
        request_pull([hunt_day.organiser_id])
    else:
        kind = (
            NotificationKind.HUNT_INVITATION_REMOVED
            if is_invitee(invitation)
            else NotificationKind.HUNT_REQUEST_DECLINED
        )
        create_hunt_notifications(user, [invitee_id], kind, hunt_day)
