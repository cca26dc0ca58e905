"""Stand-ins for the external systems, shared by the dev server and the tests."""

import json
import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from types import SimpleNamespace
from typing import Any
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.transport import Request

from layon.core.gateways import RecipientId
from layon.notifications.push import SocketPushGateway

DEV_CLIENT_ID = "layon-dev-client"
KEY_ID = "layon-dev-key"
ID_TOKEN_LIFETIME_S = 3600


class AdjustableClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration


@dataclass(frozen=True)
class PushCall:
    user_ids: set[UUID]
    payload: Mapping[str, object]


class RecordingPushGateway(SocketPushGateway):
    """Records each notify call, then delivers it as in production."""

    def __init__(self) -> None:
        self.calls: list[PushCall] = []

    def notify(self, user_ids: Collection[RecipientId], payload: Mapping[str, object]) -> None:
        self.calls.append(PushCall({UUID(str(user_id)) for user_id in user_ids}, payload))
        super().notify(user_ids, payload)


class FakeIdentityProvider(Request):
    """Signs ID tokens, and serves its public key to google-auth in place of Google's certificates."""

    def __init__(self) -> None:
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def __call__(self, *args: Any, **kwargs: Any) -> SimpleNamespace:
        public_key = self.private_key.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return SimpleNamespace(status=HTTPStatus.OK, data=json.dumps({KEY_ID: public_key.decode()}).encode())

    def create_id_token(self, subject: str, email: str, name: str, **claim_overrides: object) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": "https://accounts.google.com",
            "aud": DEV_CLIENT_ID,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_S,
            "sub": subject,
            "email": email,
            "email_verified": True,
            "name": name,
        }
        return jwt.encode(claims | claim_overrides, self.private_key, "RS256", headers={"kid": KEY_ID})
