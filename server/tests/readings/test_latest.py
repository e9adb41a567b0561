from datetime import UTC, datetime, timedelta

import pytest

from limni.extensions import db
from limni.readings.models import GaugeMeasures, Measure
from limni.readings.queries import find_latest_readings
from tests.factories import create_gauge, create_reading

NOW = datetime(2026, 6, 1, 12, tzinfo=UTC)


@pytest.fixture
def gauge(app):
    return create_gauge()


def create_series(gauge, value_by_minutes_ago, measure=Measure.FLOW):
    for minutes_ago, value in value_by_minutes_ago.items():
        observed_at = NOW - timedelta(minutes=minutes_ago)
        create_reading(gauge, measure=measure, value=value, observed_at=observed_at)


def list_latest_values(client, field):
    return [reading[field] for reading in client.get("/readings/latest").json]


def test_each_measure_has_its_own_latest_reading(client, gauge):
    create_series(gauge, {0: -0.19}, Measure.LEVEL)
    create_series(gauge, {480: 21}, Measure.FLOW)

    shared_fields = {"gaugeId": gauge.id, "hourlyChange": None}
    assert client.get("/readings/latest").json == [
        {"measure": "LEVEL", "value": -0.19, "unit": "m", "observedAt": "2026-06-01T12:00:00Z"}
        | shared_fields,
        {"measure": "FLOW", "value": 21, "unit": "m3s", "observedAt": "2026-06-01T04:00:00Z"}
        | shared_fields,
    ]


def test_old_reading_that_arrives_late_is_not_the_latest(client, gauge):
    create_series(gauge, {0: 18})
    create_series(gauge, {15: 6})

    assert list_latest_values(client, "value") == [18]


def test_suspended_gauge_disappears_at_once(client, gauge):
    create_series(gauge, {0: 18})
    client.get("/readings/latest")

    gauge.suspended = True
    db.session.commit()

    assert client.get("/readings/latest").json == []


def test_measure_that_the_gauge_no_longer_reports_is_absent(client):
    create_series(create_gauge(measures=GaugeMeasures.LEVEL), {0: 18}, Measure.FLOW)

    assert client.get("/readings/latest").json == []


@pytest.mark.parametrize("gauge_ids", [["argentat"], []])
def test_latest_readings_can_be_limited_to_some_gauges(gauge, gauge_ids):
    create_series(gauge, {0: 18})
    create_series(create_gauge(id="argentat"), {0: 21})

    assert [reading.gauge_id for reading in find_latest_readings(gauge_ids)] == gauge_ids


def test_hourly_change_uses_the_reading_nearest_to_an_hour_earlier(client, gauge):
    create_series(gauge, {0: 18, 30: 17, 55: 9, 60: 6, 65: 5, 120: 1})

    assert list_latest_values(client, "hourlyChange") == [12]


@pytest.mark.parametrize(("minutes_ago", "expected_change"), [(30, -12), (90, -4), (120, -3)])
def test_hourly_change_is_scaled_to_one_hour(client, gauge, minutes_ago, expected_change):
    create_series(gauge, {0: 4, minutes_ago: 10})

    assert list_latest_values(client, "hourlyChange") == [expected_change]


@pytest.mark.parametrize("minutes_ago", [29, 121])
def test_hourly_change_is_null_with_no_reading_30_to_120_minutes_earlier(
    client, gauge, minutes_ago
):
    create_series(gauge, {0: 18, minutes_ago: 6})

    assert list_latest_values(client, "hourlyChange") == [None]


def test_hourly_change_accepts_an_earlier_value_of_zero(client, gauge):
    create_series(gauge, {0: 2, 60: 0})

    assert list_latest_values(client, "hourlyChange") == [2]


def test_rise_of_ten_centimetres_has_no_floating_point_error(client, gauge):
    create_series(gauge, {0: 0.30, 60: 0.20}, Measure.LEVEL)

    assert list_latest_values(client, "hourlyChange") == [0.10]


def test_hourly_change_ignores_other_gauges_and_measures(client, gauge):
    create_series(gauge, {0: 18}, Measure.FLOW)
    create_series(gauge, {60: 1}, Measure.LEVEL)
    create_series(create_gauge(), {60: 6}, Measure.FLOW)

    assert list_latest_values(client, "hourlyChange") == [None, None, None]


def test_hourly_change_that_overflows_is_null(client, gauge):
    create_series(gauge, {0: 1.7e308, 30: 0})

    assert list_latest_values(client, "hourlyChange") == [None]
