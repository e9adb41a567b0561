import logging

import pytest
from sqlalchemy import text

from limni.accounts.auth_routes import MAX_LINKS_PER_EMAIL
from limni.extensions import db
from tests.accounts.support import EMAIL, build_headers, create_code, request_link, verify_code


@pytest.fixture(autouse=True)
def capture_server_logs(caplog):
    # "mail.log" is the logger of the test's own SMTP server.
    caplog.set_level(logging.ERROR, "mail.log")
    for logger_name in [None, "limni", "flask-limiter"]:
        caplog.set_level(logging.DEBUG, logger_name)


@pytest.fixture
def missing_users_table(app, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    db.session.execute(text("ALTER TABLE users RENAME TO renamed_users"))
    db.session.commit()
    yield
    db.session.execute(text("ALTER TABLE renamed_users RENAME TO users"))
    db.session.commit()


def test_sign_in_and_deletion_log_no_secret(client, mailbox, caplog):
    request_link(client)
    token = verify_code(client, mailbox.read_code()).json["token"]
    client.delete("/me", headers=build_headers(token))
    client.get("/me", headers=build_headers(token))

    for secret in [EMAIL, mailbox.read_code(), token]:
        assert secret not in caplog.text


def test_smtp_refusal_is_logged_without_the_address(client, mailbox, caplog):
    mailbox.reply = f"550 <{EMAIL}>: no such user"

    request_link(client)

    assert "SMTP status 550" in caplog.text
    assert EMAIL not in caplog.text


def test_exceeded_limit_is_logged_without_the_address(client, mailbox, caplog):
    for _ in range(MAX_LINKS_PER_EMAIL + 1):
        request_link(client)

    assert "exceeded" in caplog.text
    assert EMAIL not in caplog.text


def test_sql_error_is_logged_without_the_address(client, missing_users_table, caplog):
    verify_code(client, create_code())

    assert "INSERT INTO users" in caplog.text
    assert EMAIL not in caplog.text
