from wtforms import (
    RadioField,
    SelectChoice,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired, InputRequired, Length, NumberRange, Optional

from limni.admin.editing import VersionedForm
from limni.admin.fields import (
    CheckboxListField,
    DecimalCommaField,
    add_field_error,
    build_enum_choices,
    coerce_uuid,
    list_organisation_choices,
    strip_optional_text,
    strip_text,
)
from limni.admin.gauges.queries import build_reports_measure_condition, list_gauge_choices
from limni.admin.labels import get_label
from limni.readings.models import Measure
from limni.sites.models import ACTIVITIES_BY_KIND, ActivityCode, Site, SiteKind, Threshold

LATITUDE_RANGE = NumberRange(-90, 90, "A latitude is from −90 to 90.")
LONGITUDE_RANGE = NumberRange(-180, 180, "A longitude is from −180 to 180.")


def _build_gauge_field(measure: Measure) -> SelectField:
    return SelectField(
        f"{get_label(measure)} gauge",
        coerce=strip_optional_text,
        choices=lambda: [
            SelectChoice("", "None"),
            *list_gauge_choices(build_reports_measure_condition(measure)),
        ],
    )


class SiteForm(VersionedForm):
    name = StringField("Name", [DataRequired(), Length(max=120)], filters=[strip_text])
    kind = RadioField(
        "Kind",
        [InputRequired()],
        coerce=SiteKind,
        choices=build_enum_choices([SiteKind.RIVER, SiteKind.LAKE]),
    )
    activities = CheckboxListField(
        "Activities",
        [InputRequired("Choose at least one activity.")],
        coerce=ActivityCode,
        choices=build_enum_choices(ActivityCode),
        description="Launch ramps are on lakes. Canoe-kayak, fishing and rafting are on rivers.",
    )
    description = TextAreaField("Description", [Optional(), Length(max=4000)], filters=[strip_text])
    organisation_id = SelectField(
        "Managed by", coerce=coerce_uuid, choices=list_organisation_choices
    )
    lat = DecimalCommaField("Latitude", [InputRequired(), LATITUDE_RANGE])
    lon = DecimalCommaField("Longitude", [InputRequired(), LONGITUDE_RANGE])
    parking_lat = DecimalCommaField("Parking latitude", [Optional(), LATITUDE_RANGE])
    parking_lon = DecimalCommaField("Parking longitude", [Optional(), LONGITUDE_RANGE])
    level_gauge_id = _build_gauge_field(Measure.LEVEL)
    flow_gauge_id = _build_gauge_field(Measure.FLOW)
    confirmed_deletions = CheckboxListField("Thresholds to delete", validate_choice=False)

    def __init__(self, site: Site) -> None:
        super().__init__(obj=site)
        self.site = site
        self.obsolete_thresholds = list(filter(self.is_threshold_obsolete, site.thresholds))
        self.confirmed_deletions.choices = [
            SelectChoice(threshold.activity, f"Delete the {get_label(threshold.activity)} bands")
            for threshold in self.obsolete_thresholds
        ]

    def is_threshold_obsolete(self, threshold: Threshold) -> bool:
        """Return whether the form changes the gauge, kind or activity that the bands assume."""
        is_level = threshold.measure is Measure.LEVEL
        gauge_field = self.level_gauge_id if is_level else self.flow_gauge_id
        return (
            gauge_field.data != gauge_field.object_data
            or self.kind.data != self.site.kind
            or threshold.activity not in (self.activities.data or [])
        )

    def validate_activities(self, field: CheckboxListField) -> None:
        if self.kind.errors:
            return
        for activity in field.data or []:
            if activity not in ACTIVITIES_BY_KIND[self.kind.data]:
                add_field_error(field, f"{get_label(activity)} does not fit a {self.kind.data}.")

    def validate_parking_lat(self, field: DecimalCommaField) -> None:
        if self.parking_lon.data is None:
            raise ValidationError("Enter the parking longitude too, or neither.")

    def validate_parking_lon(self, field: DecimalCommaField) -> None:
        if self.parking_lat.data is None:
            raise ValidationError("Enter the parking latitude too, or neither.")

    def validate_confirmed_deletions(self, field: CheckboxListField) -> None:
        obsolete_activities = {threshold.activity for threshold in self.obsolete_thresholds}
        if not obsolete_activities.issubset(field.data or []):
            raise ValidationError("Tick each box to confirm, or undo your change.")

    def apply_changes(self) -> None:
        del self["confirmed_deletions"]
        self.populate_obj(self.site)
        for threshold in self.obsolete_thresholds:
            self.site.thresholds.remove(threshold)
