from zoneinfo import ZoneInfo

import pytest

from limni.ingestion.errors import MissingTimezoneError, ReadingsFileError
from tests.ingestion.support import list_times, list_values, parse_lines


def parse_timestamps(*timestamps, title="Date", **options):
    rows = [f"{timestamp};{index}" for index, timestamp in enumerate(timestamps)]
    return parse_lines(f"{title};Level (m)", *rows, **options)


def parse_fold_times(times):
    return parse_timestamps(*(f"2026-10-25 {time}" for time in times.split()))


def list_utc_clock_times(result):
    return " ".join(f"{reading.observed_at:%H:%M}" for reading in result.readings)


@pytest.mark.parametrize(
    "timestamp",
    [
        "2026-06-13T12:30:00.000Z",
        "2026-06-13 08:30:00-0400",
        "2026-06-13 12:30 UTC",
        "2026/06/13 14:30",
        "2026-06-13 2:30 PM",
        "13/06/2026 14:30:00",
        "13.6.2026 14:30",
        "13/06/26 14:30",
        "13 juin 2026 à 14h30",
        "13-Jun-26 14:30",
        "June 13, 2026 14:30",
    ],
)
def test_parses_timestamp(timestamp):
    assert list_times(parse_timestamps(timestamp)) == ["2026-06-13T12:30Z"]


@pytest.mark.parametrize("timestamp", ["2026-01-14", "2026-01-13 24:00", "2026-01-14 12:00 AM"])
def test_parses_local_midnight(timestamp):
    assert list_times(parse_timestamps(timestamp)) == ["2026-01-13T23:00Z"]


def test_joins_date_and_time_columns():
    assert list_times(parse_lines("Heure;Date;H (m)", "9h;13/06/2026;1")) == ["2026-06-13T07:00Z"]


def test_blank_time_cell_is_not_read_as_midnight():
    with pytest.raises(ReadingsFileError, match="Line 2: No time"):
        parse_lines("Date;Heure;H (m)", "13/06/2026;;1")


@pytest.mark.parametrize(
    "timestamp", ["46186.5", "2026-02-30", "2026-06-13 25:00", "0001-01-01", "Total", "14:30"]
)
def test_skips_invalid_timestamp(timestamp):
    assert parse_timestamps("2026-06-01", timestamp).skipped_count == 1


def test_skips_only_times_more_than_10_minutes_ahead():
    result = parse_timestamps("2026-12-15T12:10Z", "2026-12-15T12:11Z")

    assert list_times(result) == ["2026-12-15T12:10Z"]


def test_later_row_replaces_row_with_same_instant():
    result = parse_timestamps("2026-06-13 14:30", "2026-06-13T12:30Z")

    assert list_values(result) == [1]
    assert result.skipped_rows == [(2, "Line 3 has the same time and replaces it.")]


def test_refuses_whole_file_when_one_date_is_month_first():
    with pytest.raises(ReadingsFileError, match='Line 3: "06/13/2026"'):
        parse_timestamps("06/01/2026", "06/13/2026")


@pytest.mark.parametrize(
    "timestamps",
    [["06/01/2026", "06/02/2026", "06/03/2026"], ["6/1/2026"], ["06/01/2026 02:30 PM"]],
    ids=["consecutive days if month first", "no leading zeros", "12-hour clock"],
)
def test_refuses_ambiguous_dates_that_suggest_month_first(timestamps):
    with pytest.raises(ReadingsFileError, match="6 January 2026 or 1 June 2026"):
        parse_timestamps(*timestamps)


def test_notes_day_first_default_when_no_date_settles_order():
    result = parse_timestamps("01/06/2026 10:00", "02/06/2026 10:00")

    assert "Dates are read day first: 01/06/2026 is 1 June 2026." in result.notes


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Date (TU)", "12:00"), ("Date Time, GMT+01:00", "11:00"), ("Date (Europe/London)", "11:00")],
)
def test_title_sets_timezone(title, expected):
    assert list_utc_clock_times(parse_timestamps("2026-06-13 12:00", title=title)) == expected


def test_option_sets_timezone():
    result = parse_timestamps("2026-06-13 12:00", timezone=ZoneInfo("America/Toronto"))

    assert list_utc_clock_times(result) == "16:00"


@pytest.mark.parametrize(
    "header", ["Date (CET);Level (m)", "Times in UTC\nDate;Level (m)", "Date;Level (m);Time zone"]
)
def test_hint_of_other_timezone_requires_option(header):
    with pytest.raises(MissingTimezoneError):
        parse_lines(header, "2026-06-13 12:00;1")


def test_offsets_distinguish_times_in_fold():
    assert list_utc_clock_times(parse_fold_times("02:30+02:00 02:30+01:00")) == "00:30 01:30"


@pytest.mark.parametrize(
    ("local_times", "expected"),
    [
        ("01:00 02:00 02:00 03:00", "23:00 00:00 01:00 02:00"),
        ("03:00 02:00 02:00 01:00", "02:00 01:00 00:00 23:00"),
        ("02:00 02:30 02:00 02:30", "00:00 00:30 01:00 01:30"),
        ("01:50 02:40 02:10", "23:50 00:40 01:10"),
    ],
)
def test_row_order_settles_fold(local_times, expected):
    assert list_utc_clock_times(parse_fold_times(local_times)) == expected


@pytest.mark.parametrize("fold_times", ["02:30", "02:00 02:30", "02:00 02:00 02:30 02:30"])
def test_skips_fold_that_row_order_does_not_settle(fold_times):
    result = parse_fold_times(f"01:00 {fold_times} 03:00")

    assert list_utc_clock_times(result) == "23:00 02:00"
    assert "occurs twice" in result.skipped_rows[0].reason


def test_refuses_fold_without_sort_direction():
    with pytest.raises(ReadingsFileError, match="occurs twice"):
        parse_fold_times("02:30 02:30")


def test_skips_time_in_gap():
    result = parse_timestamps("2026-03-29 01:30", "2026-03-29 02:30")

    assert "02:30 on 29 March 2026 does not exist" in result.skipped_rows[0].reason


def test_refuses_time_column_that_contradicts_date_column():
    with pytest.raises(ReadingsFileError, match='both "10:00" and "17:00"'):
        parse_lines("Date;Heure de saisie;H (m)", "13/06/2026 10:00;17:00;1")


def test_row_below_header_sets_timezone():
    assert list_utc_clock_times(parse_lines("Date;H (m)", "UTC;", "13/06/2026 10:00;1")) == "10:00"


def test_reads_dotted_date_without_leading_zeros_day_first():
    assert list_times(parse_timestamps("6.1.2026 12:00")) == ["2026-01-06T11:00Z"]
