"""Socket.IO clients against gunicorn, with changes committed by this process."""

import json
from contextlib import closing, contextmanager

import httpx
import pytest
import websocket

from tests.databases import simulate_database_outage
from tests.factories import create_alert, create_site
from tests.processes import build_environment, run_gunicorn

PREVIEW_ORIGIN = "http://localhost:8081"
# Packet prefixes of the Socket.IO protocol.
CONNECT = "40"
EVENT = "42"


@pytest.fixture(scope="module")
def server_url(migrated_app, database_url):
    environment = build_environment(database_url=database_url, cors_origins=PREVIEW_ORIGIN)
    with run_gunicorn(environment) as server:
        yield server.url


@contextmanager
def connect_socket(server_url, origin=None):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    options = {"origin": origin, "suppress_origin": origin is None, "timeout": 20}
    with closing(websocket.create_connection(url, **options)) as socket:
        socket.recv()
        socket.send(CONNECT)
        assert socket.recv().startswith(CONNECT)
        yield socket


def receive_events(socket):
    """Yield each event, until a timeout fails the test."""
    while True:
        yield json.loads(socket.recv().removeprefix(EVENT))


def test_committed_alert_reaches_every_client(app, server_url):
    site = create_site()
    with connect_socket(server_url) as first_socket, connect_socket(server_url) as second_socket:
        create_alert([site], site.organisation)

        assert ["changed", {"resource": "alerts"}] in receive_events(first_socket)
        assert ["changed", {"resource": "alerts"}] in receive_events(second_socket)


def test_clients_are_told_to_refetch_after_a_database_outage(server_url, database_url):
    with connect_socket(server_url) as socket:
        with simulate_database_outage(database_url):
            pass

        assert ["changed", {"resource": "thresholds"}] in receive_events(socket)


@pytest.mark.parametrize("origin", ["{server_url}", PREVIEW_ORIGIN])
def test_own_and_listed_origins_can_connect(server_url, origin):
    with connect_socket(server_url, origin.format(server_url=server_url)) as socket:
        assert socket.connected


def test_unlisted_origin_is_refused(server_url):
    with (
        pytest.raises(websocket.WebSocketBadStatusException, match="400"),
        connect_socket(server_url, "http://other.example.org"),
    ):
        pass


def test_long_polling_is_refused(server_url):
    response = httpx.get(f"{server_url}/socket.io/?EIO=4&transport=polling", trust_env=False)

    assert response.status_code == 400
