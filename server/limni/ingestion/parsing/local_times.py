"""Converts times that have no offset to UTC, across daylight saving transitions."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta, tzinfo
from itertools import groupby, pairwise

from limni.clock import LOCAL_TIMEZONE
from limni.ingestion.errors import MissingTimezoneError
from limni.ingestion.parsing.columns import Role
from limni.ingestion.parsing.header import Header
from limni.ingestion.parsing.sheet import format_cell, normalise_text, quote_text
from limni.ingestion.parsing.vocabulary import AMBIGUOUS_ZONE_PATTERN, find_timezone


def select_timezone(header: Header, requested_zone: tzinfo | None) -> tzinfo:
    """Return the zone in the column titles, else `requested_zone`, else the default."""
    titles = [column.title for column in header.timestamp_columns]
    if zone := find_timezone(normalise_text(" ".join(reversed(titles)))) or requested_zone:
        return zone

    preamble_texts = [format_cell(cell) for _, cells in header.preamble for cell in cells if cell]
    hints = [
        *(title for title in titles if AMBIGUOUS_ZONE_PATTERN.search(normalise_text(title))),
        *(column.title for column in header.ignored_columns if column.role is Role.TIMEZONE),
        *(text for text in preamble_texts if _names_other_zone(text)),
    ]
    if hints:
        raise MissingTimezoneError(
            f"The file says {quote_text(hints[0])}, so its times may not be in "
            f"{LOCAL_TIMEZONE}. Choose the time zone."
        )
    return LOCAL_TIMEZONE


def convert_to_utc(timestamps: Sequence[datetime], zone: tzinfo) -> list[datetime | None]:
    """Convert one series, in row order. Aware timestamps are already UTC.

    The result is None for a time in a gap, or in a fold that row order does not settle.
    """
    candidates = [_list_utc_candidates(timestamp, zone) for timestamp in timestamps]
    results = [instants[0] if len(instants) == 1 else None for instants in candidates]
    fold_indexes = [index for index, instants in enumerate(candidates) if len(instants) == 2]
    for _, group in groupby(fold_indexes, key=lambda index: timestamps[index].date()):
        indexes = list(group)
        # The adjacent rows show whether the series is ascending or descending.
        window = range(max(indexes[0] - 1, 0), min(indexes[-1] + 2, len(timestamps)))
        window_indexes = [index for index in window if candidates[index]]
        if instants := _resolve_fold([candidates[index] for index in window_indexes]):
            for index, instant in zip(window_indexes, instants, strict=True):
                results[index] = instant
    return results


def describe_unconvertible_time(local_time: datetime, zone: tzinfo) -> str:
    subject = f"{local_time:%H:%M on %d %B %Y}"
    if _list_utc_candidates(local_time, zone):
        return (
            f"{subject} occurs twice in {zone} because the clocks go back, and the order of the "
            "rows does not say which is meant. Add its UTC offset, as in 02:30+01:00."
        )
    return f"{subject} does not exist in {zone} because the clocks go forward. Check the time zone."


def _names_other_zone(text: str) -> bool:
    return find_timezone(normalise_text(text)) not in (None, LOCAL_TIMEZONE)


def _list_utc_candidates(timestamp: datetime, zone: tzinfo) -> tuple[datetime, ...]:
    """Return the instants that `timestamp` can mean, ascending: none in a gap, two in a fold."""
    if timestamp.tzinfo:
        return (timestamp,)
    first_offset = zone.utcoffset(timestamp) or timedelta()
    second_offset = zone.utcoffset(timestamp.replace(fold=1)) or timedelta()
    wall_time = datetime.combine(timestamp, timestamp.time(), UTC)
    if first_offset == second_offset:
        return (wall_time - first_offset,)
    if first_offset < second_offset:
        return ()
    return wall_time - first_offset, wall_time - second_offset


def _resolve_fold(candidates: Sequence[tuple[datetime, ...]]) -> list[datetime] | None:
    """Return the strictly monotonic choice of instants, if there is exactly one."""
    solutions = {
        *_list_ascending_choices(candidates),
        *(choice[::-1] for choice in _list_ascending_choices(candidates[::-1])),
    }
    return list(solutions.pop()) if len(solutions) == 1 else None


def _list_ascending_choices(
    candidates: Sequence[tuple[datetime, ...]],
) -> list[tuple[datetime, ...]]:
    """Return strictly ascending choices: one if the clock visibly goes back, two if it does not."""
    transition_index = next(
        (
            index
            for index, (previous, current) in enumerate(pairwise(candidates), start=1)
            if current[0] <= previous[0]
        ),
        None,
    )
    choices = [
        tuple(instants[0 if index < split else -1] for index, instants in enumerate(candidates))
        for split in ([0, len(candidates)] if transition_index is None else [transition_index])
    ]
    return [choice for choice in choices if all(left < right for left, right in pairwise(choice))]
