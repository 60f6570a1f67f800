"""Starting, refreshing and revoking sessions."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, update

from hodi.activity.recording import record_activity
from hodi.auth import schemas
from hodi.auth.guards import ensure_active
from hodi.auth.models import AuthSession
from hodi.auth.tokens import issue_access_token, issue_refresh_token, read_refresh_token
from hodi.clock import get_now
from hodi.db import db
from hodi.errors import ApiError, ErrorCode
from hodi.organizations.models import Organization
from hodi.users.models import User

SESSION_IDLE_LIFETIME = timedelta(days=90)


def start_session(user: User) -> schemas.Session:
    """Add a session and its activity entry to the current transaction."""
    session = AuthSession(id=uuid4(), org_id=user.org_id, user_id=user.id)
    db.session.add(session)
    record_activity(user, "signed_in", "user", user.id)
    return build_session_response(session, user)


def refresh_session(refresh_token: str) -> schemas.Session:
    """Extend the session. The token is not rotated, so a lost response costs nothing."""
    now = get_now()
    session = db.session.scalar(
        update(AuthSession)
        .where(AuthSession.id == read_refresh_token(refresh_token))
        .where(AuthSession.last_used_at > now - SESSION_IDLE_LIFETIME)
        .values(last_used_at=now)
        .returning(AuthSession)
    )
    if session is None:
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, "The session expired or was revoked.")
    user = db.session.get_one(User, session.user_id)
    ensure_active(user)
    db.session.commit()
    return build_session_response(session, user)


def end_session(refresh_token: str) -> None:
    session_id = read_refresh_token(refresh_token)
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def delete_sessions(user: User, except_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(except_session_id)
        )
    )


def build_session_response(session: AuthSession, user: User) -> schemas.Session:
    return schemas.Session.model_validate(
        {
            "access_token": issue_access_token(session),
            "refresh_token": issue_refresh_token(session),
            "user": user,
            "organization": db.session.get_one(Organization, user.org_id),
        }
    )
