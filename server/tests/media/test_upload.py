from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from layon.media.models import Media
from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows
from tests.support.images import create_image_bytes, upload_media


def upload_and_download(client, content):
    user = UserFactory()
    media_key = upload_media(client, user, content).json["mediaKey"]
    return Image.open(BytesIO(client.get(f"/media/{media_key}", headers=create_auth_headers(user)).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_stored_as_jpeg(client, image_format):
    assert upload_and_download(client, create_image_bytes(image_format=image_format)).format == "JPEG"


def test_upload_is_reduced_to_1600_px(client):
    assert upload_and_download(client, create_image_bytes(size=(3200, 1600))).size == (1600, 800)


def test_upload_loses_gps_tags(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (46.0, 42.0, 0.0)}

    assert dict(upload_and_download(client, create_image_bytes(exif=exif)).getexif()) == {}


def test_upload_applies_exif_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_download(client, create_image_bytes(size=(64, 48), exif=exif)).size == (48, 64)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", create_image_bytes(image_format="GIF"), create_image_bytes()[:-40]],
    ids=["empty", "pdf", "gif", "truncated"],
)
def test_upload_refuses_file_that_is_not_an_accepted_image(client, content):
    response = upload_media(client, UserFactory(), content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


def test_replayed_upload_stores_one_row(client):
    user, media_key = UserFactory(), uuid4()

    status_codes = [upload_media(client, user, id=media_key).status_code for _ in range(2)]

    assert (status_codes, count_rows(Media)) == ([201, 200], 1)


def test_upload_returns_409_for_id_of_another_user(client):
    media_key = upload_media(client, UserFactory()).json["mediaKey"]

    assert upload_media(client, UserFactory(), id=media_key).status_code == 409


def test_unattached_upload_returns_404_for_another_user(client):
    media_key = upload_media(client, UserFactory()).json["mediaKey"]

    assert client.get(f"/media/{media_key}", headers=create_auth_headers(UserFactory())).status_code == 404


def test_upload_refuses_a_text_part_as_its_file(client):
    response = client.post("/media", data={"file": "text"}, headers=create_auth_headers(UserFactory()))

    assert list(response.json["fields"]) == ["file"]
