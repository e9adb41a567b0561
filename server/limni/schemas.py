"""The base schema and the fields that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, fields
from pydantic.alias_generators import to_camel

from limni.errors import ErrorCode


class CamelCaseSchema(Schema):
    """Uses snake_case attributes in Python and camelCase keys in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class UtcDateTime(fields.AwareDateTime):
    """Loads an ISO 8601 time that has an offset; dumps whole seconds in UTC, with a Z suffix."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        try:
            return super()._deserialize(value, attr, data, **kwargs).astimezone(UTC)
        except OverflowError as error:
            raise self.make_error("invalid", input=value, obj_type=self.OBJ_TYPE) from error

    def _serialize(
        self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> str | None:
        return None if value is None else value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


class ApiErrorSchema(CamelCaseSchema):
    code = fields.Enum(ErrorCode, by_value=True, required=True)
    message = fields.String(required=True)
