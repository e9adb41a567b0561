"""Stub upstream services that speak the formats of the real ones."""

import os

DEFAULT_PORT = 8001


def get_stub_url() -> str:
    """Return the base URL at which the server reaches the stubs."""
    return os.environ.get("STUB_UPSTREAMS_URL", f"http://127.0.0.1:{DEFAULT_PORT}").rstrip("/")
