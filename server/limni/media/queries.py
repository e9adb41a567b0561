from sqlalchemy import select, union

from limni.extensions import db
from limni.sites.models import Photo, Site
from limni.webcams.models import Webcam

IMAGE_KEY_COLUMNS = (Photo.image_key, Site.access_plan_key, Webcam.image_key)


def find_referenced_keys() -> set[str]:
    statements = [select(column).where(column.is_not(None)) for column in IMAGE_KEY_COLUMNS]
    return set(db.session.scalars(union(*statements)))
