from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO

from layon.core.settings import Settings

MAX_SOCKET_MESSAGE_BYTES = 256 * 1024

socketio = SocketIO()


def configure_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        # Without long polling, several workers need no sticky routing.
        transports=["websocket"],
        message_queue=settings.redis_url,
        cors_allowed_origins=settings.socket_origins,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
