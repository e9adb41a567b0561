from collections.abc import Sequence
from datetime import datetime

from flask import Response
from sqlalchemy import select

from limni.api import ApiBlueprint
from limni.changes.models import Resource
from limni.errors import ApiError, ErrorCode
from limni.extensions import db
from limni.readings.models import Gauge, Measure
from limni.readings.queries import LatestReading, build_history_json, find_latest_readings
from limni.readings.schemas import (
    GaugeSchema,
    HistoryQuerySchema,
    LatestReadingSchema,
    ReadingSchema,
)

blueprint = ApiBlueprint("readings", __name__, description="Gauges and their readings.")


@blueprint.get("/gauges")
@blueprint.cached_response(GaugeSchema(many=True), Resource.GAUGES)
def list_gauges() -> Sequence[Gauge]:
    """List every gauge."""
    return db.session.scalars(select(Gauge).order_by(Gauge.id)).all()


@blueprint.get("/readings/latest")
@blueprint.cached_response(LatestReadingSchema(many=True), Resource.READINGS)
def list_latest_readings() -> list[LatestReading]:
    """List the newest reading per gauge and measure. A suspended gauge is absent."""
    return find_latest_readings()


@blueprint.get("/readings")
@blueprint.arguments(HistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ReadingSchema(many=True))
def list_readings(
    gauge_id: str, start: datetime, end: datetime, measure: Measure | None = None
) -> Response:
    """List at most 30 days of one gauge's readings, both bounds included, oldest first."""
    if db.session.get(Gauge, gauge_id) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"gaugeId {gauge_id!r} does not exist.")
    history_json = build_history_json(gauge_id, [measure] if measure else list(Measure), start, end)
    return Response(history_json, content_type="application/json")
