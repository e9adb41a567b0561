import pytest
from sqlalchemy import text

from limni.changes.models import CHANGE_CHANNEL, Resource
from limni.extensions import db

pytestmark = pytest.mark.usefixtures("populated_database")


def read_revision(app, resource):
    return app.extensions["response_cache"].revision_reader.read_revision(resource)


@pytest.mark.parametrize(
    ("statement", "expected_resources"),
    [
        ("UPDATE sites SET name = 'Renamed'", {"sites"}),
        ("UPDATE bands SET max = 25", {"thresholds"}),
        ("UPDATE gauges SET suspended = true", {"gauges", "readings"}),
        ("UPDATE readings SET value = 1", {"readings"}),
        ("UPDATE alerts SET type = 'CLOSURE'", {"alerts"}),
        ("DELETE FROM sites", {"sites", "thresholds", "alerts"}),
        ("UPDATE alerts SET title = 'Renamed' WHERE false", set()),
        ("DELETE FROM readings WHERE false", set()),
        ("INSERT INTO readings SELECT * FROM readings ON CONFLICT DO NOTHING", set()),
        ("UPDATE webcams SET image_key = 'b', captured_at = now()", set()),
        ("BEGIN; DELETE FROM alerts; ROLLBACK", set()),
    ],
)
def test_statement_revises_and_notifies_only_what_it_changes(
    app, connection, statement, expected_resources
):
    old_revisions = {resource: read_revision(app, resource) for resource in Resource}
    connection.execute(f"LISTEN {CHANGE_CHANNEL}")

    connection.execute(statement)

    revised = {name for name in Resource if read_revision(app, name) != old_revisions[name]}
    notified = {notification.payload for notification in connection.notifies(timeout=0)}
    assert revised == notified == expected_resources


def test_open_transaction_does_not_block_another_writer(connection):
    db.session.execute(text("UPDATE alerts SET title = 'Uncommitted'"))

    cursor = connection.execute("DELETE FROM alert_sites")

    assert cursor.rowcount == 1


def test_transaction_that_starts_first_and_commits_last_changes_the_revision(app, connection):
    db.session.execute(text("UPDATE alerts SET title = 'Committed last'"))
    connection.execute("DELETE FROM alert_sites")
    old_revision = read_revision(app, Resource.ALERTS)

    db.session.commit()

    assert read_revision(app, Resource.ALERTS) != old_revision


def test_revisions_do_not_accumulate(connection):
    for value in range(5):
        connection.execute("UPDATE readings SET value = %s", [value])

    assert connection.execute("SELECT FROM revisions WHERE resource = 'readings'").rowcount == 1
