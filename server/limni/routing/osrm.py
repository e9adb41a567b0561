"""Client for OSRM's route service.

The request URL and the response both contain the user's position. Errors of httpx and pydantic
can quote either, so the errors raised here include neither their text nor their traceback.
"""

from dataclasses import dataclass
from http import HTTPStatus

from pydantic import BaseModel, Field, FiniteFloat, ValidationError

from limni.upstream import UpstreamError, UpstreamStatusError, fetch_url

TIMEOUT_SECONDS = 10
MAX_RESPONSE_BYTES = 4_000_000
# Without a radius, OSRM moves a position to the nearest road of its data, however far that is.
SNAP_RADIUS_METERS = 3_000
NO_ROUTE_CODES = {"NoRoute", "NoSegment"}


@dataclass(frozen=True)
class Position:
    lat: float
    lon: float


@dataclass(frozen=True)
class Route:
    distance_meters: float
    duration_seconds: float
    coordinates: list[Position]


class OsrmGeometry(BaseModel):
    # Each item is (longitude, latitude).
    coordinates: list[tuple[FiniteFloat, FiniteFloat]] = Field(min_length=1)


class OsrmRoute(BaseModel):
    distance: FiniteFloat
    duration: FiniteFloat
    geometry: OsrmGeometry


class OsrmResponse(BaseModel):
    code: str
    routes: list[OsrmRoute] = []


def fetch_route(base_url: str, origin: Position, destination: Position) -> Route | None:
    """Return the driving route, or None if no road joins the positions.

    Raises `UpstreamError` if the service fails.
    """
    try:
        response = OsrmResponse.model_validate_json(_fetch_body(base_url, origin, destination))
    except ValidationError:
        raise UpstreamError("response is not in OSRM's format") from None
    if response.code in NO_ROUTE_CODES:
        return None
    if not response.routes:
        raise UpstreamError(f"response has code {response.code!r} and no route")
    route = response.routes[0]
    coordinates = [Position(lat=lat, lon=lon) for lon, lat in route.geometry.coordinates]
    return Route(route.distance, route.duration, coordinates)


def _fetch_body(base_url: str, origin: Position, destination: Position) -> bytes:
    coordinates = ";".join(f"{point.lon:.6f},{point.lat:.6f}" for point in (origin, destination))
    try:
        return fetch_url(
            f"{base_url}/route/v1/driving/{coordinates}",
            params={
                "geometries": "geojson",
                "overview": "full",
                "radiuses": f"{SNAP_RADIUS_METERS};{SNAP_RADIUS_METERS}",
            },
            timeout_seconds=TIMEOUT_SECONDS,
            max_bytes=MAX_RESPONSE_BYTES,
        )
    except UpstreamStatusError as error:
        # OSRM reports NoRoute and NoSegment in the body of a 400 response.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return error.body
        raise
    except UpstreamError as error:
        if error.__cause__ is None:
            raise
        raise UpstreamError(f"request raised {type(error.__cause__).__name__}") from None
