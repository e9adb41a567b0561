from datetime import timedelta

import pytest
from sqlalchemy import select

from limni.clock import get_current_time
from limni.extensions import db
from limni.readings.models import Reading
from limni.readings.tasks import delete_expired_readings
from tests.factories import create_gauge, create_reading


@pytest.mark.parametrize(("retention_days", "expected_ages"), [(90, [89]), (None, [89, 91])])
def test_only_readings_older_than_the_retention_are_deleted(
    settings, retention_days, expected_ages
):
    settings.reading_retention_days = retention_days
    for age_days in [89, 91]:
        observed_at = get_current_time() - timedelta(days=age_days)
        create_reading(create_gauge(), value=age_days, observed_at=observed_at)

    delete_expired_readings()

    assert sorted(db.session.scalars(select(Reading.value))) == expected_ages
