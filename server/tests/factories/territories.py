from factory import Sequence, SubFactory, Trait

from layon.territories.models import Feature, FeatureCategory, FeatureType, ShareRole, Territory, TerritoryShare
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory

SQUARE = {"type": "Polygon", "coordinates": [[[5.0, 46.0], [5.01, 46.0], [5.01, 46.01], [5.0, 46.01], [5.0, 46.0]]]}
POINT = {"type": "Point", "coordinates": [5.005, 46.005]}


class TerritoryFactory(BaseFactory):
    class Meta:
        model = Territory

    id = RANDOM_ID
    owner = SubFactory(UserFactory)
    name = Sequence(lambda index: f"Territory {index}")
    created_at = CURRENT_TIME
    updated_at = CURRENT_TIME


class TerritoryShareFactory(BaseFactory):
    class Meta:
        model = TerritoryShare

    territory = SubFactory(TerritoryFactory)
    user = SubFactory(UserFactory)
    role = ShareRole.VIEWER


class FeatureFactory(BaseFactory):
    class Meta:
        model = Feature

    class Params:
        is_stand = Trait(
            type=FeatureType.POI,
            category=FeatureCategory.STAND,
            stand_number=Sequence(lambda index: index + 1),
            geometry=POINT,
        )

    id = RANDOM_ID
    territory = SubFactory(TerritoryFactory, revision=1)
    type = FeatureType.BOUNDARY
    name = Sequence(lambda index: f"Feature {index}")
    geometry = SQUARE
    updated_at = CURRENT_TIME
    revision = 1
