from contextlib import ExitStack

import pytest

from layon.core.read_concurrency import MAX_CONCURRENT_READ_COUNT, read_semaphore
from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers


@pytest.fixture
def exhaust_read_permits(monkeypatch):
    monkeypatch.setattr("layon.core.read_concurrency.READ_QUEUE_TIMEOUT_S", 0)
    with ExitStack() as permits:
        for _ in range(MAX_CONCURRENT_READ_COUNT):
            permits.enter_context(read_semaphore)
        yield


@pytest.mark.usefixtures("exhaust_read_permits")
@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("GET", "/me", 503), ("PATCH", "/me", 200), ("GET", "/alerts", 200), ("GET", "/health", 200)],
)
def test_only_ordinary_reads_need_a_permit(client, method, path, expected_status):
    response = client.open(path, method=method, json={}, headers=create_auth_headers(UserFactory()))

    assert response.status_code == expected_status


def test_refused_read_releases_its_permit(client):
    statuses = {client.get("/me").status_code for _ in range(MAX_CONCURRENT_READ_COUNT + 1)}

    assert statuses == {401}
