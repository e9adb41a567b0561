"""Upload of a readings file in three steps: send it, preview it, store it."""

import uuid
from http import HTTPStatus
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from limni.admin.editing import render_form
from limni.admin.fields import add_field_error
from limni.admin.permissions import get_current_editor
from limni.admin.uploads.forms import ImportOptionsForm, UploadForm
from limni.admin.uploads.pending import (
    find_upload_filename,
    preview_upload,
    replace_upload,
    store_upload,
)
from limni.ingestion.errors import (
    MissingGaugeError,
    MissingTimezoneError,
    MissingUnitError,
    ReadingsFileError,
)

blueprint = Blueprint("uploads", __name__, url_prefix="/uploads")


@blueprint.route("", methods=["GET", "POST"])
def upload_readings() -> ResponseReturnValue:
    form = UploadForm(gauge_id=request.args.get("gauge_id", ""))
    if not form.validate_on_submit():
        return render_form("admin/uploads/form.html", form)
    upload_id = replace_upload(get_current_editor().id, form.file.data)
    preview_url = url_for(".import_upload", upload_id=upload_id)
    query_string = urlencode(form.build_query_parameters())
    return redirect(f"{preview_url}?{query_string}", HTTPStatus.SEE_OTHER)


@blueprint.route("/<uuid:upload_id>", methods=["GET", "POST"])
def import_upload(upload_id: uuid.UUID) -> ResponseReturnValue:
    """Preview on GET and store on POST. Both read the same options from the query string."""
    filename = find_upload_filename(upload_id, get_current_editor().id)
    if filename is None:
        abort(HTTPStatus.GONE, "This file was stored, was replaced by another or has expired.")
    form = ImportOptionsForm(request.args, meta={"csrf": False})
    preview = None
    if form.validate():
        arguments = form.build_import_arguments()
        try:
            if request.method == "POST":
                report = store_upload(upload_id, arguments)
                return render_template(
                    "admin/uploads/report.html", filename=filename, report=report
                )
            preview = preview_upload(upload_id, arguments)
        except ReadingsFileError as error:
            _add_file_error(form, error)
    return render_form("admin/uploads/preview.html", form, filename=filename, preview=preview)


def _add_file_error(form: ImportOptionsForm, error: ReadingsFileError) -> None:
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
