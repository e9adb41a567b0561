"""Parses the numbers of one value column, whatever its decimal mark and digit grouping."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from functools import cached_property

from limni.ingestion.errors import InvalidRowError
from limni.ingestion.parsing.sheet import Cell, normalise_text, quote_text
from limni.ingestion.parsing.vocabulary import parse_unit
from limni.ingestion.units import SourceUnit

PLAIN_PATTERN = re.compile(r"[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?")
# 1,234 and 1.234: the mark is either a decimal mark or a thousands separator.
AMBIGUOUS_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2}([.,])\d{3}")
GROUPED_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2}([ '’.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?")
HUNDREDS_PATTERN = re.compile(r"[+-]?[1-9]\d\d")
UNIT_SUFFIX_PATTERN = re.compile(r"([-+\d .,'’]*\d) ?([clm].*)")
# A spreadsheet's locale sets both its CSV delimiter and its decimal mark.
DECIMAL_MARKS_BY_DELIMITER: dict[str | None, str] = {",": ".", ";": ","}


@dataclass
class NumberFormat:
    """What the unambiguous cells of a column show about its format."""

    decimal_marks: set[str] = field(default_factory=set)
    group_separators: set[str] = field(default_factory=set)
    has_three_digit_integers: bool = False


def split_unit_suffix(cell: Cell) -> tuple[Cell, SourceUnit | None]:
    """Return the normalised number and the unit typed beside it, if any."""
    if not isinstance(cell, str) or PLAIN_PATTERN.fullmatch(cell):
        return cell, None
    text = normalise_text(cell)
    match = UNIT_SUFFIX_PATTERN.fullmatch(text)
    if match and (unit := parse_unit(match[2])):
        return match[1], unit
    return text, None


class NumberParser:
    def __init__(self, iter_cells: Callable[[], Iterable[Cell]], delimiter: str | None) -> None:
        self._iter_cells = iter_cells
        self._delimiter = delimiter

    def parse_number(self, number: Cell, unit: SourceUnit | None) -> float:
        """Parse the first result of `split_unit_suffix`."""
        if not isinstance(number, str):
            return number
        if match := AMBIGUOUS_PATTERN.fullmatch(number):
            return self._parse_ambiguous_number(number, match[1], unit)
        if PLAIN_PATTERN.fullmatch(number):
            return float(number.replace(",", "."))
        if match := GROUPED_PATTERN.fullmatch(number):
            return float(number.replace(match[1], "").replace(",", "."))
        raise InvalidRowError(f"{quote_text(number)} is not a number." if number else "No value.")

    def _parse_ambiguous_number(self, text: str, mark: str, unit: SourceUnit | None) -> float:
        decimal_text, integer_text = text.replace(mark, "."), text.replace(mark, "")
        if mark not in self._format.group_separators:
            if self._is_decimal_mark(mark, unit):
                return float(decimal_text)
        elif mark not in self._format.decimal_marks:
            return float(integer_text)
        raise InvalidRowError(
            f"In {quote_text(text)}, {quote_text(mark)} could be a decimal mark or a thousands "
            f"separator. Write {text}0 or {integer_text}."
        )

    def _is_decimal_mark(self, mark: str, unit: SourceUnit | None) -> bool:
        # No gauge reports a level in whole metres.
        if unit is SourceUnit.METRES:
            return True
        if self._format.decimal_marks:
            return mark in self._format.decimal_marks
        if mark == DECIMAL_MARKS_BY_DELIMITER.get(self._delimiter):
            return True
        # Three decimals are usual in m³/s and grouping by points is rare, unless beside 987.
        return (
            unit is SourceUnit.CUBIC_METRES_PER_SECOND
            and mark == "."
            and not self._format.has_three_digit_integers
        )

    @cached_property
    def _format(self) -> NumberFormat:
        """Scan the column once, when its first ambiguous number is met."""
        number_format = NumberFormat()
        for cell in set(self._iter_cells()):
            text, _ = split_unit_suffix(cell)
            if not isinstance(text, str) or AMBIGUOUS_PATTERN.fullmatch(text):
                continue
            if match := GROUPED_PATTERN.fullmatch(text):
                number_format.group_separators.add(match[1])
                text = text.replace(match[1], "")
            if HUNDREDS_PATTERN.fullmatch(text):
                number_format.has_three_digit_integers = True
            elif PLAIN_PATTERN.fullmatch(text):
                number_format.decimal_marks.update(mark for mark in ".," if mark in text)
        return number_format
