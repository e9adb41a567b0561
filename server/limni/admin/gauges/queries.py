from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
from sqlalchemy.orm import joinedload
from wtforms import SelectChoice

from limni.admin.listing import build_search_key
from limni.admin.permissions import build_changeable_condition, build_owned_condition
from limni.clock import get_current_time
from limni.extensions import db
from limni.readings.models import Gauge, GaugeMeasures, Measure, Reading
from limni.readings.queries import LatestReading, find_latest_readings
from limni.sites.models import Site

STALE_AFTER = timedelta(hours=3)
RECENT_READING_COUNT = 12
ALPHABETICAL_ORDER = (build_search_key(func.coalesce(Gauge.name, Gauge.id)), Gauge.id)


def is_stale(observed_at: datetime | None) -> bool:
    return observed_at is None or get_current_time() - observed_at > STALE_AFTER


def select_gauges() -> Select[Gauge]:
    return select(Gauge).options(joinedload(Gauge.organisation)).order_by(*ALPHABETICAL_ORDER)


def build_reports_measure_condition(measure: Measure) -> ColumnElement[bool]:
    return Gauge.measures.in_([GaugeMeasures.BOTH, GaugeMeasures(measure)])


def build_relevant_condition() -> ColumnElement[bool]:
    """Match the gauges that the current editor manages, or that serve one of their sites."""
    serves_own_site = exists().where(
        build_owned_condition(Site), Gauge.id.in_([Site.level_gauge_id, Site.flow_gauge_id])
    )
    return build_changeable_condition(Gauge) | serves_own_site


def build_stale_condition() -> ColumnElement[bool]:
    """Match the relevant gauges in service that lack a recent reading of one of their measures."""
    cutoff = get_current_time() - STALE_AFTER
    recent_reading = exists().where(Reading.gauge_id == Gauge.id, Reading.observed_at >= cutoff)
    stale_measures = [
        build_reports_measure_condition(measure) & ~recent_reading.where(Reading.measure == measure)
        for measure in Measure
    ]
    return ~Gauge.suspended & build_relevant_condition() & or_(*stale_measures)


def list_gauge_choices(condition: ColumnElement[bool]) -> list[SelectChoice]:
    query = select(Gauge.id, Gauge.name).where(condition).order_by(*ALPHABETICAL_ORDER)
    return [
        SelectChoice(gauge_id, f"{name} ({gauge_id})" if name else gauge_id)
        for gauge_id, name in db.session.execute(query)
    ]


def list_gauge_sites(gauge: Gauge) -> Sequence[Site]:
    uses_gauge = (Site.level_gauge_id == gauge.id) | (Site.flow_gauge_id == gauge.id)
    return db.session.scalars(select(Site).where(uses_gauge).order_by(Site.name)).all()


def list_recent_readings(gauge: Gauge, measure: Measure) -> Sequence[Reading]:
    """Return the newest readings first, even if the gauge is suspended."""
    return db.session.scalars(
        select(Reading)
        .filter_by(gauge_id=gauge.id, measure=measure)
        .order_by(Reading.observed_at.desc())
        .limit(RECENT_READING_COUNT)
    ).all()


def index_latest_readings(gauges: Iterable[Gauge]) -> dict[tuple[str, Measure], LatestReading]:
    """Return the readings that the app rates, keyed by gauge ID and measure."""
    readings = find_latest_readings([gauge.id for gauge in gauges])
    return {(reading.gauge_id, reading.measure): reading for reading in readings}


def find_current_readings(gauges: Mapping[Measure, Gauge]) -> dict[Measure, LatestReading | None]:
    readings = index_latest_readings(gauges.values())
    return {measure: readings.get((gauge.id, measure)) for measure, gauge in gauges.items()}
