"""What an admin does with invites."""

from uuid import UUID

from sqlalchemy import select

from hodi.activity.recording import record_activity
from hodi.auth.codes import generate_code, hash_code
from hodi.auth.guards import Actor
from hodi.clock import get_now
from hodi.db import db
from hodi.errors import ApiError, ErrorCode
from hodi.invites import schemas
from hodi.invites.jobs import send_invite_mail
from hodi.invites.models import INVITE_LIFETIME, OPEN_INVITES, Invite
from hodi.jobs.queue import enqueue_job
from hodi.sync.change_numbers import reserve_change_number
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import User
from hodi.users.service import create_email_taken_error


def list_open_invites(org_id: UUID) -> list[schemas.Invite]:
    query = scope_to_tenant(OPEN_INVITES, Invite, org_id).order_by(Invite.created_at.desc())
    return [schemas.Invite.model_validate(invite) for invite in db.session.scalars(query)]


def create_invite(actor: Actor, request: schemas.InviteRequest) -> schemas.IssuedInvite:
    """Invite `request.email`, reusing its open invite, so that a repeated request adds none.

    Only the actor's organization is checked for the email: others' users are not disclosed.
    """
    lock_invites(actor.org_id)
    member_query = select(User.id).where(User.email == request.email)
    if db.session.scalar(scope_to_tenant(member_query, User, actor.org_id)):
        raise create_email_taken_error()
    invite_query = OPEN_INVITES.where(Invite.email == request.email)
    invite = db.session.scalar(scope_to_tenant(invite_query, Invite, actor.org_id))
    if invite is None:
        invite = Invite(org_id=actor.org_id, email=request.email)
    invite.full_name = request.full_name
    invite.area = request.area
    return issue_code(actor, invite)


def resend_invite(actor: Actor, invite_id: UUID) -> schemas.IssuedInvite:
    return issue_code(actor, lock_open_invite(actor, invite_id))


def revoke_invite(actor: Actor, invite_id: UUID) -> None:
    invite = lock_open_invite(actor, invite_id)
    invite.revoked_at = get_now()
    record_activity(actor.user, "invite_revoked", "invite", invite.id)
    db.session.commit()


def lock_invites(org_id: UUID) -> None:
    """Take the organization's write lock, under which every change to an invite is made."""
    reserve_change_number(org_id)


def lock_open_invite(actor: Actor, invite_id: UUID) -> Invite:
    lock_invites(actor.org_id)
    invite = get_tenant_record(Invite, invite_id, actor.org_id)
    if invite.used_at or invite.revoked_at:
        raise ApiError(409, ErrorCode.INVITE_CLOSED, f"Invite {invite_id} was accepted or revoked.")
    return invite


def issue_code(actor: Actor, invite: Invite) -> schemas.IssuedInvite:
    """Give `invite` a new code and lifetime, commit, and queue its mail."""
    code = generate_code()
    invite.code_hash = hash_code(code)
    invite.expires_at = get_now() + INVITE_LIFETIME
    db.session.add(invite)
    db.session.flush()
    record_activity(actor.user, "invited", "invite", invite.id)
    db.session.commit()
    return schemas.IssuedInvite(
        **dict(schemas.Invite.model_validate(invite)),
        code=code,
        mail_queued=enqueue_job(send_invite_mail, code, actor.user.language),
    )
