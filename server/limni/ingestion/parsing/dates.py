"""Parses dates, day first or year first, and refuses files that suggest another order."""

import re
from collections.abc import Mapping
from datetime import date

from limni.ingestion.errors import ReadingsFileError
from limni.ingestion.parsing.sheet import quote_text

MIN_YEAR, MAX_YEAR = 1800, 2999
# POSIX convention: 69 to 99 are in the 20th century.
TWO_DIGIT_YEAR_PIVOT = 69

MONTH_NAMES = (
    "january jan janvier janv",
    "february feb fevrier fevr fev",
    "march mar mars",
    "april apr avril avr",
    "may mai",
    "june jun juin",
    "july jul juillet juil",
    "august aug aout",
    "september sep sept septembre",
    "october oct octobre",
    "november nov novembre",
    "december dec decembre",
)
MONTHS_BY_NAME = {
    name: month for month, names in enumerate(MONTH_NAMES, start=1) for name in names.split()
}

DATE_PATTERN = re.compile(
    r"(?:\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}"
    r"|\d{1,2}(?:er)?[ /-][a-z]{3,9}\.?[ /-]\d{2,4}"
    r"|[a-z]{3,9}\.? \d{1,2},? \d{4})(?![\d:h])"
)
DATE_FIELD_PATTERN = re.compile(r"\d+|[a-z]{3,}")
DATE_FORMAT_ADVICE = "Write dates year first, as in 2026-01-31."


def parse_date(text: str) -> date | None:
    """Parse a `DATE_PATTERN` match; return None if it is not a calendar date."""
    first, second, third = DATE_FIELD_PATTERN.findall(text)
    if first.isalpha():
        return _build_date(year=third, month=first, day=second)
    if len(first) == 4:
        return _build_date(year=first, month=second, day=third)
    return _build_date(year=third, month=second, day=first)


def check_date_order(line_numbers: Mapping[str, int], *, uses_12_hour_clock: bool) -> str | None:
    """Raise `ReadingsFileError` if the numeric dates may not be day first.

    `line_numbers` maps each distinct `DATE_PATTERN` match to its first line. Return a note
    for the report if only the documented default, and no date in the file, settles the order.
    """
    texts = [text for text in line_numbers if re.match(r"\d{1,2}\D\d", text)]
    day_first_dates = [parse_date(text) for text in texts]
    # US spreadsheets write 6/1/2026 2:30 PM where French and British ones write 01/06/2026 14:30.
    has_us_format = uses_12_hour_clock or any(re.search(r"\b\d[/-]", text) for text in texts)

    note = None
    for parse_alternative in (_parse_month_first, _parse_short_year_first):
        other_dates = [parse_alternative(text) for text in texts]
        if other_dates.count(None) > day_first_dates.count(None):
            continue
        conflicts = [
            (text, day_first_date, other_date)
            for text, day_first_date, other_date in zip(
                texts, day_first_dates, other_dates, strict=True
            )
            if other_date and other_date != day_first_date
        ]
        if not conflicts:
            continue
        # A date that is invalid day first is the clearest example.
        text, day_first_date, other_date = min(conflicts, key=lambda item: item[1] is not None)
        location = f"Line {line_numbers[text]}: {quote_text(text)}"
        if day_first_date is None:
            raise ReadingsFileError(
                f"{location} puts the month or a two-digit year first. {DATE_FORMAT_ADVICE}"
            )
        # Consecutive days read in the wrong order are months or years apart.
        if has_us_format or _compute_span_days(other_dates) < _compute_span_days(day_first_dates):
            raise ReadingsFileError(
                f"{location} could be {_format_date(day_first_date)} or "
                f"{_format_date(other_date)}. {DATE_FORMAT_ADVICE}"
            )
        note = f"Dates are read day first: {text} is {_format_date(day_first_date)}."
    return note


def _format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


def _parse_month_first(text: str) -> date | None:
    month, day, year = DATE_FIELD_PATTERN.findall(text)
    return _build_date(year, month, day)


def _parse_short_year_first(text: str) -> date | None:
    year, month, day = DATE_FIELD_PATTERN.findall(text)
    return _build_date(year, month, day)


def _build_date(year: str, month: str, day: str) -> date | None:
    year_number = int(year)
    if len(year) == 2:
        year_number += 2000 if year_number < TWO_DIGIT_YEAR_PIVOT else 1900
    if not MIN_YEAR <= year_number <= MAX_YEAR:
        return None
    try:
        return date(year_number, MONTHS_BY_NAME.get(month) or int(month), int(day))
    except ValueError:
        return None


def _compute_span_days(dates: list[date | None]) -> int:
    valid_dates = [day for day in dates if day]
    return (max(valid_dates) - min(valid_dates)).days
