import pytest

from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.rosters import RosterClient


@pytest.fixture
def hunt_day():
    return HuntDayFactory()


@pytest.fixture
def organiser(client, hunt_day):
    return RosterClient(client, hunt_day, hunt_day.organiser)


@pytest.fixture
def hunter(client, hunt_day):
    return RosterClient(client, hunt_day, InvitationFactory(hunt_day=hunt_day).user)
