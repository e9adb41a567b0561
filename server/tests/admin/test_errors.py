import pytest
from sqlalchemy import text

from limni.admin.organisations.forms import OrganisationForm
from limni.extensions import db
from tests.databases import simulate_database_outage


@pytest.fixture
def conflict_page(browser, monkeypatch):
    """The response to a new partner whose name another editor takes just after the validation."""
    populate_obj = OrganisationForm.populate_obj

    def populate_after_conflicting_insert(form, organisation):
        with db.engine.begin() as connection:
            connection.execute(
                text("INSERT INTO organisations (name, kind) VALUES ('Anglers', 'PARTNER')")
            )
        populate_obj(form, organisation)

    monkeypatch.setattr(OrganisationForm, "populate_obj", populate_after_conflicting_insert)
    page = browser.open_page("/admin/organisations/new")
    return page.submit_form("Save organisation", name="Anglers")


def test_write_conflict_gets_an_error_page(conflict_page):
    assert conflict_page.status_code == 409
    assert "Someone else saved a conflicting change" in conflict_page.text


def test_write_conflict_is_logged_without_the_value(conflict_page, caplog):
    messages = [record.getMessage() for record in caplog.get_records("setup")]

    assert messages == ["admin.organisations.create_partner raised IntegrityError"]


def test_database_outage_gets_an_error_page(browser, database_url):
    db.session.close()

    with simulate_database_outage(database_url):
        page = browser.open_page("/admin/sites")

    assert page.status_code == 503
    assert "The database is not answering." in page.text


def test_editor_stays_signed_in_after_a_database_outage(browser, database_url):
    db.session.close()

    with simulate_database_outage(database_url):
        browser.open_page("/admin/sites")

    assert browser.open_page("/admin/sites").path == "/admin/sites"


@pytest.mark.parametrize("path", ["/admin/unknown", "/admin/sites"])
def test_post_to_a_path_without_a_form_gets_an_error_page(browser, path):
    assert browser.post_values(path).list_texts("h1") == ["Page not found"]
