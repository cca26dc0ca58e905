"""Last-writer-wins storage of features, and their pull by revision."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time
from layon.core.database import AnyRow, db
from layon.core.errors import ConflictError
from layon.territories.access import (
    announce_territory_change,
    get_editable_territory,
    get_territory_access,
    lock_territory,
)
from layon.territories.geometry import Geometry, count_vertices, require_valid_geometry
from layon.territories.models import Feature, FeatureCategory, FeatureType

MAX_FEATURE_COUNT = 5000
MAX_PAGE_FEATURE_COUNT = 1000
MAX_PAGE_VERTEX_COUNT = 20_000


@dataclass(frozen=True)
class FeatureVersion:
    """One device's state of a feature."""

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
class FeaturePage:
    features: Sequence[AnyRow]
    revision: int
    has_more: bool


def get_precedence(version: FeatureVersion | Feature) -> tuple[datetime, bool, str]:
    """Order versions by time. On a tie a tombstone wins, then the content decides, whatever the delivery order."""
    content = [version.name, version.notes, version.type, version.category, version.stand_number, version.geometry]
    return version.updated_at, version.deleted, json.dumps(content, sort_keys=True)


def apply_version(feature: Feature, version: FeatureVersion, revision: int) -> None:
    for field_name, value in vars(version).items():
        setattr(feature, field_name, value)
    feature.updated_at = cap_at_current_time(version.updated_at)
    feature.vertex_count = count_vertices(version.geometry)
    feature.revision = revision


def count_features(territory_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(Feature.territory_id == territory_id, ~Feature.deleted)).one()


def flush_features(territory_id: UUID) -> None:
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("id_conflict", f"A feature id is not in territory_id={territory_id}") from error
    if count_features(territory_id) > MAX_FEATURE_COUNT:
        raise ConflictError("too_many_features", f"A territory has at most {MAX_FEATURE_COUNT} features")


def save_features(user: User, territory_id: UUID, versions: Sequence[FeatureVersion]) -> set[UUID]:
    """Store each of versions that has precedence over its stored row. Returns the ids that had no row."""
    territory = get_editable_territory(user, territory_id)
    for version in versions:
        # The deletion of a feature that was refused must succeed.
        if not version.deleted:
            require_valid_geometry(version.geometry)

    lock_territory(territory)
    initial_revision = territory.revision
    feature_ids = {version.id for version in versions}
    statement = select(Feature).where(Feature.territory_id == territory_id, Feature.id.in_(feature_ids))
    features_by_id = {feature.id: feature for feature in db.session.scalars(statement)}
    created_ids = feature_ids - features_by_id.keys()

    for version in versions:
        if version.id not in features_by_id:
            features_by_id[version.id] = Feature(territory_id=territory_id)
        elif get_precedence(version) <= get_precedence(features_by_id[version.id]):
            continue
        territory.revision += 1
        apply_version(features_by_id[version.id], version, territory.revision)

    if territory.revision != initial_revision:
        db.session.add_all(features_by_id.values())
        flush_features(territory_id)
        announce_territory_change(user, territory_id)
    return created_ids


def save_feature(user: User, territory_id: UUID, version: FeatureVersion) -> tuple[Feature, bool]:
    """Return (winning row, is_created)."""
    created_ids = save_features(user, territory_id, [version])
    return db.session.get_one(Feature, version.id), version.id in created_ids


def get_feature_page(user: User, territory_id: UUID, after_revision: int) -> FeaturePage:
    """Return the next features changed after after_revision, tombstones included."""
    territory = get_territory_access(user, territory_id).territory
    preceding_vertex_count = func.sum(Feature.vertex_count).over(order_by=Feature.revision) - Feature.vertex_count
    candidates = (
        select(Feature.id, preceding_vertex_count.label("preceding_vertex_count"))
        .where(Feature.territory_id == territory_id, Feature.revision > after_revision)
        .order_by(Feature.revision)
        .limit(MAX_PAGE_FEATURE_COUNT)
        .subquery()
    )
    # Rows load faster than models.
    features = db.session.execute(
        select(Feature.__table__)
        .join(candidates, candidates.c.id == Feature.id)
        .where(candidates.c.preceding_vertex_count < MAX_PAGE_VERTEX_COUNT)
        .order_by(Feature.revision)
    ).all()
    revision = features[-1].revision if features else territory.revision
    return FeaturePage(features, revision, has_more=revision < territory.revision)
