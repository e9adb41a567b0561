import uuid

from flask import Blueprint, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from limni.admin.alerts.queries import AlertStatus, build_status_condition, get_alert_status
from limni.admin.editing import (
    Deletion,
    commit_and_redirect,
    delete_after_confirmation,
    load_changeable_row,
    record_change,
    render_form,
)
from limni.admin.formatting import format_count
from limni.admin.gauges.queries import find_current_readings
from limni.admin.labels import get_label
from limni.admin.listing import ListFilter, load_list_page
from limni.admin.permissions import build_owned_condition, can_change, get_current_editor
from limni.admin.sites.forms import SiteForm
from limni.admin.sites.queries import (
    build_missing_threshold_condition,
    get_gauges_by_measure,
    list_site_alerts,
    select_sites,
)
from limni.admin.thresholds.segments import build_segments
from limni.extensions import db
from limni.sites.models import Site, SiteKind, Threshold

blueprint = Blueprint("sites", __name__, url_prefix="/sites")


@blueprint.get("")
def list_sites() -> ResponseReturnValue:
    filters = {
        "ours": ListFilter("Ours", build_owned_condition(Site)),
        "no-threshold": ListFilter("Without thresholds", build_missing_threshold_condition()),
    }
    search_columns = (Site.name, Site.level_gauge_id, Site.flow_gauge_id)
    page = load_list_page(select_sites(), search_columns, filters)
    return render_template("admin/sites/list.html", page=page, filters=filters)


@blueprint.get("/<uuid:site_id>")
def show_site(site_id: uuid.UUID) -> ResponseReturnValue:
    threshold_loader = selectinload(Site.thresholds).options(
        joinedload(Threshold.bands), joinedload(Threshold.updated_by)
    )
    site = db.one_or_404(select(Site).filter_by(id=site_id).options(threshold_loader))
    gauges = get_gauges_by_measure(site)
    return render_template(
        "admin/sites/detail.html",
        site=site,
        gauges=gauges,
        readings=find_current_readings(gauges),
        segments={row.activity: build_segments(row.bands) for row in site.thresholds},
        alerts=list_site_alerts(site, ~build_status_condition(AlertStatus.ENDED)),
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_site() -> ResponseReturnValue:
    organisation_id = get_current_editor().organisation_id
    return _handle_site_form(Site(organisation_id=organisation_id, kind=SiteKind.RIVER))


@blueprint.route("/<uuid:site_id>/edit", methods=["GET", "POST"])
def edit_site(site_id: uuid.UUID) -> ResponseReturnValue:
    return _handle_site_form(load_changeable_row(Site, site_id))


@blueprint.route("/<uuid:site_id>/delete", methods=["GET", "POST"])
def delete_site(site_id: uuid.UUID) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    alerts = list_site_alerts(site)
    orphaned_alerts = [alert for alert in alerts if alert.sites == [site] and can_change(alert)]
    consequences = _list_deletion_consequences(site)
    consequences += [f"Its alert “{alert.title}” is deleted." for alert in orphaned_alerts]
    if remaining_count := len(alerts) - len(orphaned_alerts):
        consequences.append(f"It is removed from {format_count(remaining_count, 'other alert')}.")
    deletion = Deletion(
        subject=f"the site “{site.name}”",
        consequences=consequences,
        # Deleting and recreating a site must not lift another organisation's closure.
        blockers=[
            f"The alert “{alert.title}” of {alert.organisation.name} names it and has not ended."
            for alert in alerts
            if not can_change(alert) and get_alert_status(alert) is not AlertStatus.ENDED
        ],
        cancel_url=url_for(".show_site", site_id=site.id),
    )
    return delete_after_confirmation(site, deletion, url_for(".list_sites"), orphaned_alerts)


def _handle_site_form(site: Site) -> ResponseReturnValue:
    form = SiteForm(site)
    if not form.validate_on_submit():
        return render_form("admin/sites/form.html", form, site=site)
    form.apply_changes()
    record_change(site)
    db.session.add(site)
    db.session.flush()
    return commit_and_redirect("Saved the site.", url_for(".show_site", site_id=site.id))


def _list_deletion_consequences(site: Site) -> list[str]:
    consequences = ["It leaves the map and every user’s favourites."]
    consequences += [f"Its {get_label(row.activity)} bands are deleted." for row in site.thresholds]
    if site.photos:
        consequences.append(f"Its gallery of {format_count(len(site.photos), 'photo')} is deleted.")
    if site.access_plan_key:
        consequences.append("Its access plan is deleted.")
    if site.webcam:
        consequences.append("Its webcam is deleted.")
    return consequences
