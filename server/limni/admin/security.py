"""Sessions, CSRF protection, request size limits and response headers."""

import uuid
from datetime import timedelta

from flask import Flask, Request, Response, redirect, request, url_for
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask.typing import ResponseReturnValue
from flask_login import LoginManager
from flask_wtf import CSRFProtect
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from limni.admin.permissions import get_current_editor
from limni.config import get_settings
from limni.extensions import db
from limni.ingestion.limits import MAX_FILE_BYTES, MEGABYTE
from limni.organisations.models import Editor

PUBLIC_ENDPOINTS = {"admin.auth.sign_in", "admin.static"}
MAX_UPLOAD_BYTES_BY_BLUEPRINT = {"admin.photos": 100 * MEGABYTE, "admin.uploads": MAX_FILE_BYTES}
MULTIPART_OVERHEAD_BYTES = 16 * 1024

csrf = CSRFProtect()


class BackOfficeSessionInterface(SecureCookieSessionInterface):
    """Opens no session for API requests, where it would take a tenth of a cache hit's time."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return super().open_session(app, request) if request.path.startswith("/admin") else None


def configure_sessions(app: Flask) -> None:
    app.session_interface = BackOfficeSessionInterface()
    app.config.update(
        SESSION_COOKIE_NAME="limni_admin",
        SESSION_COOKIE_PATH="/admin",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=app.config["PUBLIC_URL"].startswith("https://"),
        # The maximum age of the cookie's signature, which each save renews.
        PERMANENT_SESSION_LIFETIME=timedelta(days=7),
        # The API uses bearer tokens, so only the admin blueprint checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so a form that stays open can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    # The context processor would query the database for every template, error pages included.
    LoginManager(app, add_context_processor=False).user_loader(find_active_editor)


def find_active_editor(session_token: str) -> Editor | None:
    return db.session.scalar(
        select(Editor)
        .where(Editor.session_token == uuid.UUID(session_token), ~Editor.disabled)
        .options(joinedload(Editor.organisation))
    )


def require_sign_in() -> ResponseReturnValue | None:
    if request.endpoint in PUBLIC_ENDPOINTS or get_current_editor().is_authenticated:
        return None
    next_path = request.full_path.rstrip("?") if request.method == "GET" else None
    return redirect(url_for("admin.auth.sign_in", next=next_path))


def get_max_upload_bytes() -> int | None:
    return MAX_UPLOAD_BYTES_BY_BLUEPRINT.get(request.blueprint or "")


def apply_upload_limit() -> None:
    if max_upload_bytes := get_max_upload_bytes():
        request.max_content_length = max_upload_bytes + MULTIPART_OVERHEAD_BYTES


def add_security_headers(response: Response) -> Response:
    # Bootstrap draws check marks and select arrows with data: images.
    response.headers["Content-Security-Policy"] = (
        f"default-src 'self'; img-src 'self' data: {get_settings().public_url}/media/; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'; object-src 'none'"
    )
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
