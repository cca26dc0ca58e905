from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.factories.territories import SQUARE
from tests.support.authentication import create_auth_headers


def create_timestamp(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat(timespec="milliseconds")


def build_feature(**overrides):
    defaults = {"id": str(uuid4()), "type": "boundary", "name": "Limite", "geometry": SQUARE}
    return defaults | {"updatedAt": create_timestamp(minutes=-10)} | overrides


def post_feature(client, territory, feature, user=None):
    body = feature | {"territoryId": territory.id}
    return client.post("/features", json=body, headers=create_auth_headers(user or territory.owner))


def get_feature_page(client, territory, after_revision=0, user=None):
    url = f"/territories/{territory.id}/features?afterRevision={after_revision}"
    return client.get(url, headers=create_auth_headers(user or territory.owner))


def get_listings(client, user):
    return client.get("/territories", headers=create_auth_headers(user)).json


def get_roles(client, user):
    return [listing["role"] for listing in get_listings(client, user)]
