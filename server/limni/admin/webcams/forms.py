from wtforms import RadioField, URLField
from wtforms.validators import DataRequired, InputRequired

from limni.admin.editing import VersionedForm
from limni.admin.fields import coerce_uuid, strip_text
from limni.admin.permissions import build_changeable_condition
from limni.admin.sites.queries import list_site_choices
from limni.admin.validators import validate_allowed_host, validate_http_url
from limni.sites.models import Site
from limni.webcams.models import Webcam


class WebcamForm(VersionedForm):
    source_url = URLField(
        "Image address",
        [DataRequired(), validate_http_url, validate_allowed_host],
        filters=[strip_text],
        description="The address of the camera’s latest still image. "
        "The server copies it on a schedule, so the app never sees this address.",
    )
    site_id = RadioField(
        "Site",
        [InputRequired("Choose a site.")],
        coerce=coerce_uuid,
        description="A site has one webcam at most, so those that have one are not listed.",
    )

    def __init__(self, webcam: Webcam) -> None:
        super().__init__(obj=webcam)
        self.webcam = webcam
        self.site_id.choices = list_site_choices(
            build_changeable_condition(Site), ~Site.webcam.has(Webcam.id != webcam.id)
        )

    def apply_changes(self) -> None:
        webcam = self.webcam
        if (self.source_url.data, self.site_id.data) != (webcam.source_url, webcam.site_id):
            # The last capture shows another camera or another site.
            webcam.image_key = webcam.captured_at = webcam.last_error = None
        self.populate_obj(webcam)
