from datetime import UTC, datetime

import pytest

from layon.groups.models import MembershipStatus
from layon.hunts.models import HuntState, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.territories import TerritoryFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import record_statements
from tests.support.hunts import post_invitation

VIEWER_FACTORIES = {
    "organiser": lambda hunt_day: hunt_day.organiser,
    "invited": lambda hunt_day: InvitationFactory(hunt_day=hunt_day, status=InvitationStatus.INVITED).user,
    "accepted": lambda hunt_day: InvitationFactory(hunt_day=hunt_day).user,
    "declined": lambda hunt_day: InvitationFactory(hunt_day=hunt_day, status=InvitationStatus.DECLINED).user,
    "requester": lambda hunt_day: InvitationFactory(hunt_day=hunt_day, status=InvitationStatus.REQUESTED).user,
    "member": lambda hunt_day: GroupMemberFactory(group=hunt_day.group).user,
    "applicant": lambda hunt_day: GroupMemberFactory(group=hunt_day.group, status=MembershipStatus.REQUESTED).user,
    "stranger": lambda _hunt_day: UserFactory(),
    "blocked": lambda hunt_day: BlockFactory(blocker=hunt_day.organiser).blocked,
}


def get_listed_ids(client, user, path):
    return [row["id"] for row in client.get(path, headers=create_auth_headers(user)).json]


@pytest.mark.parametrize(
    ("viewer_name", "is_community_event", "expected_status"),
    [
        ("declined", False, 200),
        ("member", False, 200),
        ("applicant", False, 404),
        ("stranger", False, 404),
        ("stranger", True, 200),
        ("blocked", True, 404),
    ],
)
def test_hunt_day_visibility_matrix(client, viewer_name, is_community_event, expected_status):
    group = GroupFactory()
    hunt_day = HuntDayFactory(organiser=group.owner, group=group, is_community_event=is_community_event)
    headers = create_auth_headers(VIEWER_FACTORIES[viewer_name](hunt_day))

    assert client.get(f"/hunt-days/{hunt_day.id}", headers=headers).status_code == expected_status


@pytest.mark.parametrize("viewer_name", VIEWER_FACTORIES)
def test_only_invitees_read_territory_notes_and_invitees_of_event(client, viewer_name):
    hunt_day = HuntDayFactory(is_published=True, territory=TerritoryFactory(), notes="Gate code")
    invitee = InvitationFactory(hunt_day=hunt_day).user
    private_values = [hunt_day.notes, hunt_day.territory.name, str(hunt_day.territory_id), str(invitee.id)]
    headers = create_auth_headers(VIEWER_FACTORIES[viewer_name](hunt_day))
    paths = [
        "/hunt-days",
        "/community-events",
        f"/hunt-days/{hunt_day.id}",
        f"/hunt-days?groupId={hunt_day.group_id}",
        f"/invitations?huntDayIds={hunt_day.id}",
    ]

    bodies = "".join(client.get(path, headers=headers).text for path in paths)

    expected_values = private_values if viewer_name in {"organiser", "invited", "accepted", "declined"} else []
    assert [value for value in private_values if value in bodies] == expected_values


@pytest.mark.parametrize(
    ("viewer_name", "is_visible"), [("organiser", True), ("accepted", False), ("requester", False)]
)
def test_request_of_another_user_is_visible_to_organiser_only(client, viewer_name, is_visible):
    request = InvitationFactory(status=InvitationStatus.REQUESTED)
    headers = create_auth_headers(VIEWER_FACTORIES[viewer_name](request.hunt_day))

    response = client.get(f"/hunt-days/{request.hunt_day_id}", headers=headers)

    assert (str(request.user_id) in response.text) is is_visible


@pytest.mark.parametrize(("viewer_name", "expected_status"), [("accepted", 403), ("member", 403), ("stranger", 404)])
def test_only_organiser_changes_hunt_day(client, viewer_name, expected_status):
    invitation = InvitationFactory(hunt_day__group=GroupFactory())
    viewer = VIEWER_FACTORIES[viewer_name](invitation.hunt_day)
    path, headers = f"/hunt-days/{invitation.hunt_day_id}", create_auth_headers(viewer)

    responses = [
        client.patch(path, json={"title": "Approche"}, headers=headers),
        *(client.post(f"{path}/{action}", headers=headers) for action in ("start", "end", "cancel")),
        client.delete(f"{path}/invitations/{invitation.user_id}", headers=headers),
        post_invitation(client, viewer, invitation.hunt_day, UserFactory()),
    ]

    assert {response.status_code for response in responses} == {expected_status}


def test_own_list_omits_events_of_others(client):
    invitation = InvitationFactory()
    HuntDayFactory(is_published=True)

    assert get_listed_ids(client, invitation.user, "/hunt-days") == [str(invitation.hunt_day_id)]


@pytest.mark.parametrize(("viewer_name", "expected_count"), [("member", 1), ("applicant", 0), ("stranger", 0)])
def test_group_list_is_for_active_members(client, viewer_name, expected_count):
    hunt_day = HuntDayFactory(group=GroupFactory())
    viewer = VIEWER_FACTORIES[viewer_name](hunt_day)

    assert len(get_listed_ids(client, viewer, f"/hunt-days?groupId={hunt_day.group_id}")) == expected_count


def test_community_list_filters_by_start_time(client):
    events = [HuntDayFactory(is_published=True, starts_at=datetime(2027, month, 1, tzinfo=UTC)) for month in (1, 2, 3)]
    path = "/community-events?startsFrom=2027-02-01T00:00:00Z&startsBefore=2027-03-01T00:00:00Z"

    assert get_listed_ids(client, UserFactory(), path) == [str(events[1].id)]


def test_community_list_omits_cancelled_event(client):
    HuntDayFactory(is_published=True, state=HuntState.CANCELLED)

    assert get_listed_ids(client, UserFactory(), "/community-events") == []


def test_community_list_omits_event_whose_organiser_left_group(client):
    HuntDayFactory(is_community_event=True, group=GroupFactory())

    assert get_listed_ids(client, UserFactory(), "/community-events") == []


def test_invitation_list_has_each_user_once(client):
    user = UserFactory()
    hunt_day_ids = ",".join(str(InvitationFactory(user=user).hunt_day_id) for _ in range(2))

    body = client.get(f"/invitations?huntDayIds={hunt_day_ids}", headers=create_auth_headers(user)).json

    assert (len(body["invitations"]), len(body["users"])) == (2, 1)


@pytest.mark.parametrize("path", ["/hunt-days", "/community-events", "/invitations"])
def test_list_statement_count_does_not_grow_with_rows(client, path):
    def count_statements(row_count):
        user = UserFactory()
        hunt_days = [HuntDayFactory(is_published=True, territory=TerritoryFactory()) for _ in range(row_count)]
        hunt_day_ids = [str(InvitationFactory(hunt_day=hunt_day, user=user).hunt_day_id) for hunt_day in hunt_days]
        headers = create_auth_headers(user)
        with record_statements() as statements:
            client.get(path, query_string={"huntDayIds": ",".join(hunt_day_ids)}, headers=headers)
        return len(statements)

    assert count_statements(20) == count_statements(1)
