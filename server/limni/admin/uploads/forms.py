from zoneinfo import ZoneInfo

from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired
from sqlalchemy import select
from wtforms import SelectChoice, SelectField

from limni.admin.gauges.queries import list_gauge_choices
from limni.admin.labels import get_label
from limni.admin.permissions import build_changeable_condition
from limni.admin.uploads.pending import ImportArguments
from limni.extensions import db
from limni.ingestion.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MEGABYTE
from limni.ingestion.units import SourceUnit
from limni.readings.models import Gauge, Measure

# The sign in an Etc/GMT name is the opposite of the zone's UTC offset.
TIMEZONE_CHOICES = [
    SelectChoice("", "As in the file, else Paris"),
    SelectChoice("Europe/Paris", "Paris"),
    SelectChoice("UTC", "UTC"),
    SelectChoice("Etc/GMT-1", "UTC+1 all year"),
    SelectChoice("Etc/GMT-2", "UTC+2 all year"),
]


def _build_unit_field(measure: Measure) -> SelectField:
    units = [SelectChoice(unit, unit.label) for unit in SourceUnit if unit.measure is measure]
    choices = [SelectChoice("", "As in the file"), *units]
    return SelectField(f"{get_label(measure)} unit", choices=choices, default="")


class ImportOptionsForm(FlaskForm):
    gauge_id = SelectField(
        "Gauge",
        choices=lambda: [
            SelectChoice("", "Match the file’s station codes"),
            *list_gauge_choices(build_changeable_condition(Gauge)),
        ],
        default="",
        description="Choose one if the file has no station column.",
    )
    level_unit = _build_unit_field(Measure.LEVEL)
    flow_unit = _build_unit_field(Measure.FLOW)
    timezone = SelectField("Time zone", choices=TIMEZONE_CHOICES, default="")

    def build_query_parameters(self) -> dict[str, str]:
        fields = (self.gauge_id, self.level_unit, self.flow_unit, self.timezone)
        return {field.name: field.data for field in fields if field.data}

    def build_import_arguments(self) -> ImportArguments:
        query = select(Gauge).where(build_changeable_condition(Gauge))
        if self.gauge_id.data:
            query = query.filter_by(id=self.gauge_id.data)
        unit_fields = (self.level_unit, self.flow_unit)
        return ImportArguments(
            gauges=db.session.scalars(query).all(),
            units=[SourceUnit(field.data) for field in unit_fields if field.data],
            timezone=ZoneInfo(self.timezone.data) if self.timezone.data else None,
        )


class UploadForm(ImportOptionsForm):
    file = FileField(
        "Readings file",
        [FileRequired("Choose a file.")],
        description=f"CSV or XLSX, up to {MAX_FILE_BYTES // MEGABYTE} MB "
        f"and {MAX_ROW_COUNT:,} rows.",
    )
