from celery import shared_task

from hodi.auth.codes import hash_code
from hodi.db import db
from hodi.invites.models import INVITE_LIFETIME, OPEN_INVITES, Invite
from hodi.mail.delivery import MAIL_RETRY_OPTIONS, deliver_message
from hodi.mail.messages import build_code_message
from hodi.organizations.models import Organization


@shared_task(name="invites.send_mail", **MAIL_RETRY_OPTIONS)
def send_invite_mail(code: str, language: str) -> None:
    """Send nothing if `code` was used, replaced or revoked while the job waited."""
    invite = db.session.scalar(OPEN_INVITES.where(Invite.code_hash == hash_code(code)))
    if invite is None:
        return
    message = build_code_message(
        "invite",
        email=invite.email,
        language=language,
        code=code,
        link=f"hodi://invite?code={code}",
        values={
            "name": invite.full_name,
            "organization": db.session.get_one(Organization, invite.org_id).name,
            "dayCount": INVITE_LIFETIME.days,
        },
    )
    deliver_message(message)
