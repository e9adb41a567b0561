"""A site's photo gallery and access plan."""

import uuid
from http import HTTPStatus

from flask import Blueprint, abort, flash, url_for
from flask.typing import ResponseReturnValue

from limni.admin.editing import (
    Deletion,
    VersionedForm,
    commit_and_redirect,
    delete_after_confirmation,
    load_changeable_row,
    record_change,
    render_deletion,
    render_form,
)
from limni.admin.fields import add_field_error
from limni.admin.formatting import format_count
from limni.admin.photos.forms import AccessPlanForm, PhotosForm
from limni.extensions import db
from limni.media.images import ImageError
from limni.media.storage import store_image
from limni.sites.models import Photo, Site

blueprint = Blueprint("photos", __name__, url_prefix="/sites/<uuid:site_id>")


@blueprint.route("/photos", methods=["GET", "POST"])
def edit_photos(site_id: uuid.UUID) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    form = PhotosForm(site)
    if form.validate_on_submit() and (image_keys := _store_photos(form)):
        site.photos.extend(Photo(image_key=image_key) for image_key in image_keys)
        _renumber_photos(site.photos)
        message = f"Added {format_count(len(image_keys), 'photo')}."
        if not form.errors:
            return commit_and_redirect(message, url_for(".edit_photos", site_id=site.id))
        db.session.commit()
        flash(message, "good")
    return render_form("admin/photos/gallery.html", form, site=site)


@blueprint.post("/photos/<int:photo_id>/position/<int(max=999):index>")
def move_photo(site_id: uuid.UUID, photo_id: int, index: int) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    moved_photo = _get_photo(site, photo_id)
    photos = [photo for photo in site.photos if photo is not moved_photo]
    photos.insert(index, moved_photo)
    _renumber_photos(photos)
    return commit_and_redirect("Moved the photo.", url_for(".edit_photos", site_id=site.id))


@blueprint.route("/photos/<int:photo_id>/delete", methods=["GET", "POST"])
def delete_photo(site_id: uuid.UUID, photo_id: int) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    photo = _get_photo(site, photo_id)
    gallery_url = url_for(".edit_photos", site_id=site.id)
    deletion = Deletion(
        subject=f"photo {site.photos.index(photo) + 1} of “{site.name}”",
        consequences=["The photo leaves the site’s gallery in the app."],
        image_key=photo.image_key,
        cancel_url=gallery_url,
    )
    return delete_after_confirmation(photo, deletion, gallery_url)


@blueprint.route("/access-plan", methods=["GET", "POST"])
def edit_access_plan(site_id: uuid.UUID) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    form = AccessPlanForm(obj=site)
    if form.validate_on_submit():
        try:
            return _save_access_plan(site, store_image(form.access_plan.data.stream))
        except ImageError as error:
            add_field_error(form.access_plan, str(error))
    return render_form("admin/photos/access_plan.html", form, site=site)


@blueprint.route("/access-plan/delete", methods=["GET", "POST"])
def delete_access_plan(site_id: uuid.UUID) -> ResponseReturnValue:
    site = load_changeable_row(Site, site_id)
    form = VersionedForm(obj=site)
    if form.validate_on_submit():
        return _save_access_plan(site, None)
    deletion = Deletion(
        subject=f"the access plan of “{site.name}”",
        consequences=["The plan leaves the site’s Access tab. The parking point stays."],
        image_key=site.access_plan_key,
        cancel_url=url_for(".edit_access_plan", site_id=site.id),
    )
    return render_deletion(form, deletion)


def _get_photo(site: Site, photo_id: int) -> Photo:
    photo = next((photo for photo in site.photos if photo.id == photo_id), None)
    if photo is None:
        abort(HTTPStatus.NOT_FOUND)
    return photo


def _store_photos(form: PhotosForm) -> list[str]:
    """Store the valid images and return their keys. Each refused file adds a field error."""
    image_keys = []
    for file in form.photos.data:
        try:
            image_keys.append(store_image(file.stream))
        except ImageError as error:
            add_field_error(form.photos, f"{file.filename} was not added. {error}")
    return image_keys


def _renumber_photos(photos: list[Photo]) -> None:
    for position, photo in enumerate(photos):
        photo.position = position


def _save_access_plan(site: Site, image_key: str | None) -> ResponseReturnValue:
    site.access_plan_key = image_key
    record_change(site)
    message = "Saved the access plan." if image_key else "Deleted the access plan."
    return commit_and_redirect(message, url_for("admin.sites.show_site", site_id=site.id))
