"""Content-addressed image files in MEDIA_DIRECTORY."""

import hashlib
import uuid
from pathlib import Path
from typing import IO

from limni.config import get_settings
from limni.media.images import MAX_IMAGE_BYTES, ImageError, decode_image, encode_jpeg

__all__ = ["KEY_LENGTH", "ImageError", "get_image_path", "get_thumbnail_path", "store_image"]

IMAGE_EDGE_PIXELS = 2560
THUMBNAIL_EDGE_PIXELS = 600
# 96 bits. Keys do not compress, and the /sites response holds several for each site.
KEY_LENGTH = 24


def store_image(stream: IO[bytes]) -> str:
    """Store a re-encoded copy of the image and its thumbnail, and return their key.

    The key is a prefix of the SHA-256 of the copy, so the content at a URL never changes.
    Raises `ImageError` if the file is refused.
    """
    image = decode_image(stream.read(MAX_IMAGE_BYTES + 1), IMAGE_EDGE_PIXELS)
    content = encode_jpeg(image)
    key = hashlib.sha256(content).hexdigest()[:KEY_LENGTH]
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    # Existing files are written again, which restarts their grace period in the sweep.
    _write_file_atomically(get_thumbnail_path(key), encode_jpeg(image))
    _write_file_atomically(get_image_path(key), content)
    return key


def get_image_path(key: str) -> Path:
    return get_settings().media_directory / f"{key}.jpg"


def get_thumbnail_path(key: str) -> Path:
    return get_settings().media_directory / f"{key}-thumbnail.jpg"


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.{uuid.uuid4().hex}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
