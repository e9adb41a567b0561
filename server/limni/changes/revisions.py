"""Reads the revision of each resource, once per request or less."""

import time
from threading import Lock

import psycopg

from limni.changes.connections import open_connection
from limni.changes.models import Resource

REVISIONS_QUERY = (
    "SELECT resource, string_agg(id::text, ',' ORDER BY id) FROM revisions GROUP BY resource"
)


class RevisionReader:
    """Lets concurrent requests share one query, provided that it started after they arrived."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        # With a connection of its own, a cache hit never waits for the pool.
        self._connection: psycopg.Connection | None = None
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
                self._revisions = self._query_revisions()
                self._queried_at = started_at
            return self._revisions.get(resource)

    def close(self) -> None:
        if self._connection:
            self._connection.close()
            self._connection = None

    def _query_revisions(self) -> dict[str, str]:
        if self._connection:
            try:
                return dict(self._connection.execute(REVISIONS_QUERY).fetchall())
            except psycopg.OperationalError:
                # The database may have restarted since the previous query.
                self.close()
        self._connection = open_connection(self._database_url)
        return dict(self._connection.execute(REVISIONS_QUERY).fetchall())
