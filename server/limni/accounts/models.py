import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from limni.database import Base, TimestampDefaultNow, UuidPrimaryKey

MAX_FAVOURITES = 50


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    notify_favourites: Mapped[bool] = mapped_column(server_default=false())
    notify_practicable: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[TimestampDefaultNow]


class UserSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Favourite(Base):
    __tablename__ = "favourites"
    # Together, these constraints limit a user to MAX_FAVOURITES rows.
    __table_args__ = (
        CheckConstraint(f"position >= 0 AND position < {MAX_FAVOURITES}", name="position_in_range"),
        UniqueConstraint("user_id", "position", deferrable=True, initially="DEFERRED"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]
    added_at: Mapped[TimestampDefaultNow]


class FavouritesWrite(Base):
    """An applied PUT /me/favourites, kept so that its retry is not applied again."""

    __tablename__ = "favourites_writes"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
