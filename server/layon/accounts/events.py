from flask import g, request
from flask_socketio import ConnectionRefusedError
from marshmallow import ValidationError

from layon.accounts.authentication import verify_token
from layon.accounts.schemas import SocketHandshakeSchema
from layon.core.errors import UnauthorizedError
from layon.core.gateways import get_gateways
from layon.core.sockets import socketio
from layon.notifications.schemas import PushPayloadSchema

PAYLOAD_SCHEMAS = [SocketHandshakeSchema, PushPayloadSchema]

handshake_schema = SocketHandshakeSchema()


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    try:
        g.auth_session = verify_token(handshake_schema.load(auth)["token"], "access")  # type: ignore[arg-type]  # load validates the type.
    except (ValidationError, UnauthorizedError) as error:
        raise ConnectionRefusedError("invalid_token") from error
    get_gateways().push.register(vars(request)["sid"])
