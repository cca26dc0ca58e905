"""Each request runs on its own thread and PostgreSQL connection."""

from itertools import count

import pytest
from sqlalchemy import func, select

from layon.core.rate_limits import limiter
from layon.live.models import PositionFix
from layon.notifications.models import Notification
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, delete_all_rows, session
from tests.support.interleaving import run_interleaved
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import SAMPLE_REQUESTS, send_request
from tests.support.sample_rows import create_sample_rows

REQUEST_COUNT = 4
# The deletion of an account revokes the token of its replay.
WRITE_ROUTES = [route for route in SAMPLE_REQUESTS if not route.startswith("GET ") and route != "DELETE /me"]
DUPLICATE_NOTIFICATION_KINDS = (
    select(Notification.kind)
    .group_by(Notification.user_id, Notification.kind, Notification.subject_id)
    .having(func.count() > 1)
)


def prepare_sample_request(app, sample_users, route):
    """Return a function that sends route's sample request and returns its status."""
    request = SAMPLE_REQUESTS[route]
    headers = create_auth_headers(getattr(sample_users, request.caller))
    return lambda: send_request(app.test_client(), route, request, headers).status_code


def send_in_each_order(app, *routes):
    """Yield the statuses of two routes on new sample rows, the second arriving before each statement of the first."""
    for statement_index in count():
        sample_users = create_sample_rows(app.test_client())
        requests = [prepare_sample_request(app, sample_users, route) for route in routes]
        interleaving = run_interleaved(*requests, statement_index)
        yield interleaving.results
        if interleaving.is_last:
            return
        delete_all_rows()
        limiter.reset()


def assert_one_effect(route, statuses):
    expected_creation_count = 1 if "201" in OPERATIONS[route]["responses"] else 0
    assert set(statuses) <= {200, 201, 204}
    assert statuses.count(201) == expected_creation_count
    assert session.scalars(DUPLICATE_NOTIFICATION_KINDS).all() == []


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_simultaneous_replays_succeed_and_take_effect_once(app, sample_users, route):
    statuses = run_concurrently(*[prepare_sample_request(app, sample_users, route)] * REQUEST_COUNT)

    assert_one_effect(route, statuses)


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_replay_between_any_two_statements_succeeds_and_takes_effect_once(app, route):
    for statuses in send_in_each_order(app, route, route):
        assert_one_effect(route, statuses)


@pytest.mark.parametrize("route", ["POST /hunt-days/{hunt_day_id}/start", "POST /reports"])
def test_account_purge_does_not_deadlock_with_a_hunt_write(app, caplog, route):
    list(send_in_each_order(app, route, "DELETE /me"))

    assert "OperationalError" not in caplog.text


def test_share_deletion_concurrent_with_its_territory_deletion_succeeds(app):
    routes = ["DELETE /territories/{territory_id}/shares/{recipient_id}", "DELETE /territories/{territory_id}"]

    for statuses in send_in_each_order(app, *routes):
        assert set(statuses) == {204}


def test_fix_concurrent_with_the_end_is_stored_only_if_acknowledged(app, sample_users):
    """tests/live/test_positions.py forces the order in which the end wins."""
    routes = ["POST /hunt-days/{hunt_day_id}/positions", "POST /hunt-days/{hunt_day_id}/end"]

    fix_status, end_status = run_concurrently(*(prepare_sample_request(app, sample_users, route) for route in routes))

    assert end_status == 200
    assert (fix_status, count_rows(PositionFix)) in [(200, 1), (409, 0)]
