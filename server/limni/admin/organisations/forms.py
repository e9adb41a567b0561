from wtforms import StringField, URLField
from wtforms.validators import DataRequired, Length, Optional

from limni.admin.editing import VersionedForm
from limni.admin.fields import strip_optional_text, strip_text
from limni.admin.validators import Unique, validate_allowed_host, validate_http_url
from limni.organisations.models import Organisation


class OrganisationForm(VersionedForm):
    name = StringField(
        "Name",
        [
            DataRequired(),
            Length(max=120),
            Unique(Organisation.name, "Another organisation has this name."),
        ],
        filters=[strip_text],
        description="The app shows it on the organisation’s alerts and on the About screen.",
    )
    website_url = URLField(
        "Website", [Optional(), validate_http_url], filters=[strip_optional_text]
    )
    feed_url = URLField(
        "Readings feed",
        [Optional(), validate_http_url, validate_allowed_host],
        filters=[strip_optional_text],
        description="The address of a CSV or XLSX table of readings. "
        "The server pulls it on a schedule, for this organisation’s gauges only.",
    )
