from datetime import UTC, datetime, timedelta

import jwt

from dev.settings import DEV_SECRET_KEY
from tests.factories.accounts import AuthSessionFactory


def create_session_token(auth_session, token_type="access", lifetime=timedelta(minutes=15)):
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "type": token_type,
        "exp": datetime.now(UTC) + lifetime,
    }
    return jwt.encode(claims, DEV_SECRET_KEY)


def create_token(user, token_type="access", lifetime=timedelta(minutes=15)):
    return create_session_token(AuthSessionFactory(user=user), token_type, lifetime)


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_auth_headers(user):
    return create_bearer_headers(create_token(user))
