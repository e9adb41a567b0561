"""Temporary databases, on the server of DATABASE_URL or else on libpq's default server."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

from limni.config import normalise_database_url


@contextmanager
def create_temporary_database(prefix: str = "limni_test") -> Iterator[str]:
    """Yield the postgresql:// URL of a new, empty database, and drop that database on exit."""
    server_url = make_url(normalise_database_url(os.environ.get("DATABASE_URL") or "postgresql://"))
    database_name = f"{prefix}_{uuid.uuid4().hex[:12]}"
    database_url = server_url.set(drivername="postgresql", database=database_name)
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(
            text(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        )
    try:
        yield database_url.render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
