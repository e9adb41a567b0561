"""Builds a request for every back office route, so that a new route is tested by default."""

from datetime import timedelta
from io import BytesIO

from flask import current_app
from werkzeug.datastructures import FileStorage

from limni.admin.uploads.pending import replace_upload
from limni.clock import get_current_time
from limni.ingestion.models import SourceStatus
from limni.organisations.models import OrganisationKind
from limni.sites.models import ActivityCode, Photo
from tests import factories


def create_route_arguments(text):
    """Create a partner with one row of each model, using `text` in every text column."""
    organisation = factories.create_organisation(
        name=text, kind=OrganisationKind.PARTNER, website_url=text, feed_url=text
    )
    editor = factories.create_editor(organisation, email=text.lower())
    gauge = factories.create_gauge(organisation_id=organisation.id, name=text, station_code=text)
    factories.create_reading(gauge, observed_at=get_current_time() - timedelta(hours=4))
    site = factories.create_site(
        organisation,
        name=text,
        description=text,
        activities=[ActivityCode.CANOE_KAYAK, ActivityCode.FISHING],
        flow_gauge_id=gauge.id,
        photos=[Photo(image_key="photo")],
        updated_by=editor,
    )
    factories.create_threshold(site, bands=[factories.build_band(label=text)], updated_by=editor)
    alert = factories.create_alert([site], organisation, title=text, body=text, updated_by=editor)
    webcam = factories.create_webcam(site, source_url=text, last_error=text)
    factories.save_row(
        SourceStatus(
            organisation_id=organisation.id, last_error=text, last_error_at=get_current_time()
        )
    )
    return {
        "organisation_id": organisation.id,
        "editor_id": editor.id,
        "gauge_id": gauge.id,
        "site_id": site.id,
        "photo_id": site.photos[0].id,
        "index": 0,
        "activity": "CANOE_KAYAK",
        "alert_id": alert.id,
        "webcam_id": webcam.id,
        "upload_id": create_upload(editor, text),
        "path": "unknown",
    }


def create_upload(editor, text):
    content = (
        f"station\ttime\tflow (m3/s)\n{text}\t2020-06-14 09:00\t1\nother{text}\t{text}\t{text}"
    )
    return replace_upload(editor.id, FileStorage(BytesIO(content.encode()), filename=text))


def build_urls(method, arguments):
    """Return the URL of each back office route that accepts `method`, keyed by endpoint."""
    adapter = current_app.url_map.bind("localhost")
    return {
        rule.endpoint: adapter.build(
            rule.endpoint, {name: arguments[name] for name in rule.arguments}, method
        )
        for rule in current_app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        and rule.endpoint not in ("admin.static", "admin.auth.sign_in")
        and method in rule.methods
    }
