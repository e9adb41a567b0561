from io import BytesIO

import pytest
from PIL import Image

from limni.media.images import ImageError
from limni.media.storage import store_image
from limni.media.urls import build_image_url, build_thumbnail_url
from tests.images import store_png


@pytest.mark.parametrize(
    ("build_url", "expected_size"),
    [(build_image_url, (2560, 256)), (build_thumbnail_url, (600, 60))],
)
def test_stored_image_is_served_at_its_url(client, build_url, expected_size):
    key = store_png(size=(3000, 300))

    response = client.get(build_url(key), buffered=True)

    assert response.mimetype == "image/jpeg"
    assert Image.open(BytesIO(response.data)).size == expected_size


def test_image_response_is_cacheable_for_ever(client):
    response = client.get(build_image_url(store_png()), buffered=True)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_same_image_gets_the_same_key(app):
    assert store_png(colour="blue") == store_png(colour="blue")


def test_different_image_gets_a_different_key(app):
    assert store_png(colour="blue") != store_png(colour="green")


def test_refused_file_is_not_stored(settings):
    with pytest.raises(ImageError):
        store_image(BytesIO(b"not an image"))

    assert list(settings.media_directory.glob("*")) == []


def test_unknown_key_is_not_found(client):
    assert client.get(build_image_url("unknown")).status_code == 404


def test_file_outside_the_media_directory_is_not_served(client, settings):
    settings.media_directory.mkdir()
    (settings.media_directory.parent / "private.jpg").write_bytes(b"private")

    assert client.get("/media/..%2Fprivate.jpg").status_code == 404
