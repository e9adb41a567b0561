"""Stub webcams: a sample photo, lit for the hour and stamped with the current minute."""

import math
from datetime import datetime
from http import HTTPStatus

from flask import Blueprint, Response, abort
from PIL import Image, ImageDraw, ImageEnhance, ImageOps

from dev.photos import PHOTO_PATHS
from dev.upstreams.hydrology import HOURS_PER_DAY
from dev.upstreams.weather import TIMEZONE
from limni.media.images import encode_jpeg

FRAME_WIDTH, FRAME_HEIGHT = 1024, 576

blueprint = Blueprint("webcams", __name__, url_prefix="/webcams")


@blueprint.get("/<photo_name>.jpg")
def get_frame(photo_name: str) -> Response:
    if photo_name not in PHOTO_PATHS:
        abort(HTTPStatus.NOT_FOUND)
    now = datetime.now(TIMEZONE)
    with Image.open(PHOTO_PATHS[photo_name]) as photo:
        frame = ImageOps.fit(photo, (FRAME_WIDTH, FRAME_HEIGHT))
    brightness = 0.85 + 0.2 * math.cos(math.tau * (now.hour - 13) / HOURS_PER_DAY)
    frame = ImageEnhance.Brightness(frame).enhance(brightness)

    draw = ImageDraw.Draw(frame, "RGBA")
    draw.rectangle((0, 0, FRAME_WIDTH, 48), fill=(0, 0, 0, 140))
    draw.text((32, 24), "SAMPLE WEBCAM", anchor="lm", font_size=24)
    draw.text((FRAME_WIDTH - 32, 24), f"{now:%Y-%m-%d  %H:%M %Z}", anchor="rm", font_size=24)
    return Response(encode_jpeg(frame), mimetype="image/jpeg")
