import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from limni.database import Base, IntegerPrimaryKey
from limni.organisations.models import Organisation


class SourceStatus(Base):
    """The outcome of the pulls of one organisation's feed, or of the flood service."""

    __tablename__ = "source_statuses"
    __table_args__ = (UniqueConstraint("organisation_id", postgresql_nulls_not_distinct=True),)

    id: Mapped[IntegerPrimaryKey]
    # Null for the flood service.
    organisation_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE")
    )
    last_success_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    last_error_at: Mapped[datetime | None]
    newest_reading_at: Mapped[datetime | None]

    organisation: Mapped[Organisation | None] = relationship()


class GaugePull(Base):
    """The time of a gauge's last complete pull. A gauge with no row has never been pulled."""

    __tablename__ = "gauge_pulls"

    gauge_id: Mapped[str] = mapped_column(
        ForeignKey("gauges.id", ondelete="CASCADE"), primary_key=True
    )
    pulled_at: Mapped[datetime]
    # The station code and measures that were requested. Editing either causes a new backfill.
    request_key: Mapped[str]
