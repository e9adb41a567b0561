"""flask-smorest, configured for the API's error shape and for named enums in OpenAPI."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask, Request, Response
from flask_smorest import Api, Blueprint
from marshmallow import Schema, fields
from webargs.flaskparser import FlaskParser

from limni.changes.models import Resource
from limni.changes.response_cache import ExpiryQuery, View, cache_view
from limni.errors import ApiError, ErrorCode
from limni.schemas import ApiErrorSchema


class ArgumentsParser(FlaskParser):
    DEFAULT_VALIDATION_STATUS = HTTPStatus.BAD_REQUEST.value

    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # webargs does not handle the errors that `json` raises at its depth and digit limits.
            raise ApiError(ErrorCode.INVALID_REQUEST, "Invalid JSON body.") from error


class ApiBlueprint(Blueprint):
    """A blueprint whose routes appear in the OpenAPI file and answer 400 to invalid arguments."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def cached_response(
        self, schema: Schema, resource: Resource | None, find_expiry: ExpiryQuery | None = None
    ) -> Callable[[View], Callable[[], Response]]:
        """Like `response`, for a public view with no parameters: cached, with an ETag and 304.

        The response is rebuilt after a change to `resource`, and from the time that
        `find_expiry` returns. `resource` is None for a view that reads only settings.
        """

        def decorate_view(view: View) -> Callable[[], Response]:
            view = self.response(200, schema)(view)
            view = self.alt_response(304, description="If-None-Match is the current ETag.")(view)
            return cache_view(view, resource, find_expiry)

        return decorate_view


class LimniApi(Api):
    ERROR_SCHEMA = ApiErrorSchema


def _reference_named_enum(
    converter: OpenAPIConverter, field: fields.Field[Any], ret: dict[str, Any]
) -> dict[str, Any]:
    """Replace an inline enum in `ret` with a reference, so that clients get one type per enum."""
    if not isinstance(field, fields.Enum):
        return {}
    name = field.enum.__name__
    if name not in converter.spec.components.schemas:
        values = [member.value for member in field.enum]
        converter.spec.components.schema(name, {"type": "string", "enum": values})
    reference = {"$ref": f"#/components/schemas/{name}"}
    ret.clear()
    return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference


def create_api(app: Flask) -> Api:
    api = LimniApi(
        app, spec_kwargs={"title": "Limni API", "version": "1.0.0", "openapi_version": "3.1.0"}
    )
    assert api.ma_plugin.converter is not None
    api.ma_plugin.converter.add_attribute_function(_reference_named_enum)
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    app.extensions["api"] = api
    return api
