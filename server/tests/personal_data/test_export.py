import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

from layon.accounts.models import User
from layon.core.database import Base
from layon.personal_data.exported_rows import EXCLUDED_MODELS, get_export_conditions
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.hunts import InvitationFactory
from tests.factories.live import AnimalReportFactory, PositionFixFactory
from tests.factories.posts import ContentFlagFactory, PostFactory
from tests.factories.territories import SQUARE, FeatureFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.images import upload_media


def export_archive(client, user):
    return ZipFile(BytesIO(client.get("/me/export", headers=create_auth_headers(user)).data))


def read_json(archive, file_name):
    return json.loads(archive.read(file_name))


def read_geometries(archive, file_name):
    return [feature["geometry"] for feature in read_json(archive, file_name)["features"]]


def test_every_table_that_refers_to_users_is_exported_or_excluded():
    listed_tables = {model.__table__ for model in [*get_export_conditions(uuid4()), *EXCLUDED_MODELS]}

    unlisted_names = [
        table.name
        for table in Base.metadata.tables.values()
        if table not in listed_tables and any(key.references(User.__table__) for key in table.foreign_keys)
    ]

    assert unlisted_names == [], "Add these tables to layon/personal_data/exported_rows.py"


def test_export_has_own_profile_only(client):
    user, _other_user = UserFactory.create_batch(2)

    assert [row["email"] for row in read_json(export_archive(client, user), "users.json")] == [user.email]


def test_export_has_each_post_as_typed(client):
    author = PostFactory(text='Été "100%" <b>🐗</b>\n').author
    PostFactory(author=author, text="Battue")

    posts = read_json(export_archive(client, author), "posts.json")

    assert {post["text"] for post in posts} == {'Été "100%" <b>🐗</b>\n', "Battue"}


def test_export_has_own_photos_only(client):
    user = UserFactory()
    media_key = upload_media(client, user).json["mediaKey"]
    upload_media(client, UserFactory())

    file_names = export_archive(client, user).namelist()

    assert [name for name in file_names if name.startswith("photos/")] == [f"photos/{media_key}.jpg"]


def test_export_has_features_of_owned_territories_only(client):
    owner = FeatureFactory().territory.owner
    FeatureFactory(territory=TerritoryShareFactory(user=owner).territory, is_stand=True)

    assert read_geometries(export_archive(client, owner), "features.geojson") == [SQUARE]


def test_export_of_organiser_has_no_position_of_other_participant(client):
    invitation = InvitationFactory(hunt_day__is_live=True)
    hunt_day = invitation.hunt_day
    PositionFixFactory(hunt_day=hunt_day, lat=46, lon=5)
    PositionFixFactory(hunt_day=hunt_day, user_id=invitation.user_id)
    AnimalReportFactory(hunt_day=hunt_day, user=invitation.user)

    archive = export_archive(client, hunt_day.organiser)

    assert read_geometries(archive, "position_fixes.geojson") == [{"type": "Point", "coordinates": [5, 46]}]
    assert read_geometries(archive, "animal_reports.geojson") == []


def test_export_does_not_identify_who_blocked_or_flagged_user(client):
    block = BlockFactory()
    ContentFlagFactory(reporter=block.blocker, user=block.blocked)

    archive = export_archive(client, block.blocked)

    assert str(block.blocker_id).encode() not in b"".join(map(archive.read, archive.namelist()))
