import math

import pytest
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from limni.extensions import db
from limni.readings.models import Gauge
from limni.sites.models import ActivityCode, SiteKind
from tests.factories import build_band, create_gauge, create_site, create_threshold

pytestmark = pytest.mark.usefixtures("app")


def create_bands(*bounds):
    bands = [build_band(min=minimum, max=maximum) for minimum, maximum in bounds]
    return create_threshold(create_site(), bands=bands)


@pytest.mark.parametrize(
    ("kind", "activity"),
    [
        (SiteKind.RIVER, ActivityCode.LAUNCH_RAMP),
        (SiteKind.LAKE, ActivityCode.FISHING),
        (SiteKind.LAKE, ActivityCode.CANOE_KAYAK),
    ],
)
def test_activity_must_fit_the_site_kind(kind, activity):
    with pytest.raises(IntegrityError, match="ck_sites_activities_fit_kind"):
        create_site(kind=kind, activities=[activity])


@pytest.mark.parametrize("position", [{"lat": 91}, {"lon": -181}, {"lat": math.nan}])
def test_position_must_be_in_range(position):
    with pytest.raises(IntegrityError, match="ck_sites_position_in_range"):
        create_site(**position)


def test_parking_needs_both_coordinates():
    with pytest.raises(IntegrityError, match="ck_sites_parking_complete"):
        create_site(parking_lat=45)


def test_gauge_in_use_cannot_be_deleted():
    create_site(level_gauge=create_gauge())

    with pytest.raises(IntegrityError, match="fk_sites_level_gauge_id"):
        db.session.execute(delete(Gauge))


@pytest.mark.parametrize("activity", [ActivityCode.LAUNCH_RAMP, ActivityCode.FISHING])
def test_threshold_needs_an_activity_of_its_site(activity):
    site = create_site(kind=SiteKind.RIVER, activities=[ActivityCode.CANOE_KAYAK])

    with pytest.raises(IntegrityError, match="threshold whose activity is not in"):
        create_threshold(site, activity=activity)


def test_site_cannot_drop_the_activity_of_a_threshold():
    site = create_threshold(create_site()).site
    site.activities = [ActivityCode.FISHING]

    with pytest.raises(IntegrityError, match="threshold whose activity is not in"):
        db.session.commit()


def test_activity_can_be_dropped_with_its_threshold():
    site = create_threshold(create_site()).site
    site.activities = [ActivityCode.FISHING]
    site.thresholds = []

    db.session.commit()

    assert site.activities == [ActivityCode.FISHING]


def test_site_has_one_threshold_per_activity():
    site = create_site()
    create_threshold(site)

    with pytest.raises(IntegrityError, match="uq_thresholds_site_id_activity"):
        create_threshold(site)


@pytest.mark.parametrize("bounds", [(19.99, 30), (None, 6), (10, None), (6, 7), (None, None)])
def test_bands_cannot_overlap(bounds):
    with pytest.raises(IntegrityError, match="ex_bands_no_overlap"):
        create_bands((5, 20), bounds)


def test_bands_can_touch_or_leave_a_gap():
    threshold = create_bands((None, 5), (5, 20), (30, None))

    assert len(threshold.bands) == 3


def test_bands_of_different_thresholds_can_overlap():
    create_bands((5, 20))

    assert len(create_bands((5, 20)).bands) == 1


def test_bands_can_be_replaced_in_one_transaction():
    threshold = create_bands((5, 20))

    threshold.bands = [build_band(min=6, max=21)]
    db.session.commit()

    assert [(band.min, band.max) for band in threshold.bands] == [(6, 21)]


@pytest.mark.parametrize("bounds", [(5, 5), (20, 5)])
def test_band_min_must_be_below_its_max(bounds):
    with pytest.raises(IntegrityError, match="ck_bands_min_below_max"):
        create_bands(bounds)


@pytest.mark.parametrize("bounds", [(-math.inf, 5), (5, math.inf), (5, math.nan)])
def test_band_bounds_must_be_finite(bounds):
    with pytest.raises(IntegrityError, match=r"ck_bands_(min|max)_finite"):
        create_bands(bounds)
