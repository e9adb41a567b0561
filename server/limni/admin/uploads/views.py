"""Upload of a readings file in three steps: send it, preview it, store it."""

import uuid
from http import HTTPStatus
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import delete

from limni.admin.editing import render_form
from limni.admin.fields import add_field_error
from limni.admin.models import PendingUpload
from limni.admin.permissions import get_current_editor
from limni.admin.uploads.forms import ImportOptionsForm, UploadForm
from limni.extensions import db
from limni.ingestion.errors import (
    MissingGaugeError,
    MissingTimezoneError,
    MissingUnitError,
    ReadingsFileError,
)
from limni.ingestion.file_import import preview_import, store_import

blueprint = Blueprint("uploads", __name__, url_prefix="/uploads")


@blueprint.route("", methods=["GET", "POST"])
def upload_readings() -> ResponseReturnValue:
    form = UploadForm(gauge_id=request.args.get("gauge_id", ""))
    if not form.validate_on_submit():
        return render_form("admin/uploads/form.html", form)
    editor_id = get_current_editor().id
    file = form.file.data
    upload = PendingUpload(editor_id=editor_id, filename=file.filename, content=file.read())
    db.session.execute(delete(PendingUpload).filter_by(editor_id=editor_id))
    db.session.add(upload)
    db.session.flush()
    preview_url = url_for(".import_upload", upload_id=upload.id)
    db.session.commit()
    query_string = urlencode(form.build_query_parameters())
    return redirect(f"{preview_url}?{query_string}", HTTPStatus.SEE_OTHER)


@blueprint.route("/<uuid:upload_id>", methods=["GET", "POST"])
def import_upload(upload_id: uuid.UUID) -> ResponseReturnValue:
    """Preview on GET and store on POST. Both read the same options from the query string."""
    upload = load_upload(upload_id)
    filename = upload.filename
    form = ImportOptionsForm(request.args, meta={"csrf": False})
    preview = None
    if form.validate():
        arguments = form.build_import_arguments()
        try:
            if request.method == "POST":
                # store_import commits this deletion together with the readings.
                db.session.delete(upload)
                report = store_import(upload.content, **arguments)
                return render_template(
                    "admin/uploads/report.html", filename=filename, report=report
                )
            preview = preview_import(upload.content, **arguments)
        except ReadingsFileError as error:
            add_file_error(form, error)
    return render_form("admin/uploads/preview.html", form, filename=filename, preview=preview)


def load_upload(upload_id: uuid.UUID) -> PendingUpload:
    upload = db.session.get(PendingUpload, upload_id)
    if upload is None or upload.editor_id != get_current_editor().id:
        abort(HTTPStatus.GONE, "This file was already stored, or you have uploaded another since.")
    return upload


def add_file_error(form: ImportOptionsForm, error: ReadingsFileError) -> None:
    """Show the parser's message, and mark the options that can resolve it."""
    form.form_errors.append(str(error))
    match error:
        case MissingGaugeError():
            add_field_error(form.gauge_id, "Choose the gauge.")
        case MissingTimezoneError():
            add_field_error(form.timezone, "Choose the time zone.")
        case MissingUnitError():
            for field in (form.level_unit, form.flow_unit):
                if not field.data:
                    add_field_error(field, "Choose it if the file has this measure.")
