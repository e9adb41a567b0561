from marshmallow import fields

from limni.alerts.models import AlertType
from limni.organisations.models import OrganisationKind
from limni.schemas import CamelCaseSchema, UtcDateTime


class AlertSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    source = fields.Enum(
        OrganisationKind, by_value=True, required=True, attribute="organisation.kind"
    )
    organisation_name = fields.String(required=True, attribute="organisation.name")
    type = fields.Enum(AlertType, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    site_ids = fields.List(fields.UUID(), required=True)
    starts_at = UtcDateTime(required=True)
    ends_at = UtcDateTime(required=True, allow_none=True)
    published_at = UtcDateTime(required=True)
