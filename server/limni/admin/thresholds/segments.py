"""Divides the value axis into a threshold's bands and the gaps between them, for drawing."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import inf, isinf

from limni.sites.models import Band


@dataclass(frozen=True)
class Segment:
    """The values with lower <= value < upper. `band` is None in a gap."""

    lower: float
    upper: float
    band: Band | None = None

    @classmethod
    def from_band(cls, band: Band) -> "Segment":
        lower = -inf if band.min is None else band.min
        upper = inf if band.max is None else band.max
        return cls(lower, upper, band)

    def __contains__(self, value: float) -> bool:
        return self.lower <= value < self.upper

    def overlaps_segment(self, other: "Segment") -> bool:
        return self.lower < other.upper and other.lower < self.upper

    def compute_fraction(self, value: float) -> float:
        """Return the position of `value`, from 0 at `lower` to 1 at `upper`; 0.5 if unbounded."""
        width = self.upper - self.lower
        return 0.5 if isinf(width) else (value - self.lower) / width


def build_segments(bands: Sequence[Band]) -> list[Segment]:
    """Return ascending segments that cover every value. `bands` must not overlap."""
    segments = []
    previous_upper = -inf
    for segment in sorted(map(Segment.from_band, bands), key=lambda segment: segment.lower):
        if segment.lower > previous_upper:
            segments.append(Segment(previous_upper, segment.lower))
        segments.append(segment)
        previous_upper = segment.upper
    if previous_upper < inf:
        segments.append(Segment(previous_upper, inf))
    return segments
