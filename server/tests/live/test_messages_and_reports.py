from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from layon.hunts.models import HuntState
from tests.factories.hunts import HuntDayFactory
from tests.factories.live import AnimalReportFactory
from tests.support.database import reload_row
from tests.support.live import build_message, build_report, get_received_payloads, post_message, post_report

for_each_entry_kind = pytest.mark.parametrize(
    ("event_name", "post_entry"), [("message", post_message), ("report", post_report)]
)


@for_each_entry_kind
def test_replayed_entry_is_broadcast_once(client, join_hunt, hunt_day, event_name, post_entry):
    socket = join_hunt(hunt_day, hunt_day.organiser)

    entry = post_entry(client, hunt_day).json
    post_entry(client, hunt_day, id=entry["id"])

    assert get_received_payloads(socket, event_name) == [entry]


@pytest.mark.parametrize("post_entry", [post_message, post_report])
def test_replayed_entry_increments_revision_once(client, hunt_day, post_entry):
    entry_id = str(uuid4())

    statuses = [post_entry(client, hunt_day, id=entry_id).status_code for _ in range(2)]

    assert (statuses, reload_row(hunt_day).revision) == ([201, 200], 1)


@pytest.mark.parametrize(("event_name", "build_entry"), [("message", build_message), ("report", build_report)])
def test_entry_sent_as_event_is_broadcast(join_hunt, hunt_day, event_name, build_entry):
    socket = join_hunt(hunt_day, hunt_day.organiser)

    entry = socket.emit(event_name, build_entry(hunt_day), callback=True)

    assert get_received_payloads(socket, event_name) == [entry]


def test_id_of_another_user_gets_409(client, hunt_day):
    assert post_report(client, hunt_day, id=str(AnimalReportFactory().id)).status_code == 409


@pytest.mark.parametrize(
    ("state", "hours_until_start", "expected_status"),
    [
        (HuntState.SCHEDULED, 3, 409),
        (HuntState.SCHEDULED, 1, 201),
        (HuntState.ENDED, -48, 201),
        (HuntState.CANCELLED, 1, 409),
    ],
)
def test_message_is_accepted_once_start_window_opens(client, state, hours_until_start, expected_status):
    hunt_day = HuntDayFactory(state=state, starts_at=datetime.now(UTC) + timedelta(hours=hours_until_start))

    assert post_message(client, hunt_day).status_code == expected_status


@pytest.mark.parametrize(("character_count", "expected_status"), [(0, 422), (500, 201), (501, 422)])
def test_message_holds_1_to_500_code_points(client, hunt_day, character_count, expected_status):
    assert post_message(client, hunt_day, text="🐗" * character_count).status_code == expected_status


def test_message_keeps_the_time_it_was_written(client, hunt_day):
    created_at = "2020-10-04T07:30:00.000Z"

    assert post_message(client, hunt_day, createdAt=created_at).json["createdAt"] == created_at


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"count": 0}, "count"),
        ({"count": 51}, "count"),
        ({"species": " "}, "species"),
        ({"lon": 181}, "lon"),
        ({"species": "wolf", "kind": "shot"}, "kind"),
    ],
)
def test_invalid_report_names_the_field(client, hunt_day, overrides, expected_field):
    assert list(post_report(client, hunt_day, **overrides).json["fields"]) == [expected_field]
