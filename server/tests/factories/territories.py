from factory import Sequence, SubFactory

from layon.territories.models import Territory
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class TerritoryFactory(BaseFactory):
    class Meta:
        model = Territory

    id = RANDOM_ID
    owner = SubFactory(UserFactory)
    name = Sequence(lambda index: f"Territory {index}")
    created_at = CURRENT_TIME
    updated_at = CURRENT_TIME
