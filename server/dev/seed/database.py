from sqlalchemy import select

from dev.seed.alerts import SAMPLE_ALERTS, build_alert, set_alert_times
from dev.seed.identifiers import build_sample_id
from dev.seed.images import store_sample_images
from dev.seed.organisations import SAMPLE_ORGANISATIONS, build_organisation
from dev.seed.sites import build_site, load_sample_sites
from limni.alerts.models import Alert
from limni.extensions import db
from limni.media.queries import find_referenced_keys
from limni.media.storage import get_image_path
from limni.organisations.models import Organisation


def seed_database() -> None:
    """Insert the sample content into an empty database, or bring an earlier seed up to date."""
    if db.session.scalars(select(Organisation)).first() is None:
        _insert_samples()
    else:
        _reschedule_alerts()
        _restore_missing_images()
    db.session.commit()


def _insert_samples() -> None:
    image_keys = store_sample_images()
    sites_by_name = {sample.name: build_site(sample, image_keys) for sample in load_sample_sites()}
    db.session.add_all(build_organisation(sample) for sample in SAMPLE_ORGANISATIONS)
    db.session.add_all(sites_by_name.values())
    db.session.add_all(build_alert(sample, sites_by_name) for sample in SAMPLE_ALERTS)


def _reschedule_alerts() -> None:
    """Move the sample alerts to the present, except those that an editor changed or deleted."""
    for sample in SAMPLE_ALERTS:
        alert = db.session.get(Alert, build_sample_id(sample.title))
        if alert is not None and alert.updated_by_id is None:
            set_alert_times(alert, sample)


def _restore_missing_images() -> None:
    # A new clone has an empty MEDIA_DIRECTORY, but can find the database of an earlier clone.
    if not all(get_image_path(key).exists() for key in find_referenced_keys()):
        store_sample_images()
