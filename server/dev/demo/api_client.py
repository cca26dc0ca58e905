from http import HTTPStatus
from typing import Any

import requests

from dev.demo.accounts import build_identity

REQUEST_TIMEOUT_S = 30


class DemoApiClient:
    """Calls the API as one demo hunter. Signs in on the first request, and again when the access token expires."""

    def __init__(self, api_url: str, subject: str) -> None:
        self.api_url = api_url
        self.subject = subject
        self.session = requests.Session()
        # The server calls itself, so a proxy from the environment must not apply.
        self.session.trust_env = False

    def fetch_json(self, method: str, path: str, body: dict[str, Any] | None = None) -> Any:
        response = self.session.request(method, self.api_url + path, json=body, timeout=REQUEST_TIMEOUT_S)
        response.raise_for_status()
        return response.json()

    def sign_in(self) -> None:
        id_token = self.fetch_json("POST", "/dev/id-token", build_identity(self.subject))
        access_token = self.fetch_json("POST", "/auth/google", id_token)["accessToken"]
        self.session.headers["Authorization"] = f"Bearer {access_token}"

    def call_api(self, method: str, path: str, body: dict[str, Any] | None = None) -> Any:
        """Return the response's JSON. Raises requests.RequestException on a failure or a refusal."""
        try:
            return self.fetch_json(method, path, body)
        except requests.HTTPError as error:
            if error.response is None or error.response.status_code != HTTPStatus.UNAUTHORIZED:
                raise
        self.sign_in()
        return self.fetch_json(method, path, body)
