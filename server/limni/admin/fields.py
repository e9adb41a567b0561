"""Form fields that several sections use."""

import re
import uuid
from collections.abc import Iterable
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import select
from wtforms import (
    Field,
    HiddenField,
    SelectChoice,
    SelectMultipleField,
    ValidationError,
    widgets,
)
from wtforms.form import BaseForm
from wtforms.validators import StopValidation

from limni.admin.formatting import format_decimal
from limni.admin.labels import get_label
from limni.admin.permissions import get_current_editor, is_operator
from limni.clock import LOCAL_TIMEZONE
from limni.extensions import db
from limni.organisations.models import Organisation

DECIMAL_PATTERN = re.compile(r"[+-]?(\d{1,9}(\.\d*)?|\.\d+)")
MIN_YEAR, MAX_YEAR = 1900, 2100


def strip_text(text: str | None) -> str:
    return (text or "").replace("\r\n", "\n").strip()


def strip_optional_text(text: str | None) -> str | None:
    return strip_text(text) or None


def normalise_email(email: str | None) -> str:
    return strip_text(email).lower()


def coerce_uuid(value: uuid.UUID | str) -> uuid.UUID:
    return uuid.UUID(str(value))


def add_field_error(field: Field, message: str) -> None:
    field.errors = [*field.errors, message]


def build_enum_choices(members: Iterable[StrEnum]) -> list[SelectChoice]:
    return [SelectChoice(member, get_label(member)) for member in members]


def list_organisation_choices() -> list[SelectChoice]:
    """Return the organisations to which the current editor may assign a row."""
    query = select(Organisation).order_by(Organisation.kind, Organisation.name)
    if not is_operator():
        query = query.filter_by(id=get_current_editor().organisation_id)
    return [SelectChoice(str(row.id), row.name) for row in db.session.scalars(query)]


class VersionField(HiddenField):
    """Carries the version that the editor opened, and refuses the form if the row has changed."""

    def pre_validate(self, form: BaseForm) -> None:
        submitted_version = self.raw_data[0] if self.raw_data else ""
        if submitted_version != str(self.object_data or ""):
            raise ValidationError("Someone else changed this after you opened it.")

    def populate_obj(self, obj: object, name: str) -> None:
        """Leave the version column to SQLAlchemy."""


class CheckboxListField(SelectMultipleField):
    option_widget = widgets.CheckboxInput()


class DecimalCommaField(Field):
    """A finite number, typed with a decimal point or a decimal comma."""

    data: float | None
    widget = widgets.TextInput()

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else format_decimal(self.data)

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        text = strip_text(valuelist[0] if valuelist else None).replace(",", ".").replace("−", "-")
        if DECIMAL_PATTERN.fullmatch(text):
            self.data = float(text)

    def pre_validate(self, form: BaseForm) -> None:
        if self.data is None and self._value().strip():
            raise StopValidation("Enter a number, such as 12.5 or 12,5.")


class LocalTimeField(Field):
    """A minute typed in LOCAL_TIMEZONE and held in UTC. A skipped or repeated one is refused."""

    data: datetime | None
    widget = widgets.DateTimeLocalInput()

    def _value(self) -> str:
        return str(self.raw_data[0]) if self.raw_data else _format_input_time(self.data)

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = valuelist[0] if valuelist else ""
        # An unchanged field keeps the stored instant, with its seconds and its UTC offset.
        if text == _format_input_time(self.object_data):
            return
        self.data = None
        if text:
            self.data = _parse_input_time(text)


def _format_input_time(instant: datetime | None) -> str:
    return f"{instant.astimezone(LOCAL_TIMEZONE):%Y-%m-%dT%H:%M}" if instant else ""


def _parse_input_time(text: str) -> datetime:
    try:
        local_time = datetime.strptime(text, "%Y-%m-%dT%H:%M").replace(tzinfo=LOCAL_TIMEZONE)
    except ValueError:
        raise ValueError("Enter a date and a time.") from None
    if not MIN_YEAR <= local_time.year <= MAX_YEAR:
        raise ValueError(f"Enter a year from {MIN_YEAR} to {MAX_YEAR}.")
    instant = local_time.astimezone(UTC)
    if local_time.utcoffset() != local_time.replace(fold=1).utcoffset():
        is_repeated = _format_input_time(instant) == text
        problem = "occurs twice" if is_repeated else "does not exist"
        raise ValueError(
            f"The clocks change that night, so {local_time:%H:%M} {problem} in Paris. "
            "Enter a time before 02:00 or from 03:00."
        )
    return instant
