from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from limni.extensions import db
from limni.ingestion.models import SourceStatus
from limni.readings.models import GaugeMeasures, Measure
from limni.sites.models import ActivityCode
from tests.factories import (
    create_alert,
    create_gauge,
    create_reading,
    create_site,
    create_threshold,
    save_row,
)

NOW = datetime(2026, 6, 14, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)
STALE_GAUGES = "Gauges with no reading for 3 hours"


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(NOW, tick=False):
        yield


def get_section_text(browser, title):
    return browser.open_page("/admin").get_section_text(title)


def list_titles(browser, section_title):
    return browser.open_page("/admin").list_texts(f"[aria-label='{section_title}'] .item-title")


def test_empty_database_shows_the_first_steps(browser):
    assert "Put your first site on the map" in browser.open_page("/admin").text


def test_source_shows_its_last_success_and_last_error(browser):
    save_row(SourceStatus(last_success_at=NOW - HOUR, last_error_at=NOW, last_error="HTTP 503"))

    text = get_section_text(browser, "Data sources")

    assert "Last success 1 h ago" in text
    assert "Last error just now HTTP 503" in text


@pytest.mark.parametrize(
    ("overrides", "expected_health"),
    [
        ({}, "Working"),
        ({"last_error_at": NOW - 2 * HOUR}, "Working"),
        ({"last_error_at": NOW}, "Failing"),
        ({"newest_reading_at": NOW - 4 * HOUR}, "Stale"),
        ({"newest_reading_at": None}, "Stale"),
    ],
)
def test_source_health_follows_its_last_pull(browser, settings, overrides, expected_health):
    settings.flood_service_url = "https://flood.example.org"
    values = {"last_success_at": NOW - HOUR, "newest_reading_at": NOW - HOUR}
    save_row(SourceStatus(**values | overrides))

    assert f"Flood service {expected_health}" in get_section_text(browser, "Data sources")


def test_partner_sees_only_its_own_feed(partner_browser, operator, partner):
    operator.feed_url = partner.feed_url = "https://data.example.org/readings.csv"
    db.session.commit()

    names = partner_browser.open_page("/admin").list_texts("#sources h3")

    assert names == ["Flood service", "Canoe Club"]


def test_gauge_is_listed_once_its_reading_is_older_than_three_hours(browser):
    for name, age in {"Fresh": 3 * HOUR, "Stale": 3.1 * HOUR}.items():
        create_reading(create_gauge(name=name, measures=GaugeMeasures.FLOW), observed_at=NOW - age)
    create_gauge(name="Empty")

    assert list_titles(browser, STALE_GAUGES) == ["Empty", "Stale"]


def test_fresh_level_does_not_hide_a_stale_flow(browser):
    gauge = create_gauge()
    create_reading(gauge, measure=Measure.LEVEL)
    create_reading(gauge, measure=Measure.FLOW, observed_at=NOW - 8 * HOUR)

    assert browser.open_page("/admin").list_texts("#stale-gauges .chip") == ["Flow: 8 h ago"]


def test_partner_sees_the_stale_gauges_that_concern_it(partner_browser, partner):
    create_gauge(name="Owned", organisation_id=partner.id)
    create_site(partner, flow_gauge_id=create_gauge(name="Used").id)
    create_site(flow_gauge_id=create_gauge(name="Unrelated").id)

    assert list_titles(partner_browser, STALE_GAUGES) == ["Owned", "Used"]


def test_suspended_gauge_is_listed(browser):
    create_gauge(name="Faulty", suspended=True)

    assert list_titles(browser, "Suspended gauges") == ["Faulty"]


def test_site_is_listed_until_each_activity_has_a_threshold(browser):
    create_threshold(create_site(name="Complete"))
    activities = [ActivityCode.CANOE_KAYAK, ActivityCode.FISHING]
    create_threshold(create_site(name="Partial", activities=activities))

    items = browser.open_page("/admin").list_texts("#sites li")

    assert items == ["Partial No bands for river fishing"]


def test_only_alerts_in_force_are_listed(browser):
    sites = [create_site()]
    create_alert(sites, title="Current")
    create_alert(sites, starts_at=NOW + HOUR)
    create_alert(sites, starts_at=NOW - HOUR, ends_at=NOW)

    assert list_titles(browser, "Alerts in force") == ["Current"]


def test_long_panel_links_to_the_complete_list(browser):
    for _ in range(7):
        create_gauge()

    link = browser.open_page("/admin").html.select_one("#stale-gauges .btn-link")

    assert "See all 7" in link.text
    assert "1–7 of 7" in browser.open_page(link["href"]).text
