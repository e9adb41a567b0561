"""Locates the header row of a sheet and selects the columns to read."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from limni.ingestion.errors import ReadingsFileError
from limni.ingestion.limits import MAX_PREAMBLE_ROW_COUNT
from limni.ingestion.parsing.columns import (
    Column,
    Role,
    classify_column,
    classify_columns,
    is_header_row,
)
from limni.ingestion.parsing.dates import DATE_PATTERN
from limni.ingestion.parsing.sheet import (
    Cell,
    NumberedRow,
    Sheet,
    format_cell,
    get_text,
    normalise_text,
    quote_text,
)
from limni.ingestion.parsing.vocabulary import (
    AMBIGUOUS_ZONE_PATTERN,
    NON_READING_WORDS,
    UNSUPPORTED_UNIT_PATTERN,
    find_timezone,
    parse_unit,
    split_words,
)
from limni.readings.models import Measure


@dataclass(frozen=True)
class Header:
    # The line of the titles, or of the row of units below them.
    last_line_number: int
    cells: Sequence[Cell]
    preamble: Sequence[NumberedRow]
    # One date-time column, or a date column followed by a time column.
    timestamp_columns: Sequence[Column]
    value_columns: Sequence[Column]
    station_index: int | None
    measure_index: int | None
    unit_index: int | None
    ignored_columns: Sequence[Column]


def find_header(sheet: Sheet) -> Header | None:
    """Return the last header-like row before the data, since a title row can resemble one."""
    rows = list(islice(sheet.iter_rows(), MAX_PREAMBLE_ROW_COUNT))
    columns: list[Column] = []
    header_index = last_line_number = 0
    for row_index, (line_number, cells) in enumerate(rows):
        if _contains_date(cells):
            if columns:
                break
        elif is_header_row(cells):
            columns = classify_columns(cells)
            header_index, last_line_number = row_index, line_number
        elif _is_units_row(cells, columns):
            columns = [_append_to_title(column, cells) for column in columns]
            last_line_number = line_number
    if not columns:
        return None
    return _build_header(last_line_number, rows[header_index][1], rows[:header_index], columns)


def _contains_date(cells: Sequence[Cell]) -> bool:
    return any(DATE_PATTERN.match(normalise_text(format_cell(cell))) for cell in cells if cell)


def _is_units_row(cells: Sequence[Cell], columns: Sequence[Column]) -> bool:
    """Return whether the row gives a value column's unit or a timestamp column's time zone."""
    for column in columns:
        text = normalise_text(get_text(cells, column.index))
        if column.role is Role.VALUE and (
            parse_unit(text) or UNSUPPORTED_UNIT_PATTERN.search(text)
        ):
            return True
        if column.role in (Role.DATE, Role.TIME) and (
            find_timezone(text) or AMBIGUOUS_ZONE_PATTERN.search(text)
        ):
            return True
    return False


def _append_to_title(column: Column, cells: Sequence[Cell]) -> Column:
    return classify_column(column.index, f"{column.title} {get_text(cells, column.index)}".strip())


def _build_header(
    last_line_number: int,
    cells: Sequence[Cell],
    preamble: Sequence[NumberedRow],
    columns: Sequence[Column],
) -> Header:
    selected = {
        role: column
        for role in (Role.DATE, Role.TIME, Role.STATION, Role.MEASURE, Role.UNIT)
        if (column := _select_column(columns, role))
    }
    indexes = {role: column.index for role, column in selected.items()}
    value_columns = _select_value_columns(columns)
    used_columns = {*selected.values(), *value_columns}
    return Header(
        last_line_number=last_line_number,
        cells=cells,
        preamble=preamble,
        timestamp_columns=[selected[role] for role in (Role.DATE, Role.TIME) if role in selected],
        value_columns=value_columns,
        station_index=indexes.get(Role.STATION),
        measure_index=indexes.get(Role.MEASURE),
        unit_index=indexes.get(Role.UNIT),
        ignored_columns=[column for column in columns if column not in used_columns],
    )


def _list_candidates(columns: Sequence[Column], role: Role) -> list[Column]:
    """Return the exact matches for `role`, or else the partial matches."""
    candidates = [column for column in columns if column.role is role]
    exact_matches = [column for column in candidates if column.is_exact_match]
    # "Unité de production" and "Méthode de mesure" are not unit and measure columns.
    return exact_matches if exact_matches or role in (Role.UNIT, Role.MEASURE) else candidates


def _select_column(columns: Sequence[Column], role: Role) -> Column | None:
    candidates = _list_candidates(columns, role)
    if role is Role.STATION:
        for keyword in ("station", "code"):
            matches = [column for column in candidates if keyword in column.title.casefold()]
            candidates = matches or candidates
    _check_unambiguous(candidates, role.value)
    return candidates[0] if candidates else None


def _select_value_columns(columns: Sequence[Column]) -> list[Column]:
    value_columns = [column for column in columns if column.role is Role.VALUE]
    candidates = _list_candidates(list(filter(_holds_readings, value_columns)), Role.VALUE)
    if value_columns and not candidates:
        raise ReadingsFileError(
            f"Column {quote_text(value_columns[0].title)} does not look like the observed level "
            'or flow. If it is, title it "Level" or "Flow", with its unit.'
        )
    for column in candidates:
        _check_unit(column)
    for measure in Measure:
        matches = [column for column in candidates if _may_hold_measure(column, measure)]
        _check_unambiguous(matches, measure.lower())
    return candidates


def _holds_readings(column: Column) -> bool:
    # In "15 min" and "L/min", the word means minutes and not a minimum.
    title = re.sub(r"(\d[ -]|/)min\b", "", normalise_text(column.title))
    return NON_READING_WORDS.isdisjoint(split_words(title))


def _may_hold_measure(column: Column, measure: Measure) -> bool:
    return (column.unit.measure if column.unit else column.measure) in (measure, None)


def _check_unit(column: Column) -> None:
    title = quote_text(column.title)
    if column.unit is None and UNSUPPORTED_UNIT_PATTERN.search(normalise_text(column.title)):
        raise ReadingsFileError(
            f"The unit of column {title} is not supported. Use mm, cm, m, L/s or m³/s."
        )
    if column.unit and column.measure and column.unit.measure is not column.measure:
        raise ReadingsFileError(
            f"Column {title}: {column.unit.label} is not a unit of {column.measure.lower()}."
        )


def _check_unambiguous(candidates: Sequence[Column], content_name: str) -> None:
    if len(candidates) > 1:
        first_title, second_title = (quote_text(column.title) for column in candidates[:2])
        raise ReadingsFileError(
            f"Columns {first_title} and {second_title} could both hold the {content_name}. "
            "Remove or rename one of them."
        )
