"""Bulk storage of readings: COPY into a temporary table, then one set-based statement."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, cast

import psycopg
from sqlalchemy import text

from limni.extensions import db
from limni.readings.models import Measure

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE incoming_readings (
        gauge_id text, measure measure, observed_at timestamptz, value float8
    )
"""
COPY_TO_STAGING_TABLE = "COPY incoming_readings FROM STDIN (FORMAT BINARY)"
DROP_STAGING_TABLE = "DROP TABLE incoming_readings"

# Serialises the upserts of each gauge; the fixed order prevents deadlocks. New rows can then use
# a plain INSERT, which is faster than ON CONFLICT. Row locks on gauges would block the editors.
LOCK_GAUGES = """
    SELECT pg_advisory_xact_lock(hashtext('readings'), lock_key)
    FROM (SELECT DISTINCT hashtext(gauge_id) AS lock_key FROM incoming_readings ORDER BY 1) AS keys
"""
# A subquery always uses the primary key, whereas a join may be planned as a scan of all readings.
# In primary key order, consecutive look-ups and inserts share their index pages.
WITH_STORED_VALUES = """
    WITH compared AS MATERIALIZED (
        SELECT incoming.*, (
            SELECT value FROM readings
            WHERE gauge_id = incoming.gauge_id
              AND measure = incoming.measure
              AND observed_at = incoming.observed_at
        ) AS stored_value
        FROM incoming_readings AS incoming
        ORDER BY gauge_id, measure, observed_at
    )
"""
SELECT_COUNTS = """
    SELECT count(*) FILTER (WHERE stored_value IS NULL),
           count(*) FILTER (WHERE stored_value <> value),
           count(*) FILTER (WHERE stored_value = value)
    FROM compared
"""
UPSERT = f"""
    {WITH_STORED_VALUES},
    added AS (
        INSERT INTO readings (gauge_id, measure, observed_at, value)
        SELECT gauge_id, measure, observed_at, value FROM compared WHERE stored_value IS NULL
    ),
    corrected AS (
        INSERT INTO readings (gauge_id, measure, observed_at, value)
        SELECT gauge_id, measure, observed_at, value FROM compared WHERE stored_value <> value
        ON CONFLICT (gauge_id, measure, observed_at) DO UPDATE SET value = excluded.value
    )
    {SELECT_COUNTS}
"""
COUNT_CHANGES = f"{WITH_STORED_VALUES} {SELECT_COUNTS}"
LIST_CORRECTIONS = f"""
    {WITH_STORED_VALUES}
    SELECT gauge_id, measure, observed_at, stored_value, value FROM compared
    WHERE stored_value <> value
    ORDER BY observed_at DESC, gauge_id, measure
    LIMIT :limit
"""


class ReadingRow(NamedTuple):
    gauge_id: str
    measure: Measure
    observed_at: datetime
    value: float


class Correction(NamedTuple):
    gauge_id: str
    measure: Measure
    observed_at: datetime
    stored_value: float
    new_value: float


@dataclass(frozen=True)
class UpsertCounts:
    added_count: int
    corrected_count: int
    unchanged_count: int


def upsert_readings(rows: Iterable[ReadingRow]) -> UpsertCounts:
    """Insert `rows`, which must be unique by gauge, measure and time, replacing stored values.

    The caller commits, and does so after each call: the lock order holds only within one call.
    """
    _stage_rows(rows)
    db.session.execute(text(LOCK_GAUGES))
    counts = UpsertCounts(*db.session.execute(text(UPSERT)).one())
    db.session.execute(text(DROP_STAGING_TABLE))
    return counts


def compare_readings(
    rows: Iterable[ReadingRow], max_correction_count: int
) -> tuple[UpsertCounts, list[Correction]]:
    """Return the counts and the newest corrections that `upsert_readings` would produce."""
    _stage_rows(rows)
    counts = UpsertCounts(*db.session.execute(text(COUNT_CHANGES)).one())
    corrections = [
        Correction(gauge_id, Measure(measure), observed_at, stored_value, new_value)
        for gauge_id, measure, observed_at, stored_value, new_value in db.session.execute(
            text(LIST_CORRECTIONS), {"limit": min(counts.corrected_count, max_correction_count)}
        )
    ]
    db.session.execute(text(DROP_STAGING_TABLE))
    return counts, corrections


def _stage_rows(rows: Iterable[ReadingRow]) -> None:
    db.session.execute(text(CREATE_STAGING_TABLE))
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_TO_STAGING_TABLE) as copy:
        # The binary format of an enum is the text of its label.
        copy.set_types(["text", "text", "timestamptz", "float8"])
        for row in rows:
            copy.write_row(row)
