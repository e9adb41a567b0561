"""Numbers and times as editors read them."""

from datetime import datetime, timedelta
from decimal import Decimal

from limni.clock import LOCAL_TIMEZONE, get_current_time
from limni.readings.models import Measure

DECIMAL_PLACES = {Measure.LEVEL: 2, Measure.FLOW: 1}


def format_decimal(value: float) -> str:
    """Return every significant digit of `value`, with no exponent."""
    return f"{Decimal(repr(value)).normalize():zf}"


def format_reading_value(value: float, measure: Measure) -> str:
    """Return `value` rounded as in the app."""
    return f"{value:z.{DECIMAL_PLACES[measure]}f}"


def format_count(count: int, noun: str | None = None) -> str:
    if noun is None:
        return f"{count:,}"
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_time(instant: datetime) -> str:
    local_time = instant.astimezone(LOCAL_TIMEZONE)
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"


def format_age(instant: datetime) -> str:
    age = get_current_time() - instant
    if age < timedelta(minutes=1):
        return "just now"
    if age < timedelta(hours=1):
        return f"{age // timedelta(minutes=1)} min ago"
    if age < timedelta(days=2):
        return f"{age // timedelta(hours=1)} h ago"
    return f"{age.days} days ago"
