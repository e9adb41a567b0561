from marshmallow import fields

from limni.schemas import CamelCaseSchema, UtcDateTime


class WebcamSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    site_id = fields.UUID(required=True)
    image_url = fields.Url(required=True)
    captured_at = UtcDateTime(
        required=True, metadata={"description": "When the server first received this image."}
    )
