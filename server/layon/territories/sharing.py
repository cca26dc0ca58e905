from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, or_, select, update

from layon.accounts.models import User
from layon.accounts.operations import get_visible_user
from layon.authorization.groups import select_active_member_ids
from layon.authorization.users import select_hidden_user_ids
from layon.core.clock import cap_at_current_time, get_current_time
from layon.core.database import db
from layon.core.errors import ConflictError, InvalidFieldError, NotFoundError
from layon.core.replays import create_once
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_job, register_job
from layon.groups.models import Group
from layon.groups.queries import select_joined_group
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications, request_pull
from layon.territories.access import (
    find_territory_access,
    get_owned_territory,
    lock_territory,
    query_locked_territory,
    require_owner,
)
from layon.territories.models import ShareRole, Territory, TerritoryLink, TerritoryShare

MAX_SHARE_COUNT = 200
LINK_LIFETIME = timedelta(days=7)


def find_share(territory_id: UUID, recipient_id: UUID) -> TerritoryShare | None:
    """recipient_id identifies a user or a group."""
    return db.session.scalar(
        select(TerritoryShare).where(
            TerritoryShare.territory_id == territory_id,
            or_(TerritoryShare.user_id == recipient_id, TerritoryShare.group_id == recipient_id),
        )
    )


def get_recipient_user_ids(share: TerritoryShare) -> list[UUID]:
    if share.group_id is not None:
        return list(db.session.scalars(select_active_member_ids(share.group_id)))
    assert share.user_id is not None
    return [share.user_id]


def add_share(territory: Territory, recipient: User | Group, role: ShareRole) -> TerritoryShare:
    """territory must be locked."""
    share_count = db.session.scalars(select(func.count()).where(TerritoryShare.territory_id == territory.id)).one()
    if share_count >= MAX_SHARE_COUNT:
        raise ConflictError("too_many_shares", f"A territory has at most {MAX_SHARE_COUNT} shares")

    share = TerritoryShare(
        id=uuid4(),
        territory_id=territory.id,
        user_id=recipient.id if isinstance(recipient, User) else None,
        group_id=recipient.id if isinstance(recipient, Group) else None,
        role=role,
    )
    db.session.add(share)
    return share


def save_share(territory: Territory, recipient: User | Group, role: ShareRole) -> tuple[TerritoryShare, bool]:
    """Create recipient's share or change its role. Returns (share, is_created)."""
    lock_territory(territory)
    share = find_share(territory.id, recipient.id)
    if share is None:
        share = add_share(territory, recipient, role)
        if isinstance(recipient, Group):
            defer_job(JobKind.ANNOUNCE_SHARE, share.id)
        else:
            announce_share(share.id)
        return share, True

    if share.role is not role:
        share.role = role
        request_pull(get_recipient_user_ids(share))
    return share, False


@register_job(JobKind.ANNOUNCE_SHARE)
def announce_share(share_id: UUID) -> None:
    """Notify the recipients of share_id, unless it has been revoked."""
    if share := db.session.get(TerritoryShare, share_id):
        territory, recipient_ids = share.territory, get_recipient_user_ids(share)
        create_notifications(
            territory.owner, recipient_ids, NotificationKind.TERRITORY_SHARED, territory.id, territory.name
        )


def share_with_user(user: User, territory_id: UUID, recipient_id: UUID, role: ShareRole) -> tuple[TerritoryShare, bool]:
    territory = get_owned_territory(user, territory_id)
    if recipient_id == user.id:
        raise InvalidFieldError("invalid_input", "userId", "userId must not be the owner")
    return save_share(territory, get_visible_user(user, recipient_id), role)


def share_with_group(user: User, territory_id: UUID, group_id: UUID, role: ShareRole) -> tuple[TerritoryShare, bool]:
    territory = get_owned_territory(user, territory_id)
    # After waiting for a concurrent deletion, PostgreSQL reads again only the locked row, which has deleted_at.
    group = db.session.scalar(
        select_joined_group(user.id, group_id).where(Group.deleted_at.is_(None)).with_for_update(read=True)
    )
    if group is None:
        raise InvalidFieldError("share_group_not_joined", "groupId", f"user is not active in group_id={group_id}")
    if not group.requires_approval:
        raise InvalidFieldError("share_group_open", "groupId", f"group_id={group_id} has requiresApproval=false")
    return save_share(territory, group, role)


def delete_share(user: User, territory_id: UUID, recipient_id: UUID) -> None:
    """The owner may delete any share, and a recipient their own. Idempotent."""
    access = find_territory_access(user, territory_id)
    if access is None:
        return
    if recipient_id != user.id:
        require_owner(access)

    # None after a concurrent deletion of the territory, which has also deleted its shares.
    territory = query_locked_territory(territory_id).scalar()
    if territory and (share := find_share(territory_id, recipient_id)):
        request_pull({*get_recipient_user_ids(share), territory.owner_id} - {user.id})
        db.session.delete(share)


def revoke_matching_links(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(update(TerritoryLink).where(*conditions).values(is_revoked=True))


def create_link(
    user: User, territory_id: UUID, link_id: UUID, created_at: datetime | None
) -> tuple[TerritoryLink, bool]:
    """Create link_id and revoke territory_id's other links. Returns (link, is_created)."""
    lock_territory(get_owned_territory(user, territory_id))
    expires_at = cap_at_current_time(created_at) + LINK_LIFETIME
    link, is_created = create_once(
        TerritoryLink, link_id, "territory_id", territory_id=territory_id, expires_at=expires_at
    )
    if is_created:
        revoke_matching_links(TerritoryLink.territory_id == territory_id, TerritoryLink.id != link_id)
    return link, is_created


def revoke_link(user: User, territory_id: UUID) -> None:
    """The shares that the link created remain."""
    get_owned_territory(user, territory_id)
    revoke_matching_links(TerritoryLink.territory_id == territory_id)


def redeem_link(user: User, link_id: UUID) -> Territory:
    """Give user a viewer share, unless they own the territory or already have a share."""
    link = db.session.scalar(
        select(TerritoryLink)
        .join(TerritoryLink.territory)
        .where(TerritoryLink.id == link_id, Territory.owner_id.not_in(select_hidden_user_ids(user.id)))
    )
    if link is None:
        raise NotFoundError("link_not_found", "The link does not exist")
    if link.is_revoked:
        raise ConflictError("link_revoked", f"The link of territory_id={link.territory_id} is revoked")
    if link.expires_at <= get_current_time():
        raise ConflictError("link_expired", f"The link has expiresAt={link.expires_at.isoformat()}")

    territory = link.territory
    lock_territory(territory)
    if territory.owner_id != user.id and find_share(territory.id, user.id) is None:
        add_share(territory, user, ShareRole.VIEWER)
        request_pull([territory.owner_id])
    return territory
