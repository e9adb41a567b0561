"""`build_*` returns an unsaved object and `create_*` commits one. Keywords override attributes."""

from itertools import count

from werkzeug.security import generate_password_hash

from limni.accounts.models import User
from limni.alerts.models import Alert, AlertType
from limni.clock import get_current_time
from limni.extensions import db
from limni.organisations.models import Editor, Organisation, OrganisationKind
from limni.readings.models import Gauge, GaugeMeasures, GaugeSource, Measure, Reading
from limni.sites.models import ActivityCode, Band, BandRating, Site, SiteKind, Threshold
from limni.webcams.models import Webcam

EDITOR_PASSWORD = "test-editor-password"

sequence = count(1)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_organisation(**overrides):
    defaults = {"name": f"Organisation {next(sequence)}", "kind": OrganisationKind.OPERATOR}
    return save_row(Organisation(**defaults | overrides))


def create_editor(organisation=None, password=EDITOR_PASSWORD, **overrides):
    defaults = {
        "organisation_id": (organisation or create_organisation()).id,
        "email": f"editor{next(sequence)}@example.org",
        # One iteration keeps the tests fast.
        "password_hash": generate_password_hash(password, method="pbkdf2:sha256:1"),
    }
    return save_row(Editor(**defaults | overrides))


def create_gauge(**overrides):
    number = next(sequence)
    defaults = {
        "id": f"gauge-{number}",
        "source": GaugeSource.FLOOD_SERVICE,
        "station_code": f"P{number:09}",
        "measures": GaugeMeasures.BOTH,
    }
    return save_row(Gauge(**defaults | overrides))


def create_reading(gauge, **overrides):
    defaults = {"measure": Measure.FLOW, "value": 12.3, "observed_at": get_current_time()}
    return save_row(Reading(gauge_id=gauge.id, **defaults | overrides))


def create_site(organisation=None, **overrides):
    is_lake = overrides.get("kind") == SiteKind.LAKE
    defaults = {
        "organisation_id": (organisation or create_organisation()).id,
        "name": f"Site {next(sequence)}",
        "kind": SiteKind.RIVER,
        "lat": 45.09,
        "lon": 1.94,
        "activities": [ActivityCode.LAUNCH_RAMP if is_lake else ActivityCode.CANOE_KAYAK],
    }
    return save_row(Site(**defaults | overrides))


def build_band(**overrides):
    defaults = {"min": 5, "max": 20, "rating": BandRating.GOOD, "label": "Good"}
    return Band(**defaults | overrides)


def create_threshold(site, **overrides):
    defaults = {"activity": site.activities[0], "measure": Measure.FLOW, "bands": [build_band()]}
    return save_row(Threshold(site_id=site.id, **defaults | overrides))


def create_alert(sites, organisation=None, **overrides):
    defaults = {
        "organisation_id": (organisation or create_organisation()).id,
        "type": AlertType.WORKS,
        "title": f"Alert {next(sequence)}",
    }
    return save_row(Alert(sites=sites, **defaults | overrides))


def create_webcam(site, **overrides):
    defaults = {"source_url": "http://127.0.0.1/webcam.jpg"}
    return save_row(Webcam(site_id=site.id, **defaults | overrides))


def create_user(**overrides):
    defaults = {"email": f"user{next(sequence)}@example.org"}
    return save_row(User(**defaults | overrides))
