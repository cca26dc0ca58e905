"""What a user's data export contains. Each table that refers to users needs one line in this module."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from layon.accounts.models import AuthSession, User
from layon.alerts.models import AlertAcknowledgement, EmergencyAlert
from layon.authorization.notifications import can_view_notification
from layon.core.database import Base
from layon.friends.models import Block, Friendship
from layon.groups.models import Group, GroupMember
from layon.hunts.models import HuntDay, Invitation, InvitationWrite
from layon.live.models import AnimalReport, LiveMessage, PositionFix
from layon.media.models import Media
from layon.moderation.models import ContentFlag, PostingSuspension
from layon.notifications.models import Notification
from layon.observations.models import SentinelObservation
from layon.posts.models import Comment, Like, Post, PostState
from layon.receipts.models import WriteReceipt
from layon.rosters.models import (
    Briefing,
    BriefingAcknowledgement,
    DriveSession,
    RosterEntry,
    StandAssignment,
    StandCheckIn,
    StandPlan,
)
from layon.territories.models import Feature, Territory, TerritoryShare

# These hold only the ids of applied writes.
EXCLUDED_MODELS: list[type[Base]] = [InvitationWrite, WriteReceipt]


def get_export_conditions(user_id: UUID) -> dict[type[Base], ColumnElement[bool]]:
    """Return the condition on user_id's rows for each exported model. Every column of those rows is exported."""
    is_own_territory = and_(Territory.owner_id == user_id, Territory.deleted_at.is_(None))
    own_territory_ids = select(Territory.id).where(is_own_territory)
    organised_hunt_day_ids = select(HuntDay.id).where(HuntDay.organiser_id == user_id)
    is_own_guest = and_(RosterEntry.hunt_day_id.in_(organised_hunt_day_ids), RosterEntry.user_id.is_(None))
    own_roster_hunt_day_ids = select(RosterEntry.hunt_day_id).where(RosterEntry.user_id == user_id)
    return {
        User: User.id == user_id,
        AuthSession: AuthSession.user_id == user_id,
        Friendship: or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id),
        Block: Block.blocker_id == user_id,
        Group: and_(Group.owner_id == user_id, Group.deleted_at.is_(None)),
        GroupMember: GroupMember.user_id == user_id,
        Post: and_(Post.author_id == user_id, Post.state != PostState.DELETED),
        Comment: and_(Comment.author_id == user_id, ~Comment.is_deleted),
        Like: Like.user_id == user_id,
        Media: Media.owner_id == user_id,
        ContentFlag: ContentFlag.reporter_id == user_id,
        PostingSuspension: PostingSuspension.user_id == user_id,
        Territory: is_own_territory,
        TerritoryShare: or_(TerritoryShare.user_id == user_id, TerritoryShare.territory_id.in_(own_territory_ids)),
        Feature: and_(Feature.territory_id.in_(own_territory_ids), ~Feature.deleted),
        HuntDay: HuntDay.organiser_id == user_id,
        Invitation: Invitation.user_id == user_id,
        RosterEntry: or_(RosterEntry.user_id == user_id, is_own_guest),
        Briefing: Briefing.hunt_day_id.in_(organised_hunt_day_ids),
        BriefingAcknowledgement: BriefingAcknowledgement.user_id == user_id,
        StandPlan: StandPlan.hunt_day_id.in_(organised_hunt_day_ids),
        StandAssignment: and_(
            StandAssignment.hunt_day_id.in_(own_roster_hunt_day_ids), StandAssignment.person_id == user_id
        ),
        StandCheckIn: and_(StandCheckIn.hunt_day_id.in_(own_roster_hunt_day_ids), StandCheckIn.person_id == user_id),
        DriveSession: DriveSession.hunt_day_id.in_(organised_hunt_day_ids),
        PositionFix: PositionFix.user_id == user_id,
        LiveMessage: LiveMessage.author_id == user_id,
        EmergencyAlert: EmergencyAlert.sender_id == user_id,
        AlertAcknowledgement: AlertAcknowledgement.user_id == user_id,
        AnimalReport: and_(
            or_(AnimalReport.user_id == user_id, AnimalReport.hunter_id == user_id), ~AnimalReport.is_deleted
        ),
        SentinelObservation: SentinelObservation.user_id == user_id,
        Notification: can_view_notification(user_id),
    }
