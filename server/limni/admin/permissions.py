"""The operator's editors change everything; a partner's change only what that partner owns."""

from http import HTTPStatus
from typing import cast

from flask import abort
from flask_login import current_user
from sqlalchemy import ColumnElement, true

from limni.alerts.models import Alert
from limni.organisations.models import Editor, OrganisationKind
from limni.readings.models import Gauge
from limni.sites.models import Site

OwnedRow = Site | Gauge | Alert


def get_current_editor() -> Editor:
    return cast(Editor, current_user)


def is_operator() -> bool:
    return get_current_editor().organisation.kind is OrganisationKind.OPERATOR


def can_change(row: OwnedRow) -> bool:
    return is_operator() or row.organisation_id == get_current_editor().organisation_id


def build_owned_condition(model: type[OwnedRow]) -> ColumnElement[bool]:
    return model.organisation_id == get_current_editor().organisation_id


def build_changeable_condition(model: type[OwnedRow]) -> ColumnElement[bool]:
    """Return the SQL equivalent of `can_change`."""
    return true() if is_operator() else build_owned_condition(model)


def require_operator() -> None:
    if not is_operator():
        abort(HTTPStatus.FORBIDDEN)


def require_change_permission(row: OwnedRow) -> None:
    if not can_change(row):
        abort(HTTPStatus.FORBIDDEN)
