"""Field validators that several sections use."""

from dataclasses import dataclass
from typing import Any

from pydantic import HttpUrl
from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute
from wtforms import Field, ValidationError
from wtforms.form import BaseForm
from wtforms.validators import StopValidation

from limni.config import get_settings
from limni.extensions import db
from limni.upstream import is_host_allowed


@dataclass(frozen=True)
class Unique:
    """Refuses a text that another row has in `column`, whatever its case."""

    column: InstrumentedAttribute[Any]
    message: str

    def __call__(self, form: BaseForm, field: Field) -> None:
        duplicate_query = select(self.column).where(
            func.lower(self.column) == func.lower(field.data), self.column != field.object_data
        )
        if db.session.scalar(duplicate_query):
            raise ValidationError(self.message)


def validate_http_url(form: BaseForm, field: Field) -> None:
    try:
        field.data = str(HttpUrl(field.data))
    except ValueError:
        raise StopValidation("Enter a full address that starts with https:// or http://.") from None


def validate_allowed_host(form: BaseForm, field: Field) -> None:
    host = HttpUrl(field.data).host or ""
    if not is_host_allowed(host, get_settings().fetch_allowed_hosts):
        raise ValidationError(
            f"The server may not fetch from {host}. "
            "Ask its administrator to add that host to FETCH_ALLOWED_HOSTS."
        )
