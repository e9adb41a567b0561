import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text

from limni.extensions import db
from limni.readings.models import UNIT_BY_MEASURE, Measure, Unit

# Each LATERAL subquery is one primary key lookup; DISTINCT ON would read the whole table.
LATEST_READINGS_QUERY = text("""
    SELECT gauges.id AS gauge_id, series.measure, latest.value, latest.observed_at,
           earlier.value AS earlier_value, latest.observed_at - earlier.observed_at AS elapsed
    FROM gauges
    JOIN unnest(enum_range(NULL::measure)) AS series (measure)
        ON gauges.measures::text IN ('BOTH', series.measure::text)
    CROSS JOIN LATERAL (
        SELECT value, observed_at FROM readings
        WHERE gauge_id = gauges.id AND measure = series.measure
        ORDER BY observed_at DESC
        LIMIT 1
    ) AS latest
    LEFT JOIN LATERAL (
        SELECT value, observed_at FROM readings
        WHERE gauge_id = gauges.id AND measure = series.measure
            AND observed_at >= latest.observed_at - interval '120 minutes'
            AND observed_at <= latest.observed_at - interval '30 minutes'
        ORDER BY abs(extract(epoch FROM latest.observed_at - interval '1 hour' - observed_at)),
                 observed_at DESC
        LIMIT 1
    ) AS earlier ON true
    WHERE NOT gauges.suspended AND (:is_unfiltered OR gauges.id = ANY(:gauge_ids))
    ORDER BY gauges.id, series.measure
""")

# PostgreSQL serialises the rows in ReadingSchema's shape, several times faster than Python does.
HISTORY_JSON_QUERY = text("""
    SELECT array_to_json(ARRAY(
        SELECT reading FROM (
            SELECT gauge_id AS "gaugeId", measure, value,
                   CASE measure WHEN 'LEVEL' THEN 'm' ELSE 'm3s' END AS unit,
                   to_char(observed_at, 'YYYY-MM-DD"T"HH24:MI:SS"Z"') AS "observedAt"
            FROM readings
            WHERE gauge_id = :gauge_id AND measure = ANY(CAST(:measures AS measure[]))
                AND observed_at BETWEEN :start AND :end
            ORDER BY observed_at, measure
        ) AS reading
    ))::text
""")


@dataclass(frozen=True)
class LatestReading:
    gauge_id: str
    measure: Measure
    value: float
    unit: Unit
    observed_at: datetime
    hourly_change: float | None


def _compute_hourly_change(
    value: float, earlier_value: float | None, elapsed: timedelta | None
) -> float | None:
    if earlier_value is None or elapsed is None:
        return None
    change = (value - earlier_value) / (elapsed / timedelta(hours=1))
    # Without rounding, 0.30 - 0.20 would fall just short of the app's 0.10 m limit.
    return round(change, 6) if math.isfinite(change) else None


def find_latest_readings(gauge_ids: Collection[str] | None = None) -> list[LatestReading]:
    """Return the newest reading per measure of `gauge_ids`, or of all gauges, unless suspended."""
    parameters = {"is_unfiltered": gauge_ids is None, "gauge_ids": list(gauge_ids or [])}
    return [
        LatestReading(
            gauge_id=row.gauge_id,
            measure=Measure(row.measure),
            value=row.value,
            unit=UNIT_BY_MEASURE[row.measure],
            observed_at=row.observed_at,
            hourly_change=_compute_hourly_change(row.value, row.earlier_value, row.elapsed),
        )
        for row in db.session.execute(LATEST_READINGS_QUERY, parameters)
    ]


def build_history_json(
    gauge_id: str, measures: list[Measure], start: datetime, end: datetime
) -> str:
    """Return the JSON array of the readings with start <= observed_at <= end, oldest first."""
    parameters = {
        "gauge_id": gauge_id,
        "measures": [measure.value for measure in measures],
        "start": start,
        "end": end,
    }
    history_json: str = db.session.execute(HISTORY_JSON_QUERY, parameters).scalar_one()
    return history_json
