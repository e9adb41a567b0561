import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from limni.database import Base, TimestampDefaultNow, build_enum_type


class WeatherCondition(StrEnum):
    CLEAR = "CLEAR"
    PARTLY_CLOUDY = "PARTLY_CLOUDY"
    CLOUDY = "CLOUDY"
    FOG = "FOG"
    DRIZZLE = "DRIZZLE"
    RAIN = "RAIN"
    FREEZING_RAIN = "FREEZING_RAIN"
    SHOWERS = "SHOWERS"
    SNOW = "SNOW"
    THUNDERSTORM = "THUNDERSTORM"
    UNKNOWN = "UNKNOWN"


class WeatherSnapshot(Base):
    """The last weather fetched for a site."""

    __tablename__ = "weather_snapshots"

    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    fetched_at: Mapped[TimestampDefaultNow]
    temp_c: Mapped[float | None]
    condition: Mapped[WeatherCondition] = mapped_column(
        build_enum_type(WeatherCondition, "weather_condition"), server_default="UNKNOWN"
    )
    wind_kmh: Mapped[float | None]
    precip_mm: Mapped[float | None]
    daily: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")


class WeatherRefresh(Base):
    """The last call to the weather upstream for a site, whatever its outcome."""

    __tablename__ = "weather_refreshes"

    site_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True
    )
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
