"""Changes to users. Each one that the pull carries stores a change number."""

from uuid import UUID

from psycopg2.errors import UniqueViolation
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from hodi.activity.recording import record_activity
from hodi.auth.guards import Actor
from hodi.auth.sessions import delete_sessions
from hodi.db import db
from hodi.errors import ApiError, ErrorCode
from hodi.live.publisher import publish_change
from hodi.patients.models import Patient
from hodi.sync.change_numbers import reserve_change_number
from hodi.tenancy import get_tenant_record, scope_to_tenant
from hodi.users.models import Role, User
from hodi.users.schemas import ProfileUpdateRequest


def create_email_taken_error() -> ApiError:
    code = ErrorCode.EMAIL_TAKEN
    return ApiError(409, code, "A user already has this email.", {"email": code})


def insert_user(user: User) -> None:
    user.change_number = reserve_change_number(user.org_id)
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise create_email_taken_error() from None
        raise


def update_profile(actor: Actor, request: ProfileUpdateRequest) -> User:
    user = lock_user(actor, actor.user_id)
    profile = (request.full_name or user.full_name, request.language or user.language)
    if profile != (user.full_name, user.language):
        user.full_name, user.language = profile
        record_activity(user, "updated", "user", user.id)
        commit_user_change(user)
    return user


def deactivate_user(actor: Actor, user_id: UUID) -> None:
    user = lock_user(actor, user_id)
    if user.status == "inactive":
        return
    ensure_not_last_admin(user)
    if db.session.scalar(select(exists().where(Patient.assigned_chw_id == user.id))):
        raise ApiError(409, ErrorCode.PATIENTS_ASSIGNED, f"User {user_id} still has patients.")
    user.status = "inactive"
    record_activity(actor.user, "status_changed", "user", user.id, status=user.status)
    commit_user_change(user)


def reactivate_user(actor: Actor, user_id: UUID) -> None:
    """Revoke the earlier sessions, which were kept so that a phone learns of the deactivation."""
    user = lock_user(actor, user_id)
    if user.status == "active":
        return
    user.status = "active"
    delete_sessions(user)
    record_activity(actor.user, "status_changed", "user", user.id, status=user.status)
    commit_user_change(user)


def change_role(actor: Actor, user_id: UUID, role: Role) -> None:
    user = lock_user(actor, user_id)
    if user.role == role:
        return
    ensure_not_last_admin(user)
    user.role = role
    user.visibility_version += 1
    record_activity(actor.user, "role_changed", "user", user.id, status=role)
    commit_user_change(user)


def revoke_sessions(actor: Actor, user_id: UUID) -> None:
    """Sign the user out everywhere, except on the phone that makes this request."""
    user = get_tenant_record(User, user_id, actor.org_id)
    delete_sessions(user, except_session_id=actor.session_id)
    record_activity(actor.user, "sessions_revoked", "user", user.id)
    db.session.commit()


def lock_user(actor: Actor, user_id: UUID) -> User:
    """Take the organization's write lock, then read the user and give it the change number.

    Under the lock, no concurrent request can remove an admin or assign a patient.
    """
    change_number = reserve_change_number(actor.org_id)
    user = get_tenant_record(User, user_id, actor.org_id)
    # The guard may have loaded this row before the lock was taken.
    db.session.refresh(user)
    user.change_number = change_number
    return user


def ensure_not_last_admin(user: User) -> None:
    query = select(User.id).where(User.role == "admin", User.status == "active").limit(2)
    if db.session.scalars(scope_to_tenant(query, User, user.org_id)).all() == [user.id]:
        raise ApiError(409, ErrorCode.LAST_ADMIN, f"User {user.id} is the last active admin.")


def commit_user_change(user: User) -> None:
    db.session.commit()
    publish_change(user.org_id, None)
