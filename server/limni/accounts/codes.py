"""One-time sign-in codes. The caller commits."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete

from limni.accounts.models import SignInCode
from limni.clock import get_current_time
from limni.extensions import db

CODE_LIFETIME_MINUTES = 15
CODE_BYTE_COUNT = 20


def _hash_code(code: str) -> str:
    # A code of 160 random bits cannot be guessed, so the hash needs no salt or work factor.
    return hashlib.sha256(code.encode(errors="replace")).hexdigest()


def issue_code(email: str) -> str:
    # Hexadecimal, because mail clients leave a trailing "-" or "_" out of a detected link.
    code = secrets.token_hex(CODE_BYTE_COUNT)
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.add(SignInCode(code_hash=_hash_code(code), email=email, expires_at=expires_at))
    return code


def consume_code(code: str) -> str | None:
    """Return the address that `code` was sent to, or None if it is unknown, used or expired.

    One statement checks and deletes the row, so only one of several concurrent calls succeeds.
    """
    return db.session.scalar(
        delete(SignInCode)
        .where(SignInCode.code_hash == _hash_code(code), SignInCode.expires_at > get_current_time())
        .returning(SignInCode.email)
    )
