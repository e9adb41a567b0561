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
from typing import NamedTuple

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from limni.clock import get_current_time
from limni.extensions import db
from limni.sites.models import Site
from limni.upstream import UpstreamError
from limni.weather.models import WeatherRefresh, WeatherSnapshot
from limni.weather.open_meteo import TIMEOUT_SECONDS, fetch_snapshot

logger = logging.getLogger(__name__)

MAX_SNAPSHOT_AGE = timedelta(minutes=15)
RETRY_INTERVAL = timedelta(minutes=1)
# A refresh that is unfinished after this duration belongs to a process that was killed.
MAX_REFRESH_DURATION = timedelta(seconds=TIMEOUT_SECONDS + 3)
POLL_INTERVAL_SECONDS = 0.1

_locks_by_site_id: dict[uuid.UUID, threading.Lock] = {}


class SiteNotFoundError(LookupError):
    pass


class CacheEntry(NamedTuple):
    lat: float
    lon: float
    snapshot: WeatherSnapshot | None
    refresh: WeatherRefresh | None

    def is_refresh_pending(self) -> bool:
        """Return whether a refresh is due or still running."""
        now = get_current_time()
        if self.snapshot is not None and now - self.snapshot.fetched_at < MAX_SNAPSHOT_AGE:
            return False
        if self.refresh is None:
            return True
        elapsed = now - self.refresh.started_at
        is_running = self.refresh.finished_at is None and elapsed < MAX_REFRESH_DURATION
        return is_running or elapsed >= RETRY_INTERVAL


def load_snapshot(base_url: str, site_id: uuid.UUID) -> WeatherSnapshot | None:
    """Return a fresh snapshot or, while the upstream fails, the last one, if there is any."""
    entry = _load_entry(site_id)
    if not entry.is_refresh_pending():
        return entry.snapshot
    with _locks_by_site_id.setdefault(site_id, threading.Lock()):
        while (entry := _load_entry(site_id)).is_refresh_pending():
            if _claim_refresh(site_id):
                _refresh_snapshot(base_url, site_id, entry.lat, entry.lon)
            else:
                time.sleep(POLL_INTERVAL_SECONDS)
    return entry.snapshot


def _load_entry(site_id: uuid.UUID) -> CacheEntry:
    row = db.session.execute(
        select(Site.lat, Site.lon, WeatherSnapshot, WeatherRefresh)
        .select_from(Site)
        .outerjoin(WeatherSnapshot)
        .outerjoin(WeatherRefresh)
        .where(Site.id == site_id)
    ).one_or_none()
    db.session.close()
    if row is None:
        raise SiteNotFoundError(site_id)
    return CacheEntry(*row)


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
