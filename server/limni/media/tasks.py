import logging
import re
from contextlib import suppress
from datetime import timedelta

from celery import shared_task

from limni.clock import get_current_time
from limni.config import get_settings
from limni.media.queries import find_referenced_keys
from limni.media.storage import KEY_LENGTH

logger = logging.getLogger(__name__)

# A file is written before the row that refers to it is committed.
GRACE_PERIOD = timedelta(hours=2)
FILE_NAME_PATTERN = re.compile(
    rf"(?P<key>[0-9a-f]{{{KEY_LENGTH}}})(-thumbnail)?\.jpg|[0-9a-f]{{32}}\.tmp"
)


@shared_task
def delete_unreferenced_images() -> None:
    """Delete the temporary files and the images that no row refers to, after GRACE_PERIOD."""
    cutoff_timestamp = (get_current_time() - GRACE_PERIOD).timestamp()
    referenced_keys = find_referenced_keys()
    deleted_count = 0
    for path in get_settings().media_directory.glob("*"):
        match = FILE_NAME_PATTERN.fullmatch(path.name)
        if match is None or match["key"] in referenced_keys:
            continue
        # Another process can rename or delete the file after it is listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_timestamp:
                path.unlink()
                deleted_count += 1
    logger.info("Deleted %d unreferenced files", deleted_count)
