import uuid

from limni.api import ApiBlueprint
from limni.config import get_settings
from limni.errors import ApiError, ErrorCode
from limni.weather.models import WeatherSnapshot
from limni.weather.schemas import WeatherQuerySchema, WeatherSnapshotSchema
from limni.weather.snapshots import SiteNotFoundError, load_snapshot

blueprint = ApiBlueprint("weather", __name__, description="Weather at a site.")


@blueprint.get("/weather")
@blueprint.arguments(WeatherQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, WeatherSnapshotSchema)
def get_weather(site_id: uuid.UUID) -> WeatherSnapshot:
    """Get the current conditions and the three-day forecast of a site.

    While the weather service fails, the response is the last snapshot: check `fetchedAt`.
    """
    weather_url = get_settings().weather_url
    if weather_url is None:
        raise ApiError(ErrorCode.FEATURE_DISABLED, "WEATHER_URL is not set on this server.")
    try:
        snapshot = load_snapshot(weather_url, site_id)
    except SiteNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"siteId {site_id} does not exist.") from error
    if snapshot is None:
        raise ApiError(ErrorCode.UPSTREAM_UNAVAILABLE, "The weather service is unavailable.")
    return snapshot
