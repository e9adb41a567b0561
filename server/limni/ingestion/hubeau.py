"""Client of the `observations_tr` endpoint of Hub'Eau Hydrométrie v2."""

from collections.abc import Collection, Iterator
from datetime import datetime, timedelta
from typing import Annotated, Literal

import httpx
from pydantic import AwareDatetime, BaseModel, Field, StrictFloat, ValidationError

from limni.ingestion.limits import MEGABYTE
from limni.ingestion.units import SourceUnit
from limni.upstream import UpstreamError, fetch_url

PAGE_SIZE = 20_000
# Keeps a URL, with its pagination cursor, under the service's 2,083 characters.
MAX_STATION_COUNT = 100
MAX_PAGE_COUNT = 100
MAX_PAGE_BYTES = 20 * MEGABYTE
PAGE_TIMEOUT_SECONDS = 60

UNITS_BY_QUANTITY = {"H": SourceUnit.MILLIMETRES, "Q": SourceUnit.LITRES_PER_SECOND}


class Observation(BaseModel):
    # Flow rows are repeated with a null code_station; those fail validation and are skipped.
    code_station: str
    grandeur_hydro: Literal["H", "Q"]
    date_obs: AwareDatetime
    resultat_obs: StrictFloat
    # From 0 (not validated) to 16 (validated).
    code_statut: int | None = None


class Page(BaseModel):
    # An invalid row falls back to `object`, so that it does not invalidate the page.
    data: list[Annotated[Observation | object, Field(union_mode="left_to_right")]]
    next: str | None = None


def compute_earliest_start(now: datetime) -> datetime:
    """Return the oldest `date_debut_obs` to request: 30 days back, within the service's limit.

    The limit is one calendar month, which is at least as long as the previous month. The margin
    covers clock skew and the time spent on pagination.
    """
    previous_month_day_count = (now.replace(day=1) - timedelta(days=1)).day
    limit = timedelta(days=previous_month_day_count) - timedelta(hours=2)
    return now - min(limit, timedelta(days=30))


def fetch_pages(base_url: str, station_codes: Collection[str], start: datetime) -> Iterator[Page]:
    """Yield the pages of levels and flows observed since `start` (UTC), newest first."""
    url = first_url = httpx.URL(
        f"{base_url}/observations_tr",
        params={
            "code_entite": ",".join(station_codes),
            "grandeur_hydro": ",".join(UNITS_BY_QUANTITY),
            "date_debut_obs": f"{start:%Y-%m-%dT%H:%M:%SZ}",
            "size": PAGE_SIZE,
            "fields": ",".join(Observation.model_fields),
        },
    )
    for _ in range(MAX_PAGE_COUNT):
        page = _fetch_page(url)
        yield page
        if not page.next or not page.data:
            return
        url = _resolve_next_url(first_url, page.next)
    raise UpstreamError(f"{url.host} returned more than {MAX_PAGE_COUNT} pages")


def _fetch_page(url: httpx.URL) -> Page:
    body = fetch_url(str(url), timeout_seconds=PAGE_TIMEOUT_SECONDS, max_bytes=MAX_PAGE_BYTES)
    try:
        return Page.model_validate_json(body)
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        cause = ": ".join([*map(str, detail["loc"]), detail["msg"]])
        raise UpstreamError(f"{url.host} returned an invalid page ({cause})") from None


def _resolve_next_url(first_url: httpx.URL, link: str) -> httpx.URL:
    try:
        url = first_url.join(link)
    except (httpx.InvalidURL, ValueError) as error:
        raise UpstreamError(f"{first_url.host} returned an invalid next link") from error
    if url.netloc != first_url.netloc:
        raise UpstreamError(
            f"{first_url.host} returned a next link on another host, {url.netloc.decode()!r}"
        )
    return url
