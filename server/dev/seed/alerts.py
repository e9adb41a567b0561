"""Builds the alerts of alerts.toml, whose times are relative to the current hour."""

from datetime import timedelta

from pydantic import BaseModel

from dev.seed.files import load_seed_file
from dev.seed.identifiers import build_sample_id
from limni.alerts.models import Alert, AlertType
from limni.clock import get_current_time
from limni.sites.models import Site


class SampleAlert(BaseModel, extra="forbid"):
    organisation_name: str
    type: AlertType
    title: str
    body: str
    site_names: list[str]
    publication_offset_hours: int
    start_offset_hours: int
    end_offset_hours: int | None = None


SAMPLE_ALERTS = [SampleAlert(**values) for values in load_seed_file("alerts.toml")["alerts"]]


def build_alert(sample: SampleAlert, sites_by_name: dict[str, Site]) -> Alert:
    alert = Alert(
        id=build_sample_id(sample.title),
        organisation_id=build_sample_id(sample.organisation_name),
        type=sample.type,
        title=sample.title,
        body=sample.body,
        sites=[sites_by_name[name] for name in sample.site_names],
    )
    set_alert_times(alert, sample)
    return alert


def set_alert_times(alert: Alert, sample: SampleAlert) -> None:
    current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    alert.published_at = current_hour + timedelta(hours=sample.publication_offset_hours)
    alert.starts_at = current_hour + timedelta(hours=sample.start_offset_hours)
    if sample.end_offset_hours is not None:
        alert.ends_at = current_hour + timedelta(hours=sample.end_offset_hours)
