"""The public web pages that hand a link over to the app."""

import uuid
from http import HTTPStatus

from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue

from limni.config import get_settings
from limni.extensions import db
from limni.languages import Language, load_texts
from limni.media.urls import build_image_url
from limni.security_headers import set_security_headers
from limni.sites.models import Site

TEXTS = load_texts("limni.pages")

blueprint = Blueprint(
    "pages",
    __name__,
    static_folder="static",
    static_url_path="/pages/static",
    template_folder="templates",
)


def _render_page(name: str, **context: object) -> str:
    # `best_match` alone would prefer an exact "en" to a regional "fr-FR" of higher quality.
    primary_tags = (tag.partition("-")[0].lower() for tag in request.accept_languages.values())
    language = next((tag for tag in primary_tags if tag in TEXTS), Language.ENGLISH)
    public_url = get_settings().public_url
    return render_template(
        f"pages/{name}.html",
        language=language,
        texts=TEXTS[language],
        public_url=public_url,
        static_url=f"{public_url}{blueprint.static_url_path}",
        **context,
    )


@blueprint.after_request
def add_response_headers(response: Response) -> Response:
    sources = f"default-src {get_settings().public_url}/; form-action 'none'"
    set_security_headers(response, sources=sources, referrer_policy="no-referrer")
    response.vary.add("Accept-Language")
    return response


@blueprint.get("/sign-in")
def show_sign_in() -> str:
    """The code is in the fragment, which only the page's script reads: a visit cannot use it."""
    return _render_page("sign_in")


@blueprint.get("/share/<uuid:site_id>")
def show_shared_site(site_id: uuid.UUID) -> ResponseReturnValue:
    """The page states no rating or reading, because messaging apps cache link previews."""
    site = db.session.get(Site, site_id)
    if site is None:
        return show_site_not_found()
    return _render_page(
        "share",
        site=site,
        photo_url=build_image_url(site.photos[0].image_key) if site.photos else None,
        activities=[code for code in get_settings().enabled_activities if code in site.activities],
    )


@blueprint.get("/share/")
@blueprint.get("/share/<path:_malformed_id>")
def show_site_not_found(_malformed_id: str = "") -> ResponseReturnValue:
    return _render_page("not_found"), HTTPStatus.NOT_FOUND
