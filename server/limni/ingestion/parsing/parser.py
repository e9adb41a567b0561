"""Turns the bytes of a readings file into normalised readings. It does not use the database."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, tzinfo
from itertools import islice
from typing import NamedTuple

from limni.clock import get_current_time
from limni.ingestion.errors import (
    TOO_MANY_ROWS_MESSAGE,
    InvalidRowError,
    MissingUnitError,
    ReadingsFileError,
)
from limni.ingestion.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MEGABYTE
from limni.ingestion.normalisation import check_not_future
from limni.ingestion.parsing.columns import is_header_row
from limni.ingestion.parsing.csv_reader import read_csv_sheets
from limni.ingestion.parsing.dates import check_date_order
from limni.ingestion.parsing.header import Header, find_header
from limni.ingestion.parsing.local_times import (
    convert_to_utc,
    describe_unconvertible_time,
    select_timezone,
)
from limni.ingestion.parsing.result import ParsedReading, ParseResult
from limni.ingestion.parsing.rows import RowParser, iter_data_rows
from limni.ingestion.parsing.sheet import Cell, Sheet, quote_text
from limni.ingestion.parsing.xlsx_reader import ZIP_SIGNATURE, read_xlsx_sheets
from limni.ingestion.units import SourceUnit
from limni.readings.models import Gauge, Measure

SeriesKey = tuple[str, Measure]


class Sample(NamedTuple):
    line_number: int
    # Naive if the row gives no offset.
    timestamp: datetime
    value: float


def parse_readings_file(
    content: bytes,
    gauges: Sequence[Gauge],
    *,
    units: Sequence[SourceUnit] = (),
    timezone: tzinfo | None = None,
) -> ParseResult:
    """Parse CSV or XLSX `content` into readings of `gauges`, or raise `ReadingsFileError`.

    `units` (at most one per measure) and `timezone` apply only where the file states none.
    """
    sheet, header = _find_table(_read_sheets(content))
    excess_rows = islice(iter_data_rows(sheet, header), MAX_ROW_COUNT, None)
    if sheet.max_row_count > MAX_ROW_COUNT and any(excess_rows):
        raise ReadingsFileError(TOO_MANY_ROWS_MESSAGE)

    result = ParseResult(notes=_describe_columns(header))
    row_parser = RowParser(sheet, header, gauges, units)
    series = _parse_rows(sheet, header, row_parser, result)
    if note := check_date_order(
        row_parser.date_line_numbers, uses_12_hour_clock=row_parser.uses_12_hour_clock
    ):
        result.notes.append(note)

    zone: tzinfo = UTC
    if any(sample.timestamp.tzinfo is None for samples in series.values() for sample in samples):
        zone = select_timezone(header, timezone)
        result.notes.append(f"Times are read in the time zone {zone}.")
    for key in list(series):
        _add_series(key, series.pop(key), zone, result)

    if result.skipped_rows and not result.readings:
        raise ReadingsFileError(f"No row could be read. {result.skipped_rows[0]}")
    return result


def _read_sheets(content: bytes) -> list[Sheet]:
    if not content:
        raise ReadingsFileError("The file is empty.")
    if len(content) > MAX_FILE_BYTES:
        raise ReadingsFileError(
            f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. Split it into several files."
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return read_csv_sheets(content)


def _find_table(sheets: Sequence[Sheet]) -> tuple[Sheet, Header]:
    tables = [(sheet, header) for sheet in sheets if (header := find_header(sheet))]
    if not tables:
        raise ReadingsFileError(
            "No readings table was found. The file must be CSV or XLSX, with a header row that "
            'names a date and a level, flow or value, as in "Date;Level (m)".'
        )
    if len(tables) > 1:
        first_name, second_name = (quote_text(sheet.name) for sheet, _ in tables[:2])
        raise ReadingsFileError(
            f"Sheets {first_name} and {second_name} both hold readings. "
            "Save each one as a file of its own."
        )
    return tables[0]


def _describe_columns(header: Header) -> list[str]:
    notes = [
        f"Column {quote_text(column.title)} is read as {unit.measure.lower()} in {unit.label}."
        for column in header.value_columns
        if (unit := column.unit)
    ]
    if header.ignored_columns:
        titles = ", ".join(quote_text(column.title) for column in header.ignored_columns)
        notes.append(f"Columns not read: {titles}.")
    return notes


def _parse_rows(
    sheet: Sheet, header: Header, row_parser: RowParser, result: ParseResult
) -> dict[SeriesKey, list[Sample]]:
    series: dict[SeriesKey, list[Sample]] = defaultdict(list)
    missing_unit_error = None
    for line_number, cells in iter_data_rows(sheet, header):
        try:
            gauge_id, timestamp = row_parser.parse_key(cells, line_number)
        except InvalidRowError as error:
            _check_not_another_header(cells, line_number, header)
            result.skip_row(line_number, str(error))
            continue
        for column in header.value_columns:
            try:
                measure, value = row_parser.parse_value(cells, column, gauge_id)
            except InvalidRowError as error:
                result.skip_row(line_number, f"Column {quote_text(column.title)}: {error}")
            except MissingUnitError as error:
                if header.unit_index is None:
                    raise
                # One blank cell of a unit column costs only its row.
                missing_unit_error = error
                result.skip_row(line_number, "No unit.")
            else:
                series[gauge_id, measure].append(Sample(line_number, timestamp, value))
    if missing_unit_error and not series:
        raise missing_unit_error
    return series


def _check_not_another_header(cells: Sequence[Cell], line_number: int, header: Header) -> None:
    """Refuse a second table, whose rows would be read with the first one's measures and units."""
    if cells != header.cells and is_header_row(cells):
        raise ReadingsFileError(
            f"Line {line_number} starts a second table. Save each table as a file of its own."
        )


def _add_series(
    key: SeriesKey, samples: Sequence[Sample], zone: tzinfo, result: ParseResult
) -> None:
    """Add one reading per instant to `result`; of two rows for one instant, the later wins."""
    now = get_current_time()
    instants = convert_to_utc([sample.timestamp for sample in samples], zone)
    readings: dict[datetime, ParsedReading] = {}
    for (line_number, timestamp, value), observed_at in zip(samples, instants, strict=True):
        if observed_at is None:
            result.skip_row(line_number, describe_unconvertible_time(timestamp, zone))
            continue
        try:
            check_not_future(observed_at, now)
        except InvalidRowError as error:
            result.skip_row(line_number, str(error))
            continue
        if duplicate := readings.get(observed_at):
            result.skip_row(
                duplicate.line_number, f"Line {line_number} has the same time and replaces it."
            )
        readings[observed_at] = ParsedReading(*key, observed_at, value, line_number)
    result.readings.extend(readings.values())
