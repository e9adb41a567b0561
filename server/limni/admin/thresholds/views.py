"""The band editor."""

import uuid
from http import HTTPStatus

from flask import Blueprint, abort, render_template, url_for
from flask.typing import ResponseReturnValue

from limni.admin.editing import (
    Deletion,
    commit_and_redirect,
    delete_after_confirmation,
    load_changeable_row,
    record_change,
    render_form,
)
from limni.admin.gauges.queries import find_current_readings
from limni.admin.labels import get_label
from limni.admin.thresholds.forms import BandForm, ThresholdForm
from limni.admin.thresholds.segments import build_segments
from limni.extensions import db
from limni.sites.models import ACTIVITIES_BY_KIND, ActivityCode, Site, Threshold

blueprint = Blueprint(
    "thresholds",
    __name__,
    url_prefix=f"/sites/<uuid:site_id>/thresholds/<any({', '.join(ActivityCode)}):activity>",
)


@blueprint.route("", methods=["GET", "POST"])
def edit_threshold(site_id: uuid.UUID, activity: str) -> ResponseReturnValue:
    site, threshold = _load_threshold(site_id, activity)
    form = ThresholdForm(site, threshold)
    if not form.validate_on_submit():
        bands = threshold.bands if threshold and not form.is_submitted() else form.valid_bands
        return render_form(
            "admin/thresholds/form.html",
            form,
            site=site,
            activity=activity,
            threshold=threshold,
            blank_row=BandForm(prefix="bands-INDEX"),
            segments=build_segments(bands),
            readings=find_current_readings(form.gauges),
        )
    threshold = threshold or Threshold(site_id=site.id, activity=ActivityCode(activity))
    threshold.bands = form.valid_bands
    threshold.measure = form.measure.data
    record_change(threshold)
    db.session.add(threshold)
    return commit_and_redirect(
        f"Saved the {get_label(activity)} bands.", url_for("admin.sites.show_site", site_id=site.id)
    )


@blueprint.post("/preview")
def preview_threshold(site_id: uuid.UUID, activity: str) -> ResponseReturnValue:
    """Render the chart of the bands being typed, storing nothing."""
    form = ThresholdForm(*_load_threshold(site_id, activity))
    form.validate()
    return render_template(
        "admin/thresholds/preview.html",
        form=form,
        segments=build_segments(form.valid_bands),
        readings=find_current_readings(form.gauges),
    )


@blueprint.route("/delete", methods=["GET", "POST"])
def delete_threshold(site_id: uuid.UUID, activity: str) -> ResponseReturnValue:
    site, threshold = _load_threshold(site_id, activity)
    if threshold is None:
        abort(HTTPStatus.NOT_FOUND)
    site_url = url_for("admin.sites.show_site", site_id=site.id)
    deletion = Deletion(
        subject=f"the {get_label(activity)} bands of “{site.name}”",
        consequences=["The app shows this activity in grey, with no verdict, until it has bands."],
        cancel_url=site_url,
    )
    return delete_after_confirmation(threshold, deletion, site_url)


def _load_threshold(site_id: uuid.UUID, activity: str) -> tuple[Site, Threshold | None]:
    """Return the site and its threshold for `activity`, which the site must offer."""
    site = load_changeable_row(Site, site_id)
    if activity not in ACTIVITIES_BY_KIND[site.kind]:
        abort(HTTPStatus.UNPROCESSABLE_ENTITY, f"{get_label(activity)} does not fit a {site.kind}.")
    if activity not in site.activities:
        abort(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            f"This site does not offer {get_label(activity)}. Add the activity to the site first.",
        )
    return site, next((row for row in site.thresholds if row.activity == activity), None)
