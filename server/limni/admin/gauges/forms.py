from datetime import timedelta

from flask_wtf import FlaskForm
from sqlalchemy import ColumnElement, and_
from wtforms import BooleanField, RadioField, SelectField, StringField, ValidationError
from wtforms.validators import DataRequired, InputRequired, Length, NoneOf, Optional, Regexp

from limni.admin.editing import VersionedForm
from limni.admin.fields import (
    CheckboxListField,
    LocalTimeField,
    build_enum_choices,
    coerce_uuid,
    list_organisation_choices,
    strip_optional_text,
    strip_text,
)
from limni.admin.gauges.queries import list_gauge_sites, list_recent_readings
from limni.admin.labels import get_label
from limni.admin.validators import Unique
from limni.extensions import db
from limni.organisations.models import Organisation
from limni.readings.models import (
    GAUGE_ID_PATTERN,
    RESERVED_GAUGE_IDS,
    Gauge,
    GaugeMeasures,
    GaugeSource,
    Measure,
    Reading,
)
from limni.readings.station_codes import (
    FLOOD_SERVICE_CODE_RULE,
    is_station_code_valid,
    list_station_gauge_ids,
)


class BaseGaugeForm(VersionedForm):
    name = StringField("Name", [Optional(), Length(max=120)], filters=[strip_optional_text])
    organisation_id = SelectField(
        "Managed by", coerce=coerce_uuid, choices=list_organisation_choices
    )
    source = RadioField(
        "Source",
        [InputRequired("Choose a source.")],
        coerce=GaugeSource,
        choices=build_enum_choices(GaugeSource),
        description="The server pulls a flood service gauge by itself. "
        "Other gauges get their readings from their organisation’s feed or from uploads.",
    )
    station_code = StringField(
        "Station code",
        [DataRequired(), Length(max=64)],
        filters=[strip_text],
        description="The code that the flood service, the feed or your files give this station.",
    )
    measures = RadioField(
        "Measures",
        [InputRequired("Choose what the gauge measures.")],
        coerce=GaugeMeasures,
        choices=build_enum_choices(GaugeMeasures),
    )

    def __init__(self, gauge: Gauge) -> None:
        super().__init__(obj=gauge)
        self.gauge = gauge

    def validate_source(self, field: RadioField) -> None:
        if field.data is GaugeSource.FLOOD_SERVICE or self.organisation_id.errors:
            return
        organisation = db.session.get_one(Organisation, self.organisation_id.data)
        if field.data != organisation.kind:
            raise ValidationError(
                f"For a gauge of {organisation.name}, "
                f"choose {get_label(organisation.kind)} or Flood service."
            )

    def validate_station_code(self, field: StringField) -> None:
        source, station_code = self.source.data, self.data["station_code"]
        if not is_station_code_valid(source, station_code):
            raise ValidationError(FLOOD_SERVICE_CODE_RULE)
        for gauge_id in list_station_gauge_ids(source, station_code, self.organisation_id.data):
            if gauge_id != self.gauge.id:
                raise ValidationError(f"The gauge {gauge_id} already has this station code.")


class NewGaugeForm(BaseGaugeForm):
    id = StringField(
        "Identifier",
        [
            DataRequired(),
            Regexp(GAUGE_ID_PATTERN, message="Use up to 64 plain letters, digits and hyphens."),
            NoneOf(RESERVED_GAUGE_IDS, "This identifier is reserved."),
            Unique(Gauge.id, "Another gauge has this identifier."),
        ],
        filters=[strip_text],
        description="A short, permanent name, such as dordogne-argentat.",
    )


class EditGaugeForm(BaseGaugeForm):
    is_same_station = BooleanField("It is the same station, on the same scale")

    def validate_measures(self, field: RadioField) -> None:
        for site in list_gauge_sites(self.gauge):
            if field.data is GaugeMeasures.FLOW and site.level_gauge_id == self.gauge.id:
                raise ValidationError(f"“{site.name}” takes its level from this gauge.")
            if field.data is GaugeMeasures.LEVEL and site.flow_gauge_id == self.gauge.id:
                raise ValidationError(f"“{site.name}” takes its flow from this gauge.")

    def validate_is_same_station(self, field: BooleanField) -> None:
        if field.data or not self.changes_station():
            return
        has_readings = any(list_recent_readings(self.gauge, measure) for measure in Measure)
        if has_readings or list_gauge_sites(self.gauge):
            raise ValidationError("Tick the box to confirm, or undo your change.")

    def changes_station(self) -> bool:
        """Return whether the form changes where the gauge's readings come from."""
        fields = [self.source, self.station_code]
        if self.source.data is not GaugeSource.FLOOD_SERVICE:
            fields.append(self.organisation_id)
        return any(field.data != field.object_data for field in fields)

    def apply_changes(self) -> None:
        del self["is_same_station"]
        self.populate_obj(self.gauge)


class ReadingRangeForm(FlaskForm):
    """Read from the query string: it only selects readings, so it has no CSRF token."""

    measures = CheckboxListField(
        "Measures",
        [InputRequired("Choose at least one measure.")],
        coerce=Measure,
        choices=build_enum_choices(Measure),
        default=list(Measure),
    )
    start = LocalTimeField("From", [InputRequired()], description="Paris time, included.")
    end = LocalTimeField("To", [InputRequired()], description="Paris time, included.")

    def validate_end(self, field: LocalTimeField) -> None:
        if self.start.data and field.data and field.data < self.start.data:
            raise ValidationError("The end must not be before the start.")

    def build_condition(self, gauge: Gauge) -> ColumnElement[bool]:
        return and_(
            Reading.gauge_id == gauge.id,
            Reading.measure.in_(self.data["measures"]),
            Reading.observed_at >= self.data["start"],
            Reading.observed_at < self.data["end"] + timedelta(minutes=1),
        )
