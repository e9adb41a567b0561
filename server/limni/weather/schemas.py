from typing import Any

from marshmallow import fields, pre_dump

from limni.schemas import CamelCaseSchema, UtcDateTime
from limni.weather.models import WeatherCondition


class WeatherQuerySchema(CamelCaseSchema):
    site_id = fields.UUID(required=True)


class DailyForecastSchema(CamelCaseSchema):
    date = fields.String(
        required=True, metadata={"format": "date", "description": "In the site's time zone."}
    )
    min_c = fields.Float(required=True, allow_none=True)
    max_c = fields.Float(required=True, allow_none=True)
    condition = fields.Enum(WeatherCondition, by_value=True, required=True)
    precip_mm = fields.Float(required=True, allow_none=True)

    @pre_dump
    def parse_condition(self, forecast: dict[str, Any], **_options: object) -> dict[str, Any]:
        # The JSONB column returns the condition as a plain string.
        return forecast | {"condition": WeatherCondition(forecast["condition"])}


class WeatherSnapshotSchema(CamelCaseSchema):
    site_id = fields.UUID(required=True)
    fetched_at = UtcDateTime(required=True)
    temp_c = fields.Float(required=True, allow_none=True)
    condition = fields.Enum(WeatherCondition, by_value=True, required=True)
    wind_kmh = fields.Float(required=True, allow_none=True)
    precip_mm = fields.Float(required=True, allow_none=True)
    daily = fields.List(fields.Nested(DailyForecastSchema), required=True)
