import pytest

from layon.core.database import commit_transaction, db
from layon.hunts.models import HuntDay, InvitationStatus
from layon.live.changes import record_hunt_change
from layon.live.rooms import check_hunt_rooms, remove_disconnected_members, rooms_by_hunt_day_id
from tests.factories.hunts import InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import session
from tests.support.live import build_room_payload, get_received_payloads, post_message


@pytest.fixture
def invitation(hunt_day):
    return InvitationFactory(hunt_day=hunt_day)


@pytest.fixture
def socket(join_hunt, invitation):
    return join_hunt(invitation.hunt_day, invitation.user)


def run_room_check(app):
    with app.app_context():
        check_hunt_rooms()


def test_ending_a_hunt_emits_hunt_ended(client, hunt_day, socket):
    client.post(f"/hunt-days/{hunt_day.id}/end", json={}, headers=create_auth_headers(hunt_day.organiser))

    assert get_received_payloads(socket, "hunt:ended") == [{"huntDayId": str(hunt_day.id), "revision": 1}]


def test_record_hunt_change_evicts_former_participant(app, client, hunt_day, invitation, socket):
    invitation.status = InvitationStatus.DECLINED
    session.commit()

    with app.app_context():
        record_hunt_change(db.session.get(HuntDay, hunt_day.id))
        commit_transaction()
    post_message(client, hunt_day)

    assert [event["name"] for event in socket.get_received()] == ["hunt:evicted"]


def test_room_check_evicts_participant_removed_by_another_process(app, client, hunt_day, invitation, socket):
    session.delete(invitation)
    hunt_day.revision += 1
    session.commit()

    run_room_check(app)
    post_message(client, hunt_day)

    assert [event["name"] for event in socket.get_received()] == ["hunt:evicted"]


def test_room_check_announces_lost_revision_once(app, hunt_day, socket):
    hunt_day.revision = 7
    session.commit()

    run_room_check(app)
    run_room_check(app)

    assert get_received_payloads(socket, "hunt:changed") == [{"huntDayId": str(hunt_day.id), "revision": 7}]


def test_room_check_does_not_repeat_delivered_revision(app, client, hunt_day, socket):
    post_message(client, hunt_day)

    run_room_check(app)

    assert [event["name"] for event in socket.get_received()] == ["message"]


def test_room_check_evicts_members_of_deleted_hunt(app, hunt_day, socket):
    session.delete(hunt_day)
    session.commit()

    run_room_check(app)

    assert get_received_payloads(socket, "hunt:evicted") == [build_room_payload(hunt_day)]


def test_cleanup_releases_room_of_disconnected_sockets(hunt_day, socket):
    socket.disconnect()

    remove_disconnected_members()

    assert hunt_day.id not in rooms_by_hunt_day_id


def test_socket_receives_nothing_after_leaving(client, hunt_day, socket):
    socket.emit("hunt:leave", build_room_payload(hunt_day))

    post_message(client, hunt_day)

    assert socket.get_received() == []
