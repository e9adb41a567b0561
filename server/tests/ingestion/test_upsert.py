import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from limni.changes.models import Revision
from limni.extensions import db
from limni.ingestion.upsert import ReadingRow, UpsertCounts, upsert_readings
from limni.readings.models import Measure
from tests.factories import create_gauge
from tests.ingestion.support import NOW, list_stored_values


@pytest.fixture(autouse=True)
def gauge(app):
    return create_gauge(id="gauge")


def build_rows(*values):
    return [
        ReadingRow("gauge", Measure.LEVEL, NOW + timedelta(minutes=index), value)
        for index, value in enumerate(values)
    ]


def test_replaces_value_with_same_timestamp():
    upsert_readings(build_rows(0.36))

    upsert_readings(build_rows(0.9))

    assert list_stored_values() == [0.9]


def test_counts_added_corrected_and_unchanged_rows():
    upsert_readings(build_rows(1, 1, 1))

    counts = upsert_readings(build_rows(1, 2, 2, 3, 3, 3))

    assert counts == UpsertCounts(added_count=3, corrected_count=2, unchanged_count=1)


def test_accepts_no_rows():
    assert upsert_readings([]) == UpsertCounts(0, 0, 0)


def test_unchanged_rows_record_no_revision():
    upsert_readings(build_rows(0.36))
    revision_ids = set(db.session.scalars(select(Revision.id)))

    upsert_readings(build_rows(0.36))

    assert set(db.session.scalars(select(Revision.id))) == revision_ids


def test_concurrent_upserts_in_opposite_order_store_each_row_once(app):
    rows = build_rows(*range(10_000))
    barrier = threading.Barrier(2, timeout=10)

    def upsert_in_own_session(ordered_rows):
        with app.app_context():
            barrier.wait()
            counts = upsert_readings(ordered_rows)
            db.session.commit()
            return counts.added_count

    with ThreadPoolExecutor(2) as executor:
        added_counts = list(executor.map(upsert_in_own_session, [rows, rows[::-1]]))

    assert sum(added_counts) == len(list_stored_values()) == 10_000
