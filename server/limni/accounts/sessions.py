"""Bearer tokens. A token's subject is a `UserSession` id, so deleting that row revokes it."""

import uuid
from datetime import timedelta
from typing import Any

from flask import Response
from flask_jwt_extended import create_access_token, get_current_user, get_jwt_identity
from jwt import Key
from sqlalchemy import delete, select

from limni.accounts.models import User, UserSession
from limni.clock import get_current_time
from limni.config import get_settings
from limni.errors import ApiError, ErrorCode, build_error_response
from limni.extensions import db, jwt

SESSION_LIFETIME = timedelta(days=180)
UNAUTHORIZED_MESSAGE = "The bearer token is missing, invalid, expired or revoked."


def create_session(user: User) -> str:
    """Add a session for `user` and return its token. The caller commits."""
    session_id = uuid.uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    token: str = create_access_token(str(session_id), expires_delta=SESSION_LIFETIME)
    return token


def revoke_current_session() -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == uuid.UUID(get_jwt_identity())))


def get_signed_in_user() -> User:
    user: User = get_current_user()
    return user


def lock_signed_in_user() -> User:
    """Return the signed-in user, locked until the commit, which serialises their writes."""
    user = db.session.get(User, get_signed_in_user().id, with_for_update=True)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, UNAUTHORIZED_MESSAGE)
    return user


@jwt.user_lookup_loader
def find_session_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return db.session.scalar(
        select(User).join(UserSession).where(UserSession.id == uuid.UUID(claims["sub"]))
    )


def _load_signing_key(*_details: object) -> Key:
    # Flask-JWT-Extended would pass SECRET_KEY as a string, which PyJWT deprecates.
    return Key.load(get_settings().secret_key, "HS256")


def _reject_token(*_details: object) -> Response:
    response = build_error_response(ErrorCode.UNAUTHORIZED, UNAUTHORIZED_MESSAGE)
    response.headers["WWW-Authenticate"] = "Bearer"
    return response


jwt.encode_key_loader(_load_signing_key)
jwt.decode_key_loader(_load_signing_key)
jwt.unauthorized_loader(_reject_token)
jwt.invalid_token_loader(_reject_token)
jwt.expired_token_loader(_reject_token)
jwt.user_lookup_error_loader(_reject_token)
