import pytest
from sqlalchemy import text

from limni.accounts import smtp
from limni.accounts.auth_routes import MAX_CLIENT_REQUESTS_PER_MINUTE, MAX_LINKS_PER_EMAIL
from limni.extensions import db
from tests.accounts.support import EMAIL, request_link, verify_code


def test_email_has_the_link_in_text_and_html(client, mailbox):
    response = request_link(client)

    link = f"http://localhost/sign-in#code={mailbox.read_code()}"
    assert response.status_code == 202
    assert mailbox.messages[0]["To"] == EMAIL
    assert link in mailbox.read_body("plain")
    assert f'href="{link}"' in mailbox.read_body("html")


def test_email_is_in_the_requested_language(client, mailbox):
    request_link(client, language="fr")

    assert mailbox.messages[0]["Subject"] == "Votre lien de connexion à Limni"
    assert "valable 15 minutes" in mailbox.read_body("plain")
    assert "Me connecter à Limni" in mailbox.read_body("html")


def test_code_is_not_stored_in_clear(client, mailbox):
    request_link(client)

    row = db.session.scalars(text("SELECT sign_in_codes::text FROM sign_in_codes")).one()
    assert mailbox.read_code() not in row


def test_response_does_not_reveal_whether_the_account_exists(client, mailbox, user):
    known = request_link(client, user.email)
    unknown = request_link(client, "unknown@example.org")

    assert (known.status, known.data) == (unknown.status, unknown.data)
    assert set(known.headers.keys()) == set(unknown.headers.keys())


def test_case_and_surrounding_spaces_give_one_account(client, mailbox, user):
    request_link(client, " Camille@Example.org ")

    response = verify_code(client, mailbox.read_code())

    assert response.json["profile"]["userId"] == str(user.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "camille",
        "a@example.org, b@example.org",
        "a@example.org\nBcc: b@example.org",
        "a\0@example.org",
        pytest.param("a" * 500_000 + "@example.org", id="oversized"),
        42,
    ],
)
def test_invalid_address_is_refused(client, mailbox, email):
    response = request_link(client, email)

    assert response.status_code == 400
    assert response.json["message"].startswith("email: ")
    assert mailbox.messages == []


def test_address_is_limited_across_clients(client, mailbox):
    for index in range(MAX_LINKS_PER_EMAIL):
        request_link(client, ip_address=f"192.0.2.{index}")

    response = request_link(client, EMAIL.upper(), ip_address="192.0.2.200")

    assert response.json["code"] == "RATE_LIMITED"
    assert int(response.headers["Retry-After"]) > 60
    assert len(mailbox.messages) == MAX_LINKS_PER_EMAIL


def test_limited_address_does_not_block_others_on_the_same_ip_address(client, mailbox):
    for _ in range(MAX_LINKS_PER_EMAIL + 1):
        request_link(client)

    assert request_link(client, "other@example.org").status_code == 202


def test_client_is_limited_across_addresses(client, mailbox):
    for index in range(MAX_CLIENT_REQUESTS_PER_MINUTE):
        request_link(client, f"user{index}@example.org")

    assert request_link(client).status_code == 429
    assert len(mailbox.messages) == MAX_CLIENT_REQUESTS_PER_MINUTE


def test_unreachable_mail_server_gives_a_json_error(client, smtp_port):
    response = request_link(client)

    assert (response.status_code, response.json["code"]) == (502, "UPSTREAM_UNAVAILABLE")


def test_stalled_mail_server_times_out(client, mailbox, monkeypatch):
    monkeypatch.setattr(smtp, "SEND_TIMEOUT_SECONDS", 0.5)
    mailbox.delay_seconds = 30

    response = request_link(client)

    assert (response.status_code, response.json["code"]) == (502, "UPSTREAM_UNAVAILABLE")
