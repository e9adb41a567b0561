import uuid

import pytest

from limni.languages import load_texts
from limni.sites.models import Photo
from tests.factories import create_alert, create_site


def list_keys(table):
    return {
        key: list_keys(value) if isinstance(value, dict) else None for key, value in table.items()
    }


@pytest.mark.parametrize("package", ["limni.accounts", "limni.pages"])
def test_both_languages_have_the_same_keys(package):
    texts = load_texts(package)

    assert list_keys(texts["fr"]) == list_keys(texts["en"])


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [
        ("", "Finish signing in"),
        ("de", "Finish signing in"),
        ("fr-FR,en;q=0.5", "Terminez la connexion"),
        ("de,fr;q=0.8,en;q=0.5", "Terminez la connexion"),
    ],
)
def test_page_follows_the_browser_language(client, accept_language, expected_title):
    response = client.get("/sign-in", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text


def test_page_loads_content_only_from_the_public_url(client):
    policy = client.get("/sign-in").content_security_policy

    assert policy.default_src == "http://localhost/"


def test_share_page_links_to_the_site_in_the_app(client):
    site = create_site()

    assert f'href="limni://sites/{site.id}"' in client.get(f"/share/{site.id}").text


def test_share_page_has_the_name_and_photo_in_open_graph_tags(client):
    site = create_site(name="Lac de Neuvic", photos=[Photo(image_key="abc")])

    html = client.get(f"/share/{site.id}").text

    assert '<meta property="og:title" content="Lac de Neuvic">' in html
    assert '<meta property="og:image" content="http://localhost/media/abc.jpg">' in html


def test_share_page_escapes_the_site_name(client):
    site = create_site(name='"><b>Weir')

    html = client.get(f"/share/{site.id}").text

    assert "<b>" not in html
    assert "&lt;b&gt;Weir" in html


def test_share_page_does_not_depend_on_conditions(client):
    site = create_site()
    html_before_closure = client.get(f"/share/{site.id}").text

    create_alert(sites=[site], type="CLOSURE")

    assert client.get(f"/share/{site.id}").text == html_before_closure


@pytest.mark.parametrize("site_id", [uuid.UUID(int=1), "truncated", ""], ids=str)
def test_unknown_site_gets_the_not_found_page(client, site_id):
    response = client.get(f"/share/{site_id}")

    assert response.status_code == 404
    assert "<h1>Site not found</h1>" in response.text
