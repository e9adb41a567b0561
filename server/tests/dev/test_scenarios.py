"""The cases that dev/README.md promises hold at any time."""

from collections import Counter
from datetime import datetime, timedelta
from itertools import pairwise

from dev.seed.alerts import SAMPLE_ALERTS
from dev.seed.bands import build_bands
from dev.seed.sites import load_sample_sites
from dev.upstreams.hydrology import Lake
from dev.upstreams.stations import STATIONS
from limni.readings.models import Measure
from limni.sites.models import ActivityCode

HOUR = timedelta(hours=1)
START = datetime.fromisoformat("2027-01-01T00:00Z")
# The step is coprime with a day, so these times cover every minute of the day, over 14 months.
TIMES = [START + timedelta(minutes=431 * index) for index in range(24 * 60)]
SITES = {site.name: site for site in load_sample_sites()}
CANOE_BANDS = {
    site.name: build_bands(ActivityCode.CANOE_KAYAK, bounds)
    for site in SITES.values()
    if (bounds := site.bounds.get(ActivityCode.CANOE_KAYAK))
}
OVERRIDDEN_SITE_NAMES = {
    site_name
    for alert in SAMPLE_ALERTS
    if alert.type in ("CLOSURE", "RELEASE") and alert.start_offset_hours <= 0
    for site_name in alert.site_names
}


def get_station(site_name):
    return STATIONS[SITES[site_name].station_code]


def find_latest_time(station, now):
    return station.list_observation_times(now - 8 * HOUR, now)[-1]


def compute_canoe_rating(site_name, now):
    station = get_station(site_name)
    observed_at = find_latest_time(station, now)
    if now - observed_at > 6 * HOUR:
        return "UNKNOWN"
    measure = Measure.FLOW if Measure.FLOW in station.measures else Measure.LEVEL
    value = station.compute_value(measure, observed_at)
    bands = CANOE_BANDS[site_name]
    return next(band.rating for band in bands if band.max is None or value < band.max)


def count_canoe_ratings(now, excluded_names=()):
    site_names = CANOE_BANDS.keys() - excluded_names
    return Counter(compute_canoe_rating(site_name, now) for site_name in site_names)


def compute_hourly_rise(station, now):
    observed_at = find_latest_time(station, now)
    earlier_level = station.compute_value(Measure.LEVEL, observed_at - HOUR)
    return station.compute_value(Measure.LEVEL, observed_at) - earlier_level


def test_canoe_kayak_always_shows_all_four_ratings():
    for now in TIMES:
        assert set(count_canoe_ratings(now)) == {"GOOD", "CAUTION", "NOT_PRACTICABLE", "UNKNOWN"}


def test_most_canoe_kayak_sites_are_always_good():
    site_count = sum(ActivityCode.CANOE_KAYAK in site.bounds for site in SITES.values())

    for now in TIMES:
        assert count_canoe_ratings(now, OVERRIDDEN_SITE_NAMES)["GOOD"] > site_count / 2


def test_some_river_is_always_rising_fast():
    stations = [get_station(site_name) for site_name in CANOE_BANDS]

    for now in TIMES:
        assert max(compute_hourly_rise(station, now) for station in stations) >= 0.10


def test_lake_levels_change_slowly():
    stations = [station for station in STATIONS.values() if isinstance(station.water, Lake)]

    for now in TIMES:
        assert max(abs(compute_hourly_rise(station, now)) for station in stations) < 0.05


def test_beaulieu_always_has_a_4_hour_gap_in_the_last_24_hours():
    station = get_station("La Dordogne à Beaulieu")

    for now in TIMES:
        times = station.list_observation_times(now - 24 * HOUR, now)
        assert max(later - earlier for earlier, later in pairwise(times)) == 4 * HOUR


def test_peyrissac_is_always_4_hours_out_of_date():
    station = get_station("La Vézère à Peyrissac")

    assert {(now - find_latest_time(station, now)) // HOUR for now in TIMES} == {4}


def test_vic_sur_cere_is_always_7_hours_out_of_date():
    station = get_station("La Cère à Vic-sur-Cère")

    assert {(now - find_latest_time(station, now)) // HOUR for now in TIMES} == {7}


def test_souillac_always_has_a_negative_level():
    station = get_station("La Dordogne à Souillac")

    assert max(station.compute_value(Measure.LEVEL, now) for now in TIMES) < 0


def test_brive_floods_at_least_every_30_days():
    site_name = "La Corrèze à Brive-la-Gaillarde"

    flood_times = [
        now for now in TIMES if compute_canoe_rating(site_name, now) == "NOT_PRACTICABLE"
    ]

    intervals = pairwise([TIMES[0], *flood_times, TIMES[-1]])
    assert max(later - earlier for earlier, later in intervals) < timedelta(days=30)
