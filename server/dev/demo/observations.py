from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dev.demo.accounts import UsersBySubject
from dev.demo.photos import Landscape, add_photo
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.observations.models import ObservationCategory, ObservationStatus, SentinelObservation

ACCURACY_M = 12


@dataclass(frozen=True)
class DemoObservation:
    author: str
    age: timedelta
    category: ObservationCategory
    status: ObservationStatus
    description: str
    lat: float
    lon: float
    photo: Landscape | None = None


OBSERVATIONS = (
    DemoObservation(
        "mathieu",
        timedelta(days=1),
        ObservationCategory.WILDLIFE_DAMAGE,
        ObservationStatus.SUBMITTED,
        "Prairie retournée sur 30 m le long du bois.",
        lat=46.7004,
        lon=5.6671,
        photo="spring",
    ),
    DemoObservation(
        "sophie",
        timedelta(days=3),
        ObservationCategory.INCIDENT,
        ObservationStatus.SUBMITTED,
        "Deux panneaux « Chasse en cours » arrachés à l’entrée du chemin.",
        lat=46.7108,
        lon=5.6591,
    ),
    DemoObservation(
        "mathieu",
        timedelta(days=9),
        ObservationCategory.DISEASE_OR_DEATH,
        ObservationStatus.RECEIVED,
        "Chevrette morte près du ruisseau, très maigre, sans blessure. Je n’y ai pas touché.",
        lat=46.7087,
        lon=5.6763,
    ),
    DemoObservation(
        "mathieu",
        timedelta(days=26),
        ObservationCategory.OTHER,
        ObservationStatus.CLOSED,
        "Dépôt de pneus et de gravats derrière la place de retournement.",
        lat=46.7192,
        lon=5.6689,
        photo="autumn",
    ),
)


def seed_observations(users: UsersBySubject) -> None:
    for observation in OBSERVATIONS:
        author = users[observation.author]
        db.session.add(
            SentinelObservation(
                id=uuid4(),
                user=author,
                category=observation.category,
                status=observation.status,
                description=observation.description,
                lat=observation.lat,
                lon=observation.lon,
                accuracy_m=ACCURACY_M,
                media_key=add_photo(author, observation.photo) if observation.photo else None,
                created_at=get_current_time() - observation.age,
            )
        )
