import logging

import pytest
from werkzeug import Response

from limni.routing.routes import MAX_REQUESTS_PER_MINUTE
from tests.upstream_faults import FAULT_HANDLERS, SHORT_TIMEOUT_SECONDS, open_stalled_server

ORIGIN = {"lat": 45.158912, "lon": 1.533254}
DESTINATION = {"lat": 45.093141, "lon": 1.941232}
REQUEST_BODY = {"origin": ORIGIN, "destination": DESTINATION}
OSRM_PATH = "/route/v1/driving/1.533254,45.158912;1.941232,45.093141"


@pytest.fixture(autouse=True)
def routing_url(settings, httpserver):
    settings.routing_url = httpserver.url_for("/")


def build_osrm_response(**overrides):
    line = [[1.533254, 45.158912], [1.7, 45.2], [1.941232, 45.093141]]
    route = {"distance": 44_120.5, "duration": 2_950, "geometry": {"coordinates": line}}
    return {"code": "Ok", "routes": [route | overrides]}


def test_route_has_distance_duration_and_line(client, httpserver):
    httpserver.expect_request(OSRM_PATH).respond_with_json(build_osrm_response())

    response = client.post("/route", json=REQUEST_BODY)

    assert response.json == {
        "distanceMeters": 44_120.5,
        "durationSeconds": 2_950,
        "coordinates": [ORIGIN, {"lat": 45.2, "lon": 1.7}, DESTINATION],
    }


def test_upstream_is_given_a_snap_radius_for_both_positions(client, httpserver):
    httpserver.expect_request(OSRM_PATH).respond_with_json(build_osrm_response())

    client.post("/route", json=REQUEST_BODY)

    [(request, _)] = httpserver.log
    assert request.args["radiuses"] == "3000;3000"


@pytest.mark.parametrize("code", ["NoRoute", "NoSegment"])
def test_unreachable_destination_is_no_route(client, httpserver, code):
    httpserver.expect_request(OSRM_PATH).respond_with_json({"code": code}, status=400)

    response = client.post("/route", json=REQUEST_BODY)

    assert (response.status_code, response.json["code"]) == (404, "NO_ROUTE")


def test_other_osrm_error_is_logged_as_an_outage(client, httpserver, caplog):
    httpserver.expect_request(OSRM_PATH).respond_with_json({"code": "InvalidQuery"}, status=400)

    response = client.post("/route", json=REQUEST_BODY)

    assert response.json["code"] == "UPSTREAM_UNAVAILABLE"
    assert "InvalidQuery" in caplog.text


@pytest.mark.parametrize("handler", FAULT_HANDLERS)
def test_upstream_fault_is_a_bad_gateway(client, httpserver, handler):
    httpserver.expect_request(OSRM_PATH).respond_with_handler(handler)

    response = client.post("/route", json=REQUEST_BODY)

    assert (response.status_code, response.json["code"]) == (502, "UPSTREAM_UNAVAILABLE")


@pytest.mark.parametrize("field", ["distance", "duration", "geometry"])
def test_route_with_a_null_field_is_a_bad_gateway(client, httpserver, field):
    httpserver.expect_request(OSRM_PATH).respond_with_json(build_osrm_response(**{field: None}))

    assert client.post("/route", json=REQUEST_BODY).status_code == 502


def test_stalled_upstream_is_logged_as_a_timeout(client, settings, monkeypatch, caplog):
    monkeypatch.setattr("limni.routing.osrm.TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)

    with open_stalled_server() as url:
        settings.routing_url = url
        client.post("/route", json=REQUEST_BODY)

    assert "Timeout" in caplog.text


@pytest.mark.parametrize(
    "upstream_response",
    [
        Response(f"Cannot GET {OSRM_PATH}", status=404),
        Response(f'{{"code": "InvalidUrl", "message": "{OSRM_PATH}"}}', status=400),
        Response("[1.533254,45.158912"),
        Response(status=302, headers={"Location": "http://127.0.0.1:1.533254,45.158912"}),
    ],
    ids=["error page", "OSRM error", "truncated JSON", "invalid redirect"],
)
def test_position_is_not_logged(client, httpserver, caplog, upstream_response):
    caplog.set_level(logging.DEBUG)
    httpserver.expect_request(OSRM_PATH).respond_with_response(upstream_response)

    client.post("/route", json=REQUEST_BODY)

    # The "werkzeug" records are the access log of httpserver.
    log = "\n".join(text for name, _, text in caplog.record_tuples if name != "werkzeug")
    assert "Routing failed" in log
    assert str(ORIGIN["lat"]) not in log
    assert str(ORIGIN["lon"]) not in log


@pytest.mark.parametrize("lat", [90.1, "NaN", None])
def test_invalid_coordinate_is_named_in_the_error(client, lat):
    response = client.post("/route", json=REQUEST_BODY | {"origin": {"lat": lat, "lon": 2}})

    assert response.status_code == 400
    assert "origin.lat" in response.json["message"]


def test_routing_is_disabled_without_its_url(client, settings):
    settings.routing_url = None

    response = client.post("/route", json=REQUEST_BODY)

    assert (response.status_code, response.json["code"]) == (503, "FEATURE_DISABLED")


def test_request_over_the_rate_limit_does_not_reach_the_upstream(client, httpserver):
    httpserver.expect_request(OSRM_PATH).respond_with_json(build_osrm_response())
    for _ in range(MAX_REQUESTS_PER_MINUTE):
        client.post("/route", json=REQUEST_BODY)

    response = client.post("/route", json=REQUEST_BODY)

    assert (response.status_code, response.json["code"]) == (429, "RATE_LIMITED")
    assert len(httpserver.log) == MAX_REQUESTS_PER_MINUTE
