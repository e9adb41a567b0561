import uuid
from functools import partial

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from limni.extensions import db
from limni.organisations.models import Editor
from limni.subprocesses.runner import run_cpu_bound

MIN_PASSWORD_LENGTH = 12


def revoke_sessions(editor: Editor) -> None:
    editor.session_token = uuid.uuid4()


def set_password(editor: Editor, password: str) -> None:
    """Replace the password and sign the editor out everywhere."""
    editor.password_hash = _hash_password(password)
    revoke_sessions(editor)


def is_password_correct(editor: Editor, password: str) -> bool:
    return run_cpu_bound(partial(check_password_hash, editor.password_hash, password))


def authenticate_editor(email: str, password: str) -> Editor | None:
    editor = db.session.scalar(select(Editor).filter_by(email=email, disabled=False))
    # Releases the connection, so that a burst of sign-in attempts cannot exhaust the pool.
    db.session.close()
    if editor is None:
        # Hashing costs as much as a check, so the response time does not reveal the address.
        _hash_password(password)
        return None
    return editor if is_password_correct(editor, password) else None


def _hash_password(password: str) -> str:
    return run_cpu_bound(partial(generate_password_hash, password))
