import gzip
import socket
import threading
import time
from contextlib import suppress
from itertools import repeat

import pytest
from pytest_httpserver import HTTPServer
from werkzeug import Response

from limni.upstream import HostNotAllowedError, UpstreamError, UpstreamStatusError, fetch_url

LIMITS = {"timeout_seconds": 10, "max_bytes": 1000}


@pytest.fixture(scope="module")
def server():
    with HTTPServer("127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def listener():
    """A socket that completes connections and sends nothing by itself."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


def build_url(listener):
    return f"http://127.0.0.1:{listener.getsockname()[1]}/"


def send_slowly(listener, prefix):
    connection, _ = listener.accept()
    with connection, suppress(ConnectionError):
        connection.sendall(prefix)
        while True:
            connection.sendall(b"x")
            time.sleep(0.02)


def test_keeps_query_string_of_url(server):
    server.expect_request("/feed", query_string="token=1").respond_with_data("readings")

    assert fetch_url(server.url_for("/feed?token=1"), **LIMITS) == b"readings"


def test_status_error_exposes_status_and_body(server):
    server.expect_request("/route").respond_with_data("NoRoute", 400)

    with pytest.raises(UpstreamStatusError) as error:
        fetch_url(server.url_for("/route"), **LIMITS)

    assert (error.value.status_code, error.value.body) == (400, b"NoRoute")


def test_error_message_omits_path_and_query(server):
    server.expect_request("/private").respond_with_data(status=403)

    with pytest.raises(UpstreamError) as error:
        fetch_url(server.url_for("/private?token=secret"), **LIMITS)

    assert str(error.value) == "127.0.0.1 responded with HTTP 403"


def test_follows_redirect_on_allowed_host(server):
    server.expect_request("/old").respond_with_data(status=302, headers={"Location": "/new"})
    server.expect_request("/new").respond_with_data("moved")

    body = fetch_url(server.url_for("/old"), allowed_hosts=["127.0.0.1"], **LIMITS)

    assert body == b"moved"


def test_rejects_redirect_to_host_outside_allow_list(server):
    headers = {"Location": f"http://localhost:{server.port}/new"}
    server.expect_request("/away").respond_with_data(status=302, headers=headers)

    with pytest.raises(HostNotAllowedError, match="localhost"):
        fetch_url(server.url_for("/away"), allowed_hosts=["127.0.0.1"], **LIMITS)


def test_rejects_redirect_loop(server):
    server.expect_request("/loop").respond_with_data(status=302, headers={"Location": "/loop"})

    with pytest.raises(UpstreamError, match="redirected more than"):
        fetch_url(server.url_for("/loop"), **LIMITS)


def test_rejects_endless_body(server):
    server.expect_request("/endless").respond_with_response(Response(repeat(b"x" * 512)))

    with pytest.raises(UpstreamError, match="exceeds 1000 bytes"):
        fetch_url(server.url_for("/endless"), **LIMITS)


def test_size_limit_applies_after_decompression(server):
    body = gzip.compress(bytes(100_000))
    server.expect_request("/gzip").respond_with_data(body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(UpstreamError, match="exceeds 1000 bytes"):
        fetch_url(server.url_for("/gzip"), **LIMITS)


def test_rejects_nested_compression(server):
    body = gzip.compress(gzip.compress(b"readings"))
    headers = {"Content-Encoding": "gzip, gzip"}
    server.expect_request("/nested").respond_with_data(body, headers=headers)

    with pytest.raises(UpstreamError, match="nested Content-Encoding"):
        fetch_url(server.url_for("/nested"), **LIMITS)


def test_times_out_when_upstream_stalls(listener):
    with pytest.raises(UpstreamError, match="timed out"):
        fetch_url(build_url(listener), timeout_seconds=0.2, max_bytes=1000)


@pytest.mark.parametrize(
    "prefix",
    [b"HTTP/1.1 200 OK\r\nX-Padding: ", b"HTTP/1.1 200 OK\r\n\r\n"],
    ids=["header", "body"],
)
def test_times_out_when_upstream_sends_slowly(listener, prefix):
    threading.Thread(target=send_slowly, args=(listener, prefix), daemon=True).start()

    with pytest.raises(UpstreamError, match="timed out"):
        fetch_url(build_url(listener), timeout_seconds=0.5, max_bytes=1000)


@pytest.mark.parametrize("url", ["", "not a url", "ftp://127.0.0.1/feed", "http://[invalid"])
def test_rejects_invalid_url(url):
    with pytest.raises(UpstreamError):
        fetch_url(url, allowed_hosts=["127.0.0.1"], **LIMITS)
