"""Reads delimited text as a `Sheet`."""

import csv
import io
import math
from collections.abc import Iterator
from functools import partial
from itertools import islice

import charset_normalizer

from limni.ingestion.errors import TOO_MANY_ROWS_MESSAGE, ReadingsFileError
from limni.ingestion.limits import MAX_LINE_COUNT, MAX_PREAMBLE_ROW_COUNT
from limni.ingestion.parsing.columns import is_header_row
from limni.ingestion.parsing.sheet import NumberedRow, Sheet

DELIMITERS = ";\t,"
# What Excel writes for "CSV UTF-8", "Unicode text" and "CSV".
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def read_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one sheet, split on the delimiter that yields a header row; none if none does."""
    # The library's scores suit prose, not digits, so ENCODINGS ranks the valid decodings instead.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index, default=None)
    if encoding is None:
        raise ReadingsFileError(
            "The file is neither CSV nor XLSX. Save it in one of these formats."
        )
    line_count = content.count(b"\n") + content.count(b"\r") - content.count(b"\r\n") + 1
    if line_count > MAX_LINE_COUNT:
        raise ReadingsFileError(TOO_MANY_ROWS_MESSAGE)
    for delimiter in DELIMITERS:
        iter_rows = partial(_iter_rows, content, encoding, delimiter)
        first_rows = islice(iter_rows(strict=False), MAX_PREAMBLE_ROW_COUNT)
        if any(is_header_row(cells) for _, cells in first_rows):
            return [Sheet("CSV", partial(iter_rows, strict=True), line_count, delimiter)]
    return []


def _iter_rows(
    content: bytes, encoding: str, delimiter: str, *, strict: bool
) -> Iterator[NumberedRow]:
    codec = "utf_8_sig" if encoding == "utf_8" else encoding
    lines = io.TextIOWrapper(io.BytesIO(content), codec, errors="replace", newline="")
    # Without `strict`, an unclosed quote silently absorbs the following rows.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    line_number = 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise ReadingsFileError(
            f"Line {line_number} is not valid CSV ({error}). Check its quotation marks."
        ) from error
