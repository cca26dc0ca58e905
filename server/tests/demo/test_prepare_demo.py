from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import delete, select

from dev.demo.agenda import AGENDA, get_start_timestamp
from dev.demo.lifecycle import prepare_demo
from dev.demo.posts import POSTS
from layon.accounts.models import User
from layon.hunts.models import HuntDay, HuntState
from layon.posts.models import Post
from tests.support.database import count_rows, session


@pytest.fixture
def start_server(app):
    def run_prepare_demo():
        with app.app_context():
            return prepare_demo()

    return run_prepare_demo


def get_hunt_days(state):
    return session.scalars(select(HuntDay).where(HuntDay.state == state)).all()


def test_second_start_seeds_nothing(start_server):
    start_server()

    start_server()

    assert (count_rows(Post), count_rows(HuntDay)) == (len(POSTS), len(AGENDA) + 1)


def test_second_start_replaces_the_live_hunt(start_server):
    first_id = start_server()

    second_id = start_server()

    assert second_id != first_id
    assert [hunt_day.id for hunt_day in get_hunt_days(HuntState.LIVE)] == [second_id]


def test_failed_start_leaves_the_database_empty(start_server):
    with patch("dev.demo.lifecycle.open_live_hunt", side_effect=RuntimeError), pytest.raises(RuntimeError):
        start_server()

    assert count_rows(User) == 0


def test_start_after_six_weeks_schedules_hunts_in_the_future(start_server, clock):
    start_server()
    clock.advance_time(timedelta(weeks=6))

    start_server()

    assert min(hunt_day.starts_at for hunt_day in get_hunt_days(HuntState.SCHEDULED)) > clock.get_current_time()


def test_start_opens_a_live_hunt_after_the_organiser_is_deleted(start_server):
    start_server()
    session.execute(delete(User).where(User.google_subject == "mathieu"))
    session.commit()

    start_server()

    assert len(get_hunt_days(HuntState.LIVE)) == 1


@pytest.mark.parametrize("day_count", range(7))
def test_agenda_entries_keep_their_weekday_and_side_of_today(app, clock, day_count):
    clock.advance_time(timedelta(days=day_count))

    with app.app_context():
        timestamps = [get_start_timestamp(entry) for entry in AGENDA]

    assert [(timestamp.weekday(), timestamp > clock.get_current_time()) for timestamp in timestamps] == [
        (entry.weekday, entry.week_offset > 0) for entry in AGENDA
    ]
