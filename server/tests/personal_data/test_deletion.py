from datetime import UTC, datetime
from uuid import uuid4

from layon.accounts.models import User
from layon.core.database import Base
from layon.hunts.models import HuntDay, HuntState
from layon.live.models import AnimalReport
from layon.observations.models import SentinelObservation
from layon.posts.models import Comment, Post
from layon.territories.models import Feature, ShareRole, Territory
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.live import AnimalReportFactory, LiveMessageFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.observations import ObservationFactory
from tests.factories.posts import CommentFactory, PostFactory
from tests.factories.territories import FeatureFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.images import upload_media
from tests.support.live import fetch_history


def delete_account(client, user):
    assert client.delete("/me", headers=create_auth_headers(user)).status_code == 204


def get_notification_kinds(client, user):
    return [entry["kind"] for entry in client.get("/notifications", headers=create_auth_headers(user)).json]


def fetch_changed_report(client, hunt_day):
    """Return the one report that a phone at revision 1 receives."""
    [report] = fetch_history(client, hunt_day, after_revision=1)["reports"]
    return report


def test_every_foreign_key_has_deletion_rule():
    foreign_keys = [key for table in Base.metadata.tables.values() for key in table.foreign_keys]

    assert [str(key.parent) for key in foreign_keys if key.ondelete is None] == []


def test_deletion_removes_user_and_content(client):
    user = UserFactory()
    CommentFactory(author=user, post=PostFactory(author=user))
    ObservationFactory(user=user)
    HuntDayFactory(organiser=user, group=GroupFactory(owner=user))

    delete_account(client, user)

    assert [count_rows(model) for model in (User, Post, Comment, SentinelObservation, HuntDay)] == [0] * 5


def test_deletion_removes_media_files(app, client):
    user = UserFactory()
    media_key = upload_media(client, user).json["mediaKey"]
    client.patch("/me", json={"photoKey": media_key}, headers=create_auth_headers(user))

    delete_account(client, user)

    assert list(app.extensions["layon.settings"].media_directory.rglob(f"{media_key}*")) == []


def test_deletion_removes_notifications_that_name_user(client):
    notification = NotificationFactory()

    delete_account(client, notification.actor)

    assert get_notification_kinds(client, notification.user) == []


def test_group_passes_to_remaining_member(client):
    member = GroupMemberFactory()

    delete_account(client, member.group.owner)

    assert reload_row(member.group).owner_id == member.user_id


def test_territory_passes_to_named_editor_before_group(client):
    territory = TerritoryShareFactory(user=None, group=GroupFactory(), role=ShareRole.EDITOR).territory
    editor = TerritoryShareFactory(territory=territory, role=ShareRole.EDITOR).user

    delete_account(client, territory.owner)

    assert reload_row(territory).owner_id == editor.id
    assert get_notification_kinds(client, editor) == ["territory_transferred"]


def test_territory_passes_to_owner_of_editing_group(client):
    older_member = UserFactory()
    group = GroupMemberFactory(user=older_member).group
    territory = TerritoryShareFactory(user=None, group=group, role=ShareRole.EDITOR).territory

    delete_account(client, territory.owner)

    assert reload_row(territory).owner_id == group.owner_id


def test_territory_with_viewers_only_is_deleted(client):
    territory = TerritoryShareFactory(role=ShareRole.VIEWER).territory
    FeatureFactory(territory=territory)

    delete_account(client, territory.owner)

    assert (count_rows(Territory), count_rows(Feature)) == (0, 0)


def test_territory_does_not_pass_to_blocked_editor(client):
    share = TerritoryShareFactory(role=ShareRole.EDITOR)
    BlockFactory(blocker=share.territory.owner, blocked=share.user)

    delete_account(client, share.territory.owner)

    assert count_rows(Territory) == 0


def test_upcoming_hunt_is_cancelled_with_notice(client):
    invitation = InvitationFactory()

    delete_account(client, invitation.hunt_day.organiser)

    assert reload_row(invitation.hunt_day).state is HuntState.CANCELLED
    assert get_notification_kinds(client, invitation.user) == ["hunt_cancelled"]


def test_past_hunt_that_never_started_is_not_cancelled(client):
    invitation = InvitationFactory(hunt_day__starts_at=datetime(2020, 1, 1, tzinfo=UTC))

    delete_account(client, invitation.hunt_day.organiser)

    assert get_notification_kinds(client, invitation.user) == []


