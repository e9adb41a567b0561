import uuid
from datetime import datetime
from typing import TYPE_CHECKING

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from limni.database import Base, UuidPrimaryKey, Versioned

if TYPE_CHECKING:
    from limni.sites.models import Site


class Webcam(Versioned, Base):
    __tablename__ = "webcams"
    __table_args__ = (
        CheckConstraint("(image_key IS NULL) = (captured_at IS NULL)", name="capture_complete"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), unique=True
    )
    source_url: Mapped[str]
    # The capture job writes these columns with UPDATE statements, which leave `version` alone.
    image_key: Mapped[str | None]
    captured_at: Mapped[datetime | None]
    last_error: Mapped[str | None]

    site: Mapped["Site"] = relationship(back_populates="webcam")
