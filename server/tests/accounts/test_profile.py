import pytest

from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import reload_row
from tests.support.images import upload_media


def patch_profile(client, user, **changes):
    return client.patch("/me", json=changes, headers=create_auth_headers(user))


def test_update_profile_stores_trimmed_display_name(client):
    user = UserFactory()

    patch_profile(client, user, displayName="  Éloïse d'Arc ")

    assert reload_row(user).display_name == "Éloïse d'Arc"


def test_update_profile_counts_display_name_in_code_points(client):
    assert patch_profile(client, UserFactory(), displayName="🦌" * 40).status_code == 200


@pytest.mark.parametrize("display_name", ["A", "   ", "A" * 41, "A\x00B", 12, None])
def test_update_profile_names_invalid_display_name(client, display_name):
    response = patch_profile(client, UserFactory(), displayName=display_name)

    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


def test_profile_setup_requires_display_name(client):
    response = patch_profile(client, UserFactory(display_name="", country=None), country="CH")

    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


def test_update_profile_refuses_photo_of_another_user(client):
    media_key = upload_media(client, UserFactory()).json["mediaKey"]

    assert patch_profile(client, UserFactory(), photoKey=media_key).json["code"] == "media_not_found"
