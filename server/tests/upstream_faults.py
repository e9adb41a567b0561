"""The ways in which an upstream service fails. `respond_*` are handlers for `httpserver`."""

import socket
from contextlib import contextmanager
from itertools import repeat

from werkzeug import Response

SHORT_TIMEOUT_SECONDS = 0.1


@contextmanager
def open_stalled_server():
    """Yield the URL of a socket that completes connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"


def respond_with_503(request):
    return Response("<h1>Service Unavailable</h1>", status=503, mimetype="text/html")


def respond_with_html(request):
    return Response("<h1>Maintenance</h1>", mimetype="text/html")


def respond_with_truncated_json(request):
    return Response('{"code": "Ok", "current": {"temper', mimetype="application/json")


def respond_with_null(request):
    return Response("null", mimetype="application/json")


def respond_with_empty_object(request):
    return Response("{}", mimetype="application/json")


def respond_with_endless_body(request):
    return Response(repeat(b" " * 65_536))


FAULT_HANDLERS = [
    respond_with_503,
    respond_with_html,
    respond_with_truncated_json,
    respond_with_null,
    respond_with_empty_object,
    respond_with_endless_body,
]
