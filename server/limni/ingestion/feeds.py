"""Pulls the readings table that an organisation publishes at its feed URL."""

import uuid
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, select

from limni.config import get_settings
from limni.extensions import db
from limni.ingestion.file_import import ImportReport, store_import
from limni.ingestion.limits import MAX_FILE_BYTES
from limni.ingestion.source_status import record_pull
from limni.organisations.models import Organisation, OrganisationKind
from limni.readings.models import Gauge, GaugeSource
from limni.upstream import fetch_url

FEED_TIMEOUT_SECONDS = 30


class Feed(NamedTuple):
    organisation_id: uuid.UUID
    organisation_name: str
    organisation_kind: OrganisationKind
    url: str


def list_feeds(*conditions: ColumnElement[bool]) -> list[Feed]:
    """Return the feeds of the organisations that match `conditions`."""
    query = select(Organisation).where(*conditions).order_by(Organisation.name)
    return [
        Feed(organisation.id, organisation.name, organisation.kind, organisation.feed_url)
        for organisation in db.session.scalars(query)
        if organisation.feed_url
    ]


def pull_feed(feed: Feed) -> ImportReport:
    """Store the feed's readings of its organisation's gauges, and record the source's status."""
    # Ends the transaction, so that no connection is held during the request.
    db.session.commit()
    return record_pull(feed.organisation_id, lambda: _fetch_and_store(feed))


def _fetch_and_store(feed: Feed) -> ImportReport:
    body = fetch_url(
        feed.url,
        timeout_seconds=FEED_TIMEOUT_SECONDS,
        max_bytes=MAX_FILE_BYTES,
        allowed_hosts=get_settings().fetch_allowed_hosts,
    )
    return store_import(body, _list_gauges(feed))


def _list_gauges(feed: Feed) -> Sequence[Gauge]:
    is_owned = Gauge.organisation_id == feed.organisation_id
    if feed.organisation_kind is OrganisationKind.OPERATOR:
        # `flask gauges add --source OPERATOR` does not require an organisation.
        is_owned |= Gauge.organisation_id.is_(None) & (Gauge.source == GaugeSource.OPERATOR)
    query = select(Gauge).where(is_owned, Gauge.source != GaugeSource.FLOOD_SERVICE)
    return db.session.scalars(query).all()
