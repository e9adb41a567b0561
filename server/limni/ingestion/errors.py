"""Ingestion errors. Editors read the messages of file and row errors."""

from limni.ingestion.limits import MAX_ROW_COUNT

TOO_MANY_ROWS_MESSAGE = (
    f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into several files."
)


class ReadingsFileError(Exception):
    """The whole file is refused and nothing is stored."""


class MissingUnitError(ReadingsFileError):
    """Neither the file nor the `units` option gives the unit of a value column."""


class MissingGaugeError(ReadingsFileError):
    """The file has no station column and the caller did not select exactly one gauge."""


class MissingTimezoneError(ReadingsFileError):
    """The file hints at a time zone without stating one; the `timezone` option is required."""


class InvalidRowError(Exception):
    """One row or value is skipped; the rest of the input is still read."""
