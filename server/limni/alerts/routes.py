from collections.abc import Sequence

from limni.alerts.models import Alert
from limni.alerts.queries import find_next_alert_expiry, list_unexpired_alerts
from limni.alerts.schemas import AlertSchema
from limni.api import ApiBlueprint
from limni.changes.models import Resource

blueprint = ApiBlueprint("alerts", __name__, description="Notices of the operator and partners.")


@blueprint.get("/alerts")
@blueprint.cached_response(AlertSchema(many=True), Resource.ALERTS, find_next_alert_expiry)
def list_alerts() -> Sequence[Alert]:
    """List the active and future alerts, newest first."""
    return list_unexpired_alerts()
