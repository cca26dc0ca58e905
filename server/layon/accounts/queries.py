from typing import Any

from sqlalchemy import Label

from layon.accounts.models import User

USER_SUMMARY_COLUMNS = (User.id, User.display_name, User.country, User.photo_key)


def label_user_summary(field_name: str, user: type[User] = User) -> list[Label[Any]]:
    """Label user's columns for the nested field field_name. A long list loads far faster as rows than as models."""
    return [getattr(user, column.key).label(f"{field_name}.{column.key}") for column in USER_SUMMARY_COLUMNS]
