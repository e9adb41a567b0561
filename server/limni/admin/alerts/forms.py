from datetime import datetime

from sqlalchemy import select
from wtforms import RadioField, StringField, TextAreaField, ValidationError
from wtforms.validators import DataRequired, InputRequired, Length, Optional

from limni.admin.editing import VersionedForm
from limni.admin.fields import (
    CheckboxListField,
    LocalTimeField,
    build_enum_choices,
    coerce_uuid,
    strip_text,
)
from limni.admin.sites.queries import list_site_choices
from limni.alerts.models import Alert, AlertType
from limni.clock import get_current_time
from limni.extensions import db
from limni.sites.models import Site

TYPES_BY_SEVERITY = (
    AlertType.CLOSURE,
    AlertType.RELEASE,
    AlertType.POLLUTION,
    AlertType.WORKS,
    AlertType.OTHER,
)


class AlertForm(VersionedForm):
    type = RadioField(
        "Type",
        [InputRequired("Choose a type.")],
        coerce=AlertType,
        choices=build_enum_choices(TYPES_BY_SEVERITY),
        description="A closure turns its sites red, and a release turns them at least orange. "
        "Pollution adds a warning. Works and other alerts only inform.",
    )
    title = StringField("Title", [DataRequired(), Length(max=120)], filters=[strip_text])
    body = TextAreaField("Details", [Optional(), Length(max=4000)], filters=[strip_text])
    starts_at = LocalTimeField(
        "Start", [Optional()], description="Paris time. Leave empty to start now."
    )
    ends_at = LocalTimeField("End", [Optional()], description="Paris time. Leave empty if unknown.")
    site_ids = CheckboxListField(
        "Sites",
        [InputRequired("Choose at least one site.")],
        coerce=coerce_uuid,
        choices=lambda: list_site_choices(),
    )

    def get_start_time(self) -> datetime:
        return self.starts_at.data or get_current_time()

    def validate_ends_at(self, field: LocalTimeField) -> None:
        if field.data is None:
            return
        # A mistyped date would otherwise end a closure without the editor noticing.
        if field.data != field.object_data and field.data <= get_current_time():
            raise ValidationError("This time has passed, so nobody would see the alert.")
        if field.data <= self.get_start_time():
            raise ValidationError("The end must be after the start.")

    def apply_changes(self, alert: Alert) -> None:
        sites = db.session.scalars(select(Site).where(Site.id.in_(self.data["site_ids"])))
        alert.sites = list(sites)
        alert.starts_at = self.get_start_time()
        for field in (self.type, self.title, self.body, self.ends_at):
            field.populate_obj(alert, field.name)
