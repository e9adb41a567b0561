"""The rules that every reading passes before it is stored, whatever its source."""

import math
from datetime import datetime, timedelta

from limni.ingestion.errors import InvalidRowError
from limni.ingestion.units import STORED_UNIT_DIVISORS, SourceUnit

SENTINEL_VALUES = frozenset({-9999, -99999, -999999})
# -999 mm is a plausible level, so -999 is a sentinel only in m and m³/s.
STORED_UNIT_SENTINEL_VALUE = -999
MAX_ABSOLUTE_VALUE = 1_000_000
# Rounding removes the division's floating-point error, so 1813.03 cm equals 18.1303 m.
STORED_DECIMAL_COUNT = 6
MAX_CLOCK_SKEW = timedelta(minutes=10)


def normalise_value(value: float, unit: SourceUnit) -> float:
    """Convert `value` to m or m³/s; raise `InvalidRowError` if it is not a measurement."""
    divisor = STORED_UNIT_DIVISORS[unit]
    if value in SENTINEL_VALUES or (value == STORED_UNIT_SENTINEL_VALUE and divisor == 1):
        raise InvalidRowError(f"{value:.0f} marks a missing value.")
    if not math.isfinite(value) or abs(value) > MAX_ABSOLUTE_VALUE * divisor:
        raise InvalidRowError(f"{value:g} {unit.label} is not a possible reading.")
    return round(value / divisor, STORED_DECIMAL_COUNT)


def check_not_future(observed_at: datetime, now: datetime) -> None:
    """Raise `InvalidRowError` for a future `observed_at`, which would never become stale."""
    if observed_at - now > MAX_CLOCK_SKEW:
        raise InvalidRowError(f"{observed_at:%d %B %Y %H:%M %Z} is in the future.")
