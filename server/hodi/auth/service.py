"""Creating an organization, and signing in with a password."""

from sqlalchemy import select

from hodi.activity.recording import record_activity
from hodi.auth.guards import ensure_active
from hodi.auth.passwords import hash_password, verify_password
from hodi.auth.schemas import LoginRequest, RegisterOrganizationRequest, Session
from hodi.auth.sessions import start_session
from hodi.config import get_settings
from hodi.db import db
from hodi.errors import ApiError, ErrorCode
from hodi.organizations.models import Organization
from hodi.users.models import User
from hodi.users.service import insert_user


def create_organization(request: RegisterOrganizationRequest) -> Session:
    if not get_settings().registration_open:
        raise ApiError(403, ErrorCode.REGISTRATION_CLOSED, "This server creates no organizations.")
    organization = Organization(
        name=request.organization_name, country=request.country, time_zone=request.time_zone
    )
    db.session.add(organization)
    db.session.flush()
    admin = User(
        org_id=organization.id,
        role="admin",
        full_name=request.full_name,
        email=request.email,
        password_hash=hash_password(request.password),
        language=request.language,
    )
    insert_user(admin)
    record_activity(admin, "created", "organization", organization.id)
    session = start_session(admin)
    db.session.commit()
    return session


def sign_in(request: LoginRequest) -> Session:
    """An unknown email and a wrong password get the same error after the same work."""
    user = db.session.scalar(select(User).where(User.email == request.email))
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct or not lock_password(user):
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
    ensure_active(user)
    session = start_session(user)
    db.session.commit()
    return session


def lock_password(user: User) -> bool:
    """Block password changes until commit. Return False if one happened since `user` was read.

    Otherwise a sign-in that overlaps a reset would create a session that the reset missed.
    """
    query = select(User.id).where(User.id == user.id, User.password_hash == user.password_hash)
    return db.session.scalar(query.with_for_update(read=True)) is not None
