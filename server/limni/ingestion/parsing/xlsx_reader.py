"""Reads the visible worksheets of an XLSX workbook as `Sheet`s."""

import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from functools import partial

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from limni.ingestion.errors import ReadingsFileError
from limni.ingestion.limits import (
    MAX_PREAMBLE_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_WORKBOOK_CELL_COUNT,
    MAX_WORKBOOK_UNCOMPRESSED_BYTES,
    MEGABYTE,
)
from limni.ingestion.parsing.sheet import Cell, NumberedRow, Sheet

ZIP_SIGNATURE = b"PK\x03\x04"
# The reference of a cell element that has content, that is, one that is not self-closing.
CELL_REFERENCE_PATTERN = re.compile(rb"""r=["']([A-Za-z]{1,7})(\d{1,10})["'][^<>/]{0,200}>""")
HALF_SECOND = timedelta(milliseconds=500)


def read_xlsx_sheets(content: bytes) -> list[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            archive.getinfo("xl/workbook.xml")
            _check_uncompressed_size(archive)
            _check_dimensions(archive)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            worksheets = [
                workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
                for metadata in workbook.sheets_metadata
                if metadata.typ == SheetTypeEnum.WorkSheet
                and metadata.visible == SheetVisibleEnum.Visible
            ]
    # zipfile reports damaged, encrypted and unsupported archives with built-in exceptions too.
    except (
        CalamineError,
        zipfile.BadZipFile,
        zlib.error,
        EOFError,
        KeyError,
        OSError,
        RuntimeError,
        ValueError,
    ) as error:
        raise ReadingsFileError(
            "The file is damaged or is not an XLSX workbook. Save it again as XLSX or CSV."
        ) from error
    return [
        Sheet(sheet.name, partial(_iter_rows, sheet), sheet.height)
        for sheet in worksheets
        if sheet.height
    ]


def _check_uncompressed_size(archive: zipfile.ZipFile) -> None:
    byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_WORKBOOK_UNCOMPRESSED_BYTES:
        raise ReadingsFileError(
            f"The workbook expands to {byte_count // MEGABYTE} MB; the limit is "
            f"{MAX_WORKBOOK_UNCOMPRESSED_BYTES // MEGABYTE} MB. Split it into several files."
        )


def _check_dimensions(archive: zipfile.ZipFile) -> None:
    """Bound the used ranges before calamine loads them.

    calamine allocates a dense grid, so one cell at XFD1048576 would abort the process.
    """
    cell_count = 0
    for member in archive.infolist():
        with archive.open(member) as stream:
            row_count, column_count = _measure_used_range(stream.read(member.file_size))
        cell_count += row_count * column_count
        if (
            row_count > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT
            or cell_count > MAX_WORKBOOK_CELL_COUNT
        ):
            raise ReadingsFileError(
                f"A sheet spans {row_count:,} rows and {column_count:,} columns; the limits are "
                f"{MAX_ROW_COUNT:,} rows and {MAX_WORKBOOK_CELL_COUNT:,} cells. "
                "Delete stray cells, or split the workbook into several files."
            )


def _measure_used_range(xml: bytes) -> tuple[int, int]:
    row_count = 0
    column_names = set()
    for match in CELL_REFERENCE_PATTERN.finditer(xml):
        column_names.add(match[1])
        row_count = max(row_count, int(match[2]))
    return row_count, max(map(_parse_column_number, column_names), default=0)


def _parse_column_number(column_name: bytes) -> int:
    column_number = 0
    for letter in column_name.upper():
        column_number = column_number * 26 + letter - ord("A") + 1
    return column_number


def _iter_rows(worksheet: CalamineSheet) -> Iterator[NumberedRow]:
    for line_number, values in enumerate(worksheet.iter_rows(), start=1):
        cells = [_convert_cell(value) for value in values]
        if any(not isinstance(cell, str) or cell.strip() for cell in cells):
            yield line_number, cells


def _convert_cell(value: object) -> Cell:
    if isinstance(value, (str, float)):
        return value
    # Excel stores times as fractions of a day, so a filled series drifts: 09:59:59.997.
    if isinstance(value, datetime) and value.date() < date.max:
        return (value + HALF_SECOND).isoformat(timespec="seconds")
    if isinstance(value, time):
        value = datetime.combine(date.min, value) - datetime.combine(date.min, time.min)
    if isinstance(value, timedelta):
        minute_count, second = divmod(round(value.total_seconds()), 60)
        return f"{minute_count // 60:02}:{minute_count % 60:02}:{second:02}"
    return str(value)
