"""Stub of Hub'Eau Hydrométrie v2's real-time observations."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import urlencode

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.upstreams.stations import STATIONS, Station
from limni.readings.models import Measure

MEASURES_BY_CODE = {"H": Measure.LEVEL, "Q": Measure.FLOW}
RETENTION = timedelta(days=31)
DEFAULT_PAGE_SIZE = 1_000
MAX_PAGE_SIZE = 20_000
RAW_STATUS_CODE = 4

blueprint = Blueprint("flood_service", __name__, url_prefix="/flood-service")


@blueprint.get("/observations_tr")
def list_observations() -> ResponseReturnValue:
    # The cursor carries the time of the first request, so that later pages do not shift.
    cursor = request.args.get("cursor") or f"{int(datetime.now(UTC).timestamp())}-0"
    timestamp, offset = map(int, cursor.split("-"))
    now = datetime.fromtimestamp(timestamp, UTC)
    start = request.args.get("date_debut_obs", now - RETENTION, type=_parse_time)
    page_size = request.args.get("size", DEFAULT_PAGE_SIZE, type=int)
    if start < now - RETENTION:
        return _build_error("date_debut_obs", "date_debut_obs is more than a month ago")
    if not 1 <= page_size <= MAX_PAGE_SIZE:
        return _build_error("size", f"size must be between 1 and {MAX_PAGE_SIZE}")

    keys = _list_observation_keys(start, now)
    next_offset = offset + page_size
    next_url = _build_page_url(f"{timestamp}-{next_offset}") if next_offset < len(keys) else None
    body = {
        "count": len(keys),
        "first": _build_page_url(""),
        "prev": None,
        "next": next_url,
        "api_version": "2.0.1",
        "data": [_build_observation(*key) for key in keys[offset:next_offset]],
    }
    return body, HTTPStatus.PARTIAL_CONTENT if next_url else HTTPStatus.OK


def _parse_time(text: str) -> datetime:
    time = datetime.fromisoformat(text)
    return time if time.tzinfo else time.replace(tzinfo=UTC)


def _list_observation_keys(start: datetime, now: datetime) -> list[tuple[datetime, Station, str]]:
    station_codes = request.args.get("code_entite", "").split(",")
    measure_codes = request.args.get("grandeur_hydro", "H,Q").split(",")
    keys = [
        (time, station, measure_code)
        for station in STATIONS.values()
        if station.feed_name is None and station.code in station_codes
        for time in station.list_observation_times(start, now)
        for measure_code in measure_codes
        if MEASURES_BY_CODE.get(measure_code) in station.measures
    ]
    return sorted(keys, key=lambda key: key[0], reverse=True)


def _build_observation(time: datetime, station: Station, measure_code: str) -> dict[str, object]:
    value = station.compute_value(MEASURES_BY_CODE[measure_code], time)
    return {
        "code_station": station.code,
        "grandeur_hydro": measure_code,
        "date_obs": f"{time:%Y-%m-%dT%H:%M:%SZ}",
        # resultat_obs is in mm for H and in L/s for Q.
        "resultat_obs": round(value * 1000, 0),
        "code_statut": RAW_STATUS_CODE,
    }


def _build_page_url(cursor: str) -> str:
    return f"{request.base_url}?{urlencode(request.args.to_dict() | {'cursor': cursor})}"


def _build_error(field: str, message: str) -> ResponseReturnValue:
    body = {
        "code": "InvalidRequest",
        "message": message,
        "field_errors": [{"field": field, "message": message}],
    }
    return body, HTTPStatus.BAD_REQUEST
