from functools import partial
from uuid import uuid4

import pytest

from layon.app import ACCESS_TOKEN_LIFETIME
from layon.posts.models import Like
from layon.receipts.models import WriteSequence
from layon.receipts.tasks import WRITE_SEQUENCE_RETENTION, delete_expired_write_sequences
from tests.factories.posts import PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, record_statements


@pytest.fixture
def post():
    return PostFactory()


@pytest.fixture
def put_like(app, post):
    author_headers = create_auth_headers(post.author)

    def send_request(write_sequence, *, is_liked=True, post_id=post.id, auth_headers=author_headers):
        headers = auth_headers | ({} if write_sequence is None else {"X-Write-Sequence": write_sequence})
        return app.test_client().put(f"/posts/{post_id}/like", json={"isLiked": is_liked}, headers=headers)

    return send_request


def test_lower_sequence_number_is_refused_and_writes_nothing(put_like):
    put_like("like=2", is_liked=False)

    response = put_like("like=1")

    assert (response.status_code, response.json["code"]) == (409, "write_superseded")
    assert count_rows(Like) == 0


@pytest.mark.parametrize("write_sequence", ["like=2", "like=3", "other:entity=1"])
def test_request_that_no_other_has_overtaken_is_accepted(put_like, write_sequence):
    put_like("like=2")

    assert put_like(write_sequence).status_code == 204


def test_each_sign_in_has_its_own_sequence(put_like, post):
    put_like("like=2")

    assert put_like("like=1", auth_headers=create_auth_headers(post.author)).status_code == 204


def test_refused_request_stores_no_sequence_number(put_like):
    put_like("like=2", post_id=uuid4())

    assert count_rows(WriteSequence) == 0


def test_greater_sequence_number_wins_between_concurrent_requests(put_like):
    for number in range(0, 20, 2):
        run_concurrently(partial(put_like, f"like={number}"), partial(put_like, f"like={number + 1}", is_liked=False))

        assert count_rows(Like) == 0


def test_request_without_the_header_runs_no_sequence_statement(put_like):
    with record_statements() as statements:
        response = put_like(None)

    assert response.status_code == 204
    assert not any("write_sequences" in statement for statement in statements)


@pytest.mark.parametrize("write_sequence", ["", "like", "=1", "like=-1", f"like={'9' * 19}", f"{'a' * 201}=1"])
def test_malformed_header_gets_422(put_like, write_sequence):
    assert put_like(write_sequence).status_code == 422


@pytest.mark.parametrize(("age", "expected_row_count"), [(ACCESS_TOKEN_LIFETIME, 1), (WRITE_SEQUENCE_RETENTION, 0)])
def test_sequence_is_deleted_once_no_token_of_its_time_is_valid(put_like, clock, age, expected_row_count):
    put_like("like=1")
    clock.offset = age

    delete_expired_write_sequences()

    assert count_rows(WriteSequence) == expected_row_count
