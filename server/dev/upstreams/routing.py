"""Stub of OSRM's route service. Its line winds like a road, but follows no real one."""

import math
from http import HTTPStatus
from itertools import pairwise
from typing import NamedTuple

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.upstreams.hydrology import compute_noise

# The road data covers mainland France.
MIN_LON, MAX_LON = -5.0, 8.3
MIN_LAT, MAX_LAT = 42.3, 51.1
SEGMENT_COUNT = 240
METERS_PER_DEGREE = 111_195
SPEED_METERS_PER_SECOND = 16

blueprint = Blueprint("routing", __name__, url_prefix="/routing")


class Point(NamedTuple):
    lon: float
    lat: float


@blueprint.get("/route/v1/driving/<coordinates>")
def get_route(coordinates: str) -> ResponseReturnValue:
    try:
        origin, destination = (_parse_point(text) for text in coordinates.split(";"))
    except ValueError:
        return _build_error("InvalidQuery", "coordinates must be lon,lat;lon,lat")
    if not (_has_road_data(origin) and _has_road_data(destination)):
        if "radiuses" in request.args:
            return _build_error("NoSegment", "No road within the radius of a coordinate")
        return _build_error("NoRoute", "No route between the coordinates")

    line = [
        _interpolate_point(origin, destination, index / SEGMENT_COUNT)
        for index in range(SEGMENT_COUNT + 1)
    ]
    distance = sum(_compute_distance_meters(start, end) for start, end in pairwise(line))
    route = {
        "distance": round(distance, 1),
        "duration": round(distance / SPEED_METERS_PER_SECOND, 1),
        "geometry": {"type": "LineString", "coordinates": line},
    }
    waypoints = [{"name": "", "location": point} for point in (origin, destination)]
    return {"code": "Ok", "routes": [route], "waypoints": waypoints}


def _parse_point(text: str) -> Point:
    lon, lat = text.split(",")
    return Point(float(lon), float(lat))


def _has_road_data(point: Point) -> bool:
    return MIN_LON <= point.lon <= MAX_LON and MIN_LAT <= point.lat <= MAX_LAT


def _interpolate_point(origin: Point, destination: Point, progress: float) -> Point:
    lon_span, lat_span = destination.lon - origin.lon, destination.lat - origin.lat
    wide_bends = 0.14 * compute_noise(progress * 50, seed=destination.lat)
    tight_bends = 0.02 * compute_noise(progress * 330, seed=destination.lon)
    sideways_offset = math.sin(math.pi * progress) * (wide_bends + tight_bends)
    return Point(
        round(origin.lon + lon_span * progress - lat_span * sideways_offset, 6),
        round(origin.lat + lat_span * progress + lon_span * sideways_offset, 6),
    )


def _compute_distance_meters(start: Point, end: Point) -> float:
    east_degrees = (end.lon - start.lon) * math.cos(math.radians(start.lat))
    return METERS_PER_DEGREE * math.hypot(east_degrees, end.lat - start.lat)


def _build_error(code: str, message: str) -> ResponseReturnValue:
    return {"code": code, "message": message}, HTTPStatus.BAD_REQUEST
