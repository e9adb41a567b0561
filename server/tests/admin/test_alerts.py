from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from limni.alerts.models import Alert
from limni.extensions import db
from tests.factories import create_alert, create_site

NOW = datetime(2026, 1, 10, 8, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def frozen_clock():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def site(operator):
    return create_site(operator)


def publish_alert(browser, site, **values):
    page = browser.open_page(f"/admin/alerts/new?site_id={site.id}")
    return page.submit_form("Publish alert", **{"type": "CLOSURE", "title": "Tree"} | values)


def open_alert_form(browser, alert):
    return browser.open_page(f"/admin/alerts/{alert.id}/edit")


def get_only_alert():
    return db.session.scalars(select(Alert)).one()


def test_alert_with_no_times_is_in_force_from_now(browser, site):
    page = publish_alert(browser, site)

    assert "“Tree” is in force until further notice." in page.text
    assert (get_only_alert().starts_at, get_only_alert().ends_at) == (NOW, None)


def test_partner_publishes_on_any_site_under_its_own_source(partner_browser, client, site):
    publish_alert(partner_browser, site)

    [alert] = client.get("/alerts").json
    assert (alert["source"], alert["siteIds"]) == ("PARTNER", [str(site.id)])


def test_operator_edit_keeps_the_partner_as_source(browser, partner, site):
    alert = create_alert([site], partner)

    open_alert_form(browser, alert).submit_form("Save alert", title="Corrected")

    assert (alert.title, alert.organisation) == ("Corrected", partner)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2026-02-01T14:00", datetime(2026, 2, 1, 13, tzinfo=UTC)),
        ("2026-07-01T14:00", datetime(2026, 7, 1, 12, tzinfo=UTC)),
    ],
)
def test_times_are_typed_in_paris_time(browser, site, text, expected_time):
    publish_alert(browser, site, starts_at=text)

    assert get_only_alert().starts_at == expected_time


def test_times_are_shown_in_paris_time(browser, site):
    alert = create_alert([site], starts_at=datetime(2026, 7, 1, 12, tzinfo=UTC))

    assert "1 Jul 2026, 14:00" in browser.open_page("/admin/alerts").text
    assert open_alert_form(browser, alert).get_field_values("starts_at") == ["2026-07-01T14:00"]


def test_confirmation_says_that_a_future_alert_is_not_in_force(browser, site):
    page = publish_alert(browser, site, starts_at="2026-10-01T09:00")

    assert "is not in force yet: it starts on 1 Oct 2026, 09:00" in page.text


@pytest.mark.parametrize(
    ("values", "field", "message"),
    [
        ({"starts_at": "2026-03-29T02:30"}, "starts_at", "02:30 does not exist in Paris"),
        ({"ends_at": "2026-10-25T02:30"}, "ends_at", "02:30 occurs twice in Paris"),
        ({"starts_at": "0001-01-01T00:00"}, "starts_at", "Enter a year from"),
        ({"starts_at": "2026-02-02T10:00", "ends_at": "2026-02-02T10:00"}, "ends_at", "after"),
        ({"starts_at": "2025-01-10T08:00", "ends_at": "2025-01-11T08:00"}, "ends_at", "has passed"),
        ({"site_ids": []}, "site_ids", "Choose at least one site."),
        ({"type": []}, "type", "Choose a type."),
    ],
)
def test_invalid_alert_is_refused(browser, site, values, field, message):
    page = publish_alert(browser, site, **values)

    assert page.list_invalid_fields() == [field]
    assert message in page.list_texts(".invalid-feedback")[0]


def test_unchanged_time_in_the_repeated_hour_keeps_its_instant(browser, site):
    starts_at = datetime(2025, 10, 26, 1, 30, 15, tzinfo=UTC)
    alert = create_alert([site], starts_at=starts_at)

    open_alert_form(browser, alert).submit_form("Save alert", title="Corrected")

    assert (alert.title, alert.starts_at) == ("Corrected", starts_at)


def test_clearing_the_end_puts_an_ended_alert_back_in_force(browser, client, site):
    alert = create_alert([site], starts_at=NOW - timedelta(hours=1), ends_at=NOW)

    open_alert_form(browser, alert).submit_form("Save alert", ends_at="")

    assert len(client.get("/alerts").json) == 1


def test_end_now_takes_one_click_from_the_home_page(browser, client, site):
    create_alert([site])

    browser.open_page("/admin/").submit_form("End now")

    assert client.get("/alerts").json == []


def test_end_now_does_not_end_an_alert_that_changed_meanwhile(browser, site):
    alert = create_alert([site])
    stale_page = browser.open_page("/admin/alerts")
    open_alert_form(browser, alert).submit_form("Save alert", type="CLOSURE")

    stale_page.submit_form("End now")

    assert alert.ends_at is None


def test_stale_save_is_refused_when_only_the_sites_changed(browser, editor, site):
    alert = create_alert([site], updated_by=editor, updated_at=NOW - timedelta(hours=1))
    site_ids = [site.id, create_site().id]
    stale_page = open_alert_form(browser, alert)
    open_alert_form(browser, alert).submit_form("Save alert", site_ids=site_ids)

    stale_page.submit_form("Save alert")

    assert len(alert.sites) == 2


def test_alert_shows_who_changed_it_last_and_when(browser, site):
    page = publish_alert(browser, site)

    assert "Last changed 10 Jan 2026, 09:30 by operator@example.org" in page.text


def test_deleted_alert_leaves_the_api(browser, client, site):
    alert = create_alert([site])

    browser.open_page(f"/admin/alerts/{alert.id}/delete").submit_form("Delete")

    assert client.get("/alerts").json == []
