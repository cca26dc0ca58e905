from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from layon.posts.models import Audience
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.posts import CommentFactory, PostFactory
from tests.support.authentication import create_auth_headers


def fetch_first_comments(client, user, post_ids):
    query = {"postIds": ",".join(map(str, post_ids))}
    return client.get("/comments", query_string=query, headers=create_auth_headers(user))


def test_each_post_gets_its_20_oldest_comments(client):
    post = PostFactory()
    comments = [
        CommentFactory(post=post, author=post.author, created_at=datetime.now(UTC) - timedelta(minutes=index))
        for index in range(21)
    ]
    other_comment = CommentFactory()

    response = fetch_first_comments(client, UserFactory(), [post.id, other_comment.post_id])

    assert {comment["text"] for comment in response.json} == {
        comment.text for comment in [*comments[1:], other_comment]
    }


def test_comments_of_an_invisible_post_are_omitted(client):
    comment = CommentFactory(post__audience=Audience.FRIENDS)

    assert fetch_first_comments(client, UserFactory(), [comment.post_id]).json == []


def test_comment_of_a_blocked_hunter_is_omitted(client):
    block = BlockFactory()
    comment = CommentFactory(author=block.blocked)

    assert fetch_first_comments(client, block.blocker, [comment.post_id]).json == []


@pytest.mark.parametrize(("post_count", "expected_status"), [(20, 200), (21, 422)])
def test_request_takes_at_most_20_posts(client, post_count, expected_status):
    post_ids = [uuid4() for _ in range(post_count)]

    assert fetch_first_comments(client, UserFactory(), post_ids).status_code == expected_status
