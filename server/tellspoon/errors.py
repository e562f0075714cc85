"""The API's one error shape, and the handlers that convert every failure to it."""

from enum import StrEnum, auto

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tellspoon.schemas import Schema

TRANSIENT_DATABASE_ERRORS = (OperationalError, PoolTimeoutError)


class Reason(StrEnum):
    """The machine-readable cause of an error."""

    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()

    QUOTA = auto()
    NOT_SHARED = auto()
    NOT_PAID = auto()
    DAY_FULL = auto()

    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    INVALID_APPLE_TOKEN = auto()
    SIGN_IN_UNAVAILABLE = auto()
    HANDLE_TAKEN = auto()
    PROFILE_INCOMPLETE = auto()

    PURCHASES_UNAVAILABLE = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_IN_USE = auto()

    SELF_REQUEST = auto()
    DUPLICATE_REQUEST = auto()
    ALREADY_FRIENDS = auto()

    INVALID_INVITE_CODE = auto()
    ALREADY_IN_HOUSEHOLD = auto()
    HOUSEHOLD_FULL = auto()
    OWNER_LAPSED = auto()
    NOT_OWNER = auto()
    OWNER_MUST_TRANSFER = auto()

    INVALID_PHOTO = auto()


class ErrorResponse(Schema):
    reason: Reason
    message: str = Field(description="A technical description, not for display.")
    fields: dict[str, list[str]] = Field(
        default_factory=dict,
        exclude_if=lambda fields: not fields,
        description="Validation messages by field path, such as `recipe.steps.0.text`.",
    )


class ApiError(Exception):
    """Ends the request with an error response, and rolls back its transaction."""

    def __init__(self, status_code: int, reason: Reason, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(reason=reason, message=message)


_REASON_BY_STATUS_CODE = {
    401: Reason.UNAUTHORIZED,
    404: Reason.NOT_FOUND,
    413: Reason.TOO_LARGE,
    429: Reason.RATE_LIMITED,
    500: Reason.SERVER_ERROR,
}


def _build_error_response(status_code: int, body: ErrorResponse) -> Response:
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = status_code
    return response


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    for error_type in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_type, _handle_database_error)


def _handle_api_error(error: ApiError) -> Response:
    return _build_error_response(error.status_code, error.body)


def _handle_http_error(error: HTTPError) -> Response:
    """Convert an error of routing, authentication or validation, or an unhandled exception."""
    errors_by_location = error.detail if isinstance(error.detail, dict) else {}
    body = ErrorResponse(
        reason=_REASON_BY_STATUS_CODE.get(error.status_code, Reason.INVALID_REQUEST),
        message=str(error.message),
        fields={
            path: messages
            for field_errors in errors_by_location.values()
            for path, messages in field_errors.items()
        },
    )
    response = _build_error_response(error.status_code, body)
    response.headers.update(error.headers)
    return response


def _handle_database_error(error: Exception) -> Response:
    # The later lines of PostgreSQL's message can quote a row.
    summary, _, _ = str(error.__cause__ or error).partition("\n")
    current_app.logger.error("Database operation failed: %s", summary)
    body = ErrorResponse(reason=Reason.SERVER_ERROR, message="The database is unavailable.")
    return _build_error_response(503, body)
