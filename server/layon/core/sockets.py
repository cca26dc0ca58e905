import logging
from collections.abc import Callable, Iterable
from functools import cache, partial, wraps
from typing import TypeVarTuple
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app, g
from flask_socketio import SocketIO

from layon.core.broadcast_queue import BroadcastQueue
from layon.core.gateways import RecipientId
from layon.core.room_manager import RoomManager
from layon.core.serialization import SocketJson
from layon.core.settings import Settings

SOCKET_PATH = "/socket.io/"
MAX_SOCKET_MESSAGE_BYTES = 256 * 1024

EventHandler = Callable[..., object]
ArgumentTs = TypeVarTuple("ArgumentTs")

logger = logging.getLogger(__name__)
socketio = SocketIO()
handlers_by_event_name: dict[str, EventHandler] = {}
relayed_functions_by_name: dict[str, Callable[..., None]] = {}


def configure_sockets(app: Flask, settings: Settings) -> None:
    manager = BroadcastQueue(settings.redis_url, relayed_functions_by_name) if settings.redis_url else RoomManager()
    http_app = app.wsgi_app
    socketio.init_app(
        app,
        path=SOCKET_PATH,
        async_mode="gevent",
        # Without long polling, several workers need no sticky routing.
        transports=["websocket"],
        # Runs a socket's events in order, in the greenlet that reads them, instead of starting one for each.
        async_handlers=False,
        json=SocketJson,
        client_manager=manager,
        cors_allowed_origins=settings.socket_origins,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )
    for event_name, handler in handlers_by_event_name.items():
        socketio.server.on(event_name, partial(run_socket_handler, app, handler))
    app.wsgi_app = dispatch_requests(http_app, disable_socket_compression(app.wsgi_app))  # type: ignore[method-assign, assignment]  # Flask's documented way to add middleware.


def register_socket_handler(event_name: str) -> Callable[[EventHandler], EventHandler]:
    """Like socketio.on, without its request context, which costs CPU and leaves a reference cycle per event."""

    def register_handler(handler: EventHandler) -> EventHandler:
        handlers_by_event_name[event_name] = handler
        return handler

    return register_handler


def run_socket_handler(app: Flask, handler: EventHandler, socket_id: str, *arguments: object) -> object:
    with app.app_context():
        g.socket_id = socket_id
        return handler(*arguments)


def get_socket_id() -> str:
    socket_id: str = g.socket_id
    return socket_id


def dispatch_requests(http_app: WSGIApplication, socket_app: WSGIApplication) -> WSGIApplication:
    """Pass only SOCKET_PATH to socket_app. It defines a class per request, which remains until a garbage collection."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        wsgi_app = socket_app if environ["PATH_INFO"].startswith(SOCKET_PATH) else http_app
        return wsgi_app(environ, start_response)

    return handle_request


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


def run_on_every_worker(function: Callable[[*ArgumentTs], None]) -> Callable[[*ArgumentTs], None]:
    """Decorate function so that a call is also relayed to the other processes. Its arguments must be JSON values."""
    relayed_functions_by_name[function.__name__] = function

    @wraps(function)
    def relay_call(*arguments: *ArgumentTs) -> None:
        function(*arguments)
        if isinstance(socketio.server.manager, BroadcastQueue):
            socketio.server.manager.publish_call(function.__name__, arguments)

    return relay_call


def get_user_room(user_id: RecipientId) -> str:
    return f"user:{user_id}"
