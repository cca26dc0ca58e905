from collections.abc import Sequence
from dataclasses import dataclass
from itertools import cycle
from uuid import uuid4

from dev.demo.accounts import UsersBySubject
from dev.demo.rosters import get_features
from layon.core.database import db
from layon.hunts.models import HuntDay
from layon.live.models import AnimalReport, AnimalSex, ReportKind, SearchOutcome
from layon.live.species import Species
from layon.territories.models import Feature, FeatureType


@dataclass(frozen=True)
class DemoReport:
    hunter: str
    kind: ReportKind
    species: Species
    count: int = 1
    sex: AnimalSex | None = None
    weight_kg: float | None = None
    tag_number: str | None = None
    search_outcome: SearchOutcome | None = None


def add_reports(users: UsersBySubject, hunt_day: HuntDay, reports: Sequence[DemoReport]) -> None:
    """Spread reports over hunt_day's duration and over its territory's points of interest."""
    interval = (hunt_day.ends_at - hunt_day.starts_at) / (len(reports) + 1)
    points = get_features(hunt_day, Feature.type == FeatureType.POI)
    for report_number, (report, point) in enumerate(zip(reports, cycle(points)), start=1):
        lon, lat = point.geometry["coordinates"]
        hunt_day.revision += 1
        db.session.add(
            AnimalReport(
                id=uuid4(),
                hunt_day_id=hunt_day.id,
                user=users[report.hunter],
                hunter=users[report.hunter],
                kind=report.kind,
                species=report.species,
                count=report.count,
                sex=report.sex,
                weight_kg=report.weight_kg,
                tag_number=report.tag_number,
                search_outcome=report.search_outcome,
                lat=lat,
                lon=lon,
                creation_revision=hunt_day.revision,
                revision=hunt_day.revision,
                created_at=hunt_day.starts_at + report_number * interval,
            )
        )
