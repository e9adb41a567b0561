"""The sample gauging stations: who publishes each one, when, and what its water does."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dev.upstreams.hydrology import HOURS_PER_DAY, Lake, Pulse, River
from limni.readings.models import Measure

OPERATOR_FEED = "operator"
CANOE_FEED = "canoe-committee"
ANGLING_FEED = "angling-federation"

OUTAGE_HOURS = 4
# Short enough that any 24 hours hold one whole outage, with readings on both sides.
OUTAGE_PERIOD_HOURS = 19


@dataclass(frozen=True)
class Station:
    code: str
    water: River | Lake
    # None means the flood service.
    feed_name: str | None = None
    measures: tuple[Measure, ...] = (Measure.LEVEL, Measure.FLOW)
    interval: timedelta = timedelta(minutes=15)
    publication_delay: timedelta = timedelta(minutes=15)
    has_outages: bool = False

    def list_observation_times(self, start: datetime, now: datetime) -> list[datetime]:
        """Return, in ascending order, the times since `start` that are published at `now`."""
        step = int(self.interval.total_seconds())
        first = math.ceil(start.timestamp() / step) * step
        last = int((now - self.publication_delay).timestamp())
        return [
            datetime.fromtimestamp(timestamp, UTC)
            for timestamp in range(first, last + 1, step)
            if not (self.has_outages and 0 < timestamp / 3600 % OUTAGE_PERIOD_HOURS < OUTAGE_HOURS)
        ]

    def compute_value(self, measure: Measure, time: datetime) -> float:
        """Return the level in m or the flow in m³/s."""
        hours = time.timestamp() / 3600
        if measure is Measure.FLOW and isinstance(self.water, River):
            return round(self.water.compute_flow(hours), 3)
        return round(self.water.compute_level(hours), 3)


def _build_daily_release(gain: float, start_hour: float) -> tuple[Pulse]:
    return (Pulse(gain, HOURS_PER_DAY, start_hour, rise_hours=2.5, recession_hours=8),)


def _build_twice_daily_release(gain: float, start_hour: float) -> tuple[Pulse]:
    return (Pulse(gain, HOURS_PER_DAY / 2, start_hour, rise_hours=5.5, recession_hours=6.5),)


def _build_flood(gain: float, start_hour: float) -> tuple[Pulse]:
    return (Pulse(gain, 26 * HOURS_PER_DAY, start_hour, rise_hours=20, recession_hours=140),)


def _build_lake_station(code: str, lake: Lake) -> Station:
    return Station(
        code,
        lake,
        feed_name=OPERATOR_FEED,
        measures=(Measure.LEVEL,),
        interval=timedelta(hours=1),
        publication_delay=timedelta(minutes=5),
    )


_STATION_LIST = (
    Station("P001001001", River(1.8, 0.31, 0.3)),
    Station("P135001001", River(34, 0.62, 0.7, _build_daily_release(2.0, start_hour=16))),
    Station(
        "P165001001",
        River(43, 0.78, 0.7, _build_daily_release(1.1, start_hour=19)),
        has_outages=True,
    ),
    # The level stays below the zero of this station's scale.
    Station("P230001001", River(58, -0.29, 0.8)),
    Station("P238001001", River(72, 0.84, 0.9)),
    Station("P142251001", River(4.6, 0.47, 0.4)),
    Station("P190291001", River(31, 1.24, 0.9)),
    Station("P196291001", River(33, 1.08, 0.8)),
    Station("P392252001", River(13, 0.71, 0.7, _build_flood(11, start_hour=0))),
    Station("P427101001", River(38, 1.15, 1.1, _build_flood(8, start_hour=14))),
    Station("O700151002", River(3.4, 0.52, 0.4)),
    Station("O716151001", River(17, 0.74, 0.8), measures=(Measure.LEVEL,)),
    Station("O719151001", River(22, 0.96, 0.8)),
    # These three start 4 hours apart, so one of them is rising fast at any time.
    Station("P159251001", River(6, 0.42, 0.65, _build_twice_daily_release(5.5, start_hour=8))),
    Station("P320101001", River(9, 0.58, 0.9, _build_twice_daily_release(3.5, start_hour=4))),
    Station("O770154002", River(32, 1.12, 1.1, _build_twice_daily_release(3, start_hour=0))),
    # Stale, but still rated.
    Station(
        "P310101001",
        River(7.5, 0.66, 0.5),
        feed_name=CANOE_FEED,
        publication_delay=timedelta(hours=4),
    ),
    # Too old to rate.
    Station(
        "P171291001",
        River(3.7, 0.39, 0.4),
        feed_name=ANGLING_FEED,
        publication_delay=timedelta(hours=7),
    ),
    _build_lake_station("BORT", Lake(534.2, 540.8, period_days=83)),
    _build_lake_station("AIGLE", Lake(333.2, 334.8, period_days=23)),
    _build_lake_station("CHASTANG", Lake(257.4, 260.9, period_days=37)),
    _build_lake_station("NEUVIC", Lake(597.6, 599.5, period_days=71)),
    _build_lake_station("MARCILLAC", Lake(488.3, 491.2, period_days=59)),
    _build_lake_station("ENCHANET", Lake(414.5, 421.0, period_days=97)),
    _build_lake_station("CANTALES", Lake(511.4, 516.1, period_days=67)),
    _build_lake_station("GRANDVAL", Lake(731.5, 740.2, period_days=113)),
    _build_lake_station("SARRANS", Lake(636.2, 644.6, period_days=101)),
    _build_lake_station("PARELOUP", Lake(801.3, 804.2, period_days=127)),
    _build_lake_station("VASSIVIERE", Lake(645.1, 648.9, period_days=109)),
)
STATIONS = {station.code: station for station in _STATION_LIST}
