FORECAST_PATH = "/v1/forecast"


def build_forecast(current=None, daily=None):
    """Return an Open-Meteo response. `current` and `daily` override single variables."""
    default_current = {
        "time": "2026-06-01T14:00",
        "temperature_2m": 21.5,
        "weather_code": 2,
        "wind_speed_10m": 9.4,
        "precipitation": 0.0,
    }
    default_daily = {
        "time": ["2026-06-01", "2026-06-02", "2026-06-03"],
        "temperature_2m_min": [11.0, 12.5, 9.0],
        "temperature_2m_max": [24.0, 19.5, 17.0],
        "weather_code": [0, 61, 95],
        "precipitation_sum": [0.0, 6.2, 18.0],
    }
    return {
        "utc_offset_seconds": 7200,
        "current": default_current | (current or {}),
        "daily": default_daily | (daily or {}),
    }
