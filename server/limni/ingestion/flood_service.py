"""Pulls the readings of the FLOOD_SERVICE gauges, resuming from each gauge's last pull."""

import logging
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from limni.database import get_current_time
from limni.extensions import db
from limni.ingestion import hubeau
from limni.ingestion.errors import InvalidRowError
from limni.ingestion.file_import import ImportReport
from limni.ingestion.models import GaugePull
from limni.ingestion.normalisation import check_not_future, normalise_value
from limni.ingestion.source_status import record_pull
from limni.ingestion.upsert import ReadingRow, upsert_readings
from limni.readings.models import Gauge, GaugeSource, Measure

# Readings arrive up to 75 minutes late and are corrected afterwards.
OVERLAP = timedelta(hours=3)
# A failed batch is requested again from its start, so long windows use small batches.
BACKFILL_MIN_WINDOW = timedelta(days=2)
BACKFILL_STATION_COUNT = 10

REQUEST_KEY = func.concat_ws("/", Gauge.station_code, Gauge.measures)
IS_FLOOD_SERVICE_GAUGE = Gauge.source == GaugeSource.FLOOD_SERVICE

ReadingKey = tuple[str, Measure, datetime]

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Batch:
    """The stations of one paginated request."""

    start: datetime
    request_keys_by_station: dict[str, str]


def pull_flood_service(base_url: str, deadline: datetime | None = None) -> ImportReport:
    """Pull every gauge, committing page by page, and record the source's status.

    No batch starts after `deadline`; the next pull resumes with the remaining gauges.
    """
    return record_pull(None, lambda: _pull_batches(base_url, deadline))


def _pull_batches(base_url: str, deadline: datetime | None) -> ImportReport:
    started_at = get_current_time()
    batches = list(_plan_batches(started_at))
    # Ends the transaction, so that no connection is held during a request.
    db.session.commit()
    report = ImportReport()
    for batch in batches:
        if deadline and get_current_time() >= deadline:
            logger.info("The deadline passed; the remaining gauges are left for the next pull")
            break
        statuses: dict[ReadingKey, int] = {}
        station_codes = list(batch.request_keys_by_station)
        for page in hubeau.fetch_pages(base_url, station_codes, batch.start):
            rows = _select_rows(page, _lock_gauges(station_codes), statuses)
            report.add_batch(upsert_readings(rows), [row.observed_at for row in rows])
            report.skipped_count += len(page.data) - len(rows)
            db.session.commit()
        _record_complete_batch(batch, started_at)
    return report


def _plan_batches(now: datetime) -> Iterator[Batch]:
    """Group the gauges by start time, most recent first, so that backfills delay no update."""
    earliest_start = hubeau.compute_earliest_start(now)
    query = (
        select(Gauge.station_code, REQUEST_KEY, GaugePull.pulled_at)
        .outerjoin(
            GaugePull, (GaugePull.gauge_id == Gauge.id) & (GaugePull.request_key == REQUEST_KEY)
        )
        .where(IS_FLOOD_SERVICE_GAUGE)
        .order_by(Gauge.station_code)
    )
    stations_by_start = defaultdict(list)
    for station_code, request_key, pulled_at in db.session.execute(query):
        start = max(min(pulled_at, now) - OVERLAP, earliest_start) if pulled_at else earliest_start
        stations_by_start[start].append((station_code, request_key))

    for start, stations in sorted(stations_by_start.items(), reverse=True):
        is_backfill = now - start > BACKFILL_MIN_WINDOW
        batch_size = BACKFILL_STATION_COUNT if is_backfill else hubeau.MAX_STATION_COUNT
        for index in range(0, len(stations), batch_size):
            yield Batch(start, dict(stations[index : index + batch_size]))


def _lock_gauges(station_codes: Sequence[str]) -> dict[tuple[str, Measure], str]:
    """Map station code and measure to gauge ID. The lock defers a deletion until the commit."""
    gauges = db.session.scalars(
        select(Gauge)
        .where(IS_FLOOD_SERVICE_GAUGE, Gauge.station_code.in_(station_codes))
        .order_by(Gauge.id)
        .with_for_update(read=True, key_share=True)
    )
    return {
        (gauge.station_code, measure): gauge.id
        for gauge in gauges
        for measure in Measure
        if gauge.reports_measure(measure)
    }


def _select_rows(
    page: hubeau.Page, gauge_ids: dict[tuple[str, Measure], str], statuses: dict[ReadingKey, int]
) -> list[ReadingRow]:
    """Return the page's valid readings; of two for one time, the higher `code_statut` wins.

    `statuses` carries over between pages, because a page boundary can separate the two.
    """
    now = get_current_time()
    rows = {}
    for observation in page.data:
        if not isinstance(observation, hubeau.Observation):
            continue
        unit = hubeau.UNITS_BY_QUANTITY[observation.grandeur_hydro]
        gauge_id = gauge_ids.get((observation.code_station, unit.measure))
        if gauge_id is None:
            continue
        try:
            check_not_future(observation.date_obs, now)
            value = normalise_value(observation.resultat_obs, unit)
        except InvalidRowError as error:
            logger.debug("Skipped a reading of gauge %s: %s", gauge_id, error)
            continue
        key = (gauge_id, unit.measure, observation.date_obs)
        status = observation.code_statut or 0
        if status > statuses.get(key, -1):
            statuses[key] = status
            rows[key] = ReadingRow(*key, value)
    return list(rows.values())


def _record_complete_batch(batch: Batch, pulled_at: datetime) -> None:
    # Matching on the request key omits a gauge that was edited or deleted during the pull.
    gauges = (
        select(Gauge.id, REQUEST_KEY, literal(pulled_at))
        .where(IS_FLOOD_SERVICE_GAUGE, REQUEST_KEY.in_(batch.request_keys_by_station.values()))
        .order_by(Gauge.id)
    )
    statement = insert(GaugePull).from_select(["gauge_id", "request_key", "pulled_at"], gauges)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[GaugePull.gauge_id],
            set_={"request_key": statement.excluded.request_key, "pulled_at": pulled_at},
        )
    )
    db.session.commit()
