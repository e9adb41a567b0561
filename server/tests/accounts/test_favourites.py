import uuid

import pytest
from sqlalchemy import delete

from limni.extensions import db
from limni.sites.models import Site
from tests.accounts.support import fetch_etag, fetch_site_ids, put_favourites, send_concurrently
from tests.factories import create_organisation, create_site


def delete_site(site_id):
    db.session.execute(delete(Site).where(Site.id == uuid.UUID(site_id)))
    db.session.commit()


def test_put_replaces_the_list_and_its_order(client, headers, site_ids):
    put_favourites(client, headers, site_ids)

    put_favourites(client, headers, [site_ids[2], site_ids[0]])

    assert fetch_site_ids(client, headers) == [site_ids[2], site_ids[0]]


def test_put_returns_the_new_etag(client, headers, site_ids):
    response = put_favourites(client, headers, site_ids)

    assert response.headers["ETag"] == fetch_etag(client, headers)


def test_duplicates_are_ignored(client, headers, site_ids):
    put_favourites(client, headers, [*site_ids, site_ids[0]])

    assert fetch_site_ids(client, headers) == site_ids


def test_stale_put_is_refused(client, headers, site_ids):
    stale_etag = fetch_etag(client, headers)
    put_favourites(client, headers, site_ids)

    response = put_favourites(client, headers, [], stale_etag)

    assert (response.status_code, response.json["code"]) == (412, "PRECONDITION_FAILED")
    assert fetch_site_ids(client, headers) == site_ids


def test_put_without_if_match_is_refused(client, headers):
    assert client.put("/me/favourites", json=[], headers=headers).status_code == 412


@pytest.mark.parametrize("body", ["", "null", "{}"])
def test_put_without_a_list_keeps_the_favourites(client, headers, site_ids, body):
    etag = put_favourites(client, headers, site_ids).headers["ETag"]

    response = client.put(
        "/me/favourites",
        data=body,
        content_type="application/json",
        headers=headers | {"If-Match": etag},
    )

    assert response.status_code == 400
    assert fetch_site_ids(client, headers) == site_ids


def test_only_one_concurrent_put_with_the_same_etag_succeeds(app, client, headers, site_ids):
    etag = fetch_etag(client, headers)

    statuses = send_concurrently(
        app, lambda client, site_id: put_favourites(client, headers, [site_id], etag), site_ids
    )

    assert statuses == [200, 412, 412]


def test_put_drops_a_deleted_site(client, headers, site_ids):
    delete_site(site_ids[0])

    response = put_favourites(client, headers, site_ids)

    assert [item["siteId"] for item in response.json] == site_ids[1:]


def test_positions_stay_consecutive_after_a_site_is_deleted(client, headers, site_ids):
    put_favourites(client, headers, site_ids)

    delete_site(site_ids[1])

    items = client.get("/me/favourites", headers=headers).json
    assert [item["position"] for item in items] == [0, 1]


def test_etag_of_a_compressed_list_of_50_is_accepted(client, headers):
    organisation = create_organisation()
    site_ids = [str(create_site(organisation).id) for _ in range(50)]
    compressed = put_favourites(client, headers | {"Accept-Encoding": "gzip"}, site_ids)

    response = put_favourites(client, headers, [], compressed.headers["ETag"])

    assert compressed.content_encoding == "gzip"
    assert response.status_code == 200


def test_51_favourites_are_refused(client, headers):
    response = put_favourites(client, headers, [str(uuid.uuid4()) for _ in range(51)])

    assert response.json["message"] == "The list has 51 sites; the maximum is 50."
