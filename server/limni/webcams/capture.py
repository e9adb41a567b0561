import logging
import uuid
from io import BytesIO

from sqlalchemy import case, update

from limni.clock import get_current_time
from limni.config import get_settings
from limni.extensions import db
from limni.media.images import MAX_IMAGE_BYTES, ImageError
from limni.media.storage import store_image
from limni.upstream import UpstreamError, fetch_url
from limni.webcams.models import Webcam

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 15


def capture_webcam(webcam_id: uuid.UUID, source_url: str) -> None:
    """Store the image at `source_url`. A failure sets `last_error` and keeps the last image."""
    # Matching source_url discards the result if an editor changes the URL during the download.
    statement = update(Webcam).filter_by(id=webcam_id, source_url=source_url)
    try:
        image_key = _download_image(source_url)
    except (UpstreamError, ImageError) as error:
        logger.warning("Capture of webcam %s failed: %s", webcam_id, error)
        statement = statement.values(last_error=str(error))
    else:
        # A frozen camera repeats its last image, which must not be presented as new.
        captured_at = case(
            (Webcam.image_key == image_key, Webcam.captured_at), else_=get_current_time()
        )
        statement = statement.values(image_key=image_key, captured_at=captured_at, last_error=None)
    db.session.execute(statement)
    db.session.commit()


def _download_image(source_url: str) -> str:
    body = fetch_url(
        source_url,
        timeout_seconds=TIMEOUT_SECONDS,
        max_bytes=MAX_IMAGE_BYTES,
        allowed_hosts=get_settings().fetch_allowed_hosts,
    )
    return store_image(BytesIO(body))
