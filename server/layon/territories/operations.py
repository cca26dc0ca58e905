from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, or_, select, update
from sqlalchemy.orm import joinedload

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time, get_current_time
from layon.core.database import db, is_any_of, prepare_query
from layon.core.errors import ConflictError
from layon.core.replays import create_once
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_job, register_job
from layon.hunts.models import HuntDay
from layon.territories.access import (
    TerritoryAccess,
    announce_territory_change,
    find_territory_access,
    get_owned_territory,
    get_territory_accesses,
    require_owner,
)
from layon.territories.models import Feature, Territory, TerritoryLink, TerritoryRole, TerritoryShare

MAX_OWNED_TERRITORY_COUNT = 100


@dataclass(frozen=True)
class TerritoryListing(TerritoryAccess):
    owner: User
    shares: list[TerritoryShare]
    link: TerritoryLink | None


@prepare_query
def query_visible_shares(user_id: UUID, owned_ids: list[UUID]) -> Select[TerritoryShare]:
    return (
        select(TerritoryShare)
        .where(or_(is_any_of(TerritoryShare.territory_id, owned_ids), TerritoryShare.user_id == user_id))
        .options(joinedload(TerritoryShare.user), joinedload(TerritoryShare.group))
    )


def get_visible_shares(user: User, owned_ids: list[UUID]) -> defaultdict[UUID, list[TerritoryShare]]:
    """Return, by territory id, every share of owned_ids and user's own shares of other territories."""
    shares_by_territory_id = defaultdict(list)
    for share in query_visible_shares(user.id, owned_ids).scalars():
        shares_by_territory_id[share.territory_id].append(share)
    return shares_by_territory_id


@prepare_query
def query_active_links(territory_ids: list[UUID], current_time: datetime) -> Select[TerritoryLink]:
    return select(TerritoryLink).where(
        is_any_of(TerritoryLink.territory_id, territory_ids),
        ~TerritoryLink.is_revoked,
        TerritoryLink.expires_at > current_time,
    )


@prepare_query
def query_users(user_ids: list[UUID]) -> Select[User]:
    return select(User).where(is_any_of(User.id, user_ids))


def get_territory_listings(user: User) -> list[TerritoryListing]:
    accesses = get_territory_accesses(user)
    owned_ids = [access.territory.id for access in accesses if access.role is TerritoryRole.OWNER]
    owner_ids = [access.territory.owner_id for access in accesses]
    owners = {owner.id: owner for owner in query_users(owner_ids).scalars()}
    shares = get_visible_shares(user, owned_ids)
    links = {link.territory_id: link for link in query_active_links(owned_ids, get_current_time()).scalars()}
    return [
        TerritoryListing(
            **vars(access),
            owner=owners[access.territory.owner_id],
            shares=shares[access.territory.id],
            link=links.get(access.territory.id),
        )
        for access in accesses
    ]


def count_owned_territories(user: User) -> int:
    return db.session.scalars(
        select(func.count()).where(Territory.owner_id == user.id, Territory.deleted_at.is_(None))
    ).one()


def create_territory(user: User, territory_id: UUID, name: str, created_at: datetime | None) -> tuple[Territory, bool]:
    """Return (territory, is_created)."""
    created_at = cap_at_current_time(created_at)
    territory, is_created = create_once(
        Territory, territory_id, "owner_id", owner_id=user.id, name=name, created_at=created_at, updated_at=created_at
    )
    if is_created and count_owned_territories(user) > MAX_OWNED_TERRITORY_COUNT:
        raise ConflictError("too_many_territories", f"A user owns at most {MAX_OWNED_TERRITORY_COUNT} territories")
    return territory, is_created


def rename_territory(user: User, territory_id: UUID, name: str) -> Territory:
    territory = get_owned_territory(user, territory_id)
    if territory.name != name:
        territory.name = name
        territory.updated_at = get_current_time()
        announce_territory_change(user.id, territory_id)
    return territory


def delete_territory(user: User, territory_id: UUID) -> None:
    """End all access to territory_id. Does nothing if user cannot see it."""
    access = find_territory_access(user, territory_id)
    if access is None:
        return
    require_owner(access)
    announce_territory_change(user.id, territory_id)

    access.territory.deleted_at = get_current_time()
    for model in (TerritoryShare, TerritoryLink):
        db.session.execute(delete(model).where(model.territory_id == territory_id))
    defer_job(JobKind.PURGE_TERRITORY, territory_id)


@register_job(JobKind.PURGE_TERRITORY)
def purge_territory(territory_id: UUID) -> None:
    """Delete the features of a deleted territory, and detach it from its hunts. Nobody can see either by then."""
    db.session.execute(update(HuntDay).where(HuntDay.territory_id == territory_id).values(territory_id=None))
    db.session.execute(delete(Feature).where(Feature.territory_id == territory_id))
