from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers


def test_rate_limited_response_has_retry_after(client):
    headers = create_auth_headers(UserFactory())

    responses = [client.get("/me/export", headers=headers) for _ in range(3)]

    assert responses[-1].status_code == 429
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 61
