import gzip

import pytest

from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers


@pytest.fixture
def headers():
    user, *_listed_users = UserFactory.create_batch(20)
    return create_auth_headers(user)


def test_large_json_response_is_gzipped(client, headers):
    expected_body = client.get("/users", headers=headers).data

    response = client.get("/users", headers=headers | {"Accept-Encoding": "gzip"})

    assert (response.content_encoding, gzip.decompress(response.data)) == ("gzip", expected_body)


def test_response_is_not_gzipped_for_a_client_that_refuses_gzip(client, headers):
    response = client.get("/users", headers=headers | {"Accept-Encoding": "gzip;q=0"})

    assert response.content_encoding is None


def test_small_json_response_is_not_gzipped(client, headers):
    response = client.get("/me", headers=headers | {"Accept-Encoding": "gzip"})

    assert response.content_encoding is None
