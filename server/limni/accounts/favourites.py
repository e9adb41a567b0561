"""A user's ordered list of favourite sites."""

import uuid
from datetime import datetime
from typing import TypedDict

from sqlalchemy import delete, select
from werkzeug.http import generate_etag

from limni.accounts.models import MAX_FAVOURITES, Favourite, User
from limni.errors import ApiError, ErrorCode
from limni.extensions import db
from limni.sites.models import Site


class FavouriteItem(TypedDict):
    site_id: uuid.UUID
    position: int
    added_at: datetime


def list_favourites(user: User) -> list[FavouriteItem]:
    """Return `user`'s favourites with consecutive positions, even after a site's deletion."""
    rows = db.session.execute(
        select(Favourite.site_id, Favourite.added_at)
        .where(Favourite.user_id == user.id)
        .order_by(Favourite.position)
    )
    return [
        FavouriteItem(site_id=site_id, position=position, added_at=added_at)
        for position, (site_id, added_at) in enumerate(rows)
    ]


def compute_etag(items: list[FavouriteItem]) -> str:
    return generate_etag(b"".join(item["site_id"].bytes for item in items))


def _remove_duplicates(items: list[FavouriteItem]) -> list[FavouriteItem]:
    """Return the first item of each site, in order of position."""
    items_by_site_id: dict[uuid.UUID, FavouriteItem] = {}
    for item in sorted(items, key=lambda item: item["position"]):
        items_by_site_id.setdefault(item["site_id"], item)
    return list(items_by_site_id.values())


def _remove_deleted_sites(items: list[FavouriteItem]) -> list[FavouriteItem]:
    # FOR KEY SHARE keeps the remaining sites from being deleted before the commit.
    site_ids = db.session.scalars(
        select(Site.id)
        .where(Site.id.in_([item["site_id"] for item in items]))
        .with_for_update(read=True, key_share=True)
    ).all()
    return [item for item in items if item["site_id"] in site_ids]


def replace_favourites(user: User, items: list[FavouriteItem]) -> None:
    """Store `items`, without duplicates and deleted sites. The caller commits."""
    items = _remove_duplicates(items)
    if len(items) > MAX_FAVOURITES:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"The list has {len(items)} sites; the maximum is {MAX_FAVOURITES}.",
        )
    rows = [
        Favourite(
            user_id=user.id, site_id=item["site_id"], position=position, added_at=item["added_at"]
        )
        for position, item in enumerate(_remove_deleted_sites(items))
    ]
    db.session.execute(delete(Favourite).where(Favourite.user_id == user.id))
    db.session.add_all(rows)
