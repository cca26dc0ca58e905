from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from layon.hunts.models import HuntState
from layon.live.models import PositionFix
from layon.live.position_broadcasts import send_position_broadcast
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, record_statements, session
from tests.support.live import build_fix, build_position_payload, get_received_payloads, post_fixes

IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def build_fixes(fix_count):
    newest_time = datetime.now(UTC)
    return [build_fix(newest_time - timedelta(seconds=index)) for index in range(fix_count)]


def test_replayed_batch_is_stored_once(client, hunt_day):
    fixes = build_fixes(240)

    post_fixes(client, hunt_day, fixes)
    post_fixes(client, hunt_day, fixes)

    assert count_rows(PositionFix) == 240


@pytest.mark.parametrize(("fix_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
def test_batch_holds_at_most_500_fixes(client, hunt_day, fix_count, expected_status):
    assert post_fixes(client, hunt_day, build_fixes(fix_count)).status_code == expected_status


def test_invalid_fix_is_named_in_the_error(client, hunt_day):
    assert list(post_fixes(client, hunt_day, [build_fix(lat=91)]).json["fields"]) == ["fixes.0.lat"]


@pytest.mark.parametrize("offset", [timedelta(minutes=-61), timedelta(minutes=2)])
def test_fix_before_the_start_or_in_the_future_is_ignored(client, hunt_day, offset):
    post_fixes(client, hunt_day, [build_fix(datetime.now(UTC) + offset), build_fix()])

    assert count_rows(PositionFix) == 1


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [
        (HuntState.SCHEDULED, "hunt_not_started"),
        (HuntState.ENDED, "position_sharing_ended"),
        (HuntState.CANCELLED, "position_sharing_ended"),
    ],
)
def test_fix_is_refused_unless_hunt_is_live(client, state, expected_code):
    response = post_fixes(client, HuntDayFactory(is_live=True, state=state), [build_fix()])

    assert (response.status_code, response.json["code"], count_rows(PositionFix)) == (409, expected_code, 0)


def test_fix_is_refused_12_hours_after_the_start(client):
    hunt_day = HuntDayFactory(is_live=True, starts_at=datetime.now(UTC) - timedelta(hours=12, seconds=1))

    response = post_fixes(client, hunt_day, [build_fix()])

    assert (response.json["code"], count_rows(PositionFix)) == ("position_sharing_ended", 0)


def test_fix_racing_the_end_is_refused(client, hunt_day):
    headers = create_auth_headers(hunt_day.organiser)
    hunt_day.state = HuntState.ENDED
    session.flush()

    with ThreadPoolExecutor() as executor:
        path = f"/hunt-days/{hunt_day.id}/positions"
        request = executor.submit(client.post, path, json={"fixes": [build_fix()]}, headers=headers)
        while not request.done() and not session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION):
            pass
        session.commit()

    assert (request.result().status_code, count_rows(PositionFix)) == (409, 0)


def test_position_event_is_acknowledged_with_the_revision(join_hunt):
    hunt_day = HuntDayFactory(is_live=True, revision=4)
    socket = join_hunt(hunt_day, hunt_day.organiser)

    receipt = socket.emit("position", build_position_payload(hunt_day), callback=True)

    assert (receipt["revision"], count_rows(PositionFix)) == (4, 1)


def test_position_event_runs_one_statement(join_hunt, hunt_day):
    socket = join_hunt(hunt_day, hunt_day.organiser)

    with record_statements() as statements:
        socket.emit("position", build_position_payload(hunt_day) | {"fixes": build_fixes(240)})

    assert len(statements) == 1


def test_positions_of_a_room_share_one_broadcast(join_hunt, hunt_day):
    users = [hunt_day.organiser, InvitationFactory(hunt_day=hunt_day).user]
    sockets = [join_hunt(hunt_day, user) for user in users]
    for socket in sockets:
        socket.emit("position", build_position_payload(hunt_day))

    send_position_broadcast(hunt_day.id)

    (broadcast,) = get_received_payloads(sockets[0], "position")
    assert set(broadcast["positions"]) == {str(user.id) for user in users}


def test_broadcast_keeps_newest_fix_when_backlog_follows(client, join_hunt, hunt_day):
    socket = join_hunt(hunt_day, hunt_day.organiser)
    newest_time = datetime.now(UTC).replace(microsecond=0)
    post_fixes(client, hunt_day, [build_fix(newest_time, lat=46.123456789)])
    post_fixes(client, hunt_day, [build_fix(newest_time - timedelta(minutes=5))])

    send_position_broadcast(hunt_day.id)

    (broadcast,) = get_received_payloads(socket, "position")
    assert list(broadcast["positions"].values()) == [[46.123457, 5.6, 8, newest_time.timestamp() * 1000]]
