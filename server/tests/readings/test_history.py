import math
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from limni.readings.models import Measure
from limni.readings.schemas import ReadingSchema
from tests.factories import create_gauge, create_reading

START = datetime(2026, 6, 1, tzinfo=UTC)
END = START + timedelta(days=30)
SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def gauge(app):
    return create_gauge(id="argentat")


def request_history(client, overrides=None):
    query = {"gaugeId": "argentat", "from": START.isoformat(), "to": END.isoformat()}
    return client.get("/readings", query_string=query | (overrides or {}))


def list_values(client, overrides=None):
    return [reading["value"] for reading in request_history(client, overrides).json]


@pytest.mark.parametrize("measure", Measure)
def test_json_built_by_the_database_equals_the_schema_output(client, gauge, measure):
    reading = create_reading(gauge, measure=measure, value=-647.085, observed_at=START)

    assert request_history(client).json == [ReadingSchema().dump(reading)]


def test_range_without_readings_is_an_empty_list(client):
    assert request_history(client).json == []


def test_readings_of_both_measures_are_in_ascending_time(client, gauge):
    create_reading(gauge, measure=Measure.LEVEL, value=2, observed_at=END)
    create_reading(gauge, measure=Measure.FLOW, value=1, observed_at=START)

    assert list_values(client) == [1, 2]


def test_readings_outside_the_range_are_absent(client, gauge):
    for value, observed_at in enumerate([START - SECOND, START, END, END + SECOND]):
        create_reading(gauge, value=value, observed_at=observed_at)

    assert list_values(client) == [1, 2]


def test_readings_of_another_gauge_are_absent(client):
    create_reading(create_gauge(), observed_at=START)

    assert list_values(client) == []


def test_measure_filters_the_readings(client, gauge):
    create_reading(gauge, measure=Measure.LEVEL, value=0.44, observed_at=START)
    create_reading(gauge, measure=Measure.FLOW, value=21, observed_at=START)

    assert list_values(client, {"measure": "LEVEL"}) == [0.44]


def test_bound_can_have_any_offset(client, gauge):
    create_reading(gauge, value=1, observed_at=START)

    assert list_values(client, {"from": "2026-06-01T02:00:00+02:00"}) == [1]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"to": "2026-07-16T00:00:00Z"}, "to - from is 45 days; the maximum is 30 days."),
        (
            {"to": "2026-05-01T00:00:00Z"},
            "from (2026-06-01T00:00:00+00:00) is after to (2026-05-01T00:00:00+00:00).",
        ),
        ({"from": "yesterday"}, "from: Not a valid datetime."),
        ({"from": "0001-01-01T00:00:00+02:00"}, "from: Not a valid datetime."),
        ({"to": "2026-06-02T00:00:00"}, "to: Not a valid aware datetime."),
        ({"gaugeId": None}, "gaugeId: Missing data for required field."),
        ({"gaugeId": "a\x00b"}, "gaugeId: Not a valid gauge id."),
        ({"measure": "DEPTH"}, "measure: Must be one of: LEVEL, FLOW."),
    ],
)
def test_invalid_parameter_is_a_400_that_names_it(client, overrides, expected_message):
    response = request_history(client, overrides)

    assert response.status_code == 400
    assert response.json == {"code": "INVALID_REQUEST", "message": expected_message}


def test_unknown_gauge_is_a_404_that_names_it(client):
    response = request_history(client, {"gaugeId": "souillac"})

    assert response.status_code == 404
    assert response.json == {"code": "NOT_FOUND", "message": "gaugeId 'souillac' does not exist."}


@pytest.mark.parametrize("value", [math.nan, math.inf, -math.inf])
def test_reading_must_be_finite(gauge, value):
    with pytest.raises(IntegrityError, match="ck_readings_value_finite"):
        create_reading(gauge, value=value)
