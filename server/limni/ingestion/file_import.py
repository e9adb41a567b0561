"""Previews and stores a readings file, for uploads, feeds and `flask readings import`."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, tzinfo
from heapq import nsmallest
from operator import attrgetter

from limni.extensions import db
from limni.ingestion.limits import MAX_LISTED_ROW_COUNT
from limni.ingestion.parsing.parser import parse_readings_file
from limni.ingestion.parsing.result import ParsedReading, ParseResult, SkippedRow
from limni.ingestion.units import SourceUnit
from limni.ingestion.upsert import (
    Correction,
    ReadingRow,
    UpsertCounts,
    compare_readings,
    upsert_readings,
)
from limni.readings.models import Gauge

SAMPLE_READING_COUNT = 10


@dataclass
class ImportReport:
    """The outcome of a file import or of a pull."""

    added_count: int = 0
    corrected_count: int = 0
    unchanged_count: int = 0
    skipped_count: int = 0
    # The first MAX_LISTED_ROW_COUNT, in line order.
    skipped_rows: Sequence[SkippedRow] = ()
    notes: Sequence[str] = ()
    first_observed_at: datetime | None = None
    last_observed_at: datetime | None = None

    def add_batch(self, counts: UpsertCounts, observed_times: Sequence[datetime]) -> None:
        self.added_count += counts.added_count
        self.corrected_count += counts.corrected_count
        self.unchanged_count += counts.unchanged_count
        if observed_times:
            first_time, last_time = min(observed_times), max(observed_times)
            self.first_observed_at = min(self.first_observed_at or first_time, first_time)
            self.last_observed_at = max(self.last_observed_at or last_time, last_time)

    def format_counts(self) -> str:
        return (
            f"{self.added_count} added, {self.corrected_count} corrected, "
            f"{self.unchanged_count} unchanged, {self.skipped_count} skipped"
        )


@dataclass(frozen=True)
class ImportPreview:
    report: ImportReport
    sample_readings: Sequence[ParsedReading]
    # The newest MAX_LISTED_ROW_COUNT stored values that the file would replace.
    corrections: Sequence[Correction]


def preview_import(
    content: bytes,
    gauges: Sequence[Gauge],
    *,
    units: Sequence[SourceUnit] = (),
    timezone: tzinfo | None = None,
) -> ImportPreview:
    """Return what `store_import` would do with the same arguments, storing nothing."""
    result = parse_readings_file(content, gauges, units=units, timezone=timezone)
    counts, corrections = compare_readings(_iter_reading_rows(result), MAX_LISTED_ROW_COUNT)
    samples = nsmallest(SAMPLE_READING_COUNT, result.readings, key=attrgetter("line_number"))
    return ImportPreview(_build_report(result, counts), samples, corrections)


def store_import(
    content: bytes,
    gauges: Sequence[Gauge],
    *,
    units: Sequence[SourceUnit] = (),
    timezone: tzinfo | None = None,
) -> ImportReport:
    """Store the file's readings of `gauges` and commit, or raise `ReadingsFileError`.

    Rows are matched to `gauges` by station code; a file with no station column needs exactly
    one gauge. `units` and `timezone` apply only where the file states none.
    """
    result = parse_readings_file(content, gauges, units=units, timezone=timezone)
    counts = upsert_readings(_iter_reading_rows(result))
    db.session.commit()
    return _build_report(result, counts)


def _iter_reading_rows(result: ParseResult) -> Iterator[ReadingRow]:
    for gauge_id, measure, observed_at, value, _ in result.readings:
        yield ReadingRow(gauge_id, measure, observed_at, value)


def _build_report(result: ParseResult, counts: UpsertCounts) -> ImportReport:
    report = ImportReport(
        skipped_count=result.skipped_count, skipped_rows=result.skipped_rows, notes=result.notes
    )
    report.add_batch(counts, [reading.observed_at for reading in result.readings])
    return report
