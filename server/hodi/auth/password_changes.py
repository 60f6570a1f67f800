"""Replacing a password, with the current one or with a reset code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from hodi.activity.recording import record_activity
from hodi.auth.codes import generate_code, hash_code
from hodi.auth.guards import Actor, ensure_active
from hodi.auth.models import PasswordResetCode
from hodi.auth.passwords import hash_password, verify_password
from hodi.auth.schemas import ChangePasswordRequest, ResetPasswordRequest, Session
from hodi.auth.sessions import delete_sessions, start_session
from hodi.clock import get_now
from hodi.db import db
from hodi.errors import ApiError, ErrorCode, create_validation_error
from hodi.tenancy import get_tenant_record
from hodi.users.models import User
from hodi.users.schemas import ResetCode

MAILED_CODE_LIFETIME = timedelta(hours=1)
ADMIN_CODE_LIFETIME = timedelta(hours=24)


def add_reset_code(user: User, lifetime: timedelta) -> ResetCode:
    """Earlier codes stay valid, since anyone can request a code for any email."""
    code, expires_at = generate_code(), get_now() + lifetime
    db.session.add(
        PasswordResetCode(
            org_id=user.org_id, user_id=user.id, code_hash=hash_code(code), expires_at=expires_at
        )
    )
    return ResetCode(code=code, expires_at=expires_at)


def issue_admin_reset_code(actor: Actor, user_id: UUID) -> ResetCode:
    user = get_tenant_record(User, user_id, actor.org_id)
    if user.status != "active":
        raise ApiError(409, ErrorCode.USER_INACTIVE, f"User {user_id} is deactivated.")
    reset_code = add_reset_code(user, ADMIN_CODE_LIFETIME)
    record_activity(actor.user, "reset_code_issued", "user", user.id)
    db.session.commit()
    return reset_code


def redeem_reset_code(request: ResetPasswordRequest) -> Session:
    # Locking the user first makes the second of two concurrent resets find its code deleted.
    user_query = select(User).where(User.email == request.email).with_for_update(key_share=True)
    user = db.session.scalar(user_query)
    reset_code = db.session.scalar(
        select(PasswordResetCode)
        .join(User, User.id == PasswordResetCode.user_id)
        .where(User.email == request.email, PasswordResetCode.code_hash == hash_code(request.code))
    )
    if user is None or reset_code is None:
        raise ApiError(401, ErrorCode.INVALID_CODE, "The code is not valid for this email.")
    if reset_code.expires_at <= get_now():
        raise ApiError(401, ErrorCode.CODE_EXPIRED, "The reset code has expired.")
    ensure_active(user)
    store_password(user, request.password)
    session = start_session(user)
    db.session.commit()
    return session


def replace_known_password(actor: Actor, request: ChangePasswordRequest) -> None:
    if not verify_password(request.current_password, actor.user.password_hash):
        # Not a 401, which the app reads as the end of the session.
        raise create_validation_error({"currentPassword": ErrorCode.INVALID_CREDENTIALS})
    store_password(actor.user, request.new_password, except_session_id=actor.session_id)
    db.session.commit()


def store_password(user: User, password: str, except_session_id: UUID | None = None) -> None:
    """Set the password, and revoke the user's reset codes and other sessions."""
    user.password_hash = hash_password(password)
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    delete_sessions(user, except_session_id)
    record_activity(user, "password_changed", "user", user.id)
