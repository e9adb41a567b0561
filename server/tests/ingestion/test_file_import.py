from datetime import timedelta

import pytest

from limni.extensions import db
from limni.ingestion.file_import import preview_import, store_import
from tests.factories import create_gauge, create_reading
from tests.ingestion.support import NOW, build_csv, list_stored_values

CONTENT = build_csv(
    "Date (UTC);Flow (m³/s)",
    "2026-12-15 09:00;n/a",
    "2026-12-15 10:00;10",
    "2026-12-15 11:00;11",
    "2026-12-15 12:00;12",
)
CONTENT_WITHOUT_UNIT = build_csv("Date;Level", "2026-12-15 10:00;36")


@pytest.fixture
def gauge(app):
    return create_gauge()


@pytest.fixture
def run_import(cli_runner, gauge):
    return lambda content, *options: cli_runner.invoke(
        args=["readings", "import", "-", "--gauge", gauge.id, *options],
        input=content,
        catch_exceptions=False,
    )


def test_preview_stores_nothing(gauge):
    preview_import(CONTENT, [gauge])
    db.session.commit()

    assert list_stored_values() == []


def test_preview_lists_stored_values_that_would_be_replaced(gauge):
    create_reading(gauge, observed_at=NOW, value=99)

    preview = preview_import(CONTENT, [gauge])

    assert [(row.stored_value, row.new_value) for row in preview.corrections] == [(99, 12)]


def test_preview_samples_first_lines(gauge):
    preview = preview_import(CONTENT, [gauge])

    assert [reading.line_number for reading in preview.sample_readings] == [3, 4, 5]


def test_preview_report_equals_store_report(gauge):
    create_reading(gauge, observed_at=NOW, value=99)
    create_reading(gauge, observed_at=NOW - timedelta(hours=1), value=11)

    preview = preview_import(CONTENT, [gauge])

    assert preview.report.format_counts() == "1 added, 1 corrected, 1 unchanged, 1 skipped"
    assert store_import(CONTENT, [gauge]) == preview.report


def test_command_stores_readings(run_import):
    run_import(CONTENT)

    assert list_stored_values() == [10, 11, 12]


def test_command_prints_line_and_reason_of_skipped_row(run_import):
    assert 'Line 2: Column "Flow (m³/s)": "n/a" is not a number.' in run_import(CONTENT).output


def test_command_names_option_for_missing_unit(run_import):
    result = run_import(CONTENT_WITHOUT_UNIT)

    assert result.exit_code == 1
    assert "--unit" in result.output


def test_command_applies_unit_option(run_import):
    run_import(CONTENT_WITHOUT_UNIT, "--unit", "cm")

    assert list_stored_values() == [0.36]


def test_command_applies_timezone_option(run_import):
    result = run_import(CONTENT_WITHOUT_UNIT, "--unit", "cm", "--timezone", "Indian/Reunion")

    assert "to 2026-12-15 06:00 UTC" in result.output


@pytest.mark.parametrize("option", ["--unit", "--timezone", "--gauge"])
def test_command_rejects_unknown_option_value(run_import, option):
    result = run_import(CONTENT, option, "unknown")

    assert result.exit_code != 0
    assert "'unknown'" in result.output
