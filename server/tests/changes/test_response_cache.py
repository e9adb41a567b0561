import gzip
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from limni.changes.models import Resource

pytestmark = pytest.mark.usefixtures("populated_database")

CACHED_PATHS = [
    "/activities",
    "/alerts",
    "/gauges",
    "/organisations",
    "/readings/latest",
    "/sites",
    "/thresholds",
]


@pytest.mark.parametrize("path", CACHED_PATHS)
def test_response_must_be_revalidated_with_its_weak_etag(client, path):
    response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Cache-Control"] == "no-cache"
    assert response.headers["ETag"].startswith('W/"')


@pytest.mark.parametrize("path", CACHED_PATHS)
def test_current_etag_gets_an_empty_304(client, path):
    etag = client.get(path).headers["ETag"]

    response = client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


@pytest.mark.parametrize(
    ("path", "statement"),
    [
        ("/sites", "UPDATE sites SET name = 'Renamed'"),
        ("/sites", "INSERT INTO photos (site_id, image_key) SELECT id, 'b' FROM sites"),
        ("/sites", "DELETE FROM webcams"),
        ("/thresholds", "UPDATE thresholds SET measure = 'LEVEL'"),
        ("/thresholds", "DELETE FROM bands"),
        ("/gauges", "UPDATE gauges SET station_code = 'X'"),
        ("/readings/latest", "UPDATE readings SET value = 99"),
        ("/readings/latest", "TRUNCATE readings"),
        ("/alerts", "UPDATE alerts SET type = 'CLOSURE'"),
        ("/alerts", "DELETE FROM alert_sites"),
        ("/alerts", "UPDATE organisations SET name = name || ' SA'"),
        ("/organisations", "INSERT INTO organisations (name, kind) VALUES ('New', 'PARTNER')"),
    ],
)
def test_commit_by_another_process_is_served_at_once(client, connection, path, statement):
    old_response = client.get(path)

    connection.execute(statement)

    response = client.get(path, headers={"If-None-Match": old_response.headers["ETag"]})
    assert response.status_code == 200
    assert response.json != old_response.json


def test_change_that_leaves_the_body_equal_keeps_the_etag(client, connection):
    etag = client.get("/gauges").headers["ETag"]

    connection.execute("UPDATE gauges SET name = 'Shown only to editors'")

    assert client.get("/gauges").headers["ETag"] == etag


def test_gzip_body_decompresses_to_the_plain_body(client):
    response = client.get("/sites", headers={"Accept-Encoding": "gzip, br"})

    assert "Accept-Encoding" in response.vary
    assert gzip.decompress(response.data) == client.get("/sites").data


def test_client_that_refuses_gzip_gets_the_plain_body(client):
    response = client.get("/sites", headers={"Accept-Encoding": "gzip;q=0, identity"})

    assert response.content_encoding is None


def test_concurrent_requests_run_the_view_once(app):
    view = Mock(return_value="[]")

    def load_body(_index):
        with app.test_request_context():
            return app.extensions["response_cache"].load_entry(view, Resource.SITES, None).body

    with ThreadPoolExecutor(8) as executor:
        bodies = set(executor.map(load_body, range(32)))

    assert (bodies, view.call_count) == ({b"[]"}, 1)
