import json
from dataclasses import dataclass
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from dev.demo.accounts import ACCOUNT_AGE, UsersBySubject
from dev.demo.community import CLUB_GROUP, WOODCOCK_GROUP, DemoGroup
from dev.demo.notifications import add_notification
from dev.tiles import ARTWORK_DIRECTORY
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.notifications.models import NotificationKind
from layon.territories.features import FeatureVersion, save_features
from layon.territories.models import ShareRole, Territory, TerritoryShare

SHARE_AGE = timedelta(days=5)


@dataclass(frozen=True)
class DemoTerritory:
    name: str
    file_name: str
    owner: str
    editors: tuple[str, ...] = ()
    viewer_group: DemoGroup | None = None

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, self.file_name)


CLUB_TERRITORY = DemoTerritory("Le Grand Bois", "demo-territory.geojson", "mathieu", ("claire", "luc"), CLUB_GROUP)
WOODCOCK_TERRITORY = DemoTerritory("Les Essarts", "les-essarts.geojson", "yann", editors=("mathieu",))
MOUNTAIN_TERRITORY = DemoTerritory("Mont Rivel", "mont-rivel.geojson", "odile", viewer_group=WOODCOCK_GROUP)
BELGIAN_TERRITORY = DemoTerritory("Bois de Freyr", "bois-de-freyr.geojson", "anne", editors=("benoit",))
TERRITORIES = (CLUB_TERRITORY, WOODCOCK_TERRITORY, MOUNTAIN_TERRITORY, BELGIAN_TERRITORY)


def load_features(file_name: str) -> list[FeatureVersion]:
    collection = json.loads((ARTWORK_DIRECTORY / file_name).read_bytes())
    return [
        FeatureVersion(
            id=uuid4(),
            type=feature["properties"]["type"],
            name=feature["properties"]["name"],
            category=feature["properties"].get("category"),
            stand_number=feature["properties"].get("standNumber"),
            geometry=feature["geometry"],
            updated_at=get_current_time() - ACCOUNT_AGE,
        )
        for feature in collection["features"]
    ]


def seed_territories(users: UsersBySubject) -> None:
    created_at = get_current_time() - ACCOUNT_AGE
    for demo_territory in TERRITORIES:
        owner = users[demo_territory.owner]
        territory = Territory(
            id=demo_territory.id, name=demo_territory.name, owner=owner, created_at=created_at, updated_at=created_at
        )
        db.session.add(territory)
        save_features(owner, territory.id, load_features(demo_territory.file_name))

        for subject in demo_territory.editors:
            editor = users[subject]
            db.session.add(TerritoryShare(territory=territory, user=editor, role=ShareRole.EDITOR))
            add_notification(owner, editor, NotificationKind.TERRITORY_SHARED, territory.id, territory.name, SHARE_AGE)
        if group := demo_territory.viewer_group:
            db.session.add(TerritoryShare(territory=territory, group_id=group.id, role=ShareRole.VIEWER))
