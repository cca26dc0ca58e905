"""Account deletion. What other hunters depend on is handed over; the foreign keys' cascades delete the rest."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, select, union

from layon.accounts.models import Locale, User
from layon.authorization.hunts import select_own_hunt_day_ids
from layon.authorization.territories import select_permanent_grants
from layon.authorization.users import can_view_user, select_friend_ids
from layon.core.clock import get_current_time
from layon.core.database import db, run_after_commit
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import register_job
from layon.groups.memberships import leave_all_groups
from layon.groups.models import Group
from layon.hunts.models import HuntDay, HuntState, InvitationStatus
from layon.hunts.notifications import create_hunt_notifications
from layon.hunts.transitions import cancel_hunt_day, end_locked_hunt
from layon.live.changes import record_hunt_change
from layon.live.models import LiveMessage
from layon.live.reports import release_reports
from layon.media.models import Media
from layon.media.storage import delete_media_files
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.operations import create_notifications, request_pull
from layon.personal_data.deactivation import build_anonymous_profile
from layon.rosters.models import Briefing
from layon.territories.access import announce_territory_change
from layon.territories.models import ShareRole, Territory, TerritoryRole, TerritoryShare
from layon.territories.sharing import delete_share, revoke_link


@register_job(JobKind.PURGE_USER)
def purge_user(user_id: UUID) -> None:
    """Delete a deactivated user and their content."""
    # A write locks its hunt day, then the users that it refers to. The opposite order would deadlock with it.
    lock_hunt_days(user_id)
    # This lock keeps the requests that are still running from adding rows that refer to user.
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None:
        return

    delete_sent_notifications(user)
    release_hunt_days(user)
    release_reports(user, build_anonymous_user(user.locale))
    leave_all_groups(user)
    release_territories(user)
    request_pull(db.session.scalars(select_friend_ids(user.id)))

    media_keys = db.session.scalars(select(Media.id).where(Media.owner_id == user.id)).all()
    db.session.execute(delete(User).where(User.id == user.id))
    run_after_commit(lambda: delete_media_files(media_keys))


def delete_sent_notifications(user: User) -> None:
    """Keep only the cancellations, which an invitee may not have read yet."""
    db.session.execute(
        delete(Notification).where(
            Notification.actor_id == user.id, Notification.kind != NotificationKind.HUNT_CANCELLED
        )
    )


def lock_hunt_days(user_id: UUID) -> Sequence[HuntDay]:
    """Lock user_id's hunt days, and those with their messages, which a new revision makes the phones drop."""
    message_hunt_day_ids = select(LiveMessage.hunt_day_id).where(LiveMessage.author_id == user_id)
    return db.session.scalars(
        select(HuntDay)
        .where(HuntDay.id.in_(union(select_own_hunt_day_ids(user_id), message_hunt_day_ids)))
        .order_by(HuntDay.id)
        .with_for_update(key_share=True)
    ).all()


def release_hunt_days(user: User) -> None:
    # Queried again, since user may have been invited before their row was locked.
    hunt_days = lock_hunt_days(user.id)
    # Outside the loop, where each statement would also flush the previous hunt day.
    organised_ids = [hunt_day.id for hunt_day in hunt_days if hunt_day.organiser_id == user.id]
    db.session.execute(delete(Briefing).where(Briefing.hunt_day_id.in_(organised_ids)))
    ids_with_invitations = set(
        db.session.scalars(select(HuntDay.id).where(HuntDay.id.in_(organised_ids), HuntDay.invitations.any()))
    )
    for hunt_day in hunt_days:
        if hunt_day.organiser_id == user.id:
            release_organised_hunt_day(user, hunt_day, has_invitations=hunt_day.id in ids_with_invitations)
        else:
            leave_hunt_day(user, hunt_day)


def is_unfinished(hunt_day: HuntDay) -> bool:
    is_upcoming = hunt_day.state is HuntState.SCHEDULED and hunt_day.ends_at > get_current_time()
    return is_upcoming or hunt_day.state is HuntState.LIVE


def release_organised_hunt_day(user: User, hunt_day: HuntDay, *, has_invitations: bool) -> None:
    """Cancel an upcoming hunt_day. If it has invitees, they keep it, with their reports, under an anonymous user."""
    if hunt_day.state is HuntState.LIVE:
        # A start that was concurrent with the deactivation.
        end_locked_hunt(hunt_day, get_current_time())
    if is_unfinished(hunt_day):
        cancel_hunt_day(user, hunt_day.id)
    if has_invitations:
        hunt_day.organiser = build_anonymous_user(user.locale)
        hunt_day.notes = None
        record_hunt_change(hunt_day)


def build_anonymous_user(locale: Locale) -> User:
    return User(**build_anonymous_profile(locale), created_at=get_current_time())


def leave_hunt_day(user: User, hunt_day: HuntDay) -> None:
    record_hunt_change(hunt_day)
    if is_unfinished(hunt_day) and user.id in hunt_day.get_user_ids(InvitationStatus.ACCEPTED):
        create_hunt_notifications(user, [hunt_day.organiser_id], NotificationKind.HUNT_INVITATION_DECLINED, hunt_day)


def release_territories(user: User) -> None:
    territories = db.session.scalars(
        select(Territory)
        .where(Territory.owner_id == user.id, Territory.deleted_at.is_(None))
        .with_for_update(key_share=True)
    ).all()
    for territory in territories:
        announce_territory_change(user.id, territory.id)
        if successor_id := find_territory_successor_id(territory):
            revoke_link(user, territory.id)
            delete_share(user, territory.id, successor_id)
            territory.owner_id = successor_id
            create_notifications(
                user, [successor_id], NotificationKind.TERRITORY_TRANSFERRED, territory.id, territory.name
            )


def find_territory_successor_id(territory: Territory) -> UUID | None:
    """Prefer a named editor, then the owner of an editing group, then its members. The oldest account wins a tie."""
    grants = select_permanent_grants()
    editor_share = exists().where(TerritoryShare.territory_id == territory.id, TerritoryShare.role == ShareRole.EDITOR)
    is_named_editor = editor_share.where(TerritoryShare.user_id == User.id)
    is_group_owner = editor_share.where(TerritoryShare.group_id == Group.id, Group.owner_id == User.id)
    return db.session.scalar(
        select(User.id)
        .join(grants, grants.c.user_id == User.id)
        .where(grants.c.territory_id == territory.id, grants.c.role == TerritoryRole.EDITOR)
        .where(can_view_user(territory.owner_id))
        .order_by(is_named_editor.desc(), is_group_owner.desc(), User.created_at)
        .limit(1)
    )
