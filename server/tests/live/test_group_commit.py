import time
from concurrent.futures import ThreadPoolExecutor, wait
from datetime import UTC, datetime
from functools import partial

import pytest
from sqlalchemy import select

from layon.hunts.models import HuntState
from layon.live.fix_storage import commit_fix_batch, group_committer
from layon.live.group_commit import GroupCommitter
from layon.live.models import PositionFix
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import record_statements, session

GROUP_SIZE = 2
TIMEOUT_S = 10
POLL_INTERVAL_S = 0.001


@pytest.fixture
def wait_for_full_group(monkeypatch):
    """Returns a function that makes a committer's window last until GROUP_SIZE items are submitted."""

    def extend_window(committer):
        commit_group = committer.commit_group

        def commit_full_group(group):
            while len(group.items) < GROUP_SIZE:
                time.sleep(POLL_INTERVAL_S)
            commit_group(group)

        monkeypatch.setattr(committer, "commit_group", commit_full_group)

    return extend_window


@pytest.fixture
def commit_fix(app, wait_for_full_group):
    wait_for_full_group(group_committer)

    def commit_single_fix(hunt_day_id, user_id):
        fix = {"lat": 46.7, "lon": 5.6, "accuracy_m": 8, "recorded_at": datetime.now(UTC)}
        with app.app_context():
            return commit_fix_batch({"user_id": user_id, "hunt_day_id": hunt_day_id, "fixes": [fix]})

    return commit_single_fix


def commit_organiser_fixes(commit_fix, hunt_days):
    return run_concurrently(*(partial(commit_fix, hunt_day.id, hunt_day.organiser_id) for hunt_day in hunt_days))


def get_located_user_ids():
    return set(session.scalars(select(PositionFix.user_id)))


def test_group_runs_one_statement(commit_fix):
    hunt_days = HuntDayFactory.create_batch(GROUP_SIZE, is_live=True)

    with record_statements() as statements:
        commit_organiser_fixes(commit_fix, hunt_days)

    assert (len(statements), len(get_located_user_ids())) == (1, GROUP_SIZE)


def test_each_sender_of_a_group_gets_its_own_hunt(commit_fix):
    hunt_days = [HuntDayFactory(is_live=True, revision=revision) for revision in (4, 9)]

    hunts = commit_organiser_fixes(commit_fix, hunt_days)

    assert [hunt.revision for hunt in hunts] == [4, 9]


def test_group_stores_no_fix_of_a_participant_in_another_hunt(commit_fix, hunt_day):
    user_ids = [hunt_day.organiser_id, InvitationFactory().user_id]

    run_concurrently(*(partial(commit_fix, hunt_day.id, user_id) for user_id in user_ids))

    assert get_located_user_ids() == {hunt_day.organiser_id}


def test_group_stores_no_fix_of_an_ended_hunt(commit_fix, hunt_day):
    commit_organiser_fixes(commit_fix, [hunt_day, HuntDayFactory(is_live=True, state=HuntState.ENDED)])

    assert get_located_user_ids() == {hunt_day.organiser_id}


def test_locked_hunt_does_not_delay_its_group(commit_fix, hunt_day):
    locked_hunt_day = HuntDayFactory(is_live=True)
    session.refresh(locked_hunt_day, with_for_update=True)

    with ThreadPoolExecutor() as executor:
        executor.submit(commit_fix, locked_hunt_day.id, locked_hunt_day.organiser_id)
        wait([executor.submit(commit_fix, hunt_day.id, hunt_day.organiser_id)], TIMEOUT_S)
        user_ids_while_locked = get_located_user_ids()
        session.commit()

    assert user_ids_while_locked == {hunt_day.organiser_id}
    assert get_located_user_ids() == {hunt_day.organiser_id, locked_hunt_day.organiser_id}


def test_failed_commit_gives_no_submitter_a_result(wait_for_full_group):
    def raise_connection_error(_items):
        raise ConnectionError

    committer = GroupCommitter(raise_connection_error, window_s=0)
    wait_for_full_group(committer)

    with ThreadPoolExecutor() as executor:
        submissions = [executor.submit(committer.submit_item, item) for item in range(GROUP_SIZE)]

    assert [submission.result() for submission in submissions if not submission.exception()] == [None]
