from uuid import uuid4

import pytest

from layon.posts.models import Audience, Like, Post, PostState
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.posts import CommentFactory, LikeFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, reload_row
from tests.support.images import upload_media


def create_post(client, user, **values):
    body = {"id": uuid4(), "text": "Brume sur la Combe", "audience": "friends", **values}
    return client.post("/posts", json=body, headers=create_auth_headers(user))


def update_post(client, user, post, **changes):
    return client.patch(f"/posts/{post.id}", json=changes, headers=create_auth_headers(user))


def delete_post(client, user, post):
    return client.delete(f"/posts/{post.id}", headers=create_auth_headers(user))


def test_text_is_stored_as_typed(client):
    text = '🦌 L\'été « 100% » _ "brocard" <b>&amp;</b>\nà l’affût \\'

    assert create_post(client, UserFactory(), text=text).json["text"] == text


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 422), (0, 422)])
def test_text_length_counts_code_points(client, length, expected_status):
    assert create_post(client, UserFactory(), text="🦌" * length).status_code == expected_status


@pytest.mark.parametrize(("photo_count", "expected_status"), [(4, 201), (5, 422)])
def test_post_without_text_takes_up_to_four_photos(client, photo_count, expected_status):
    user = UserFactory()
    media_keys = [upload_media(client, user).json["mediaKey"] for _ in range(photo_count)]

    assert create_post(client, user, text="", mediaKeys=media_keys).status_code == expected_status


def test_post_refuses_photo_of_another_user(client):
    media_key = upload_media(client, UserFactory()).json["mediaKey"]

    assert create_post(client, UserFactory(), mediaKeys=[media_key]).json["code"] == "media_not_found"


def test_group_post_requires_group_id(client):
    assert list(create_post(client, UserFactory(), audience="group").json["fields"]) == ["groupId"]


def test_group_post_returns_403_for_non_member(client):
    response = create_post(client, UserFactory(), audience="group", groupId=GroupFactory().id)

    assert (response.status_code, response.json["code"]) == (403, "not_group_member")


def test_group_post_carries_group_name(client):
    group = GroupFactory()

    assert create_post(client, group.owner, audience="group", groupId=group.id).json["groupName"] == group.name


def test_replayed_creation_stores_one_post(client):
    user, post_id = UserFactory(), uuid4()

    status_codes = [create_post(client, user, id=post_id).status_code for _ in range(2)]

    assert (status_codes, count_rows(Post)) == ([201, 200], 1)


def test_replayed_creation_succeeds_after_leaving_the_group(client):
    post = PostFactory(group=GroupFactory())

    assert create_post(client, post.author, id=post.id, audience="group", groupId=post.group_id).status_code == 200


def test_replayed_creation_does_not_restore_deleted_post(client):
    post = PostFactory()
    delete_post(client, post.author, post)

    assert create_post(client, post.author, id=post.id).json["state"] == "deleted"


def test_creation_returns_409_for_id_of_another_user(client):
    assert create_post(client, UserFactory(), id=PostFactory().id).status_code == 409


def test_edit_stores_text_and_sets_edited_at(client):
    post = PostFactory()

    edited_post = update_post(client, post.author, post, text="Corrigé").json

    assert (edited_post["text"], edited_post["editedAt"] is not None) == ("Corrigé", True)


def test_edit_without_difference_leaves_edited_at_unset(client):
    post = PostFactory()

    assert update_post(client, post.author, post, text=post.text).json["editedAt"] is None


def test_edit_returns_403_for_group_admin(client):
    post = PostFactory(group=GroupFactory())

    assert update_post(client, post.group.owner, post, text="Corrigé").status_code == 403


def test_edit_keeps_post_under_review(client):
    post = PostFactory(state=PostState.UNDER_REVIEW)

    assert update_post(client, post.author, post, text="Corrigé").json["state"] == "under_review"


def test_leaving_group_audience_clears_group_id(client):
    group = GroupFactory()
    post = PostFactory(author=group.owner, group=group)

    assert update_post(client, post.author, post, audience="friends").json["groupId"] is None


def test_comment_of_another_user_locks_restricted_audience(client):
    post = CommentFactory(post__audience=Audience.FRIENDS).post

    assert update_post(client, post.author, post, audience="public").json["code"] == "audience_locked"


def test_delete_twice_succeeds(client):
    post = PostFactory()

    assert [delete_post(client, post.author, post).status_code for _ in range(2)] == [204, 204]


def test_delete_erases_text_of_post_and_comments(client):
    comment = CommentFactory()

    delete_post(client, comment.post.author, comment.post)

    assert (reload_row(comment.post).text, reload_row(comment).text) == ("", "")


def test_group_admin_deletes_post_of_their_group(client):
    post = PostFactory(group=GroupFactory())

    delete_post(client, post.group.owner, post)

    assert reload_row(post).state is PostState.DELETED


def test_delete_returns_403_for_group_member(client):
    membership = GroupMemberFactory()

    assert delete_post(client, membership.user, PostFactory(group=membership.group)).status_code == 403


def test_delete_returns_404_for_admin_of_another_group(client):
    assert delete_post(client, GroupFactory().owner, PostFactory(group=GroupFactory())).status_code == 404


@pytest.mark.parametrize(("is_liked", "expected_like_count"), [(True, 1), (False, 0)])
def test_like_is_set_to_is_liked_rather_than_toggled(client, is_liked, expected_like_count):
    like = LikeFactory()

    client.put(f"/posts/{like.post_id}/like", json={"isLiked": is_liked}, headers=create_auth_headers(like.user))

    assert count_rows(Like) == expected_like_count
