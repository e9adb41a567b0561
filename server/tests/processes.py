"""Servers on free loopback ports, for tests and benchmarks."""

import logging
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread

import httpx
from werkzeug.serving import make_server

from dev.upstreams.app import create_stub_app
from limni.config import Settings
from tests.settings import REQUIRED_SETTINGS

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 90
# About a minute, with httpx's exponential backoff.
CONNECT_RETRY_COUNT = 8


@dataclass(frozen=True)
class RunningServer:
    url: str
    process_id: int


def build_environment(**overrides: str) -> dict[str, str]:
    """Return the process environment, with the test settings in place of any of its own."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    settings = REQUIRED_SETTINGS | overrides
    return inherited | {name.upper(): value for name, value in settings.items()}


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _wait_for_server(url: str) -> None:
    transport = httpx.HTTPTransport(retries=CONNECT_RETRY_COUNT)
    with httpx.Client(transport=transport, trust_env=False) as client:
        client.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS)


@contextmanager
def run_gunicorn(environment: dict[str, str], *arguments: str) -> Iterator[RunningServer]:
    """Run the API with its production configuration, unless `arguments` name another."""
    address = f"127.0.0.1:{_find_free_port()}"
    url = f"http://{address}"
    options = ["--bind", address, "--reuse-port", "--log-level", "warning"]
    command = [sys.executable, "-m", "gunicorn", *options, *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            _wait_for_server(url)
            yield RunningServer(url, process.pid)
        finally:
            process.terminate()


@contextmanager
def serve_stub_upstreams(settings: Settings) -> Iterator[str]:
    """Serve the stub upstreams from a thread, point `settings` at them and yield their URL."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with make_server("127.0.0.1", 0, create_stub_app(), threaded=True) as server:
        url = f"http://127.0.0.1:{server.port}"
        settings.flood_service_url = f"{url}/flood-service"
        settings.weather_url = f"{url}/weather"
        settings.routing_url = f"{url}/routing"
        settings.fetch_allowed_hosts = ["127.0.0.1"]
        Thread(target=server.serve_forever).start()
        try:
            yield url
        finally:
            server.shutdown()
