"""Each request runs on its own thread and PostgreSQL connection."""

from functools import partial

import pytest
from sqlalchemy import func, select

from layon.live.models import PositionFix
from layon.notifications.models import Notification
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, session
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import SAMPLE_REQUESTS, send_request

REQUEST_COUNT = 4
# The deletion of an account revokes the token of its replay.
WRITE_ROUTES = [route for route in SAMPLE_REQUESTS if not route.startswith("GET ") and route != "DELETE /me"]
DUPLICATE_NOTIFICATION_KINDS = (
    select(Notification.kind)
    .group_by(Notification.user_id, Notification.kind, Notification.subject_id)
    .having(func.count() > 1)
)


def send_concurrently(app, headers_by_caller, routes):
    def send_sample_request(route):
        request = SAMPLE_REQUESTS[route]
        return send_request(app.test_client(), route, request, headers_by_caller[request.caller]).status_code

    return run_concurrently(*(partial(send_sample_request, route) for route in routes))


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_concurrent_replays_succeed_and_take_effect_once(app, headers_by_caller, route):
    expected_creation_count = 1 if "201" in OPERATIONS[route]["responses"] else 0

    statuses = send_concurrently(app, headers_by_caller, [route] * REQUEST_COUNT)

    assert set(statuses) <= {200, 201, 204}
    assert statuses.count(201) == expected_creation_count
    assert session.scalars(DUPLICATE_NOTIFICATION_KINDS).all() == []


def test_fix_concurrent_with_the_end_is_stored_only_if_acknowledged(app, headers_by_caller):
    """tests/live/test_positions.py forces the order in which the end wins."""
    routes = ["POST /hunt-days/{hunt_day_id}/positions", "POST /hunt-days/{hunt_day_id}/end"]

    fix_status, end_status = send_concurrently(app, headers_by_caller, routes)

    assert end_status == 200
    assert (fix_status, count_rows(PositionFix)) in [(200, 1), (409, 0)]
