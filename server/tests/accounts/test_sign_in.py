import pytest
from google.auth.exceptions import TransportError

from dev.gateways import FakeIdentityProvider
from tests.support.authentication import create_bearer_headers


def post_id_token(client, identity_provider, name="Claire Martin", **claim_overrides):
    id_token = identity_provider.create_id_token("claire", "claire@example.org", name, **claim_overrides)
    return client.post("/auth/google", json={"idToken": id_token})


def test_first_sign_in_creates_user_without_country(client, identity_provider):
    user = post_id_token(client, identity_provider).json["user"]

    assert (user["displayName"], user["country"]) == ("Claire Martin", None)


def test_second_sign_in_returns_same_user(client, identity_provider):
    first_user = post_id_token(client, identity_provider).json["user"]

    assert post_id_token(client, identity_provider).json["user"]["id"] == first_user["id"]


def test_sign_in_truncates_google_name_to_40_code_points(client, identity_provider):
    assert post_id_token(client, identity_provider, name="é" * 60).json["user"]["displayName"] == "é" * 40


@pytest.mark.parametrize(
    "claim_overrides",
    [{"aud": "another-app"}, {"iss": "https://example.org"}, {"exp": 1}, {"email_verified": False}],
    ids=str,
)
def test_sign_in_returns_401_for_invalid_claim(client, identity_provider, claim_overrides):
    assert post_id_token(client, identity_provider, **claim_overrides).status_code == 401


def test_sign_in_returns_401_for_unknown_signing_key(client):
    assert post_id_token(client, FakeIdentityProvider()).status_code == 401


def test_sign_in_returns_503_when_certificates_are_unreachable(client, identity_provider, monkeypatch):
    def raise_transport_error(*_args, **_kwargs):
        raise TransportError

    monkeypatch.setattr(FakeIdentityProvider, "__call__", raise_transport_error)

    assert post_id_token(client, identity_provider).status_code == 503


def test_refresh_returns_valid_access_token(client, identity_provider):
    refresh_token = post_id_token(client, identity_provider).json["refreshToken"]

    access_token = client.post("/auth/refresh", headers=create_bearer_headers(refresh_token)).json["accessToken"]

    assert client.get("/me", headers=create_bearer_headers(access_token)).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "token_name"), [("GET", "/me", "accessToken"), ("POST", "/auth/refresh", "refreshToken")]
)
def test_sign_out_revokes_token(client, identity_provider, method, path, token_name):
    tokens = post_id_token(client, identity_provider).json

    client.post("/auth/sign-out", headers=create_bearer_headers(tokens["refreshToken"]))

    assert client.open(path, method=method, headers=create_bearer_headers(tokens[token_name])).status_code == 401
