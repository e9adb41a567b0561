from marshmallow import fields

from limni.organisations.models import OrganisationKind
from limni.schemas import CamelCaseSchema


class OrganisationSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    kind = fields.Enum(OrganisationKind, by_value=True, required=True)
    website_url = fields.String(required=True, allow_none=True)
