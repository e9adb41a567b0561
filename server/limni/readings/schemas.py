from datetime import timedelta
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from limni.readings.models import (
    GAUGE_ID_PATTERN,
    MAX_HISTORY_DAYS,
    GaugeMeasures,
    GaugeSource,
    Measure,
    Unit,
)
from limni.schemas import CamelCaseSchema, UtcDateTime


class GaugeSchema(CamelCaseSchema):
    id = fields.String(required=True)
    source = fields.Enum(GaugeSource, by_value=True, required=True)
    station_code = fields.String(required=True)
    measures = fields.Enum(GaugeMeasures, by_value=True, required=True)


class ReadingSchema(CamelCaseSchema):
    gauge_id = fields.String(required=True)
    measure = fields.Enum(Measure, by_value=True, required=True)
    value = fields.Float(required=True)
    unit = fields.Enum(Unit, by_value=True, required=True)
    observed_at = UtcDateTime(required=True)


class LatestReadingSchema(ReadingSchema):
    hourly_change = fields.Float(
        required=True,
        allow_none=True,
        metadata={"description": "In `unit` per hour. Null with no reading 30 to 120 min earlier."},
    )


class HistoryQuerySchema(CamelCaseSchema):
    gauge_id = fields.String(
        required=True, validate=validate.Regexp(GAUGE_ID_PATTERN, error="Not a valid gauge id.")
    )
    start = UtcDateTime(required=True, data_key="from")
    end = UtcDateTime(required=True, data_key="to")
    measure = fields.Enum(Measure, by_value=True)

    @validates_schema
    def validate_range(self, data: dict[str, Any], **kwargs: Any) -> None:
        start, end = data["start"], data["end"]
        if start > end:
            raise ValidationError(f"from ({start.isoformat()}) is after to ({end.isoformat()}).")
        day_count = (end - start) / timedelta(days=1)
        if day_count > MAX_HISTORY_DAYS:
            raise ValidationError(
                f"to - from is {day_count:.10g} days; the maximum is {MAX_HISTORY_DAYS} days."
            )
