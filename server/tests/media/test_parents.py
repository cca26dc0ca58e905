"""A photo's access and lifetime follow its parent. tests/posts/test_visibility.py covers the access to post photos."""

from datetime import timedelta
from uuid import UUID

import pytest

from layon.accounts.models import UserRole
from layon.authorization.media import HAS_PARENT
from layon.core.database import Base
from layon.media.models import Media
from layon.media.storage import get_media_path
from layon.media.tasks import delete_unattached_media
from layon.posts.models import Audience
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory, FriendshipFactory
from tests.factories.observations import ObservationFactory
from tests.factories.posts import ContentFlagFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows
from tests.support.images import upload_media


@pytest.fixture
def media_key(client):
    return UUID(upload_media(client, UserFactory()).json["mediaKey"])


def get_status_code(client, user, media_key):
    return client.get(f"/media/{media_key}", headers=create_auth_headers(user)).status_code


def test_profile_photo_is_served_to_any_user(client, media_key):
    UserFactory(photo_key=media_key)

    assert get_status_code(client, UserFactory(), media_key) == 200


def test_profile_photo_returns_404_for_blocked_user(client, media_key):
    block = BlockFactory(blocker__photo_key=media_key)

    assert get_status_code(client, block.blocked, media_key) == 404


def test_observation_photo_returns_404_for_friend(client, media_key):
    friendship = FriendshipFactory(requester=ObservationFactory(media_key=media_key).user)

    assert get_status_code(client, friendship.addressee, media_key) == 404


def test_observation_photo_is_served_to_moderator(client, media_key):
    ObservationFactory(media_key=media_key)

    assert get_status_code(client, UserFactory(role=UserRole.MODERATOR), media_key) == 200


def test_photo_of_flagged_post_is_served_to_moderator(client, media_key):
    ContentFlagFactory(post=PostFactory(audience=Audience.FRIENDS, media_keys=[media_key]))

    assert get_status_code(client, UserFactory(role=UserRole.MODERATOR), media_key) == 200


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (31, False)])
def test_cleanup_deletes_unattached_upload_and_file_after_30_days(app, clock, media_key, day_count, is_kept):
    clock.advance_time(timedelta(days=day_count))

    delete_unattached_media()

    with app.app_context():
        assert (count_rows(Media) == 1, get_media_path(media_key).exists()) == (is_kept, is_kept)


@pytest.mark.parametrize(
    "create_parent",
    [
        lambda media_key: UserFactory(photo_key=media_key),
        lambda media_key: PostFactory(media_keys=[media_key]),
        lambda media_key: ObservationFactory(media_key=media_key),
    ],
    ids=["profile", "post", "observation"],
)
def test_cleanup_keeps_attached_upload(clock, media_key, create_parent):
    create_parent(media_key)
    clock.advance_time(timedelta(days=31))

    delete_unattached_media()

    assert count_rows(Media) == 1


def test_has_parent_covers_every_foreign_key_to_media():
    foreign_keys = [key for table in Base.metadata.tables.values() for key in table.foreign_keys]
    column_names = [str(key.parent) for key in foreign_keys if key.references(Media.__table__)]

    assert [name for name in column_names if name not in str(HAS_PARENT)] == []
