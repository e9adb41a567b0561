from concurrent.futures import ThreadPoolExecutor

import pytest

from limni.readings.models import GaugeMeasures
from limni.sites.models import ActivityCode, Photo
from tests.admin.browser import create_signed_in_browser
from tests.factories import create_alert, create_gauge, create_site, create_threshold, create_webcam

SITE_VALUES = {"name": "Argentat", "activities": ["CANOE_KAYAK"], "lat": "45,09", "lon": "-1.94"}


def submit_new_site(browser, **values):
    return browser.open_page("/admin/sites/new").submit_form("Save site", **SITE_VALUES | values)


def open_site_form(browser, site):
    return browser.open_page(f"/admin/sites/{site.id}/edit")


@pytest.fixture
def rated_site(app):
    site = create_site(flow_gauge_id=create_gauge().id, activities=[ActivityCode.NAVIGATION])
    create_threshold(site)
    return site


def test_new_site_appears_in_the_api(browser, client):
    gauge = create_gauge()

    submit_new_site(browser, flow_gauge_id=gauge.id)

    [site] = client.get("/sites").json
    assert (site["name"], site["lat"], site["lon"]) == ("Argentat", 45.09, -1.94)
    assert (site["flowGaugeId"], site["levelGaugeId"]) == (gauge.id, None)


def test_zero_is_a_valid_longitude(browser, client):
    submit_new_site(browser, lon="0", parking_lat="45", parking_lon="0")

    [site] = client.get("/sites").json
    assert (site["lon"], site["parkingLon"]) == (0, 0)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("lat", "91"),
        ("lat", "nan"),
        ("lon", ""),
        ("parking_lat", "45"),
        ("activities", []),
        ("activities", ["LAUNCH_RAMP"]),
        ("kind", "sea"),
        ("flow_gauge_id", "unknown"),
    ],
)
def test_invalid_value_marks_its_field_with_one_message(browser, field, value):
    page = submit_new_site(browser, **{field: value})

    assert page.list_invalid_fields() == [field]
    assert len(page.list_texts(".invalid-feedback")) == 1


def test_refused_form_keeps_what_was_typed(browser):
    page = submit_new_site(browser, lat="north", description="Below the bridge")

    assert page.get_field_values("lat") == ["north"]
    assert page.get_field_values("description") == ["Below the bridge"]
    assert page.get_field_values("activities") == ["CANOE_KAYAK"]


def test_level_only_gauge_cannot_supply_the_flow(browser):
    gauge = create_gauge(measures=GaugeMeasures.LEVEL)

    page = submit_new_site(browser, flow_gauge_id=gauge.id)

    assert page.list_invalid_fields() == ["flow_gauge_id"]


def submit_stale_form(browser, site):
    stale_page = open_site_form(browser, site)
    open_site_form(browser, site).submit_form("Save site", name="First")
    return stale_page.submit_form("Save site", name="Second")


def test_stale_save_is_refused(browser):
    site = create_site()

    page = submit_stale_form(browser, site)

    assert "Someone else changed this" in page.text
    assert site.name == "First"


def test_stale_save_keeps_what_was_typed(browser):
    assert submit_stale_form(browser, create_site()).get_field_values("name") == ["Second"]


def test_only_one_of_several_simultaneous_saves_is_applied(app, editor):
    site = create_site()
    pages = [open_site_form(create_signed_in_browser(app, editor), site) for _ in range(4)]

    def save_page(page):
        with app.app_context():
            return page.submit_form("Save site", name="Renamed").status_code

    with ThreadPoolExecutor() as executor:
        assert sorted(executor.map(save_page, pages)) == [200, 422, 422, 422]


def test_partner_changes_its_own_site(partner_browser, partner):
    site = create_site(partner)

    open_site_form(partner_browser, site).submit_form("Save site", name="Renamed")

    assert (site.name, site.organisation) == ("Renamed", partner)


def test_partner_cannot_create_a_site_for_another_organisation(partner_browser, operator, client):
    submit_new_site(partner_browser, organisation_id=operator.id)

    assert client.get("/sites").json == []


@pytest.mark.parametrize(
    "change",
    [
        {"flow_gauge_id": "other"},
        {"flow_gauge_id": ""},
        {"kind": "lake"},
        {"activities": ["FISHING"]},
    ],
)
def test_change_under_existing_bands_needs_confirmation(browser, rated_site, change):
    create_gauge(id="other")

    page = open_site_form(browser, rated_site).submit_form("Save site", **change)

    assert page.list_invalid_fields() == ["confirmed_deletions"]
    assert rated_site.version == 1


def test_confirmed_gauge_change_deletes_the_bands(browser, rated_site):
    create_gauge(id="other")
    page = open_site_form(browser, rated_site).submit_form("Save site", flow_gauge_id="other")

    page.submit_form("Save site", confirmed_deletions="NAVIGATION")

    assert (rated_site.flow_gauge_id, rated_site.thresholds) == ("other", [])


def test_changing_the_level_gauge_keeps_flow_bands(browser, rated_site):
    create_gauge(id="other")

    open_site_form(browser, rated_site).submit_form("Save site", level_gauge_id="other")

    assert (rated_site.level_gauge_id, len(rated_site.thresholds)) == ("other", 1)


def test_deletion_page_says_what_goes_with_the_site(browser):
    site = create_site(photos=[Photo(image_key="a"), Photo(image_key="b")], access_plan_key="c")
    create_threshold(site)
    create_webcam(site)
    create_alert([site], title="Works")
    create_alert([site, create_site()])

    page = browser.open_page(f"/admin/sites/{site.id}/delete")

    assert page.list_texts("main li") == [
        "It leaves the map and every user’s favourites.",
        "Its Canoe-kayak bands are deleted.",
        "Its gallery of 2 photos is deleted.",
        "Its access plan is deleted.",
        "Its webcam is deleted.",
        "Its alert “Works” is deleted.",
        "It is removed from 1 other alert.",
    ]


def test_deletion_removes_the_site_with_its_bands(browser, client, rated_site):
    create_webcam(rated_site)

    browser.open_page(f"/admin/sites/{rated_site.id}/delete").submit_form("Delete")

    assert client.get("/sites").json == client.get("/thresholds").json == []


def test_deletion_keeps_only_the_alerts_that_name_another_site(browser, client):
    site, other_site = create_site(), create_site()
    create_alert([site])
    create_alert([site, other_site])

    browser.open_page(f"/admin/sites/{site.id}/delete").submit_form("Delete")

    assert [alert["siteIds"] for alert in client.get("/alerts").json] == [[str(other_site.id)]]


def test_stale_deletion_is_refused(browser, client):
    site = create_site()
    stale_page = browser.open_page(f"/admin/sites/{site.id}/delete")
    open_site_form(browser, site).submit_form("Save site", name="Renamed")

    stale_page.submit_form("Delete")

    assert len(client.get("/sites").json) == 1


def test_partner_cannot_delete_a_site_under_anothers_alert(partner_browser, partner, operator):
    site = create_site(partner)
    create_alert([site], operator, title="Release")

    page = partner_browser.post_values(f"/admin/sites/{site.id}/delete", version=site.version)

    assert "The alert “Release” of Valley Hydro names it and has not ended." in page.text
