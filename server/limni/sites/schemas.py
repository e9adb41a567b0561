from collections.abc import Callable

from marshmallow import fields

from limni.media.urls import build_image_url, build_thumbnail_url
from limni.readings.models import Measure
from limni.schemas import CamelCaseSchema, UtcDateTime
from limni.sites.models import ActivityCode, BandRating, Site, SiteKind

# The response fields that are not attributes of the model.
DERIVED_SITE_FIELDS: dict[str, Callable[[Site], object]] = {
    "photos": lambda site: [build_image_url(photo.image_key) for photo in site.photos],
    "thumbnail_url": lambda site: (
        build_thumbnail_url(site.photos[0].image_key) if site.photos else None
    ),
    "access_plan_url": lambda site: (
        build_image_url(site.access_plan_key) if site.access_plan_key else None
    ),
    "webcam_id": lambda site: site.webcam.id if site.webcam else None,
}


class SiteSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    kind = fields.Enum(SiteKind, by_value=True, required=True)
    lat = fields.Float(required=True)
    lon = fields.Float(required=True)
    description = fields.String(required=True)
    photos = fields.List(fields.String(), required=True)
    thumbnail_url = fields.String(required=True, allow_none=True)
    access_plan_url = fields.String(required=True, allow_none=True)
    parking_lat = fields.Float(required=True, allow_none=True)
    parking_lon = fields.Float(required=True, allow_none=True)
    gauge_ids = fields.List(fields.String(), required=True)
    level_gauge_id = fields.String(required=True, allow_none=True)
    flow_gauge_id = fields.String(required=True, allow_none=True)
    webcam_id = fields.UUID(required=True, allow_none=True)
    activities = fields.List(fields.Enum(ActivityCode, by_value=True), required=True)
    updated_at = UtcDateTime(required=True)

    def get_attribute(self, obj: Site, attr: str, default: object) -> object:
        derive_value = DERIVED_SITE_FIELDS.get(attr)
        return derive_value(obj) if derive_value else getattr(obj, attr)


class BandSchema(CamelCaseSchema):
    min = fields.Float(required=True, allow_none=True)
    max = fields.Float(required=True, allow_none=True)
    rating = fields.Enum(BandRating, by_value=True, required=True)
    label = fields.String(required=True)


class ThresholdSchema(CamelCaseSchema):
    site_id = fields.UUID(required=True)
    activity = fields.Enum(ActivityCode, by_value=True, required=True)
    measure = fields.Enum(Measure, by_value=True, required=True)
    bands = fields.List(fields.Nested(BandSchema), required=True)


class ActivitySchema(CamelCaseSchema):
    code = fields.Enum(ActivityCode, by_value=True, required=True)
    enabled = fields.Boolean(required=True)
