"""Sample water levels and flows, as pure functions of time.

`hours` is always the number of hours since the Unix epoch.
"""

import math
from dataclasses import dataclass

HOURS_PER_DAY = 24


@dataclass(frozen=True)
class Pulse:
    """A periodic hydrograph: a smooth rise to `gain` times the base flow, then a recession."""

    gain: float
    period_hours: float
    start_hour: float
    rise_hours: float
    recession_hours: float

    def compute_gain(self, hours: float) -> float:
        elapsed_hours = (hours - self.start_hour) % self.period_hours
        if elapsed_hours < self.rise_hours:
            return self.gain * math.sin(math.pi / 2 * elapsed_hours / self.rise_hours) ** 2
        progress = min((elapsed_hours - self.rise_hours) / self.recession_hours, 1)
        # Flat at both ends, and steepest early, like a river's recession curve.
        return self.gain * (1 - progress) ** 5 * (1 + 5 * progress)


RAIN_PULSES = (
    Pulse(gain=0.30, period_hours=223, start_hour=40, rise_hours=16, recession_hours=130),
    Pulse(gain=0.18, period_hours=139, start_hour=0, rise_hours=10, recession_hours=80),
)


@dataclass(frozen=True)
class River:
    base_flow: float
    base_level: float
    # Water depth at the base flow, in metres. It sets how fast the level follows the flow.
    base_depth: float
    pulses: tuple[Pulse, ...] = ()

    def compute_flow(self, hours: float) -> float:
        gain = sum(pulse.compute_gain(hours) for pulse in RAIN_PULSES + self.pulses)
        return self.base_flow * (1 + gain + 0.04 * compute_noise(hours, seed=self.base_flow))

    def compute_level(self, hours: float) -> float:
        # Manning's formula for a wide channel: depth is proportional to flow ** 0.6.
        depth_ratio = math.pow(self.compute_flow(hours) / self.base_flow, 0.6)
        return self.base_level + self.base_depth * (depth_ratio - 1)


@dataclass(frozen=True)
class Lake:
    """A reservoir that is drawn down from `high_level` to `low_level`, then refilled."""

    low_level: float
    high_level: float
    period_days: float

    def compute_level(self, hours: float) -> float:
        period_hours = self.period_days * HOURS_PER_DAY
        drawdown = Pulse(
            gain=self.high_level - self.low_level,
            period_hours=period_hours,
            start_hour=0,
            rise_hours=0.7 * period_hours,
            recession_hours=0.3 * period_hours,
        )
        noise = 0.02 * compute_noise(hours, seed=self.high_level)
        return self.high_level - drawdown.compute_gain(hours) + noise


def compute_noise(position: float, seed: float) -> float:
    """Return a smooth, irregular value between -1 and 1 that differs for each `seed`."""
    return (
        0.6 * math.sin(position / 11.3 + seed * 7)
        + 0.3 * math.sin(position / 3.1 + seed * 13)
        + 0.1 * math.sin(position / 0.83 + seed * 29)
    )
