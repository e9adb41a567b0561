import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from limni.database import Base, Versioned, build_enum_type, build_finite_check
from limni.organisations.models import Organisation

MAX_HISTORY_DAYS = 30
GAUGE_ID_PATTERN = "^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$"
# /admin/gauges/new is the form that creates a gauge.
RESERVED_GAUGE_IDS = ["new"]


class Measure(StrEnum):
    LEVEL = "LEVEL"
    FLOW = "FLOW"


class Unit(StrEnum):
    METRES = "m"
    CUBIC_METRES_PER_SECOND = "m3s"


class GaugeSource(StrEnum):
    OPERATOR = "OPERATOR"
    PARTNER = "PARTNER"
    FLOOD_SERVICE = "FLOOD_SERVICE"


class GaugeMeasures(StrEnum):
    LEVEL = "LEVEL"
    FLOW = "FLOW"
    BOTH = "BOTH"


UNIT_BY_MEASURE = {Measure.LEVEL: Unit.METRES, Measure.FLOW: Unit.CUBIC_METRES_PER_SECOND}
MEASURE_TYPE = build_enum_type(Measure, "measure")


class Gauge(Versioned, Base):
    __tablename__ = "gauges"
    __table_args__ = (
        CheckConstraint(f"id ~ '{GAUGE_ID_PATTERN}'", name="id_format"),
        CheckConstraint("btrim(station_code) <> ''", name="station_code_not_blank"),
        # A station code identifies one gauge within an organisation's feed or the flood service.
        UniqueConstraint("organisation_id", "source", "station_code"),
        Index(
            "uq_gauges_source_station_code",
            "source",
            "station_code",
            unique=True,
            postgresql_where=text("source = 'FLOOD_SERVICE' OR organisation_id IS NULL"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    organisation_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("organisations.id"))
    name: Mapped[str | None]
    source: Mapped[GaugeSource] = mapped_column(build_enum_type(GaugeSource, "gauge_source"))
    station_code: Mapped[str]
    measures: Mapped[GaugeMeasures] = mapped_column(
        build_enum_type(GaugeMeasures, "gauge_measures")
    )
    # A suspended gauge has no latest reading in the API, so its sites are rated UNKNOWN.
    suspended: Mapped[bool] = mapped_column(server_default=false())

    organisation: Mapped[Organisation | None] = relationship()

    def reports_measure(self, measure: Measure) -> bool:
        return self.measures in (GaugeMeasures.BOTH, GaugeMeasures(measure))


class Reading(Base):
    __tablename__ = "readings"
    __table_args__ = (build_finite_check("value"),)

    gauge_id: Mapped[str] = mapped_column(
        ForeignKey("gauges.id", ondelete="CASCADE"), primary_key=True
    )
    measure: Mapped[Measure] = mapped_column(MEASURE_TYPE, primary_key=True)
    observed_at: Mapped[datetime] = mapped_column(primary_key=True)
    # In m for LEVEL and in m³/s for FLOW.
    value: Mapped[float]

    @property
    def unit(self) -> Unit:
        return UNIT_BY_MEASURE[self.measure]
