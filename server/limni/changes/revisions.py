"""Reads the revision of each resource, once per request or less."""

import time
from threading import Lock

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from limni.changes.models import Resource

REVISIONS_QUERY = (
    "SELECT resource, string_agg(id::text, ',' ORDER BY id) FROM revisions GROUP BY resource"
)


class RevisionReader:
    """Lets concurrent requests share one query, provided that it started after they arrived."""

    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self._lock = Lock()
        self._revisions: dict[str, str] = {}
        self._queried_at = float("-inf")

    def read_revision(self, resource: Resource) -> str | None:
        """Return a value that reflects every change to `resource` committed before this call."""
        requested_at = time.monotonic()
        # Yields to the other requests that are ready, so that they arrive before the query starts.
        time.sleep(0)
        with self._lock:
            if self._queried_at <= requested_at:
                started_at = time.monotonic()
                self._revisions = self._query_with_reconnect()
                self._queried_at = started_at
            return self._revisions.get(resource)

    def _query_with_reconnect(self) -> dict[str, str]:
        # Retrying replaces `pool_pre_ping`, which would double the round trips of every request.
        try:
            return self._query_revisions()
        except OperationalError as error:
            if not error.connection_invalidated:
                raise
            return self._query_revisions()

    def _query_revisions(self) -> dict[str, str]:
        with self.engine.connect() as connection:
            return dict(connection.exec_driver_sql(REVISIONS_QUERY).all())
