"""Search, filters and paging of the list pages."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from flask import request
from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, literal_column, select

from limni.database import Base
from limni.extensions import db

PAGE_SIZE = 25
COMBINING_MARKS_PATTERN = r"[\u0300-\u036f]"


class ListFilter(NamedTuple):
    label: str
    condition: ColumnElement[bool]


def count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(model).where(*conditions)).one()


def build_search_key(text: SQLColumnExpression[Any] | str) -> ColumnElement[str]:
    """Return the SQL expression of `text` in lower case, without accents."""
    decomposed = func.normalize(func.replace(text, "’", "'"), literal_column("NFD"))
    return func.lower(func.regexp_replace(decomposed, COMBINING_MARKS_PATTERN, "", "g"))


def load_list_page(
    query: Select[Any],
    search_columns: Sequence[SQLColumnExpression[Any]],
    filters: Mapping[str, ListFilter] | None = None,
) -> Pagination:
    """Return the rows of `query` that the `search`, `filter` and `page` parameters select."""
    if filters and (selected_filter := filters.get(request.args.get("filter", ""))):
        query = query.where(selected_filter.condition)
    row_key = build_search_key(func.concat_ws(" ", *search_columns))
    for word in request.args.get("search", "").split():
        query = query.where(func.strpos(row_key, build_search_key(word)) > 0)
    return db.paginate(query, per_page=PAGE_SIZE)
