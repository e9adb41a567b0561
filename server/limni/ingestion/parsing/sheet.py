"""The format-independent rows that the CSV and XLSX readers produce."""

import unicodedata
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

MAX_QUOTED_LENGTH = 60

# Only XLSX yields floats, which need no decimal mark detection. Its dates become ISO 8601 text.
Cell = str | float
NumberedRow = tuple[int, Sequence[Cell]]


@dataclass(frozen=True)
class Sheet:
    name: str
    # Each call restarts from the first row and omits blank rows, so no pass holds the table.
    iter_rows: Callable[[], Iterator[NumberedRow]]
    # An upper bound of the row count, known without a pass.
    max_row_count: int
    delimiter: str | None = None


def get_cell(cells: Sequence[Cell], index: int | None) -> Cell:
    """Return the cell at `index`, or "" if the column is absent or the row is short."""
    return cells[index] if index is not None and index < len(cells) else ""


def get_text(cells: Sequence[Cell], index: int | None) -> str:
    return format_cell(cells[index]) if index is not None and index < len(cells) else ""


def format_cell(cell: Cell) -> str:
    return cell.strip() if isinstance(cell, str) else f"{cell:.15g}"


def normalise_text(text: str) -> str:
    """Fold case, accents, compatibility characters (³, full-width forms) and whitespace."""
    if not text.isascii():
        characters = unicodedata.normalize("NFKD", text).replace("−", "-").replace("–", "-")
        text = "".join(char for char in characters if not unicodedata.combining(char))
    return " ".join(text.casefold().split())


def quote_text(text: str) -> str:
    """Quote file content for a message: truncated, with control characters replaced."""
    printable = "".join(char if char.isprintable() else " " for char in text[:MAX_QUOTED_LENGTH])
    return f'"{printable}…"' if len(text) > MAX_QUOTED_LENGTH else f'"{printable}"'
