"""Last-writer-wins storage of features, and their pull by revision."""

import json
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, Select, func, select, true

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import AnyRow, AnySelect, get_connection, is_any_of, prepare_query
from layon.core.errors import ConflictError
from layon.core.inserts import build_bulk_insert
from layon.core.jobs import enqueue_task
from layon.core.text_queries import prepare_text_query
from layon.territories.access import get_editable_territory, get_territory_access, lock_territory
from layon.territories.geometry import Geometry, count_vertices, require_valid_geometry
from layon.territories.models import Feature, FeatureCategory, FeatureType, Territory
from layon.territories.tasks import announce_feature_changes

MAX_FEATURE_COUNT = 5000
MAX_PAGE_FEATURE_COUNT = 1000
MAX_PAGE_VERTEX_COUNT = 20_000


@dataclass
class FeatureVersion:
    """One device's state of a feature. Not frozen, since a batch builds hundreds and frozen ones are slower."""

    id: UUID
    type: FeatureType
    geometry: Geometry
    updated_at: datetime
    name: str = ""
    category: FeatureCategory | None = None
    stand_number: int | None = None
    notes: str | None = None
    deleted: bool = False


@dataclass(frozen=True)
class SaveResult:
    previous_rows: dict[UUID, AnyRow]
    saved_versions: dict[UUID, FeatureVersion]


@dataclass(frozen=True)
class FeaturePage:
    features: Sequence[AnyRow]
    revision: int
    has_more: bool


def get_precedence(version: FeatureVersion | AnyRow) -> tuple[datetime, bool, str]:
    """Order versions by time. On a tie a tombstone wins, then the content decides, whatever the delivery order."""
    content = [version.name, version.notes, version.type, version.category, version.stand_number, version.geometry]
    return version.updated_at, version.deleted, json.dumps(content, sort_keys=True)


def build_feature_upsert() -> Executable:
    """Build the statement that stores features. It returns no row for an id that belongs to another territory."""
    statement = build_bulk_insert(Feature)
    return statement.on_conflict_do_update(
        index_elements=[Feature.id],
        set_=statement.excluded,
        where=Feature.territory_id == statement.excluded.territory_id,
    ).returning(true())


FEATURE_UPSERT = build_feature_upsert()


@prepare_query
def query_feature_count(territory_id: UUID) -> Select[int]:
    return select(func.count()).where(Feature.territory_id == territory_id, ~Feature.deleted)


def store_versions(territory: Territory, versions: Collection[FeatureVersion]) -> None:
    """Store each of versions under a new revision. territory must be locked."""
    rows = [
        {
            **vars(version),
            "territory_id": territory.id,
            "vertex_count": count_vertices(version.geometry),
            "revision": revision,
        }
        for revision, version in enumerate(versions, start=territory.revision + 1)
    ]
    territory.revision += len(rows)
    if len(get_connection().execute(FEATURE_UPSERT, {"rows": rows}).all()) < len(rows):
        raise ConflictError("id_conflict", f"A feature id is not in territory_id={territory.id}")
    # Each feature has its own revision, so a territory with fewer revisions needs no count.
    if territory.revision > MAX_FEATURE_COUNT and query_feature_count(territory.id).scalar_one() > MAX_FEATURE_COUNT:
        raise ConflictError("too_many_features", f"A territory has at most {MAX_FEATURE_COUNT} features")


@prepare_query
def query_features(territory_id: UUID, feature_ids: list[UUID]) -> AnySelect:
    return select(Feature.__table__).where(Feature.territory_id == territory_id, is_any_of(Feature.id, feature_ids))


def save_features(user: User, territory_id: UUID, versions: Sequence[FeatureVersion]) -> SaveResult:
    """Store each of versions that has precedence over its stored row."""
    territory = get_editable_territory(user, territory_id)
    for version in versions:
        # The deletion of a feature that was refused must succeed.
        if not version.deleted:
            require_valid_geometry(version.geometry)

    lock_territory(territory)
    feature_ids = {version.id for version in versions}
    stored_rows = {row.id: row for row in query_features(territory_id, list(feature_ids))}
    winning_versions: dict[UUID, FeatureVersion] = {}
    current_time = get_current_time()
    for version in versions:
        current_version = winning_versions.get(version.id) or stored_rows.get(version.id)
        if current_version is None or get_precedence(version) > get_precedence(current_version):
            is_future = version.updated_at > current_time
            winning_versions[version.id] = replace(version, updated_at=current_time) if is_future else version

    if winning_versions:
        store_versions(territory, winning_versions.values())
        enqueue_task(announce_feature_changes, user.id, territory_id)
    return SaveResult(stored_rows, winning_versions)


def save_feature(user: User, territory_id: UUID, version: FeatureVersion) -> tuple[dict[str, object], bool]:
    """Return (the winning version's fields, is_created)."""
    result = save_features(user, territory_id, [version])
    if saved_version := result.saved_versions.get(version.id):
        return {**vars(saved_version), "territory_id": territory_id}, version.id not in result.previous_rows
    return result.previous_rows[version.id]._asdict(), False


@prepare_text_query
def query_feature_page(territory_id: UUID, after_revision: int, feature_count: int, vertex_count: int) -> AnySelect:
    preceding_vertex_count = func.sum(Feature.vertex_count).over(order_by=Feature.revision) - Feature.vertex_count
    candidates = (
        select(Feature.__table__, preceding_vertex_count.label("preceding_vertex_count"))
        .where(Feature.territory_id == territory_id, Feature.revision > after_revision)
        .order_by(Feature.revision)
        .limit(feature_count)
        .subquery()
    )
    return select(candidates).where(candidates.c.preceding_vertex_count < vertex_count).order_by(candidates.c.revision)


def get_feature_page(user: User, territory_id: UUID, after_revision: int) -> FeaturePage:
    """Return the next features changed after after_revision, tombstones included."""
    territory = get_territory_access(user, territory_id).territory
    features = query_feature_page(territory_id, after_revision, MAX_PAGE_FEATURE_COUNT, MAX_PAGE_VERTEX_COUNT).all()
    revision = features[-1].revision if features else territory.revision
    return FeaturePage(features, revision, has_more=revision < territory.revision)
