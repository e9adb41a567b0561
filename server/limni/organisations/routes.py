from collections.abc import Sequence

from sqlalchemy import select

from limni.api import ApiBlueprint
from limni.changes.models import Resource
from limni.extensions import db
from limni.organisations.models import Organisation
from limni.organisations.schemas import OrganisationSchema

blueprint = ApiBlueprint("organisations", __name__, description="The operator and its partners.")


# A change to an organisation is recorded under ALERTS, because alerts carry its name and kind.
@blueprint.get("/organisations")
@blueprint.cached_response(OrganisationSchema(many=True), Resource.ALERTS)
def list_organisations() -> Sequence[Organisation]:
    """List the operator, then the partners by name."""
    query = select(Organisation).order_by(Organisation.kind, Organisation.name)
    return db.session.scalars(query).all()
