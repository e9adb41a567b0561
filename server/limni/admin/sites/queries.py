from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, any_, func, select
from sqlalchemy.orm import joinedload, selectinload
from wtforms import SelectChoice

from limni.admin.alerts.queries import select_alerts
from limni.admin.listing import build_search_key
from limni.admin.permissions import build_changeable_condition
from limni.alerts.models import Alert
from limni.extensions import db
from limni.readings.models import Gauge, Measure
from limni.sites.models import Site, Threshold

ALPHABETICAL_ORDER = (build_search_key(Site.name), Site.id)


def select_sites() -> Select[Site]:
    """Select the sites with what their rows display."""
    return (
        select(Site)
        .options(
            joinedload(Site.organisation), selectinload(Site.photos), selectinload(Site.thresholds)
        )
        .order_by(*ALPHABETICAL_ORDER)
    )


def build_missing_threshold_condition() -> ColumnElement[bool]:
    """Match the current editor's sites that offer an activity with no threshold."""
    threshold_count = (
        select(func.count())
        .where(Threshold.site_id == Site.id, Threshold.activity == any_(Site.activities))
        .scalar_subquery()
    )
    return build_changeable_condition(Site) & (threshold_count < func.cardinality(Site.activities))


def list_site_choices(*conditions: ColumnElement[bool]) -> list[SelectChoice]:
    query = select(Site.id, Site.name).where(*conditions).order_by(*ALPHABETICAL_ORDER)
    return [SelectChoice(str(site_id), name) for site_id, name in db.session.execute(query)]


def list_site_alerts(site: Site, *conditions: ColumnElement[bool]) -> Sequence[Alert]:
    return db.session.scalars(select_alerts().where(Alert.sites.contains(site), *conditions)).all()


def get_gauges_by_measure(site: Site) -> dict[Measure, Gauge]:
    """Return the measures that the site's gauges report, each with its gauge."""
    gauges = {Measure.FLOW: site.flow_gauge, Measure.LEVEL: site.level_gauge}
    return {
        measure: gauge
        for measure, gauge in gauges.items()
        if gauge and gauge.reports_measure(measure)
    }
