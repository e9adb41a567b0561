import threading

import pytest
from werkzeug.serving import make_server

from dev.upstreams.app import create_stub_app


@pytest.fixture(scope="module")
def stub_url():
    with make_server("127.0.0.1", 0, create_stub_app(), threaded=True) as server:
        threading.Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.port}"
        server.shutdown()


@pytest.fixture
def stub_settings(settings, stub_url, monkeypatch):
    """Points the application and the seed at the stub upstreams."""
    monkeypatch.setenv("STUB_UPSTREAMS_URL", stub_url)
    settings.flood_service_url = f"{stub_url}/flood-service"
    settings.weather_url = f"{stub_url}/weather"
    settings.routing_url = f"{stub_url}/routing"
    settings.fetch_allowed_hosts = ["127.0.0.1"]
