from enum import StrEnum

from sqlalchemy.orm import Mapped

from limni.database import Base, UuidPrimaryKey

# The `record_change` trigger function notifies this channel, with a Resource as the payload.
CHANGE_CHANNEL = "resource_changed"


class Resource(StrEnum):
    SITES = "sites"
    THRESHOLDS = "thresholds"
    GAUGES = "gauges"
    READINGS = "readings"
    ALERTS = "alerts"


class Revision(Base):
    """Written only by the `record_change` trigger function.

    Each change inserts a row and deletes the resource's older rows that no other transaction
    has locked. The set of a resource's ids is therefore new after every commit, and writers
    never wait for each other, as they would on a shared counter.
    """

    __tablename__ = "revisions"

    id: Mapped[UuidPrimaryKey]
    resource: Mapped[str]
