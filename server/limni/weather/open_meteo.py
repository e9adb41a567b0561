"""Client for Open-Meteo's forecast API."""

from datetime import date
from itertools import islice, zip_longest
from typing import Any

from pydantic import BaseModel, Field, FiniteFloat, ValidationError

from limni.upstream import UpstreamError, fetch_url
from limni.weather.models import WeatherCondition, WeatherSnapshot

TIMEOUT_SECONDS = 5
MAX_RESPONSE_BYTES = 1_000_000
FORECAST_DAY_COUNT = 3

WMO_CODES_BY_CONDITION = {
    WeatherCondition.CLEAR: {0, 1},
    WeatherCondition.PARTLY_CLOUDY: {2},
    WeatherCondition.CLOUDY: {3},
    WeatherCondition.FOG: {45, 48},
    WeatherCondition.DRIZZLE: {51, 53, 55},
    WeatherCondition.RAIN: {61, 63, 65},
    WeatherCondition.FREEZING_RAIN: {56, 57, 66, 67},
    WeatherCondition.SHOWERS: {80, 81, 82},
    WeatherCondition.SNOW: {71, 73, 75, 77, 85, 86},
    WeatherCondition.THUNDERSTORM: {95, 96, 97, 99},
}


class CurrentValues(BaseModel):
    temperature_2m: FiniteFloat | None = None
    weather_code: int | None = None
    wind_speed_10m: FiniteFloat | None = None
    precipitation: FiniteFloat | None = None


class DailyValues(BaseModel):
    """Parallel arrays, with one item for each item of `time`."""

    time: list[date] = Field(min_length=1)
    temperature_2m_min: list[FiniteFloat | None] = []
    temperature_2m_max: list[FiniteFloat | None] = []
    weather_code: list[int | None] = []
    precipitation_sum: list[FiniteFloat | None] = []


class ForecastResponse(BaseModel):
    current: CurrentValues = CurrentValues()
    daily: DailyValues


def fetch_snapshot(base_url: str, lat: float, lon: float) -> WeatherSnapshot:
    """Return the weather at a position as an unsaved snapshot, or raise `UpstreamError`."""
    body = fetch_url(
        f"{base_url}/v1/forecast",
        # The default units are °C, km/h and mm.
        params={
            "latitude": lat,
            "longitude": lon,
            "current": "temperature_2m,weather_code,wind_speed_10m,precipitation",
            "daily": "temperature_2m_min,temperature_2m_max,weather_code,precipitation_sum",
            "forecast_days": FORECAST_DAY_COUNT,
            "timezone": "auto",
        },
        timeout_seconds=TIMEOUT_SECONDS,
        max_bytes=MAX_RESPONSE_BYTES,
    )
    try:
        forecast = ForecastResponse.model_validate_json(body)
    except ValidationError as error:
        raise UpstreamError(f"response is not an Open-Meteo forecast: {error}") from error
    return WeatherSnapshot(
        temp_c=forecast.current.temperature_2m,
        condition=_get_condition(forecast.current.weather_code),
        wind_kmh=forecast.current.wind_speed_10m,
        precip_mm=forecast.current.precipitation,
        daily=_list_daily_forecasts(forecast.daily),
    )


def _get_condition(wmo_code: int | None) -> WeatherCondition:
    for condition, wmo_codes in WMO_CODES_BY_CONDITION.items():
        if wmo_code in wmo_codes:
            return condition
    return WeatherCondition.UNKNOWN


def _list_daily_forecasts(daily: DailyValues) -> list[dict[str, Any]]:
    rows = zip_longest(
        daily.time,
        daily.temperature_2m_min,
        daily.temperature_2m_max,
        daily.weather_code,
        daily.precipitation_sum,
    )
    return [
        {
            "date": day.isoformat(),
            "min_c": min_c,
            "max_c": max_c,
            "condition": _get_condition(wmo_code),
            "precip_mm": precip_mm,
        }
        for day, min_c, max_c, wmo_code, precip_mm in islice(rows, FORECAST_DAY_COUNT)
        if day is not None
    ]
