from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from limni.alerts.models import AlertType
from limni.extensions import db
from limni.organisations.models import OrganisationKind
from tests.factories import create_alert, create_organisation, create_site

NOW = datetime(2026, 6, 1, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.fixture
def site(app, time_machine):
    time_machine.move_to(NOW, tick=False)
    return create_site()


def list_titles(client):
    return [alert["title"] for alert in client.get("/alerts").json]


def test_alert_has_the_name_and_kind_of_its_organisation(client, site):
    partner = create_organisation(name="Anglers", kind=OrganisationKind.PARTNER)
    alert = create_alert([site], partner, type=AlertType.CLOSURE, title="Closed", body="A tree.")

    assert client.get("/alerts").json == [
        {
            "id": str(alert.id),
            "source": "PARTNER",
            "organisationName": "Anglers",
            "type": "CLOSURE",
            "title": "Closed",
            "body": "A tree.",
            "siteIds": [str(site.id)],
            "startsAt": "2026-06-01T12:00:00Z",
            "endsAt": None,
            "publishedAt": "2026-06-01T12:00:00Z",
        }
    ]


def test_newest_alert_is_first(client, site):
    create_alert([site], title="Older", published_at=NOW - HOUR)
    create_alert([site], title="Newer", published_at=NOW)

    assert list_titles(client) == ["Newer", "Older"]


def test_future_alert_is_listed(client, site):
    create_alert([site], title="Tomorrow", starts_at=NOW + 24 * HOUR)

    assert list_titles(client) == ["Tomorrow"]


def test_alert_that_ends_now_is_hidden(client, site):
    create_alert([site], starts_at=NOW - HOUR, ends_at=NOW)

    assert list_titles(client) == []


def test_cached_alert_disappears_at_its_end(client, site, time_machine):
    create_alert([site], title="Short", ends_at=NOW + HOUR)
    create_alert([site], title="Long", ends_at=NOW + 2 * HOUR)
    client.get("/alerts")

    time_machine.shift(HOUR)

    assert list_titles(client) == ["Long"]


def test_deleted_site_leaves_the_alert(client, site):
    deleted_site = create_site()
    create_alert([site, deleted_site])
    client.get("/alerts")

    db.session.delete(deleted_site)
    db.session.commit()

    assert client.get("/alerts").json[0]["siteIds"] == [str(site.id)]


def test_alert_cannot_end_before_it_starts(site):
    with pytest.raises(IntegrityError, match="ck_alerts_start_not_after_end"):
        create_alert([site], starts_at=NOW, ends_at=NOW - HOUR)
