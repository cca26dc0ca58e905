import pytest

from tests.support.authentication import create_auth_headers
from tests.support.sample_rows import create_sample_rows


@pytest.fixture
def sample_users(client):
    return create_sample_rows(client)


@pytest.fixture
def headers_by_caller(sample_users):
    return {caller: create_auth_headers(user) for caller, user in vars(sample_users).items()}
