from datetime import timedelta

import pytest

from limni.ingestion import hubeau
from limni.ingestion.flood_service import pull_flood_service
from limni.readings.models import GaugeMeasures
from tests.factories import create_gauge, create_reading
from tests.ingestion.flood_service.support import build_next_url, list_parameter_values, queue_page
from tests.ingestion.support import (
    NOW,
    build_observation,
    build_page,
    get_source_status,
    list_stored_values,
)


@pytest.mark.parametrize(
    ("quantity", "result", "expected"), [("H", -345.0, -0.345), ("Q", 47800, 47.8)]
)
def test_converts_millimetres_and_litres_per_second(upstream, run_pull, quantity, result, expected):
    queue_page(upstream, build_observation(grandeur_hydro=quantity, resultat_obs=result))

    run_pull()

    assert list_stored_values() == [expected]


def test_repeated_pull_changes_nothing(upstream, run_pull):
    upstream.expect_request("/observations_tr").respond_with_json(build_page(build_observation()))
    run_pull()

    result = run_pull()

    assert "0 added, 0 corrected, 1 unchanged" in result.output


def test_follows_next_link_to_empty_last_page(upstream, run_pull):
    queue_page(upstream, build_observation(), next_url=build_next_url(upstream))
    queue_page(upstream)

    result = run_pull()

    assert result.exit_code == 0
    assert list_parameter_values(upstream, "cursor") == [None, "2"]


def test_next_link_on_another_host_fails_and_keeps_earlier_pages(upstream, run_pull):
    other_host_url = f"http://localhost:{upstream.port}/observations_tr"
    queue_page(upstream, build_observation(), next_url=other_host_url)

    result = run_pull()

    assert result.exit_code == 1
    assert "another host" in result.output
    assert list_stored_values() == [0.36]


def test_endless_pagination_fails(upstream, run_pull, monkeypatch):
    monkeypatch.setattr(hubeau, "MAX_PAGE_COUNT", 3)
    page = build_page(build_observation(), next_url=build_next_url(upstream))
    upstream.expect_request("/observations_tr").respond_with_json(page)

    assert "more than 3 pages" in run_pull().output


@pytest.mark.parametrize(
    "invalid_row",
    [
        build_observation(code_station=None),
        build_observation(code_station="OTHER"),
        build_observation(resultat_obs=None),
        build_observation(resultat_obs=True),
        build_observation(resultat_obs=float("nan")),
        build_observation(resultat_obs=-9999),
        build_observation(grandeur_hydro="T"),
        build_observation(date_obs="yesterday"),
        build_observation(date_obs="2026-12-15T12:11:00Z"),
        "not an object",
        None,
    ],
)
def test_invalid_row_is_counted_and_costs_only_itself(upstream, run_pull, invalid_row):
    queue_page(upstream, invalid_row, build_observation(date_obs="2026-12-15T10:00:00Z"))

    assert "1 added, 0 corrected, 0 unchanged, 1 skipped" in run_pull().output


def test_keeps_row_qualified_as_doubtful(upstream, run_pull):
    queue_page(upstream, build_observation(code_qualification_obs=12))

    run_pull()

    assert list_stored_values() == [0.36]


def test_skips_measure_that_gauge_does_not_report(upstream, run_pull):
    create_gauge(station_code="P2", measures=GaugeMeasures.LEVEL)
    queue_page(upstream, build_observation(code_station="P2", grandeur_hydro="Q"))

    run_pull()

    assert list_stored_values() == []


@pytest.mark.parametrize("statuses", [(4, 16), (16, 4)])
def test_higher_status_wins_within_page(upstream, run_pull, statuses):
    rows = [build_observation(code_statut=status, resultat_obs=status) for status in statuses]
    queue_page(upstream, *rows)

    run_pull()

    assert list_stored_values() == [0.016]


def test_higher_status_wins_across_page_boundary(upstream, run_pull):
    validated_row = build_observation(code_statut=16, resultat_obs=900)
    queue_page(upstream, validated_row, next_url=build_next_url(upstream))
    queue_page(upstream, build_observation(code_statut=4, resultat_obs=360))

    run_pull()

    assert list_stored_values() == [0.9]


def test_starts_no_batch_after_deadline(upstream, settings):
    pull_flood_service(settings.flood_service_url, deadline=NOW)

    assert upstream.log == []


def test_empty_response_keeps_time_of_newest_reading(upstream, run_pull, clock):
    queue_page(upstream, build_observation())
    run_pull()
    clock.shift(timedelta(hours=5))
    queue_page(upstream)

    run_pull()

    assert get_source_status().last_success_at == NOW + timedelta(hours=5)
    assert get_source_status().newest_reading_at == NOW - timedelta(hours=1)


@pytest.mark.parametrize(
    ("status", "body", "expected_message"),
    [
        (400, '{"code": "InvalidRequest"}', "HTTP 400"),
        (503, "<html>Unavailable</html>", "HTTP 503"),
        (200, "<html>Maintenance</html>", "Invalid JSON"),
        (200, '{"data": [{"code_station": "P1"', "Invalid JSON"),
        (200, '{"count": 0}', "data: Field required"),
    ],
)
def test_failed_pull_records_cause_and_keeps_stored_readings(
    upstream, run_pull, gauge, status, body, expected_message
):
    create_reading(gauge, value=12.3)
    upstream.expect_request("/observations_tr").respond_with_data(body, status)

    result = run_pull()

    assert result.exit_code == 1
    assert expected_message in get_source_status().last_error
    assert list_stored_values() == [12.3]


def test_fails_when_url_is_unset(run_pull, settings):
    settings.flood_service_url = None

    result = run_pull()

    assert result.exit_code == 1
    assert "FLOOD_SERVICE_URL" in result.output
