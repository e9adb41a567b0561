import pytest
from sqlalchemy import select, update

from limni.accounts.models import FavouritesWrite
from limni.clock import get_current_time
from limni.extensions import db
from tests.accounts.support import fetch_site_ids, put_favourites, sign_in
from tests.factories import create_user

KEY_HEADER = {"Idempotency-Key": "1812181260000-0.25"}


def test_retry_does_not_bring_back_a_site_removed_since(client, headers, site_ids):
    put_favourites(client, headers | KEY_HEADER, site_ids)
    put_favourites(client, headers, site_ids[:1])

    response = put_favourites(client, headers | KEY_HEADER, site_ids)

    assert [item["siteId"] for item in response.json] == site_ids[:1]


def test_retry_is_recognised_in_a_later_session(client, user, headers, site_ids):
    put_favourites(client, headers | KEY_HEADER, [])

    put_favourites(client, sign_in(user) | KEY_HEADER, site_ids)

    assert fetch_site_ids(client, headers) == []


def test_key_of_a_refused_write_stays_usable(client, headers, site_ids):
    put_favourites(client, headers | KEY_HEADER, site_ids, etag='W/"stale"')

    put_favourites(client, headers | KEY_HEADER, site_ids)

    assert fetch_site_ids(client, headers) == site_ids


def test_key_of_another_user_does_not_block_a_write(client, headers, site_ids):
    put_favourites(client, sign_in(create_user()) | KEY_HEADER, [])

    put_favourites(client, headers | KEY_HEADER, site_ids)

    assert fetch_site_ids(client, headers) == site_ids


def test_write_deletes_expired_keys(client, headers):
    put_favourites(client, headers | KEY_HEADER, [])
    db.session.execute(update(FavouritesWrite).values(expires_at=get_current_time()))
    db.session.commit()

    put_favourites(client, headers | {"Idempotency-Key": "new"}, [])

    assert db.session.scalars(select(FavouritesWrite.idempotency_key)).all() == ["new"]


@pytest.mark.parametrize("key", ["a" * 65, "two words"])
def test_malformed_key_is_refused(client, headers, key):
    response = put_favourites(client, headers | {"Idempotency-Key": key}, [])

    assert response.json["code"] == "INVALID_REQUEST"
