import pytest

from tests.admin.routes import build_urls, create_route_arguments, create_upload
from tests.databases import count_queries

MARKUP = """x'"></title></textarea></select><marquee onstart="alert(1)">{{ 7 * 7 }}"""

# Routes that read shared data, create a row, or act on the editor's own account or upload.
PARTNER_ENDPOINTS = {
    "admin.alerts.create_alert",
    "admin.alerts.list_alerts",
    "admin.auth.change_password",
    "admin.auth.sign_out",
    "admin.gauges.create_gauge",
    "admin.gauges.list_gauges",
    "admin.gauges.show_gauge",
    "admin.home.show_home",
    "admin.refuse_unknown_path",
    "admin.sites.create_site",
    "admin.sites.list_sites",
    "admin.sites.show_site",
    "admin.uploads.import_upload",
    "admin.uploads.upload_readings",
    "admin.webcams.create_webcam",
    "admin.webcams.list_webcams",
}


def count_page_queries(browser, url):
    return count_queries(lambda: browser.open_page(url))


@pytest.fixture
def page_urls(editor):
    arguments = create_route_arguments(MARKUP) | {"upload_id": create_upload(editor, MARKUP)}
    return list(build_urls("GET", arguments).values())


def test_every_page_opens_for_the_operator(browser, page_urls):
    failing_urls = [url for url in page_urls if browser.open_page(url).status_code != 200]

    assert failing_urls == ["/admin/unknown"]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_every_route_requires_sign_in(client, method):
    for url in build_urls(method, create_route_arguments("Other")).values():
        response = client.open(url, method=method)

        assert response.status_code == 302, url
        assert response.location.startswith("/admin/sign-in"), url


def test_every_post_requires_a_csrf_token(browser):
    for url in build_urls("POST", create_route_arguments("Other")).values():
        assert browser.client.post(url, data={"version": 1}).status_code == 400, url


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_partner_cannot_change_another_organisations_data(partner_browser, method):
    urls = build_urls(method, create_route_arguments("Other"))
    send_request = partner_browser.open_page if method == "GET" else partner_browser.post_values

    for endpoint in urls.keys() - PARTNER_ENDPOINTS:
        assert send_request(urls[endpoint]).status_code == 403, endpoint


def test_stored_markup_creates_no_element_on_any_page(browser, page_urls):
    for url in page_urls:
        assert browser.open_page(url).html.select("marquee, [onstart]") == [], url


@pytest.mark.parametrize(
    ("url", "button_label"),
    [
        ("/admin/alerts/new", "Publish alert"),
        ("/admin/editors/new", "Save editor"),
        ("/admin/gauges/new", "Save gauge"),
        ("/admin/gauges/{gauge_id}/readings/delete", "Continue"),
        ("/admin/organisations/new", "Save organisation"),
        ("/admin/sign-in", "Sign in"),
        ("/admin/sites", "Search"),
        ("/admin/sites/new", "Save site"),
        ("/admin/sites/{site_id}/thresholds/CANOE_KAYAK", "Save bands"),
        ("/admin/webcams/new", "Save webcam"),
    ],
)
def test_markup_typed_into_any_field_comes_back_as_text(browser, url, button_label):
    page = browser.open_page(url.format_map(create_route_arguments("Other")))
    fields = page.html.select(".form-control[name]:not([type=password], template *)")
    names = [field["name"] for field in fields]

    page = page.submit_form(button_label, **dict.fromkeys(names, MARKUP))

    assert {value for name in names for value in page.get_field_values(name)} == {MARKUP}
    assert page.html.select("marquee, [onstart]") == []


def test_no_page_has_an_inline_script_or_style(browser, page_urls):
    for url in page_urls:
        assert browser.open_page(url).html.select("script:not([src]), style, [style]") == [], url


def test_every_script_and_stylesheet_is_served_locally(browser, page_urls):
    asset_urls = {
        element.get("src") or element["href"]
        for url in page_urls
        for element in browser.open_page(url).html.select("script, link")
    }

    for asset_url in asset_urls:
        assert asset_url.startswith(("/admin/static/", "/bootstrap/static/"))
        with browser.client.get(asset_url) as response:
            assert response.status_code == 200, asset_url


def test_query_count_per_page_does_not_grow_with_the_data(browser, page_urls):
    initial_counts = {url: count_page_queries(browser, url) for url in page_urls}

    for index in range(10):
        create_route_arguments(f"Partner {index}")

    assert {url: count_page_queries(browser, url) for url in page_urls} == initial_counts
