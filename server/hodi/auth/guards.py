"""Route guards. They read the session, status and role from the database on every call."""

from dataclasses import dataclass
from uuid import UUID

from flask import request
from sqlalchemy import bindparam, select

from hodi.auth.models import AuthSession
from hodi.auth.tokens import verify_access_token
from hodi.db import db
from hodi.errors import ApiError, ErrorCode, create_forbidden_error
from hodi.organizations.models import Organization
from hodi.tenancy import scope_to_tenant
from hodi.users.models import User

SESSION_QUERY = scope_to_tenant(
    select(User, Organization)
    .join(Organization, Organization.id == User.org_id)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("session_id")),
    User,
    bindparam("org_id"),
)


@dataclass(frozen=True)
class Actor:
    """The authenticated caller."""

    user: User
    organization: Organization
    session_id: UUID

    @property
    def user_id(self) -> UUID:
        return self.user.id

    @property
    def org_id(self) -> UUID:
        return self.organization.id

    @property
    def is_admin(self) -> bool:
        return self.user.role == "admin"


def ensure_active(user: User) -> None:
    if user.status != "active":
        raise ApiError(403, ErrorCode.ACCOUNT_DEACTIVATED, "The user is deactivated.")


def authenticate_token(access_token: str) -> Actor:
    claims = verify_access_token(access_token)
    row = db.session.execute(
        SESSION_QUERY, {"session_id": claims.session_id, "org_id": claims.org_id}
    ).one_or_none()
    if row is None:
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, "The session was revoked.")
    user, organization = row
    ensure_active(user)
    return Actor(user, organization, claims.session_id)


def require_user() -> Actor:
    return authenticate_token(request.headers.get("Authorization", "").removeprefix("Bearer "))


def require_admin() -> Actor:
    actor = require_user()
    if not actor.is_admin:
        raise create_forbidden_error("This route requires the admin role.")
    return actor
