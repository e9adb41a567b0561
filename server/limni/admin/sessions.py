"""Editors' cookie sessions and their CSRF tokens."""

import uuid
from datetime import timedelta

from flask import Flask, Request, redirect, request, url_for
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask.typing import ResponseReturnValue
from flask_login import LoginManager
from flask_wtf import CSRFProtect
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from limni.admin.permissions import get_current_editor
from limni.extensions import db
from limni.organisations.models import Editor

PUBLIC_ENDPOINTS = {"admin.auth.sign_in", "admin.static"}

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
    LoginManager(app, add_context_processor=False).user_loader(_find_active_editor)


def _find_active_editor(session_token: str) -> Editor | None:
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
