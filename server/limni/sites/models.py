import uuid
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, literal_column
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from limni.database import (
    Base,
    IntegerPrimaryKey,
    UuidPrimaryKey,
    Versioned,
    build_enum_type,
    build_finite_check,
)
from limni.organisations.models import Audited, Organisation
from limni.readings.models import MEASURE_TYPE, Gauge, Measure
from limni.webcams.models import Webcam


class SiteKind(StrEnum):
    LAKE = "lake"
    RIVER = "river"


class ActivityCode(StrEnum):
    """The activities, in display order."""

    CANOE_KAYAK = "CANOE_KAYAK"
    FISHING = "FISHING"
    LAUNCH_RAMP = "LAUNCH_RAMP"
    RAFTING = "RAFTING"
    NAVIGATION = "NAVIGATION"


class BandRating(StrEnum):
    GOOD = "GOOD"
    CAUTION = "CAUTION"
    NOT_PRACTICABLE = "NOT_PRACTICABLE"


ACTIVITIES_BY_KIND = {
    SiteKind.LAKE: [ActivityCode.LAUNCH_RAMP, ActivityCode.NAVIGATION],
    SiteKind.RIVER: [
        ActivityCode.CANOE_KAYAK,
        ActivityCode.FISHING,
        ActivityCode.RAFTING,
        ActivityCode.NAVIGATION,
    ],
}
ACTIVITY_TYPE = build_enum_type(ActivityCode, "activity_code")


class Site(Audited, Versioned, Base):
    __tablename__ = "sites"
    __table_args__ = (
        CheckConstraint("btrim(name) <> ''", name="name_not_blank"),
        CheckConstraint("abs(lat) <= 90 AND abs(lon) <= 180", name="position_in_range"),
        CheckConstraint(
            "abs(parking_lat) <= 90 AND abs(parking_lon) <= 180", name="parking_in_range"
        ),
        CheckConstraint("(parking_lat IS NULL) = (parking_lon IS NULL)", name="parking_complete"),
        CheckConstraint(
            " OR ".join(
                f"(kind = '{kind}' AND activities <@ '{{{','.join(activities)}}}')"
                for kind, activities in ACTIVITIES_BY_KIND.items()
            ),
            name="activities_fit_kind",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    kind: Mapped[SiteKind] = mapped_column(build_enum_type(SiteKind, "site_kind"))
    lat: Mapped[float]
    lon: Mapped[float]
    description: Mapped[str] = mapped_column(server_default="")
    activities: Mapped[list[ActivityCode]] = mapped_column(
        ARRAY(ACTIVITY_TYPE), server_default="{}"
    )
    access_plan_key: Mapped[str | None]
    parking_lat: Mapped[float | None]
    parking_lon: Mapped[float | None]
    # One gauge per measure, because a band's bounds are only meaningful on one gauge's scale.
    level_gauge_id: Mapped[str | None] = mapped_column(ForeignKey("gauges.id"), index=True)
    flow_gauge_id: Mapped[str | None] = mapped_column(ForeignKey("gauges.id"), index=True)

    organisation: Mapped[Organisation] = relationship()
    level_gauge: Mapped[Gauge | None] = relationship(foreign_keys=level_gauge_id)
    flow_gauge: Mapped[Gauge | None] = relationship(foreign_keys=flow_gauge_id)
    photos: Mapped[list["Photo"]] = relationship(
        order_by="Photo.position, Photo.id",
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    thresholds: Mapped[list["Threshold"]] = relationship(
        back_populates="site",
        order_by="Threshold.activity",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    webcam: Mapped[Webcam | None] = relationship(
        back_populates="site", cascade="all, delete", passive_deletes=True
    )

    @property
    def gauge_ids(self) -> list[str]:
        return list(dict.fromkeys(filter(None, [self.level_gauge_id, self.flow_gauge_id])))


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[IntegerPrimaryKey]
    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), index=True
    )
    image_key: Mapped[str]
    position: Mapped[int] = mapped_column(server_default="0")


class Threshold(Audited, Versioned, Base):
    """The bands that rate one activity at one site."""

    __tablename__ = "thresholds"
    __table_args__ = (UniqueConstraint("site_id", "activity"),)

    id: Mapped[IntegerPrimaryKey]
    site_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    activity: Mapped[ActivityCode] = mapped_column(ACTIVITY_TYPE)
    measure: Mapped[Measure] = mapped_column(MEASURE_TYPE)

    site: Mapped[Site] = relationship(back_populates="thresholds")
    bands: Mapped[list["Band"]] = relationship(
        order_by=lambda: Band.min.asc().nulls_first(),
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


class Band(Base):
    """The rating of the values with min <= value < max. A null bound is unbounded."""

    __tablename__ = "bands"
    __table_args__ = (
        CheckConstraint("min < max", name="min_below_max"),
        build_finite_check("min"),
        build_finite_check("max"),
        # threshold_id is wrapped in a range, which GiST compares without the btree_gist extension.
        # The check is deferred so that one transaction can replace the bands in any order.
        ExcludeConstraint(
            (literal_column("int4range(threshold_id, threshold_id, '[]')"), "="),
            (literal_column("numrange(min::numeric, max::numeric)"), "&&"),
            name="ex_bands_no_overlap",
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    id: Mapped[IntegerPrimaryKey]
    threshold_id: Mapped[int] = mapped_column(
        ForeignKey("thresholds.id", ondelete="CASCADE"), index=True
    )
    min: Mapped[float | None]
    max: Mapped[float | None]
    rating: Mapped[BandRating] = mapped_column(build_enum_type(BandRating, "band_rating"))
    label: Mapped[str] = mapped_column(server_default="")
