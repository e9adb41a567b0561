import pytest

from tests.factories import create_gauge


@pytest.fixture(autouse=True)
def gauge(app):
    return create_gauge(station_code="P1")


@pytest.fixture
def run_pull(cli_runner, upstream):
    return lambda: cli_runner.invoke(
        args=["readings", "pull", "--source", "FLOOD_SERVICE"], catch_exceptions=False
    )
