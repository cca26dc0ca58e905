"""A deleted account whose purge has not run yet."""

from layon.deferred_jobs.tasks import requeue_jobs
from layon.hunts.models import HuntState
from layon.posts.models import Audience
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupMemberFactory
from tests.factories.hunts import InvitationFactory
from tests.factories.posts import PostFactory
from tests.support.authentication import create_auth_headers
from tests.support.broker import disconnect_broker
from tests.support.database import reload_row


def deactivate_account(client, user):
    with disconnect_broker():
        assert client.delete("/me", headers=create_auth_headers(user)).status_code == 204


def test_other_sign_ins_are_revoked(client):
    user = UserFactory()
    headers = create_auth_headers(user)

    deactivate_account(client, user)

    assert client.get("/me", headers=headers).status_code == 401


def test_next_sign_in_creates_another_account(client, identity_provider):
    user = UserFactory()
    id_token = identity_provider.create_id_token(user.google_subject, user.email, "Claire")

    deactivate_account(client, user)

    assert client.post("/auth/google", json={"idToken": id_token}).json["user"]["id"] != str(user.id)


def test_profile_is_hidden(client):
    user = UserFactory()

    deactivate_account(client, user)

    assert client.get(f"/users/{user.id}", headers=create_auth_headers(UserFactory())).status_code == 404


def test_posts_are_hidden(client):
    deactivate_account(client, PostFactory(audience=Audience.PUBLIC).author)

    assert client.get("/posts", headers=create_auth_headers(UserFactory())).json["posts"] == []


def test_member_is_anonymous(client):
    member = GroupMemberFactory()

    deactivate_account(client, member.user)

    group = client.get(f"/groups/{member.group_id}", headers=create_auth_headers(member.group.owner)).json
    names = {listed_member["user"]["displayName"] for listed_member in group["members"]}
    assert names == {member.group.owner.display_name, "Compte supprimé"}


def test_purge_ends_hunt_that_started_during_deactivation(client):
    user = UserFactory()
    deactivate_account(client, user)
    hunt_day = InvitationFactory(hunt_day__is_live=True, hunt_day__organiser=user).hunt_day

    requeue_jobs()

    assert reload_row(hunt_day).state is HuntState.ENDED
