"""Classifies a column from its title."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from limni.ingestion.limits import MAX_COLUMN_COUNT
from limni.ingestion.parsing.sheet import Cell, format_cell, normalise_text
from limni.ingestion.parsing.vocabulary import (
    MEASURES_BY_WORD,
    UNIT_PATTERN,
    UNSUPPORTED_UNIT_PATTERN,
    UTC_PATTERN,
    find_measure,
    split_words,
)
from limni.ingestion.units import SourceUnit
from limni.readings.models import Measure


class Role(StrEnum):
    TIMEZONE = "time zone"
    DATE = "date"
    TIME = "time"
    UNIT = "unit"
    VALUE = "value"
    STATION = "station"
    MEASURE = "measure"


# In order of precedence: "Date et heure" is a DATE column and "Level unit" a UNIT column.
KEYWORDS_BY_ROLE = {
    Role.TIMEZONE: {"timezone", "tz", "fuseau"},
    Role.DATE: split_words("date dates datetime dateheure timestamp horodatage horodate"),
    Role.TIME: split_words("time hour hr hh heure heures horaire"),
    Role.UNIT: {"unit", "units", "unite", "unites"},
    Role.VALUE: {"value", "values", "valeur", "valeurs", "resultat", *MEASURES_BY_WORD},
    Role.STATION: {"station", "gauge", "site"},
    Role.MEASURE: {"measure", "mesure", "grandeur", "parameter", "parametre"},
}
DAY_TITLES = {"day", "jour"}
# Ignoring such a column would merge the rows of several stations into one gauge.
LOCATION_TITLES = split_words("location lieu dam barrage ouvrage lake lac retenue")
# Words that do not change what a column holds, unlike "amont", "max" or "réservé".
NEUTRAL_WORDS = split_words(
    "and at in of the et de du d l la en water eau lake lac plan retenue river riviere gauge "
    "rate code id hydro obs observed observation observe observee measured mesure mesuree "
    "releve instantane instantanee local locale"
)
TIMESTAMP_KEYWORD_PATTERN = re.compile(
    "|".join(KEYWORDS_BY_ROLE[Role.DATE] | KEYWORDS_BY_ROLE[Role.TIME] | DAY_TITLES), re.IGNORECASE
)
CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z])")


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    title: str
    role: Role | None = None
    # True if the title has only the role's keywords, neutral words, a unit and a UTC offset.
    is_exact_match: bool = False
    measure: Measure | None = None
    unit: SourceUnit | None = None


def classify_columns(cells: Sequence[Cell]) -> list[Column]:
    titles = map(format_cell, cells[:MAX_COLUMN_COUNT])
    return [classify_column(index, title) for index, title in enumerate(titles) if title]


def classify_column(index: int, title: str) -> Column:
    text = normalise_text(CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", title))
    text = UTC_PATTERN.sub(" ", text.replace("time zone", "timezone"))
    words = split_words(UNIT_PATTERN.sub(" ", text))
    role = next((role for role, keywords in KEYWORDS_BY_ROLE.items() if words & keywords), None)
    if text in LOCATION_TITLES:
        return Column(index, title, Role.STATION)
    if role is None:
        # Beside a "Date" column, "Jour" holds the weekday, so it is only a partial match.
        return Column(index, title, Role.DATE if text in DAY_TITLES else None)

    units = {SourceUnit(str(match.lastgroup)) for match in UNIT_PATTERN.finditer(text)}
    unit = units.pop() if len(units) == 1 else None
    if role is Role.MEASURE and unit:
        role = Role.VALUE
    extra_words = words - KEYWORDS_BY_ROLE[role] - NEUTRAL_WORDS
    if role is not Role.VALUE:
        return Column(index, title, role, extra_words <= KEYWORDS_BY_ROLE[Role.TIME])

    # The "h" of m³/h is not the symbol of a level.
    measure = find_measure(words - {"h"} if UNSUPPORTED_UNIT_PATTERN.search(text) else words)
    return Column(index, title, role, not extra_words, measure, unit)


def is_header_row(cells: Sequence[Cell]) -> bool:
    # The search avoids classifying every cell of a file whose data rows are all invalid.
    if not TIMESTAMP_KEYWORD_PATTERN.search(" ".join(map(str, cells))):
        return False
    roles = {column.role for column in classify_columns(cells)}
    return Role.VALUE in roles and not roles.isdisjoint({Role.DATE, Role.TIME})
