import uuid

from limni.api import ApiBlueprint
from limni.errors import ApiError, ErrorCode
from limni.extensions import db
from limni.media.urls import build_image_url
from limni.webcams.models import Webcam
from limni.webcams.schemas import WebcamSchema

blueprint = ApiBlueprint("webcams", __name__, description="Latest image of a site's webcam.")


# The URL variable is in camelCase because it names the parameter in the OpenAPI file.
@blueprint.get("/webcams/<uuid:webcamId>")
@blueprint.response(200, WebcamSchema)
def get_webcam(**path_parameters: uuid.UUID) -> dict[str, object]:
    """Get the latest image of a webcam.

    The response is 404 until the first image is captured.
    """
    webcam_id = path_parameters["webcamId"]
    webcam = db.session.get(Webcam, webcam_id)
    if webcam is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"webcamId {webcam_id} does not exist.")
    if webcam.image_key is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"webcamId {webcam_id} has no image yet.")
    return {
        "id": webcam.id,
        "site_id": webcam.site_id,
        "image_url": build_image_url(webcam.image_key),
        "captured_at": webcam.captured_at,
    }
