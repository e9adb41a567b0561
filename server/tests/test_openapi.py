"""Generated requests, valid and invalid, against every operation of openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import checks

from dev.write_openapi import OPENAPI_PATH, render_openapi
from limni.clock import get_current_time
from limni.extensions import limiter
from limni.sites.models import Photo
from tests import factories
from tests.accounts.support import sign_in
from tests.processes import serve_stub_upstreams

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
# The WSGI transport does not decompress, and a random If-Match would always give 412.
FIXED_HEADERS = {"Accept-Encoding": "identity", "If-Match": "*"}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def wsgi_app(app, settings, monkeypatch):
    """The application with working upstreams, no rate limits and a session per request."""

    def handle_request(environ, start_response):
        limiter.reset()
        with app.app_context():
            return app(environ, start_response)

    monkeypatch.setattr(app.extensions["mail"], "suppress", True)
    with serve_stub_upstreams(settings):
        yield handle_request


@pytest.fixture
def existing_ids(app):
    gauge = factories.create_gauge()
    factories.create_reading(gauge)
    site = factories.create_site(flow_gauge=gauge, photos=[Photo(image_key="a")])
    factories.create_threshold(site)
    factories.create_alert([site])
    webcam = factories.create_webcam(site, image_key="a", captured_at=get_current_time())
    return {"gaugeId": gauge.id, "siteId": str(site.id), "webcamId": str(webcam.id)}


def test_openapi_file_is_up_to_date(migrated_app):
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(migrated_app)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_a_documented_response(wsgi_app, existing_ids, operation):
    cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @hypothesis_settings(
        max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(case=cases, uses_existing_ids=strategies.booleans())
    def check_case(case, uses_existing_ids):
        headers = sign_in(factories.create_user()) | FIXED_HEADERS
        if uses_existing_ids:
            for parameters in (case.query, case.path_parameters):
                parameters.update(
                    {key: existing_ids[key] for key in existing_ids.keys() & parameters}
                )

        case.validate_response(case.call(app=wsgi_app, headers=headers), checks=CHECKS)

    check_case()
