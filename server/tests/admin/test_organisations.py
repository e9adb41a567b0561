import pytest

from tests.factories import create_site


def create_partner(browser, **values):
    page = browser.open_page("/admin/organisations/new")
    return page.submit_form("Save organisation", **{"name": "Anglers"} | values)


def test_new_organisation_is_a_partner(browser, client):
    create_partner(browser)

    kinds = {row["name"]: row["kind"] for row in client.get("/organisations").json}
    assert kinds["Anglers"] == "PARTNER"


def test_feed_on_an_allowed_host_is_saved(browser, settings, partner):
    settings.fetch_allowed_hosts = ["data.example.org"]
    page = browser.open_page(f"/admin/organisations/{partner.id}/edit")

    page.submit_form("Save organisation", feed_url=" https://data.example.org/readings.csv ")

    assert partner.feed_url == "https://data.example.org/readings.csv"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "valley hydro"),
        ("name", "  "),
        ("website_url", "javascript:alert(1)"),
        ("feed_url", "data.example.org/readings.csv"),
        ("feed_url", "https://unlisted.example.org/readings.csv"),
    ],
)
def test_invalid_value_marks_its_field(browser, field, value):
    assert create_partner(browser, **{field: value}).list_invalid_fields() == [field]


def test_deletion_page_names_the_editors(browser, partner, partner_editor):
    page = browser.open_page(f"/admin/organisations/{partner.id}/delete")

    assert "Its editor partner@example.org is deleted." in page.text


def test_deleting_a_partner_signs_its_editors_out(browser, partner, partner_browser):
    browser.open_page(f"/admin/organisations/{partner.id}/delete").submit_form("Delete")

    assert partner_browser.open_page("/admin/").path == "/admin/sign-in"


def test_partner_that_owns_a_site_cannot_be_deleted(browser, partner):
    create_site(partner)

    page = browser.post_values(f"/admin/organisations/{partner.id}/delete", version=1)

    assert "It still owns 1 site." in page.text


def test_operator_cannot_be_deleted(browser, operator):
    page = browser.post_values(f"/admin/organisations/{operator.id}/delete", version=1)

    assert "It is the operator." in page.text
