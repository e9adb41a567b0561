from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from limni.extensions import db
from limni.readings.models import Gauge, Measure, Reading
from tests.factories import create_gauge, create_organisation, create_reading, create_site

GAUGE_VALUES = {"id": "argentat", "station_code": "ARG1", "measures": "BOTH"}


@pytest.fixture
def gauge(operator):
    return create_gauge(organisation_id=operator.id, station_code="P1")


def submit_new_gauge(browser, **values):
    return browser.open_page("/admin/gauges/new").submit_form("Save gauge", **GAUGE_VALUES | values)


def save_gauge(browser, gauge, **values):
    return browser.open_page(f"/admin/gauges/{gauge.id}/edit").submit_form("Save gauge", **values)


def press_button(browser, gauge, label):
    return browser.open_page(f"/admin/gauges/{gauge.id}").submit_form(label)


def test_new_gauge_appears_in_the_api(browser, client):
    submit_new_gauge(browser)

    assert client.get("/gauges").json == [
        {"id": "argentat", "source": "OPERATOR", "stationCode": "ARG1", "measures": "BOTH"}
    ]


def test_partner_owns_the_gauge_that_it_creates(partner_browser, partner):
    submit_new_gauge(partner_browser)

    gauge = db.session.get(Gauge, "argentat")
    assert (gauge.organisation, gauge.source) == (partner, "PARTNER")


def test_partner_cannot_label_its_gauge_as_the_operators(partner_browser):
    assert submit_new_gauge(partner_browser, source="OPERATOR").list_invalid_fields() == ["source"]


@pytest.mark.parametrize("gauge_id", ["", "with space", "a/b", "new", "TAKEN"])
def test_invalid_identifier_is_refused(browser, gauge_id):
    create_gauge(id="taken")

    assert submit_new_gauge(browser, id=gauge_id).list_invalid_fields() == ["id"]


def test_duplicate_flood_service_station_is_refused(partner_browser, gauge):
    page = submit_new_gauge(partner_browser, source="FLOOD_SERVICE", station_code="P1")

    assert f"The gauge {gauge.id} already has this station code." in page.text


@pytest.mark.parametrize("station_code", ["P*", "P1,P2", "P135 0010 01", "p135001001"])
def test_malformed_flood_service_code_is_refused(browser, station_code):
    page = submit_new_gauge(browser, source="FLOOD_SERVICE", station_code=station_code)

    assert page.list_invalid_fields() == ["station_code"]


def test_code_that_a_feed_would_match_to_two_gauges_is_refused(browser):
    create_gauge(source="OPERATOR", station_code="arg1", organisation_id=None)

    assert submit_new_gauge(browser, station_code="ARG1").list_invalid_fields() == ["station_code"]


def test_two_partners_can_use_the_same_code(partner_browser):
    other_partner = create_organisation(kind="PARTNER")
    create_gauge(source="PARTNER", station_code="ARG1", organisation_id=other_partner.id)

    assert "Saved the gauge." in submit_new_gauge(partner_browser, station_code="ARG1").text


def test_unused_gauge_changes_station_without_confirmation(browser, gauge):
    save_gauge(browser, gauge, station_code="P2")

    assert gauge.station_code == "P2"


@pytest.mark.parametrize("change", [{"station_code": "P2"}, {"source": "OPERATOR"}])
def test_gauge_with_readings_needs_confirmation_to_change_station(browser, gauge, change):
    create_reading(gauge)

    assert save_gauge(browser, gauge, **change).list_invalid_fields() == ["is_same_station"]


def test_gauge_in_use_changes_station_only_once_confirmed(browser, gauge):
    create_site(flow_gauge_id=gauge.id)
    page = save_gauge(browser, gauge, station_code="P2")
    assert gauge.station_code == "P1"

    page.submit_form("Save gauge", is_same_station="y")

    assert gauge.station_code == "P2"


def test_measure_that_a_site_uses_cannot_be_removed(browser, gauge):
    create_site(name="Argentat", flow_gauge_id=gauge.id)

    page = save_gauge(browser, gauge, measures="LEVEL")

    assert "“Argentat” takes its flow from this gauge." in page.text


def test_gauge_in_use_cannot_be_deleted(browser, gauge):
    create_site(name="Argentat", level_gauge_id=gauge.id)

    page = browser.post_values(f"/admin/gauges/{gauge.id}/delete", version=gauge.version)

    assert "The site “Argentat” uses it." in page.text
    assert not page.has_button("Delete")


def test_deletion_page_counts_the_readings(browser, gauge):
    create_reading(gauge)

    page = browser.open_page(f"/admin/gauges/{gauge.id}/delete")

    assert "Its history of 1 reading is deleted." in page.text


def test_unused_gauge_with_readings_is_deleted(browser, client, gauge):
    create_reading(gauge)

    browser.open_page(f"/admin/gauges/{gauge.id}/delete").submit_form("Delete")

    assert client.get("/gauges").json == []


def test_suspension_withdraws_the_latest_reading_at_once(browser, client, gauge):
    create_reading(gauge)
    assert len(client.get("/readings/latest").json) == 1

    press_button(browser, gauge, "Suspend")

    assert client.get("/readings/latest").json == []


def test_resuming_restores_the_latest_reading(browser, client):
    gauge = create_gauge(suspended=True)
    create_reading(gauge)

    press_button(browser, gauge, "Resume")

    assert len(client.get("/readings/latest").json) == 1


def test_stale_page_cannot_lift_a_later_suspension(browser, gauge):
    stale_page = press_button(browser, gauge, "Suspend")
    press_button(browser, gauge, "Resume")
    press_button(browser, gauge, "Suspend")

    stale_page.submit_form("Resume")

    assert gauge.suspended


def test_only_the_readings_in_the_paris_time_range_are_deleted(browser, gauge):
    for hour in (6, 7, 8, 9):
        create_reading(gauge, value=hour, observed_at=datetime(2026, 6, 14, hour, tzinfo=UTC))
    time_in_range = datetime(2026, 6, 14, 8, tzinfo=UTC)
    create_reading(gauge, value=100, observed_at=time_in_range, measure=Measure.LEVEL)
    create_reading(create_gauge(), value=200, observed_at=time_in_range)
    confirmation_page = browser.open_page(f"/admin/gauges/{gauge.id}/readings/delete").submit_form(
        "Continue", start="2026-06-14T09:00", end="2026-06-14T10:00", measures="FLOW"
    )

    confirmation_page.submit_form("Delete")

    assert f"Delete 2 readings of {gauge.id}?" in confirmation_page.text
    assert set(db.session.scalars(select(Reading.value))) == {6, 9, 100, 200}


def test_reversed_time_range_is_refused(browser, gauge):
    page = browser.open_page(f"/admin/gauges/{gauge.id}/readings/delete")

    page = page.submit_form("Continue", start="2026-06-14T10:00", end="2026-06-14T09:00")

    assert page.list_invalid_fields() == ["end"]
