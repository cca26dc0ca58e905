from functools import partial
from uuid import uuid4

import pytest

from layon.moderation.models import ContentFlag
from layon.posts.models import PostState
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME
from tests.factories.friends import BlockFactory
from tests.factories.posts import ContentFlagFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, reload_row


def create_flag(client, user, subject_type, subject, **values):
    body = {"id": uuid4(), "subjectType": subject_type, "subjectId": subject.id, **values}
    return client.post("/flags", json=body, headers=create_auth_headers(user))


@pytest.mark.parametrize(("flag_count", "expected_state"), [(2, PostState.PUBLISHED), (3, PostState.UNDER_REVIEW)])
def test_three_flags_hide_a_post(client, flag_count, expected_state):
    post = PostFactory()

    for user in UserFactory.create_batch(flag_count):
        create_flag(client, user, "post", post)

    assert reload_row(post).state is expected_state


def test_three_concurrent_flags_hide_a_post(app):
    post = PostFactory()
    body = {"subjectType": "post", "subjectId": post.id}
    headers_per_user = [create_auth_headers(user) for user in UserFactory.create_batch(3)]

    run_concurrently(
        *(partial(app.test_client().post, "/flags", json=body, headers=headers) for headers in headers_per_user)
    )

    assert reload_row(post).state is PostState.UNDER_REVIEW


def test_flags_of_one_user_count_once(client):
    user, post = UserFactory(), PostFactory()

    status_codes = [create_flag(client, user, "post", post).status_code for _ in range(3)]

    assert (status_codes, count_rows(ContentFlag)) == ([201, 200, 200], 1)


def test_replay_of_the_hiding_flag_succeeds(client):
    flag = ContentFlagFactory(post=PostFactory(state=PostState.UNDER_REVIEW))

    assert create_flag(client, flag.reporter, "post", flag.post, id=flag.id).status_code == 200


def test_restored_post_is_not_hidden_again_by_the_same_reporters(client):
    post = PostFactory()
    reporters = [flag.reporter for flag in ContentFlagFactory.create_batch(3, post=post, resolved_at=CURRENT_TIME)]

    for user in [*reporters, UserFactory()]:
        create_flag(client, user, "post", post)

    assert reload_row(post).state is PostState.PUBLISHED


def test_flag_on_own_post_returns_403(client):
    post = PostFactory()

    assert create_flag(client, post.author, "post", post).status_code == 403


def test_user_is_flagged_despite_their_block(client):
    block = BlockFactory()

    assert create_flag(client, block.blocked, "user", block.blocker).status_code == 201


def test_user_is_flagged_again_after_a_review(client):
    flag = ContentFlagFactory(user=UserFactory(), resolved_at=CURRENT_TIME)

    assert create_flag(client, flag.reporter, "user", flag.user).status_code == 201
