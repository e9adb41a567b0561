"""French and English spellings of measures, units and time zones, after `normalise_text`."""

import re
from datetime import timedelta, timezone, tzinfo
from functools import cache, lru_cache
from zoneinfo import ZoneInfo, available_timezones

from limni.ingestion.parsing.sheet import normalise_text
from limni.ingestion.units import SourceUnit
from limni.readings.models import Measure

MEASURES_BY_WORD = {
    **dict.fromkeys(("level", "levels", "stage", "height", "h"), Measure.LEVEL),
    **dict.fromkeys(("niveau", "niveaux", "hauteur", "hauteurs", "cote"), Measure.LEVEL),
    **dict.fromkeys(("flow", "flows", "discharge", "debit", "debits", "q"), Measure.FLOW),
}

# A level or flow column with one of these words holds something other than the observed water.
NON_READING_WORDS = {
    *("forecast", "predicted", "planned", "prevu", "prevue", "prevision", "previsionnel"),
    *("reserved", "reserve", "turbine", "consigne", "target", "objectif"),
    *("threshold", "seuil", "alert", "alerte", "warning", "vigilance"),
    *("min", "mini", "minimum", "minimal", "minimale"),
    *("rain", "rainfall", "pluie", "precipitation", "precipitations", "snow", "neige"),
    *("battery", "batterie"),
}

_PER_SECOND = r" ?[/._·]? ?s(?:ec)?(?:\^?-1)?"
# Group names are SourceUnit values. The boundaries exclude "/" and numbers, so that neither
# "m/s" nor "200 m" is read as the unit m.
UNIT_PATTERN = re.compile(
    r"(?<![a-z0-9/])(?<!\d )(?:"
    rf"(?P<m3s>m\^?3{_PER_SECOND}|cumecs?)"
    rf"|(?P<ls>l(?:itres?|iters?)?{_PER_SECOND})"
    r"|(?P<mm>mm|millimet(?:re|er)s?)"
    r"|(?P<cm>cm|centimet(?:re|er)s?)"
    r"|(?P<m>(?:m|met(?:re|er)s?)(?: ?ngf)?)"
    r")(?![a-z0-9/^])"
)
UNSUPPORTED_UNIT_PATTERN = re.compile(
    r"(?<![a-z0-9])(?:ft3?|feet|pieds?|inch(?:es)?|cfs|dm|h?m3|[km]?pa|m?bar|psi|(?:l|[cm]?m)/[a-z]+)"
    r"(?![a-z0-9])|\(in\)|%"
)

UTC_PATTERN = re.compile(
    r"(?<![a-z])(?:utc|gmt|tu|t\.u)(?![a-z])"
    r"(?: ?(?P<sign>[+-]) ?(?P<hours>[01]?\d)(?:[:h]?(?P<minutes>[0-5]\d))?h?)?"
)
IANA_ZONE_PATTERN = re.compile(r"[a-z]+(?:/[a-z_-]+)+")
# These can mean either a fixed offset or a zone with daylight saving time.
AMBIGUOUS_ZONE_PATTERN = re.compile(
    r"(?<![a-z])(?:[cew]es?t|[acemp][sd]t|bst|h[na]ec?|hiver|ete|winter|summer|standard|solaire)"
    r"(?![a-z])|(?<!\d)\+\d"
)


def split_words(normalised_text: str) -> set[str]:
    return set(re.findall(r"[a-z0-9]+", normalised_text))


@lru_cache(maxsize=256)
def parse_unit(text: str) -> SourceUnit | None:
    """Return the unit if `text` is one unit, optionally in brackets."""
    match = UNIT_PATTERN.fullmatch(normalise_text(text).strip("()[] ").removeprefix("en "))
    return SourceUnit(str(match.lastgroup)) if match else None


def find_measure(words: set[str]) -> Measure | None:
    """Return the measure if `words` name exactly one."""
    measures = {MEASURES_BY_WORD[word] for word in words if word in MEASURES_BY_WORD}
    return measures.pop() if len(measures) == 1 else None


def find_timezone(normalised_text: str) -> tzinfo | None:
    """Return the zone that the text states: UTC, an offset from UTC, or an IANA name."""
    if match := UTC_PATTERN.search(normalised_text):
        return timezone(build_offset(match["sign"], match["hours"], match["minutes"]))
    for name in IANA_ZONE_PATTERN.findall(normalised_text):
        if key := _get_zone_keys().get(name):
            return ZoneInfo(key)
    return None


def build_offset(sign: str | None, hours: str | None, minutes: str | None) -> timedelta:
    offset = timedelta(hours=int(hours or 0), minutes=int(minutes or 0))
    return -offset if sign == "-" else offset


@cache
def _get_zone_keys() -> dict[str, str]:
    return {key.casefold(): key for key in available_timezones()}
