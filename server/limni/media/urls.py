"""Public URLs of stored images. Rows store an image's key, never its URL."""

from limni.config import get_settings


def build_image_url(key: str) -> str:
    return f"{get_settings().public_url}/media/{key}.jpg"


def build_thumbnail_url(key: str) -> str:
    return f"{get_settings().public_url}/media/{key}-thumbnail.jpg"
