import re

from wtforms import (
    FieldList,
    Form,
    FormField,
    RadioField,
    SelectField,
    StringField,
    ValidationError,
)
from wtforms.validators import DataRequired, InputRequired, Length, Optional

from limni.admin.editing import VersionedForm
from limni.admin.fields import DecimalCommaField, add_field_error, build_enum_choices, strip_text
from limni.admin.sites.queries import get_gauges_by_measure
from limni.admin.thresholds.segments import Segment
from limni.readings.models import Measure
from limni.sites.models import Band, BandRating, Site, SiteKind, Threshold

MAX_BAND_COUNT = 12
THOUSANDS_PATTERN = re.compile(r"[1-9]\d?,\d{3}")
# A new threshold's rows. They have no bounds, so they cannot be saved as they are.
INITIAL_BANDS_BY_KIND = {
    SiteKind.RIVER: [
        {"rating": BandRating.NOT_PRACTICABLE, "label": "Too low"},
        {"rating": BandRating.GOOD, "label": "Ideal"},
        {"rating": BandRating.CAUTION, "label": "Strong current"},
        {"rating": BandRating.NOT_PRACTICABLE, "label": "Too high"},
    ],
    SiteKind.LAKE: [
        {"rating": BandRating.NOT_PRACTICABLE, "label": "Too low"},
        {"rating": BandRating.CAUTION, "label": "Light boats only"},
        {"rating": BandRating.GOOD, "label": "All boats"},
        {"rating": BandRating.NOT_PRACTICABLE, "label": "Too high"},
    ],
}


class BandForm(Form):
    min = DecimalCommaField("From", [Optional()])
    max = DecimalCommaField("Below", [Optional()])
    rating = SelectField(
        "Rating",
        [InputRequired()],
        coerce=BandRating,
        choices=build_enum_choices(BandRating),
        default=BandRating.NOT_PRACTICABLE,
    )
    label = StringField(
        "Label", [DataRequired("Enter a label."), Length(max=60)], filters=[strip_text]
    )

    def build_band(self) -> Band:
        return Band(**self.data)

    def check_thousands_separators(self) -> None:
        """Refuse a flow such as 1,200, since both 1.2 and 1200 m³/s are plausible."""
        for field in (self.min, self.max):
            text = strip_text(field.raw_data[0] if field.raw_data else None)
            if THOUSANDS_PATTERN.fullmatch(text):
                options = f"{text.replace(',', '.')} or {text.replace(',', '')}"
                add_field_error(field, f"{text} can be read in two ways. Write {options}.")

    def check_bounds(self, earlier_bands: list[Band]) -> None:
        band = self.build_band()
        segment = Segment.from_band(band)
        if band.min is None and band.max is None:
            add_field_error(self.min, "Enter at least one bound, or remove this band.")
        elif segment.lower >= segment.upper:
            add_field_error(self.max, "“Below” must be greater than “From”.")
        else:
            for earlier_band in earlier_bands:
                earlier_segment = Segment.from_band(earlier_band)
                if segment.overlaps_segment(earlier_segment):
                    field = self.min if segment.lower in earlier_segment else self.max
                    add_field_error(field, f"This band overlaps “{earlier_band.label}”.")
                    return


class ThresholdForm(VersionedForm):
    measure = RadioField(
        "Measure",
        [InputRequired("Choose a measure.")],
        coerce=Measure,
        choices=build_enum_choices([Measure.FLOW, Measure.LEVEL]),
    )
    bands = FieldList(FormField(BandForm))

    def __init__(self, site: Site, threshold: Threshold | None) -> None:
        self.gauges = get_gauges_by_measure(site)
        # The gauges are part of the version, because bands only apply to one gauge's scale.
        gauge_ids = f"{site.level_gauge_id}/{site.flow_gauge_id}"
        if threshold:
            version = f"{gauge_ids}/{threshold.id}/{threshold.version}"
            super().__init__(version=version, measure=threshold.measure, bands=threshold.bands)
        else:
            is_flow = site.kind is SiteKind.RIVER and Measure.FLOW in self.gauges
            measure = Measure.FLOW if is_flow else Measure.LEVEL
            bands = INITIAL_BANDS_BY_KIND[site.kind]
            super().__init__(version=gauge_ids, measure=measure, bands=bands)
        # Validation collects the rows that have no error.
        self.valid_bands: list[Band] = []

    def validate_measure(self, field: RadioField) -> None:
        if field.data not in self.gauges:
            raise ValidationError(f"None of this site’s gauges reports {field.data.lower()}.")

    def validate_bands(self, field: "FieldList[FormField[BandForm]]") -> None:
        if not 1 <= len(field) <= MAX_BAND_COUNT:
            raise ValidationError(f"A threshold has 1 to {MAX_BAND_COUNT} bands.")
        for row in (entry.form for entry in field):
            if self.measure.data is Measure.FLOW:
                row.check_thousands_separators()
            if not row.errors:
                row.check_bounds(self.valid_bands)
            if not row.errors:
                self.valid_bands.append(row.build_band())
        if len(self.valid_bands) < len(field):
            raise ValidationError("Correct the marked bands.")
