"""The units that sources use, and their relation to the stored units (m and m³/s)."""

from enum import StrEnum
from functools import cached_property

from limni.readings.models import Measure


class SourceUnit(StrEnum):
    MILLIMETRES = "mm"
    CENTIMETRES = "cm"
    METRES = "m"
    LITRES_PER_SECOND = "ls"
    CUBIC_METRES_PER_SECOND = "m3s"

    @cached_property
    def measure(self) -> Measure:
        return Measure.FLOW if self in _FLOW_UNIT_LABELS else Measure.LEVEL

    @property
    def label(self) -> str:
        return _FLOW_UNIT_LABELS.get(self, self.value)


_FLOW_UNIT_LABELS = {
    SourceUnit.LITRES_PER_SECOND: "L/s",
    SourceUnit.CUBIC_METRES_PER_SECOND: "m³/s",
}

STORED_UNIT_DIVISORS = {
    SourceUnit.MILLIMETRES: 1000,
    SourceUnit.CENTIMETRES: 100,
    SourceUnit.METRES: 1,
    SourceUnit.LITRES_PER_SECOND: 1000,
    SourceUnit.CUBIC_METRES_PER_SECOND: 1,
}
