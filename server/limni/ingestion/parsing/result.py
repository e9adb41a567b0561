"""What the parser returns."""

from bisect import insort
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple

from limni.ingestion.limits import MAX_LISTED_ROW_COUNT
from limni.readings.models import Measure


class ParsedReading(NamedTuple):
    gauge_id: str
    measure: Measure
    observed_at: datetime
    value: float
    line_number: int


class SkippedRow(NamedTuple):
    line_number: int
    reason: str

    def __str__(self) -> str:
        return f"Line {self.line_number}: {self.reason}"


@dataclass
class ParseResult:
    # Unique by gauge, measure and time.
    readings: list[ParsedReading] = field(default_factory=list)
    skipped_count: int = 0
    # The first MAX_LISTED_ROW_COUNT, in line order.
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    # How columns, units, dates and times were interpreted, for the editor to check.
    notes: list[str] = field(default_factory=list)

    def skip_row(self, line_number: int, reason: str) -> None:
        self.skipped_count += 1
        insort(self.skipped_rows, SkippedRow(line_number, reason))
        del self.skipped_rows[MAX_LISTED_ROW_COUNT:]
