import logging

from flask import render_template
from flask_mail import Message

from limni.accounts.codes import CODE_LIFETIME_MINUTES
from limni.accounts.smtp import send_message
from limni.config import get_settings
from limni.errors import ApiError, ErrorCode
from limni.languages import Language, load_texts

logger = logging.getLogger(__name__)

TEXTS = load_texts("limni.accounts")


def build_sign_in_email(email: str, code: str, language: Language) -> Message:
    context = {
        "language": language,
        "texts": TEXTS[language],
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
        # Browsers do not send the fragment, so the code reaches no access log.
        "link": f"{get_settings().public_url}/sign-in#code={code}",
    }
    return Message(
        subject=TEXTS[language]["subject"],
        recipients=[email],
        body=render_template("accounts/sign_in_email.txt", **context),
        html=render_template("accounts/sign_in_email.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )


def send_sign_in_email(email: str, code: str, language: Language) -> None:
    message = build_sign_in_email(email, code, language)
    try:
        send_message(message)
    except OSError as error:
        # An SMTP reply can quote the recipient, so the error's text is not logged.
        logger.error(
            "Sending a sign-in e-mail failed: %s, SMTP status %s",
            type(error).__name__,
            getattr(error, "smtp_code", None),
        )
        raise ApiError(
            ErrorCode.UPSTREAM_UNAVAILABLE, "The mail server did not accept the message."
        ) from None
