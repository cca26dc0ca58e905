import logging
from collections.abc import Callable, Iterable
from functools import cache
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO

from layon.core.broadcast_queue import BroadcastQueue
from layon.core.settings import Settings

MAX_SOCKET_MESSAGE_BYTES = 256 * 1024

logger = logging.getLogger(__name__)
socketio = SocketIO()


def configure_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        # Without long polling, several workers need no sticky routing.
        transports=["websocket"],
        client_manager=BroadcastQueue(settings.redis_url) if settings.redis_url else None,
        cors_allowed_origins=settings.socket_origins,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )
    app.wsgi_app = disable_socket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]  # Flask's documented way to add middleware.


def disable_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Remove the client's compression offer, which simple-websocket always accepts at a cost of 105 KB per socket."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


@cache
def start_worker_loop(task: Callable[[], None], interval_s: float) -> None:
    """Run task every interval_s in this process, whose sockets Celery cannot see. A second call does nothing."""
    create_app_context = current_app.app_context

    def repeat_task() -> None:
        while True:
            socketio.sleep(interval_s)
            try:
                with create_app_context():
                    task()
            except Exception:
                logger.exception("Worker loop task=%s failed", task.__name__)

    socketio.start_background_task(repeat_task)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
