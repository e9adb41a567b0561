"""The steps that every edit and delete view shares."""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import TypeVar

from flask import abort, flash, redirect, render_template, request
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm

from limni.admin.fields import VersionField
from limni.admin.permissions import OwnedRow, get_current_editor, require_change_permission
from limni.clock import get_current_time
from limni.database import Base
from limni.extensions import db
from limni.organisations.models import Audited

RowT = TypeVar("RowT", bound=Base)
OwnedRowT = TypeVar("OwnedRowT", bound=OwnedRow)


class VersionedForm(FlaskForm):
    version = VersionField()


@dataclass(frozen=True, kw_only=True)
class Deletion:
    """What the confirmation page says. Any entry in `blockers` prevents the deletion."""

    subject: str
    consequences: Sequence[str]
    blockers: Sequence[str] = ()
    image_key: str | None = None
    cancel_url: str


def load_row(model: type[RowT], primary_key: object) -> RowT:
    """Return the row or answer 404. A POST locks it, so that its version check cannot race."""
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the row.
    lock = {"key_share": True} if request.method == "POST" else None
    row = db.session.get(model, primary_key, with_for_update=lock)
    if row is None:
        abort(HTTPStatus.NOT_FOUND)
    return row


def load_changeable_row(model: type[OwnedRowT], primary_key: object) -> OwnedRowT:
    row = load_row(model, primary_key)
    require_change_permission(row)
    return row


def record_change(row: Audited) -> None:
    """Set the audit columns. This also increments the version when only child rows changed."""
    row.updated_by_id = get_current_editor().id
    row.updated_at = get_current_time()


def commit_and_redirect(message: str, url: str) -> ResponseReturnValue:
    db.session.commit()
    flash(message, "good")
    return redirect(url, HTTPStatus.SEE_OTHER)


def refuse_stale_action(url: str) -> ResponseReturnValue:
    flash("This changed after you opened the page, so nothing was done. Check it first.", "caution")
    return redirect(url, HTTPStatus.SEE_OTHER)


def render_form(template: str, form: FlaskForm, **context: object) -> ResponseReturnValue:
    status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
    return render_template(template, form=form, **context), status


def render_deletion(form: FlaskForm, deletion: Deletion) -> ResponseReturnValue:
    return render_form("admin/delete.html", form, deletion=deletion)


def delete_after_confirmation(
    row: Base, deletion: Deletion, success_url: str, dependent_rows: Sequence[Base] = ()
) -> ResponseReturnValue:
    """Show the confirmation page on GET, and delete `row` and `dependent_rows` on POST."""
    form = VersionedForm(obj=row)
    if deletion.blockers or not form.validate_on_submit():
        return render_deletion(form, deletion)
    for deleted_row in (*dependent_rows, row):
        db.session.delete(deleted_row)
    return commit_and_redirect(f"Deleted {deletion.subject}.", success_url)
