from sqlalchemy import func, select

from limni.extensions import db
from limni.organisations.models import Organisation


def find_organisation(name: str) -> Organisation | None:
    """Return the organisation called `name`, in any case."""
    query = select(Organisation).where(func.lower(Organisation.name) == func.lower(name))
    return db.session.scalar(query)