def test_past_hunt_keeps_reports_of_invitees(client):
    invitation = InvitationFactory(hunt_day__state=HuntState.ENDED)
    report = AnimalReportFactory(hunt_day=invitation.hunt_day, user=invitation.user)

    delete_account(client, invitation.hunt_day.organiser)

    assert not reload_row(report).is_deleted


def test_own_report_reaches_other_phones_as_tombstone(client):
    invitation = InvitationFactory(hunt_day__state=HuntState.ENDED, hunt_day__revision=1)
    hunt_day = invitation.hunt_day
    AnimalReportFactory(hunt_day=hunt_day, user=invitation.user)

    delete_account(client, invitation.user)

    assert fetch_changed_report(client, hunt_day)["isDeleted"]


def test_report_on_behalf_of_another_hunter_stays_without_author_or_note(client):
    invitation = InvitationFactory(hunt_day__state=HuntState.ENDED, hunt_day__revision=1)
    hunt_day = invitation.hunt_day
    AnimalReportFactory(hunt_day=hunt_day, user=invitation.user, hunter=hunt_day.organiser, note="Au gros chêne")

    delete_account(client, invitation.user)

    report = fetch_changed_report(client, hunt_day)
    assert (report["isDeleted"], report["user"]["displayName"], report["note"]) == (False, "Compte supprimé", None)


def test_report_by_another_author_stays_without_hunter(client):
    invitation = InvitationFactory(hunt_day__state=HuntState.ENDED, hunt_day__revision=1)
    hunt_day = invitation.hunt_day
    AnimalReportFactory(hunt_day=hunt_day, hunter=invitation.user)

    delete_account(client, invitation.user)

    report = fetch_changed_report(client, hunt_day)
    assert (report["isDeleted"], report["hunter"]) == (False, None)


def test_report_that_organiser_wrote_for_a_guest_stays(client):
    hunt_day = InvitationFactory(hunt_day__state=HuntState.ENDED).hunt_day
    report = AnimalReportFactory(hunt_day=hunt_day, hunter=None, guest_name="René Faure")

    delete_account(client, hunt_day.organiser)

    assert reload_row(report).guest_name == "René Faure"


def test_reports_of_hunt_without_invitees_leave_no_anonymous_user(client):
    delete_account(client, AnimalReportFactory(hunt_day=HuntDayFactory(state=HuntState.ENDED)).user)

    assert (count_rows(AnimalReport), count_rows(User)) == (0, 0)


def test_past_hunt_loses_name_and_notes_of_organiser(client):
    hunt_day = InvitationFactory(hunt_day__state=HuntState.ENDED, hunt_day__notes="Appelez-moi").hunt_day

    delete_account(client, hunt_day.organiser)

    reload_row(hunt_day)
    assert (hunt_day.organiser.display_name, hunt_day.notes) == ("Compte supprimé", None)


def test_organiser_of_live_hunt_gets_409(client):
    hunt_day = InvitationFactory(hunt_day__is_live=True).hunt_day

    response = client.delete("/me", headers=create_auth_headers(hunt_day.organiser))

    assert (response.status_code, response.json["code"]) == (409, "live_hunt_in_progress")


def test_organiser_is_notified_when_participant_is_deleted(client):
    invitation = InvitationFactory(hunt_day__is_live=True)

    delete_account(client, invitation.user)

    assert get_notification_kinds(client, invitation.hunt_day.organiser) == ["hunt_invitation_declined"]


def test_deletion_increments_revision_of_hunt_that_user_wrote_in_before_removal(client):
    hunt_day = HuntDayFactory(is_live=True, revision=1)
    author = UserFactory()
    LiveMessageFactory(hunt_day=hunt_day, author=author)

    delete_account(client, author)

    assert reload_row(hunt_day).revision == 2


def test_concurrent_deletions_notify_once(app, client):
    invitation = InvitationFactory()
    headers = create_auth_headers(invitation.hunt_day.organiser)

    statuses = run_concurrently(*[lambda: app.test_client().delete("/me", headers=headers).status_code] * 2)

    assert set(statuses) <= {204, 401}
    assert get_notification_kinds(client, invitation.user) == ["hunt_cancelled"]


def test_write_concurrent_with_deletion_returns_503(app, client, monkeypatch):
    headers = create_auth_headers(UserFactory())

    def delete_account_before_insert(_timestamp):
        run_concurrently(lambda: app.test_client().delete("/me", headers=headers))
        return datetime.now(UTC)

    monkeypatch.setattr("layon.observations.operations.cap_at_current_time", delete_account_before_insert)
    body = {"id": str(uuid4()), "category": "other", "lat": 46, "lon": 5}

    assert client.post("/observations", json=body, headers=headers).status_code == 503
