from flask import Blueprint, Response, send_from_directory

from limni.config import get_settings

MAX_AGE_SECONDS = 365 * 24 * 60 * 60

blueprint = Blueprint("media", __name__)


@blueprint.get("/media/<name>.jpg")
def get_image(name: str) -> Response:
    response = send_from_directory(
        get_settings().media_directory, f"{name}.jpg", max_age=MAX_AGE_SECONDS
    )
    response.cache_control.immutable = True
    return response
