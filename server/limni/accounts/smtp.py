"""Sends mail within a deadline."""

import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor

from flask import copy_current_request_context, current_app
from flask_mail import Connection, Message

# Below the app's request timeout of 15 s, so that the app receives the error.
SEND_TIMEOUT_SECONDS = 10.0


class StrictConnection(Connection):
    """Adds the socket timeout and the TLS certificate check that Flask-Mail has no setting for."""

    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(
                server, port, timeout=SEND_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(server, port, timeout=SEND_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_message(message: Message) -> None:
    """Send `message`, or raise `OSError` after at most SEND_TIMEOUT_SECONDS."""

    @copy_current_request_context
    def deliver_message() -> None:
        with StrictConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)

    # The socket timeout bounds each SMTP command; waiting on a thread bounds their total.
    executor = ThreadPoolExecutor(max_workers=1)
    delivery = executor.submit(deliver_message)
    executor.shutdown(wait=False)
    delivery.result(timeout=SEND_TIMEOUT_SECONDS)
