from datetime import timedelta
from uuid import uuid4

import pytest

from layon.hunts import invitations
from layon.hunts.models import HuntState, Invitation, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import post_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.hunts import get_notification_kinds, post_invitation


def invite_user(client, hunt_day, invitee, **fields):
    return post_invitation(client, hunt_day.organiser, hunt_day, invitee, **fields)


def answer_invitation(client, invitation, status, **fields):
    return post_invitation(client, invitation.user, invitation.hunt_day, invitation.user, status, **fields)


def request_participation(client, hunt_day):
    user = UserFactory()
    return post_invitation(client, user, hunt_day, user, "requested")


def delete_invitation(client, author, hunt_day, invitee):
    return client.delete(f"/hunt-days/{hunt_day.id}/invitations/{invitee.id}", headers=create_auth_headers(author))


def test_invite_notifies_once_despite_replay(client):
    hunt_day, invitee, write_id = HuntDayFactory(), UserFactory(), uuid4()

    statuses = [invite_user(client, hunt_day, invitee, id=write_id).status_code for _ in range(2)]

    assert (statuses, get_notification_kinds(invitee)) == ([201, 200], ["hunt_invitation"])


def test_second_invitation_keeps_answer(client):
    invitation = InvitationFactory(status=InvitationStatus.DECLINED)

    assert invite_user(client, invitation.hunt_day, invitation.user).json["status"] == "declined"


def test_replayed_invitation_does_not_restore_removed_invitee(client):
    hunt_day, invitee, write_id = HuntDayFactory(), UserFactory(), uuid4()
    invite_user(client, hunt_day, invitee, id=write_id)
    delete_invitation(client, hunt_day.organiser, hunt_day, invitee)

    response = invite_user(client, hunt_day, invitee, id=write_id)

    assert (response.status_code, count_rows(Invitation)) == (204, 0)


def test_invite_refuses_user_who_blocks_organiser(client):
    block = BlockFactory()

    assert invite_user(client, HuntDayFactory(organiser=block.blocked), block.blocker).json["code"] == "user_not_found"


def test_invite_refuses_organiser(client):
    hunt_day = HuntDayFactory()

    assert invite_user(client, hunt_day, hunt_day.organiser).status_code == 422


def test_invite_refuses_cancelled_hunt(client):
    assert invite_user(client, HuntDayFactory(state=HuntState.CANCELLED), UserFactory()).json["code"] == "hunt_closed"


def test_invitation_queued_after_end_is_refused(client):
    hunt_day = HuntDayFactory(is_ended=True)
    queued_at = (hunt_day.live_ended_at + timedelta(seconds=1)).isoformat()

    assert invite_user(client, hunt_day, UserFactory(), queuedAt=queued_at).json["code"] == "hunt_closed"


def test_invitation_queued_before_end_is_stored_without_notification(client):
    hunt_day, invitee = HuntDayFactory(is_ended=True), UserFactory()

    response = invite_user(client, hunt_day, invitee, queuedAt=hunt_day.live_started_at.isoformat())

    assert (response.status_code, get_notification_kinds(invitee)) == (201, [])


def test_concurrent_invitations_respect_participant_limit(app, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_PARTICIPANT_COUNT", 3)
    hunt_day = HuntDayFactory()
    headers = create_auth_headers(hunt_day.organiser)
    bodies = [{"huntDayId": hunt_day.id, "userId": user.id} for user in UserFactory.create_batch(4)]

    responses = post_concurrently(app, "/invitations", bodies, headers)

    assert sorted(response.status_code for response in responses) == [201, 201, 422, 422]


@pytest.mark.parametrize("status", ["accepted", "declined"])
def test_answer_notifies_organiser(client, status):
    invitation = InvitationFactory(status=InvitationStatus.INVITED)

    answer_invitation(client, invitation, status)

    assert get_notification_kinds(invitation.hunt_day.organiser) == [f"hunt_invitation_{status}"]


def test_answer_increments_revision(client):
    invitation = InvitationFactory()

    answer_invitation(client, invitation, "declined")

    assert reload_row(invitation.hunt_day).revision == 1


def test_replayed_answer_does_not_undo_later_answer(client):
    invitation, write_id = InvitationFactory(status=InvitationStatus.INVITED), uuid4()
    answer_invitation(client, invitation, "accepted", id=write_id)
    answer_invitation(client, invitation, "declined")

    assert answer_invitation(client, invitation, "accepted", id=write_id).json["status"] == "declined"


def test_organiser_cannot_answer_for_invitee(client):
    invitation = InvitationFactory(status=InvitationStatus.INVITED)
    hunt_day = invitation.hunt_day

    assert post_invitation(client, hunt_day.organiser, hunt_day, invitation.user, "accepted").status_code == 403


def test_answer_after_end_is_refused(client):
    invitation = InvitationFactory(status=InvitationStatus.INVITED, hunt_day__is_ended=True)

    assert answer_invitation(client, invitation, "accepted").json["code"] == "hunt_closed"


def test_answer_queued_before_end_is_accepted(client):
    invitation = InvitationFactory(status=InvitationStatus.INVITED, hunt_day__is_ended=True)
    queued_at = invitation.hunt_day.live_started_at.isoformat()

    assert answer_invitation(client, invitation, "accepted", queuedAt=queued_at).json["status"] == "accepted"


def test_request_notifies_organiser(client):
    hunt_day = HuntDayFactory(is_published=True)

    request_participation(client, hunt_day)

    assert get_notification_kinds(hunt_day.organiser) == ["hunt_request"]


def test_request_returns_404_for_private_hunt(client):
    assert request_participation(client, HuntDayFactory()).status_code == 404


def test_request_is_refused_past_limit(client, monkeypatch):
    monkeypatch.setattr(invitations, "MAX_REQUEST_COUNT", 1)
    hunt_day = InvitationFactory(status=InvitationStatus.REQUESTED, hunt_day__is_published=True).hunt_day

    assert request_participation(client, hunt_day).json["code"] == "too_many_hunt_requests"


def test_requester_cannot_accept_own_request(client):
    assert (
        answer_invitation(client, InvitationFactory(status=InvitationStatus.REQUESTED), "accepted").status_code == 403
    )


def test_inviting_requester_accepts_request(client):
    request = InvitationFactory(status=InvitationStatus.REQUESTED)

    response = invite_user(client, request.hunt_day, request.user)

    assert (response.json["status"], get_notification_kinds(request.user)) == ("accepted", ["hunt_request_accepted"])


@pytest.mark.parametrize(
    ("status", "expected_kind"), [("accepted", "hunt_invitation_removed"), ("requested", "hunt_request_declined")]
)
def test_repeated_removal_notifies_once(client, status, expected_kind):
    invitation = InvitationFactory(status=InvitationStatus(status))
    hunt_day = invitation.hunt_day

    statuses = [delete_invitation(client, hunt_day.organiser, hunt_day, invitation.user).status_code for _ in range(2)]

    assert (statuses, get_notification_kinds(invitation.user)) == ([204, 204], [expected_kind])


def test_repeated_withdrawal_succeeds_when_it_hides_hunt_day(client):
    request = InvitationFactory(status=InvitationStatus.REQUESTED)

    statuses = [delete_invitation(client, request.user, request.hunt_day, request.user).status_code for _ in range(2)]

    assert (statuses, count_rows(Invitation)) == ([204, 204], 0)
