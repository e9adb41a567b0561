import uuid

import pytest

from tests.weather.support import FORECAST_PATH, build_forecast


def test_weather_has_the_current_conditions(client, httpserver, site, weather_path, time_machine):
    time_machine.move_to("2026-06-01T12:05Z", tick=False)
    httpserver.expect_request(FORECAST_PATH).respond_with_json(build_forecast())

    snapshot = client.get(weather_path).json

    del snapshot["daily"]
    assert snapshot == {
        "siteId": str(site.id),
        "fetchedAt": "2026-06-01T12:05:00Z",
        "tempC": 21.5,
        "condition": "PARTLY_CLOUDY",
        "windKmh": 9.4,
        "precipMm": 0.0,
    }


def test_weather_has_three_daily_forecasts(client, httpserver, weather_path):
    httpserver.expect_request(FORECAST_PATH).respond_with_json(build_forecast())

    assert client.get(weather_path).json["daily"] == [
        {"date": "2026-06-01", "minC": 11, "maxC": 24, "condition": "CLEAR", "precipMm": 0},
        {"date": "2026-06-02", "minC": 12.5, "maxC": 19.5, "condition": "RAIN", "precipMm": 6.2},
        {"date": "2026-06-03", "minC": 9, "maxC": 17, "condition": "THUNDERSTORM", "precipMm": 18},
    ]


def test_upstream_is_asked_for_local_days_at_the_site(client, httpserver, weather_path):
    httpserver.expect_request(FORECAST_PATH).respond_with_json(build_forecast())

    client.get(weather_path)

    [(request, _)] = httpserver.log
    assert request.args["latitude"] == "45.09"
    assert request.args["longitude"] == "1.94"
    assert request.args["timezone"] == "auto"


def test_null_values_stay_null(client, httpserver, weather_path):
    forecast = build_forecast(
        current={"temperature_2m": None}, daily={"precipitation_sum": [1.5, None, 0]}
    )
    httpserver.expect_request(FORECAST_PATH).respond_with_json(forecast)

    snapshot = client.get(weather_path).json

    assert snapshot["tempC"] is None
    assert [day["precipMm"] for day in snapshot["daily"]] == [1.5, None, 0]


def test_values_missing_from_a_short_array_are_null(client, httpserver, weather_path):
    forecast = build_forecast(daily={"temperature_2m_min": [11]})
    httpserver.expect_request(FORECAST_PATH).respond_with_json(forecast)

    snapshot = client.get(weather_path).json

    assert [day["minC"] for day in snapshot["daily"]] == [11, None, None]


def test_values_with_no_date_are_dropped(client, httpserver, weather_path):
    forecast = build_forecast(daily={"time": ["2026-06-01"]})
    httpserver.expect_request(FORECAST_PATH).respond_with_json(forecast)

    assert [day["date"] for day in client.get(weather_path).json["daily"]] == ["2026-06-01"]


@pytest.mark.parametrize("wmo_code", [None, 42])
def test_unrecognised_code_is_the_unknown_condition(client, httpserver, weather_path, wmo_code):
    forecast = build_forecast(current={"weather_code": wmo_code})
    httpserver.expect_request(FORECAST_PATH).respond_with_json(forecast)

    assert client.get(weather_path).json["condition"] == "UNKNOWN"


def test_unknown_site_is_not_found(client):
    response = client.get(f"/weather?siteId={uuid.uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "NOT_FOUND")


@pytest.mark.parametrize("path", ["/weather", "/weather?siteId=argentat"])
def test_invalid_site_id_is_named_in_the_error(client, path):
    response = client.get(path)

    assert response.status_code == 400
    assert "siteId" in response.json["message"]


def test_weather_is_disabled_without_its_url(client, settings, weather_path):
    settings.weather_url = None

    response = client.get(weather_path)

    assert (response.status_code, response.json["code"]) == (503, "FEATURE_DISABLED")
