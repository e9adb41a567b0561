from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from limni.alerts.models import Alert
from limni.clock import get_current_time
from limni.extensions import db
from limni.sites.models import Site


def list_unexpired_alerts() -> Sequence[Alert]:
    query = (
        select(Alert)
        .where(Alert.ends_at.is_(None) | (Alert.ends_at > get_current_time()))
        .options(joinedload(Alert.organisation), joinedload(Alert.sites).load_only(Site.id))
        .order_by(Alert.published_at.desc(), Alert.id)
    )
    return db.session.scalars(query).unique().all()


def find_next_alert_expiry() -> datetime | None:
    return db.session.scalar(
        select(func.min(Alert.ends_at)).where(Alert.ends_at > get_current_time())
    )
