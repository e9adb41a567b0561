import pytest

from limni.config import Settings, load_settings
from limni.sites.models import ActivityCode
from tests.settings import REQUIRED_SETTINGS


@pytest.fixture(autouse=True)
def required_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name.upper(), value)


@pytest.mark.parametrize("name", [name.upper() for name in REQUIRED_SETTINGS])
def test_missing_required_setting_exits_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Invalid settings: {name} is required$"):
        load_settings()


def test_empty_value_counts_as_unset(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "")

    with pytest.raises(SystemExit, match="SECRET_KEY is required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///limni.db"),
        ("SECRET_KEY", "too-short"),
        ("PUBLIC_URL", "limni.example.org"),
        ("ENABLED_ACTIVITIES", "FISHING,SURFING"),
        ("READING_RETENTION_DAYS", "29"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_setting_exits_with_its_name_in_one_line(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=rf"\AInvalid settings: {name}: .+\Z"):
        load_settings()


def test_error_omits_the_value_which_may_hold_a_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://limni:s3cret@localhost/limni")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert "s3cret" not in str(exit_info.value)


def test_plain_postgresql_url_uses_psycopg(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://limni:p%40ss@localhost/limni")

    assert load_settings().database_url == "postgresql+psycopg://limni:p%40ss@localhost/limni"


def test_base_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("WEATHER_URL", "http://127.0.0.1:8001/weather/")

    assert load_settings().weather_url == "http://127.0.0.1:8001/weather"


def test_list_setting_is_comma_separated(monkeypatch):
    monkeypatch.setenv("ENABLED_ACTIVITIES", "FISHING, RAFTING")

    assert load_settings().enabled_activities == [ActivityCode.FISHING, ActivityCode.RAFTING]


@pytest.mark.parametrize(
    ("broker_url", "storage_uri", "expected_storage"),
    [
        ("redis://127.0.0.1/0", "", "redis://127.0.0.1/0"),
        ("redis://127.0.0.1/0", "redis://127.0.0.1/1", "redis://127.0.0.1/1"),
        ("sqla+postgresql+psycopg:///limni", "", "memory://"),
    ],
)
def test_rate_limit_storage_defaults_to_a_redis_broker(
    monkeypatch, broker_url, storage_uri, expected_storage
):
    monkeypatch.setenv("CELERY_BROKER_URL", broker_url)
    monkeypatch.setenv("RATELIMIT_STORAGE_URI", storage_uri)

    assert load_settings().select_ratelimit_storage() == expected_storage


def test_upstreams_have_no_default():
    settings = load_settings()

    assert [settings.flood_service_url, settings.weather_url, settings.routing_url] == [None] * 3
