import re
from http import HTTPStatus

from flask import Blueprint, redirect, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import login_user, logout_user
from werkzeug import Response

from limni.admin.auth.forms import ChangePasswordForm, SignInForm
from limni.admin.auth.passwords import authenticate_editor, set_password
from limni.admin.editing import commit_and_redirect, load_row, render_form
from limni.admin.fields import add_field_error, normalise_email
from limni.admin.permissions import get_current_editor
from limni.extensions import limiter
from limni.organisations.models import Editor

FAILURE_LIMIT_PER_ADDRESS = "10 per 15 minutes"
# More than one IP address can spend, so that a single client cannot lock an editor out.
FAILURE_LIMIT_PER_ACCOUNT = "60 per hour"
# A failure counts only after its response, so this limit bounds a burst of concurrent attempts.
ATTEMPT_LIMIT_PER_ADDRESS = "60 per minute"
BACK_OFFICE_PATH_PATTERN = re.compile(r"/admin/[\w/?&=%+.-]*", re.ASCII)

blueprint = Blueprint("auth", __name__)


def _is_form_refused(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY


def _get_submitted_email() -> str:
    return normalise_email(request.form.get("email"))


def _get_next_path() -> str:
    """Return the `next` parameter if it stays in the back office, else the home page."""
    next_path = request.args.get("next", "")
    if BACK_OFFICE_PATH_PATTERN.fullmatch(next_path):
        return next_path
    return url_for("admin.home.show_home")


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit(ATTEMPT_LIMIT_PER_ADDRESS, methods=["POST"])
@limiter.limit(FAILURE_LIMIT_PER_ADDRESS, methods=["POST"], deduct_when=_is_form_refused)
@limiter.limit(
    FAILURE_LIMIT_PER_ACCOUNT,
    methods=["POST"],
    deduct_when=_is_form_refused,
    key_func=lambda: f"editor:{_get_submitted_email()}",
)
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        if editor := authenticate_editor(form.data["email"], form.data["password"]):
            session.clear()
            login_user(editor)
            return redirect(_get_next_path(), HTTPStatus.SEE_OTHER)
        add_field_error(form.password, "The e-mail address or the password is wrong.")
    return render_form("admin/auth/sign_in.html", form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    logout_user()
    return redirect(url_for(".sign_in"), HTTPStatus.SEE_OTHER)


@blueprint.route("/password", methods=["GET", "POST"])
@limiter.limit(FAILURE_LIMIT_PER_ADDRESS, methods=["POST"], deduct_when=_is_form_refused)
def change_password() -> ResponseReturnValue:
    form = ChangePasswordForm()
    if not form.validate_on_submit():
        return render_form("admin/auth/change_password.html", form)
    editor = load_row(Editor, get_current_editor().id)
    set_password(editor, form.data["new_password"])
    login_user(editor)
    return commit_and_redirect(
        "Your password is changed, and your other devices are signed out.",
        url_for("admin.home.show_home"),
    )
