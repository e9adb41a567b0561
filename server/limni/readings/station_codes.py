"""The station code rules that the back office and `flask gauges add` share."""

import re
import uuid

from sqlalchemy import func, select

from limni.extensions import db
from limni.readings.models import Gauge, GaugeSource

# Hub'Eau reads "," as a separator and "*" as a wildcard, in a request that other gauges share.
FLOOD_SERVICE_CODE_PATTERN = re.compile(r"[A-Z0-9]+")
FLOOD_SERVICE_CODE_RULE = (
    "A flood service code has only capital letters and digits, as in P135001001."
)


def is_station_code_valid(source: GaugeSource, station_code: str) -> bool:
    if source is not GaugeSource.FLOOD_SERVICE:
        return True
    return FLOOD_SERVICE_CODE_PATTERN.fullmatch(station_code) is not None


def list_station_gauge_ids(
    source: GaugeSource, station_code: str, organisation_id: uuid.UUID | None
) -> list[str]:
    """Return the gauges that get the source's readings of `station_code`, in any case."""
    query = select(Gauge.id).where(
        Gauge.source == source, func.lower(Gauge.station_code) == func.lower(station_code)
    )
    if source is GaugeSource.PARTNER:
        query = query.filter_by(organisation_id=organisation_id)
    return list(db.session.scalars(query))
