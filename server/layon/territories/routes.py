from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.replays import get_creation_status
from layon.territories import features, operations, schemas, sharing
from layon.territories.models import Territory, TerritoryLink, TerritoryShare

blueprint = Blueprint("territories", __name__)


@blueprint.get("/territories")
@blueprint.response(HTTPStatus.OK, schemas.TerritoryListingSchema(many=True))
def get_territories() -> list[operations.TerritoryListing]:
    """List every territory that the caller can see, with their highest role."""
    return operations.get_territory_listings(get_current_user())


@blueprint.post("/territories")
@blueprint.arguments(schemas.TerritoryCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.TerritorySchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.TerritorySchema, success=True)
def create_territory(territory_id: UUID, name: str, created_at: datetime | None = None) -> tuple[Territory, HTTPStatus]:
    territory, is_created = operations.create_territory(get_current_user(), territory_id, name, created_at)
    commit_transaction()
    return territory, get_creation_status(is_created)


@blueprint.patch("/territories/<uuid:territory_id>")
@blueprint.arguments(schemas.TerritoryUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.TerritorySchema)
def rename_territory(territory_id: UUID, name: str) -> Territory:
    territory = operations.rename_territory(get_current_user(), territory_id, name)
    commit_transaction()
    return territory


@blueprint.delete("/territories/<uuid:territory_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_territory(territory_id: UUID) -> None:
    operations.delete_territory(get_current_user(), territory_id)
    commit_transaction()


@blueprint.post("/territories/<uuid:territory_id>/shares")
@blueprint.arguments(schemas.TerritoryShareInputSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.TerritoryShareSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.TerritoryShareSchema, success=True)
def save_share(body: dict[str, Any], territory_id: UUID) -> tuple[TerritoryShare, HTTPStatus]:
    """Share with a user or an approval group, or change the role of their share."""
    user = get_current_user()
    if body["group_id"]:
        share, is_created = sharing.share_with_group(user, territory_id, body["group_id"], body["role"])
    else:
        share, is_created = sharing.share_with_user(user, territory_id, body["user_id"], body["role"])
    commit_transaction()
    return share, get_creation_status(is_created)


@blueprint.delete("/territories/<uuid:territory_id>/shares/<uuid:recipient_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_share(territory_id: UUID, recipient_id: UUID) -> None:
    """Revoke a user's or a group's share. A recipient leaves by passing their own id."""
    sharing.delete_share(get_current_user(), territory_id, recipient_id)
    commit_transaction()


@blueprint.post("/territories/<uuid:territory_id>/link")
@blueprint.arguments(schemas.TerritoryLinkCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.TerritoryLinkSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.TerritoryLinkSchema, success=True)
def create_link(
    territory_id: UUID, link_id: UUID, created_at: datetime | None = None
) -> tuple[TerritoryLink, HTTPStatus]:
    """Replace the territory's link. Its id must be random, since it is the link's secret."""
    link, is_created = sharing.create_link(get_current_user(), territory_id, link_id, created_at)
    commit_transaction()
    return link, get_creation_status(is_created)


@blueprint.delete("/territories/<uuid:territory_id>/link")
@blueprint.response(HTTPStatus.NO_CONTENT)
def revoke_link(territory_id: UUID) -> None:
    sharing.revoke_link(get_current_user(), territory_id)
    commit_transaction()


@blueprint.post("/territory-links/redeem")
@blueprint.arguments(schemas.TerritoryLinkRedemptionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.TerritorySchema)
def redeem_link(link_id: UUID) -> Territory:
    """Become a viewer of a link's territory. The id is in the body, which keeps it out of access logs."""
    territory = sharing.redeem_link(get_current_user(), link_id)
    commit_transaction()
    return territory


@blueprint.get("/territories/<uuid:territory_id>/features")
@blueprint.arguments(schemas.FeatureCursorSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.FeaturePageSchema)
def get_feature_page(territory_id: UUID, after_revision: int) -> features.FeaturePage:
    """List the features changed after afterRevision, tombstones included."""
    return features.get_feature_page(get_current_user(), territory_id, after_revision)


@blueprint.post("/features")
@blueprint.arguments(schemas.FeatureInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.FeatureSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.FeatureSchema, success=True)
def save_feature(territory_id: UUID, **version: Any) -> tuple[dict[str, object], HTTPStatus]:
    """Create, edit or delete a feature. The greatest updatedAt wins, and the response is the winning row."""
    feature, is_created = features.save_feature(get_current_user(), territory_id, features.FeatureVersion(**version))
    commit_transaction()
    return feature, get_creation_status(is_created)


@blueprint.post("/features/batch")
@blueprint.arguments(schemas.FeatureBatchSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_features(territory_id: UUID, versions: list[dict[str, Any]]) -> None:
    """Apply POST /features to several features in one transaction."""
    features.save_features(
        get_current_user(), territory_id, [features.FeatureVersion(**version) for version in versions]
    )
    commit_transaction()
