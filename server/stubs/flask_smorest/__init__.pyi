"""Types for the part of flask-smorest that the server uses; the library publishes none."""

from collections.abc import Callable
from typing import Any, Protocol, TypeVar

import flask
from apispec import APISpec
from apispec.ext.marshmallow import MarshmallowPlugin
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])

class _ViewDecorator(Protocol):
    def __call__(self, view: _View, /) -> _View: ...

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: FlaskParser
    def __init__(self, name: str, import_name: str, **options: Any) -> None: ...
    def arguments(self, schema: Schema | type[Schema], **options: Any) -> _ViewDecorator: ...
    def response(
        self, status_code: int, schema: Schema | type[Schema] | None = None, **options: Any
    ) -> Callable[[Callable[..., object]], Callable[..., flask.Response]]: ...
    def alt_response(
        self, status_code: int, response: str | None = None, **options: Any
    ) -> _ViewDecorator: ...
    def doc(self, **options: Any) -> _ViewDecorator: ...

class Api:
    ERROR_SCHEMA: type[Schema]
    spec: APISpec
    ma_plugin: MarshmallowPlugin
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, Any]) -> None: ...
    def register_blueprint(self, blp: Blueprint, **options: Any) -> None: ...
