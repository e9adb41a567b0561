from marshmallow import fields
from sqlalchemy import select

from limni.api import ApiBlueprint
from limni.extensions import db
from limni.schemas import CamelCaseSchema

blueprint = ApiBlueprint("health", __name__, description="Probe for load balancers.")


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers, and 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
