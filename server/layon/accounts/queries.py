from typing import Any
from uuid import UUID

from sqlalchemy import Label, select

from layon.accounts.models import User
from layon.core.database import AnySelect, is_any_of
from layon.core.text_queries import prepare_text_query

USER_SUMMARY_COLUMNS = (User.id, User.display_name, User.country, User.photo_key)


def label_user_summary(field_name: str, user: type[User] = User) -> list[Label[Any]]:
    """Label user's columns for the nested field field_name. A long list loads far faster as rows than as models."""
    return [getattr(user, column.key).label(f"{field_name}.{column.key}") for column in USER_SUMMARY_COLUMNS]


@prepare_text_query
def query_user_summaries(user_ids: list[UUID]) -> AnySelect:
    return select(*USER_SUMMARY_COLUMNS).where(is_any_of(User.id, user_ids))
