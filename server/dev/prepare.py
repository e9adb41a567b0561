"""Create, migrate and seed the database of DATABASE_URL, and declare the task queue."""

import argparse

import flask_migrate
from celery import Celery
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.seed.database import seed_database
from dev.seed.organisations import EDITOR_PASSWORD, SAMPLE_ORGANISATIONS
from limni import create_app
from limni.config import load_settings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.prepare", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="insert no sample content")
    arguments = parser.parse_args()
    settings = load_settings()

    try:
        _create_database(settings.database_url, drop_existing=arguments.reset)
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a running server and a role that can "
            f"create databases ({reason})."
        ) from None

    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
        if not arguments.no_seed:
            seed_database()
            _print_logins(settings.public_url)
    _declare_task_queue(app.extensions["celery"])


def _create_database(database_url: str, *, drop_existing: bool) -> None:
    url = make_url(database_url)
    if not url.database:
        raise SystemExit("Add a database name to DATABASE_URL, as in postgresql:///limni_dev.")
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    quoted_name = engine.dialect.identifier_preparer.quote(url.database)
    with engine.connect() as connection:
        if drop_existing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        if url.database not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


def _declare_task_queue(celery: Celery) -> None:
    # With the database as broker, the worker and beat would otherwise race to create its tables.
    with celery.connection_for_write() as connection:
        celery.amqp.queues[celery.conf.task_default_queue].bind(connection).declare()


def _print_logins(public_url: str) -> None:
    print(f"Back office: {public_url}/admin, password {EDITOR_PASSWORD}")
    for organisation in SAMPLE_ORGANISATIONS:
        print(f"  {organisation.editor_email:<22}{organisation.name} ({organisation.kind.lower()})")


if __name__ == "__main__":
    main()
