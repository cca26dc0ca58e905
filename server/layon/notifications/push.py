from collections.abc import Collection, Mapping

from flask_socketio import join_room

from layon.accounts.authentication import get_token_claims
from layon.core.gateways import RecipientId
from layon.core.sockets import get_user_room, socketio


class SocketPushGateway:
    """Delivers to open apps over their socket. The device token is the socket id."""

    def register(self, token: str) -> None:
        join_room(get_user_room(get_token_claims().user_id), sid=token, namespace="/")

    def notify(self, user_ids: Collection[RecipientId], payload: Mapping[str, object]) -> None:
        # An empty room list would broadcast to every socket.
        if user_ids:
            socketio.emit("push", payload, to=[get_user_room(user_id) for user_id in user_ids])
