"""Behaviour that every route shares. These applications never reach a database."""

import pytest
from flask import request

from limni import create_app
from tests.settings import build_settings


def build_client(**settings):
    app = create_app(build_settings(**settings))

    @app.get("/client-address")
    def get_client_address():
        return request.remote_addr

    @app.get("/fault")
    def raise_fault():
        raise RuntimeError("internal detail")

    return app.test_client()


def test_unknown_path_is_a_json_404():
    response = build_client().get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


def test_wrong_method_is_a_json_405_with_the_allowed_methods():
    response = build_client().delete("/sites")

    assert (response.status_code, response.json["code"]) == (405, "INVALID_REQUEST")
    assert "GET" in response.allow


def test_unhandled_exception_is_a_json_500_without_its_detail():
    response = build_client().get("/fault")

    assert (response.status_code, response.json["code"]) == (500, "INTERNAL_ERROR")
    assert "internal detail" not in response.text


@pytest.mark.parametrize(
    "body", [b'{"origin":', b"\xff\xfe", b"[]", b"[" * 100_000, b"1" * 10_000], ids=len
)
def test_malformed_json_body_is_a_json_400(body):
    response = build_client().post("/route", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "INVALID_REQUEST")


def test_oversized_body_is_a_json_413():
    response = build_client().post("/route", json={"origin": "x" * 2_000_000})

    assert (response.status_code, response.json["code"]) == (413, "INVALID_REQUEST")


def test_validation_message_names_a_nested_field():
    body = {"origin": {"lat": "north", "lon": 2}, "destination": {"lat": 45, "lon": 2}}

    response = build_client().post("/route", json=body)

    assert response.json["message"] == "origin.lat: Not a valid number."


def test_listed_origin_can_read_the_headers_that_the_app_uses():
    client = build_client(cors_origins="http://localhost:8081")

    response = client.get("/activities", headers={"Origin": "http://localhost:8081"})

    assert response.access_control_allow_origin == "http://localhost:8081"
    assert set(response.access_control_expose_headers) == {"Date", "ETag", "Retry-After"}


def test_preflight_of_a_cached_call_needs_no_database():
    client = build_client(cors_origins="http://localhost:8081")
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "GET"}

    response = client.options("/sites", headers=headers)

    assert (response.status_code, response.data) == (200, b"")


@pytest.mark.parametrize("cors_origins", ["", "http://localhost:8081"])
def test_unlisted_origin_is_not_allowed(cors_origins):
    client = build_client(cors_origins=cors_origins)

    response = client.get("/activities", headers={"Origin": "http://other.example.org"})

    assert response.access_control_allow_origin is None


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2"), (2, "192.0.2.1")]
)
def test_client_address_comes_only_from_trusted_proxies(proxy_count, expected_address):
    client = build_client(trusted_proxy_count=proxy_count)

    response = client.get("/client-address", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert response.text == expected_address
