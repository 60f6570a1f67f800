"""Signed tokens that name a session. Whether it is still valid is read from the database."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from hodi.auth.models import AuthSession
from hodi.clock import get_now
from hodi.config import get_settings
from hodi.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    session_id: UUID
    org_id: UUID


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def issue_access_token(session: AuthSession) -> str:
    claims = {
        "aud": ACCESS_AUDIENCE,
        "sid": session.id.hex,
        "org": session.org_id.hex,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def verify_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            get_signing_key(),
            algorithms=[ALGORITHM],
            audience=ACCESS_AUDIENCE,
            options={"require": ["exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(
            401, ErrorCode.INVALID_TOKEN, "The access token is missing, invalid or expired."
        ) from None
    return AccessClaims(session_id=UUID(claims["sid"]), org_id=UUID(claims["org"]))


def issue_refresh_token(session: AuthSession) -> str:
    """The token has no expiry of its own: the session's last use decides."""
    claims = {"aud": REFRESH_AUDIENCE, "sid": session.id.hex}
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def read_refresh_token(token: str) -> UUID:
    """Verify `token` and return its session id."""
    try:
        claims = jwt.decode(
            token, get_signing_key(), algorithms=[ALGORITHM], audience=REFRESH_AUDIENCE
        )
    except jwt.InvalidTokenError:
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, "The refresh token is invalid.") from None
    return UUID(claims["sid"])
