from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from limni.accounts.models import SignInCode, User, UserSession
from limni.accounts.tasks import delete_expired_credentials
from limni.admin.listing import count_rows
from limni.clock import get_current_time
from limni.extensions import db
from tests.accounts.support import (
    EMAIL,
    build_headers,
    create_code,
    send_concurrently,
    sign_in,
    verify_code,
)


def advance_time(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def test_first_sign_in_creates_a_profile_with_notifications_off(client):
    profile = verify_code(client, create_code()).json["profile"]

    assert profile["email"] == EMAIL
    assert (profile["notifyFavourites"], profile["notifyPracticable"]) == (False, False)


def test_token_gives_access_to_the_profile(client):
    session = verify_code(client, create_code()).json

    assert client.get("/me", headers=build_headers(session["token"])).json == session["profile"]


@pytest.mark.parametrize("code", ["", "unknown", "\0", "\ud800"], ids=ascii)
def test_unknown_code_is_refused(client, code):
    create_code()

    response = verify_code(client, code)

    assert (response.status_code, response.json["code"]) == (400, "INVALID_CODE")


def test_used_code_is_refused(client):
    code = create_code()
    verify_code(client, code)

    assert verify_code(client, code).json["code"] == "INVALID_CODE"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_lasts_15_minutes(client, age_minutes, expected_status):
    code = create_code()

    with advance_time(minutes=age_minutes):
        assert verify_code(client, code).status_code == expected_status


def test_opening_the_link_does_not_consume_the_code(client):
    code = create_code()
    client.get(f"/sign-in#code={code}")
    client.get(f"/sign-in?code={code}")

    assert verify_code(client, code).status_code == 200


def test_only_one_concurrent_use_of_a_code_succeeds(app):
    statuses = send_concurrently(app, verify_code, [create_code()] * 5)

    assert statuses == [200, 400, 400, 400, 400]
    assert count_rows(UserSession) == 1


def test_concurrent_first_sign_ins_create_one_account(app):
    statuses = send_concurrently(app, verify_code, [create_code() for _ in range(4)])

    assert statuses == [200] * 4
    assert count_rows(User) == 1


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (181, 401)])
def test_token_lasts_180_days(client, headers, age_days, expected_status):
    with advance_time(days=age_days):
        assert client.get("/me", headers=headers).status_code == expected_status


@pytest.mark.parametrize(
    "authorization", ["Bearer", "Bearer a.b.c", "Bearer a b", "Basic abc", ","]
)
def test_malformed_authorization_is_unauthorized(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "UNAUTHORIZED")


def test_sign_out_revokes_the_token(client, headers):
    assert client.post("/auth/sign-out", headers=headers).status_code == 204

    assert client.get("/me", headers=headers).json["code"] == "UNAUTHORIZED"


def test_sign_out_keeps_other_sessions(client, user, headers):
    client.post("/auth/sign-out", headers=sign_in(user))

    assert client.get("/me", headers=headers).status_code == 200


def test_clean_up_deletes_only_expired_codes(app):
    create_code("expired@example.org")

    with advance_time(minutes=16):
        create_code("valid@example.org")
        delete_expired_credentials()

    assert db.session.scalars(select(SignInCode.email)).all() == ["valid@example.org"]


def test_clean_up_deletes_only_expired_sessions(client, user):
    with advance_time(days=-181):
        sign_in(user)
    headers = sign_in(user)

    delete_expired_credentials()

    assert count_rows(UserSession) == 1
    assert client.get("/me", headers=headers).status_code == 200
