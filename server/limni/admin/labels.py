"""The label, icon and colour tone of each enum value."""

from typing import NamedTuple

from limni.alerts.models import AlertType
from limni.readings.models import GaugeMeasures, GaugeSource, Measure
from limni.sites.models import ActivityCode, BandRating, SiteKind


class Appearance(NamedTuple):
    label: str
    icon: str = ""
    tone: str = "accent"


# Keys compare as strings, so Measure and OrganisationKind share the gauge enums' entries.
APPEARANCES: dict[str, Appearance] = {
    ActivityCode.CANOE_KAYAK: Appearance("Canoe-kayak", "kayaking"),
    ActivityCode.FISHING: Appearance("River fishing", "fish"),
    ActivityCode.LAUNCH_RAMP: Appearance("Launch ramp", "slope-downhill"),
    ActivityCode.RAFTING: Appearance("Rafting", "rowing"),
    ActivityCode.NAVIGATION: Appearance("Navigation", "sail-boat"),
    AlertType.CLOSURE: Appearance("Closure", "cancel", "danger"),
    AlertType.RELEASE: Appearance("Release", "waves-arrow-up", "caution"),
    AlertType.POLLUTION: Appearance("Pollution", "water-alert-outline", "caution"),
    AlertType.WORKS: Appearance("Works", "hammer-wrench", "neutral"),
    AlertType.OTHER: Appearance("Other", "information-outline", "neutral"),
    BandRating.GOOD: Appearance("Good", "check-bold", "good"),
    BandRating.CAUTION: Appearance("Caution", "exclamation-thick", "caution"),
    BandRating.NOT_PRACTICABLE: Appearance("Not practicable", "close-thick", "danger"),
    GaugeMeasures.LEVEL: Appearance("Level"),
    GaugeMeasures.FLOW: Appearance("Flow"),
    GaugeMeasures.BOTH: Appearance("Level and flow"),
    GaugeSource.OPERATOR: Appearance("Operator"),
    GaugeSource.PARTNER: Appearance("Partner"),
    GaugeSource.FLOOD_SERVICE: Appearance("Flood service"),
    SiteKind.LAKE: Appearance("Lake"),
    SiteKind.RIVER: Appearance("River"),
}
UNIT_SYMBOLS = {Measure.LEVEL: "m", Measure.FLOW: "m³/s"}


def get_appearance(member: str) -> Appearance:
    return APPEARANCES[member]


def get_label(member: str) -> str:
    return APPEARANCES[member].label


def get_unit_symbol(measure: Measure) -> str:
    return UNIT_SYMBOLS[measure]
