import hmac
from http import HTTPStatus

from flask import Response

from limni.accounts.blueprint import AccountBlueprint
from limni.accounts.codes import CODE_LIFETIME_MINUTES, consume_code, issue_code
from limni.accounts.schemas import LinkRequestSchema, SessionSchema, VerifyRequestSchema
from limni.accounts.sessions import create_session, revoke_current_session
from limni.accounts.sign_in_email import send_sign_in_email
from limni.accounts.users import find_or_create_user
from limni.config import get_settings
from limni.errors import ApiError, ErrorCode
from limni.extensions import db, limiter
from limni.languages import Language

MAX_LINKS_PER_EMAIL = 5
# The window equals a code's lifetime, so an address that is limited still has a valid link.
LIMIT_PER_EMAIL = f"{MAX_LINKS_PER_EMAIL} per {CODE_LIFETIME_MINUTES} minutes"
# A mobile carrier puts many phones behind one IP address.
MAX_CLIENT_REQUESTS_PER_MINUTE = 30
LIMIT_PER_CLIENT = f"{MAX_CLIENT_REQUESTS_PER_MINUTE} per minute; 300 per hour"

blueprint = AccountBlueprint("auth", description="Sign-in by e-mail link.")


def _build_rate_limit_key(email: str) -> str:
    """Return a keyed hash of `email`, because the limiter stores and logs its keys."""
    return hmac.new(get_settings().secret_key.encode(), email.encode(), "sha256").hexdigest()


@blueprint.post("/auth/request-link")
@limiter.limit(LIMIT_PER_CLIENT)
@blueprint.arguments(LinkRequestSchema, as_kwargs=True)
@blueprint.response(202)
def request_link(email: str, language: Language) -> Response:
    """Send a sign-in link. The response is the same whether or not the account exists."""
    with limiter.limit(LIMIT_PER_EMAIL, key_func=lambda: _build_rate_limit_key(email)):
        code = issue_code(email)
    db.session.commit()
    send_sign_in_email(email, code, language)
    return Response(status=HTTPStatus.ACCEPTED)


@blueprint.post("/auth/verify")
@limiter.limit(LIMIT_PER_CLIENT)
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def verify_code(code: str) -> dict[str, object]:
    """Exchange a link's code for a session. An address's first sign-in creates its account."""
    email = consume_code(code)
    if email is None:
        raise ApiError(ErrorCode.INVALID_CODE, "code is unknown, expired or already used.")
    user = find_or_create_user(email)
    token = create_session(user)
    db.session.commit()
    return {"token": token, "profile": user}


@blueprint.post("/auth/sign-out")
@blueprint.require_session
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the request's token. The user's other devices stay signed in."""
    revoke_current_session()
    db.session.commit()
