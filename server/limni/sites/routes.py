from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload, subqueryload

from limni.api import ApiBlueprint
from limni.changes.models import Resource
from limni.config import get_settings
from limni.extensions import db
from limni.sites.models import ActivityCode, Site
from limni.sites.queries import list_thresholds_with_bands
from limni.sites.schemas import ActivitySchema, SiteSchema, ThresholdSchema

blueprint = ApiBlueprint("sites", __name__, description="Sites, their activities and thresholds.")


@blueprint.get("/sites")
@blueprint.cached_response(SiteSchema(many=True), Resource.SITES)
def list_sites() -> Sequence[Site]:
    """List every site, by name."""
    return db.session.scalars(
        select(Site)
        .options(subqueryload(Site.photos), joinedload(Site.webcam))
        .order_by(Site.name, Site.id)
    ).all()


@blueprint.get("/thresholds")
@blueprint.cached_response(ThresholdSchema(many=True), Resource.THRESHOLDS)
def list_thresholds() -> list[dict[str, object]]:
    """List every threshold, with its bands in ascending order."""
    return list_thresholds_with_bands()


@blueprint.get("/activities")
@blueprint.cached_response(ActivitySchema(many=True), resource=None)
def list_activities() -> list[dict[str, object]]:
    """List every activity, in display order."""
    enabled_activities = get_settings().enabled_activities
    return [{"code": code, "enabled": code in enabled_activities} for code in ActivityCode]
