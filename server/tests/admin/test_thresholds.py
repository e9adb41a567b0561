from datetime import UTC, datetime

import pytest
import time_machine

from limni.extensions import db
from limni.sites.models import BandRating
from tests.admin.browser import create_signed_in_browser
from tests.factories import build_band, create_gauge, create_reading, create_site, create_threshold


@pytest.fixture
def site(app):
    return create_site(flow_gauge_id=create_gauge().id)


def build_url(site, activity="CANOE_KAYAK"):
    return f"/admin/sites/{site.id}/thresholds/{activity}"


def build_values(*bounds, measure="FLOW"):
    """Return the form values of one GOOD band per (min, max) pair."""
    values = {"measure": measure}
    for index, (minimum, maximum) in enumerate(bounds):
        band = {"min": minimum, "max": maximum, "rating": "GOOD", "label": f"Band {index}"}
        values |= {f"bands-{index}-{name}": value for name, value in band.items()}
    return values


def save_bands(browser, site, *bounds, measure="FLOW"):
    version = browser.open_page(build_url(site)).get_field_values("version")
    values = build_values(*bounds, measure=measure)
    return browser.post_values(build_url(site), version=version, **values)


def list_bounds(client):
    return [
        (band["min"], band["max"])
        for threshold in client.get("/thresholds").json
        for band in threshold["bands"]
    ]


def test_contiguous_bands_are_saved_in_ascending_order(browser, client, site):
    save_bands(browser, site, ("20", ""), ("", "0"), ("0", "20"))

    assert list_bounds(client) == [(None, 0), (0, 20), (20, None)]


def test_bounds_take_a_decimal_comma(browser, client, site):
    save_bands(browser, site, ("-0,5", " 12,25 "))

    assert list_bounds(client) == [(-0.5, 12.25)]


def test_new_bands_replace_the_stored_ones(browser, client, site):
    create_threshold(site, bands=[build_band(min=5, max=20), build_band(min=20, max=30)])

    save_bands(browser, site, ("", "25"))

    assert list_bounds(client) == [(None, 25)]


def test_unchanged_form_keeps_every_digit(browser, client, site):
    create_threshold(site, bands=[build_band(min=0.00001, max=1234.56789)])

    browser.open_page(build_url(site)).submit_form("Save bands")

    assert list_bounds(client) == [(0.00001, 1234.56789)]


@pytest.mark.parametrize(
    ("bounds", "field", "message"),
    [
        ([("5", "20"), ("19,9", "30")], "bands-1-min", "overlaps “Band 0”"),
        ([("5", "20"), ("", "6")], "bands-1-max", "overlaps “Band 0”"),
        ([("5", ""), ("50", "60")], "bands-1-min", "overlaps “Band 0”"),
        ([("5", "5")], "bands-0-max", "must be greater"),
        ([("0", "-1")], "bands-0-max", "must be greater"),
        ([("", "")], "bands-0-min", "at least one bound"),
        ([("5", "inf")], "bands-0-max", "Enter a number"),
        ([("5", "1,200")], "bands-0-max", "Write 1.200 or 1200"),
    ],
)
def test_invalid_bands_are_refused(browser, client, site, bounds, field, message):
    page = save_bands(browser, site, *bounds)

    assert page.list_invalid_fields() == [field]
    assert message in page.text
    assert list_bounds(client) == []


@pytest.mark.parametrize("band_count", [0, 13])
def test_band_count_is_limited(browser, site, band_count):
    page = save_bands(browser, site, *((index, index + 1) for index in range(band_count)))

    assert "A threshold has 1 to 12 bands." in page.text


def test_initial_rows_cannot_be_saved_without_bounds(browser, site):
    assert browser.open_page(build_url(site)).submit_form("Save bands").status_code == 422


def test_measure_that_no_gauge_of_the_site_reports_is_refused(browser, site):
    page = save_bands(browser, site, ("1", "2"), measure="LEVEL")

    assert page.list_invalid_fields() == ["measure"]
    assert "None of this site’s gauges reports level." in page.text


def test_unknown_measure_is_refused(browser, site):
    page = save_bands(browser, site, ("1", "2"), measure="DEPTH")

    assert page.list_invalid_fields() == ["measure"]


@pytest.mark.parametrize(
    ("activity", "message"),
    [
        ("LAUNCH_RAMP", "Launch ramp does not fit a river."),
        ("FISHING", "This site does not offer River fishing."),
    ],
)
def test_activity_that_the_site_cannot_rate_is_refused(browser, site, activity, message):
    page = browser.post_values(build_url(site, activity), **build_values(("1", "2")))

    assert message in page.text
    assert site.thresholds == []


@pytest.mark.parametrize("is_stored", [True, False])
def test_stale_save_is_refused(browser, client, site, is_stored):
    if is_stored:
        create_threshold(site)
    stale_version = browser.open_page(build_url(site)).get_field_values("version")
    save_bands(browser, site, ("1", "2"))

    browser.post_values(build_url(site), version=stale_version, **build_values(("3", "4")))

    assert list_bounds(client) == [(1, 2)]


def test_bands_typed_for_a_replaced_gauge_are_refused(browser, client, site):
    stale_version = browser.open_page(build_url(site)).get_field_values("version")
    site.flow_gauge_id = create_gauge().id
    db.session.commit()

    browser.post_values(build_url(site), version=stale_version, **build_values(("3", "4")))

    assert list_bounds(client) == []


@time_machine.travel(datetime(2026, 6, 14, 7, 30, tzinfo=UTC))
def test_threshold_shows_who_changed_it_last_and_when(app, editor, site):
    page = save_bands(create_signed_in_browser(app, editor), site, ("1", "2"))

    expected_text = "Last changed 14 Jun 2026, 09:30 by operator@example.org"
    assert expected_text in page.get_section_text("Thresholds")


@pytest.mark.parametrize(
    ("value", "expected_segment"),
    [(19.96, "Ideal Good"), (20, "Fast Caution"), (35, "No band"), (-1, "No band")],
)
def test_chart_marks_the_segment_that_holds_the_reading(browser, site, value, expected_segment):
    bands = [
        build_band(min=0, max=20, label="Ideal"),
        build_band(min=20, max=35, label="Fast", rating=BandRating.CAUTION),
    ]
    create_threshold(site, bands=bands)
    create_reading(site.flow_gauge, value=value)

    [segment] = browser.open_page(build_url(site)).list_texts(".band-segment:has(.band-marker)")

    assert segment.startswith(expected_segment)


def test_preview_draws_the_typed_bands_without_storing_them(browser, client, site):
    page = browser.post_values(f"{build_url(site)}/preview", **build_values(("", "5")))

    assert page.list_texts(".band-segment") == ["No band, no verdict", "Band 0 Good"]
    assert list_bounds(client) == []


def test_preview_warns_of_a_good_band_with_no_upper_bound(browser, site):
    page = browser.post_values(f"{build_url(site)}/preview", **build_values(("5", "")))

    assert "a flood would show green" in page.text


def test_deleted_threshold_leaves_the_api(browser, client, site):
    create_threshold(site)

    browser.open_page(f"{build_url(site)}/delete").submit_form("Delete")

    assert client.get("/thresholds").json == []
