"""Parses the date and time cells of a row."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta
from functools import lru_cache

from limni.ingestion.errors import InvalidRowError
from limni.ingestion.parsing.columns import Column
from limni.ingestion.parsing.dates import DATE_FORMAT_ADVICE, DATE_PATTERN, parse_date
from limni.ingestion.parsing.sheet import Cell, get_text, normalise_text, quote_text
from limni.ingestion.parsing.vocabulary import build_offset

ONE_DAY = timedelta(days=1)
TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})"
    r"(?: ?[:h] ?(?P<minute>[0-5]\d)(?::(?P<second>[0-5]\d)(?:[.,]\d+)?)?| ?h|(?= ?[ap]m))"
    r" ?(?P<meridiem>[ap]m)?"
    r" ?(?P<utc>z|utc|gmt|tu)?"
    r" ?(?:(?P<sign>[+-])(?P<offset_hours>0?\d|1[0-4])(?::?(?P<offset_minutes>[0-5]\d))?)?"
)
# What stands between a date and its time: "T", a space, a comma, a dash, "à" or "at".
TIMESTAMP_PATTERN = re.compile(rf"({DATE_PATTERN.pattern})(?:t|,? (?:(?:-|at?) )?|$)(.*)")


def split_timestamp(cells: Sequence[Cell], columns: Sequence[Column]) -> tuple[str, str]:
    """Return the row's normalised date text and time text. A date alone means midnight."""
    text = get_text(cells, columns[0].index)
    match = TIMESTAMP_PATTERN.fullmatch(normalise_text(text))
    if match is None:
        raise InvalidRowError(
            f"{quote_text(text)} is not a date. {DATE_FORMAT_ADVICE}" if text else "No date."
        )
    if len(columns) == 1:
        return match[1], match[2] or "00:00"
    return match[1], _select_time_text(match[2], normalise_text(get_text(cells, columns[1].index)))


def parse_timestamp(date_text: str, time_text: str) -> datetime:
    """Return a UTC datetime if `time_text` has an offset, else a naive local datetime."""
    time_of_day, offset = _parse_time(time_text)
    if offset is None:
        return _parse_midnight(date_text, is_utc=False) + time_of_day
    return _parse_midnight(date_text, is_utc=True) + time_of_day - offset


def _select_time_text(date_cell_time: str, time_cell_time: str) -> str:
    if not date_cell_time or not time_cell_time:
        return date_cell_time or time_cell_time
    time_of_day, offset = _parse_time(date_cell_time)
    # Spreadsheets write a date as that day's midnight.
    if not time_of_day and offset is None:
        return time_cell_time
    if time_of_day != _parse_time(time_cell_time)[0]:
        raise InvalidRowError(
            f"The time is both {quote_text(date_cell_time)} and {quote_text(time_cell_time)}."
        )
    return time_cell_time if offset is None else date_cell_time


# Rows repeat a small set of dates and times of day, so these caches serve most of them.
@lru_cache(maxsize=4096)
def _parse_midnight(text: str, *, is_utc: bool) -> datetime:
    day = parse_date(text)
    if day is None:
        raise InvalidRowError(f"{quote_text(text)} is not a date. {DATE_FORMAT_ADVICE}")
    return datetime.combine(day, time.min, UTC if is_utc else None)


@lru_cache(maxsize=4096)
def _parse_time(text: str) -> tuple[timedelta, timedelta | None]:
    """Return the time since midnight (up to 24:00) and the UTC offset, if `text` has one."""
    error = InvalidRowError(
        f"{quote_text(text)} is not a time. Write times as in 14:30." if text else "No time."
    )
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise error
    hour = int(match["hour"])
    if match["meridiem"]:
        if hour > 12:
            raise error
        hour = hour % 12 + (12 if match["meridiem"] == "pm" else 0)
    time_of_day = timedelta(
        hours=hour, minutes=int(match["minute"] or 0), seconds=int(match["second"] or 0)
    )
    if time_of_day > ONE_DAY:
        raise error
    if not (match["utc"] or match["sign"]):
        return time_of_day, None
    return time_of_day, build_offset(match["sign"], match["offset_hours"], match["offset_minutes"])
