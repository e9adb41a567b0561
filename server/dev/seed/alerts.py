"""Sample alerts, whose times are relative to the current hour."""

from dataclasses import dataclass
from datetime import timedelta

from dev.seed.identifiers import build_sample_id
from dev.seed.organisations import ANGLING_PARTNER, CANOE_PARTNER, OPERATOR, SampleOrganisation
from limni.alerts.models import Alert, AlertType
from limni.database import get_current_time
from limni.sites.models import Site


@dataclass(frozen=True, kw_only=True)
class SampleAlert:
    organisation: SampleOrganisation
    type: AlertType
    title: str
    body: str
    site_names: list[str]
    publication_age: timedelta
    start_offset: timedelta
    duration: timedelta | None


SAMPLE_ALERTS = (
    SampleAlert(
        organisation=CANOE_PARTNER,
        type=AlertType.CLOSURE,
        title="Fallen tree across the channel",
        body="A large alder blocks the whole river on a blind bend, 400 m below the put-in, and "
        "there is nowhere to stop above it. The stretch is closed until the tree is removed.",
        site_names=["La Maronne à Sainte-Eulalie"],
        publication_age=timedelta(hours=2),
        start_offset=timedelta(hours=-2),
        duration=None,
    ),
    SampleAlert(
        organisation=OPERATOR,
        type=AlertType.RELEASE,
        title="Water release below Saint-Étienne-Cantalès",
        body="The dam is releasing about 30 m³/s to make room for the rain that is forecast. The "
        "Cère is fast and cold. Do not wade, and keep off the islands and gravel bars.",
        site_names=["La Cère à Laroquebrou", "La Cère à Biars-sur-Cère"],
        publication_age=timedelta(hours=9),
        start_offset=timedelta(hours=-3),
        duration=timedelta(days=2),
    ),
    SampleAlert(
        organisation=OPERATOR,
        type=AlertType.RELEASE,
        title="Release planned at the Sablier dam",
        body="The flow may reach 120 m³/s within an hour of the start. Be out of the river bed "
        "before then, and move boats and equipment well up the bank.",
        site_names=["La Dordogne à Argentat"],
        publication_age=timedelta(hours=5),
        start_offset=timedelta(hours=6),
        duration=timedelta(hours=4),
    ),
    SampleAlert(
        organisation=OPERATOR,
        type=AlertType.RELEASE,
        title="White-water release on the Vézère",
        body="The Treignac dam will release about 15 m³/s for a downriver race. Expect a strong "
        "current and many boats. Anglers should stay on the bank.",
        site_names=["La Vézère à Peyrissac"],
        publication_age=timedelta(days=2),
        start_offset=timedelta(days=7),
        duration=timedelta(hours=30),
    ),
    SampleAlert(
        organisation=OPERATOR,
        type=AlertType.WORKS,
        title="Car park resurfacing",
        body="Half of the car park is closed. The ramp stays open: launch, then leave your trailer "
        "in the field behind the sailing school.",
        site_names=["Lac de Neuvic"],
        publication_age=timedelta(days=6),
        start_offset=timedelta(days=-4),
        duration=timedelta(days=18),
    ),
    SampleAlert(
        organisation=ANGLING_PARTNER,
        type=AlertType.POLLUTION,
        title="Diesel spill from a storm drain",
        body="There is a film of diesel on the water downstream of the town centre. Avoid contact "
        "with the water, keep dogs out and do not eat your catch.",
        site_names=["La Corrèze à Brive-la-Gaillarde"],
        publication_age=timedelta(hours=20),
        start_offset=timedelta(hours=-20),
        duration=timedelta(days=5),
    ),
    SampleAlert(
        organisation=OPERATOR,
        type=AlertType.OTHER,
        title="Regatta: busy ramp",
        body="About sixty dinghies launch each morning and come back in the late afternoon. Allow "
        "extra time, and keep clear of the course marked by orange buoys.",
        site_names=["Lac de Pareloup"],
        publication_age=timedelta(days=3),
        start_offset=timedelta(days=-1),
        duration=timedelta(days=4),
    ),
)


def build_alert(sample: SampleAlert, sites_by_name: dict[str, Site]) -> Alert:
    alert = Alert(
        id=build_sample_id(sample.title),
        organisation_id=build_sample_id(sample.organisation.name),
        type=sample.type,
        title=sample.title,
        body=sample.body,
        sites=[sites_by_name[name] for name in sample.site_names],
    )
    set_alert_times(alert, sample)
    return alert


def set_alert_times(alert: Alert, sample: SampleAlert) -> None:
    current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    alert.published_at = current_hour - sample.publication_age
    alert.starts_at = current_hour + sample.start_offset
    alert.ends_at = alert.starts_at + sample.duration if sample.duration else None
