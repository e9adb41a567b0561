import pytest

from limni.clock import get_current_time
from tests.factories import create_site, create_webcam
from tests.images import build_png, store_png


@pytest.fixture
def camera_url(httpserver, settings):
    settings.fetch_allowed_hosts = [httpserver.host]
    httpserver.expect_request("/camera.png").respond_with_data(build_png())
    httpserver.expect_request("/missing.png").respond_with_data(status=404)
    return httpserver.url_for("/camera.png")


def submit_new_webcam(browser, site, source_url):
    page = browser.open_page("/admin/webcams/new")
    return page.submit_form("Save webcam", site_id=site.id, source_url=source_url)


def test_new_webcam_is_captured_at_once(browser, camera_url):
    site = create_site()

    submit_new_webcam(browser, site, camera_url)

    assert site.webcam.image_key == store_png()


def test_host_outside_the_allowed_list_is_refused(browser, settings, camera_url):
    settings.fetch_allowed_hosts = []

    page = submit_new_webcam(browser, create_site(), camera_url)

    assert page.list_invalid_fields() == ["source_url"]


def test_site_cannot_have_a_second_webcam(browser, camera_url):
    site = create_site()
    create_webcam(site)

    assert submit_new_webcam(browser, site, camera_url).status_code == 422


def test_partner_cannot_add_a_webcam_to_anothers_site(partner_browser, camera_url):
    site = create_site()

    submit_new_webcam(partner_browser, site, camera_url)

    assert site.webcam is None


def test_partner_does_not_see_the_address_of_anothers_webcam(partner_browser):
    webcam = create_webcam(create_site())

    assert webcam.source_url not in partner_browser.open_page("/admin/webcams").text


def test_new_address_discards_the_previous_cameras_image(browser, camera_url):
    webcam = create_webcam(create_site(), image_key="old", captured_at=get_current_time())
    page = browser.open_page(f"/admin/webcams/{webcam.id}/edit")

    page = page.submit_form("Save webcam", source_url=camera_url.replace("camera", "missing"))

    assert "The last capture failed." in page.text
    assert webcam.image_key is None


def test_deleted_webcam_leaves_its_site(browser):
    site = create_site()

    browser.open_page(f"/admin/webcams/{create_webcam(site).id}/delete").submit_form("Delete")

    assert site.webcam is None
