"""The hunt day can change between a write and the job that notifies its hunters."""

from uuid import uuid4

from layon.deferred_jobs.models import DeferredJob
from layon.deferred_jobs.tasks import requeue_jobs
from layon.hunts.models import HuntDay
from tests.factories.accounts import UserFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.broker import disconnect_broker
from tests.support.database import count_rows, session
from tests.support.hunts import get_notification_kinds, post_hunt_day
from tests.support.rosters import RosterClient


def create_unannounced_hunt_day(client, *invitees):
    hunt_day_id = uuid4()
    with disconnect_broker():
        post_hunt_day(client, UserFactory(), id=hunt_day_id, inviteeIds=[invitee.id for invitee in invitees])
    return session.get_one(HuntDay, hunt_day_id)


def save_unannounced_plan(client, hunt_day, hunter):
    with disconnect_broker():
        RosterClient(client, hunt_day, hunt_day.organiser).save_plan((hunter.id, 1), drive_id=uuid4())


def remove_invitee(client, hunt_day, invitee):
    client.delete(f"/hunt-days/{hunt_day.id}/invitations/{invitee.id}", headers=create_auth_headers(hunt_day.organiser))


def test_invitee_is_notified_after_broker_outage(client):
    invitee = UserFactory()
    create_unannounced_hunt_day(client, invitee)

    requeue_jobs()

    assert get_notification_kinds(invitee) == ["hunt_invitation"]


def test_removed_invitee_gets_no_invitation(client):
    invitee = UserFactory()
    remove_invitee(client, create_unannounced_hunt_day(client, invitee), invitee)

    requeue_jobs()

    assert get_notification_kinds(invitee) == ["hunt_invitation_removed"]


def test_cancellation_is_not_followed_by_invitation(client):
    invitee = UserFactory()
    hunt_day = create_unannounced_hunt_day(client, invitee)
    client.post(f"/hunt-days/{hunt_day.id}/cancel", headers=create_auth_headers(hunt_day.organiser))

    requeue_jobs()

    assert get_notification_kinds(invitee) == ["hunt_cancelled"]


def test_deleted_invitee_does_not_block_other_invitations(client):
    deleted_invitee, invitee = UserFactory.create_batch(2)
    create_unannounced_hunt_day(client, deleted_invitee, invitee)
    client.delete("/me", headers=create_auth_headers(deleted_invitee))

    requeue_jobs()

    assert get_notification_kinds(invitee) == ["hunt_invitation"]


def test_job_of_deleted_hunt_day_completes(client):
    invitee = UserFactory()
    organiser = create_unannounced_hunt_day(client, invitee).organiser
    for user in [invitee, organiser]:
        client.delete("/me", headers=create_auth_headers(user))

    requeue_jobs()

    assert (count_rows(HuntDay), count_rows(DeferredJob)) == (0, 0)


def test_pending_job_notifies_the_hunters_of_each_plan(client):
    hunt_day = HuntDayFactory()
    hunters = [invitation.user for invitation in InvitationFactory.create_batch(2, hunt_day=hunt_day)]
    for hunter in hunters:
        save_unannounced_plan(client, hunt_day, hunter)

    requeue_jobs()

    assert [get_notification_kinds(hunter) for hunter in hunters] == [["hunt_stand_assigned"]] * 2


def test_removed_participant_gets_no_stand_notification(client):
    invitation = InvitationFactory()
    hunt_day, hunter = invitation.hunt_day, invitation.user
    save_unannounced_plan(client, hunt_day, hunter)
    remove_invitee(client, hunt_day, hunter)

    requeue_jobs()

    assert get_notification_kinds(hunter) == ["hunt_invitation_removed"]


def test_stand_plan_is_pushed_before_its_job_runs(client, push_gateway):
    invitation = InvitationFactory()

    save_unannounced_plan(client, invitation.hunt_day, invitation.user)

    (call,) = push_gateway.calls
    assert (call.user_ids, call.payload["topics"]) == ({invitation.user_id}, ["hunts"])
