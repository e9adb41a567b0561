import json
from datetime import datetime, timedelta

import pytest
from werkzeug import Response

from limni.extensions import db
from limni.ingestion import hubeau
from tests.factories import create_gauge
from tests.ingestion.flood_service.support import (
    build_next_url,
    list_parameter_values,
    queue_page,
)
from tests.ingestion.support import (
    NOW,
    build_observation,
    build_page,
    list_stored_values,
)

MONTH_AGO = "2026-11-15T14:00:00Z"
HOUR = timedelta(hours=1)


def serve_station(upstream, observed_times):
    """Serve the items of the list `observed_times` that are in the requested window."""

    def respond_with_window(request):
        start = datetime.fromisoformat(request.args["date_debut_obs"])
        times = [time for time in observed_times if time >= start]
        page = build_page(*(build_observation(date_obs=time.isoformat()) for time in times))
        return Response(json.dumps(page))

    upstream.expect_request("/observations_tr").respond_with_handler(respond_with_window)


def test_backfills_new_gauge_after_updating_known_gauges(upstream, run_pull):
    serve_station(upstream, [NOW - HOUR])
    run_pull()
    create_gauge(station_code="P0")
    upstream.clear_log()

    run_pull()

    assert list_parameter_values(upstream, "code_entite") == ["P1", "P0"]
    assert list_parameter_values(upstream, "date_debut_obs") == ["2026-12-15T09:00:00Z", MONTH_AGO]


def test_backfills_gauge_whose_station_code_changed(upstream, run_pull, gauge):
    serve_station(upstream, [NOW - HOUR])
    run_pull()
    gauge.station_code = "P2"
    db.session.commit()

    run_pull()

    assert list_parameter_values(upstream, "date_debut_obs") == [MONTH_AGO, MONTH_AGO]


def test_resumes_before_last_complete_pull_after_outage_of_one_day(upstream, run_pull, clock):
    serve_station(upstream, [NOW - HOUR])
    run_pull()
    clock.shift(timedelta(hours=12))
    queue_page(upstream, build_observation(), next_url=build_next_url(upstream))
    upstream.expect_oneshot_request("/observations_tr").respond_with_data(status=503)
    run_pull()
    clock.shift(timedelta(hours=12))

    run_pull()

    assert list_parameter_values(upstream, "date_debut_obs")[-1] == "2026-12-15T09:00:00Z"


def test_start_stays_within_one_month_after_longer_outage(upstream, run_pull, clock):
    serve_station(upstream, [NOW - HOUR])
    clock.move_to(NOW - timedelta(days=90))
    run_pull()
    clock.move_to(NOW)

    run_pull()

    assert list_parameter_values(upstream, "date_debut_obs")[-1] == MONTH_AGO


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2026-03-15T12:00Z", "2026-02-15T14:00Z"),
        ("2026-03-31T12:00Z", "2026-03-03T14:00Z"),
        ("2026-01-15T12:00Z", "2025-12-16T12:00Z"),
    ],
)
def test_earliest_start_is_within_one_calendar_month(now, expected):
    start = hubeau.compute_earliest_start(datetime.fromisoformat(now))

    assert start == datetime.fromisoformat(expected)


def test_splits_stations_to_respect_url_length_limit(upstream, run_pull):
    for _ in range(170):
        create_gauge()
    serve_station(upstream, [NOW - HOUR])
    run_pull()
    upstream.clear_log()

    run_pull()

    assert len(",".join(list_parameter_values(upstream, "code_entite")).split(",")) == 171
    assert max(len(request.full_path) for request, _ in upstream.log) < 1800


@pytest.mark.parametrize("delay_hours", [4, 25, 46])
def test_late_readings_are_stored_by_the_next_pull(upstream, run_pull, delay_hours):
    observed_times = [NOW - (delay_hours + 1) * HOUR]
    serve_station(upstream, observed_times)
    run_pull()
    observed_times += [NOW - delay_hours * HOUR]

    assert "1 added" in run_pull().output


def test_backlog_is_stored_after_a_pull_that_failed_on_its_second_page(upstream, run_pull):
    observed_times = [NOW - 25 * HOUR]
    serve_station(upstream, observed_times)
    run_pull()
    observed_times += [NOW - 24 * HOUR, NOW - HOUR]
    queue_page(upstream, build_observation(), next_url=build_next_url(upstream))
    upstream.expect_oneshot_request("/observations_tr").respond_with_data(status=503)
    run_pull()

    run_pull()

    assert len(list_stored_values()) == 3


@pytest.mark.parametrize("observed_times", [[], [NOW - 240 * HOUR]], ids=["never seen", "stopped"])
def test_inactive_station_is_pulled_for_two_days_only(upstream, run_pull, observed_times):
    serve_station(upstream, observed_times)

    for _ in range(3):
        run_pull()

    assert list_parameter_values(upstream, "date_debut_obs")[1:] == ["2026-12-13T12:00:00Z"] * 2


def test_inactive_station_is_backfilled_once_a_day(upstream, run_pull, clock):
    serve_station(upstream, [])
    clock.move_to(NOW - 13 * HOUR)
    run_pull()
    clock.move_to(NOW)

    run_pull()
    run_pull()

    start_times = list_parameter_values(upstream, "date_debut_obs")
    assert start_times[1:] == [MONTH_AGO, "2026-12-13T12:00:00Z"]


@pytest.fixture
def resumed_station(upstream, run_pull):
    """A station that has just sent its backlog, after ten days without a reading."""
    observed_times = [NOW - 240 * HOUR]
    serve_station(upstream, observed_times)
    run_pull()
    observed_times += [NOW - 239 * HOUR, NOW - HOUR]


def test_resumed_station_has_its_whole_backlog_after_two_pulls(resumed_station, run_pull):
    run_pull()
    run_pull()

    assert len(list_stored_values()) == 3


def test_resumed_station_returns_to_the_usual_window(resumed_station, upstream, run_pull):
    for _ in range(3):
        run_pull()

    assert list_parameter_values(upstream, "date_debut_obs")[-1] == "2026-12-15T09:00:00Z"
