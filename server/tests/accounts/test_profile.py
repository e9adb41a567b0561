from limni.extensions import db
from tests.accounts.support import EMAIL, create_code, put_favourites, sign_in


def dump_database():
    return str([db.session.execute(table.select()).all() for table in db.metadata.sorted_tables])


def test_update_changes_only_the_given_setting(client, headers):
    client.put("/me", json={"notifyFavourites": True, "notifyPracticable": True}, headers=headers)

    client.put("/me", json={"notifyPracticable": False}, headers=headers)

    profile = client.get("/me", headers=headers).json
    assert (profile["notifyFavourites"], profile["notifyPracticable"]) == (True, False)


def test_update_cannot_change_the_address(client, headers):
    response = client.put("/me", json={"email": "other@example.org"}, headers=headers)

    assert response.status_code == 400


def test_profile_is_not_cacheable(client, headers):
    assert client.get("/me", headers=headers).cache_control.no_store


def test_deletion_leaves_no_row_with_the_address_or_the_user_id(client, user, headers, site_ids):
    user_id = str(user.id)
    put_favourites(client, headers, site_ids)
    create_code(EMAIL)
    assert EMAIL in dump_database()

    response = client.delete("/me", headers=headers)

    assert response.status_code == 204
    assert EMAIL not in dump_database()
    assert user_id not in dump_database()


def test_deletion_revokes_every_session(client, user, headers):
    client.delete("/me", headers=sign_in(user))

    assert client.get("/me", headers=headers).status_code == 401
