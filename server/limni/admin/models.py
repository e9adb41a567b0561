import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from limni.database import Base, UuidPrimaryKey


class PendingUpload(Base):
    """A readings file between its preview and its import. An editor's next upload replaces it."""

    __tablename__ = "pending_uploads"

    # The content is at `get_temporary_path(id)`.
    id: Mapped[UuidPrimaryKey]
    editor_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("editors.id", ondelete="CASCADE"), unique=True
    )
    filename: Mapped[str]
