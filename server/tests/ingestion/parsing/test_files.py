import io
import zipfile
from datetime import datetime

import pytest

from limni.ingestion.errors import ReadingsFileError
from limni.ingestion.limits import MAX_FILE_BYTES, MAX_LISTED_ROW_COUNT, MEGABYTE
from limni.ingestion.parsing import parser, xlsx_reader
from tests.ingestion.support import (
    build_gauge,
    build_workbook,
    build_xlsx,
    list_times,
    list_values,
    parse_content,
    parse_lines,
    serialise_workbook,
)

HEADER = ["Date", "Level (m)"]
TABLE = [HEADER, ["2026-06-01", 1.234]]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "is empty"),
        (b"<html><body>Sign in</body></html>", "No readings table"),
        (bytes(range(256)), "neither CSV nor XLSX"),
        (build_xlsx(Data=TABLE)[:500], "damaged"),
    ],
    ids=["empty", "HTML", "binary", "truncated XLSX"],
)
def test_refuses_file_that_is_not_a_table(content, expected_message):
    with pytest.raises(ReadingsFileError, match=expected_message):
        parse_content(content)


def test_refuses_unclosed_quote():
    with pytest.raises(ReadingsFileError, match="Line 2 is not valid CSV"):
        parse_lines("Date;Level (m);Note", '2026-06-01;1;"ice', "2026-06-02;2;")


def test_refuses_file_over_size_limit():
    with pytest.raises(ReadingsFileError, match="larger than 20 MB"):
        parse_content(bytes(MAX_FILE_BYTES + 1))


def test_accepts_row_count_at_limit(monkeypatch):
    monkeypatch.setattr(parser, "MAX_ROW_COUNT", 1)

    assert list_values(parse_lines("Title", "Date;Level (m)", "2026-06-01;1", ";")) == [1]


def test_refuses_row_count_over_limit(monkeypatch):
    monkeypatch.setattr(parser, "MAX_ROW_COUNT", 2)

    with pytest.raises(ReadingsFileError, match="more than 500,000 rows"):
        parse_lines("Date;Level (m)", *["2026-06-01;1"] * 3)


def test_counts_all_skipped_rows_and_lists_the_first():
    result = parse_lines("Date;Level (m)", "2026-06-01;1", *["invalid;1"] * 500)

    assert (result.skipped_count, len(result.skipped_rows)) == (500, MAX_LISTED_ROW_COUNT)


def test_finds_table_on_later_sheet():
    content = build_xlsx(Empty=[], Notes=[["Read me"]], Data=TABLE)

    assert list_values(parse_content(content)) == [1.234]


def test_refuses_tables_on_two_sheets():
    with pytest.raises(ReadingsFileError, match='"Upstream" and "Downstream"'):
        parse_content(build_xlsx(Upstream=TABLE, Downstream=TABLE))


def test_line_number_is_worksheet_row_number():
    rows = [[], [], *([None, *row] for row in [*TABLE, ["invalid", 2]])]

    assert parse_content(build_xlsx(Data=rows)).skipped_rows[0].line_number == 5


def test_rounds_drifted_worksheet_time_to_the_second():
    rows = [HEADER, [datetime.fromisoformat("2026-06-01 09:59:59.997"), 1]]

    assert list_times(parse_content(build_xlsx(Data=rows))) == ["2026-06-01T08:00Z"]


def test_matches_station_code_stored_as_number():
    content = build_xlsx(Data=[["Station", *HEADER], [1232000102, "2026-06-01", 1]])

    assert list_values(parse_content(content, [build_gauge("1232000102")])) == [1]


@pytest.mark.parametrize("reference", ["A600000", "XFD400000"])
def test_refuses_worksheet_with_distant_cell(reference):
    workbook = build_workbook(Data=TABLE)
    workbook["Data"][reference] = "stray"

    with pytest.raises(ReadingsFileError, match="A sheet spans"):
        parse_content(serialise_workbook(workbook))


def test_ignores_distant_cell_that_has_only_formatting():
    workbook = build_workbook(Data=TABLE)
    workbook["Data"]["XFD1048576"].number_format = "0.00"

    assert list_values(parse_content(serialise_workbook(workbook))) == [1.234]


def test_refuses_workbook_that_expands_over_limit(monkeypatch):
    monkeypatch.setattr(xlsx_reader, "MAX_WORKBOOK_UNCOMPRESSED_BYTES", MEGABYTE)
    stream = io.BytesIO(build_xlsx(Data=TABLE))
    with zipfile.ZipFile(stream, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(2 * MEGABYTE))

    with pytest.raises(ReadingsFileError, match="expands to 2 MB"):
        parse_content(stream.getvalue())


def test_refuses_millions_of_blank_lines():
    with pytest.raises(ReadingsFileError, match="more than 500,000 rows"):
        parse_content(b"\n" * 2_000_000)
