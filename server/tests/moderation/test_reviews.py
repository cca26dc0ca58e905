from datetime import timedelta
from uuid import uuid4

import pytest

from layon.accounts.models import UserRole
from layon.observations.models import ObservationStatus
from layon.posts.models import PostState
from tests.factories.accounts import UserFactory
from tests.factories.observations import ObservationFactory
from tests.factories.posts import CommentFactory, ContentFlagFactory, PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import record_statements, reload_row


@pytest.fixture
def moderator_headers():
    return create_auth_headers(UserFactory(role=UserRole.MODERATOR))


@pytest.fixture
def review_flags(client, moderator_headers):
    def post_review(subject_type, subject, is_upheld):
        body = {"subjectType": subject_type, "subjectId": subject.id, "isUpheld": is_upheld}
        return client.post("/moderation/reviews", json=body, headers=moderator_headers)

    return post_review


def test_queue_summarises_the_flags_of_a_post(client, moderator_headers):
    post = PostFactory(state=PostState.UNDER_REVIEW)
    ContentFlagFactory.create_batch(2, post=post)
    ContentFlagFactory(post=post, reason="illegal", note="Vente d’arme")

    (subject,) = client.get("/moderation/flags", headers=moderator_headers).json

    expected_fields = {
        "text": post.text,
        "isHidden": True,
        "flagCount": 3,
        "reasons": ["illegal", "spam"],
        "notes": ["Vente d’arme"],
    }
    assert {name: subject[name] for name in expected_fields} == expected_fields


def test_queue_names_the_author_of_each_subject_type(client, moderator_headers):
    post, comment, user = PostFactory(), CommentFactory(), UserFactory()
    ContentFlagFactory(post=post)
    ContentFlagFactory(comment=comment)
    ContentFlagFactory(user=user)

    subjects = client.get("/moderation/flags", headers=moderator_headers).json

    assert [(subject["subjectType"], subject["subjectId"], subject["author"]["id"]) for subject in subjects] == [
        ("post", str(post.id), str(post.author_id)),
        ("comment", str(comment.id), str(comment.author_id)),
        ("user", str(user.id), str(user.id)),
    ]


def test_queue_omits_deleted_content(client, moderator_headers):
    ContentFlagFactory(post=PostFactory(state=PostState.DELETED))
    ContentFlagFactory(comment=CommentFactory(is_deleted=True))

    assert client.get("/moderation/flags", headers=moderator_headers).json == []


def test_review_removes_subject_from_queue(client, moderator_headers, review_flags):
    review_flags("user", ContentFlagFactory(user=UserFactory()).user, is_upheld=False)

    assert client.get("/moderation/flags", headers=moderator_headers).json == []


@pytest.mark.parametrize(("is_upheld", "expected_state"), [(True, PostState.DELETED), (False, PostState.PUBLISHED)])
def test_review_removes_or_restores_hidden_post(review_flags, is_upheld, expected_state):
    post = ContentFlagFactory(post=PostFactory(state=PostState.UNDER_REVIEW)).post

    review_flags("post", post, is_upheld)

    assert reload_row(post).state is expected_state


def test_review_leaves_post_without_open_flag(review_flags):
    post = PostFactory()

    review_flags("post", post, is_upheld=True)

    assert reload_row(post).state is PostState.PUBLISHED


@pytest.mark.parametrize("is_upheld", [True, False])
def test_review_deletes_comment_only_if_upheld(review_flags, is_upheld):
    comment = ContentFlagFactory(comment=CommentFactory()).comment

    review_flags("comment", comment, is_upheld)

    assert reload_row(comment).is_deleted is is_upheld


@pytest.mark.parametrize("path", ["/posts", "/comments"])
@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 403), (30, 201)])
def test_upheld_user_flag_suspends_posting_for_30_days(client, clock, review_flags, path, day_count, expected_status):
    user = ContentFlagFactory(user=UserFactory()).user
    review_flags("user", user, is_upheld=True)
    clock.advance_time(timedelta(days=day_count))
    body = {"id": uuid4(), "text": "Bonjour", "audience": "public", "postId": PostFactory().id}

    assert client.post(path, json=body, headers=create_auth_headers(user)).status_code == expected_status


def test_observation_queue_lists_one_status(client, moderator_headers):
    ObservationFactory()
    observation = ObservationFactory(status=ObservationStatus.RECEIVED)

    response = client.get("/moderation/observations?status=received", headers=moderator_headers)

    assert [row["user"]["id"] for row in response.json] == [str(observation.user_id)]


@pytest.mark.parametrize("status", [ObservationStatus.RECEIVED, ObservationStatus.CLOSED])
def test_moderator_sets_observation_status(client, moderator_headers, status):
    observation = ObservationFactory()

    client.patch(f"/moderation/observations/{observation.id}", json={"status": status}, headers=moderator_headers)

    assert reload_row(observation).status is status


@pytest.mark.parametrize("path", ["/moderation/flags", "/moderation/observations"])
def test_queue_of_20_rows_runs_one_statement_after_authentication(client, moderator_headers, path):
    for observation in ObservationFactory.create_batch(20):
        ContentFlagFactory(post=PostFactory(author=observation.user))

    with record_statements() as statements:
        client.get(path, headers=moderator_headers)

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("command", "initial_role", "expected_role"),
    [("grant", UserRole.MEMBER, UserRole.MODERATOR), ("revoke", UserRole.MODERATOR, UserRole.MEMBER)],
)
def test_command_sets_role(app, command, initial_role, expected_role):
    user = UserFactory(role=initial_role)

    app.test_cli_runner().invoke(args=["moderators", command, user.email.upper()])

    assert reload_row(user).role is expected_role


def test_command_fails_for_unknown_email(app):
    assert app.test_cli_runner().invoke(args=["moderators", "grant", "unknown@example.org"]).exit_code == 1
