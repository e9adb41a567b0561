import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Column, ForeignKey, Table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from limni.database import Base, TimestampDefaultNow, UuidPrimaryKey, Versioned, build_enum_type
from limni.organisations.models import Audited, Organisation
from limni.sites.models import Site


class AlertType(StrEnum):
    WORKS = "WORKS"
    RELEASE = "RELEASE"
    CLOSURE = "CLOSURE"
    POLLUTION = "POLLUTION"
    OTHER = "OTHER"


alert_sites = Table(
    "alert_sites",
    Base.metadata,
    Column("alert_id", ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True),
    Column("site_id", ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True, index=True),
)


class Alert(Audited, Versioned, Base):
    """A notice that is active while starts_at <= now < ends_at. A null ends_at never ends."""

    __tablename__ = "alerts"
    __table_args__ = (
        CheckConstraint("btrim(title) <> ''", name="title_not_blank"),
        CheckConstraint("starts_at <= ends_at", name="start_not_after_end"),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    type: Mapped[AlertType] = mapped_column(build_enum_type(AlertType, "alert_type"))
    title: Mapped[str]
    body: Mapped[str] = mapped_column(server_default="")
    starts_at: Mapped[TimestampDefaultNow]
    ends_at: Mapped[datetime | None] = mapped_column(index=True)
    published_at: Mapped[TimestampDefaultNow]

    organisation: Mapped[Organisation] = relationship()
    sites: Mapped[list[Site]] = relationship(
        secondary=alert_sites, order_by=(Site.name, Site.id), passive_deletes=True
    )

    @property
    def site_ids(self) -> list[uuid.UUID]:
        return [site.id for site in self.sites]
