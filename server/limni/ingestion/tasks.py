"""The scheduled pulls."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task

from limni.clock import get_current_time
from limni.config import get_settings
from limni.ingestion import feeds, flood_service
from limni.organisations.models import Organisation
from limni.upstream import HostNotAllowedError, UpstreamError

PULL_INTERVAL = timedelta(minutes=5)
# Shorter than PULL_INTERVAL, so that a long backfill does not accumulate overlapping pulls.
FLOOD_SERVICE_TIME_BUDGET = timedelta(minutes=4)

logger = logging.getLogger(__name__)

# Retries after at most 15, 30 and 60 seconds; a longer outage is left to the next scheduled pull.
retrying_task = shared_task(
    autoretry_for=(UpstreamError,),
    dont_autoretry_for=(HostNotAllowedError,),
    max_retries=3,
    retry_backoff=15,
)


@retrying_task
def pull_flood_service() -> None:
    base_url = get_settings().flood_service_url
    if base_url is None:
        return
    deadline = get_current_time() + FLOOD_SERVICE_TIME_BUDGET
    report = flood_service.pull_flood_service(base_url, deadline)
    logger.info("Flood service: %s", report.format_counts())


@shared_task
def enqueue_feed_pulls() -> None:
    """Enqueue one task per feed, so that a failing or stalled feed delays no other."""
    for feed in feeds.list_feeds():
        pull_feed.apply_async((feed.organisation_id,), expires=PULL_INTERVAL.total_seconds())


@retrying_task
def pull_feed(organisation_id: uuid.UUID) -> None:
    # The list is empty if the organisation or its feed URL was removed after the task was sent.
    for feed in feeds.list_feeds(Organisation.id == organisation_id):
        report = feeds.pull_feed(feed)
        logger.info("%s: %s", feed.organisation_name, report.format_counts())
        if report.skipped_rows:
            logger.warning(
                "%s, first skipped row: %s", feed.organisation_name, report.skipped_rows[0]
            )
