"""Reads the gauge, the timestamp and the values of one data row."""

import re
from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import lru_cache, partial
from itertools import dropwhile

from limni.ingestion.errors import InvalidRowError, MissingGaugeError, MissingUnitError
from limni.ingestion.normalisation import normalise_value
from limni.ingestion.parsing.columns import Column, classify_column
from limni.ingestion.parsing.header import Header
from limni.ingestion.parsing.numbers import NumberParser, split_unit_suffix
from limni.ingestion.parsing.sheet import Cell, NumberedRow, Sheet, get_cell, get_text, quote_text
from limni.ingestion.parsing.timestamps import parse_timestamp, split_timestamp
from limni.ingestion.parsing.vocabulary import parse_unit
from limni.ingestion.units import SourceUnit
from limni.readings.models import Gauge, Measure

SPLIT_NUMBER_PATTERN = re.compile(r"(?:^|,)([+-]?\d+,\d[\d.]*)(?:,|$)")


def iter_data_rows(sheet: Sheet, header: Header) -> Iterator[NumberedRow]:
    return dropwhile(lambda row: row[0] <= header.last_line_number, sheet.iter_rows())


class RowParser:
    """Each method raises `InvalidRowError` for a row or a value that must be skipped."""

    def __init__(
        self, sheet: Sheet, header: Header, gauges: Sequence[Gauge], units: Sequence[SourceUnit]
    ) -> None:
        if header.station_index is None and len(gauges) != 1:
            raise MissingGaugeError("The file has no station column. Choose its gauge.")
        # The input of `check_date_order`, collected while the rows are parsed.
        self.date_line_numbers: dict[str, int] = {}
        self.uses_12_hour_clock = False
        self._sheet = sheet
        self._header = header
        self._default_units = set(units)
        self._column_count = max(index for index, cell in enumerate(header.cells, 1) if cell)
        self._gauge_ids_by_station: dict[str, list[str]] = {}
        for gauge in gauges:
            station = "" if header.station_index is None else gauge.station_code.casefold()
            self._gauge_ids_by_station.setdefault(station, []).append(gauge.id)
        self._series_keys = {
            (gauge.id, measure)
            for gauge in gauges
            for measure in Measure
            if gauge.reports_measure(measure)
        }
        self._number_parsers = {
            column.index: NumberParser(partial(self._iter_cells, column), sheet.delimiter)
            for column in header.value_columns
        }
        # A gauge's values change slowly, so most cells repeat a recent one.
        self._parse_cached_cell = lru_cache(maxsize=16_384)(self._parse_cell)

    def parse_key(self, cells: Sequence[Cell], line_number: int) -> tuple[str, datetime]:
        """Return the row's gauge ID and its timestamp, which is naive if it has no offset."""
        if len(cells) > self._column_count and self._sheet.delimiter == ",":
            self._check_extra_cells(cells)
        date_text, time_text = split_timestamp(cells, self._header.timestamp_columns)
        self.date_line_numbers.setdefault(date_text, line_number)
        self.uses_12_hour_clock |= "am" in time_text or "pm" in time_text
        timestamp = parse_timestamp(date_text, time_text)

        station = get_text(cells, self._header.station_index)
        gauge_ids = self._gauge_ids_by_station.get(station.casefold(), ())
        if len(gauge_ids) != 1:
            quantifier = "several" if gauge_ids else "none"
            raise InvalidRowError(
                f"Station {quote_text(station)} matches {quantifier} of the gauges' station codes."
            )
        return gauge_ids[0], timestamp

    def parse_value(
        self, cells: Sequence[Cell], column: Column, gauge_id: str
    ) -> tuple[Measure, float]:
        """Return the measure and the value, in m or m³/s, of one of the row's value columns."""
        return self._parse_cached_cell(
            column,
            gauge_id,
            get_cell(cells, column.index),
            get_text(cells, self._header.measure_index),
            get_text(cells, self._header.unit_index),
        )

    def _parse_cell(
        self, column: Column, gauge_id: str, cell: Cell, measure_text: str, unit_text: str
    ) -> tuple[Measure, float]:
        number, suffix_unit = split_unit_suffix(cell)
        measure = column.measure or _parse_measure(measure_text)
        unit = _select_unit(column.unit, unit_text, suffix_unit) or self._get_default_unit(measure)
        value = self._number_parsers[column.index].parse_number(number, unit)

        measure = measure or (unit.measure if unit else None)
        if measure and (gauge_id, measure) not in self._series_keys:
            raise InvalidRowError(f"Gauge {gauge_id} does not measure {measure.lower()}.")
        if unit is None:
            raise MissingUnitError(
                f"The file gives no unit for column {quote_text(column.title)}. Choose the unit."
            )
        if measure is not unit.measure:
            raise InvalidRowError(f"{unit.label} is not a unit of {str(measure).lower()}.")
        return unit.measure, normalise_value(value, unit)

    def _check_extra_cells(self, cells: Sequence[Cell]) -> None:
        """Detect an unquoted 12,5, which would be read as 12 and shift the following cells."""
        is_too_long = len(cells) > len(self._header.cells) or any(cells[self._column_count :])
        if is_too_long and (match := SPLIT_NUMBER_PATTERN.search(",".join(map(str, cells)))):
            raise InvalidRowError(
                f"The row has more cells than the header, so {quote_text(match[1])} could be one "
                "number or two. Separate the columns with semicolons."
            )

    def _get_default_unit(self, measure: Measure | None) -> SourceUnit | None:
        units = [unit for unit in self._default_units if measure in (None, unit.measure)]
        return units[0] if len(units) == 1 else None

    def _iter_cells(self, column: Column) -> Iterator[Cell]:
        for _, cells in iter_data_rows(self._sheet, self._header):
            yield get_cell(cells, column.index)


@lru_cache(maxsize=256)
def _parse_measure(text: str) -> Measure | None:
    column = classify_column(0, text)
    if text and not (column.measure and column.is_exact_match):
        raise InvalidRowError(f"The measure {quote_text(text)} is neither level nor flow.")
    return column.measure


def _select_unit(
    column_unit: SourceUnit | None, unit_text: str, suffix_unit: SourceUnit | None
) -> SourceUnit | None:
    """Return the unit on which the column title, the unit cell and the number's suffix agree."""
    row_unit = parse_unit(unit_text)
    if unit_text and row_unit is None:
        raise InvalidRowError(
            f"The unit {quote_text(unit_text)} is not supported. Use mm, cm, m, L/s or m³/s."
        )
    unit = column_unit
    for other_unit in (row_unit, suffix_unit):
        if unit and other_unit and other_unit is not unit:
            raise InvalidRowError(f"The unit is both {unit.label} and {other_unit.label}.")
        unit = unit or other_unit
    return unit
