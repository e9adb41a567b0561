from enum import StrEnum

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload, selectinload

from limni.alerts.models import Alert
from limni.clock import get_current_time
from limni.sites.models import Site


class AlertStatus(StrEnum):
    IN_FORCE = "in-force"
    UPCOMING = "upcoming"
    ENDED = "ended"


def get_alert_status(alert: Alert) -> AlertStatus:
    now = get_current_time()
    if alert.ends_at and alert.ends_at <= now:
        return AlertStatus.ENDED
    return AlertStatus.IN_FORCE if alert.starts_at <= now else AlertStatus.UPCOMING


def build_status_condition(status: AlertStatus) -> ColumnElement[bool]:
    """Return the SQL equivalent of `get_alert_status(alert) is status`."""
    now = get_current_time()
    has_ended = Alert.ends_at.is_not(None) & (Alert.ends_at <= now)
    return {
        AlertStatus.IN_FORCE: (Alert.starts_at <= now) & ~has_ended,
        AlertStatus.UPCOMING: Alert.starts_at > now,
        AlertStatus.ENDED: has_ended,
    }[status]


def select_alerts() -> Select[Alert]:
    """Select the alerts with what their rows display: in force, upcoming, then ended."""
    return (
        select(Alert)
        .options(
            joinedload(Alert.organisation),
            joinedload(Alert.updated_by),
            selectinload(Alert.sites).load_only(Site.name),
        )
        .order_by(
            build_status_condition(AlertStatus.ENDED),
            build_status_condition(AlertStatus.UPCOMING),
            Alert.published_at.desc(),
            Alert.id,
        )
    )
