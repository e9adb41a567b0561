"""Request size limits and response headers."""

from flask import Response, request

from limni.config import get_settings
from limni.ingestion.limits import MAX_FILE_BYTES, MEGABYTE
from limni.security_headers import set_security_headers

MAX_UPLOAD_BYTES_BY_BLUEPRINT = {"admin.photos": 100 * MEGABYTE, "admin.uploads": MAX_FILE_BYTES}
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_max_upload_bytes() -> int | None:
    return MAX_UPLOAD_BYTES_BY_BLUEPRINT.get(request.blueprint or "")


def apply_upload_limit() -> None:
    if max_upload_bytes := get_max_upload_bytes():
        request.max_content_length = max_upload_bytes + MULTIPART_OVERHEAD_BYTES


def add_security_headers(response: Response) -> Response:
    # Bootstrap draws check marks and select arrows with data: images.
    image_sources = f"'self' data: {get_settings().public_url}/media/"
    sources = f"default-src 'self'; img-src {image_sources}; form-action 'self'"
    set_security_headers(response, sources=sources, referrer_policy="same-origin")
    response.headers.setdefault("Cache-Control", "no-store")
    return response
