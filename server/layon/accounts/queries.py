from typing import Any

from sqlalchemy.orm import Bundle

from layon.accounts.models import User


def bundle_user_summary(name: str, user: type[User] = User) -> Bundle[Any]:
    """Nest UserSummarySchema's columns under name. A long list loads several times faster as rows than as models."""
    return Bundle(name, user.id, user.display_name, user.country, user.photo_key)
