import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from limni.clock import get_current_time
from limni.config import get_settings
from limni.extensions import db
from limni.readings.models import Gauge, Measure, Reading

logger = logging.getLogger(__name__)


@shared_task
def delete_expired_readings() -> None:
    """Delete the readings older than READING_RETENTION_DAYS, if that setting is set."""
    retention_days = get_settings().reading_retention_days
    if retention_days is None:
        return
    cutoff = get_current_time() - timedelta(days=retention_days)
    # One short transaction per gauge. Listing the measures makes it a primary key range scan.
    for gauge_id in db.session.scalars(select(Gauge.id)).all():
        db.session.execute(
            delete(Reading).where(
                Reading.gauge_id == gauge_id,
                Reading.measure.in_(list(Measure)),
                Reading.observed_at < cutoff,
            )
        )
        db.session.commit()
    logger.info("Deleted the readings observed before %s", cutoff.isoformat())
