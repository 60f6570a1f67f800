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
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    session_id: UUID
    org_id: UUID


def issue_access_token(session: AuthSession) -> str:
    claims = {
        "aud": ACCESS_AUDIENCE,
        "sid": session.id.hex,
        "org": session.org_id.hex,
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, get_settings().secret_key.get_secret_value(), ALGORITHM)


def verify_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=ACCESS_AUDIENCE,
            options={"require": ["exp"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(
            401, ErrorCode.INVALID_TOKEN, "The access token is missing, invalid or expired."
        ) from None
    return AccessClaims(session_id=UUID(claims["sid"]), org_id=UUID(claims["org"]))
