import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from limni.database import Base, IntegerPrimaryKey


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


class GaugePull(Base):
    """A gauge's last complete pull. The next pull backfills a gauge that has no row."""

    __tablename__ = "gauge_pulls"

    gauge_id: Mapped[str] = mapped_column(
        ForeignKey("gauges.id", ondelete="CASCADE"), primary_key=True
    )
    pulled_at: Mapped[datetime]
    # Unlike the readings table, it ignores uploads and the pages of a pull that failed.
    newest_reading_at: Mapped[datetime | None]
    # The station code and measures that were requested. Editing either causes a new backfill.
    request_key: Mapped[str]
