"""Temporary databases, on the server of DATABASE_URL or else on libpq's default server."""

import os
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Engine, NullPool, create_engine, event, make_url, text

from limni.config import normalise_database_url


def get_server_url() -> URL:
    return make_url(normalise_database_url(os.environ.get("DATABASE_URL") or "postgresql://"))


def execute_on_server(statement: str) -> None:
    """Run `statement` in the maintenance database, outside any transaction."""
    engine = create_engine(
        get_server_url().set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database(prefix: str = "limni_test") -> Iterator[str]:
    """Yield the postgresql:// URL of a new, empty database, and drop that database on exit."""
    database_name = f"{prefix}_{uuid.uuid4().hex[:12]}"
    database_url = get_server_url().set(drivername="postgresql", database=database_name)
    execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield database_url.render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@contextmanager
def simulate_database_outage(database_url: str) -> Iterator[None]:
    """Close the connections to a temporary database and refuse new ones, as a restart does."""
    database_name = make_url(database_url).database
    execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    try:
        execute_on_server(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            f"WHERE datname = '{database_name}' AND backend_type = 'client backend'"
        )
        yield
    finally:
        execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


def count_queries(function: Callable[[], None]) -> int:
    query_count = 0

    def record_query(*_arguments: object) -> None:
        nonlocal query_count
        query_count += 1

    event.listen(Engine, "before_cursor_execute", record_query)
    function()
    event.remove(Engine, "before_cursor_execute", record_query)
    return query_count
