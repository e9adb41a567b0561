"""Typed settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    NonNegativeInt,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

from limni.readings.models import MAX_HISTORY_DAYS
from limni.sites.models import ActivityCode


def _split_commas(value: object) -> object:
    if not isinstance(value, str):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


def _normalise_base_url(url: str) -> str:
    """Return the HTTP `url` with no trailing slash, so that a path can be appended."""
    return str(HttpUrl(url)).rstrip("/")


def normalise_database_url(url: str) -> str:
    """Return the PostgreSQL `url` with psycopg 3 as its SQLAlchemy driver."""
    if not url.startswith(("postgres://", "postgresql://", "postgresql+psycopg://")):
        raise ValueError("expected a URL that starts with postgresql://")
    return make_url(url).set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


BaseUrl = Annotated[str, AfterValidator(_normalise_base_url)]
HostName = Annotated[str, StringConstraints(to_lower=True)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, validate_assignment=True)

    database_url: Annotated[str, AfterValidator(normalise_database_url)] = Field(repr=False)
    # It signs HS256 tokens, whose key must have at least 256 bits (RFC 7518).
    secret_key: str = Field(min_length=32, repr=False)
    public_url: BaseUrl
    celery_broker_url: str = Field(repr=False)
    media_directory: Annotated[Path, AfterValidator(Path.absolute)]
    mail_server: str
    mail_default_sender: str

    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)

    flood_service_url: BaseUrl | None = None
    weather_url: BaseUrl | None = None
    routing_url: BaseUrl | None = None
    fetch_allowed_hosts: Annotated[list[HostName], NoDecode, BeforeValidator(_split_commas)] = []

    enabled_activities: Annotated[list[ActivityCode], NoDecode, BeforeValidator(_split_commas)] = [
        ActivityCode.CANOE_KAYAK,
        ActivityCode.FISHING,
        ActivityCode.LAUNCH_RAMP,
    ]
    reading_retention_days: int | None = Field(default=None, ge=MAX_HISTORY_DAYS)
    ratelimit_storage_uri: str | None = Field(default=None, repr=False)
    cors_origins: Annotated[list[BaseUrl], NoDecode, BeforeValidator(_split_commas)] = []
    trusted_proxy_count: NonNegativeInt = 0

    def select_ratelimit_storage(self) -> str:
        """Default to a Redis broker, so that rate limits hold across processes in production."""
        if self.ratelimit_storage_uri:
            return self.ratelimit_storage_uri
        is_redis_broker = self.celery_broker_url.startswith(("redis://", "rediss://"))
        return self.celery_broker_url if is_redis_broker else "memory://"


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        problems = []
        for detail in error.errors():
            name = str(detail["loc"][0]).upper()
            is_missing = detail["type"] == "missing"
            problems.append(f"{name} is required" if is_missing else f"{name}: {detail['msg']}")
        raise SystemExit(f"Invalid settings: {'; '.join(problems)}") from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    settings: Settings = current_app.extensions["settings"]
    return settings
