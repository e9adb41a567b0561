"""The state of the flood service and of each organisation's feed."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import select, true

from limni.admin.gauges.queries import is_stale
from limni.admin.permissions import get_current_editor, is_operator
from limni.config import get_settings
from limni.extensions import db
from limni.ingestion.feeds import list_feeds
from limni.ingestion.models import SourceStatus
from limni.organisations.models import Organisation


class SourceHealth(StrEnum):
    WORKING = "working"
    STALE = "stale"
    FAILING = "failing"
    NEVER_PULLED = "never-pulled"
    DISABLED = "disabled"


@dataclass(frozen=True)
class Source:
    name: str
    status: SourceStatus | None
    is_enabled: bool = True

    @property
    def health(self) -> SourceHealth:
        if not self.is_enabled:
            return SourceHealth.DISABLED
        if self.status is None:
            return SourceHealth.NEVER_PULLED
        error_at, success_at = self.status.last_error_at, self.status.last_success_at
        if error_at and (success_at is None or error_at > success_at):
            return SourceHealth.FAILING
        if is_stale(self.status.newest_reading_at):
            return SourceHealth.STALE
        return SourceHealth.WORKING

    @property
    def needs_attention(self) -> bool:
        return self.health not in (SourceHealth.WORKING, SourceHealth.DISABLED)


def list_sources() -> list[Source]:
    """Return the flood service and the feeds that the current editor may see."""
    statuses = {row.organisation_id: row for row in db.session.scalars(select(SourceStatus))}
    is_own_feed = Organisation.id == get_current_editor().organisation_id
    feeds = list_feeds(true() if is_operator() else is_own_feed)
    return [
        Source("Flood service", statuses.get(None), get_settings().flood_service_url is not None),
        *(Source(feed.organisation_name, statuses.get(feed.organisation_id)) for feed in feeds),
    ]
