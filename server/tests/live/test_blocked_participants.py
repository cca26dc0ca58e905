import pytest

from layon.live.position_broadcasts import send_position_broadcast
from tests.factories.hunts import InvitationFactory
from tests.factories.live import PositionFixFactory
from tests.support.authentication import create_auth_headers
from tests.support.friends import block_user
from tests.support.live import build_position_payload, get_received_payloads

pytestmark = pytest.mark.parametrize(("viewer_role", "sender_role"), [("blocker", "blocked"), ("blocked", "blocker")])


@pytest.fixture
def users_by_role(client, hunt_day):
    blocked = InvitationFactory(hunt_day=hunt_day).user
    assert block_user(client, hunt_day.organiser, blocked.id).status_code == 204
    return {"blocker": hunt_day.organiser, "blocked": blocked}


def test_position_is_broadcast_across_block(join_hunt, hunt_day, users_by_role, viewer_role, sender_role):
    sender = users_by_role[sender_role]
    viewer_socket = join_hunt(hunt_day, users_by_role[viewer_role])
    join_hunt(hunt_day, sender).emit("position", build_position_payload(hunt_day))

    send_position_broadcast(hunt_day.id)

    (broadcast,) = get_received_payloads(viewer_socket, "position")
    assert list(broadcast["positions"]) == [str(sender.id)]


def test_history_returns_position_across_block(client, hunt_day, users_by_role, viewer_role, sender_role):
    sender = users_by_role[sender_role]
    PositionFixFactory(hunt_day=hunt_day, user_id=sender.id)

    response = client.get(f"/hunt-days/{hunt_day.id}/history", headers=create_auth_headers(users_by_role[viewer_role]))

    assert [position["userId"] for position in response.json["positions"]] == [str(sender.id)]
