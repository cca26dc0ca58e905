"""Every route and socket event, as an anonymous caller and as an unauthorised user."""

import pytest

from layon.accounts.socket_sessions import sessions_by_socket_id
from layon.core.database import Base
from layon.core.sockets import socketio
from tests.support.authentication import create_token
from tests.support.database import session
from tests.support.openapi import OPERATIONS
from tests.support.sample_requests import (
    PUBLIC_ROUTES,
    REFRESH_TOKEN_ROUTES,
    SAMPLE_EVENTS,
    SAMPLE_REQUESTS,
    get_sample_request,
    send_request,
)
from tests.support.sample_rows import PRIVATE_TEXT, SampleId

PUBLIC_IDS = {SampleId.OWNER, SampleId.MEMBER, SampleId.APPLICANT, SampleId.GROUP}
PRIVATE_VALUES = {PRIVATE_TEXT, *SampleId} - PUBLIC_IDS
READ_ROUTES = [route for route in SAMPLE_REQUESTS if route.startswith("GET ")]


def send_sample_requests(client, routes, headers):
    return {route: send_request(client, route, SAMPLE_REQUESTS[route], headers) for route in routes}


def get_refusal_statuses(caller):
    return {route: request.refusals[caller] for route, request in SAMPLE_REQUESTS.items() if caller in request.refusals}


def read_all_rows():
    return {table.name: session.execute(table.select()).all() for table in Base.metadata.sorted_tables}


def get_event_error_codes(socket):
    acknowledgements = {name: socket.emit(name, payload, callback=True) for name, payload in SAMPLE_EVENTS.items()}
    return {name: (acknowledgement or {}).get("code") for name, acknowledgement in acknowledgements.items()}


def test_every_route_has_a_sample_request():
    assert set(OPERATIONS) == {*SAMPLE_REQUESTS, *PUBLIC_ROUTES, *REFRESH_TOKEN_ROUTES}


def test_openapi_file_lists_every_route(app):
    assert len(OPERATIONS) == len(list(app.url_map.iter_rules()))


def test_every_event_has_a_sample_payload():
    assert set(socketio.server.handlers["/"]) == {*SAMPLE_EVENTS, "connect", "disconnect", "token:renew"}


def test_every_read_succeeds_for_the_owner(client, headers_by_caller):
    """test_concurrency.py shows the same of every write."""
    responses = send_sample_requests(client, READ_ROUTES, headers_by_caller["owner"])

    assert [route for route, response in responses.items() if response.status_code != 200] == []


@pytest.mark.usefixtures("sample_users")
def test_anonymous_caller_gets_401_except_on_public_routes(client):
    statuses = {route: send_request(client, route, get_sample_request(route)).status_code for route in OPERATIONS}

    assert {route for route, status in statuses.items() if status != 401} == PUBLIC_ROUTES


@pytest.mark.parametrize("caller", ["stranger", "member"])
def test_unauthorised_user_is_refused(client, headers_by_caller, caller):
    expected_statuses = get_refusal_statuses(caller)

    responses = send_sample_requests(client, expected_statuses, headers_by_caller[caller])

    assert {route: response.status_code for route, response in responses.items()} == expected_statuses


@pytest.mark.parametrize("caller", ["stranger", "member"])
def test_unauthorised_user_changes_no_row(client, headers_by_caller, caller):
    initial_rows = read_all_rows()

    send_sample_requests(client, get_refusal_statuses(caller), headers_by_caller[caller])

    assert read_all_rows() == initial_rows


def test_stranger_reads_no_private_value(client, headers_by_caller):
    responses = send_sample_requests(client, READ_ROUTES, headers_by_caller["stranger"])

    # A refusal repeats the id that the request sent.
    bodies = {route: response.data for route, response in responses.items() if response.status_code == 200}
    assert [
        (route, value) for route, body in bodies.items() for value in PRIVATE_VALUES if value.encode() in body
    ] == []


def test_anonymous_handshake_is_refused(app):
    assert not socketio.test_client(app).is_connected()


def test_every_event_succeeds_for_a_participant(connect_socket, sample_users):
    socket = connect_socket(create_token(sample_users.member))

    assert get_event_error_codes(socket) == dict.fromkeys(SAMPLE_EVENTS)


def test_every_event_is_refused_without_a_socket_session(connect_socket, sample_users):
    socket = connect_socket(create_token(sample_users.member))
    sessions_by_socket_id.clear()

    assert get_event_error_codes(socket) == dict.fromkeys(SAMPLE_EVENTS, "invalid_token")


def test_socket_cannot_take_the_token_of_another_user(connect_socket, sample_users):
    socket = connect_socket(create_token(sample_users.stranger))

    acknowledgement = socket.emit("token:renew", {"token": create_token(sample_users.member)}, callback=True)

    assert acknowledgement["code"] == "invalid_token"


def test_stranger_can_only_leave_a_room(connect_socket, sample_users):
    socket = connect_socket(create_token(sample_users.stranger))

    assert get_event_error_codes(socket) == dict.fromkeys(SAMPLE_EVENTS, "hunt_day_not_found") | {"hunt:leave": None}
