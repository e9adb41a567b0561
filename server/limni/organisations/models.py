import uuid
from enum import StrEnum

from flask_login import UserMixin
from sqlalchemy import CheckConstraint, ForeignKey, false, func
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from limni.clock import get_current_time
from limni.database import (
    Base,
    TimestampDefaultNow,
    UuidPrimaryKey,
    Versioned,
    build_enum_type,
)


class OrganisationKind(StrEnum):
    OPERATOR = "OPERATOR"
    PARTNER = "PARTNER"


class Organisation(Versioned, Base):
    __tablename__ = "organisations"
    __table_args__ = (CheckConstraint("btrim(name) <> ''", name="name_not_blank"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[OrganisationKind] = mapped_column(
        build_enum_type(OrganisationKind, "organisation_kind")
    )
    website_url: Mapped[str | None]
    feed_url: Mapped[str | None]

    editors: Mapped[list["Editor"]] = relationship(
        back_populates="organisation", cascade="all, delete-orphan", passive_deletes=True
    )


class Editor(UserMixin, Versioned, Base):
    """A back office account."""

    __tablename__ = "editors"
    __table_args__ = (CheckConstraint("email = lower(btrim(email))", name="email_normalised"),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    disabled: Mapped[bool] = mapped_column(server_default=false())
    # The session cookie holds this token, so replacing it signs the editor out everywhere.
    session_token: Mapped[uuid.UUID] = mapped_column(
        unique=True, server_default=func.gen_random_uuid()
    )
    created_at: Mapped[TimestampDefaultNow]

    organisation: Mapped[Organisation] = relationship(back_populates="editors")

    @property
    def is_active(self) -> bool:
        return not self.disabled

    def get_id(self) -> str:
        return str(self.session_token)


class Audited:
    """Adds the time of a row's last change and the editor who made it."""

    updated_at: Mapped[TimestampDefaultNow] = mapped_column(onupdate=get_current_time)
    updated_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("editors.id", ondelete="SET NULL")
    )

    @declared_attr
    @classmethod
    def updated_by(cls) -> Mapped[Editor | None]:
        return relationship(Editor)
