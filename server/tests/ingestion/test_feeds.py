import threading

import pytest
from werkzeug import Response

from limni.organisations.models import OrganisationKind
from limni.readings.models import GaugeSource
from tests.factories import create_gauge, create_organisation
from tests.ingestion.support import (
    FEED_HEADER,
    NOW,
    build_csv,
    get_source_status,
    list_stored_values,
)

FEED = build_csv(FEED_HEADER, "LAKE,2026-12-15T11:00:00Z,LEVEL,647.08,m")


@pytest.fixture
def create_partner(upstream):
    def create_partner_with_gauge(name="partner"):
        partner = create_organisation(
            name=name, kind=OrganisationKind.PARTNER, feed_url=upstream.url_for(f"/{name}")
        )
        create_gauge(source=GaugeSource.PARTNER, station_code="LAKE", organisation_id=partner.id)
        return partner

    return create_partner_with_gauge


@pytest.fixture
def run_pull(cli_runner):
    return lambda source="PARTNER": cli_runner.invoke(
        args=["readings", "pull", "--source", source], catch_exceptions=False
    )


def test_stores_readings(upstream, create_partner, run_pull):
    create_partner()
    upstream.expect_request("/partner").respond_with_data(FEED)

    run_pull()

    assert list_stored_values() == [647.08]


def test_records_success(upstream, create_partner, run_pull):
    partner = create_partner()
    upstream.expect_request("/partner").respond_with_data(FEED)

    run_pull()

    assert get_source_status(partner.id).last_success_at == NOW


def test_does_not_write_to_gauge_of_another_organisation(upstream, create_partner, run_pull):
    create_partner()
    operator = create_organisation()
    create_gauge(source=GaugeSource.OPERATOR, station_code="DAM", organisation_id=operator.id)
    upstream.expect_request("/partner").respond_with_data(FEED + b"\nDAM,2026-12-15,LEVEL,1,m")

    run_pull()

    assert list_stored_values() == [647.08]


def test_does_not_write_to_own_flood_service_gauge(upstream, create_partner, run_pull):
    create_gauge(station_code="P1", organisation_id=create_partner().id)
    upstream.expect_request("/partner").respond_with_data(FEED + b"\nP1,2026-12-15,LEVEL,1,m")

    run_pull()

    assert list_stored_values() == [647.08]


def test_operator_feed_writes_to_operator_gauge_without_organisation(upstream, run_pull):
    create_organisation(kind=OrganisationKind.OPERATOR, feed_url=upstream.url_for("/operator"))
    create_gauge(source=GaugeSource.OPERATOR, station_code="LAKE")
    upstream.expect_request("/operator").respond_with_data(FEED)

    run_pull("OPERATOR")

    assert list_stored_values() == [647.08]


def test_feed_without_rows_succeeds(upstream, create_partner, run_pull):
    create_partner()
    upstream.expect_request("/partner").respond_with_data(FEED_HEADER)

    assert run_pull().exit_code == 0


def test_does_not_request_host_outside_allow_list(upstream, create_partner, run_pull, settings):
    partner = create_partner()
    settings.fetch_allowed_hosts = []

    run_pull()

    assert upstream.log == []
    assert "FETCH_ALLOWED_HOSTS" in get_source_status(partner.id).last_error


def test_html_response_fails_only_its_own_feed(upstream, create_partner, run_pull):
    failing_partner = create_partner("failing")
    create_partner("working")
    upstream.expect_request("/failing").respond_with_data("<html>Sign in</html>")
    upstream.expect_request("/working").respond_with_data(FEED)

    result = run_pull()

    assert result.exit_code == 1
    assert "No readings table" in get_source_status(failing_partner.id).last_error
    assert list_stored_values() == [647.08]


def test_stalled_feed_does_not_delay_another(upstream, create_partner, run_pull):
    both_requested = threading.Barrier(2, timeout=10)

    def respond_after_other_request(request):
        both_requested.wait()
        return Response(FEED)

    for name in ("first", "second"):
        create_partner(name)
        upstream.expect_request(f"/{name}").respond_with_handler(respond_after_other_request)

    run_pull()

    assert list_stored_values() == [647.08, 647.08]
