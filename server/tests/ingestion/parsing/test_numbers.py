import pytest

from limni.ingestion.errors import ReadingsFileError
from tests.ingestion.support import list_values, parse_lines


def parse_column(*cells, title="Flow (m³/s)", delimiter="\t"):
    rows = [f'2026-06-{day:02}{delimiter}"{cell}"' for day, cell in enumerate(cells, start=1)]
    return parse_lines(f"Date{delimiter}{title}", *rows)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("12,5", 12.5),
        (" +12.5 ", 12.5),
        ("−0,345", -0.345),
        ("1.25E+01", 12.5),
        ("1\u202f234,5", 1234.5),
        ("1 234", 1234),
        ("1,234.5", 1234.5),
        ("1.234,5", 1234.5),
        ("1'234.5", 1234.5),
    ],
)
def test_parses_unambiguous_number(cell, expected):
    assert list_values(parse_column(cell)) == [expected]


@pytest.mark.parametrize("cell", ["NaN", "inf", "#DIV/0!", "about 12", "1_000", "1,2,3", "<5"])
def test_skips_text_that_is_not_a_number(cell):
    assert "is not a number" in parse_column("1", cell).skipped_rows[0].reason


@pytest.mark.parametrize(("other_cell", "expected"), [("0,5", 1.234), ("1,250.5", 1234)])
def test_other_cells_settle_ambiguous_mark(other_cell, expected):
    assert list_values(parse_column("1,234", other_cell))[0] == expected


@pytest.mark.parametrize(("cell", "delimiter"), [("1,234", ";"), ("1.234", ",")])
def test_delimiter_settles_ambiguous_mark(cell, delimiter):
    assert list_values(parse_column(cell, delimiter=delimiter)) == [1.234]


def test_ambiguous_mark_in_metres_is_decimal():
    assert list_values(parse_column("1,234", title="Level (m)")) == [1.234]


@pytest.mark.parametrize(
    ("cell", "title", "delimiter"),
    [("1,234", "Flow (m³/s)", ","), ("1,234", "Flow (L/s)", "\t"), ("1.234", "Level (mm)", ";")],
)
def test_skips_number_whose_mark_is_not_settled(cell, title, delimiter):
    result = parse_column("987", cell, title=title, delimiter=delimiter)

    assert "thousands separator" in result.skipped_rows[0].reason


@pytest.mark.parametrize(
    ("header", "row"),
    [("Date,Level (m)", "2026-06-01,12,5"), ("Date,Level (m),Note", "2026-06-01,12,5,")],
)
def test_refuses_unquoted_decimal_comma_between_comma_delimiters(header, row):
    with pytest.raises(ReadingsFileError, match='"12,5" could be one number or two'):
        parse_lines(header, row)
