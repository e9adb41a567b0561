import logging

from limni.api import ApiBlueprint
from limni.config import get_settings
from limni.errors import ApiError, ErrorCode
from limni.extensions import limiter
from limni.routing.osrm import Position, Route, fetch_route
from limni.routing.schemas import RouteRequestSchema, RouteSchema
from limni.upstream import UpstreamError

logger = logging.getLogger(__name__)

MAX_REQUESTS_PER_MINUTE = 30

blueprint = ApiBlueprint("routing", __name__, description="Driving routes to a site.")


@blueprint.post("/route")
@limiter.limit(f"{MAX_REQUESTS_PER_MINUTE} per minute")
@blueprint.arguments(RouteRequestSchema, as_kwargs=True)
@blueprint.response(200, RouteSchema)
def find_route(origin: Position, destination: Position) -> Route:
    """Find the driving route between two positions, which are neither stored nor logged.

    The response is 404 NO_ROUTE when no road joins them.
    """
    routing_url = get_settings().routing_url
    if routing_url is None:
        raise ApiError(ErrorCode.FEATURE_DISABLED, "ROUTING_URL is not set on this server.")
    try:
        route = fetch_route(routing_url, origin, destination)
    except UpstreamError as error:
        logger.warning("Routing failed: %s", error)
        raise ApiError(
            ErrorCode.UPSTREAM_UNAVAILABLE, "The routing service is unavailable."
        ) from error
    if route is None:
        raise ApiError(ErrorCode.NO_ROUTE, "No road joins origin and destination.")
    return route
