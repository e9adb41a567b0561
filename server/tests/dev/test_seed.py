import shutil
from datetime import timedelta

import pytest
from sqlalchemy import select
from werkzeug.security import check_password_hash

from dev.seed.alerts import SAMPLE_ALERTS
from dev.seed.database import seed_database
from dev.seed.organisations import EDITOR_PASSWORD, OPERATOR
from limni.admin.listing import count_rows
from limni.alerts.models import Alert, AlertType
from limni.clock import get_current_time
from limni.extensions import db
from limni.media.queries import find_referenced_keys
from limni.media.storage import get_image_path
from limni.organisations.models import Editor
from limni.readings.models import Reading
from limni.sites.models import Site


@pytest.fixture(autouse=True)
def seeded_database(app):
    seed_database()


def find_operator_editor():
    return db.session.scalars(select(Editor).filter_by(email=OPERATOR.editor_email)).one()


def test_repeated_seed_holds_30_sites():
    seed_database()

    assert count_rows(Site) == 30


def test_repeated_seed_stores_no_reading():
    seed_database()

    assert count_rows(Reading) == 0


def test_editor_has_the_documented_password():
    assert check_password_hash(find_operator_editor().password_hash, EDITOR_PASSWORD)


def test_alerts_of_every_type_are_still_listed_next_month(client, time_machine):
    time_machine.move_to(timedelta(days=31))

    seed_database()

    alerts = client.get("/alerts").json
    assert len(alerts) == len(SAMPLE_ALERTS)
    assert {alert["type"] for alert in alerts} == set(AlertType)


def test_release_is_still_planned_within_12_hours_next_month(time_machine):
    time_machine.move_to(timedelta(days=31))

    seed_database()

    now = get_current_time()
    start_times = db.session.scalars(select(Alert.starts_at).filter_by(type=AlertType.RELEASE))
    assert any(now < start_time <= now + timedelta(hours=12) for start_time in start_times)


def test_alert_that_an_editor_ended_stays_ended():
    alert = db.session.scalars(select(Alert).filter_by(type=AlertType.CLOSURE)).one()
    ended_at = get_current_time()
    alert.ends_at = ended_at
    alert.updated_by = find_operator_editor()
    db.session.commit()

    seed_database()

    assert alert.ends_at == ended_at


def test_deleted_media_directory_is_restored(settings):
    shutil.rmtree(settings.media_directory)

    seed_database()

    assert {get_image_path(key).exists() for key in find_referenced_keys()} == {True}
