from datetime import UTC, datetime, timedelta

from layon.hunts.models import HuntState, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.factories.live import AnimalReportFactory, LiveMessageFactory, PositionFixFactory
from tests.support.database import record_statements
from tests.support.live import fetch_history, post_message, post_report


def test_history_returns_entries_after_the_revision(client, hunt_day):
    message = post_message(client, hunt_day).json
    report = post_report(client, hunt_day).json

    history = fetch_history(client, hunt_day, message["revision"])

    assert (history["messages"], history["reports"], history["revision"]) == ([], [report], report["revision"])


def test_history_counts_the_hunts_messages_up_to_the_revision(client):
    hunt_day = HuntDayFactory(is_live=True, revision=3)
    for revision in (1, 2, 3):
        LiveMessageFactory(hunt_day=hunt_day, revision=revision)
    LiveMessageFactory(hunt_day=HuntDayFactory(is_live=True))

    assert fetch_history(client, hunt_day, 2)["earlierMessageCount"] == 2


def test_history_pages_by_250_revisions(client):
    hunt_day = HuntDayFactory(is_live=True, revision=251)
    for revision in (250, 251):
        LiveMessageFactory(hunt_day=hunt_day, revision=revision)

    first_page = fetch_history(client, hunt_day)
    second_page = fetch_history(client, hunt_day, first_page["revision"])

    assert [(len(page["messages"]), page["hasMore"]) for page in (first_page, second_page)] == [(1, True), (1, False)]


def test_history_returns_newest_fix_of_each_participant(client, hunt_day):
    PositionFixFactory(hunt_day=hunt_day, lat=1)
    PositionFixFactory(hunt_day=hunt_day, lat=2, recorded_at=datetime.now(UTC) - timedelta(minutes=1))
    PositionFixFactory(hunt_day=hunt_day, lat=3, user_id=InvitationFactory(hunt_day=hunt_day).user_id)

    assert sorted(position["lat"] for position in fetch_history(client, hunt_day)["positions"]) == [1, 3]


def test_history_omits_position_of_former_participant(client, hunt_day):
    invitation = InvitationFactory(hunt_day=hunt_day, status=InvitationStatus.DECLINED)
    PositionFixFactory(hunt_day=hunt_day, user_id=invitation.user_id)

    assert fetch_history(client, hunt_day)["positions"] == []


def test_history_of_ended_hunt_has_messages_and_no_positions(client):
    hunt_day = HuntDayFactory(is_live=True, state=HuntState.ENDED, revision=1)
    PositionFixFactory(hunt_day=hunt_day)
    LiveMessageFactory(hunt_day=hunt_day)

    history = fetch_history(client, hunt_day)

    assert (len(history["messages"]), history["positions"]) == (1, [])


def test_history_statement_count_is_constant(client):
    hunt_day = HuntDayFactory(is_live=True, revision=1)
    with record_statements() as expected_statements:
        fetch_history(client, hunt_day)
    for user in UserFactory.create_batch(3):
        LiveMessageFactory(hunt_day=hunt_day, author=user)
        AnimalReportFactory(hunt_day=hunt_day, user=user)

    with record_statements() as statements:
        fetch_history(client, hunt_day)

    assert len(statements) == len(expected_statements)
