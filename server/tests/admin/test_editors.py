import pytest
from sqlalchemy import select

from limni.extensions import db
from limni.organisations.models import Editor, OrganisationKind

PASSWORD = "a-brand-new-password"
PASSWORD_FIELDS = {"new_password": PASSWORD, "confirmation": PASSWORD}


def save_editor(browser, editor, **values):
    return browser.open_page(f"/admin/editors/{editor.id}/edit").submit_form(
        "Save editor", **values
    )


def run_command(cli_runner, *arguments, password=PASSWORD):
    return cli_runner.invoke(args=["editors", *arguments], input=f"{password}\n{password}\n")


def test_new_editor_can_sign_in(browser, anonymous_browser, partner):
    browser.open_page("/admin/editors/new").submit_form(
        "Save editor", email="New@Example.org", organisation_id=partner.id, **PASSWORD_FIELDS
    )

    assert anonymous_browser.sign_in("new@example.org", PASSWORD).path == "/admin/"


def test_duplicate_address_is_refused(browser, partner_editor):
    page = save_editor(browser, partner_editor, email="Operator@example.org")

    assert page.list_invalid_fields() == ["email"]


def test_disabled_editor_is_signed_out_at_once(browser, partner_browser, partner_editor):
    save_editor(browser, partner_editor, disabled="y")

    assert partner_browser.open_page("/admin/").path == "/admin/sign-in"


def test_enabling_an_editor_does_not_restore_old_sessions(browser, partner_browser, partner_editor):
    save_editor(browser, partner_editor, disabled="y")

    save_editor(browser, partner_editor, disabled=[])

    assert not partner_editor.disabled
    assert partner_browser.open_page("/admin/").path == "/admin/sign-in"


def test_password_reset_requires_a_new_sign_in(browser, partner_browser, partner_editor):
    page = browser.open_page(f"/admin/editors/{partner_editor.id}/password")

    page.submit_form("Reset password", **PASSWORD_FIELDS)

    assert partner_browser.open_page("/admin/").path == "/admin/sign-in"
    assert partner_browser.sign_in(partner_editor.email, PASSWORD).path == "/admin/"


def test_editor_cannot_disable_own_account(browser, editor):
    assert save_editor(browser, editor, disabled="y").list_invalid_fields() == ["disabled"]


def test_editor_cannot_move_own_account_to_a_partner(browser, editor, partner):
    page = save_editor(browser, editor, organisation_id=partner.id)

    assert page.list_invalid_fields() == ["organisation_id"]


def test_editor_cannot_delete_own_account(browser, editor):
    page = browser.post_values(f"/admin/editors/{editor.id}/delete", version=editor.version)

    assert "This is your own account." in page.text


def test_deleted_editor_is_signed_out(browser, partner_browser, partner_editor):
    browser.open_page(f"/admin/editors/{partner_editor.id}/delete").submit_form("Delete")

    assert partner_browser.open_page("/admin/").path == "/admin/sign-in"


def test_add_command_creates_the_operator_and_its_first_editor(cli_runner, anonymous_browser):
    run_command(cli_runner, "add", "First@Example.org", "--organisation", "Valley Hydro")

    organisation = db.session.scalars(select(Editor)).one().organisation
    assert (organisation.name, organisation.kind) == ("Valley Hydro", OrganisationKind.OPERATOR)
    assert anonymous_browser.sign_in("first@example.org", PASSWORD).path == "/admin/"


def test_add_command_uses_an_existing_organisation(cli_runner, partner):
    run_command(cli_runner, "add", "new@example.org", "--organisation", "canoe club")

    assert [editor.email for editor in partner.editors] == ["new@example.org"]


@pytest.mark.parametrize(
    ("email", "organisation", "password", "message"),
    [
        ("new@example.org", "Valey Hydro", PASSWORD, "The operator is 'Valley Hydro'"),
        ("operator@example.org", "Valley Hydro", PASSWORD, "already exists"),
        ("not-an-address", "Valley Hydro", PASSWORD, "'not-an-address'"),
        ("new@example.org", "Valley Hydro", "short", "the minimum is 12"),
    ],
)
def test_add_command_refuses_bad_input(cli_runner, editor, email, organisation, password, message):
    result = run_command(
        cli_runner, "add", email, "--organisation", organisation, password=password
    )

    assert result.exit_code != 0
    assert message in result.output
    assert db.session.scalars(select(Editor)).all() == [editor]


def test_reset_password_command_replaces_the_password(cli_runner, anonymous_browser, editor):
    run_command(cli_runner, "reset-password", editor.email)

    assert anonymous_browser.sign_in(editor.email, PASSWORD).path == "/admin/"
