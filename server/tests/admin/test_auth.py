import pytest

from limni import create_app
from limni.extensions import db
from tests.admin.browser import create_signed_in_browser
from tests.factories import EDITOR_PASSWORD, create_editor
from tests.settings import build_settings

NEW_PASSWORD = "a-brand-new-password"


def change_password(browser, **overrides):
    values = {
        "current_password": EDITOR_PASSWORD,
        "new_password": NEW_PASSWORD,
        "confirmation": NEW_PASSWORD,
    }
    return browser.open_page("/admin/password").submit_form("Change password", **values | overrides)


def test_sign_in_ignores_case_and_spaces_in_the_address(anonymous_browser, editor):
    assert anonymous_browser.sign_in(" Operator@Example.org ").path == "/admin/"


@pytest.mark.parametrize("email", ["operator@example.org", "unknown@example.org"])
def test_wrong_password_and_unknown_address_get_the_same_message(anonymous_browser, editor, email):
    page = anonymous_browser.sign_in(email, "wrong")

    assert "The e-mail address or the password is wrong." in page.text


def test_disabled_editor_cannot_sign_in(anonymous_browser):
    editor = create_editor(disabled=True)

    assert anonymous_browser.sign_in(editor.email).status_code == 422


def test_sign_in_returns_to_the_requested_page(anonymous_browser, editor):
    page = anonymous_browser.open_page("/admin/sites?search=lot")

    page = page.submit_form("Sign in", email=editor.email, password=EDITOR_PASSWORD)

    assert page.url == "/admin/sites?search=lot"


@pytest.mark.parametrize("next_url", ["//example.org/admin/", "https://example.org", "/health"])
def test_sign_in_ignores_a_next_url_outside_the_back_office(anonymous_browser, editor, next_url):
    page = anonymous_browser.open_page(f"/admin/sign-in?next={next_url}")

    page = page.submit_form("Sign in", email=editor.email, password=EDITOR_PASSWORD)

    assert page.path == "/admin/"


def test_sign_in_is_refused_after_ten_failures(anonymous_browser, editor):
    for _ in range(10):
        anonymous_browser.sign_in(editor.email, "wrong")

    assert anonymous_browser.sign_in(editor.email).status_code == 429


def test_failures_from_one_address_do_not_lock_the_editor_out(anonymous_browser, editor):
    for _ in range(70):
        anonymous_browser.sign_in(editor.email, "wrong")

    anonymous_browser.client.environ_base["REMOTE_ADDR"] = "192.0.2.1"

    assert anonymous_browser.sign_in(editor.email).path == "/admin/"


def test_failures_from_many_addresses_are_limited_per_account(anonymous_browser, editor):
    for index in range(60):
        anonymous_browser.client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
        anonymous_browser.sign_in(editor.email, "wrong")

    assert anonymous_browser.sign_in(editor.email).status_code == 429


def test_successful_sign_ins_do_not_count_as_failures(anonymous_browser, editor):
    paths = {anonymous_browser.sign_in(editor.email).path for _ in range(11)}

    assert paths == {"/admin/"}


def test_sign_in_is_refused_after_60_attempts_in_a_minute(anonymous_browser, editor, time_machine):
    time_machine.move_to("2026-06-01T12:00Z", tick=False)
    for _ in range(60):
        anonymous_browser.sign_in(editor.email)

    assert anonymous_browser.sign_in(editor.email).status_code == 429


def test_sign_out_ends_the_session(browser):
    browser.open_page("/admin/").submit_form("Sign out")

    assert browser.open_page("/admin/").path == "/admin/sign-in"


def test_editor_disabled_in_the_database_is_signed_out(browser, editor):
    editor.disabled = True
    db.session.commit()

    assert browser.open_page("/admin/").path == "/admin/sign-in"


def test_changed_password_replaces_the_old_one(browser, anonymous_browser, editor):
    change_password(browser)

    assert anonymous_browser.sign_in(editor.email).status_code == 422
    assert anonymous_browser.sign_in(editor.email, NEW_PASSWORD).path == "/admin/"


def test_password_change_signs_out_only_the_other_sessions(app, browser, editor):
    other_browser = create_signed_in_browser(app, editor)

    change_password(browser)

    assert browser.open_page("/admin/").path == "/admin/"
    assert other_browser.open_page("/admin/").path == "/admin/sign-in"


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"current_password": "wrong"}, "current_password"),
        ({"new_password": "short", "confirmation": "short"}, "new_password"),
        ({"confirmation": "another-password"}, "confirmation"),
    ],
)
def test_invalid_password_change_marks_the_field(browser, overrides, field):
    assert change_password(browser, **overrides).list_invalid_fields() == [field]


def test_session_cookie_is_restricted_on_an_https_server():
    app = create_app(build_settings(public_url="https://limni.example.org"))

    cookie = app.test_client().get("/admin/sign-in").headers["Set-Cookie"]

    assert {"Secure", "HttpOnly", "SameSite=Lax", "Path=/admin"} <= set(cookie.split("; "))


def test_content_security_policy_allows_only_local_files(browser):
    policy = browser.open_page("/admin/").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self';")
    assert "unsafe" not in policy
