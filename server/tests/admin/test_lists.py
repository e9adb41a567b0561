from datetime import timedelta

import pytest

from limni.clock import get_current_time
from tests.factories import create_alert, create_gauge, create_site, create_webcam


def list_titles(browser, url):
    return browser.open_page(url).list_texts("table .item-title")


@pytest.mark.parametrize("search", ["vezere", "VÉZÈRE", "saillant vez", "l’amont"])
def test_search_ignores_case_accents_and_word_order(browser, search):
    create_site(name="La Vézère à l'amont du Saillant")
    create_site(name="Le Lot")

    titles = list_titles(browser, f"/admin/sites?search={search}")

    assert titles == ["La Vézère à l'amont du Saillant"]


def test_search_treats_sql_wildcards_as_text(browser):
    create_site(name="Le Lot")

    assert "Nothing matches" in browser.open_page("/admin/sites?search=%25").text


def test_search_with_a_null_character_gets_an_error_page(browser):
    assert browser.open_page("/admin/sites?search=%00").status_code == 400


def test_page_links_keep_the_search(browser, operator):
    for index in range(26):
        create_site(operator, name=f"Lake {index:02}")
    create_site(operator, name="River")

    page_link = browser.open_page("/admin/sites?search=lake").html.find("a", string="2")

    assert list_titles(browser, page_link["href"]) == ["Lake 25"]


def test_gauges_are_found_by_station_code(browser):
    create_gauge(name="Argentat", station_code="P135001001")
    create_gauge(name="Espalion")

    assert list_titles(browser, "/admin/gauges?search=p135") == ["Argentat"]


def test_webcams_are_found_by_site_name(browser):
    create_webcam(create_site(name="Argentat"))
    create_webcam(create_site(name="Espalion"))

    assert list_titles(browser, "/admin/webcams?search=argentat") == ["Argentat"]


def test_alerts_are_found_by_site_name(browser):
    create_alert([create_site(name="Argentat")], title="Fallen tree")
    create_alert([create_site(name="Espalion")])

    assert list_titles(browser, "/admin/alerts?search=argentat") == ["Fallen tree"]


@pytest.mark.parametrize(
    ("status", "expected_titles"),
    [
        ("", ["Current", "Future", "Past"]),
        ("in-force", ["Current"]),
        ("upcoming", ["Future"]),
        ("ended", ["Past"]),
    ],
)
def test_alerts_are_filtered_by_status(browser, status, expected_titles):
    sites, now, day = [create_site()], get_current_time(), timedelta(days=1)
    create_alert(sites, title="Current")
    create_alert(sites, title="Future", starts_at=now + day)
    create_alert(sites, title="Past", starts_at=now - 2 * day, ends_at=now - day)

    assert list_titles(browser, f"/admin/alerts?filter={status}") == expected_titles


@pytest.mark.parametrize("section", ["alerts", "gauges", "sites", "webcams"])
def test_empty_list_says_so(browser, section):
    assert f"No {section} yet" in browser.open_page(f"/admin/{section}").text
