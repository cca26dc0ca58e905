from datetime import UTC, datetime, timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory, Trait

from layon.hunts.models import HuntDay, HuntState, Invitation, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.base import CURRENT_TIME, RANDOM_ID, BaseFactory
from tests.factories.groups import GroupFactory


class HuntDayFactory(BaseFactory):
    class Meta:
        model = HuntDay

    class Params:
        is_live = Trait(
            state=HuntState.LIVE,
            starts_at=LazyFunction(lambda: datetime.now(UTC) - timedelta(hours=1)),
            live_started_at=LazyAttribute(lambda hunt_day: hunt_day.starts_at),
        )
        is_ended = Trait(
            is_live=True,
            state=HuntState.ENDED,
            live_ended_at=LazyAttribute(lambda hunt_day: hunt_day.live_started_at + timedelta(minutes=30)),
        )
        is_published = Trait(
            is_community_event=True, group=SubFactory(GroupFactory, owner=SelfAttribute("..organiser"))
        )

    id = RANDOM_ID
    organiser = SubFactory(UserFactory)
    title = Sequence(lambda index: f"Hunt day {index}")
    starts_at = LazyFunction(lambda: datetime.now(UTC) + timedelta(hours=1))
    ends_at = LazyAttribute(lambda hunt_day: hunt_day.starts_at + timedelta(hours=8))
    time_zone = "Europe/Paris"
    created_at = CURRENT_TIME


class InvitationFactory(BaseFactory):
    class Meta:
        model = Invitation

    hunt_day = SubFactory(HuntDayFactory)
    user = SubFactory(UserFactory)
    status = InvitationStatus.ACCEPTED
