"""Each limit, at its value and one above. tests/live has position batches, and tests/territories vertices."""

import json
import time
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import insert

from layon.territories.models import Feature
from tests.factories.accounts import UserFactory
from tests.factories.hunts import HuntDayFactory
from tests.factories.territories import POINT, TerritoryFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import session
from tests.support.images import create_image_bytes, upload_media
from tests.support.live import post_message
from tests.support.sample_requests import SAMPLE_REQUESTS, send_request
from tests.support.territories import build_feature, post_feature

MEGABYTE = 1024 * 1024
# One code point, two UTF-16 code units, four UTF-8 bytes.
EMOJI = "🐗"


@pytest.fixture
def freeze_rate_limit_clock(monkeypatch):
    """Keep the limiter's one-minute window open, however long the requests take."""
    frozen_time = time.time()
    monkeypatch.setattr(time, "time", lambda: frozen_time)


def send_with_fields(client, route, headers, fields):
    request = SAMPLE_REQUESTS[route]
    return send_request(client, route, replace(request, body=request.body | fields), headers)


@pytest.mark.parametrize(
    ("route", "field_name", "max_length"),
    [
        ("PATCH /me", "displayName", 40),
        ("POST /groups", "name", 60),
        ("POST /groups", "description", 500),
        ("POST /posts", "text", 2000),
        ("PATCH /posts/{post_id}", "text", 2000),
        ("POST /comments", "text", 500),
        ("POST /flags", "note", 500),
        ("POST /territories", "name", 80),
        ("POST /features", "name", 80),
        ("POST /features", "notes", 1000),
        ("POST /hunt-days", "title", 80),
        ("POST /hunt-days", "notes", 2000),
        ("POST /messages", "text", 500),
        ("POST /reports", "speciesName", 40),
        ("POST /reports", "guestName", 40),
        ("POST /reports", "tagNumber", 30),
        ("POST /reports", "note", 500),
        ("POST /observations", "description", 1000),
        ("PUT /hunt-days/{hunt_day_id}/briefing", "meetingPoint", 120),
        ("PUT /hunt-days/{hunt_day_id}/briefing", "instructions", 4000),
        ("PUT /hunt-days/{hunt_day_id}/briefing", "hornCode", 1000),
    ],
)
def test_text_limit_counts_code_points(client, headers_by_caller, route, field_name, max_length):
    headers = headers_by_caller[SAMPLE_REQUESTS[route].caller]

    response_over_limit = send_with_fields(client, route, headers, {field_name: EMOJI * (max_length + 1)})
    response_at_limit = send_with_fields(client, route, headers, {field_name: EMOJI * max_length})

    assert str(max_length) in response_over_limit.json["fields"][field_name][0]
    assert response_at_limit.status_code in (200, 201, 204)


@pytest.mark.parametrize(("animal_count", "expected_status"), [(0, 422), (1, 201), (50, 201), (51, 422)])
def test_report_has_1_to_50_animals(client, headers_by_caller, animal_count, expected_status):
    response = send_with_fields(client, "POST /reports", headers_by_caller["owner"], {"count": animal_count})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("photo_count", "expected_status"), [(4, 201), (5, 422)])
def test_post_has_at_most_4_photos(client, sample_users, headers_by_caller, photo_count, expected_status):
    media_keys = [upload_media(client, sample_users.owner).json["mediaKey"] for _ in range(photo_count)]

    response = send_with_fields(client, "POST /posts", headers_by_caller["owner"], {"mediaKeys": media_keys})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("participant_count", "expected_code"), [(200, None), (201, "too_many_participants")])
def test_hunt_day_has_at_most_200_participants(client, headers_by_caller, participant_count, expected_code):
    invitees = UserFactory.build_batch(participant_count - 1)
    session.add_all(invitees)
    session.commit()

    response = send_with_fields(
        client, "POST /hunt-days", headers_by_caller["owner"], {"inviteeIds": [user.id for user in invitees]}
    )

    assert response.json.get("code") == expected_code


@pytest.mark.parametrize(("feature_count", "expected_code"), [(5000, None), (5001, "too_many_features")])
def test_territory_has_at_most_5000_features(client, feature_count, expected_code):
    territory = TerritoryFactory(revision=feature_count)
    values = {
        "territory_id": territory.id,
        "type": "poi",
        "name": "",
        "geometry": POINT,
        "updated_at": territory.created_at,
    }
    session.execute(
        insert(Feature), [values | {"id": uuid4(), "revision": revision} for revision in range(1, feature_count)]
    )
    session.commit()

    assert post_feature(client, territory, build_feature()).json.get("code") == expected_code


@pytest.mark.parametrize(
    ("byte_count", "expected_code"), [(10 * MEGABYTE, None), (10 * MEGABYTE + 1, "image_too_large")]
)
def test_photo_has_at_most_10_megabytes(client, byte_count, expected_code):
    content = create_image_bytes().ljust(byte_count, b"\0")

    assert upload_media(client, UserFactory(), content).json.get("code") == expected_code


@pytest.mark.parametrize(("size", "expected_code"), [((5000, 5000), None), ((5000, 5001), "image_too_large")])
def test_photo_has_at_most_25_megapixels(client, size, expected_code):
    assert upload_media(client, UserFactory(), create_image_bytes(size)).json.get("code") == expected_code


@pytest.mark.parametrize(
    ("byte_count", "expected_code"), [(2 * MEGABYTE, None), (2 * MEGABYTE + 1, "payload_too_large")]
)
def test_json_body_has_at_most_2_megabytes(client, byte_count, expected_code):
    body = json.dumps({"displayName": "Claire"}).ljust(byte_count)

    response = client.patch(
        "/me", data=body, content_type="application/json", headers=create_auth_headers(UserFactory())
    )

    assert response.json.get("code") == expected_code


@pytest.mark.usefixtures("freeze_rate_limit_clock")
def test_user_has_1200_requests_a_minute_besides_live_traffic(client):
    hunt_day = HuntDayFactory(is_live=True)
    headers = create_auth_headers(hunt_day.organiser)

    statuses = [client.get("/me", headers=headers).status_code for _ in range(1201)]

    assert statuses[-2:] == [200, 429]
    assert post_message(client, hunt_day).status_code == 201


@pytest.mark.usefixtures("freeze_rate_limit_clock")
def test_address_has_60_sign_ins_a_minute(client, identity_provider):
    body = {"idToken": identity_provider.create_id_token("subject", "claire@example.org", "Claire")}

    statuses = [client.post("/auth/google", json=body).status_code for _ in range(61)]

    assert statuses[-2:] == [200, 429]
