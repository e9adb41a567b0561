import pytest

from tests.factories import create_site


@pytest.fixture(autouse=True)
def weather_url(settings, httpserver):
    settings.weather_url = httpserver.url_for("/")


@pytest.fixture
def site(app):
    return create_site(lat=45.09, lon=1.94)


@pytest.fixture
def weather_path(site):
    return f"/weather?siteId={site.id}"
