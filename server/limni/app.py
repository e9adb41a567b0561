"""Assembles the application from the feature packages."""

import logging
from pathlib import Path

from flask import Flask
from flask.logging import default_handler
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from limni.accounts.auth_routes import blueprint as auth_blueprint
from limni.accounts.profile_routes import blueprint as profile_blueprint
from limni.admin.registration import register_admin
from limni.alerts.routes import blueprint as alerts_blueprint
from limni.api import create_api
from limni.changes.live_updates import register_live_updates
from limni.changes.response_cache import register_response_cache
from limni.config import Settings
from limni.errors import register_error_handlers
from limni.extensions import db, jwt, limiter, mail
from limni.health import blueprint as health_blueprint
from limni.ingestion.commands import readings_cli
from limni.media.routes import blueprint as media_blueprint
from limni.organisations.routes import blueprint as organisations_blueprint
from limni.pages.routes import blueprint as pages_blueprint
from limni.readings.commands import gauges_cli
from limni.readings.routes import blueprint as readings_blueprint
from limni.routing.routes import blueprint as routing_blueprint
from limni.sites.routes import blueprint as sites_blueprint
from limni.task_queue import create_celery
from limni.weather.routes import blueprint as weather_blueprint
from limni.webcams.routes import blueprint as webcams_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Views that accept uploads raise `request.max_content_length` for their own request.
MAX_REQUEST_BYTES = 1024 * 1024
API_BLUEPRINTS = (
    weather_blueprint,
    webcams_blueprint,
    routing_blueprint,
    health_blueprint,
    sites_blueprint,
    readings_blueprint,
    alerts_blueprint,
    organisations_blueprint,
    auth_blueprint,
    profile_blueprint,
)


def build_app(settings: Settings) -> Flask:
    app = Flask("limni", static_folder=None)
    _configure_logging(app)
    _apply_settings(app, settings)
    _register_extensions(app, settings)
    _register_routes(app)
    register_admin(app)
    _register_commands(app)
    register_error_handlers(app)
    return app


def _configure_logging(app: Flask) -> None:
    app.logger.setLevel(logging.INFO)
    # Flask-Limiter warns when its storage is unreachable, on a logger with no output.
    logging.getLogger("flask-limiter").addHandler(default_handler)
    # httpx logs each URL at INFO, and a routing URL holds a user's position.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def _apply_settings(app: Flask, settings: Settings) -> None:
    app.extensions["settings"] = settings
    # Flask and its extensions read SECRET_KEY, MAIL_* and RATELIMIT_STORAGE_URI from the config.
    app.config.update({name.upper(): value for name, value in settings})
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        COMPRESS_ALGORITHM="gzip",
        RATELIMIT_STORAGE_URI=settings.select_ratelimit_storage(),
        # In seconds. A stalled Redis delays one request, then the limiter counts in memory.
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 1, "socket_timeout": 1},
    )
    if proxy_count := settings.trusted_proxy_count:
        # Flask documents `app.wsgi_app = ...`, which mypy refuses as an assignment to a method.
        vars(app)["wsgi_app"] = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=1)


def _register_extensions(app: Flask, settings: Settings) -> None:
    register_response_cache(app, settings.database_url)
    db.init_app(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    create_celery(app, settings.celery_broker_url)
    register_live_updates(app, settings)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["ETag", "Date", "Retry-After"])


def _register_routes(app: Flask) -> None:
    api = create_api(app)
    for blueprint in API_BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(media_blueprint)
    app.register_blueprint(pages_blueprint)


def _register_commands(app: Flask) -> None:
    app.cli.add_command(gauges_cli)
    app.cli.add_command(readings_cli)
