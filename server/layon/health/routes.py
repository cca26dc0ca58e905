from http import HTTPStatus

from marshmallow import fields
from sqlalchemy import select

from layon.accounts.authentication import allow_anonymous
from layon.core.blueprint import Blueprint
from layon.core.database import db
from layon.core.rate_limits import limiter
from layon.core.schemas import BaseSchema

blueprint = Blueprint("health", __name__)
limiter.exempt(blueprint)


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the process reaches PostgreSQL."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/reachability")
@allow_anonymous
@blueprint.response(HTTPStatus.NO_CONTENT)
def get_reachability() -> None:
    """Answer the app's connectivity probe."""
