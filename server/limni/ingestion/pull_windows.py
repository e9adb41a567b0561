"""Decides from which time each FLOOD_SERVICE gauge is pulled, and records complete pulls."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from limni.extensions import db
from limni.ingestion import hubeau
from limni.ingestion.models import GaugePull
from limni.readings.models import Gauge, GaugeSource

# Readings usually arrive up to 75 minutes late, and are corrected afterwards.
OVERLAP = timedelta(hours=3)
# A station with no reading in this period is inactive, and its window stops growing.
MAX_LOOKBACK = timedelta(days=2)
# A failed batch is requested again from its start, so long windows use small batches.
BACKFILL_MIN_WINDOW = timedelta(days=3)
BACKFILL_STATION_COUNT = 10


@dataclass(frozen=True)
class Station:
    """A gauge with the columns of its `GaugePull`, which are None before its backfill."""

    gauge_id: str
    code: str
    request_key: str
    pulled_at: datetime | None
    newest_reading_at: datetime | None


@dataclass(frozen=True)
class Batch:
    """The stations of one paginated request."""

    start: datetime
    stations: Sequence[Station]


def plan_batches(now: datetime) -> Iterator[Batch]:
    """Group the stations by start time, most recent first, so that backfills delay no update."""
    earliest_start = hubeau.compute_earliest_start(now)
    stations_by_start = defaultdict(list)
    for station in _list_stations():
        start = _compute_start(station, now) or earliest_start
        stations_by_start[max(start, earliest_start)].append(station)
    for start, stations in sorted(stations_by_start.items(), reverse=True):
        is_backfill = now - start > BACKFILL_MIN_WINDOW
        batch_size = BACKFILL_STATION_COUNT if is_backfill else hubeau.MAX_STATION_COUNT
        for index in range(0, len(stations), batch_size):
            yield Batch(start, stations[index : index + batch_size])


def record_complete_batch(
    batch: Batch, newest_times: Mapping[str, datetime], pulled_at: datetime
) -> None:
    """Record the pull of each station. `newest_times` maps gauge IDs to their newest reading.

    The caller commits.
    """
    is_backfill = batch.start == hubeau.compute_earliest_start(pulled_at)
    # The lock skips the gauges deleted during the pull, and defers other deletions.
    gauge_ids = db.session.scalars(
        select(Gauge.id)
        .where(Gauge.id.in_([station.gauge_id for station in batch.stations]))
        .with_for_update(read=True, key_share=True)
    ).all()
    for station in batch.stations:
        newest_time = newest_times.get(station.gauge_id)
        was_inactive = station.newest_reading_at is None or station.newest_reading_at < batch.start
        if newest_time and was_inactive and not is_backfill:
            # The station's backlog may start before the window, so the next pull backfills it.
            db.session.execute(delete(GaugePull).filter_by(gauge_id=station.gauge_id))
        elif station.gauge_id in gauge_ids:
            _upsert_gauge_pull(
                station.gauge_id,
                request_key=station.request_key,
                pulled_at=pulled_at,
                newest_reading_at=newest_time or station.newest_reading_at,
            )


def _list_stations() -> list[Station]:
    request_key = func.concat_ws("/", Gauge.station_code, Gauge.measures)
    query = (
        select(Gauge.id, Gauge.station_code, request_key)
        .add_columns(GaugePull.pulled_at, GaugePull.newest_reading_at)
        .outerjoin(
            GaugePull, (GaugePull.gauge_id == Gauge.id) & (GaugePull.request_key == request_key)
        )
        .where(Gauge.source == GaugeSource.FLOOD_SERVICE)
        .order_by(Gauge.station_code)
    )
    return [Station(*row) for row in db.session.execute(query)]


def _compute_start(station: Station, now: datetime) -> datetime | None:
    """Return the start of the station's window, or None for a backfill."""
    if station.pulled_at is None:
        return None
    pulled_at = min(station.pulled_at, now)
    if station.newest_reading_at and pulled_at - station.newest_reading_at <= MAX_LOOKBACK:
        # A late station resumes from its newest reading. Whole hours let several share a request.
        newest_hour = station.newest_reading_at.replace(minute=0, second=0, microsecond=0)
        return min(pulled_at - OVERLAP, newest_hour)
    # One backfill a day finds the readings that arrive more than MAX_LOOKBACK late.
    return pulled_at - MAX_LOOKBACK if pulled_at.date() == now.date() else None


def _upsert_gauge_pull(gauge_id: str, **values: object) -> None:
    db.session.execute(
        insert(GaugePull)
        .values(gauge_id=gauge_id, **values)
        .on_conflict_do_update(index_elements=[GaugePull.gauge_id], set_=values)
    )
