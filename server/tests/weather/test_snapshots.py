import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from flask import json
from sqlalchemy import select
from werkzeug import Response

from limni.clock import get_current_time
from limni.extensions import db
from limni.weather.models import WeatherRefresh, WeatherSnapshot
from limni.weather.snapshots import MAX_REFRESH_DURATION, MAX_SNAPSHOT_AGE, RETRY_INTERVAL
from tests.factories import save_row
from tests.upstream_faults import (
    FAULT_HANDLERS,
    SHORT_TIMEOUT_SECONDS,
    open_stalled_server,
    respond_with_503,
)
from tests.weather.support import FORECAST_PATH, build_forecast

# Three times the size of the connection pool.
CONCURRENT_REQUEST_COUNT = 30
STORED_TEMPERATURE = 4.0
UPSTREAM_TEMPERATURE = 21.5
FORECAST = build_forecast(current={"temperature_2m": UPSTREAM_TEMPERATURE})


def create_snapshot(site, age):
    fetched_at = get_current_time() - age
    save_row(WeatherSnapshot(site_id=site.id, temp_c=STORED_TEMPERATURE, fetched_at=fetched_at))


@pytest.fixture
def start_requests(app, weather_path):
    """A function that starts concurrent requests and returns an iterator of their responses."""

    def fetch_weather(path):
        with app.app_context():
            return app.test_client().get(path)

    def submit_requests():
        responses = executor.map(fetch_weather, [weather_path] * CONCURRENT_REQUEST_COUNT)
        # Lets the requests run until they block.
        time.sleep(0.5)
        return responses

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        yield submit_requests


@pytest.fixture
def unblock_upstream(httpserver, monkeypatch):
    """A function that lets the upstream respond. Until it is called, each request blocks."""
    unblocked = Event()

    def respond_when_unblocked(request):
        unblocked.wait(timeout=20)
        return Response(json.dumps(FORECAST))

    monkeypatch.setattr("limni.weather.open_meteo.TIMEOUT_SECONDS", 30)
    httpserver.expect_request(FORECAST_PATH).respond_with_handler(respond_when_unblocked)
    return unblocked.set


def test_fresh_snapshot_is_served_with_no_upstream_call(client, httpserver, site, weather_path):
    create_snapshot(site, age=MAX_SNAPSHOT_AGE - timedelta(minutes=1))

    assert client.get(weather_path).json["tempC"] == STORED_TEMPERATURE
    assert httpserver.log == []


def test_expired_snapshot_is_replaced(client, httpserver, site, weather_path):
    create_snapshot(site, age=MAX_SNAPSHOT_AGE)
    httpserver.expect_request(FORECAST_PATH).respond_with_json(FORECAST)

    assert client.get(weather_path).json["tempC"] == UPSTREAM_TEMPERATURE


def test_null_value_replaces_the_stored_value(client, httpserver, site, weather_path):
    create_snapshot(site, age=MAX_SNAPSHOT_AGE)
    forecast = build_forecast(current={"temperature_2m": None})
    httpserver.expect_request(FORECAST_PATH).respond_with_json(forecast)

    assert client.get(weather_path).json["tempC"] is None


def test_concurrent_requests_share_one_upstream_call(httpserver, start_requests, unblock_upstream):
    responses = start_requests()

    unblock_upstream()

    assert {response.json["tempC"] for response in responses} == {UPSTREAM_TEMPERATURE}
    assert len(httpserver.log) == 1


def test_waiting_requests_leave_the_connection_pool_available(start_requests, unblock_upstream):
    db.session.close()
    start_requests()

    # With the pool exhausted, this query would time out, or run after the snapshot is stored.
    snapshots = db.session.scalars(select(WeatherSnapshot)).all()
    unblock_upstream()

    assert snapshots == []


def test_requests_wait_for_the_refresh_of_another_process(httpserver, site, start_requests):
    refresh = save_row(WeatherRefresh(site_id=site.id, started_at=get_current_time()))
    responses = start_requests()

    create_snapshot(site, age=timedelta(0))
    refresh.finished_at = get_current_time()
    db.session.commit()

    assert {response.json["tempC"] for response in responses} == {STORED_TEMPERATURE}
    assert httpserver.log == []


def test_refresh_of_a_killed_process_blocks_no_request(client, site, weather_path):
    create_snapshot(site, age=MAX_SNAPSHOT_AGE)
    save_row(WeatherRefresh(site_id=site.id, started_at=get_current_time() - MAX_REFRESH_DURATION))

    assert client.get(weather_path).json["tempC"] == STORED_TEMPERATURE


@pytest.mark.parametrize("handler", FAULT_HANDLERS)
def test_last_snapshot_is_served_with_its_age_when_the_upstream_fails(
    client, httpserver, site, weather_path, time_machine, handler
):
    time_machine.move_to("2026-06-01T12:00Z", tick=False)
    create_snapshot(site, age=timedelta(hours=5))
    httpserver.expect_request(FORECAST_PATH).respond_with_handler(handler)

    snapshot = client.get(weather_path).json

    assert snapshot["tempC"] == STORED_TEMPERATURE
    assert snapshot["fetchedAt"] == "2026-06-01T07:00:00Z"


def test_stalled_upstream_is_logged_as_a_timeout(
    client, settings, weather_path, monkeypatch, caplog
):
    monkeypatch.setattr("limni.weather.open_meteo.TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)

    with open_stalled_server() as url:
        settings.weather_url = url
        client.get(weather_path)

    assert "timed out" in caplog.text


def test_upstream_failure_with_no_snapshot_is_a_bad_gateway(client, httpserver, weather_path):
    httpserver.expect_request(FORECAST_PATH).respond_with_handler(respond_with_503)

    response = client.get(weather_path)

    assert (response.status_code, response.json["code"]) == (502, "UPSTREAM_UNAVAILABLE")


def test_failed_upstream_is_not_called_again_at_once(client, httpserver, weather_path):
    httpserver.expect_request(FORECAST_PATH).respond_with_handler(respond_with_503)

    client.get(weather_path)
    client.get(weather_path)

    assert len(httpserver.log) == 1


def test_failed_upstream_is_called_again_after_the_retry_interval(
    client, httpserver, weather_path, time_machine
):
    httpserver.expect_oneshot_request(FORECAST_PATH).respond_with_handler(respond_with_503)
    httpserver.expect_request(FORECAST_PATH).respond_with_json(FORECAST)
    client.get(weather_path)

    time_machine.move_to(RETRY_INTERVAL)

    assert client.get(weather_path).json["tempC"] == UPSTREAM_TEMPERATURE
