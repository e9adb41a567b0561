"""Content-addressed image files in MEDIA_DIRECTORY."""

import hashlib
import uuid
from functools import partial
from pathlib import Path
from typing import IO

from limni.config import get_settings
from limni.media.images import (
    MAX_IMAGE_BYTES,
    build_image_and_thumbnail,
)
from limni.subprocesses.runner import run_cpu_bound

# 96 bits. Keys do not compress, and the /sites response holds several for each site.
KEY_LENGTH = 24


def store_image(stream: IO[bytes]) -> str:
    """Store a re-encoded copy of the image and its thumbnail, and return their key.

    The key is a prefix of the SHA-256 of the copy, so the content at a URL never changes.
    Raises `ImageError` if the file is refused.
    """
    source_content = stream.read(MAX_IMAGE_BYTES + 1)
    content, thumbnail_content = run_cpu_bound(partial(build_image_and_thumbnail, source_content))
    key = hashlib.sha256(content).hexdigest()[:KEY_LENGTH]
    # Existing files are written again, which restarts their grace period in the sweep.
    _write_file_atomically(get_thumbnail_path(key), thumbnail_content)
    _write_file_atomically(get_image_path(key), content)
    return key


def get_image_path(key: str) -> Path:
    return get_settings().media_directory / f"{key}.jpg"


def get_thumbnail_path(key: str) -> Path:
    return get_settings().media_directory / f"{key}-thumbnail.jpg"


def get_temporary_path(file_id: uuid.UUID) -> Path:
    """Return a path that every host can read, that is never served, and that the sweep deletes."""
    return get_settings().media_directory / f"{file_id.hex}.tmp"


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = get_temporary_path(uuid.uuid4())
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
