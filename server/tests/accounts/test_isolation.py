import pytest

from tests.accounts.support import fetch_site_ids, put_favourites, sign_in
from tests.factories import create_user


@pytest.fixture
def other_headers(client, headers, site_ids):
    """A second user's session. The first user has `site_ids` as favourites."""
    put_favourites(client, headers, site_ids)
    return sign_in(create_user(email="other@example.org"))


def test_user_cannot_read_another_profile(client, user, other_headers):
    response = client.get("/me", query_string={"userId": user.id}, headers=other_headers)

    assert response.json["email"] == "other@example.org"


def test_user_cannot_read_another_users_favourites(client, other_headers):
    assert fetch_site_ids(client, other_headers) == []


def test_user_cannot_change_another_users_favourites(client, headers, other_headers, site_ids):
    assert put_favourites(client, other_headers, site_ids[:1]).status_code == 200

    assert fetch_site_ids(client, headers) == site_ids


def test_user_cannot_change_another_users_settings(client, headers, other_headers):
    client.put("/me", json={"notifyFavourites": True}, headers=other_headers)

    assert client.get("/me", headers=headers).json["notifyFavourites"] is False


def test_deletion_keeps_other_accounts(client, headers, other_headers, site_ids):
    client.delete("/me", headers=other_headers)

    assert fetch_site_ids(client, headers) == site_ids
