import uuid

from flask import Blueprint, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from limni.admin.auth.forms import NewPasswordForm
from limni.admin.auth.passwords import revoke_sessions, set_password
from limni.admin.editing import (
    Deletion,
    commit_and_redirect,
    delete_after_confirmation,
    load_row,
    render_form,
)
from limni.admin.editors.forms import EditorForm, NewEditorForm
from limni.admin.listing import load_list_page
from limni.admin.permissions import get_current_editor, require_operator
from limni.extensions import db
from limni.organisations.models import Editor, Organisation

blueprint = Blueprint("editors", __name__, url_prefix="/editors")
blueprint.before_request(require_operator)


@blueprint.get("")
def list_editors() -> ResponseReturnValue:
    query = (
        select(Editor)
        .join(Editor.organisation)
        .options(contains_eager(Editor.organisation))
        .order_by(Editor.email)
    )
    page = load_list_page(query, [Editor.email, Organisation.name])
    return render_template("admin/editors/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_editor() -> ResponseReturnValue:
    editor = Editor()
    form = NewEditorForm(editor)
    if not form.validate_on_submit():
        return render_form("admin/editors/form.html", form, editor=editor)
    form.apply_changes()
    set_password(editor, form.data["new_password"])
    db.session.add(editor)
    return commit_and_redirect(f"Added {editor.email}.", url_for(".list_editors"))


@blueprint.route("/<uuid:editor_id>/edit", methods=["GET", "POST"])
def edit_editor(editor_id: uuid.UUID) -> ResponseReturnValue:
    editor = load_row(Editor, editor_id)
    form = EditorForm(editor)
    if not form.validate_on_submit():
        return render_form("admin/editors/form.html", form, editor=editor)
    form.apply_changes()
    if editor.disabled:
        # Otherwise enabling the account again would restore its old sessions.
        revoke_sessions(editor)
    return commit_and_redirect(f"Saved {editor.email}.", url_for(".list_editors"))


@blueprint.route("/<uuid:editor_id>/password", methods=["GET", "POST"])
def reset_password(editor_id: uuid.UUID) -> ResponseReturnValue:
    editor = load_row(Editor, editor_id)
    form = NewPasswordForm()
    if not form.validate_on_submit():
        return render_form("admin/editors/reset_password.html", form, editor=editor)
    set_password(editor, form.data["new_password"])
    return commit_and_redirect(f"Reset the password of {editor.email}.", url_for(".list_editors"))


@blueprint.route("/<uuid:editor_id>/delete", methods=["GET", "POST"])
def delete_editor(editor_id: uuid.UUID) -> ResponseReturnValue:
    editor = load_row(Editor, editor_id)
    is_own_account = editor.id == get_current_editor().id
    deletion = Deletion(
        subject=f"the editor {editor.email}",
        consequences=[
            "The editor is signed out at once.",
            "Their changes stay, but no longer carry their name. To keep it, disable the account.",
        ],
        blockers=["This is your own account."] if is_own_account else [],
        cancel_url=url_for(".edit_editor", editor_id=editor.id),
    )
    return delete_after_confirmation(editor, deletion, url_for(".list_editors"))
