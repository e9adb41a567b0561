import socket

import pytest
from aiosmtpd.controller import Controller

from tests.accounts.support import EMAIL, RecordingMailbox, sign_in
from tests.factories import create_site, create_user


@pytest.fixture
def smtp_port(app, monkeypatch):
    """A loopback port that the application sends mail to and that nothing listens on."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    return port


@pytest.fixture
def mailbox(smtp_port):
    controller = Controller(RecordingMailbox(), "127.0.0.1", smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def user(app):
    return create_user(email=EMAIL)


@pytest.fixture
def headers(user):
    return sign_in(user)


@pytest.fixture
def site_ids(app):
    return [str(create_site().id) for _ in range(3)]
