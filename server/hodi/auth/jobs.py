from datetime import timedelta
from urllib.parse import urlencode

from celery import shared_task
from sqlalchemy import delete, select

from hodi.auth.models import AuthSession, PasswordResetCode
from hodi.auth.password_changes import MAILED_CODE_LIFETIME, add_reset_code
from hodi.auth.sessions import SESSION_IDLE_LIFETIME
from hodi.clock import get_now
from hodi.db import db
from hodi.mail.delivery import MAIL_RETRY_OPTIONS, deliver_message
from hodi.mail.messages import build_code_message
from hodi.users.models import User


@shared_task(name="auth.send_reset_mail", **MAIL_RETRY_OPTIONS)
def send_reset_mail(email: str) -> None:
    """The lookup happens here so that the request's duration reveals nothing about `email`."""
    user = db.session.scalar(select(User).where(User.email == email, User.status == "active"))
    if user is None:
        return
    code = add_reset_code(user, MAILED_CODE_LIFETIME).code
    db.session.commit()
    message = build_code_message(
        "passwordReset",
        email=email,
        language=user.language,
        code=code,
        link=f"hodi://reset-password?{urlencode({'email': email, 'code': code})}",
        values={
            "name": user.full_name,
            "minuteCount": MAILED_CODE_LIFETIME // timedelta(minutes=1),
        },
    )
    deliver_message(message)


@shared_task(name="auth.delete_expired_credentials")
def delete_expired_credentials() -> None:
    now = get_now()
    db.session.execute(
        delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_IDLE_LIFETIME)
    )
    # For a day, an expired code gets `code_expired` rather than `invalid_code`.
    db.session.execute(
        delete(PasswordResetCode).where(PasswordResetCode.expires_at < now - timedelta(days=1))
    )
    db.session.commit()
