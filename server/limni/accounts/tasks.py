from celery import shared_task
from sqlalchemy import delete

from limni.accounts.models import SignInCode, UserSession
from limni.clock import get_current_time
from limni.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    """Delete expired sessions, and expired codes with the addresses that they were sent to."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.commit()
