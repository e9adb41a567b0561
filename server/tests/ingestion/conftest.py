import pytest
import time_machine
from pytest_httpserver import HTTPServer

from tests.ingestion.support import NOW


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture(scope="session")
def threaded_server():
    with HTTPServer("127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def upstream(threaded_server, settings):
    """The loopback server, configured as the flood service and as an allowed feed host."""
    threaded_server.clear()
    settings.flood_service_url = threaded_server.url_for("/")
    settings.fetch_allowed_hosts = ["127.0.0.1"]
    return threaded_server
