from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask import g
from flask_socketio import ConnectionRefusedError
from marshmallow import Schema, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from layon.accounts.schemas import SocketHandshakeSchema
from layon.accounts.socket_sessions import (
    authenticate_event,
    close_socket_session,
    open_socket_session,
    renew_socket_session,
)
from layon.core.error_handlers import convert_validation_error
from layon.core.errors import ApiError, ServiceUnavailableError, UnauthorizedError
from layon.core.gateways import get_gateways
from layon.core.sockets import EventHandler, get_socket_id, register_socket_handler
from layon.notifications.schemas import PushPayloadSchema

PAYLOAD_SCHEMAS = [SocketHandshakeSchema, PushPayloadSchema]


handshake_schema = SocketHandshakeSchema()


@register_socket_handler("connect")
def authenticate_socket(_environ: object, auth: Any = None) -> None:
    try:
        g.token_claims = open_socket_session(handshake_schema.load(auth)["token"])
    except (ValidationError, UnauthorizedError) as error:
        raise ConnectionRefusedError("invalid_token") from error
    except (OperationalError, PoolTimeoutError) as error:
        # Any other exception leaves the handshake unanswered, and the app would not retry it.
        raise ConnectionRefusedError("server_error") from error
    get_gateways().push.register(get_socket_id())


@register_socket_handler("disconnect")
def release_socket(_reason: str) -> None:
    close_socket_session()


def register_event(event_name: str, payload_schema: Schema) -> Callable[[EventHandler], EventHandler]:
    """Call the decorated handler with the sender's user id and the payload's fields.

    The acknowledgement is the handler's result, or the same error body as a route's.
    """

    def register_handler(handler: EventHandler) -> EventHandler:
        @register_socket_handler(event_name)
        def handle_event(payload: Any = None, *_other_arguments: object) -> object:
            try:
                return handler(authenticate_event(), **payload_schema.load(payload))
            except ValidationError as error:
                return convert_validation_error(error).build_body()
            except ApiError as error:
                return error.build_body()
            except (OperationalError, PoolTimeoutError):
                return ServiceUnavailableError("server_error", "The database is unavailable").build_body()

        return handler

    return register_handler


@register_event("token:renew", handshake_schema)
def renew_socket_token(_user_id: UUID, token: str) -> None:
    renew_socket_session(token)
