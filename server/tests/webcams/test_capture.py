import uuid
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from limni.extensions import db
from limni.webcams.capture import capture_webcam
from limni.webcams.tasks import capture_webcams
from tests.factories import create_site, create_webcam
from tests.images import build_png
from tests.upstream_faults import (
    FAULT_HANDLERS,
    SHORT_TIMEOUT_SECONDS,
    open_stalled_server,
    respond_with_503,
)

CAMERA_PATH = "/camera.png"
FIRST_CAPTURE_TIME = "2026-06-01T12:00:00Z"


@pytest.fixture(name="webcam")
def create_allowed_webcam(settings, httpserver):
    settings.fetch_allowed_hosts = [httpserver.host]
    return create_webcam(create_site(), source_url=httpserver.url_for(CAMERA_PATH))


@pytest.fixture
def captured_webcam(webcam, httpserver, time_machine):
    """A webcam that sent a white image at FIRST_CAPTURE_TIME, five minutes ago."""
    time_machine.move_to(FIRST_CAPTURE_TIME, tick=False)
    httpserver.expect_oneshot_request(CAMERA_PATH).respond_with_data(build_png("white"))
    capture_webcams()
    time_machine.shift(timedelta(minutes=5))
    return webcam


def fetch_capture(client, webcam):
    """Return the colour of the webcam's image and its capturedAt, as the API serves them."""
    body = client.get(f"/webcams/{webcam.id}").json
    image = Image.open(BytesIO(client.get(body["imageUrl"], buffered=True).data))
    return image.getpixel((0, 0)), body["capturedAt"]


def load_last_error(webcam):
    db.session.refresh(webcam)
    return webcam.last_error


def test_webcam_names_its_site(client, captured_webcam):
    body = client.get(f"/webcams/{captured_webcam.id}").json

    assert (body["id"], body["siteId"]) == (str(captured_webcam.id), str(captured_webcam.site_id))


def test_new_image_replaces_the_last_one(client, httpserver, captured_webcam):
    httpserver.expect_request(CAMERA_PATH).respond_with_data(build_png("black"))

    capture_webcams()

    assert fetch_capture(client, captured_webcam) == ((0, 0, 0), "2026-06-01T12:05:00Z")


def test_unchanged_image_keeps_its_capture_time(client, httpserver, captured_webcam):
    httpserver.expect_request(CAMERA_PATH).respond_with_data(build_png("white"))

    capture_webcams()

    assert fetch_capture(client, captured_webcam) == ((255, 255, 255), FIRST_CAPTURE_TIME)


@pytest.mark.parametrize("handler", FAULT_HANDLERS)
def test_failed_capture_keeps_the_last_image(client, httpserver, captured_webcam, handler):
    httpserver.expect_request(CAMERA_PATH).respond_with_handler(handler)

    capture_webcams()

    assert fetch_capture(client, captured_webcam) == ((255, 255, 255), FIRST_CAPTURE_TIME)
    assert load_last_error(captured_webcam) is not None


def test_stalled_camera_is_recorded_as_a_timeout(settings, monkeypatch):
    monkeypatch.setattr("limni.webcams.capture.TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    settings.fetch_allowed_hosts = ["127.0.0.1"]

    with open_stalled_server() as url:
        webcam = create_webcam(create_site(), source_url=url)
        capture_webcams()

    assert "timed out" in load_last_error(webcam)


def test_successful_capture_clears_the_last_error(httpserver, webcam):
    httpserver.expect_oneshot_request(CAMERA_PATH).respond_with_handler(respond_with_503)
    httpserver.expect_request(CAMERA_PATH).respond_with_data(build_png())
    capture_webcams()

    capture_webcams()

    assert load_last_error(webcam) is None


def test_failing_camera_does_not_stop_the_others(client, httpserver, webcam):
    other_webcam = create_webcam(create_site(), source_url=httpserver.url_for("/other.png"))
    httpserver.expect_request(CAMERA_PATH).respond_with_handler(respond_with_503)
    httpserver.expect_request("/other.png").respond_with_data(build_png())

    capture_webcams()

    assert client.get(f"/webcams/{other_webcam.id}").status_code == 200


def test_host_outside_the_allow_list_is_not_contacted(settings, httpserver, webcam):
    settings.fetch_allowed_hosts = []

    capture_webcams()

    assert httpserver.log == []
    assert "FETCH_ALLOWED_HOSTS" in load_last_error(webcam)


def test_image_from_a_replaced_url_is_discarded(httpserver, webcam):
    httpserver.expect_request("/previous.png").respond_with_data(build_png())

    capture_webcam(webcam.id, httpserver.url_for("/previous.png"))

    assert webcam.image_key is None


def test_webcam_is_not_found_before_its_first_capture(client, webcam):
    response = client.get(f"/webcams/{webcam.id}")

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


def test_unknown_webcam_is_not_found(client):
    response = client.get(f"/webcams/{uuid.uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")
