from uuid import uuid4

import pytest

from layon.hunts.models import InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.hunts import InvitationFactory
from tests.support.rosters import RosterClient

ROW_ID = uuid4()
ORGANISER_SAVES = {
    "guest": lambda actor, _: actor.save_entry(ROW_ID, guestName="Marcel"),
    "entry": lambda actor, person_id: actor.save_entry(person_id),
    "briefing": lambda actor, _: actor.save_briefing(),
    "plan": lambda actor, person_id: actor.save_plan((person_id, 1)),
    "check_in": lambda actor, person_id: actor.save_check_in(person_id),
    "drive": lambda actor, _: actor.save_drive_session(ROW_ID),
}
ORGANISER_WRITES = ORGANISER_SAVES | {
    "guest_removal": lambda actor, _: actor.remove_guest(ROW_ID),
    "drive_deletion": lambda actor, _: actor.delete_drive_session(ROW_ID),
}


@pytest.mark.parametrize("write_name", ORGANISER_WRITES)
def test_organiser_write_returns_403_for_participant(organiser, hunter, write_name):
    assert ORGANISER_WRITES[write_name](hunter, organiser.id).status_code == 403


@pytest.mark.parametrize("write_name", ORGANISER_WRITES)
def test_organiser_write_returns_404_for_stranger(client, hunt_day, write_name):
    stranger = RosterClient(client, hunt_day, UserFactory())

    assert ORGANISER_WRITES[write_name](stranger, stranger.id).status_code == 404


@pytest.mark.parametrize("write_name", ORGANISER_SAVES)
def test_replayed_write_increments_revision_once(organiser, hunter, write_name):
    statuses = [ORGANISER_SAVES[write_name](organiser, hunter.id).status_code for _ in range(2)]

    assert (statuses, hunter.get_roster().json["revision"]) == ([204, 204], 1)


@pytest.mark.parametrize("status", [InvitationStatus.INVITED, InvitationStatus.DECLINED, InvitationStatus.REQUESTED])
@pytest.mark.parametrize("send_request", [RosterClient.get_roster, RosterClient.acknowledge_briefing])
def test_participant_route_returns_404_without_acceptance(client, hunt_day, status, send_request):
    invitee = RosterClient(client, hunt_day, InvitationFactory(hunt_day=hunt_day, status=status).user)

    assert send_request(invitee).status_code == 404


def test_uninvited_user_cannot_be_added_to_roster(organiser):
    assert organiser.save_entry(UserFactory().id).json["code"] == "roster_person_not_found"


def test_guest_cannot_have_id_of_user(organiser, hunter):
    assert organiser.save_entry(hunter.id, guestName="Marcel").json["code"] == "id_conflict"


def test_account_deletion_removes_participant_from_roster(client, organiser, hunter):
    organiser.save_plan((hunter.id, 1))
    hunter.save_check_in(hunter.id)
    hunter.acknowledge_briefing()

    client.delete("/me", headers=hunter.headers)

    assert hunter.id not in organiser.get_roster().text


def test_account_deletion_removes_briefing_of_organiser(client, organiser, hunter):
    organiser.save_briefing()

    client.delete("/me", headers=organiser.headers)

    assert "briefing" not in hunter.get_roster().json
