from datetime import timedelta

import pytest

from limni.media.storage import get_image_path, get_thumbnail_path
from limni.media.tasks import GRACE_PERIOD, delete_unreferenced_images
from limni.sites.models import Photo
from tests.factories import create_site, create_webcam
from tests.images import store_png

AFTER_GRACE_PERIOD = GRACE_PERIOD + timedelta(minutes=1)


def use_as_photo(key):
    create_site(photos=[Photo(image_key=key)])


def use_as_access_plan(key):
    create_site(access_plan_key=key)


def use_as_webcam_image(key):
    create_webcam(create_site(), image_key=key, captured_at="2026-06-01T12:00Z")


def test_sweep_deletes_an_unreferenced_image_and_its_thumbnail(settings, time_machine):
    store_png()
    time_machine.move_to(AFTER_GRACE_PERIOD)

    delete_unreferenced_images()

    assert list(settings.media_directory.iterdir()) == []


@pytest.mark.parametrize("use_image", [use_as_photo, use_as_access_plan, use_as_webcam_image])
def test_sweep_keeps_a_referenced_image_and_its_thumbnail(settings, time_machine, use_image):
    key = store_png()
    use_image(key)
    time_machine.move_to(AFTER_GRACE_PERIOD)

    delete_unreferenced_images()

    assert set(settings.media_directory.iterdir()) == {get_image_path(key), get_thumbnail_path(key)}


def test_sweep_keeps_a_new_image_whose_row_is_not_committed_yet(app):
    key = store_png()

    delete_unreferenced_images()

    assert get_image_path(key).exists()


def test_sweep_keeps_a_file_that_the_server_did_not_write(settings, time_machine):
    settings.media_directory.mkdir()
    path = settings.media_directory / "logo.jpg"
    path.write_bytes(b"logo")
    time_machine.move_to(AFTER_GRACE_PERIOD)

    delete_unreferenced_images()

    assert path.exists()
