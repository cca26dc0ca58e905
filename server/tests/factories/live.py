from factory import LazyAttribute, Sequence, SubFactory

from layon.live.models import AnimalReport, LiveMessage, PositionFix, ReportKind
from layon.live.species import Species
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory
from tests.factories.hunts import HuntDayFactory

HUNT_ORGANISER = LazyAttribute(lambda row: row.hunt_day.organiser)


class HuntRowFactory(BaseFactory):
    class Meta:
        abstract = True

    class Params:
        hunt_day = SubFactory(HuntDayFactory, is_live=True)

    hunt_day_id = LazyAttribute(lambda row: row.hunt_day.id)


class PositionFixFactory(HuntRowFactory):
    class Meta:
        model = PositionFix

    user_id = LazyAttribute(lambda fix: fix.hunt_day.organiser_id)
    recorded_at = CURRENT_TIME
    lat = 46.7
    lon = 5.6
    accuracy_m = 8


class LiveMessageFactory(HuntRowFactory):
    class Meta:
        model = LiveMessage

    id = RANDOM_ID
    author = HUNT_ORGANISER
    text = Sequence(lambda index: f"Message {index}")
    revision = 1
    created_at = CURRENT_TIME


class AnimalReportFactory(HuntRowFactory):
    class Meta:
        model = AnimalReport

    id = RANDOM_ID
    user = HUNT_ORGANISER
    hunter = LazyAttribute(lambda report: report.user)
    kind = ReportKind.SHOT
    species = Species.ROE_DEER
    count = 1
    lat = 46.7
    lon = 5.6
    creation_revision = 1
    revision = 1
    created_at = CURRENT_TIME
