import uuid

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from limni.extensions import db
from limni.organisations.models import Editor

MIN_PASSWORD_LENGTH = 12


def revoke_sessions(editor: Editor) -> None:
    editor.session_token = uuid.uuid4()


def set_password(editor: Editor, password: str) -> None:
    """Replace the password and sign the editor out everywhere."""
    editor.password_hash = generate_password_hash(password)
    revoke_sessions(editor)


def authenticate_editor(email: str, password: str) -> Editor | None:
    editor = db.session.scalar(select(Editor).filter_by(email=email, disabled=False))
    if editor is None:
        # Hashing costs as much as a check, so the response time does not reveal the address.
        generate_password_hash(password)
        return None
    return editor if check_password_hash(editor.password_hash, password) else None
