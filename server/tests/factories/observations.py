from factory import Sequence, SubFactory

from layon.observations.models import ObservationCategory, SentinelObservation
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory


class ObservationFactory(BaseFactory):
    class Meta:
        model = SentinelObservation

    id = RANDOM_ID
    user = SubFactory(UserFactory)
    category = ObservationCategory.WILDLIFE_DAMAGE
    lat = 46.005
    lon = 5.005
    description = Sequence(lambda index: f"Observation {index}")
    created_at = CURRENT_TIME
