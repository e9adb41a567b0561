"""The snapshot cache, which turns any number of concurrent requests into one upstream call.

A lock admits one request per site in each process, and a `WeatherRefresh` row admits one of
those across processes. Every query here ends its transaction, so a request holds no database
connection while it waits for the lock or for the upstream.
"""

import logging
import threading
import time
import uuid
from datetime import timedelta

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert

from limni.database import get_current_time
from limni.extensions import db
from limni.upstream import UpstreamError
from limni.weather.models import WeatherRefresh, WeatherSnapshot
from limni.weather.open_meteo import TIMEOUT_SECONDS, fetch_snapshot

logger = logging.getLogger(__name__)

MAX_SNAPSHOT_AGE = timedelta(minutes=15)
RETRY_INTERVAL = timedelta(minutes=1)
# A refresh that is unfinished after this duration belongs to a process that was killed.
MAX_REFRESH_DURATION = timedelta(seconds=TIMEOUT_SECONDS + 3)
POLL_INTERVAL_SECONDS = 0.05

_locks_by_site_id: dict[uuid.UUID, threading.Lock] = {}


def get_snapshot(
    base_url: str, site_id: uuid.UUID, lat: float, lon: float
) -> WeatherSnapshot | None:
    """Return a fresh snapshot or, while the upstream fails, the last one, if there is any."""
    snapshot = _load_snapshot(site_id)
    if _is_fresh(snapshot):
        return snapshot
    with _locks_by_site_id.setdefault(site_id, threading.Lock()):
        snapshot = _load_snapshot(site_id)
        if _is_fresh(snapshot):
            return snapshot
        if _claim_refresh(site_id):
            _refresh_snapshot(base_url, site_id, lat, lon)
        while _is_refresh_running(site_id):
            time.sleep(POLL_INTERVAL_SECONDS)
    return _load_snapshot(site_id)


def _load_snapshot(site_id: uuid.UUID) -> WeatherSnapshot | None:
    snapshot = db.session.get(WeatherSnapshot, site_id)
    db.session.close()
    return snapshot


def _is_fresh(snapshot: WeatherSnapshot | None) -> bool:
    return snapshot is not None and get_current_time() - snapshot.fetched_at < MAX_SNAPSHOT_AGE


def _claim_refresh(site_id: uuid.UUID) -> bool:
    """Record the start of a refresh and return True, unless one started in RETRY_INTERVAL."""
    now = get_current_time()
    claimed_site_id = db.session.scalar(
        insert(WeatherRefresh)
        .values(site_id=site_id, started_at=now)
        .on_conflict_do_update(
            index_elements=[WeatherRefresh.site_id],
            set_={"started_at": now, "finished_at": None},
            where=WeatherRefresh.started_at <= now - RETRY_INTERVAL,
        )
        .returning(WeatherRefresh.site_id)
    )
    db.session.commit()
    return claimed_site_id is not None


def _refresh_snapshot(base_url: str, site_id: uuid.UUID, lat: float, lon: float) -> None:
    try:
        snapshot = fetch_snapshot(base_url, lat, lon)
    except UpstreamError as error:
        logger.warning("Weather refresh of site %s failed: %s", site_id, error)
    else:
        snapshot.site_id = site_id
        snapshot.fetched_at = get_current_time()
        db.session.merge(snapshot)
    db.session.execute(
        update(WeatherRefresh).filter_by(site_id=site_id).values(finished_at=get_current_time())
    )
    db.session.commit()


def _is_refresh_running(site_id: uuid.UUID) -> bool:
    running_refresh_exists = exists().where(
        WeatherRefresh.site_id == site_id,
        WeatherRefresh.finished_at.is_(None),
        WeatherRefresh.started_at > get_current_time() - MAX_REFRESH_DURATION,
    )
    is_running = db.session.scalars(select(running_refresh_exists)).one()
    db.session.close()
    return is_running
