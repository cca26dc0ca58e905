from uuid import uuid4

import pytest

from layon.hunts.models import HuntDay, HuntState, Invitation, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.groups import GroupFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.territories import TerritoryFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, reload_row
from tests.support.hunts import get_notification_kinds, post_hunt_day


def patch_hunt_day(client, hunt_day, **fields):
    return client.patch(f"/hunt-days/{hunt_day.id}", json=fields, headers=create_auth_headers(hunt_day.organiser))


def test_create_hunt_day_notifies_invitee_once_despite_replay(client):
    organiser, invitee, hunt_day_id = UserFactory(), UserFactory(), uuid4()

    statuses = [post_hunt_day(client, organiser, id=hunt_day_id, inviteeIds=[invitee.id]).status_code for _ in range(2)]

    assert (statuses, get_notification_kinds(invitee)) == ([201, 200], ["hunt_invitation"])


def test_replayed_creation_does_not_restore_removed_invitee(client):
    hunt_day = HuntDayFactory()

    post_hunt_day(client, hunt_day.organiser, id=hunt_day.id, inviteeIds=[UserFactory().id])

    assert count_rows(Invitation) == 0


def test_create_hunt_day_returns_409_for_id_of_another_user(client):
    assert post_hunt_day(client, UserFactory(), id=HuntDayFactory().id).status_code == 409


def test_create_hunt_day_skips_unknown_and_blocked_invitees(client):
    block = BlockFactory()

    response = post_hunt_day(client, block.blocked, inviteeIds=[uuid4(), block.blocker.id])

    assert (response.status_code, response.json["invitations"]) == (201, [])


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({"title": " "}, "title"),
        ({"title": "a" * 81}, "title"),
        ({"notes": "a" * 2001}, "notes"),
        ({"startsAt": "2027-10-24T08:00:00"}, "startsAt"),
        ({"endsAt": "2027-10-24T06:00:00Z"}, "endsAt"),
        ({"timeZone": "Europe/Lyon"}, "timeZone"),
        ({"isCommunityEvent": True}, "groupId"),
        ({"groupId": uuid4()}, "groupId"),
        ({"inviteeIds": [uuid4() for _ in range(200)]}, "inviteeIds"),
    ],
)
def test_create_hunt_day_names_invalid_field(client, fields, expected_field_name):
    response = post_hunt_day(client, UserFactory(), **fields)

    assert (response.status_code, list(response.json["fields"]), count_rows(HuntDay)) == (422, [expected_field_name], 0)


def test_create_hunt_day_refuses_group_of_non_member(client):
    assert post_hunt_day(client, UserFactory(), groupId=GroupFactory().id).json["code"] == "organiser_not_in_group"


@pytest.mark.parametrize(("role", "expected_status"), [("editor", 201), ("viewer", 403)])
def test_attaching_shared_territory_requires_editor_role(client, role, expected_status):
    share = TerritoryShareFactory(user=UserFactory(), role=role)

    assert post_hunt_day(client, share.user, territoryId=share.territory.id).status_code == expected_status


def test_update_hunt_day_refuses_territory_of_another_user(client):
    assert patch_hunt_day(client, HuntDayFactory(), territoryId=TerritoryFactory().id).status_code == 404


def test_update_hunt_day_compares_end_with_stored_start(client):
    hunt_day = HuntDayFactory()

    assert patch_hunt_day(client, hunt_day, endsAt=hunt_day.starts_at.isoformat()).json["code"] == "invalid_time_order"


def test_update_hunt_day_keeps_group_of_community_event(client):
    hunt_day = HuntDayFactory(is_published=True)

    assert patch_hunt_day(client, hunt_day, groupId=None).json["code"] == "event_group_required"


@pytest.mark.parametrize(
    ("status", "expected_kinds"),
    [("invited", ["hunt_changed"]), ("accepted", ["hunt_changed"]), ("declined", []), ("requested", [])],
)
def test_update_hunt_day_notifies_by_invitation_status(client, status, expected_kinds):
    invitation = InvitationFactory(status=InvitationStatus(status))

    patch_hunt_day(client, invitation.hunt_day, title="Approche")

    assert get_notification_kinds(invitation.user) == expected_kinds


def test_replayed_update_increments_revision_once(client):
    hunt_day = HuntDayFactory()

    for _ in range(2):
        patch_hunt_day(client, hunt_day, title="Approche")

    assert reload_row(hunt_day).revision == 1


def test_update_hunt_day_refuses_cancelled_hunt(client):
    hunt_day = HuntDayFactory(state=HuntState.CANCELLED, title="Battue")

    response = patch_hunt_day(client, hunt_day, title="Approche")

    assert (response.json["code"], reload_row(hunt_day).title) == ("hunt_closed", "Battue")
