"""Pulls the readings of the FLOOD_SERVICE gauges."""

import logging
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from limni.clock import get_current_time
from limni.extensions import db
from limni.ingestion import hubeau
from limni.ingestion.errors import InvalidRowError
from limni.ingestion.file_import import ImportReport
from limni.ingestion.normalisation import check_not_future, normalise_value
from limni.ingestion.pull_windows import Batch, plan_batches, record_complete_batch
from limni.ingestion.source_status import record_pull
from limni.ingestion.upsert import ReadingRow, upsert_readings
from limni.readings.models import Gauge, GaugeSource, Measure

ReadingKey = tuple[str, Measure, datetime]

logger = logging.getLogger(__name__)


def pull_flood_service(base_url: str, deadline: datetime | None = None) -> ImportReport:
    """Pull every gauge, committing page by page, and record the source's status.

    No batch starts after `deadline`; the next pull resumes with the remaining gauges.
    """
    return record_pull(None, lambda: _pull_batches(base_url, deadline))


def _pull_batches(base_url: str, deadline: datetime | None) -> ImportReport:
    started_at = get_current_time()
    batches = list(plan_batches(started_at))
    # Ends the transaction, so that no connection is held during a request.
    db.session.commit()
    report = ImportReport()
    for batch in batches:
        if deadline and get_current_time() >= deadline:
            logger.info("The deadline passed; the remaining gauges are left for the next pull")
            break
        newest_times = _pull_batch(base_url, batch, report)
        record_complete_batch(batch, newest_times, started_at)
        db.session.commit()
    return report


def _pull_batch(base_url: str, batch: Batch, report: ImportReport) -> dict[str, datetime]:
    """Store each page, add it to `report`, and return the newest reading's time by gauge ID."""
    statuses: dict[ReadingKey, int] = {}
    newest_times: dict[str, datetime] = {}
    station_codes = [station.code for station in batch.stations]
    for page in hubeau.fetch_pages(base_url, station_codes, batch.start):
        rows = _select_rows(page, _lock_gauges(station_codes), statuses)
        report.add_batch(upsert_readings(rows), [row.observed_at for row in rows])
        report.skipped_count += len(page.data) - len(rows)
        db.session.commit()
        for gauge_id, _, observed_at, _ in rows:
            newest_times[gauge_id] = max(observed_at, newest_times.get(gauge_id, observed_at))
    return newest_times


def _lock_gauges(station_codes: Sequence[str]) -> dict[tuple[str, Measure], str]:
    """Map station code and measure to gauge ID. The lock defers a deletion until the commit."""
    gauges = db.session.scalars(
        select(Gauge)
        .where(Gauge.source == GaugeSource.FLOOD_SERVICE, Gauge.station_code.in_(station_codes))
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
