"""Stub of the readings feeds that the operator and the partners publish."""

import csv
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from io import StringIO

from flask import Blueprint, Response, abort

from dev.upstreams.stations import STATIONS
from limni.readings.models import Measure

FEED_DURATION = timedelta(days=30)
UNITS = {Measure.LEVEL: "m", Measure.FLOW: "m3s"}

blueprint = Blueprint("feeds", __name__, url_prefix="/feeds")


@blueprint.get("/<feed_name>.csv")
def get_feed(feed_name: str) -> Response:
    stations = [station for station in STATIONS.values() if station.feed_name == feed_name]
    if not stations:
        abort(HTTPStatus.NOT_FOUND)
    now = datetime.now(UTC)
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(["station", "time", "measure", "value", "unit"])
    writer.writerows(
        [
            station.code,
            f"{time:%Y-%m-%dT%H:%M:%SZ}",
            measure.value,
            station.compute_value(measure, time),
            UNITS[measure],
        ]
        for station in stations
        for time in station.list_observation_times(now - FEED_DURATION, now)
        for measure in station.measures
    )
    return Response(output.getvalue(), mimetype="text/csv")
