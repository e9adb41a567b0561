import uuid

from flask import Blueprint, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import func, select

from limni.admin.alerts.forms import AlertForm
from limni.admin.alerts.queries import (
    AlertStatus,
    build_status_condition,
    get_alert_status,
    select_alerts,
)
from limni.admin.editing import (
    Deletion,
    VersionedForm,
    commit_and_redirect,
    delete_after_confirmation,
    load_changeable_row,
    record_change,
    refuse_stale_action,
    render_form,
)
from limni.admin.formatting import format_count, format_time
from limni.admin.listing import ListFilter, load_list_page
from limni.admin.permissions import get_current_editor
from limni.alerts.models import Alert, alert_sites
from limni.clock import get_current_time
from limni.extensions import db
from limni.sites.models import Site

FILTER_LABELS = {
    AlertStatus.IN_FORCE: "In force",
    AlertStatus.UPCOMING: "Coming up",
    AlertStatus.ENDED: "Ended",
}

blueprint = Blueprint("alerts", __name__, url_prefix="/alerts")


@blueprint.get("")
def list_alerts() -> ResponseReturnValue:
    site_names = (
        select(func.string_agg(Site.name, " "))
        .join_from(Site, alert_sites)
        .where(alert_sites.c.alert_id == Alert.id)
        .scalar_subquery()
    )
    filters = {
        status.value: ListFilter(label, build_status_condition(status))
        for status, label in FILTER_LABELS.items()
    }
    search_columns = (Alert.title, Alert.body, Alert.type, site_names)
    page = load_list_page(select_alerts(), search_columns, filters)
    return render_template("admin/alerts/list.html", page=page, filters=filters)


@blueprint.route("/new", methods=["GET", "POST"])
def create_alert() -> ResponseReturnValue:
    alert = Alert(organisation_id=get_current_editor().organisation_id)
    return _handle_alert_form(AlertForm(site_ids=request.args.getlist("site_id")), alert)


@blueprint.route("/<uuid:alert_id>/edit", methods=["GET", "POST"])
def edit_alert(alert_id: uuid.UUID) -> ResponseReturnValue:
    alert = load_changeable_row(Alert, alert_id)
    return _handle_alert_form(AlertForm(obj=alert), alert)


@blueprint.post("/<uuid:alert_id>/end")
def end_alert(alert_id: uuid.UUID) -> ResponseReturnValue:
    alert = load_changeable_row(Alert, alert_id)
    is_unchanged = VersionedForm(obj=alert).validate()
    if not is_unchanged or get_alert_status(alert) is not AlertStatus.IN_FORCE:
        return refuse_stale_action(url_for(".edit_alert", alert_id=alert.id))
    alert.ends_at = get_current_time()
    record_change(alert)
    return commit_and_redirect(_describe_status(alert), url_for(".list_alerts"))


@blueprint.route("/<uuid:alert_id>/delete", methods=["GET", "POST"])
def delete_alert(alert_id: uuid.UUID) -> ResponseReturnValue:
    alert = load_changeable_row(Alert, alert_id)
    consequences = ["Its text and its period are deleted. Its sites stay."]
    if get_alert_status(alert) is AlertStatus.IN_FORCE:
        site_count = format_count(len(alert.sites), "site")
        consequences.append(f"It is in force on {site_count}, and stops applying at once.")
    deletion = Deletion(
        subject=f"the alert “{alert.title}”",
        consequences=consequences,
        cancel_url=url_for(".edit_alert", alert_id=alert.id),
    )
    return delete_after_confirmation(alert, deletion, url_for(".list_alerts"))


def _handle_alert_form(form: AlertForm, alert: Alert) -> ResponseReturnValue:
    if not form.validate_on_submit():
        return render_form("admin/alerts/form.html", form, alert=alert)
    form.apply_changes(alert)
    record_change(alert)
    db.session.add(alert)
    return commit_and_redirect(_describe_status(alert), url_for(".list_alerts"))


def _describe_status(alert: Alert) -> str:
    end = format_time(alert.ends_at) if alert.ends_at else "further notice"
    predicate = {
        AlertStatus.IN_FORCE: f"is in force until {end}",
        AlertStatus.UPCOMING: f"is not in force yet: it starts on {format_time(alert.starts_at)}",
        AlertStatus.ENDED: "has ended",
    }[get_alert_status(alert)]
    return f"“{alert.title}” {predicate}."
