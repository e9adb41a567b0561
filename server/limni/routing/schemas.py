from marshmallow import fields, post_load
from marshmallow.validate import Range

from limni.routing.osrm import Position
from limni.schemas import CamelCaseSchema


class PositionSchema(CamelCaseSchema):
    lat = fields.Float(required=True, validate=Range(-90, 90))
    lon = fields.Float(required=True, validate=Range(-180, 180))

    @post_load
    def build_position(self, values: dict[str, float], **_options: object) -> Position:
        return Position(**values)


class RouteRequestSchema(CamelCaseSchema):
    origin = fields.Nested(PositionSchema, required=True)
    destination = fields.Nested(PositionSchema, required=True)


class RouteSchema(CamelCaseSchema):
    distance_meters = fields.Float(required=True)
    duration_seconds = fields.Float(required=True)
    coordinates = fields.List(fields.Nested(PositionSchema), required=True)
