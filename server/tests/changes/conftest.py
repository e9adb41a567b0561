import psycopg
import pytest

from limni.sites.models import Photo
from tests.factories import (
    create_alert,
    create_gauge,
    create_reading,
    create_site,
    create_threshold,
    create_webcam,
)


@pytest.fixture
def populated_database(app):
    """One row in every table that the cached responses are built from."""
    gauge = create_gauge()
    create_reading(gauge)
    site = create_site(flow_gauge=gauge, photos=[Photo(image_key="a")])
    create_threshold(site)
    create_webcam(site)
    create_alert([site])


@pytest.fixture
def connection(app, database_url):
    """A connection that bypasses the application, as another process's does."""
    with psycopg.connect(database_url, autocommit=True, options="-c lock_timeout=5s") as connection:
        yield connection
