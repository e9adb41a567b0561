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

# ORDER BY makes concurrent upserts lock rows in the same order, which prevents deadlocks.
# xmax is 0 in a row that the statement inserted, and non-zero in one that it updated.
UPSERT = """
    WITH changed AS (
        INSERT INTO readings (gauge_id, measure, observed_at, value)
        SELECT gauge_id, measure, observed_at, value FROM incoming_readings
        ORDER BY gauge_id COLLATE "C", measure, observed_at
        ON CONFLICT (gauge_id, measure, observed_at) DO UPDATE SET value = excluded.value
        WHERE readings.value <> excluded.value
        RETURNING xmax = 0 AS is_added
    )
    SELECT count(*) FILTER (WHERE is_added), count(*) FILTER (WHERE NOT is_added) FROM changed
"""
COUNT_CHANGES = """
    SELECT count(*) FILTER (WHERE stored.value IS NULL),
           count(*) FILTER (WHERE stored.value <> incoming.value)
    FROM incoming_readings AS incoming
    LEFT JOIN readings AS stored USING (gauge_id, measure, observed_at)
"""
LIST_CORRECTIONS = """
    SELECT gauge_id, measure, observed_at, stored.value, incoming.value
    FROM incoming_readings AS incoming
    JOIN readings AS stored USING (gauge_id, measure, observed_at)
    WHERE stored.value <> incoming.value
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
    row_count = _stage_rows(rows)
    added_count, corrected_count = db.session.execute(text(UPSERT)).one()
    db.session.execute(text(DROP_STAGING_TABLE))
    return UpsertCounts(added_count, corrected_count, row_count - added_count - corrected_count)


def compare_readings(
    rows: Iterable[ReadingRow], max_correction_count: int
) -> tuple[UpsertCounts, list[Correction]]:
    """Return the counts and the newest corrections that `upsert_readings` would produce."""
    row_count = _stage_rows(rows)
    # Autovacuum gathers no statistics on temporary tables, and the joins need them.
    db.session.execute(text("ANALYZE incoming_readings"))
    added_count, corrected_count = db.session.execute(text(COUNT_CHANGES)).one()
    corrections = [
        Correction(gauge_id, Measure(measure), observed_at, stored_value, new_value)
        for gauge_id, measure, observed_at, stored_value, new_value in db.session.execute(
            text(LIST_CORRECTIONS), {"limit": min(corrected_count, max_correction_count)}
        )
    ]
    db.session.execute(text(DROP_STAGING_TABLE))
    unchanged_count = row_count - added_count - corrected_count
    return UpsertCounts(added_count, corrected_count, unchanged_count), corrections


def _stage_rows(rows: Iterable[ReadingRow]) -> int:
    db.session.execute(text(CREATE_STAGING_TABLE))
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        with cursor.copy(COPY_TO_STAGING_TABLE) as copy:
            # The binary format of an enum is the text of its label.
            copy.set_types(["text", "text", "timestamptz", "float8"])
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount
