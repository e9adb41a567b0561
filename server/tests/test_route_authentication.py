"""Sends an anonymous request to every route. A new route is private unless it is listed here."""

import re
import uuid

PUBLIC_ROUTES = {
    "GET /activities",
    "GET /admin/sign-in",
    "GET /alerts",
    "GET /gauges",
    "GET /health",
    "GET /media/<name>.jpg",
    "GET /organisations",
    "GET /readings",
    "GET /readings/latest",
    "GET /share/",
    "GET /share/<path:_malformed_id>",
    "GET /share/<uuid:site_id>",
    "GET /sign-in",
    "GET /sites",
    "GET /thresholds",
    "GET /weather",
    "GET /webcams/<uuid:webcamId>",
    "POST /admin/sign-in",
    "POST /auth/request-link",
    "POST /auth/verify",
    "POST /route",
}


def list_routes(app):
    return {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.endpoint.endswith(".static")
    }


def build_example_path(pattern):
    path = re.sub(r"<any\((\w+).*?>", r"\1", pattern)
    path = re.sub(r"<int.*?>", "1", path)
    return re.sub(r"<.*?>", str(uuid.uuid4()), path)


def requires_authentication(client, route):
    method, pattern = route.split(" ", 1)
    response = client.open(build_example_path(pattern), method=method)
    return response.status_code == 401 or (response.location or "").startswith("/admin/sign-in")


def test_only_public_routes_answer_anonymous_requests(app, client):
    open_routes = {
        route for route in list_routes(app) if not requires_authentication(client, route)
    }

    assert open_routes == PUBLIC_ROUTES
