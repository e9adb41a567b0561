import uuid

from flask import Blueprint, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from limni.admin.editing import (
    Deletion,
    commit_and_redirect,
    delete_after_confirmation,
    load_row,
    render_form,
)
from limni.admin.listing import ListFilter, load_list_page
from limni.admin.permissions import build_changeable_condition, require_change_permission
from limni.admin.webcams.forms import WebcamForm
from limni.extensions import db
from limni.sites.models import Site
from limni.webcams.capture import capture_webcam
from limni.webcams.models import Webcam

blueprint = Blueprint("webcams", __name__, url_prefix="/webcams")


@blueprint.get("")
def list_webcams() -> ResponseReturnValue:
    # A source URL can hold a camera's password, so a partner sees only its own.
    query = (
        select(Webcam)
        .join(Webcam.site)
        .where(build_changeable_condition(Site))
        .options(contains_eager(Webcam.site))
        .order_by(Site.name, Webcam.id)
    )
    filters = {"failing": ListFilter("Failing", Webcam.last_error.is_not(None))}
    page = load_list_page(query, [Site.name, Webcam.source_url], filters)
    return render_template("admin/webcams/list.html", page=page, filters=filters)


@blueprint.route("/new", methods=["GET", "POST"])
def create_webcam() -> ResponseReturnValue:
    return _handle_webcam_form(Webcam(site_id=request.args.get("site_id", type=uuid.UUID)))


@blueprint.route("/<uuid:webcam_id>/edit", methods=["GET", "POST"])
def edit_webcam(webcam_id: uuid.UUID) -> ResponseReturnValue:
    return _handle_webcam_form(_load_changeable_webcam(webcam_id))


@blueprint.route("/<uuid:webcam_id>/delete", methods=["GET", "POST"])
def delete_webcam(webcam_id: uuid.UUID) -> ResponseReturnValue:
    webcam = _load_changeable_webcam(webcam_id)
    deletion = Deletion(
        subject=f"the webcam of “{webcam.site.name}”",
        consequences=["Its last image is deleted, and the site loses its Webcam tab in the app."],
        cancel_url=url_for(".edit_webcam", webcam_id=webcam.id),
    )
    return delete_after_confirmation(webcam, deletion, url_for(".list_webcams"))


def _load_changeable_webcam(webcam_id: uuid.UUID) -> Webcam:
    webcam = load_row(Webcam, webcam_id)
    require_change_permission(webcam.site)
    return webcam


def _handle_webcam_form(webcam: Webcam) -> ResponseReturnValue:
    form = WebcamForm(webcam)
    if not form.validate_on_submit():
        return render_form("admin/webcams/form.html", form, webcam=webcam)
    form.apply_changes()
    db.session.add(webcam)
    db.session.flush()
    # Read before the commit, so that the capture waits for the camera outside any transaction.
    webcam_id, source_url = webcam.id, webcam.source_url
    db.session.commit()
    # The next page shows the image, or the reason that the address does not give one.
    capture_webcam(webcam_id, source_url)
    return commit_and_redirect("Saved the webcam.", url_for(".edit_webcam", webcam_id=webcam_id))
