"""Creation and deletion of accounts. The caller commits."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from limni.accounts.models import SignInCode, User
from limni.extensions import db


def find_or_create_user(email: str) -> User:
    # DO UPDATE, unlike DO NOTHING, returns the existing row and locks it against deletion.
    return db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()


def delete_user(user: User) -> None:
    """Delete every row that holds `user`'s address. Sessions and favourites cascade."""
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
