import math
from datetime import timedelta

import pytest

from limni.ingestion.errors import InvalidRowError
from limni.ingestion.normalisation import check_not_future, normalise_value
from limni.ingestion.units import SourceUnit
from tests.ingestion.support import NOW


@pytest.mark.parametrize(
    ("value", "unit", "expected"),
    [
        (-345, "mm", -0.345),
        (-999, "mm", -0.999),
        (1813.03, "cm", 18.1303),
        (0, "m", 0),
        (966, "ls", 0.966),
        (-1.5, "m3s", -1.5),
    ],
)
def test_converts_to_stored_unit(value, unit, expected):
    assert normalise_value(value, SourceUnit(unit)) == expected


@pytest.mark.parametrize("unit", SourceUnit)
@pytest.mark.parametrize("value", [-9999, -99999, -999999])
def test_rejects_sentinel_in_any_unit(value, unit):
    with pytest.raises(InvalidRowError, match="missing value"):
        normalise_value(value, unit)


@pytest.mark.parametrize("unit", ["m", "m3s"])
def test_rejects_minus_999_in_stored_units(unit):
    with pytest.raises(InvalidRowError, match="missing value"):
        normalise_value(-999, SourceUnit(unit))


@pytest.mark.parametrize("value", [math.nan, math.inf, -math.inf, 3.4e38])
def test_rejects_impossible_value(value):
    with pytest.raises(InvalidRowError, match="not a possible reading"):
        normalise_value(value, SourceUnit.METRES)


def test_rejects_time_more_than_10_minutes_ahead():
    with pytest.raises(InvalidRowError, match="future"):
        check_not_future(NOW + timedelta(minutes=10, seconds=1), NOW)
