from io import BytesIO

import pytest

from limni.sites.models import Photo
from tests.factories import create_site
from tests.images import build_png, store_png


def build_upload(colour):
    return BytesIO(build_png(colour)), f"{colour}.png"


def create_site_with_photos(*image_keys):
    return create_site(photos=[Photo(image_key=image_key) for image_key in image_keys])


def open_gallery(browser, site):
    return browser.open_page(f"/admin/sites/{site.id}/photos")


def list_image_keys(site):
    return [photo.image_key for photo in site.photos]


def test_several_photos_are_appended_in_order(browser):
    site = create_site(photos=[Photo(image_key="first", position=5)])

    open_gallery(browser, site).submit_form(
        "Upload", photos=[build_upload("red"), build_upload("blue")]
    )

    assert list_image_keys(site) == ["first", store_png(colour="red"), store_png(colour="blue")]


def test_refused_file_is_named_and_the_others_are_kept(browser):
    site = create_site()

    page = open_gallery(browser, site).submit_form(
        "Upload", photos=[(BytesIO(b"text"), "notes.jpg"), build_upload("red")]
    )

    assert "notes.jpg was not added." in page.text
    assert len(site.photos) == 1


def test_photo_can_exceed_the_default_request_size(browser):
    site = create_site()
    padded_png = build_png() + bytes(2_000_000)

    open_gallery(browser, site).submit_form("Upload", photos=[(BytesIO(padded_png), "large.png")])

    assert len(site.photos) == 1


def test_gallery_holds_at_most_twenty_photos(browser):
    site = create_site_with_photos(*map(str, range(20)))

    page = open_gallery(browser, site).submit_form("Upload", photos=[build_upload("red")])

    assert "the maximum is 20" in page.text


@pytest.mark.parametrize(
    ("button_label", "expected_keys"),
    [("Move photo 2 earlier", ["b", "a", "c"]), ("Move photo 2 later", ["a", "c", "b"])],
)
def test_photo_is_moved(browser, button_label, expected_keys):
    site = create_site_with_photos("a", "b", "c")

    open_gallery(browser, site).submit_form(button_label)

    assert list_image_keys(site) == expected_keys


def test_photo_is_deleted(browser):
    site = create_site_with_photos("a", "b")
    page = browser.open_page(f"/admin/sites/{site.id}/photos/{site.photos[0].id}/delete")

    page.submit_form("Delete")

    assert list_image_keys(site) == ["b"]


def test_partner_cannot_delete_another_sites_photo_through_its_own(partner_browser, partner):
    own_site, other_site = create_site(partner), create_site_with_photos("a")

    page = partner_browser.post_values(
        f"/admin/sites/{own_site.id}/photos/{other_site.photos[0].id}/delete"
    )

    assert page.status_code == 404


def test_access_plan_is_replaced(browser):
    site = create_site(access_plan_key="old")
    page = browser.open_page(f"/admin/sites/{site.id}/access-plan")

    page.submit_form("Replace plan", access_plan=build_upload("red"))

    assert site.access_plan_key == store_png(colour="red")


def test_access_plan_that_is_not_an_image_is_refused(browser):
    site = create_site(access_plan_key="old")
    page = browser.open_page(f"/admin/sites/{site.id}/access-plan")

    page = page.submit_form("Replace plan", access_plan=(BytesIO(b"%PDF"), "plan.pdf"))

    assert page.list_invalid_fields() == ["access_plan"]
    assert site.access_plan_key == "old"


def test_access_plan_is_deleted(browser):
    site = create_site(access_plan_key="old")

    browser.open_page(f"/admin/sites/{site.id}/access-plan/delete").submit_form("Delete")

    assert site.access_plan_key is None
