"""Builds the sites of rivers.toml and lakes.toml, with their gauges, thresholds and webcams."""

from pydantic import BaseModel

from dev.seed.bands import build_bands
from dev.seed.files import load_seed_file
from dev.seed.identifiers import build_sample_id
from dev.seed.images import SampleImageKeys
from dev.seed.organisations import OPERATOR, SAMPLE_ORGANISATIONS, SampleOrganisation
from dev.upstreams import get_stub_url
from dev.upstreams.stations import STATIONS, Station
from limni.readings.models import Gauge, GaugeMeasures, GaugeSource, Measure
from limni.sites.models import ActivityCode, Photo, Site, SiteKind, Threshold
from limni.webcams.models import Webcam

FILE_NAMES = {SiteKind.RIVER: "rivers.toml", SiteKind.LAKE: "lakes.toml"}
# Every access plan shows the car park about 120 m north-west of the water.
PARKING_LAT_OFFSET, PARKING_LON_OFFSET = 0.0007, -0.0012


class SampleSite(BaseModel, extra="forbid"):
    name: str
    kind: SiteKind
    lat: float
    lon: float
    description: str
    bounds: dict[ActivityCode, list[float]]
    station_code: str | None = None
    photo_names: list[str] = []
    webcam_photo_name: str | None = None
    has_access_plan: bool = True


def load_sample_sites() -> list[SampleSite]:
    return [
        SampleSite(kind=kind, **values)
        for kind, file_name in FILE_NAMES.items()
        for values in load_seed_file(file_name)["sites"]
    ]


def build_site(sample: SampleSite, image_keys: SampleImageKeys) -> Site:
    station = STATIONS[sample.station_code] if sample.station_code else None
    site = Site(
        id=build_sample_id(sample.name),
        organisation_id=build_sample_id(_find_owner(station).name),
        name=sample.name,
        kind=sample.kind,
        lat=sample.lat,
        lon=sample.lon,
        description=sample.description,
        activities=list(sample.bounds),
        photos=[Photo(image_key=image_keys.photos[name]) for name in sample.photo_names],
    )
    if sample.has_access_plan:
        plan_keys = image_keys.access_plans[sample.kind]
        site.access_plan_key = plan_keys[site.id.int % len(plan_keys)]
        site.parking_lat = round(sample.lat + PARKING_LAT_OFFSET, 5)
        site.parking_lon = round(sample.lon + PARKING_LON_OFFSET, 5)
    if sample.webcam_photo_name:
        site.webcam = Webcam(
            id=build_sample_id(f"{sample.name} webcam"),
            source_url=f"{get_stub_url()}/webcams/{sample.webcam_photo_name}.jpg",
        )
    if station:
        has_flow = Measure.FLOW in station.measures
        site.level_gauge = _build_gauge(station, sample.name)
        site.flow_gauge = site.level_gauge if has_flow else None
        site.thresholds = _build_thresholds(sample, Measure.FLOW if has_flow else Measure.LEVEL)
    return site


def _find_owner(station: Station | None) -> SampleOrganisation:
    """Return the organisation whose feed has the station, or else the operator."""
    for organisation in SAMPLE_ORGANISATIONS:
        if station and station.feed_name == organisation.feed_name:
            return organisation
    return OPERATOR


def _build_gauge(station: Station, name: str) -> Gauge:
    owner = _find_owner(station)
    return Gauge(
        id=station.code,
        organisation_id=build_sample_id(owner.name),
        name=name,
        source=GaugeSource(owner.kind) if station.feed_name else GaugeSource.FLOOD_SERVICE,
        station_code=station.code,
        measures=GaugeMeasures.BOTH if Measure.FLOW in station.measures else GaugeMeasures.LEVEL,
    )


def _build_thresholds(sample: SampleSite, measure: Measure) -> list[Threshold]:
    return [
        Threshold(activity=activity, measure=measure, bands=build_bands(activity, bounds))
        for activity, bounds in sample.bounds.items()
        if bounds
    ]
