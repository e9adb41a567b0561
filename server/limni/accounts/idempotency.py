"""Recognises the retry of a write whose response was lost."""

from datetime import timedelta

from sqlalchemy import delete

from limni.accounts.models import FavouritesWrite, User
from limni.clock import get_current_time
from limni.extensions import db

# A phone can stay unused from one season to the next.
KEY_LIFETIME = timedelta(days=365)


def is_write_applied(user: User, idempotency_key: str) -> bool:
    return db.session.get(FavouritesWrite, (user.id, idempotency_key)) is not None


def record_write(user: User, idempotency_key: str) -> None:
    """Store `idempotency_key` and delete `user`'s expired keys. The caller commits."""
    now = get_current_time()
    db.session.execute(
        delete(FavouritesWrite).where(
            FavouritesWrite.user_id == user.id, FavouritesWrite.expires_at <= now
        )
    )
    db.session.add(
        FavouritesWrite(
            user_id=user.id, idempotency_key=idempotency_key, expires_at=now + KEY_LIFETIME
        )
    )
