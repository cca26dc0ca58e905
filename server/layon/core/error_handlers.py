import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from flask import Flask
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from marshmallow import ValidationError
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from layon.core.errors import ApiError, InvalidInputError, ServiceUnavailableError
from layon.core.rate_limits import get_retry_delay_s

HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "server_error",
}

logger = logging.getLogger(__name__)


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted field path, messages) pairs from marshmallow's nested messages."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path) or "_schema", [str(message) for message in messages]


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    fields = dict(flatten_messages(error.messages))
    return InvalidInputError("invalid_input", f"Invalid fields: {', '.join(fields)}", fields)


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    return error.build_body(), error.status


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        # webargs attaches the messages to the exception, under the one request location that it parsed.
        (messages,) = vars(error)["data"]["messages"].values()
        return handle_api_error(convert_validation_error(ValidationError(messages)))

    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    if isinstance(error, RateLimitExceeded):
        headers.append(("Retry-After", str(get_retry_delay_s())))
    return {"code": HTTP_ERROR_CODES.get(status, "bad_request"), "message": error.description}, status, headers


def handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("Database unavailable: %s", type(error).__name__)
    return handle_api_error(ServiceUnavailableError("server_error", "The database is unavailable"))


def handle_integrity_error(error: IntegrityError) -> ResponseReturnValue:
    """Answer 503 when a concurrent request deleted a referenced row. The retry then gets its 401 or 404."""
    if not isinstance(error.orig, ForeignKeyViolation):
        raise error
    message = f"The row that constraint={error.orig.diag.constraint_name} refers to was deleted"
    logger.warning(message)
    return handle_api_error(ServiceUnavailableError("server_error", message))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(IntegrityError, handle_integrity_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
