"""Exceptions that become an error response. The app translates `code`; `message` is for developers."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, code: str, message: str, fields: dict[str, list[str]] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields

    def build_body(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    """The caller may see the resource but not change it."""

    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The resource does not exist, or the caller may not see it."""

    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldError(InvalidInputError):
    def __init__(self, code: str, field_name: str, message: str) -> None:
        super().__init__(code, message, {field_name: [message]})


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
