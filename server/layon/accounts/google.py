"""Verification of Google ID tokens."""

from dataclasses import dataclass
from typing import Any

from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token
from requests import Session

from layon.core.errors import ServiceUnavailableError, UnauthorizedError
from layon.core.gateways import get_gateways
from layon.core.settings import get_settings

CERTIFICATE_TIMEOUT_S = 5
CLOCK_SKEW_S = 60


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    name: str


class CachingTransport(Request):
    """google-auth requests the certificates on every verification, by default with a 120 s timeout."""

    def __init__(self) -> None:
        super().__init__(CacheControl(Session()))

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        kwargs["timeout"] = CERTIFICATE_TIMEOUT_S
        return super().__call__(*args, **kwargs)  # type: ignore[no-untyped-call]  # The method has no annotations.


def verify_google_id_token(id_token: str) -> GoogleIdentity:
    try:
        claims = verify_oauth2_token(
            id_token,
            get_gateways().google_transport,
            audience=get_settings().google_client_ids,
            clock_skew_in_seconds=CLOCK_SKEW_S,
        )
    except TransportError as error:
        raise ServiceUnavailableError("google_unavailable", "Google's certificates could not be fetched") from error
    except (GoogleAuthError, ValueError) as error:
        raise UnauthorizedError("invalid_id_token", f"idToken verification failed: {type(error).__name__}") from error

    if claims.get("email_verified") is not True:
        raise UnauthorizedError("email_not_verified", "idToken does not have email_verified=true")
    return GoogleIdentity(subject=claims["sub"], email=claims["email"], name=claims.get("name", ""))
