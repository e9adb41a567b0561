"""Stub of Open-Meteo's forecast API."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.upstreams.hydrology import HOURS_PER_DAY, compute_noise

TIMEZONE = ZoneInfo("Europe/Paris")
# (minimum cloudiness, WMO code): showers, rain, drizzle, overcast, partly cloudy, clear.
WEATHER_CODES = ((0.75, 80), (0.55, 61), (0.45, 51), (0.2, 3), (-0.2, 2), (-math.inf, 0))
MIN_RAIN_CLOUDINESS = 0.45

blueprint = Blueprint("weather", __name__, url_prefix="/weather")


@dataclass(frozen=True)
class Weather:
    temperature: float
    wind_speed: float
    precipitation: float
    code: int


@blueprint.get("/v1/forecast")
def get_forecast() -> ResponseReturnValue:
    latitude = float(request.args["latitude"])
    longitude = float(request.args["longitude"])
    day_count = request.args.get("forecast_days", 7, type=int)
    now = datetime.now(TIMEZONE)
    current = _compute_weather(latitude, longitude, now)
    dates = [now.date() + timedelta(days=index) for index in range(day_count)]
    days = [_list_hourly_weather(latitude, longitude, day) for day in dates]
    return {
        "latitude": latitude,
        "longitude": longitude,
        "utc_offset_seconds": round((now.replace(tzinfo=UTC) - now).total_seconds()),
        "timezone": TIMEZONE.key,
        "current": {
            "time": f"{now:%Y-%m-%dT%H:%M}",
            "interval": 900,
            "temperature_2m": current.temperature,
            "weather_code": current.code,
            "wind_speed_10m": current.wind_speed,
            "precipitation": current.precipitation,
        },
        "daily": {
            "time": [day.isoformat() for day in dates],
            "weather_code": [max(hour.code for hour in day) for day in days],
            "temperature_2m_min": [min(hour.temperature for hour in day) for day in days],
            "temperature_2m_max": [max(hour.temperature for hour in day) for day in days],
            "precipitation_sum": [
                round(sum(hour.precipitation for hour in day), 1) for day in days
            ],
        },
    }


def _list_hourly_weather(latitude: float, longitude: float, day: date) -> list[Weather]:
    return [
        _compute_weather(latitude, longitude, datetime.combine(day, time(hour), TIMEZONE))
        for hour in range(HOURS_PER_DAY)
    ]


def _compute_weather(latitude: float, longitude: float, local_time: datetime) -> Weather:
    hours = local_time.timestamp() / 3600
    # Subtracting the longitude makes each front cross the region from west to east.
    cloudiness = compute_noise(hours / 2 - longitude * 9, seed=latitude / 20)
    seasonal_mean = 12 - 8 * math.cos(math.tau * (local_time.timetuple().tm_yday - 15) / 365)
    daily_variation = 4.5 * math.cos(math.tau * (local_time.hour - 15) / HOURS_PER_DAY)
    return Weather(
        temperature=round(seasonal_mean + daily_variation - 2 * cloudiness, 1),
        wind_speed=round(13 + 10 * cloudiness, 1),
        precipitation=round(max(cloudiness - MIN_RAIN_CLOUDINESS, 0) * 4, 1),
        code=next(code for minimum, code in WEATHER_CODES if cloudiness >= minimum),
    )
