from datetime import UTC, datetime
from uuid import uuid4

from tests.support.authentication import create_auth_headers


def build_fix(recorded_at=None, **overrides):
    recorded_at = recorded_at or datetime.now(UTC)
    return {"lat": 46.7, "lon": 5.6, "accuracyM": 8, "recordedAt": recorded_at.isoformat()} | overrides


def build_room_payload(hunt_day):
    return {"huntDayId": str(hunt_day.id)}


def build_position_payload(hunt_day):
    return build_room_payload(hunt_day) | {"fixes": [build_fix()]}


def build_message(hunt_day, **overrides):
    return build_room_payload(hunt_day) | {"id": str(uuid4()), "text": "Bien reçu"} | overrides


def build_report(hunt_day, **overrides):
    report = {"id": str(uuid4()), "kind": "shot", "species": "roe_deer", "count": 1, "lat": 46.7, "lon": 5.6}
    return build_room_payload(hunt_day) | report | overrides


def post_fixes(client, hunt_day, fixes):
    return client.post(
        f"/hunt-days/{hunt_day.id}/positions", json={"fixes": fixes}, headers=create_auth_headers(hunt_day.organiser)
    )


def post_message(client, hunt_day, **overrides):
    return client.post(
        "/messages", json=build_message(hunt_day, **overrides), headers=create_auth_headers(hunt_day.organiser)
    )


def post_report(client, hunt_day, **overrides):
    return client.post(
        "/reports", json=build_report(hunt_day, **overrides), headers=create_auth_headers(hunt_day.organiser)
    )


def fetch_history(client, hunt_day, after_revision=0):
    path = f"/hunt-days/{hunt_day.id}/history?afterRevision={after_revision}"
    return client.get(path, headers=create_auth_headers(hunt_day.organiser)).json


def get_received_payloads(socket, event_name):
    events = [event for event in socket.get_received() if event["name"] == event_name]
    # The test client wraps the payload in a list, except for the event named "message".
    return [event["args"] if event_name == "message" else event["args"][0] for event in events]
