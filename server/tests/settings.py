"""Settings for tests and benchmarks, which ignore the environment of the run."""

from typing import Any

from pydantic_settings import BaseSettings, PydanticBaseSettingsSource

from limni.config import Settings

REQUIRED_SETTINGS = {
    "database_url": "postgresql:///limni_unused",
    "secret_key": "test-secret-key-of-at-least-32-bytes",
    "public_url": "http://localhost",
    "celery_broker_url": "memory://",
    "media_directory": "media",
    "mail_server": "127.0.0.1",
    "mail_default_sender": "limni@example.org",
}


class IsolatedSettings(Settings):
    @classmethod
    def settings_customise_sources(
        cls,
        settings_cls: type[BaseSettings],
        init_settings: PydanticBaseSettingsSource,
        *other_sources: Any,
        **other_named_sources: Any,
    ) -> tuple[PydanticBaseSettingsSource, ...]:
        return (init_settings,)


def build_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = REQUIRED_SETTINGS | overrides
    return IsolatedSettings(**values)
