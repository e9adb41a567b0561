from typing import Any

from flask import Blueprint, render_template
from flask.typing import ResponseReturnValue
from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import Select

from limni.admin.alerts.queries import AlertStatus, build_status_condition, select_alerts
from limni.admin.gauges.queries import (
    build_relevant_condition,
    build_stale_condition,
    index_latest_readings,
    select_gauges,
)
from limni.admin.home.sources import list_sources
from limni.admin.listing import count_rows
from limni.admin.sites.queries import build_missing_threshold_condition, select_sites
from limni.clock import get_current_time
from limni.extensions import db
from limni.readings.models import Gauge
from limni.sites.models import Site

PANEL_ROW_COUNT = 6

blueprint = Blueprint("home", __name__)


@blueprint.get("/")
def show_home() -> ResponseReturnValue:
    stale_gauges = _load_panel(select_gauges().where(build_stale_condition()))
    return render_template(
        "admin/home/index.html",
        now=get_current_time(),
        sources=list_sources(),
        alerts=_load_panel(select_alerts().where(build_status_condition(AlertStatus.IN_FORCE))),
        stale_gauges=stale_gauges,
        suspended_gauges=_load_panel(
            select_gauges().where(Gauge.suspended, build_relevant_condition())
        ),
        unrated_sites=_load_panel(select_sites().where(build_missing_threshold_condition())),
        latest_readings=index_latest_readings(stale_gauges),
        has_sites=count_rows(Site) > 0,
    )


def _load_panel(query: Select[Any]) -> Pagination:
    """Return the first rows of `query`, with their total count."""
    return db.paginate(query, page=1, per_page=PANEL_ROW_COUNT)
