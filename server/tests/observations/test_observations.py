from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from layon.observations.models import ObservationStatus, SentinelObservation
from tests.factories.accounts import UserFactory
from tests.factories.observations import ObservationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows
from tests.support.images import upload_media


def post_observation(client, user, **fields):
    body = {"id": str(uuid4()), "category": "wildlife_damage", "lat": 46.005, "lon": 5.005} | fields
    return client.post("/observations", json=body, headers=create_auth_headers(user))


def test_create_observation_ignores_status_of_client(client):
    response = post_observation(client, UserFactory(), status="closed")

    assert (response.status_code, response.json["status"]) == (201, "submitted")


def test_create_observation_stores_description_as_typed(client):
    description = '<b>Pré</b> "retourné" à 100% _ ' + "🐗" * 969

    assert post_observation(client, UserFactory(), description=description).json["description"] == description


def test_replay_returns_stored_row(client):
    observation = ObservationFactory(status=ObservationStatus.RECEIVED)

    response = post_observation(client, observation.user, id=str(observation.id))

    assert (response.status_code, response.json["status"]) == (200, "received")
    assert count_rows(SentinelObservation) == 1


def test_id_of_other_user_returns_409(client):
    assert post_observation(client, UserFactory(), id=str(ObservationFactory().id)).status_code == 409


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("lat", None), ("lat", 91), ("lon", "nan"), ("accuracyM", -1), ("category", "fire"), ("description", "a" * 1001)],
)
def test_invalid_field_returns_422(client, field_name, value):
    response = post_observation(client, UserFactory(), **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


def test_photo_of_other_user_is_refused(client):
    media_key = upload_media(client, UserFactory()).json["mediaKey"]

    assert post_observation(client, UserFactory(), mediaKey=media_key).json["code"] == "media_not_found"


def test_future_created_at_is_capped(client):
    response = post_observation(client, UserFactory(), createdAt="2100-01-01T00:00:00Z")

    assert datetime.fromisoformat(response.json["createdAt"]) <= datetime.now(UTC)


def test_list_has_own_observations_newest_first(client):
    older = ObservationFactory(created_at=datetime.now(UTC) - timedelta(days=1))
    newer = ObservationFactory(user=older.user)
    ObservationFactory()

    response = client.get("/observations", headers=create_auth_headers(older.user))

    assert [observation["id"] for observation in response.json] == [str(newer.id), str(older.id)]
