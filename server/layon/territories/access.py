"""Loads territories together with the acting user's role."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from layon.accounts.models import User
from layon.authorization.territories import EDITING_ROLES, select_grants, select_territory_user_ids
from layon.core.database import AnySelect, prepare_query
from layon.core.errors import ForbiddenError, NotFoundError
from layon.core.text_queries import prepare_text_query
from layon.notifications.operations import request_pull
from layon.notifications.topics import PushTopic
from layon.territories.models import Territory, TerritoryRole

MAX_LISTED_TERRITORY_COUNT = 500


@dataclass(frozen=True)
class TerritoryAccess:
    territory: Territory
    role: TerritoryRole
    guest_hunt_starts_at: datetime | None
    guest_access_ends_at: datetime | None


def get_highest_role(role_names: Sequence[str]) -> TerritoryRole:
    return next(role for role in TerritoryRole if role in role_names)


def select_accesses(user_id: UUID) -> AnySelect:
    """Select the arguments of build_access: user_id's own territories, then those of their hunts, then the others."""
    grants = select_grants()
    hunt_starts_at = func.min(grants.c.hunt_starts_at)
    return (
        select(Territory, func.array_agg(grants.c.role), hunt_starts_at, func.max(grants.c.expires_at))
        .join(grants, grants.c.territory_id == Territory.id)
        .where(grants.c.user_id == user_id, Territory.deleted_at.is_(None))
        .group_by(Territory.id)
        .order_by(Territory.owner_id != user_id, hunt_starts_at, Territory.created_at, Territory.id)
    )


def build_access(
    territory: Territory, role_names: Sequence[str], starts_at: datetime | None, ends_at: datetime | None
) -> TerritoryAccess:
    return TerritoryAccess(territory, get_highest_role(role_names), starts_at, ends_at)


@prepare_query
def query_accesses(user_id: UUID) -> AnySelect:
    return select_accesses(user_id).limit(MAX_LISTED_TERRITORY_COUNT)


def get_territory_accesses(user: User) -> list[TerritoryAccess]:
    return [build_access(*row) for row in query_accesses(user.id)]


@prepare_query
def query_access(user_id: UUID, territory_id: UUID) -> AnySelect:
    return select_accesses(user_id).where(Territory.id == territory_id)


def find_territory_access(user: User, territory_id: UUID) -> TerritoryAccess | None:
    row = query_access(user.id, territory_id).first()
    return build_access(*row) if row else None


def get_territory_access(user: User, territory_id: UUID) -> TerritoryAccess:
    access = find_territory_access(user, territory_id)
    if access is None:
        raise NotFoundError("territory_not_found", f"territory_id={territory_id} does not exist or is not visible")
    return access


def get_editable_territory(user: User, territory_id: UUID) -> Territory:
    access = get_territory_access(user, territory_id)
    if access.role not in EDITING_ROLES:
        raise ForbiddenError("territory_read_only", f"role={access.role} cannot edit territory_id={territory_id}")
    return access.territory


def require_owner(access: TerritoryAccess) -> None:
    if access.role is not TerritoryRole.OWNER:
        message = f"role={access.role} cannot manage territory_id={access.territory.id}"
        raise ForbiddenError("territory_not_owned", message)


def get_owned_territory(user: User, territory_id: UUID) -> Territory:
    access = get_territory_access(user, territory_id)
    require_owner(access)
    return access.territory


@prepare_query
def query_locked_territory(territory_id: UUID) -> Select[Territory]:
    return (
        select(Territory)
        .where(Territory.id == territory_id, Territory.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def lock_territory(territory: Territory) -> None:
    """Reload territory and hold its row lock until the commit."""
    if query_locked_territory(territory.id).scalar() is None:
        raise NotFoundError("territory_not_found", f"territory_id={territory.id} was deleted")


@prepare_text_query
def query_other_user_ids(user_id: UUID, territory_id: UUID) -> Select[UUID]:
    user_ids = select_territory_user_ids(territory_id)
    return user_ids.where(user_ids.selected_columns.user_id != user_id)


def announce_territory_change(actor_id: UUID, territory_id: UUID) -> None:
    """Make the other users who have access to territory_id at the time of this call pull after the commit."""
    user_ids = query_other_user_ids(actor_id, territory_id).scalars().all()
    # A hunt day includes its territory's name.
    request_pull(user_ids, PushTopic.TERRITORIES, PushTopic.HUNTS)
