"""Joining an organization with an invite code."""

from hodi.activity.recording import record_activity
from hodi.auth.codes import hash_code
from hodi.auth.passwords import hash_password
from hodi.auth.schemas import AcceptInviteRequest, Session
from hodi.auth.sessions import start_session
from hodi.clock import get_now
from hodi.db import db
from hodi.errors import ApiError, ErrorCode
from hodi.invites.models import OPEN_INVITES, Invite
from hodi.invites.service import lock_invites
from hodi.users.models import User
from hodi.users.service import commit_user_change, insert_user


def redeem_invite(request: AcceptInviteRequest) -> Session:
    org_id = find_valid_invite(request.code).org_id
    # Hashing is slow, so it precedes the lock. The invite is read again under the lock.
    password_hash = hash_password(request.password)
    lock_invites(org_id)
    invite = find_valid_invite(request.code)
    invite.used_at = get_now()
    user = User(
        org_id=org_id,
        role="chw",
        full_name=request.full_name,
        email=invite.email,
        password_hash=password_hash,
        area=invite.area,
        language=request.language,
    )
    insert_user(user)
    record_activity(user, "joined", "user", user.id)
    session = start_session(user)
    commit_user_change(user)
    return session


def find_valid_invite(code: str) -> Invite:
    invite = db.session.scalar(OPEN_INVITES.where(Invite.code_hash == hash_code(code)))
    if invite is None:
        raise ApiError(401, ErrorCode.INVALID_CODE, "The invite code is unknown, used or revoked.")
    if invite.expires_at <= get_now():
        raise ApiError(401, ErrorCode.CODE_EXPIRED, "The invite code has expired.")
    return invite
