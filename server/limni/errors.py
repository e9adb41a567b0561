"""Maps every exception to the API's one JSON error shape."""

import logging
from collections.abc import Iterator
from enum import StrEnum
from http import HTTPStatus

import psycopg
import sqlalchemy.exc
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = "INVALID_REQUEST"
    UNAUTHORIZED = "UNAUTHORIZED"
    NOT_FOUND = "NOT_FOUND"
    PRECONDITION_FAILED = "PRECONDITION_FAILED"
    RATE_LIMITED = "RATE_LIMITED"
    INVALID_CODE = "INVALID_CODE"
    NO_ROUTE = "NO_ROUTE"
    FEATURE_DISABLED = "FEATURE_DISABLED"
    UPSTREAM_UNAVAILABLE = "UPSTREAM_UNAVAILABLE"
    DATABASE_UNAVAILABLE = "DATABASE_UNAVAILABLE"
    INTERNAL_ERROR = "INTERNAL_ERROR"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PRECONDITION_FAILED: HTTPStatus.PRECONDITION_FAILED,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.NO_ROUTE: HTTPStatus.NOT_FOUND,
    ErrorCode.FEATURE_DISABLED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.UPSTREAM_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}

# For exceptions that Flask and its extensions raise. Any other status is INVALID_REQUEST.
CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.PRECONDITION_FAILED: ErrorCode.PRECONDITION_FAILED,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}

DATABASE_OUTAGE_ERRORS = (
    psycopg.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


class ApiError(Exception):
    """Ends the request with `message` and the HTTP status of `code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def build_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(code=code, message=message)
    response.status_code = STATUS_BY_CODE[code]
    return response


def _flatten_messages(messages: object, path: tuple[str, ...] = ()) -> Iterator[str]:
    """Yield marshmallow's nested `messages` in the form "origin.lat: Not a valid number."."""
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from _flatten_messages(nested, path if key == "_schema" else (*path, str(key)))
    elif isinstance(messages, list):
        for nested in messages:
            yield from _flatten_messages(nested, path)
    else:
        yield f"{'.'.join(path)}: {messages}" if path else str(messages)


def _handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.code, error.message)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    # webargs attaches validation messages to the exception, keyed by location (query, json).
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    validation_message = " ".join(_flatten_messages(list(messages_by_location.values())))
    response = build_error_response(
        CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST),
        validation_message or error.description or error.name,
    )
    response.status_code = status
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def _handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)
