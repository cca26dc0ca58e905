from uuid import uuid4

from tests.support.authentication import create_auth_headers


def send_friend_request(client, user, addressee_id, request_id=None):
    body = {"id": request_id or uuid4(), "addresseeId": addressee_id}
    return client.post("/friendships", json=body, headers=create_auth_headers(user))


def block_user(client, user, blocked_id):
    return client.put(f"/blocks/{blocked_id}", headers=create_auth_headers(user))
