from uuid import uuid4

import pytest

from layon.notifications.models import NotificationKind
from tests.factories.hunts import InvitationFactory
from tests.support.hunts import get_notification_kinds
from tests.support.rosters import RosterClient, get_stand_id, get_timestamp


def test_replay_does_not_restore_removed_guest(organiser):
    guest_id = uuid4()
    organiser.save_entry(guest_id, guestName="Marcel")
    organiser.remove_guest(guest_id)

    organiser.save_entry(guest_id, guestName="Marcel")

    assert organiser.get_roster().json["entries"] == []


@pytest.mark.usefixtures("hunter")
def test_guests_count_towards_participant_limit(monkeypatch, organiser):
    monkeypatch.setattr("layon.hunts.invitations.MAX_PARTICIPANT_COUNT", 3)

    statuses = [organiser.save_entry(uuid4(), guestName="Marcel").status_code for _ in range(2)]

    assert statuses == [204, 422]


def test_removing_guest_frees_their_stand(organiser):
    guest_id = uuid4()
    organiser.save_entry(guest_id, guestName="Marcel")
    organiser.save_plan((guest_id, 1), (organiser.id, 2))

    organiser.remove_guest(guest_id)

    assert organiser.get_stand_numbers() == {organiser.id: 2}


def test_older_briefing_is_ignored(organiser):
    organiser.save_briefing("Second", minute=2)

    organiser.save_briefing("First", minute=1)

    assert organiser.get_roster().json["briefing"]["instructions"] == "Second"


def test_acknowledgement_keeps_its_version_after_briefing_edit(organiser, hunter):
    organiser.save_briefing("First", minute=1)
    hunter.acknowledge_briefing(minute=1)

    organiser.save_briefing("Second", minute=2)

    expected = [{"userId": hunter.id, "briefingUpdatedAt": get_timestamp(1)}]
    assert organiser.get_roster().json["acknowledgements"] == expected


def test_plan_refuses_two_stands_for_one_person(organiser):
    assert organiser.save_plan((organiser.id, 1), (organiser.id, 2)).status_code == 422


def test_plan_refuses_two_people_on_one_stand(organiser, hunter):
    assert organiser.save_plan((organiser.id, 1), (hunter.id, 1)).status_code == 422


def test_plan_swaps_two_people(organiser, hunter):
    organiser.save_plan((organiser.id, 1), (hunter.id, 2))

    organiser.save_plan((organiser.id, 2), (hunter.id, 1), minute=1)

    assert hunter.get_stand_numbers() == {organiser.id: 2, hunter.id: 1}


def test_older_plan_is_ignored(organiser):
    organiser.save_plan((organiser.id, 2), minute=2)

    organiser.save_plan((organiser.id, 1), minute=1)

    assert organiser.get_stand_numbers() == {organiser.id: 2}


def test_plan_skips_person_who_has_left(organiser):
    organiser.save_plan((uuid4(), 1), (organiser.id, 2))

    assert organiser.get_stand_numbers() == {organiser.id: 2}


def test_plan_count_is_limited(monkeypatch, organiser):
    monkeypatch.setattr("layon.rosters.stand_plans.MAX_DRIVE_COUNT", 1)
    organiser.save_plan()

    assert organiser.save_plan(drive_id=uuid4()).json["code"] == "too_many_drives"


def test_several_plans_leave_one_notification(organiser, hunter):
    organiser.save_plan((hunter.id, 1))
    organiser.save_plan((hunter.id, 2), minute=1)
    organiser.save_plan((hunter.id, 3), drive_id=uuid4())

    assert get_notification_kinds(hunter.user) == [NotificationKind.HUNT_STAND_ASSIGNED]


def test_plan_sent_after_end_is_stored_without_notification(client):
    invitation = InvitationFactory(hunt_day__is_ended=True)
    organiser = RosterClient(client, invitation.hunt_day, invitation.hunt_day.organiser)

    organiser.save_plan((invitation.user_id, 1))

    assert (len(organiser.get_stand_numbers()), get_notification_kinds(invitation.user)) == (1, [])


def test_check_in_keeps_its_stand_after_reassignment(organiser, hunter):
    organiser.save_plan((hunter.id, 1))
    hunter.save_check_in(hunter.id, stand_number=1, minute=1)

    organiser.save_plan((hunter.id, 2), minute=2)

    assert [row["standId"] for row in organiser.get_roster().json["checkIns"]] == [get_stand_id(1)]


def test_delayed_check_in_by_organiser_does_not_replace_later_one(organiser, hunter):
    hunter.save_check_in(hunter.id, stand_number=2, minute=2)

    organiser.save_check_in(hunter.id, stand_number=1, minute=1)

    assert [row["standId"] for row in organiser.get_roster().json["checkIns"]] == [get_stand_id(2)]


def test_replayed_start_does_not_reopen_drive(organiser):
    drive_session_id = uuid4()
    organiser.save_drive_session(drive_session_id, ended_at=get_timestamp(50))

    organiser.save_drive_session(drive_session_id)

    assert [row["endedAt"] for row in organiser.get_roster().json["driveSessions"]] == [get_timestamp(50)]


def test_replay_does_not_restore_deleted_drive(organiser):
    drive_session_id = uuid4()
    organiser.save_drive_session(drive_session_id)
    organiser.delete_drive_session(drive_session_id)

    organiser.save_drive_session(drive_session_id)

    assert organiser.get_roster().json["driveSessions"] == []
