"""Assembles the back office and registers it on the application."""

from flask import Blueprint, Flask
from flask_bootstrap import Bootstrap5

from limni.admin import errors, security, sessions
from limni.admin.alerts.views import blueprint as alerts_blueprint
from limni.admin.auth.views import blueprint as auth_blueprint
from limni.admin.editors.commands import editors_cli
from limni.admin.editors.views import blueprint as editors_blueprint
from limni.admin.gauges.views import blueprint as gauges_blueprint
from limni.admin.home.views import blueprint as home_blueprint
from limni.admin.organisations.views import blueprint as organisations_blueprint
from limni.admin.photos.views import blueprint as photos_blueprint
from limni.admin.sites.views import blueprint as sites_blueprint
from limni.admin.templating import register_template_functions
from limni.admin.thresholds.views import blueprint as thresholds_blueprint
from limni.admin.uploads.views import blueprint as uploads_blueprint
from limni.admin.webcams.views import blueprint as webcams_blueprint

SECTION_BLUEPRINTS = (
    alerts_blueprint,
    auth_blueprint,
    editors_blueprint,
    gauges_blueprint,
    home_blueprint,
    organisations_blueprint,
    photos_blueprint,
    sites_blueprint,
    thresholds_blueprint,
    uploads_blueprint,
    webcams_blueprint,
)


def register_admin(app: Flask) -> None:
    app.config["BOOTSTRAP_SERVE_LOCAL"] = True
    # Bootstrap-Flask serves its files under "/bootstrap" followed by this path.
    app.static_url_path = "/static"
    Bootstrap5(app)
    sessions.configure_sessions(app)
    register_template_functions(app)
    app.register_blueprint(_create_admin_blueprint())
    app.cli.add_command(editors_cli)


def _create_admin_blueprint() -> Blueprint:
    """Return the parent blueprint, whose hooks and error handlers apply to every section."""
    blueprint = Blueprint(
        "admin", __name__, url_prefix="/admin", static_folder="static", template_folder="templates"
    )
    # In this order, so that only a signed-in editor can have a large request body read.
    blueprint.before_request(sessions.require_sign_in)
    blueprint.before_request(security.apply_upload_limit)
    blueprint.before_request(sessions.csrf.protect)
    blueprint.after_request(security.add_security_headers)
    errors.register_error_pages(blueprint)
    for section_blueprint in SECTION_BLUEPRINTS:
        blueprint.register_blueprint(section_blueprint)
    return blueprint
