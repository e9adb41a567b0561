"""HTML error pages, in place of the API's JSON errors."""

import logging
from http import HTTPStatus
from typing import NoReturn

from flask import Blueprint, abort, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException

from limni.admin.security import get_max_upload_bytes
from limni.errors import DATABASE_OUTAGE_ERRORS
from limni.ingestion.limits import MEGABYTE

logger = logging.getLogger(__name__)

MESSAGES_BY_STATUS: dict[int, tuple[str, str]] = {
    HTTPStatus.FORBIDDEN: (
        "Not allowed",
        "Your organisation cannot change this. Ask an editor of the operator.",
    ),
    HTTPStatus.NOT_FOUND: ("Page not found", "The address is wrong, or the item was deleted."),
    HTTPStatus.TOO_MANY_REQUESTS: (
        "Too many attempts",
        "Too many wrong passwords were entered. Try again later.",
    ),
    HTTPStatus.INTERNAL_SERVER_ERROR: (
        "Something went wrong",
        "The error was logged. Go back and try again.",
    ),
}


def register_error_pages(blueprint: Blueprint) -> None:
    # A URL that matches no rule belongs to no blueprint, and would get the API's JSON 404.
    blueprint.add_url_rule("/<path:path>", view_func=refuse_unknown_path, methods=["GET", "POST"])
    blueprint.register_error_handler(HTTPException, _handle_http_exception)
    blueprint.register_error_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, _handle_oversized_request)
    blueprint.register_error_handler(CSRFError, _handle_csrf_error)
    blueprint.register_error_handler(DataError, _handle_unstorable_value)
    for conflict_class in (IntegrityError, StaleDataError):
        blueprint.register_error_handler(conflict_class, _handle_write_conflict)
    for outage_class in DATABASE_OUTAGE_ERRORS:
        blueprint.register_error_handler(outage_class, _handle_database_outage)


def refuse_unknown_path(path: str) -> NoReturn:
    abort(HTTPStatus.NOT_FOUND)


def _render_error_page(status: int, title: str, message: str | None) -> ResponseReturnValue:
    return render_template("admin/error.html", title=title, message=message), status


def _handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    title, message = MESSAGES_BY_STATUS.get(status, ("Request refused", error.description))
    return _render_error_page(status, title, message)


def _handle_oversized_request(error: HTTPException) -> ResponseReturnValue:
    message = "Nothing was stored."
    if max_upload_bytes := get_max_upload_bytes():
        message = f"An upload holds at most {max_upload_bytes // MEGABYTE} MB. {message}"
    return _render_error_page(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "Too large", message)


def _handle_csrf_error(error: CSRFError) -> ResponseReturnValue:
    message = "Nothing was changed. Go back, reload the page and try again."
    return _render_error_page(HTTPStatus.BAD_REQUEST, "This form has expired", message)


def _handle_unstorable_value(error: DataError) -> ResponseReturnValue:
    message = "The request holds a control character or an out-of-range number."
    return _render_error_page(HTTPStatus.BAD_REQUEST, "Request refused", message)


def _handle_write_conflict(error: Exception) -> ResponseReturnValue:
    # The error's text can quote an e-mail address, which must stay out of the logs.
    logger.warning("%s raised %s", request.endpoint, type(error).__name__)
    message = "Someone else saved a conflicting change at the same moment. Go back and try again."
    return _render_error_page(HTTPStatus.CONFLICT, "Not saved", message)


def _handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("The database is unavailable: %s", error)
    message = "The database is not answering. Try again in a minute."
    return _render_error_page(HTTPStatus.SERVICE_UNAVAILABLE, "Temporarily unavailable", message)
