import flask_migrate
import pytest
from flask.testing import FlaskClient, FlaskCliRunner

from limni import create_app
from limni.extensions import db, limiter
from tests.databases import create_temporary_database
from tests.settings import build_settings


class IsolatedClient(FlaskClient):
    """Gives each request its own `g` and database session, as a real server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


class IsolatedCliRunner(FlaskCliRunner):
    """Gives each command its own database session, so that a missing commit fails the test."""

    def invoke(self, *args, **kwargs):
        with self.app.app_context():
            result = super().invoke(*args, **kwargs)
        db.session.expire_all()
        return result


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_app(database_url):
    app = create_app(build_settings(database_url=database_url))
    app.testing = True
    app.test_client_class = IsolatedClient
    app.test_cli_runner_class = IsolatedCliRunner
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()
    app.extensions["response_cache"].revision_reader.close()


@pytest.fixture
def app(migrated_app, database_url, tmp_path):
    """The application, with its context pushed, default settings and empty tables."""
    migrated_app.extensions["settings"] = build_settings(
        database_url=database_url, media_directory=tmp_path / "media"
    )
    migrated_app.extensions["response_cache"].entries.clear()
    migrated_app.extensions["celery"].set_current()
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            if table.name != "revisions":
                db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def settings(app):
    """The application's settings. An assignment lasts until the end of the test."""
    return app.extensions["settings"]


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli_runner(app):
    return app.test_cli_runner()


@pytest.fixture
def gevent_worker(monkeypatch):
    """Makes `run_cpu_bound` start subprocesses, as it does under gunicorn."""
    monkeypatch.setattr("gevent.monkey.is_module_patched", lambda name: name == "subprocess")
