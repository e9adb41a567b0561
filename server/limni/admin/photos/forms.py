from flask_wtf import FlaskForm
from flask_wtf.file import FileField, FileRequired, MultipleFileField
from wtforms import ValidationError

from limni.admin.editing import VersionedForm
from limni.sites.models import Site

MAX_PHOTO_COUNT = 20


class PhotosForm(FlaskForm):
    photos = MultipleFileField(
        "Add photos",
        [FileRequired("Choose at least one photo.")],
        description="JPEG, PNG or WebP, several at once. Location metadata is removed.",
    )

    def __init__(self, site: Site) -> None:
        super().__init__()
        self.site = site

    def validate_photos(self, field: MultipleFileField) -> None:
        photo_count = len(self.site.photos) + len(field.data)
        if photo_count > MAX_PHOTO_COUNT:
            raise ValidationError(
                f"The site would have {photo_count} photos; the maximum is {MAX_PHOTO_COUNT}."
            )


class AccessPlanForm(VersionedForm):
    access_plan = FileField(
        "Plan image",
        [FileRequired("Choose an image.")],
        description="A map or a drawing of the way from the car park to the water.",
    )
