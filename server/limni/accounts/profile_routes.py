from flask import request
from werkzeug.http import quote_etag

from limni.accounts.blueprint import AccountBlueprint
from limni.accounts.favourites import (
    FavouriteItem,
    compute_etag,
    list_favourites,
    replace_favourites,
)
from limni.accounts.idempotency import is_write_applied, record_write
from limni.accounts.models import User
from limni.accounts.schemas import (
    IDEMPOTENCY_KEY_PATTERN,
    FavouriteSchema,
    IdempotencyHeaderSchema,
    ProfileUpdateSchema,
    UserProfileSchema,
)
from limni.accounts.sessions import get_signed_in_user, lock_signed_in_user
from limni.accounts.users import delete_user
from limni.errors import ApiError, ErrorCode
from limni.extensions import db

FavouritesResponse = tuple[list[FavouriteItem], dict[str, str]]

ETAG_HEADER = {"ETag": {"description": "Identifies this list.", "schema": {"type": "string"}}}
IF_MATCH_PARAMETER = {
    "name": "If-Match",
    "in": "header",
    "required": True,
    "description": "The ETag of the list that the request replaces.",
    "schema": {"type": "string"},
}
IDEMPOTENCY_KEY_PARAMETER = {
    "name": "Idempotency-Key",
    "in": "header",
    "description": "Identifies the write. A retry sends the same value.",
    "schema": {"type": "string", "pattern": IDEMPOTENCY_KEY_PATTERN},
}

blueprint = AccountBlueprint("profile", description="The signed-in user's own data.")


def _build_favourites_response(user: User) -> FavouritesResponse:
    items = list_favourites(user)
    # Weak, because compression rewrites a strong ETag.
    return items, {"ETag": quote_etag(compute_etag(items), weak=True)}


@blueprint.get("/me")
@blueprint.require_session
@blueprint.response(200, UserProfileSchema)
def get_profile() -> User:
    """Return the profile."""
    return get_signed_in_user()


@blueprint.put("/me")
@blueprint.require_session
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserProfileSchema)
def update_profile(changes: dict[str, bool]) -> User:
    """Change the notification settings. An omitted setting keeps its value."""
    user = lock_signed_in_user()
    for name, value in changes.items():
        setattr(user, name, value)
    db.session.commit()
    return user


@blueprint.delete("/me")
@blueprint.require_session
@blueprint.response(204)
def delete_account() -> None:
    """Delete the profile, its favourites, its sessions and its unused sign-in codes."""
    delete_user(get_signed_in_user())
    db.session.commit()


@blueprint.get("/me/favourites")
@blueprint.require_session
@blueprint.response(200, FavouriteSchema(many=True), headers=ETAG_HEADER)
def get_favourites() -> FavouritesResponse:
    """List the favourites in the user's order."""
    return _build_favourites_response(get_signed_in_user())


@blueprint.put("/me/favourites")
@blueprint.require_session
@blueprint.doc(parameters=[IF_MATCH_PARAMETER, IDEMPOTENCY_KEY_PARAMETER])
@blueprint.arguments(FavouriteSchema(many=True))
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.response(200, FavouriteSchema(many=True), headers=ETAG_HEADER)
def put_favourites(
    items: list[FavouriteItem], idempotency_key: str | None = None
) -> FavouritesResponse:
    """Replace the favourites. Duplicates and deleted sites are dropped.

    The response is 412 PRECONDITION_FAILED unless If-Match is the current ETag. A request whose
    Idempotency-Key was already applied changes nothing, and returns the current list.
    """
    user = lock_signed_in_user()
    if idempotency_key and is_write_applied(user, idempotency_key):
        return _build_favourites_response(user)
    if not request.if_match.contains_weak(compute_etag(list_favourites(user))):
        raise ApiError(
            ErrorCode.PRECONDITION_FAILED, "If-Match is not the current ETag of /me/favourites."
        )
    replace_favourites(user, items)
    if idempotency_key:
        record_write(user, idempotency_key)
    response = _build_favourites_response(user)
    db.session.commit()
    return response
