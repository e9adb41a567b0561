from itertools import groupby
from operator import itemgetter

from sqlalchemy import select

from limni.extensions import db
from limni.sites.models import Band, Threshold


def list_thresholds_with_bands() -> list[dict[str, object]]:
    # Plain rows, because an ORM object per band doubles the time that the response takes to build.
    rows = db.session.execute(
        select(Threshold.site_id, Threshold.activity, Threshold.measure)
        .add_columns(Band.min, Band.max, Band.rating, Band.label)
        .outerjoin(Threshold.bands)
        .order_by(Threshold.site_id, Threshold.activity, Band.min.nulls_first())
    ).mappings()
    return [
        {
            "site_id": site_id,
            "activity": activity,
            "measure": measure,
            "bands": [row for row in threshold_rows if row["rating"] is not None],
        }
        for (site_id, activity, measure), threshold_rows in groupby(
            rows, key=itemgetter("site_id", "activity", "measure")
        )
    ]
