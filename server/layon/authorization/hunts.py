from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, SQLColumnExpression, and_, exists, or_, select, union_all

from layon.authorization.groups import select_active_group_ids
from layon.authorization.users import select_hidden_user_ids
from layon.groups.models import GroupMember, MembershipStatus
from layon.hunts.models import HuntDay, Invitation, InvitationStatus


def is_hunt_participant(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the hunt days that user_id organises or has accepted."""
    return or_(
        HuntDay.organiser_id == user_id,
        HuntDay.invitations.any(user_id=user_id, status=InvitationStatus.ACCEPTED),
    )


def select_participant_ids(hunt_day_id: UUID) -> CompoundSelect[UUID]:
    """Select hunt_day_id's organiser and the invitees who have accepted."""
    return union_all(
        select(HuntDay.organiser_id.label("user_id")).where(HuntDay.id == hunt_day_id),
        select(Invitation.user_id).where(
            Invitation.hunt_day_id == hunt_day_id, Invitation.status == InvitationStatus.ACCEPTED
        ),
    )


def select_own_hunt_day_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the hunt days that user_id organises, is invited to or has asked to take part in."""
    return union_all(
        select(HuntDay.id).where(HuntDay.organiser_id == user_id),
        select(Invitation.hunt_day_id).where(Invitation.user_id == user_id),
    )


def is_published_event() -> ColumnElement[bool]:
    """Match the community events whose organiser is still an active member of their group."""
    return and_(
        HuntDay.is_community_event,
        exists().where(
            GroupMember.group_id == HuntDay.group_id,
            GroupMember.user_id == HuntDay.organiser_id,
            GroupMember.status == MembershipStatus.ACTIVE,
        ),
    )


def can_view_hunt_day(user_id: UUID) -> ColumnElement[bool]:
    """Match the hunt days whose title, times, group and organiser user_id may see."""
    is_listed = or_(is_published_event(), HuntDay.group_id.in_(select_active_group_ids(user_id)))
    return or_(
        HuntDay.id.in_(select_own_hunt_day_ids(user_id)),
        and_(is_listed, HuntDay.organiser_id.not_in(select_hidden_user_ids(user_id))),
    )


def can_view_hunt_details(user_id: UUID) -> ColumnElement[bool]:
    """Match the hunt days whose territory name, notes and invitees user_id may see."""
    invited_hunt_day_ids = select(Invitation.hunt_day_id).where(
        Invitation.user_id == user_id, Invitation.status != InvitationStatus.REQUESTED
    )
    return or_(HuntDay.organiser_id == user_id, HuntDay.id.in_(invited_hunt_day_ids))


def can_view_invitation(user_id: UUID) -> ColumnElement[bool]:
    """Match invitations, joined to their hunt day. A request is visible only to its author and the organiser."""
    return or_(
        Invitation.user_id == user_id,
        HuntDay.organiser_id == user_id,
        and_(can_view_hunt_details(user_id), Invitation.status != InvitationStatus.REQUESTED),
    )
