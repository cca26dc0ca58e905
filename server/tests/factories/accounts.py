from factory import Sequence, SubFactory

from layon.accounts.models import AuthSession, Country, User
from tests.factories.base import CURRENT_TIME, BaseFactory


class UserFactory(BaseFactory):
    class Meta:
        model = User

    google_subject = Sequence(lambda index: f"subject-{index}")
    email = Sequence(lambda index: f"hunter{index}@example.org")
    display_name = Sequence(lambda index: f"Hunter {index}")
    country = Country.FR
    created_at = CURRENT_TIME


class AuthSessionFactory(BaseFactory):
    class Meta:
        model = AuthSession

    user = SubFactory(UserFactory)
    created_at = CURRENT_TIME
