from datetime import timedelta
from uuid import uuid4

import pytest

from layon.groups.models import MembershipStatus
from layon.hunts.models import HuntState, InvitationStatus
from layon.territories.models import ShareRole
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.territories import TerritoryFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.territories import build_feature, get_listings, get_roles


def create_guest(territory, status=InvitationStatus.ACCEPTED, **hunt_day_fields):
    hunt_day = HuntDayFactory(territory=territory, **({"organiser": territory.owner} | hunt_day_fields))
    return InvitationFactory(hunt_day=hunt_day, status=status).user


def create_group_member(territory, role, status=MembershipStatus.ACTIVE, requires_approval=True):
    group = GroupFactory(requires_approval=requires_approval)
    TerritoryShareFactory(territory=territory, user=None, group=group, role=role)
    return GroupMemberFactory(group=group, status=status).user


USER_FACTORIES = {
    "owner": lambda territory: territory.owner,
    "editor": lambda territory: TerritoryShareFactory(territory=territory, role=ShareRole.EDITOR).user,
    "group_editor": lambda territory: create_group_member(territory, ShareRole.EDITOR),
    "viewer": lambda territory: TerritoryShareFactory(territory=territory).user,
    "guest": create_guest,
    "unrelated": lambda _territory: UserFactory(),
}
READERS = {"owner", "editor", "group_editor", "viewer", "guest"}
WRITERS = {"owner", "editor", "group_editor"}


@pytest.mark.parametrize("role", USER_FACTORIES)
@pytest.mark.parametrize(
    ("method", "path", "allowed_roles"),
    [
        ("GET", "/territories/{id}/features", READERS),
        ("POST", "/features", WRITERS),
        ("POST", "/features/batch", WRITERS),
        ("PATCH", "/territories/{id}", {"owner"}),
        ("POST", "/territories/{id}/shares", {"owner"}),
        ("POST", "/territories/{id}/link", {"owner"}),
        ("DELETE", "/territories/{id}/link", {"owner"}),
    ],
)
def test_route_enforces_role(client, role, method, path, allowed_roles):
    territory = TerritoryFactory()
    headers = create_auth_headers(USER_FACTORIES[role](territory))
    # Valid for every route, since each ignores unknown fields.
    body = build_feature(territoryId=territory.id, features=[build_feature()], userId=UserFactory().id, role="viewer")

    response = client.open(path.format(id=territory.id), method=method, json=body, headers=headers)

    refusal_status = 403 if role in READERS else 404
    assert response.status_code in ({200, 201, 204} if role in allowed_roles else {refusal_status})


@pytest.mark.parametrize("role", USER_FACTORIES)
def test_only_owner_deletes_territory(client, role):
    territory = TerritoryFactory()

    client.delete(f"/territories/{territory.id}", headers=create_auth_headers(USER_FACTORIES[role](territory)))

    assert get_roles(client, territory.owner) == ([] if role == "owner" else ["owner"])


def test_highest_of_overlapping_roles_wins(client):
    territory = TerritoryFactory()
    user = create_group_member(territory, ShareRole.EDITOR)
    TerritoryShareFactory(territory=territory, user=user, role=ShareRole.VIEWER)
    InvitationFactory(user=user, hunt_day=HuntDayFactory(territory=territory, organiser=territory.owner))

    assert get_roles(client, user) == ["editor"]


def test_share_with_group_that_became_open_grants_nothing(client):
    assert get_roles(client, create_group_member(TerritoryFactory(), ShareRole.VIEWER, requires_approval=False)) == []


def test_membership_request_grants_nothing(client):
    user = create_group_member(TerritoryFactory(), ShareRole.VIEWER, MembershipStatus.REQUESTED)

    assert get_roles(client, user) == []


@pytest.mark.parametrize("status", [InvitationStatus.INVITED, InvitationStatus.DECLINED])
def test_unaccepted_invitation_grants_nothing(client, status):
    assert get_roles(client, create_guest(TerritoryFactory(), status)) == []


@pytest.mark.parametrize("state", [HuntState.ENDED, HuntState.CANCELLED])
def test_finished_hunt_grants_nothing(client, state):
    assert get_roles(client, create_guest(TerritoryFactory(), state=state)) == []


@pytest.mark.parametrize(
    ("is_live", "elapsed_hours", "expected_roles"),
    [(False, 8.9, ["guest"]), (False, 9.1, []), (True, 10.9, ["guest"]), (True, 11.1, [])],
    ids=["before ends_at", "after ends_at", "live after ends_at", "live for 12 hours"],
)
def test_guest_access_expires(client, clock, is_live, elapsed_hours, expected_roles):
    guest = create_guest(TerritoryFactory(), is_live=is_live)

    clock.advance_time(timedelta(hours=elapsed_hours))

    assert get_roles(client, guest) == expected_roles


@pytest.mark.parametrize(("is_live", "expected_roles"), [(False, []), (True, ["guest"])])
def test_hunt_of_former_editor_grants_access_only_while_live(client, is_live, expected_roles):
    guest = create_guest(TerritoryFactory(), organiser=UserFactory(), is_live=is_live)

    assert get_roles(client, guest) == expected_roles


def test_listing_hides_link_and_other_shares_from_editor(client):
    share = TerritoryShareFactory(role=ShareRole.EDITOR)
    TerritoryShareFactory(territory=share.territory)
    owner_headers = create_auth_headers(share.territory.owner)
    client.post(f"/territories/{share.territory_id}/link", json={"id": uuid4()}, headers=owner_headers)

    (listing,) = get_listings(client, share.user)

    assert (listing["link"], [row["recipientId"] for row in listing["shares"]]) == (None, [str(share.user_id)])
