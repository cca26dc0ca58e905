from operator import attrgetter
from uuid import uuid4

import pytest
from sqlalchemy import insert

from layon.notifications.models import Notification
from layon.posts.models import MAX_COMMENT_COUNT, Comment
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory
from tests.factories.posts import CommentFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, record_statements, reload_row, session


def create_comment(client, user, post, **values):
    body = {"id": uuid4(), "postId": post.id, "text": "Bravo", **values}
    return client.post("/comments", json=body, headers=create_auth_headers(user))


def delete_comment(client, user, comment):
    return client.delete(f"/comments/{comment.id}", headers=create_auth_headers(user))


def test_comments_are_listed_oldest_first(client):
    post = PostFactory()
    comments = CommentFactory.create_batch(3, post=post)

    response = client.get(f"/posts/{post.id}/comments", headers=create_auth_headers(UserFactory()))

    assert [comment["text"] for comment in response.json] == [comment.text for comment in comments]


@pytest.mark.parametrize(("length", "expected_status"), [(500, 201), (501, 422), (0, 422)])
def test_comment_length_counts_code_points(client, length, expected_status):
    assert create_comment(client, UserFactory(), PostFactory(), text="🐗" * length).status_code == expected_status


def test_post_has_at_most_500_comments(client):
    post = PostFactory()
    values = {"post_id": post.id, "author_id": post.author_id, "text": "Bravo", "created_at": post.created_at}
    session.execute(insert(Comment), [{"id": uuid4(), **values} for _ in range(MAX_COMMENT_COUNT - 1)])
    session.commit()

    assert [create_comment(client, post.author, post).status_code for _ in range(2)] == [201, 409]


def test_replayed_comment_notifies_post_author_once(client):
    user, post, comment_id = UserFactory(), PostFactory(), uuid4()

    status_codes = [create_comment(client, user, post, id=comment_id).status_code for _ in range(2)]

    assert (status_codes, count_rows(Notification, Notification.user_id == post.author_id)) == ([201, 200], 1)


def test_replayed_comment_is_not_restored(client):
    comment = CommentFactory()
    delete_comment(client, comment.author, comment)

    assert create_comment(client, comment.author, comment.post, id=comment.id).json["isDeleted"]


@pytest.mark.parametrize("user_path", ["author", "post.author", "post.group.owner"])
def test_comment_is_deleted_by_its_author_the_post_author_or_a_group_admin(client, user_path):
    comment = CommentFactory(post__group=GroupFactory())

    delete_comment(client, attrgetter(user_path)(comment), comment)

    assert reload_row(comment).is_deleted


def test_delete_comment_returns_403_for_another_reader(client):
    assert delete_comment(client, UserFactory(), CommentFactory()).status_code == 403


def test_delete_comment_twice_succeeds(client):
    comment = CommentFactory()

    assert [delete_comment(client, comment.author, comment).status_code for _ in range(2)] == [204, 204]


@pytest.mark.parametrize("comment_count", [1, 20])
def test_comment_list_runs_two_statements_after_authentication(client, comment_count):
    post = PostFactory()
    CommentFactory.create_batch(comment_count, post=post)
    headers = create_auth_headers(post.author)

    with record_statements() as statements:
        client.get(f"/posts/{post.id}/comments", headers=headers)

    assert len(statements) == 3
