"""Wait for the stub upstreams, then run each scheduled pull and the webcam capture once.

Celery beat waits for a whole interval before it first runs a task.
"""

import time

from flask import current_app

from dev.upstreams import get_stub_url
from limni import create_app
from limni.ingestion.commands import list_pulls, run_pull
from limni.readings.models import GaugeSource
from limni.upstream import UpstreamError, fetch_url
from limni.webcams.tasks import capture_webcams

STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.2
# The flood service is first because the app's first screen shows rivers.
SOURCES = (GaugeSource.FLOOD_SERVICE, GaugeSource.PARTNER, GaugeSource.OPERATOR)


def main() -> None:
    app = create_app()
    _wait_for_stubs()
    with app.app_context():
        if not run_scheduled_jobs():
            raise SystemExit(1)


def run_scheduled_jobs() -> bool:
    """Run the pulls and the webcam capture, and return whether every pull succeeded."""
    outcomes = [
        run_pull(current_app.app_context(), name, pull)
        for source in SOURCES
        for name, pull in list_pulls(source).items()
    ]
    capture_webcams()
    return all(outcomes)


def _wait_for_stubs() -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            fetch_url(f"{get_stub_url()}/health", timeout_seconds=2, max_bytes=1_000)
        except UpstreamError:
            time.sleep(POLL_INTERVAL_SECONDS)
        else:
            return
    raise SystemExit(f"No stub upstreams at {get_stub_url()}: run `python -m dev.upstreams`.")


if __name__ == "__main__":
    main()
